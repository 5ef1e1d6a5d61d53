package api

import (
	"context"

	"riverpost/server/internal/adminhome"
	"riverpost/server/internal/openapi"
)

// AdminHomeHandler serves the summary on Admin home.
type AdminHomeHandler struct {
	AdminHome *adminhome.Service
}

// GetAdminSummary handles GET /admin/summary.
func (h AdminHomeHandler) GetAdminSummary(
	ctx context.Context, _ openapi.GetAdminSummaryRequestObject,
) (openapi.GetAdminSummaryResponseObject, error) {
	summary, err := h.AdminHome.GetSummary(ctx, getActor(ctx))
	if err != nil {
		return nil, err
	}
	return openapi.GetAdminSummary200JSONResponse{
		ActiveEmergencies:      mapSlice(summary.Emergencies, toEmergencySummaryResponse),
		WaitingSubmissionCount: summary.Submissions.WaitingCount,
		OldestSubmittedAt:      summary.Submissions.OldestSubmittedAt,
		OpenTicketCount:        summary.Tickets.OpenCount,
		UnreadThreadCount:      summary.AdminThreads.UnreadCount,
		WaitingApprovalCount:   summary.AdminThreads.WaitingApprovalCount,
		WaitingUserCount:       summary.Users.WaitingCount,
		DeletionRequestCount:   summary.Deletions.RequestCount,
		DraftItemCount:         summary.Items.DraftCount,
		ScheduledItemCount:     summary.Items.ScheduledCount,
		OpenFormCount:          summary.Forms.OpenCount,
		DocumentRecipientCount: summary.Documents.RecipientCount,
		DocumentResponseCount:  summary.Documents.AnsweredCount,
		UserCount:              summary.Users.UserCount,
		GroupCount:             summary.Users.GroupCount,
	}, nil
}
