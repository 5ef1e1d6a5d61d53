package ticket

import (
	"cmp"
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"

	"riverpost/server/internal/apperror"
	"riverpost/server/internal/database"
	"riverpost/server/internal/file"
	"riverpost/server/internal/notification"
	"riverpost/server/internal/text"
	"riverpost/server/internal/user"
)

// MessageInput is the content of a new Message. It needs Text, ImagePath or both.
type MessageInput struct {
	// ID is generated if it is uuid.Nil.
	ID        uuid.UUID
	Text      string
	ImagePath *string
}

// CreateTicket opens a ticket of actor whose first message is input, and notifies the admins.
func (s *Service) CreateTicket(ctx context.Context, actor user.User, subject string, input MessageInput) (Ticket, error) {
	subject, err := text.RequireSingleLine("subject", subject)
	if err != nil {
		return Ticket{}, err
	}
	created := Ticket{ID: uuid.New(), UserID: actor.ID, Subject: subject, State: StateOpen, Version: 1, OwnerReadVersion: 1}
	err = s.DB.RunInTransaction(ctx, func(ctx context.Context) error {
		if err := s.DB.Session(ctx).Create(&created).Error; err != nil {
			return fmt.Errorf("insert ticket: %w", err)
		}
		if _, err := s.insertMessage(ctx, actor, created, input); err != nil {
			return err
		}
		return s.notifyOtherSide(ctx, actor, created, notification.KindTicketOpened)
	})
	if err != nil {
		return Ticket{}, err
	}
	return s.findTicket(ctx, actor, created.ID)
}

// AddReply sets the state to open if actor owns the ticket, and to answered otherwise.
func (s *Service) AddReply(ctx context.Context, actor user.User, ticketID uuid.UUID, input MessageInput) (Message, error) {
	var reply Message
	err := s.DB.RunInTransaction(ctx, func(ctx context.Context) error {
		current, err := s.findTicket(ctx, actor, ticketID)
		if err != nil {
			return err
		}
		change := adminReply
		if current.isOwnedBy(actor) {
			change = ownerReply
		}
		updated, err := s.applyTransition(ctx, actor, current, change)
		if err != nil {
			return err
		}
		reply, err = s.insertMessage(ctx, actor, updated, input)
		return err
	})
	return reply, err
}

func (s *Service) insertMessage(ctx context.Context, author user.User, parent Ticket, input MessageInput) (Message, error) {
	imageID, err := s.Files.ValidateOptionalPath(ctx, author.ID, "imagePath", input.ImagePath, file.ImageTypes)
	if err != nil {
		return Message{}, err
	}
	message := Message{
		ID:       cmp.Or(input.ID, uuid.New()),
		TicketID: parent.ID,
		Version:  parent.Version,
		AuthorID: &author.ID,
		Text:     strings.TrimSpace(input.Text),
		ImageID:  imageID,
	}
	if message.Text == "" && imageID == nil {
		return Message{}, apperror.InvalidField("text", "required", "value must not be blank if imagePath is omitted")
	}
	err = s.DB.Session(ctx).Create(&message).Error
	if database.IsUniqueViolation(err) {
		return Message{}, ErrMessageIDInUse
	}
	if err != nil {
		return Message{}, fmt.Errorf("insert message of ticket %s: %w", parent.ID, err)
	}
	return message, nil
}
