package api

import (
	"context"

	"riverpost/server/internal/community"
	"riverpost/server/internal/openapi"
)

// CommunityHandler serves the community's settings.
type CommunityHandler struct {
	Community *community.Service
}

// GetCommunity handles GET /community.
func (h CommunityHandler) GetCommunity(
	ctx context.Context, _ openapi.GetCommunityRequestObject,
) (openapi.GetCommunityResponseObject, error) {
	settings, err := h.Community.GetSettings(ctx)
	if err != nil {
		return nil, err
	}
	return openapi.GetCommunity200JSONResponse(toCommunityResponse(settings)), nil
}

// UpdateCommunity handles PATCH /admin/community.
func (h CommunityHandler) UpdateCommunity(
	ctx context.Context, request openapi.UpdateCommunityRequestObject,
) (openapi.UpdateCommunityResponseObject, error) {
	settings, err := h.Community.UpdateSettings(ctx, getActor(ctx), community.Changes{
		Name:             request.Body.Name,
		TimeZone:         request.Body.TimeZone,
		OfficePhone:      request.Body.OfficePhone,
		MembershipPolicy: (*community.MembershipPolicy)(request.Body.MembershipPolicy),
	})
	if err != nil {
		return nil, err
	}
	return openapi.UpdateCommunity200JSONResponse(toCommunityResponse(settings)), nil
}

func toCommunityResponse(settings community.Settings) openapi.Community {
	return openapi.Community{
		Name:             settings.Name,
		TimeZone:         settings.TimeZone,
		OfficePhone:      settings.OfficePhone,
		MembershipPolicy: openapi.MembershipPolicy(settings.MembershipPolicy),
		IsSetUp:          settings.SetUpAt != nil,
	}
}
