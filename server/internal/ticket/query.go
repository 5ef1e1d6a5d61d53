package ticket

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"riverpost/server/internal/database"
	"riverpost/server/internal/paging"
	"riverpost/server/internal/user"
)

const ticketColumns = `tickets.*,
	(SELECT ` + user.NameColumn + ` FROM users WHERE users.id = tickets.user_id) AS user_name,
	(SELECT left(text, 200) FROM ticket_messages WHERE ticket_id = tickets.id ORDER BY version DESC LIMIT 1) AS preview`

var (
	latestChangeOrder = paging.Order[Ticket, time.Time]{
		KeyColumn: "tickets.updated_at", IDColumn: "tickets.id", Descending: true,
		GetCursor: func(row Ticket) paging.Cursor[time.Time] {
			return paging.Cursor[time.Time]{Key: row.UpdatedAt, ID: row.ID}
		},
	}
	creationOrder = paging.Order[Ticket, time.Time]{
		KeyColumn: "tickets.created_at", IDColumn: "tickets.id",
		GetCursor: func(row Ticket) paging.Cursor[time.Time] {
			return paging.Cursor[time.Time]{Key: row.CreatedAt, ID: row.ID}
		},
	}
	messageOrder = paging.Order[Message, int64]{
		KeyColumn: "ticket_messages.version", IDColumn: "ticket_messages.id", Descending: true,
		GetCursor: func(row Message) paging.Cursor[int64] { return paging.Cursor[int64]{Key: row.Version, ID: row.ID} },
	}
)

// Detail is a Ticket with one page of its messages, newest first.
type Detail struct {
	Ticket
	Messages paging.Page[Message]
}

// Summary is what the admin home screen shows about tickets.
type Summary struct {
	OpenCount int64
}

// ListOwn returns a page of actor's tickets, most recently changed first.
func (s *Service) ListOwn(ctx context.Context, actor user.User, cursor string) (paging.Page[Ticket], error) {
	return latestChangeOrder.FindPage(s.DB.Session(ctx).Select(ticketColumns).Where("user_id = ?", actor.ID), cursor)
}

// ListForDesk returns a page of the tickets in state, or in any state if that is "".
// Open tickets are ordered oldest first, so that a follow-up message does not delay its answer.
func (s *Service) ListForDesk(ctx context.Context, actor user.User, state State, cursor string) (paging.Page[Ticket], error) {
	query := s.selectVisible(ctx, actor).Select(ticketColumns)
	if state != "" {
		query = query.Where("state = ?", state)
	}
	if state == StateOpen {
		return creationOrder.FindPage(query, cursor)
	}
	return latestChangeOrder.FindPage(query, cursor)
}

// GetDetail returns ErrNotFound unless actor owns the ticket or is an admin.
func (s *Service) GetDetail(ctx context.Context, actor user.User, ticketID uuid.UUID, cursor string) (Detail, error) {
	// The ticket is read first, so that its Version never covers a message that the page lacks.
	found, err := s.findTicket(ctx, actor, ticketID)
	if err != nil {
		return Detail{}, err
	}
	query := s.DB.Session(ctx).Where("ticket_id = ?", ticketID)
	if actor.IsAdmin() {
		query = query.Select("*, (SELECT " + user.NameColumn + " FROM users WHERE users.id = author_id) AS author_name")
	}
	messages, err := messageOrder.FindPage(query, cursor)
	return Detail{Ticket: found, Messages: messages}, err
}

// GetSummary counts the tickets that await an admin's reply.
func (s *Service) GetSummary(ctx context.Context, actor user.User) (Summary, error) {
	var summary Summary
	if err := s.selectVisible(ctx, actor).Where("state = ?", StateOpen).Count(&summary.OpenCount).Error; err != nil {
		return Summary{}, fmt.Errorf("count open tickets: %w", err)
	}
	return summary, nil
}

// CanReadFile is the file.ReaderCheck for the images of ticket messages.
func (s *Service) CanReadFile(ctx context.Context, actor user.User, fileID uuid.UUID) (bool, error) {
	var ticketCount int64
	err := s.selectVisible(ctx, actor).
		Where("id IN (SELECT ticket_id FROM ticket_messages WHERE image_id = ?)", fileID).Count(&ticketCount).Error
	return ticketCount > 0, err
}

func (s *Service) selectVisible(ctx context.Context, actor user.User) *gorm.DB {
	query := s.DB.Session(ctx).Model(&Ticket{})
	if actor.IsAdmin() {
		return query
	}
	return query.Where("user_id = ?", actor.ID)
}

func (s *Service) findTicket(ctx context.Context, actor user.User, ticketID uuid.UUID) (Ticket, error) {
	var found Ticket
	err := s.selectVisible(ctx, actor).Select(ticketColumns).Take(&found, "id = ?", ticketID).Error
	if database.IsNotFound(err) {
		return Ticket{}, ErrNotFound
	}
	if err != nil {
		return Ticket{}, fmt.Errorf("find ticket %s: %w", ticketID, err)
	}
	return found, nil
}
