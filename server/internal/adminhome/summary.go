// Package adminhome collects the counts that Admin home shows.
package adminhome

import (
	"context"

	"riverpost/server/internal/adminthread"
	"riverpost/server/internal/deletion"
	"riverpost/server/internal/document"
	"riverpost/server/internal/emergency"
	"riverpost/server/internal/form"
	"riverpost/server/internal/item"
	"riverpost/server/internal/submission"
	"riverpost/server/internal/ticket"
	"riverpost/server/internal/user"
	"riverpost/server/internal/useradmin"
)

// Service holds the service of each area, which applies that area's visibility rules.
type Service struct {
	AdminThreads *adminthread.Service
	Deletions    *deletion.Service
	Documents    *document.Service
	Emergencies  *emergency.Service
	Forms        *form.Service
	Items        *item.Service
	Submissions  *submission.Service
	Tickets      *ticket.Service
	Users        *useradmin.Service
}

// Summary holds the summary of each area.
type Summary struct {
	AdminThreads adminthread.Summary
	Deletions    deletion.Summary
	Documents    document.Summary
	Emergencies  []emergency.Summary
	Forms        form.Summary
	Items        item.Counts
	Submissions  submission.Summary
	Tickets      ticket.Summary
	Users        useradmin.Summary
}

// GetSummary returns the summaries as actor sees them.
func (s *Service) GetSummary(ctx context.Context, actor user.User) (summary Summary, err error) {
	if summary.AdminThreads, err = s.AdminThreads.GetSummary(ctx, actor); err != nil {
		return Summary{}, err
	}
	if summary.Deletions, err = s.Deletions.GetSummary(ctx); err != nil {
		return Summary{}, err
	}
	if summary.Documents, err = s.Documents.GetSummary(ctx, actor); err != nil {
		return Summary{}, err
	}
	if summary.Emergencies, err = s.Emergencies.GetSummary(ctx); err != nil {
		return Summary{}, err
	}
	if summary.Forms, err = s.Forms.GetSummary(ctx); err != nil {
		return Summary{}, err
	}
	if summary.Items, err = s.Items.GetSummary(ctx); err != nil {
		return Summary{}, err
	}
	if summary.Submissions, err = s.Submissions.GetSummary(ctx, actor); err != nil {
		return Summary{}, err
	}
	if summary.Tickets, err = s.Tickets.GetSummary(ctx, actor); err != nil {
		return Summary{}, err
	}
	if summary.Users, err = s.Users.GetSummary(ctx); err != nil {
		return Summary{}, err
	}
	return summary, nil
}
