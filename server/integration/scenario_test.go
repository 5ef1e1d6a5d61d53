package integration

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"riverpost/server/internal/apitest"
	"riverpost/server/internal/document/documenttest"
	"riverpost/server/internal/form/formtest"
	"riverpost/server/internal/notification/notificationtest"
	"riverpost/server/internal/user"
)

// personalText is the content of every answer, message and name in validRequests.
const personalText = "Xwemalhkwu"

// scenario is an installation with one record of each kind. The personal records belong to owner,
// and admin is the form's only reviewer. The emergency and the form are addressed to their group.
type scenario struct {
	*notificationtest.Fixture
	t *testing.T

	group        user.Group
	owner        *apitest.Client
	admin        *apitest.Client
	threadAuthor *apitest.Client

	// ownerImagePath is attached to submissionID.
	ownerImagePath string
	formID         uuid.UUID
	submissionID   uuid.UUID
	emergencyID    uuid.UUID
	document       sentDocument
	ticketID       uuid.UUID
	threadID       uuid.UUID
}

func newScenario(t *testing.T, options ...apitest.Option) *scenario {
	t.Helper()
	s := &scenario{Fixture: notificationtest.New(t, options...), t: t}
	s.group = s.CreateGroup("Elders")
	s.owner, s.admin, s.threadAuthor = s.SignInMember(s.group), s.SignInAdmin(s.group), s.SignInAdmin()

	s.ownerImagePath = formtest.UploadPNG(t, s.owner, personalText+".png")
	s.formID = s.createForm()
	s.submissionID = s.createSubmission()
	s.emergencyID = s.createEmergency()
	s.document = s.sendDocument()
	documenttest.Respond(s.owner, s.document.requestID, object{"state": "rejected", "reason": personalText})
	s.ticketID = s.createTicket()
	s.threadID = s.createThread()
	return s
}

// buildValidRequest returns a request for operation that succeeds if sender has access.
func (s *scenario) buildValidRequest(operation apitest.Operation, sender *apitest.Client) request {
	s.t.Helper()
	buildRequest, isListed := validRequests[operation.Definition.OperationID]
	require.True(s.t, isListed, "validRequests has no entry for %s", operation.Definition.OperationID)
	return buildRequest(s, sender)
}

// signInAuthorizedSender starts a new session, because an operation can end its sender's session.
func (s *scenario) signInAuthorizedSender(operation apitest.Operation) *apitest.Client {
	if accessTable[operation.Definition.OperationID][roleOwner] < http.StatusBadRequest {
		return s.SignIn(s.owner.User)
	}
	return s.SignIn(s.admin.User)
}

func (s *scenario) send(sender *apitest.Client, operation apitest.Operation, input request) response {
	s.t.Helper()
	result, err := sendRequest(s.t.Context(), s.URL, sender.Token, operation, input)
	require.NoError(s.t, err, operation.String())
	return result
}

// requireValidRequestSucceeds sends the valid request for operation as a user who has access.
func (s *scenario) requireValidRequestSucceeds(operation apitest.Operation) {
	s.t.Helper()
	sender := s.signInAuthorizedSender(operation)
	result := s.send(sender, operation, s.buildValidRequest(operation, sender))
	require.True(s.t, result.isSuccess(), "%s returned status %d: %.300s", operation, result.status, result.body)
}

func (s *scenario) requireEveryReadSucceeds() {
	s.t.Helper()
	for _, operation := range apitest.ListOperations(s.t, "/") {
		if operation.Method == http.MethodGet {
			s.requireValidRequestSucceeds(operation)
		}
	}
}

func (s *scenario) listTables() []string {
	return s.listValues("SELECT tablename FROM pg_tables WHERE schemaname = 'public'")
}

// listValues returns the single column that query selects.
func (s *scenario) listValues(query string, arguments ...any) []string {
	s.t.Helper()
	var values []string
	require.NoError(s.t, s.DB.Session(s.t.Context()).Raw(query, arguments...).Scan(&values).Error)
	return values
}
