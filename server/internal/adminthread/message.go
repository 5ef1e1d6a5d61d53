package adminthread

import (
	"cmp"
	"context"
	"fmt"

	"github.com/google/uuid"

	"riverpost/server/internal/audit"
	"riverpost/server/internal/database"
	"riverpost/server/internal/notification"
	"riverpost/server/internal/text"
	"riverpost/server/internal/user"
)

// MessageInput is the content of a new Message.
type MessageInput struct {
	// ID is generated if it is uuid.Nil.
	ID                uuid.UUID
	Text              string
	IsApprovalRequest bool
}

// ThreadInput describes a new Thread. Its creator is a member whether or not MemberAdminIDs has them.
type ThreadInput struct {
	Subject        string
	MemberAdminIDs []uuid.UUID
	// FirstMessage is the zero value for a thread without messages.
	FirstMessage MessageInput
}

// CreateThread starts a thread and returns its id. Its first message notifies the other members.
func (s *Service) CreateThread(ctx context.Context, actor user.User, input ThreadInput) (uuid.UUID, error) {
	subject, err := text.RequireSingleLine("subject", input.Subject)
	if err != nil {
		return uuid.Nil, err
	}
	thread := Thread{ID: uuid.New(), Subject: subject}
	err = s.DB.RunInTransaction(ctx, func(ctx context.Context) error {
		if err := s.DB.Session(ctx).Create(&thread).Error; err != nil {
			return fmt.Errorf("insert thread: %w", err)
		}
		if err := s.insertMembers(ctx, actor, thread.ID, input.MemberAdminIDs); err != nil {
			return err
		}
		if err := s.Audit.RecordEvent(ctx, actor, audit.Entry{Action: ActionCreated, TargetID: thread.ID}); err != nil {
			return err
		}
		if input.FirstMessage == (MessageInput{}) {
			return s.Notifier.Refresh(ctx, notification.ToUsers(input.MemberAdminIDs...), threadResources...)
		}
		_, err := s.AddMessage(ctx, actor, thread.ID, input.FirstMessage)
		return err
	})
	return thread.ID, err
}

// AddMessage appends a message to a thread of actor, and notifies its other members.
func (s *Service) AddMessage(ctx context.Context, actor user.User, threadID uuid.UUID, input MessageInput) (Message, error) {
	messageText, err := text.RequireNonBlank("text", input.Text)
	if err != nil {
		return Message{}, err
	}
	message := Message{
		ID: cmp.Or(input.ID, uuid.New()), ThreadID: threadID, AuthorID: &actor.ID, Text: messageText, Approval: ApprovalNone,
	}
	if input.IsApprovalRequest {
		message.Approval = ApprovalRequested
	}
	err = s.DB.RunInTransaction(ctx, func(ctx context.Context) error {
		thread, err := s.incrementVersion(ctx, actor, threadID)
		if err != nil {
			return err
		}
		message.Version = thread.Version
		if err := s.insertMessage(ctx, actor, message); err != nil {
			return err
		}
		return s.notifyMembers(ctx, actor, thread, message.Approval)
	})
	if err != nil {
		return Message{}, err
	}
	return s.findMessage(ctx, threadID, message.ID)
}

func (s *Service) insertMessage(ctx context.Context, author user.User, message Message) error {
	err := s.DB.Session(ctx).Create(&message).Error
	if database.IsUniqueViolation(err) {
		return ErrMessageIDInUse
	}
	if err != nil {
		return fmt.Errorf("insert message of thread %s: %w", message.ThreadID, err)
	}
	if message.Approval != ApprovalRequested {
		return nil
	}
	return s.Audit.RecordEvent(ctx, author, audit.Entry{
		Action: ActionApprovalRequested, TargetID: message.ThreadID, Details: audit.Details{"messageId": message.ID},
	})
}
