package integration

import (
	"bytes"
	"context"
	"encoding/json"
	"errors"
	"io"
	"maps"
	"mime/multipart"
	"net/http"
	"net/url"
	"strings"
	"testing"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/stretchr/testify/require"

	"riverpost/server/internal/apitest"
)

// Without keep-alives, net/http never resends a request by itself.
var httpClient = &http.Client{Transport: &http.Transport{DisableKeepAlives: true}, Timeout: waitTimeout}

const (
	waitTimeout  = time.Minute
	pollInterval = 10 * time.Millisecond
)

type (
	object = apitest.Object
	// parameters holds path, query and header parameters by name. openapi.yaml gives their locations.
	parameters map[string]string
)

// request is the input of one operation.
type request struct {
	parameters parameters
	// body is an upload, a rawBody or a value to encode as JSON.
	body any
}

type upload struct {
	fileName string
	content  []byte
}

type rawBody struct {
	contentType string
	content     string
}

type response struct {
	status int
	body   []byte
}

func (r response) isSuccess() bool { return r.status < http.StatusBadRequest }

func (r request) withParameter(name, value string) request {
	changed := parameters{}
	maps.Copy(changed, r.parameters)
	changed[name] = value
	return request{parameters: changed, body: r.body}
}

func (r request) withBody(body any) request {
	return request{parameters: r.parameters, body: body}
}

func findOperation(t *testing.T, operationID string) apitest.Operation {
	t.Helper()
	for _, operation := range apitest.ListOperations(t, "/") {
		if operation.Definition.OperationID == operationID {
			return operation
		}
	}
	require.FailNow(t, "openapi.yaml has no operation "+operationID)
	return apitest.Operation{}
}

// sendRequest differs from apitest.Client in that it returns a network error, and does not read
// the endless body of a WebSocket or an event stream.
func sendRequest(ctx context.Context, serverURL, token string, operation apitest.Operation, input request) (response, error) {
	httpRequest, err := buildHTTPRequest(ctx, serverURL, operation, input)
	if err != nil {
		return response{}, err
	}
	if token != "" {
		httpRequest.Header.Set("Authorization", "Bearer "+token)
	}
	httpResponse, err := httpClient.Do(httpRequest)
	if err != nil {
		return response{}, err
	}
	defer httpResponse.Body.Close()

	result := response{status: httpResponse.StatusCode}
	isEventStream := strings.HasPrefix(httpResponse.Header.Get("Content-Type"), "text/event-stream")
	if result.status != http.StatusSwitchingProtocols && !isEventStream {
		result.body, err = io.ReadAll(httpResponse.Body)
	}
	return result, err
}

func buildHTTPRequest(ctx context.Context, serverURL string, operation apitest.Operation, input request) (*http.Request, error) {
	body, err := encodeBody(input.body)
	if err != nil {
		return nil, err
	}
	path, query, header := operation.Path, url.Values{}, http.Header{"Content-Type": {body.contentType}}
	for _, parameter := range operation.Parameters {
		name := parameter.Value.Name
		switch value, isSet := input.parameters[name]; {
		case parameter.Value.In == openapi3.ParameterInPath:
			path = strings.Replace(path, "{"+name+"}", url.PathEscape(value), 1)
		case isSet && parameter.Value.In == openapi3.ParameterInQuery:
			query.Set(name, value)
		case isSet:
			header.Set(name, value)
		}
	}
	if operation.Definition.Responses.Status(http.StatusSwitchingProtocols) != nil {
		header.Set("Connection", "Upgrade")
		header.Set("Upgrade", "websocket")
		header.Set("Sec-WebSocket-Version", "13")
		header.Set("Sec-WebSocket-Key", "dGhlIHNhbXBsZSBub25jZQ==")
	}

	target := serverURL + path + "?" + query.Encode()
	httpRequest, err := http.NewRequestWithContext(ctx, operation.Method, target, strings.NewReader(body.content))
	if err != nil {
		return nil, err
	}
	httpRequest.Header = header
	return httpRequest, nil
}

func encodeBody(body any) (rawBody, error) {
	switch body := body.(type) {
	case nil:
		return rawBody{}, nil
	case rawBody:
		return body, nil
	case upload:
		return encodeUpload(body)
	default:
		content, err := json.Marshal(body)
		return rawBody{contentType: "application/json", content: string(content)}, err
	}
}

func encodeUpload(file upload) (rawBody, error) {
	var content bytes.Buffer
	writer := multipart.NewWriter(&content)
	part, err := writer.CreateFormFile("file", file.fileName)
	if err != nil {
		return rawBody{}, err
	}
	_, err = part.Write(file.content)
	err = errors.Join(err, writer.Close())
	return rawBody{contentType: writer.FormDataContentType(), content: content.String()}, err
}
