package adminthread_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"riverpost/server/internal/adminthread"
	"riverpost/server/internal/apitest"
	"riverpost/server/internal/notification/notificationtest"
	"riverpost/server/internal/openapi"
	"riverpost/server/internal/paging"
	"riverpost/server/internal/user"
)

// fixture has one thread of two admins, whose only message is an approval request.
type fixture struct {
	*notificationtest.Fixture
	t         testing.TB
	requester *apitest.Client
	approver  *apitest.Client
	// path is the URL path of the thread, and also its link in the app.
	path      string
	requestID uuid.UUID
}

func newFixture(t testing.TB) *fixture {
	t.Helper()
	f := &fixture{Fixture: notificationtest.New(t), t: t}
	f.requester, f.approver = f.SignInAdmin(), f.SignInAdmin()
	f.startThread(f.approver.User.ID)
	return f
}

func sendThread(creator *apitest.Client, memberIDs ...uuid.UUID) *apitest.Response {
	return creator.Post("/admin/threads", apitest.Object{
		"subject": "Hall rental", "memberAdminIds": memberIDs, "text": "Can we waive the fee?", "approval": "requested",
	})
}

func listThreads(admin *apitest.Client) []openapi.AdminThread {
	return apitest.Decode[paging.Page[openapi.AdminThread]](admin.Get("/admin/threads"), http.StatusOK).Items
}

// startThread replaces the fixture's thread with a new one of f.requester and memberIDs.
func (f *fixture) startThread(memberIDs ...uuid.UUID) {
	created := apitest.Decode[openapi.CreateAdminThread201JSONResponse](sendThread(f.requester, memberIDs...), http.StatusCreated)
	f.path = "/admin/threads/" + created.ID.String()
	f.requestID = f.getThread(f.requester).Messages[0].ID
}

func (f *fixture) getThread(reader *apitest.Client) openapi.AdminThread {
	return apitest.Decode[openapi.AdminThread](reader.Get(f.path), http.StatusOK)
}

func (f *fixture) sendMessage(author *apitest.Client, text string) *apitest.Response {
	return author.Post(f.path+"/messages", apitest.Object{"text": text})
}

func (f *fixture) addMessage(author *apitest.Client, text string) openapi.AdminMessage {
	return apitest.Decode[openapi.AdminMessage](f.sendMessage(author, text), http.StatusCreated)
}

func (f *fixture) sendDecision(decider *apitest.Client, messageID uuid.UUID, approval adminthread.Approval) *apitest.Response {
	return decider.Post(f.path+"/messages/"+messageID.String()+"/decision", apitest.Object{"approval": approval, "note": "This once."})
}

func (f *fixture) approveRequest() {
	f.sendDecision(f.approver, f.requestID, adminthread.ApprovalApproved).RequireStatus(http.StatusOK)
}

func (f *fixture) markRead(reader *apitest.Client, version int64) {
	reader.Post(f.path+"/read", apitest.Object{"version": version}).RequireStatus(http.StatusNoContent)
}

func (f *fixture) demoteAdmin(admin *apitest.Client) {
	f.DrainOutbox()
	require.NoError(f.t, f.DB.Session(f.t.Context()).Model(&admin.User).Update("role", user.RoleMember).Error)
}

func (f *fixture) getSummary(admin *apitest.Client) adminthread.Summary {
	summary, err := f.App.AdminThreads.GetSummary(f.t.Context(), admin.User)
	require.NoError(f.t, err)
	return summary
}
