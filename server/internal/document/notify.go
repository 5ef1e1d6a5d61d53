package document

import (
	"context"

	"github.com/google/uuid"

	"riverpost/server/internal/notification"
)

var adminResources = []notification.Resource{notification.ResourceAdminDocuments, notification.ResourceAdminSummary}

// notifyRecipients sends one notification that all recipients share, so its route names the
// document. The app looks up the reader's own request.
func (s *Service) notifyRecipients(ctx context.Context, kind notification.Kind, sent Document, recipientIDs []uuid.UUID) error {
	message := notification.Message{
		Recipients: notification.ToUsers(recipientIDs...),
		Kind:       kind,
		Body:       sent.Title,
		Route:      "/documents/" + sent.ID.String(),
		Resources:  []notification.Resource{notification.ResourceDocumentRequests},
	}
	// The title of a document for one person may name them.
	if len(recipientIDs) == 1 {
		message.SubjectUserID = &recipientIDs[0]
	}
	if err := s.Notifier.Notify(ctx, message); err != nil {
		return err
	}
	return s.Notifier.Refresh(ctx, notification.ToAdmins(), adminResources...)
}

func (s *Service) notifyAdmins(ctx context.Context, answered Request) error {
	err := s.Notifier.Notify(ctx, notification.Message{
		Recipients:    notification.ToAdmins().Except(answered.RecipientUserID),
		Kind:          notification.KindDocumentAnswered,
		Body:          answered.Document.Title + " · " + answered.State.GetLabel(),
		Route:         "/admin/document-requests/" + answered.ID.String(),
		SubjectUserID: &answered.RecipientUserID,
		Resources:     adminResources,
	})
	if err != nil {
		return err
	}
	// The recipient has other devices, and may be an admin too.
	resources := append([]notification.Resource{notification.ResourceDocumentRequests}, adminResources...)
	return s.Notifier.Refresh(ctx, notification.ToUsers(answered.RecipientUserID), resources...)
}
