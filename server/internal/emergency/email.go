package emergency

import (
	"slices"
	"strings"
	"time"

	"riverpost/server/internal/community"
	"riverpost/server/internal/item"
	"riverpost/server/internal/notification"
)

const appLinkPrefix = "riverpost://"

// email is the content of a message about an alert.
type email struct {
	Alert item.Item
	// Kind provides the start of the subject.
	Kind notification.Kind
	Text string
	// Route is the app's link path.
	Route string
}

func (e email) formatSubject() string {
	return e.Kind.GetHeadline() + ": " + e.Alert.Title
}

// formatBody states sentAt, because delivery can be hours late.
func (e email) formatBody(settings community.Settings, sentAt time.Time, location *time.Location) string {
	paragraphs := []string{e.Alert.Title, strings.TrimSpace(e.Text)}
	if e.asksForCheckIn() {
		paragraphs = append(paragraphs, "Are you safe? Open Riverpost and tap “I’m safe” or “I need help”.")
	}
	paragraphs = append(paragraphs, "Open in Riverpost: "+appLinkPrefix+strings.TrimPrefix(e.Route, "/"))
	if settings.OfficePhone != nil {
		paragraphs = append(paragraphs, "Can’t open the app? Call the band office at "+*settings.OfficePhone+".")
	}
	paragraphs = append(paragraphs, "Sent by "+settings.Name+" on "+formatTime(sentAt, location)+".")

	isEmpty := func(paragraph string) bool { return paragraph == "" }
	return strings.Join(slices.DeleteFunc(paragraphs, isEmpty), "\n\n") + "\n"
}

func (e email) asksForCheckIn() bool {
	return e.Alert.CheckInRequested && (e.Kind == notification.KindEmergency || e.Kind == notification.KindCheckInReminder)
}

func formatTime(instant time.Time, location *time.Location) string {
	return instant.In(location).Format("Monday, January 2 at 3:04 PM MST")
}
