package apitest

import (
	"bytes"
	"encoding/json"
	"io"
	"mime/multipart"
	"net/http"

	"github.com/stretchr/testify/require"

	"riverpost/server/internal/openapi"
	"riverpost/server/internal/user"
)

// Object is a JSON object for a request body.
type Object = map[string]any

// Client sends requests as one user or as a visitor.
type Client struct {
	User  user.User
	Token string

	fixture *Fixture
	header  http.Header
}

// NewClient returns a client that sends token, or no Authorization header if token is "".
func (f *Fixture) NewClient(token string) *Client {
	header := http.Header{}
	if token != "" {
		header.Set("Authorization", "Bearer "+token)
	}
	return &Client{Token: token, fixture: f, header: header}
}

// WithHeader returns a copy of c that also sends the header called name.
func (c *Client) WithHeader(name, value string) *Client {
	client := *c
	client.header = c.header.Clone()
	client.header.Set(name, value)
	return &client
}

// Get sends a GET request.
func (c *Client) Get(path string) *Response {
	c.fixture.t.Helper()
	return c.Send(http.MethodGet, path, nil)
}

// Post sends a POST request. See Send for body.
func (c *Client) Post(path string, body any) *Response {
	c.fixture.t.Helper()
	return c.Send(http.MethodPost, path, body)
}

// Put sends a PUT request. See Send for body.
func (c *Client) Put(path string, body any) *Response {
	c.fixture.t.Helper()
	return c.Send(http.MethodPut, path, body)
}

// Patch sends a PATCH request. See Send for body.
func (c *Client) Patch(path string, body any) *Response {
	c.fixture.t.Helper()
	return c.Send(http.MethodPatch, path, body)
}

// Delete sends a DELETE request.
func (c *Client) Delete(path string) *Response {
	c.fixture.t.Helper()
	return c.Send(http.MethodDelete, path, nil)
}

// Upload posts content as the multipart part "file".
func (c *Client) Upload(path, fileName string, content []byte) *Response {
	t := c.fixture.t
	t.Helper()
	var body bytes.Buffer
	writer := multipart.NewWriter(&body)
	part, err := writer.CreateFormFile("file", fileName)
	require.NoError(t, err)
	_, err = part.Write(content)
	require.NoError(t, err)
	require.NoError(t, writer.Close())
	return c.WithHeader("Content-Type", writer.FormDataContentType()).Post(path, &body)
}

// UploadFile stores content as a file called fileName.
func (c *Client) UploadFile(fileName string, content []byte) openapi.File {
	c.fixture.t.Helper()
	return Decode[openapi.File](c.Upload("/files", fileName, content), http.StatusCreated)
}

// Send sends a request and validates the response against openapi.yaml. A nil body is omitted,
// an io.Reader is sent as it is, and any other body is encoded as JSON.
func (c *Client) Send(method, path string, body any) *Response {
	t := c.fixture.t
	t.Helper()
	request, err := http.NewRequestWithContext(t.Context(), method, c.fixture.URL+path, c.encodeBody(body))
	require.NoError(t, err)
	request.Header = c.header.Clone()
	if body != nil && request.Header.Get("Content-Type") == "" {
		request.Header.Set("Content-Type", "application/json")
	}

	httpResponse, err := c.fixture.httpClient.Do(request)
	require.NoError(t, err)
	defer httpResponse.Body.Close()
	content, err := io.ReadAll(httpResponse.Body)
	require.NoError(t, err)

	response := &Response{Status: httpResponse.StatusCode, Header: httpResponse.Header, Body: content, t: t}
	require.NoError(t, validateResponse(request, response), "response to %s %s violates openapi.yaml", method, path)
	return response
}

func (c *Client) encodeBody(body any) io.Reader {
	switch body := body.(type) {
	case nil:
		return nil
	case io.Reader:
		return body
	default:
		content, err := json.Marshal(body)
		require.NoError(c.fixture.t, err)
		return bytes.NewReader(content)
	}
}
