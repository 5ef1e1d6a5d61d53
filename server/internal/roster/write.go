package roster

import (
	"context"
	"fmt"
	"maps"
	"slices"

	"riverpost/server/internal/database"
	"riverpost/server/internal/user"
)

// The statements identify rows by email address and name rather than by id, so they stay correct
// if a sign-in or another admin creates one of those rows after the plan was built.
const (
	upsertAccountsStatement = `
		INSERT INTO users (id, email, display_name, phone, search_text, role, approved_at, created_at)
		SELECT gen_random_uuid(), email, display_name, nullif(phone, ''), search_text, 'member', ?::timestamptz, ?::timestamptz
		FROM unnest(?::text[], ?::text[], ?::text[], ?::text[]) AS entries (email, display_name, phone, search_text)
		ON CONFLICT (email) DO UPDATE SET
			display_name = coalesce(nullif(excluded.display_name, ''), users.display_name),
			search_text = CASE excluded.display_name WHEN '' THEN users.search_text ELSE excluded.search_text END,
			phone = coalesce(excluded.phone, users.phone),
			approved_at = coalesce(users.approved_at, excluded.approved_at)`

	insertGroupsStatement = `
		INSERT INTO groups (id, name, created_at)
		SELECT gen_random_uuid(), name, ?::timestamptz FROM unnest(?::text[]) AS name
		ON CONFLICT DO NOTHING`

	insertMembershipsStatement = `
		INSERT INTO user_groups (user_id, group_id)
		SELECT (SELECT id FROM users WHERE users.email = memberships.email), groups.id
		FROM unnest(?::text[], ?::text[]) AS memberships (email, group_name)
		JOIN groups ON lower(groups.name) = lower(memberships.group_name)
		ON CONFLICT DO NOTHING`
)

func (s *Service) writeAccounts(ctx context.Context, changes []Change) error {
	var emails, names, phones, searchTexts database.TextArray
	for _, change := range changes {
		emails = append(emails, change.Email)
		names = append(names, change.NewName)
		phones = append(phones, change.NewPhone)
		searchTexts = append(searchTexts, user.BuildSearchText(change.NewName, change.Email))
	}
	now := s.Clock.Now()
	if err := s.DB.Session(ctx).Exec(upsertAccountsStatement, now, now, emails, names, phones, searchTexts).Error; err != nil {
		return fmt.Errorf("upsert %d accounts: %w", len(changes), err)
	}
	return nil
}

func (s *Service) writeGroups(ctx context.Context, newGroupSizes map[string]int) error {
	names := database.TextArray(slices.Collect(maps.Keys(newGroupSizes)))
	if err := s.DB.Session(ctx).Exec(insertGroupsStatement, s.Clock.Now(), names).Error; err != nil {
		return fmt.Errorf("insert %d groups: %w", len(names), err)
	}
	return nil
}

func (s *Service) writeMemberships(ctx context.Context, changes []Change) error {
	var emails, groupNames database.TextArray
	for _, change := range changes {
		for _, groupName := range change.AddedGroups {
			emails = append(emails, change.Email)
			groupNames = append(groupNames, groupName)
		}
	}
	if err := s.DB.Session(ctx).Exec(insertMembershipsStatement, emails, groupNames).Error; err != nil {
		return fmt.Errorf("insert %d memberships: %w", len(emails), err)
	}
	return nil
}
