package adminthread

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

// In these fragments, "reader" is the actor's row of admin_thread_members, which selectVisible joins.
const (
	fromActiveMembers = ` FROM admin_thread_members JOIN users ON users.id = user_id
		WHERE thread_id = admin_threads.id AND ` + user.ActiveAdminCondition
	waitingApprovalCount = `(SELECT count(*) FROM admin_messages
		WHERE thread_id = admin_threads.id AND approval = 'requested' AND author_id IS DISTINCT FROM reader.user_id)`
	threadColumns = `admin_threads.*, reader.read_version < admin_threads.version AS is_unread,
		ARRAY(SELECT users.id` + fromActiveMembers + ` ORDER BY users.id) AS member_admin_ids,
		ARRAY(SELECT ` + user.NameColumn + fromActiveMembers + `
			AND users.id <> reader.user_id ORDER BY users.search_text) AS other_member_names,
		(SELECT left(text, 200) FROM admin_messages WHERE thread_id = admin_threads.id ORDER BY version DESC LIMIT 1) AS preview,
		` + waitingApprovalCount + ` AS waiting_approval_count`
	messageColumns = `admin_messages.*,
		(SELECT ` + user.NameColumn + ` FROM users WHERE users.id = author_id) AS author_name,
		(SELECT ` + user.NameColumn + ` FROM users WHERE users.id = decided_by) AS decider_name`
)

var (
	threadOrder = paging.Order[Thread, time.Time]{
		KeyColumn: "admin_threads.updated_at", IDColumn: "admin_threads.id", Descending: true,
		GetCursor: func(row Thread) paging.Cursor[time.Time] {
			return paging.Cursor[time.Time]{Key: row.UpdatedAt, ID: row.ID}
		},
	}
	messageOrder = paging.Order[Message, int64]{
		KeyColumn: "admin_messages.version", IDColumn: "admin_messages.id", Descending: true,
		GetCursor: func(row Message) paging.Cursor[int64] { return paging.Cursor[int64]{Key: row.Version, ID: row.ID} },
	}
)

// Detail is a Thread with one page of its messages, newest first.
type Detail struct {
	Thread
	Messages paging.Page[Message]
	// OldestWaitingApproval is the first request on any page that the actor can decide, or nil.
	OldestWaitingApproval *Message
}

// Summary is what the admin home screen shows about one admin's threads.
type Summary struct {
	UnreadCount          int64
	WaitingApprovalCount int64
}

// ListThreads returns a page of actor's threads, most recently changed first.
func (s *Service) ListThreads(ctx context.Context, actor user.User, cursor string) (paging.Page[Thread], error) {
	return threadOrder.FindPage(s.selectVisible(ctx, actor).Select(threadColumns), cursor)
}

// GetDetail returns ErrNotFound unless actor is a member of the thread.
func (s *Service) GetDetail(ctx context.Context, actor user.User, threadID uuid.UUID, cursor string) (Detail, error) {
	// The thread is read first, so that its Version never covers a message that the page lacks.
	thread, err := s.findThread(ctx, actor, threadID)
	if err != nil {
		return Detail{}, err
	}
	detail := Detail{Thread: thread}
	if detail.Messages, err = messageOrder.FindPage(s.selectMessages(ctx, threadID), cursor); err != nil {
		return Detail{}, err
	}
	var requests []Message
	err = s.selectMessages(ctx, threadID).Order("version").Limit(1).
		Find(&requests, "approval = 'requested' AND author_id IS DISTINCT FROM ?", actor.ID).Error
	if err != nil {
		return Detail{}, fmt.Errorf("find waiting approval of thread %s: %w", threadID, err)
	}
	if len(requests) > 0 {
		detail.OldestWaitingApproval = &requests[0]
	}
	return detail, nil
}

// GetSummary counts actor's unread threads and the approval requests that actor can decide.
func (s *Service) GetSummary(ctx context.Context, actor user.User) (Summary, error) {
	var summary Summary
	err := s.selectVisible(ctx, actor).Select(`
		count(*) FILTER (WHERE reader.read_version < admin_threads.version) AS unread_count,
		COALESCE(sum(` + waitingApprovalCount + `), 0)::bigint AS waiting_approval_count`).Scan(&summary).Error
	if err != nil {
		return Summary{}, fmt.Errorf("count unread threads and waiting approvals: %w", err)
	}
	return summary, nil
}

func (s *Service) selectVisible(ctx context.Context, actor user.User) *gorm.DB {
	return s.DB.Session(ctx).Model(&Thread{}).
		Joins("JOIN admin_thread_members AS reader ON reader.thread_id = admin_threads.id AND reader.user_id = ?", actor.ID)
}

func (s *Service) selectMessages(ctx context.Context, threadID uuid.UUID) *gorm.DB {
	return s.DB.Session(ctx).Select(messageColumns).Where("thread_id = ?", threadID)
}

func (s *Service) findThread(ctx context.Context, actor user.User, threadID uuid.UUID) (Thread, error) {
	var thread Thread
	err := s.selectVisible(ctx, actor).Select(threadColumns).Take(&thread, "admin_threads.id = ?", threadID).Error
	if database.IsNotFound(err) {
		return Thread{}, ErrNotFound
	}
	if err != nil {
		return Thread{}, fmt.Errorf("find thread %s: %w", threadID, err)
	}
	return thread, nil
}

func (s *Service) findMessage(ctx context.Context, threadID, messageID uuid.UUID) (Message, error) {
	var message Message
	err := s.selectMessages(ctx, threadID).Take(&message, "id = ?", messageID).Error
	if database.IsNotFound(err) {
		return Message{}, ErrMessageNotFound
	}
	if err != nil {
		return Message{}, fmt.Errorf("find message %s: %w", messageID, err)
	}
	return message, nil
}
