package mail_test

import (
	"io"
	"mime"
	"mime/quotedprintable"
	netmail "net/mail"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"riverpost/server/internal/mail"
	"riverpost/server/internal/mail/smtptest"
)

func newMessage(recipient string) mail.Message {
	return mail.Message{To: recipient, Subject: "Notice", Body: "Boil water."}
}

// deliverMessage returns message as an SMTP server received it.
func deliverMessage(t *testing.T, message mail.Message) *netmail.Message {
	t.Helper()
	server := smtptest.StartServer(t)
	require.NoError(t, server.NewMailer(t).Send(t.Context(), message))
	received, err := netmail.ReadMessage(strings.NewReader(server.ListDeliveries()[0].Content))
	require.NoError(t, err)
	return received
}

func TestSendPreservesNonASCIIText(t *testing.T) {
	received := deliverMessage(t, mail.Message{To: "mary@example.org", Subject: "ᑕᓂᓯ", Body: "Nəxʷsƛ̕ay̓əmúcən"})

	subject, err := new(mime.WordDecoder).DecodeHeader(received.Header.Get("Subject"))
	require.NoError(t, err)
	body, err := io.ReadAll(quotedprintable.NewReader(received.Body))
	require.NoError(t, err)
	assert.Equal(t, "ᑕᓂᓯ", subject)
	assert.Equal(t, "Nəxʷsƛ̕ay̓əmúcən", strings.TrimSpace(string(body)))
}

func TestLineBreakInSubjectAddsNoHeader(t *testing.T) {
	received := deliverMessage(t, mail.Message{To: "mary@example.org", Subject: "Notice\r\nBcc: joe@example.org"})

	assert.Equal(t, "Notice Bcc: joe@example.org", received.Header.Get("Subject"))
	assert.Empty(t, received.Header.Get("Bcc"))
}

func TestSendBatchReusesOneConnection(t *testing.T) {
	server := smtptest.StartServer(t)

	server.NewMailer(t).SendBatch(t.Context(), []mail.Message{newMessage("mary@example.org"), newMessage("joe@example.org")})

	deliveries := server.ListDeliveries()
	require.Len(t, deliveries, 2)
	assert.Same(t, deliveries[0].Session, deliveries[1].Session)
}

func TestRefusedRecipientDoesNotStopTheBatch(t *testing.T) {
	server := smtptest.StartServer(t)

	results := server.NewMailer(t).SendBatch(t.Context(), []mail.Message{newMessage("unknown@example.org"), newMessage("joe@example.org")})

	require.ErrorIs(t, results[0], mail.ErrRecipientRefused)
	require.NoError(t, results[1])
	assert.Equal(t, []string{"joe@example.org"}, server.ListDeliveries()[0].Recipients)
}

func TestTemporaryAndPolicyFailuresAreNotPermanentRefusals(t *testing.T) {
	mailer := smtptest.StartServer(t).NewMailer(t)

	for _, recipient := range []string{"full@example.org", "relay@example.org"} {
		err := mailer.Send(t.Context(), newMessage(recipient))

		require.Error(t, err)
		assert.NotErrorIs(t, err, mail.ErrRecipientRefused)
	}
}

func TestSendErrorsOmitTheRecipient(t *testing.T) {
	mailer := smtptest.StartServer(t).NewMailer(t)

	for recipient := range smtptest.RecipientErrors {
		err := mailer.Send(t.Context(), newMessage(recipient))

		require.Error(t, err)
		assert.NotContains(t, err.Error(), recipient)
	}
}

func TestSendCompletesWhileABatchIsBlocked(t *testing.T) {
	server := smtptest.StartServer(t)
	mailer := server.NewMailer(t)
	batchResults := make(chan []error)
	go func() {
		batchResults <- mailer.SendBatch(t.Context(), []mail.Message{newMessage(smtptest.BlockingRecipient)})
	}()
	resumeBatch := <-server.BlockedSessions

	err := mailer.Send(t.Context(), newMessage("mary@example.org"))
	close(resumeBatch)

	require.NoError(t, err)
	assert.Equal(t, []error{nil}, <-batchResults)
}

func TestSTARTTLSModeSendsNothingToAServerWithoutTLS(t *testing.T) {
	server := smtptest.StartServer(t)
	server.Config.TLS = "starttls"

	results := server.NewMailer(t).SendBatch(t.Context(), []mail.Message{newMessage("mary@example.org"), newMessage("joe@example.org")})

	require.ErrorContains(t, results[0], "STARTTLS")
	require.ErrorContains(t, results[1], "STARTTLS")
	assert.Empty(t, server.ListDeliveries())
}

func TestNewSMTPMailerNamesTheInvalidVariable(t *testing.T) {
	for variable, config := range map[string]mail.SMTPConfig{
		"MAIL_FROM": {Host: "127.0.0.1", TLS: "none", From: "office"},
		"SMTP_TLS":  {Host: "127.0.0.1", TLS: "ssl", From: "office@example.org"},
		"SMTP_PORT": {Host: "127.0.0.1", TLS: "none", From: "office@example.org", Port: 70000},
	} {
		_, err := mail.NewSMTPMailer(config)

		assert.ErrorContains(t, err, variable)
	}
}
