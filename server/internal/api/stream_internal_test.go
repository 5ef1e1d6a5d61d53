package api

import (
	"bufio"
	"context"
	"errors"
	"io"
	"log/slog"
	"mime"
	"net"
	"net/http"
	"strings"
	"testing"

	"github.com/gofiber/fiber/v2"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

// requestStream serves stream on a loopback port and requests it.
func requestStream(t *testing.T, stream streamResponse) *http.Response {
	t.Helper()
	app := fiber.New(fiber.Config{DisableStartupMessage: true})
	app.Get("/", logRequests(slog.New(slog.DiscardHandler)), stream.send)
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	go func() { _ = app.Listener(listener) }()
	t.Cleanup(func() { require.NoError(t, app.Shutdown()) })

	response, err := http.Get("http://" + listener.Addr().String())
	require.NoError(t, err)
	return response
}

func TestStreamKeepsANonASCIIFileName(t *testing.T) {
	t.Parallel()
	response := requestStream(t, streamResponse{FileName: `ᐊ "é".pdf`, Body: io.NopCloser(strings.NewReader("content")), Size: 7})
	defer response.Body.Close()

	_, parameters, err := mime.ParseMediaType(response.Header.Get("Content-Disposition"))

	require.NoError(t, err)
	assert.Equal(t, `ᐊ "é".pdf`, parameters["filename"])
}

func TestPipedBodySendsEachWriteImmediately(t *testing.T) {
	t.Parallel()
	lineReceived := make(chan struct{})
	response := requestStream(t, streamResponse{Body: pipeBody(t.Context(), func(_ context.Context, output io.Writer) error {
		_, err := io.WriteString(output, "first line\n")
		<-lineReceived
		return err
	})})
	defer response.Body.Close()

	line, err := bufio.NewReader(response.Body).ReadString('\n')
	close(lineReceived)

	require.NoError(t, err)
	assert.Equal(t, "first line\n", line)
}

func TestFailedPipedBodyIsAnIncompleteResponse(t *testing.T) {
	t.Parallel()
	writers := map[string]func(context.Context, io.Writer) error{
		"error": func(context.Context, io.Writer) error { return errors.New("query failed") },
		"panic": func(context.Context, io.Writer) error { panic("index out of range") },
	}
	for name, write := range writers {
		response := requestStream(t, streamResponse{Body: pipeBody(t.Context(), write)})

		_, err := io.ReadAll(response.Body)

		assert.ErrorIs(t, err, io.ErrUnexpectedEOF, name)
		require.NoError(t, response.Body.Close())
	}
}

func TestClientDisconnectCancelsThePipedBody(t *testing.T) {
	t.Parallel()
	contextError := make(chan error)
	response := requestStream(t, streamResponse{Body: pipeBody(t.Context(), func(ctx context.Context, output io.Writer) (err error) {
		for err == nil {
			_, err = io.WriteString(output, "row\n")
		}
		contextError <- ctx.Err()
		return err
	})})

	require.NoError(t, response.Body.Close())

	assert.ErrorIs(t, <-contextError, context.Canceled)
}
