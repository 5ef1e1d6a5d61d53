package useradmin

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"riverpost/server/internal/paging"
	"riverpost/server/internal/profile"
	"riverpost/server/internal/search"
	"riverpost/server/internal/user"
)

// Status selects accounts by approval and suspension.
type Status string

// The statuses. StatusActive includes the accounts of StatusPending.
const (
	StatusActive    Status = "active"
	StatusPending   Status = "pending"
	StatusSuspended Status = "suspended"
)

var statusConditions = map[Status]string{
	StatusActive:    "users.suspended_at IS NULL",
	StatusPending:   "users.suspended_at IS NULL AND " + user.ApprovalPendingCondition,
	StatusSuspended: "users.suspended_at IS NOT NULL",
}

var nameOrder = paging.Order[user.User, string]{
	KeyColumn: "users.search_text", IDColumn: "users.id",
	GetCursor: func(account user.User) paging.Cursor[string] {
		return paging.Cursor[string]{Key: account.SearchText, ID: account.ID}
	},
}

// Filter restricts ListUsers. Its zero value matches every account.
type Filter struct {
	Role    user.Role
	GroupID *uuid.UUID
	Status  Status
	// Query holds words that must each occur in the name or the email address, in any order.
	Query string
}

// Summary is what the admin home screen shows about accounts.
type Summary struct {
	UserCount  int64
	GroupCount int64
	// WaitingCount is the number of accounts with StatusPending.
	WaitingCount int64
}

// ListUsers returns a page of the accounts that match filter, ordered by name.
func (s *Service) ListUsers(ctx context.Context, filter Filter, cursor string) (paging.Page[profile.Profile], error) {
	page, err := nameOrder.FindPage(s.DB.Session(ctx).Select(user.Columns).Scopes(filter.addConditions), cursor)
	if err != nil {
		return paging.Page[profile.Profile]{}, err
	}
	profiles, err := s.Profiles.ListProfiles(ctx, page.Items)
	return paging.Page[profile.Profile]{Items: profiles, NextCursor: page.NextCursor}, err
}

// GetUser returns the account with userID, or user.ErrNotFound.
func (s *Service) GetUser(ctx context.Context, userID uuid.UUID) (profile.Profile, error) {
	account, err := user.Find(ctx, s.DB, userID)
	if err != nil {
		return profile.Profile{}, err
	}
	return s.Profiles.GetProfile(ctx, account)
}

// GetSummary counts the accounts and groups. The counts are the same for every admin.
func (s *Service) GetSummary(ctx context.Context) (Summary, error) {
	var summary Summary
	err := s.DB.Session(ctx).Raw(`SELECT count(*) AS user_count,
		count(*) FILTER (WHERE ` + statusConditions[StatusPending] + `) AS waiting_count,
		(SELECT count(*) FROM groups) AS group_count
		FROM users`).Scan(&summary).Error
	if err != nil {
		return Summary{}, fmt.Errorf("count users and groups: %w", err)
	}
	return summary, nil
}

func (f Filter) addConditions(query *gorm.DB) *gorm.DB {
	if f.Role != "" {
		query = query.Where("users.role = ?", f.Role)
	}
	if f.GroupID != nil {
		query = query.Where("users.id IN (SELECT user_id FROM user_groups WHERE group_id = ?)", *f.GroupID)
	}
	if f.Status != "" {
		query = query.Where(statusConditions[f.Status])
	}
	return search.Filter(query, "users.search_text LIKE ?", f.Query)
}
