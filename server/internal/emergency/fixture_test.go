package emergency_test

import (
	"net/http"
	"testing"

	"riverpost/server/internal/apitest"
	"riverpost/server/internal/item/itemtest"
	"riverpost/server/internal/notification/notificationtest"
	"riverpost/server/internal/openapi"
	"riverpost/server/internal/user"
	"riverpost/server/internal/user/usertest"
)

type fields = apitest.Object

var (
	withNotify = fields{"notify": true}
	safe       = fields{"status": "safe"}
	needHelp   = fields{"status": "need_help", "note": "Needs a ride"}
	allClear   = fields{"kind": "all_clear"}
)

type fixture struct {
	*notificationtest.Fixture
	t *testing.T
	// group is the audience of createAlert. admin is not in it.
	group user.Group
	admin *apitest.Client
}

func newFixture(t *testing.T, options ...apitest.Option) fixture {
	t.Helper()
	server := notificationtest.New(t, options...)
	return fixture{Fixture: server, t: t, group: server.CreateGroup("Lower village"), admin: server.SignInAdmin()}
}

// createAlert publishes an emergency with a check-in, without notifying.
func (f fixture) createAlert(overrides ...fields) openapi.AdminItem {
	defaults := []fields{
		{"title": "Evacuation order", "isEmergency": true, "checkInRequested": true}, itemtest.AddressToGroups(f.group),
	}
	return itemtest.Create(f.admin, append(defaults, overrides...)...)
}

// signInResident creates a member of f.group.
func (f fixture) signInResident(displayName string) *apitest.Client {
	return f.SignIn(usertest.Create(f.t, f.DB, user.User{DisplayName: displayName}, f.group))
}

func (f fixture) createResidents(residentCount int) {
	for range residentCount {
		usertest.CreateMember(f.t, f.DB, f.group)
	}
}

func (f fixture) postUpdate(alert openapi.AdminItem, input fields) openapi.Emergency {
	return apitest.Decode[openapi.Emergency](f.admin.Post(getAdminPath(alert)+"/updates", input), http.StatusCreated)
}

func (f fixture) getEmergency(alert openapi.AdminItem) openapi.Emergency {
	return apitest.Decode[openapi.Emergency](f.admin.Get(getAdminPath(alert)), http.StatusOK)
}

// listSubjects drains the outbox and returns the subjects of the emails to client, newest first.
func (f fixture) listSubjects(client *apitest.Client) []string {
	f.DrainOutbox()
	var subjects []string
	for _, message := range f.Mailer.ListMessages(client.User.Email) {
		subjects = append(subjects, message.Subject)
	}
	return subjects
}

func answerCheckIn(client *apitest.Client, alert openapi.AdminItem, input fields) openapi.CheckIn {
	return apitest.Decode[openapi.CheckIn](client.Put(getCheckInPath(alert), input), http.StatusOK)
}

func getOwnCheckIn(client *apitest.Client, alert openapi.AdminItem) *openapi.CheckIn {
	return apitest.Decode[openapi.GetOwnCheckIn200JSONResponse](client.Get(getCheckInPath(alert)), http.StatusOK).CheckIn
}

func getItemPath(alert openapi.AdminItem) string {
	return "/items/" + alert.ID.String()
}

func getCheckInPath(alert openapi.AdminItem) string {
	return getItemPath(alert) + "/check-in"
}

func getAdminPath(alert openapi.AdminItem) string {
	return "/admin/emergencies/" + alert.ID.String()
}

func getRecordPath(alert openapi.AdminItem, client *apitest.Client) string {
	return getAdminPath(alert) + "/check-ins/" + client.User.ID.String()
}
