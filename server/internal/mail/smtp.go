package mail

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	netmail "net/mail"
	"slices"
	"strings"
	"time"

	gomail "github.com/wneessen/go-mail"
	"github.com/wneessen/go-mail/smtp"

	"riverpost/server/internal/text"
)

// smtpTimeout limits the connection set-up and each message. The app's request timeout is 15 s.
const smtpTimeout = 10 * time.Second

// SMTPConfig is the address and credentials of a mail server.
type SMTPConfig struct {
	Host string `env:"SMTP_HOST,notEmpty"`
	// Port defaults to the standard port of the TLS mode.
	Port     int    `env:"SMTP_PORT"`
	Username string `env:"SMTP_USERNAME"`
	Password string `env:"SMTP_PASSWORD"`
	// TLS is "starttls", "implicit" or "none".
	TLS  string `env:"SMTP_TLS" envDefault:"starttls"`
	From string `env:"MAIL_FROM,notEmpty"`
}

// SMTPMailer is the Mailer of the production server. Each call opens its own connection, so a
// sign-in code never waits for a batch.
type SMTPMailer struct {
	client *gomail.Client
	from   *netmail.Address
}

// NewSMTPMailer validates config. It does not connect.
func NewSMTPMailer(config SMTPConfig) (*SMTPMailer, error) {
	from, err := netmail.ParseAddress(config.From)
	if err != nil {
		return nil, fmt.Errorf("MAIL_FROM is not an email address: %w", err)
	}
	options, err := buildClientOptions(config)
	if err != nil {
		return nil, err
	}
	client, err := gomail.NewClient(config.Host, options...)
	if err != nil {
		return nil, fmt.Errorf("SMTP_HOST or SMTP_PORT is invalid: %w", err)
	}
	return &SMTPMailer{client: client, from: from}, nil
}

// Send implements Mailer.
func (m *SMTPMailer) Send(ctx context.Context, message Message) error {
	return m.SendBatch(ctx, []Message{message})[0]
}

// SendBatch implements Mailer over one connection.
func (m *SMTPMailer) SendBatch(ctx context.Context, messages []Message) []error {
	if len(messages) == 0 {
		return nil
	}
	connection, err := m.client.DialToSMTPClientWithContext(ctx)
	if err != nil {
		return slices.Repeat([]error{fmt.Errorf("connect to mail server: %w", err)}, len(messages))
	}
	defer closeConnection(connection)

	results := make([]error, len(messages))
	for index, message := range messages {
		results[index] = m.sendMessage(ctx, connection, message)
	}
	return results
}

func (m *SMTPMailer) sendMessage(ctx context.Context, connection *smtp.Client, message Message) error {
	if err := ctx.Err(); err != nil {
		return err
	}
	email := gomail.NewMsg(gomail.WithNoDefaultUserAgent())
	email.FromMailAddress(m.from)
	if email.To(message.To) != nil {
		return ErrRecipientRefused
	}
	email.Subject(text.CollapseSpaces(message.Subject))
	email.SetGenHeader("Auto-Submitted", "auto-generated")
	email.SetBodyString(gomail.TypeTextPlain, message.Body)

	err := m.client.SendWithSMTPClient(connection, email)
	if email.IsDelivered() {
		// An error from the RSET that follows delivery must not cause a second copy.
		return nil
	}
	return redactSendError(err)
}

// redactSendError drops the text of a go-mail error, which contains the recipient's address.
func redactSendError(err error) error {
	sendError, ok := errors.AsType[*gomail.SendError](err)
	if !ok {
		return err
	}
	// Enhanced status class 5.7 is a policy failure, such as a denied relay, which affects every recipient.
	isPolicyFailure := strings.HasPrefix(sendError.EnhancedStatusCode(), "5.7.")
	if sendError.Reason == gomail.ErrSMTPRcptTo && sendError.ErrorCode() >= 500 && !isPolicyFailure {
		return fmt.Errorf("%w with SMTP status %d", ErrRecipientRefused, sendError.ErrorCode())
	}
	return fmt.Errorf("%s failed with SMTP status %d", sendError.Reason, sendError.ErrorCode())
}

// closeConnection ignores errors, because the result of every message is already known.
func closeConnection(connection *smtp.Client) {
	if connection.Quit() != nil {
		_ = connection.Close()
	}
}

func buildClientOptions(config SMTPConfig) ([]gomail.Option, error) {
	var tlsOption gomail.Option
	var defaultPort int
	switch config.TLS {
	case "starttls":
		tlsOption, defaultPort = gomail.WithTLSPolicy(gomail.TLSMandatory), gomail.DefaultPortTLS
	case "implicit":
		tlsOption, defaultPort = gomail.WithSSL(), gomail.DefaultPortSSL
	case "none":
		tlsOption, defaultPort = gomail.WithTLSPolicy(gomail.NoTLS), gomail.DefaultPort
	default:
		return nil, fmt.Errorf("SMTP_TLS %q is not one of starttls, implicit, none", config.TLS)
	}

	options := []gomail.Option{tlsOption, gomail.WithPort(cmp.Or(config.Port, defaultPort)), gomail.WithTimeout(smtpTimeout)}
	if config.Username != "" {
		options = append(options,
			gomail.WithSMTPAuth(gomail.SMTPAuthAutoDiscover),
			gomail.WithUsername(config.Username),
			gomail.WithPassword(config.Password))
	}
	return options, nil
}
