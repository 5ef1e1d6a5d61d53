package submission

import (
	"context"
	"fmt"

	"riverpost/server/internal/notification"
	"riverpost/server/internal/user"
)

var (
	reviewerResources = []notification.Resource{notification.ResourceAdminSubmissions, notification.ResourceAdminSummary}
	statusKinds       = map[Status]notification.Kind{
		StatusInReview: notification.KindSubmissionInReview,
		StatusAccepted: notification.KindSubmissionAccepted,
		StatusReturned: notification.KindSubmissionReturned,
	}
)

// notifyReviewers omits the member's name, because an Inbox entry outlasts its reader's role as a reviewer.
func (s *Service) notifyReviewers(ctx context.Context, submitted Submission, formTitle string) error {
	reviewers, err := s.Forms.GetReviewerRecipients(ctx, submitted.FormID)
	if err != nil {
		return err
	}
	err = s.Notifier.Notify(ctx, notification.Message{
		Recipients:    reviewers.Except(submitted.UserID),
		Kind:          notification.KindSubmissionReceived,
		Body:          formatNotificationBody(submitted, formTitle),
		Route:         "/admin/submissions/" + submitted.ID.String(),
		SubjectUserID: &submitted.UserID,
		Resources:     reviewerResources,
	})
	if err != nil {
		return err
	}
	// The owner has other devices, and may be a reviewer too.
	ownerResources := append([]notification.Resource{notification.ResourceSubmissions}, reviewerResources...)
	return s.Notifier.Refresh(ctx, notification.ToUsers(submitted.UserID), ownerResources...)
}

// notifyOwner reports a review. newStatus is nil for a comment alone.
func (s *Service) notifyOwner(ctx context.Context, reviewer user.User, reviewed Detail, newStatus *Status) error {
	kind := notification.KindSubmissionCommented
	if newStatus != nil {
		kind = statusKinds[*newStatus]
	}
	err := s.Notifier.Notify(ctx, notification.Message{
		Recipients:    notification.ToUsers(reviewed.UserID),
		Kind:          kind,
		Body:          formatNotificationBody(reviewed.Submission, reviewed.Form.Title),
		Route:         "/submissions/" + reviewed.ID.String(),
		SubjectUserID: &reviewed.UserID,
		Resources:     []notification.Resource{notification.ResourceSubmissions},
	})
	if err != nil {
		return err
	}
	reviewers, err := s.Forms.GetReviewerRecipients(ctx, reviewed.FormID)
	if err != nil {
		return err
	}
	return s.Notifier.Refresh(ctx, reviewers.Except(reviewer.ID), reviewerResources...)
}

func formatNotificationBody(submitted Submission, formTitle string) string {
	return fmt.Sprintf("%s · No. %d", formTitle, *submitted.ReferenceNumber)
}
