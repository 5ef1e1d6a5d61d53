package mail_test

import (
	"io"
	"net"
	"sync"
	"testing"

	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/require"

	"riverpost/server/internal/mail"
)

// recipientErrors lists the addresses that smtpServer rejects.
var recipientErrors = map[string]error{
	"unknown@example.org": &smtp.SMTPError{Code: 550, EnhancedCode: smtp.EnhancedCode{5, 1, 1}, Message: "unknown@example.org: no mailbox"},
	"full@example.org":    &smtp.SMTPError{Code: 452, EnhancedCode: smtp.EnhancedCode{4, 2, 2}, Message: "full@example.org: over quota"},
	"relay@example.org":   &smtp.SMTPError{Code: 554, EnhancedCode: smtp.EnhancedCode{5, 7, 1}, Message: "relay access denied"},
}

// blockingRecipient makes smtpServer block a session until the test resumes it.
const blockingRecipient = "blocking@example.org"

type delivery struct {
	recipients []string
	content    string
	session    *smtpSession
}

// smtpServer is an SMTP server on a loopback port, without TLS.
type smtpServer struct {
	config     mail.SMTPConfig
	mutex      sync.Mutex
	deliveries []delivery
	// blockedSessions receives, for each blocked session, the channel to close to resume it.
	blockedSessions chan chan struct{}
}

func startSMTPServer(t *testing.T) *smtpServer {
	t.Helper()
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, listener.Close()) })

	server := &smtpServer{blockedSessions: make(chan chan struct{}), config: mail.SMTPConfig{
		Host: "127.0.0.1", Port: listener.Addr().(*net.TCPAddr).Port, TLS: "none", From: "Band Office <office@example.org>",
	}}
	backend := smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) { return &smtpSession{server: server}, nil })
	go func() { _ = smtp.NewServer(backend).Serve(listener) }()
	return server
}

func (s *smtpServer) newMailer(t *testing.T) *mail.SMTPMailer {
	t.Helper()
	mailer, err := mail.NewSMTPMailer(s.config)
	require.NoError(t, err)
	return mailer
}

func (s *smtpServer) listDeliveries() []delivery {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return s.deliveries
}

type smtpSession struct {
	server     *smtpServer
	recipients []string
}

func (s *smtpSession) Mail(string, *smtp.MailOptions) error { return nil }
func (s *smtpSession) Reset()                               { s.recipients = nil }
func (s *smtpSession) Logout() error                        { return nil }

func (s *smtpSession) Rcpt(recipient string, _ *smtp.RcptOptions) error {
	if recipient == blockingRecipient {
		resume := make(chan struct{})
		s.server.blockedSessions <- resume
		<-resume
	}
	s.recipients = append(s.recipients, recipient)
	return recipientErrors[recipient]
}

func (s *smtpSession) Data(reader io.Reader) error {
	content, err := io.ReadAll(reader)
	s.server.mutex.Lock()
	defer s.server.mutex.Unlock()
	s.server.deliveries = append(s.server.deliveries, delivery{recipients: s.recipients, content: string(content), session: s})
	return err
}
