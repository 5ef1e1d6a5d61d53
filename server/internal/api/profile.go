package api

import (
	"context"

	"github.com/google/uuid"

	"riverpost/server/internal/openapi"
	"riverpost/server/internal/profile"
	"riverpost/server/internal/user"
)

// ProfileHandler serves the signed-in user's own account.
type ProfileHandler struct {
	Profiles *profile.Service
}

// GetMe handles GET /me.
func (h ProfileHandler) GetMe(ctx context.Context, _ openapi.GetMeRequestObject) (openapi.GetMeResponseObject, error) {
	me, err := h.Profiles.GetProfile(ctx, getActor(ctx))
	if err != nil {
		return nil, err
	}
	return openapi.GetMe200JSONResponse(toUserResponse(me)), nil
}

// UpdateMe handles PATCH /me.
func (h ProfileHandler) UpdateMe(
	ctx context.Context, request openapi.UpdateMeRequestObject,
) (openapi.UpdateMeResponseObject, error) {
	changes := profile.Changes{DisplayName: request.Body.DisplayName, Phone: request.Body.Phone}
	me, err := h.Profiles.UpdateProfile(ctx, getActor(ctx), changes)
	if err != nil {
		return nil, err
	}
	return openapi.UpdateMe200JSONResponse(toUserResponse(me)), nil
}

// toUserResponse includes the email address and phone number, so it is only for that user and admins.
func toUserResponse(source profile.Profile) openapi.User {
	account, groups := source.User, source.Groups
	return openapi.User{
		ID:                  account.ID,
		AuthID:              account.Email,
		Email:               account.Email,
		DisplayName:         account.DisplayName,
		Phone:               account.Phone,
		Role:                openapi.Role(account.Role),
		GroupIDs:            mapSlice(groups, func(group user.Group) uuid.UUID { return group.ID }),
		Groups:              mapSlice(groups, toGroupReference),
		IsApprovalPending:   account.IsApprovalPending,
		CreatedAt:           account.CreatedAt,
		SuspendedAt:         account.SuspendedAt,
		DeletionRequestedAt: account.DeletionRequestedAt,
	}
}

func toGroupReference(group user.Group) openapi.GroupReference {
	return openapi.GroupReference{ID: group.ID, Name: group.Name}
}
