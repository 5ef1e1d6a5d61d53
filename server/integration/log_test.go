package integration

import (
	"bytes"
	"log/slog"
	"net/http"
	"regexp"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"riverpost/server/internal/apitest"
	"riverpost/server/internal/application"
	"riverpost/server/internal/item/itemtest"
	"riverpost/server/internal/mail/smtptest"
	"riverpost/server/internal/user"
	"riverpost/server/internal/user/usertest"
)

var privateDataPatterns = map[string]string{
	"email address":        `@example\.org|%40example`,
	"answer, name or text": `(?i)` + personalText,
	"session token":        `eyJ[\w-]+\.`,
	"device token":         `\b[A-Z2-7]{26}\b`,
	"sign-in code":         `\b\d{6}\b`,
}

// recordLogs writes every level to logs, which is safe to read after the fixture has stopped.
func recordLogs(logs *bytes.Buffer) apitest.Option {
	return func(options *application.Options) {
		options.Logger = slog.New(slog.NewTextHandler(logs, &slog.HandlerOptions{Level: slog.LevelDebug}))
	}
}

func assertNoPrivateData(t *testing.T, logs string) {
	t.Helper()
	for kind, pattern := range privateDataPatterns {
		assert.Empty(t, regexp.MustCompile(`.*(`+pattern+`).*`).FindString(logs), "log line contains: %s", kind)
	}
}

// addRejectionSwitch makes every insert and update fail while rejection_switch.is_on is true.
// PostgreSQL puts the whole row in the detail of that error.
func (s *scenario) addRejectionSwitch() {
	tables := s.listTables()
	s.ExecuteSQL(`CREATE TABLE rejection_switch AS SELECT false AS is_on`)
	s.ExecuteSQL(`CREATE FUNCTION is_write_allowed() RETURNS boolean LANGUAGE sql RETURN NOT (SELECT is_on FROM rejection_switch)`)
	for _, table := range tables {
		s.ExecuteSQL("ALTER TABLE " + table + " ADD CONSTRAINT injected_failure CHECK (is_write_allowed())")
	}
}

func TestLogsOfEveryOperationContainNoPrivateData(t *testing.T) {
	t.Parallel()
	var logs bytes.Buffer
	s := newScenario(t, recordLogs(&logs))

	for _, operation := range apitest.ListOperations(t, "/") {
		s.requireValidRequestSucceeds(operation)
	}
	s.DrainOutbox()
	s.Stop()

	require.Contains(t, logs.String(), "route=/auth/verify")
	assertNoPrivateData(t, logs.String())
}

func TestLogsOfRejectedDatabaseWritesContainNoPrivateData(t *testing.T) {
	t.Parallel()
	var logs bytes.Buffer
	s := newScenario(t, recordLogs(&logs))
	s.DrainOutbox()
	s.addRejectionSwitch()

	for _, operation := range apitest.ListOperations(t, "/") {
		sender := s.signInAuthorizedSender(operation)
		input := s.buildValidRequest(operation, sender)
		s.ExecuteSQL("UPDATE rejection_switch SET is_on = true")
		s.send(sender, operation, input)
		s.ExecuteSQL("UPDATE rejection_switch SET is_on = false")
	}
	s.Stop()

	require.Contains(t, logs.String(), "injected_failure")
	assertNoPrivateData(t, logs.String())
}

func TestLogsOfInvalidRequestsContainNoPrivateData(t *testing.T) {
	t.Parallel()
	var logs bytes.Buffer
	s := newScenario(t, recordLogs(&logs))

	for _, operation := range apitest.ListOperations(t, "/") {
		input := request{body: personalText}
		for _, parameter := range operation.Parameters {
			input = input.withParameter(parameter.Value.Name, generateEmail())
		}
		s.send(s.signInAuthorizedSender(operation), operation, input)
	}
	s.Stop()

	require.Contains(t, logs.String(), "status=400")
	assertNoPrivateData(t, logs.String())
}

func TestLogsOfSMTPFailuresContainNoPrivateData(t *testing.T) {
	t.Parallel()
	var logs bytes.Buffer
	f, _, proxy := startWithProxiedSMTP(t, recordLogs(&logs))

	for email := range smtptest.RecipientErrors {
		usertest.Create(t, f.DB, user.User{Email: email})
		f.Visitor.Post("/auth/code", object{"email": email})
	}
	itemtest.Create(f.SignInAdmin(), object{"isEmergency": true, "notify": true})
	f.DrainOutbox()
	proxy.startOutage()
	f.Visitor.Post("/auth/code", object{"email": generateEmail()}).RequireStatus(http.StatusServiceUnavailable)
	f.Stop()

	require.Contains(t, logs.String(), "emergency email refused")
	assertNoPrivateData(t, logs.String())
}
