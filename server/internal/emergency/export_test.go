package emergency_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"riverpost/server/internal/audit"
	"riverpost/server/internal/emergency"
	"riverpost/server/internal/user"
	"riverpost/server/internal/user/usertest"
)

func TestExportListsRespondentsByUrgency(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.admin.Patch("/admin/community", fields{"timeZone": "America/Regina"}).RequireStatus(http.StatusOK)
	alert := f.createAlert()
	ann := usertest.Create(t, f.DB, user.User{DisplayName: "Ann", Email: "ann@example.org"}, f.group)
	usertest.Create(t, f.DB, user.User{DisplayName: "Ben", Email: "ben@example.org"}, f.group)
	mary := usertest.Create(t, f.DB, user.User{DisplayName: "ᒣᕆ", Email: "mary@example.org", Phone: new("250-555-0142")}, f.group)
	answerCheckIn(f.SignIn(ann), alert, fields{"status": "safe", "note": "=1+1"})
	f.admin.Put(getRecordPath(alert, f.SignIn(mary)), needHelp).RequireStatus(http.StatusOK)

	response := f.admin.Get(getAdminPath(alert) + "/check-ins/export")

	assert.Equal(t, "\uFEFFName,Email,Phone,Answer,Note,Answered at,Recorded by staff\r\n"+
		"ᒣᕆ,mary@example.org,250-555-0142,Needs help,Needs a ride,2027-01-15 12:00,Yes\r\n"+
		"Ben,ben@example.org,,No answer,,,\r\n"+
		"Ann,ann@example.org,,Safe,'=1+1,2027-01-15 12:00,\r\n", string(response.Body))
}

func TestExportIsAuditedWithItsRowCount(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.createResidents(2)

	f.admin.Get(getAdminPath(f.createAlert()) + "/check-ins/export").RequireStatus(http.StatusOK)

	assert.Equal(t, audit.Details{"rowCount": 2.0}, f.RequireAuditEvent(emergency.ActionCheckInsExported).Details)
}

func TestExportOfAnOrdinaryItemIsNotFound(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	response := f.admin.Get(getAdminPath(f.createAlert(fields{"isEmergency": false})) + "/check-ins/export")

	response.RequireError(http.StatusNotFound, "item_not_found")
}
