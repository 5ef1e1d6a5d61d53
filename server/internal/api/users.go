package api

import (
	"context"

	"riverpost/server/internal/openapi"
	"riverpost/server/internal/profile"
	"riverpost/server/internal/user"
	"riverpost/server/internal/useradmin"
)

// UserHandler serves the administration of accounts.
type UserHandler struct {
	Users *useradmin.Service
}

// ListUsers handles GET /admin/users.
func (h UserHandler) ListUsers(
	ctx context.Context, request openapi.ListUsersRequestObject,
) (openapi.ListUsersResponseObject, error) {
	params := request.Params
	page, err := h.Users.ListUsers(ctx, useradmin.Filter{
		Role:    user.Role(getValue(params.Role)),
		GroupID: params.GroupID,
		Status:  useradmin.Status(getValue(params.Status)),
		Query:   params.Query,
	}, params.Cursor)
	if err != nil {
		return nil, err
	}
	return openapi.ListUsers200JSONResponse{Items: mapSlice(page.Items, toUserResponse), NextCursor: page.NextCursor}, nil
}

// CreateUser handles POST /admin/users.
func (h UserHandler) CreateUser(
	ctx context.Context, request openapi.CreateUserRequestObject,
) (openapi.CreateUserResponseObject, error) {
	created, err := h.Users.CreateUser(ctx, getActor(ctx), useradmin.Input{
		Email:       request.Body.Email,
		DisplayName: getValue(request.Body.DisplayName),
		Phone:       getValue(request.Body.Phone),
		GroupIDs:    getValue(request.Body.GroupIDs),
	})
	if err != nil {
		return nil, err
	}
	return openapi.CreateUser201JSONResponse(toUserResponse(created)), nil
}

// GetUser handles GET /admin/users/{id}.
func (h UserHandler) GetUser(ctx context.Context, request openapi.GetUserRequestObject) (openapi.GetUserResponseObject, error) {
	found, err := h.Users.GetUser(ctx, request.ID)
	if err != nil {
		return nil, err
	}
	return openapi.GetUser200JSONResponse(toUserResponse(found)), nil
}

// UpdateUser handles PATCH /admin/users/{id}.
func (h UserHandler) UpdateUser(
	ctx context.Context, request openapi.UpdateUserRequestObject,
) (openapi.UpdateUserResponseObject, error) {
	body := request.Body
	updated, err := h.Users.UpdateUser(ctx, getActor(ctx), request.ID, useradmin.Changes{
		Profile:     profile.Changes{DisplayName: body.DisplayName, Phone: body.Phone},
		Role:        (*user.Role)(body.Role),
		GroupIDs:    body.GroupIDs,
		IsSuspended: body.IsSuspended,
		IsApproved:  bool(getValue(body.IsApproved)),
	})
	if err != nil {
		return nil, err
	}
	return openapi.UpdateUser200JSONResponse(toUserResponse(updated)), nil
}

// RevokeUserSessions handles DELETE /admin/users/{id}/sessions.
func (h UserHandler) RevokeUserSessions(
	ctx context.Context, request openapi.RevokeUserSessionsRequestObject,
) (openapi.RevokeUserSessionsResponseObject, error) {
	return openapi.RevokeUserSessions204Response{}, h.Users.RevokeSessions(ctx, getActor(ctx), request.ID)
}

// AddGroupMembers handles POST /admin/groups/{id}/members.
func (h UserHandler) AddGroupMembers(
	ctx context.Context, request openapi.AddGroupMembersRequestObject,
) (openapi.AddGroupMembersResponseObject, error) {
	return openapi.AddGroupMembers204Response{}, h.Users.AddGroupMembers(ctx, getActor(ctx), request.ID, request.Body.UserIDs)
}

// RemoveGroupMember handles DELETE /admin/groups/{id}/members/{userId}.
func (h UserHandler) RemoveGroupMember(
	ctx context.Context, request openapi.RemoveGroupMemberRequestObject,
) (openapi.RemoveGroupMemberResponseObject, error) {
	membership := user.Membership{UserID: request.UserID, GroupID: request.ID}
	return openapi.RemoveGroupMember204Response{}, h.Users.RemoveGroupMember(ctx, getActor(ctx), membership)
}
