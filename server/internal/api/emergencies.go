package api

import (
	"context"

	"riverpost/server/internal/emergency"
	"riverpost/server/internal/item"
	"riverpost/server/internal/openapi"
)

// EmergencyHandler serves emergency alerts.
type EmergencyHandler struct {
	Emergencies *emergency.Service
}

// ListEmergencies handles GET /admin/emergencies.
func (h EmergencyHandler) ListEmergencies(
	ctx context.Context, request openapi.ListEmergenciesRequestObject,
) (openapi.ListEmergenciesResponseObject, error) {
	page, err := h.Emergencies.ListAlerts(ctx, request.Params.Cursor)
	if err != nil {
		return nil, err
	}
	return openapi.ListEmergencies200JSONResponse{
		Items: mapSlice(page.Items, toEmergencySummaryResponse), NextCursor: page.NextCursor,
	}, nil
}

// GetEmergency handles GET /admin/emergencies/{id}.
func (h EmergencyHandler) GetEmergency(
	ctx context.Context, request openapi.GetEmergencyRequestObject,
) (openapi.GetEmergencyResponseObject, error) {
	detail, err := h.Emergencies.GetDetail(ctx, request.ID)
	if err != nil {
		return nil, err
	}
	return openapi.GetEmergency200JSONResponse(toEmergencyResponse(detail)), nil
}

// PostEmergencyUpdate handles POST /admin/emergencies/{id}/updates.
func (h EmergencyHandler) PostEmergencyUpdate(
	ctx context.Context, request openapi.PostEmergencyUpdateRequestObject,
) (openapi.PostEmergencyUpdateResponseObject, error) {
	detail, err := h.Emergencies.PostUpdate(ctx, getActor(ctx), request.ID, emergency.UpdateInput{
		Kind:      item.UpdateKind(request.Body.Kind),
		Text:      getValue(request.Body.Text),
		ExpiresAt: request.Body.ExpiresAt,
		Notify:    getValue(request.Body.Notify),
	})
	if err != nil {
		return nil, err
	}
	return openapi.PostEmergencyUpdate201JSONResponse(toEmergencyResponse(detail)), nil
}

func toEmergencySummaryResponse(summary emergency.Summary) openapi.EmergencySummary {
	return openapi.EmergencySummary{
		ID:               summary.ID,
		Title:            summary.Title,
		ExpiresAt:        summary.ExpiresAt,
		EndedAt:          summary.EndedAt,
		CheckInRequested: summary.CheckInRequested,
		NeedHelpCount:    summary.NeedHelpCount,
	}
}

func toEmergencyResponse(detail emergency.Detail) openapi.Emergency {
	return openapi.Emergency{
		ID:               detail.ID,
		Title:            detail.Title,
		Excerpt:          detail.Excerpt,
		Audience:         openapi.Audience(detail.Audience),
		GroupIDs:         detail.GroupIDs,
		PublishAt:        detail.PublishAt,
		ExpiresAt:        *detail.ExpiresAt,
		EndedAt:          detail.EndedAt,
		Updates:          mapSlice(detail.Updates, toEmergencyUpdateResponse),
		CheckInRequested: detail.CheckInRequested,
		SafeCount:        detail.SafeCount,
		NeedHelpCount:    detail.NeedHelpCount,
		NoAnswerCount:    detail.NoAnswerCount,
		RemindedAt:       detail.RemindedAt,
	}
}

func toEmergencyUpdateResponse(update item.EmergencyUpdate) openapi.EmergencyUpdate {
	return openapi.EmergencyUpdate{
		ID:        update.ID,
		Kind:      openapi.EmergencyUpdateKind(update.Kind),
		Text:      update.Text,
		ExpiresAt: update.ExpiresAt,
		CreatedAt: update.CreatedAt,
	}
}
