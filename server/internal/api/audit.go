package api

import (
	"context"

	"riverpost/server/internal/auditquery"
	"riverpost/server/internal/openapi"
)

// AuditHandler serves the audit log.
type AuditHandler struct {
	Events *auditquery.Service
}

// ListAuditEvents handles GET /admin/audit-events.
func (h AuditHandler) ListAuditEvents(
	ctx context.Context, request openapi.ListAuditEventsRequestObject,
) (openapi.ListAuditEventsResponseObject, error) {
	filter := auditquery.Filter{UserID: request.Params.UserID, Actions: request.Params.Action}
	page, err := h.Events.ListEvents(ctx, getActor(ctx), filter, request.Params.Cursor)
	if err != nil {
		return nil, err
	}
	return openapi.ListAuditEvents200JSONResponse{
		Items: mapSlice(page.Items, toAuditEventResponse), NextCursor: page.NextCursor,
	}, nil
}

func toAuditEventResponse(event auditquery.Event) openapi.AuditEvent {
	return openapi.AuditEvent{
		ID:            event.ID,
		Action:        string(event.Action),
		ActorID:       event.ActorID,
		ActorName:     event.ActorName,
		SubjectID:     event.SubjectID,
		SubjectName:   event.SubjectName,
		TargetID:      event.TargetID,
		TargetName:    event.TargetName,
		Details:       event.Details,
		ReviewerNames: event.ReviewerNames,
		IsRestricted:  event.IsRestricted,
		CreatedAt:     event.CreatedAt,
	}
}
