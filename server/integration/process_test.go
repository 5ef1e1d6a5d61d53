package integration

import (
	"bufio"
	"encoding/json"
	"fmt"
	"io"
	"os"
	"os/exec"
	"path/filepath"
	"sync"
	"testing"

	"github.com/stretchr/testify/require"

	"riverpost/server/internal/config"
)

// serverProcess is a running copy of the production binary.
type serverProcess struct {
	// urls receives the server's URL, and is closed when its output ends.
	urls chan string
	// kill sends SIGKILL and waits for the process to exit.
	kill func()
}

func runCommand(t *testing.T, name string, arguments ...string) {
	t.Helper()
	output, err := exec.CommandContext(t.Context(), name, arguments...).CombinedOutput()
	require.NoError(t, err, "%s: %s", name, output)
}

func buildServerBinary(t *testing.T) string {
	t.Helper()
	binaryPath := filepath.Join(t.TempDir(), "riverpost")
	runCommand(t, "go", "build", "-buildvcs=false", "-ldflags=-s -w", "-o", binaryPath, "../cmd/riverpost")
	return binaryPath
}

func startServerProcess(t *testing.T, binaryPath string, settings config.Config) *serverProcess {
	t.Helper()
	command := exec.Command(binaryPath)
	command.Env = append(os.Environ(),
		"DATABASE_URL="+settings.DatabaseURL,
		fmt.Sprint("DATABASE_MAX_CONNECTIONS=", settings.DatabaseMaxConnections),
		"JWT_SECRET="+settings.JWTSecret,
		"STORAGE_DIRECTORY="+settings.StorageDirectory,
		"LISTEN_ADDRESS=127.0.0.1:0",
		"LOG_LEVEL=info",
		"SMTP_HOST="+settings.SMTP.Host,
		fmt.Sprint("SMTP_PORT=", settings.SMTP.Port),
		"SMTP_TLS="+settings.SMTP.TLS,
		"MAIL_FROM="+settings.SMTP.From,
	)
	output, err := command.StderrPipe()
	require.NoError(t, err)
	require.NoError(t, command.Start())

	process := &serverProcess{urls: make(chan string, 1)}
	var logReader sync.WaitGroup
	logReader.Go(func() { process.readLog(t, output) })
	process.kill = sync.OnceFunc(func() {
		// Kill fails if the process has exited, and Wait reports the signal as an error.
		_ = command.Process.Kill()
		logReader.Wait()
		_ = command.Wait()
	})
	t.Cleanup(process.kill)
	return process
}

func (p *serverProcess) readLog(t *testing.T, output io.Reader) {
	defer close(p.urls)
	for lines := bufio.NewScanner(output); lines.Scan(); {
		var entry struct{ Msg, Address string }
		if json.Unmarshal(lines.Bytes(), &entry) == nil && entry.Msg == "listening" {
			p.urls <- "http://" + entry.Address
		} else {
			t.Log(lines.Text())
		}
	}
}

func (p *serverProcess) waitForURL(t *testing.T) string {
	t.Helper()
	serverURL, isListening := <-p.urls
	require.True(t, isListening, "server exited before it was listening")
	return serverURL
}
