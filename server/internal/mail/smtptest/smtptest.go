// Package smtptest runs an SMTP server for the tests of the production mailer.
package smtptest

import (
	"io"
	"net"
	"sync"
	"testing"

	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/require"

	"riverpost/server/internal/mail"
)

// RecipientErrors lists the addresses that Server rejects.
var RecipientErrors = map[string]error{
	"unknown@example.org": &smtp.SMTPError{Code: 550, EnhancedCode: smtp.EnhancedCode{5, 1, 1}, Message: "unknown@example.org: no mailbox"},
	"full@example.org":    &smtp.SMTPError{Code: 452, EnhancedCode: smtp.EnhancedCode{4, 2, 2}, Message: "full@example.org: over quota"},
	"relay@example.org":   &smtp.SMTPError{Code: 554, EnhancedCode: smtp.EnhancedCode{5, 7, 1}, Message: "relay access denied"},
}

// BlockingRecipient makes Server block a session until the test resumes it.
const BlockingRecipient = "blocking@example.org"

// Delivery is one message that Server accepted.
type Delivery struct {
	Recipients []string
	Content    string
	Session    smtp.Session
}

// Server is an SMTP server on a loopback port, without TLS.
type Server struct {
	Config     mail.SMTPConfig
	mutex      sync.Mutex
	deliveries []Delivery
	// BlockedSessions receives, for each blocked session, the channel to close to resume it.
	BlockedSessions chan chan struct{}
}

// StartServer starts a Server that runs until the test ends.
func StartServer(t *testing.T) *Server {
	t.Helper()
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, listener.Close()) })

	server := &Server{BlockedSessions: make(chan chan struct{}), Config: mail.SMTPConfig{
		Host: "127.0.0.1", Port: listener.Addr().(*net.TCPAddr).Port, TLS: "none", From: "Band Office <office@example.org>",
	}}
	backend := smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) { return &smtpSession{server: server}, nil })
	go func() { _ = smtp.NewServer(backend).Serve(listener) }()
	return server
}

// NewMailer returns a mailer for s.Config.
func (s *Server) NewMailer(t *testing.T) *mail.SMTPMailer {
	t.Helper()
	mailer, err := mail.NewSMTPMailer(s.Config)
	require.NoError(t, err)
	return mailer
}

// ListDeliveries returns the accepted messages, oldest first.
func (s *Server) ListDeliveries() []Delivery {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return s.deliveries
}

type smtpSession struct {
	server     *Server
	recipients []string
}

func (s *smtpSession) Mail(string, *smtp.MailOptions) error { return nil }
func (s *smtpSession) Reset()                               { s.recipients = nil }
func (s *smtpSession) Logout() error                        { return nil }

func (s *smtpSession) Rcpt(recipient string, _ *smtp.RcptOptions) error {
	if recipient == BlockingRecipient {
		resume := make(chan struct{})
		s.server.BlockedSessions <- resume
		<-resume
	}
	s.recipients = append(s.recipients, recipient)
	return RecipientErrors[recipient]
}

func (s *smtpSession) Data(reader io.Reader) error {
	content, err := io.ReadAll(reader)
	s.server.mutex.Lock()
	defer s.server.mutex.Unlock()
	s.server.deliveries = append(s.server.deliveries, Delivery{Recipients: s.recipients, Content: string(content), Session: s})
	return err
}
