package roster

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"riverpost/server/internal/database"
	"riverpost/server/internal/user"
)

// Change is what one entry adds to an account. An empty NewName or NewPhone is not written.
type Change struct {
	RowNumber int
	Email     string
	// Account is the zero User if Email has no account yet.
	Account     user.User
	NewName     string
	NewPhone    string
	AddedGroups []string
}

// IsNewlyApproved reports whether the change approves an existing account.
func (c Change) IsNewlyApproved() bool {
	return c.Account.ID != uuid.Nil && c.Account.ApprovedAt == nil
}

// plan is the difference between a roster and the database.
type plan struct {
	creations []Change
	updates   []Change
	// newGroupSizes holds the member count of each group to create, by name.
	newGroupSizes map[string]int
}

func (s *Service) buildPlan(ctx context.Context, entries []Entry) (plan, error) {
	accountsByEmail, err := s.loadAccounts(ctx, entries)
	if err != nil {
		return plan{}, err
	}
	var groups []user.Group
	if err := s.DB.Session(ctx).Order("id").Find(&groups).Error; err != nil {
		return plan{}, fmt.Errorf("list groups: %w", err)
	}

	index := newGroupIndex(groups)
	result := plan{newGroupSizes: map[string]int{}}
	for _, entry := range entries {
		result.addEntry(entry, accountsByEmail[entry.Email], index.resolveGroups(entry.GroupNames))
		if len(result.newGroupSizes) > MaxNewGroupCount {
			return plan{}, ErrTooManyGroups
		}
	}
	return result, nil
}

func (s *Service) loadAccounts(ctx context.Context, entries []Entry) (map[string]user.User, error) {
	emails := make(database.TextArray, len(entries))
	for index, entry := range entries {
		emails[index] = entry.Email
	}
	var accounts []user.User
	err := s.DB.Session(ctx).Select(user.Columns).Find(&accounts, "email IN (SELECT unnest(?::text[]))", emails).Error
	if err != nil {
		return nil, fmt.Errorf("load accounts of %d entries: %w", len(entries), err)
	}
	accountsByEmail := make(map[string]user.User, len(accounts))
	for _, account := range accounts {
		accountsByEmail[account.Email] = account
	}
	return accountsByEmail, nil
}

func (p *plan) addEntry(entry Entry, account user.User, groups []user.Group) {
	change := Change{RowNumber: entry.RowNumber, Email: entry.Email, Account: account, AddedGroups: []string{}}
	if entry.DisplayName != account.DisplayName {
		change.NewName = entry.DisplayName
	}
	if account.Phone == nil || !isSamePhone(entry.Phone, *account.Phone) {
		change.NewPhone = entry.Phone
	}
	for _, group := range groups {
		if !slices.Contains(account.GroupIDs, group.ID) {
			change.AddedGroups = append(change.AddedGroups, group.Name)
		}
		if group.ID == uuid.Nil {
			p.newGroupSizes[group.Name]++
		}
	}

	switch {
	case account.ID == uuid.Nil:
		p.creations = append(p.creations, change)
	case change.NewName != "" || change.NewPhone != "" || len(change.AddedGroups) > 0 || change.IsNewlyApproved():
		p.updates = append(p.updates, change)
	}
}
