package notification

import "slices"

// Kind identifies the event that a notification reports. The app chooses the icon from it.
type Kind string

// Kinds of a published item. Each value equals the item's category and a device topic.
const (
	KindNews     Kind = "news"
	KindEvent    Kind = "event"
	KindJob      Kind = "job"
	KindDocument Kind = "document"
	KindForm     Kind = "form"
	KindPress    Kind = "press"
)

// Kinds sent to the audience of an emergency item. They ignore topics.
const (
	KindEmergency       Kind = "emergency"
	KindEmergencyUpdate Kind = "emergency_update"
	KindEmergencyEnded  Kind = "emergency_ended"
	KindCheckInReminder Kind = "check_in_reminder"
)

// Personal kinds. They ignore topics, and their push carries only the headline.
const (
	KindEmergencyExpiring   Kind = "emergency_expiring"
	KindHelpRequested       Kind = "help_requested"
	KindSubmissionReceived  Kind = "submission_received"
	KindSubmissionInReview  Kind = "submission_in_review"
	KindSubmissionAccepted  Kind = "submission_accepted"
	KindSubmissionReturned  Kind = "submission_returned"
	KindSubmissionCommented Kind = "submission_commented"
	KindDocumentRequested   Kind = "document_requested"
	KindDocumentReminder    Kind = "document_reminder"
	KindDocumentAnswered    Kind = "document_answered"
	KindTicketOpened        Kind = "ticket_opened"
	KindTicketMessage       Kind = "ticket_message"
	KindTicketAnswered      Kind = "ticket_answered"
	KindTicketClosed        Kind = "ticket_closed"
	KindAdminMessage        Kind = "admin_message"
	KindApprovalRequested   Kind = "approval_requested"
	KindApprovalApproved    Kind = "approval_approved"
	KindApprovalDeclined    Kind = "approval_declined"
	KindDeletionRequested   Kind = "deletion_requested"
	KindMembershipRequested Kind = "membership_requested"
	KindMembershipApproved  Kind = "membership_approved"
	KindGroupsChanged       Kind = "groups_changed"
	KindAdminGranted        Kind = "admin_granted"
	KindAdminRevoked        Kind = "admin_revoked"
)

// TopicKinds lists the kinds that a device can switch off.
var TopicKinds = []Kind{KindNews, KindEvent, KindJob, KindDocument, KindForm, KindPress}

var alertKinds = []Kind{KindEmergency, KindEmergencyUpdate, KindEmergencyEnded, KindCheckInReminder}

var headlines = map[Kind]string{
	KindNews:                "News",
	KindEvent:               "New event",
	KindJob:                 "New job posting",
	KindDocument:            "New document",
	KindForm:                "New form",
	KindPress:               "Press release",
	KindEmergency:           "Emergency",
	KindEmergencyUpdate:     "Emergency update",
	KindEmergencyEnded:      "All clear",
	KindCheckInReminder:     "Please tell us if you are safe",
	KindEmergencyExpiring:   "An alert is about to expire",
	KindHelpRequested:       "Someone needs help",
	KindSubmissionReceived:  "New form submission",
	KindSubmissionInReview:  "Your form is in review",
	KindSubmissionAccepted:  "Your form was accepted",
	KindSubmissionReturned:  "Your form was returned",
	KindSubmissionCommented: "New comment on your form",
	KindDocumentRequested:   "Please review and sign",
	KindDocumentReminder:    "Reminder: please review and sign",
	KindDocumentAnswered:    "A document was answered",
	KindTicketOpened:        "New support ticket",
	KindTicketMessage:       "New reply on a ticket",
	KindTicketAnswered:      "Support replied",
	KindTicketClosed:        "Your ticket was closed",
	KindAdminMessage:        "New admin message",
	KindApprovalRequested:   "Approval requested",
	KindApprovalApproved:    "Request approved",
	KindApprovalDeclined:    "Request declined",
	KindDeletionRequested:   "Data deletion requested",
	KindMembershipRequested: "Someone is waiting for approval",
	KindMembershipApproved:  "Your account was approved",
	KindGroupsChanged:       "Your groups were changed",
	KindAdminGranted:        "You are now an admin",
	KindAdminRevoked:        "You are no longer an admin",
}

// GetItemKind returns the Kind that announces an item of the given category.
func GetItemKind(category string, isEmergency bool) Kind {
	if isEmergency {
		return KindEmergency
	}
	return Kind(category)
}

// GetHeadline returns the fixed text of the kind, or "" for an unknown kind.
func (k Kind) GetHeadline() string {
	return headlines[k]
}

// IsPersonal reports whether the title and body must stay off lock screens.
func (k Kind) IsPersonal() bool {
	return !slices.Contains(TopicKinds, k) && !slices.Contains(alertKinds, k)
}

// IsEmergency reports whether the push uses the emergency queue and the phone's emergency channel.
func (k Kind) IsEmergency() bool {
	return k == KindHelpRequested || slices.Contains(alertKinds, k)
}
