package emergency_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"riverpost/server/internal/mail"
)

func TestAlertIsEmailedToItsAudienceOnly(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	settings := fields{"officePhone": "250-555-0100", "timeZone": "America/Regina"}
	f.admin.Patch("/admin/community", settings).RequireStatus(http.StatusOK)
	resident := f.signInResident("Mary")
	f.SignInMember()

	alert := f.createAlert(withNotify, fields{"body": "Go to the hall."})

	f.DrainOutbox()
	assert.Equal(t, []mail.Message{{
		To:      resident.User.Email,
		Subject: "Emergency: Evacuation order",
		Body: "Evacuation order\n\nGo to the hall.\n\n" +
			"Are you safe? Open Riverpost and tap “I’m safe” or “I need help”.\n\n" +
			"Open in Riverpost: riverpost://items/" + alert.ID.String() + "\n\n" +
			"Can’t open the app? Call the band office at 250-555-0100.\n\n" +
			"Sent by Test Nation on Friday, January 15 at 12:00 PM CST.\n",
	}}, f.Mailer.ListMessages(""))
}

func TestOnlyANotifyingEmergencyIsEmailed(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	resident := f.signInResident("Mary")

	f.createAlert(fields{"notify": false})
	f.createAlert(withNotify, fields{"isEmergency": false})
	f.createAlert(withNotify, fields{"status": "draft"})

	assert.Empty(t, f.listSubjects(resident))
}

func TestSuspendedAccountGetsNoEmail(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	resident := f.signInResident("Mary")
	f.SuspendUser(resident)

	f.createAlert(withNotify)

	assert.Empty(t, f.listSubjects(resident))
}
