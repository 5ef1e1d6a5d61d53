package api

import (
	"context"

	"riverpost/server/internal/group"
	"riverpost/server/internal/openapi"
)

// GroupHandler serves /admin/groups.
type GroupHandler struct {
	Groups *group.Service
}

// ListGroups handles GET /admin/groups.
func (h GroupHandler) ListGroups(
	ctx context.Context, _ openapi.ListGroupsRequestObject,
) (openapi.ListGroupsResponseObject, error) {
	groups, err := h.Groups.ListGroups(ctx)
	if err != nil {
		return nil, err
	}
	return openapi.ListGroups200JSONResponse{Items: mapSlice(groups, toAdminGroupResponse)}, nil
}

// CreateGroup handles POST /admin/groups.
func (h GroupHandler) CreateGroup(
	ctx context.Context, request openapi.CreateGroupRequestObject,
) (openapi.CreateGroupResponseObject, error) {
	detail, err := h.Groups.CreateGroup(ctx, getActor(ctx), toGroupInput(request.Body))
	if err != nil {
		return nil, err
	}
	return openapi.CreateGroup201JSONResponse(toAdminGroupResponse(detail)), nil
}

// UpdateGroup handles PUT /admin/groups/{id}.
func (h GroupHandler) UpdateGroup(
	ctx context.Context, request openapi.UpdateGroupRequestObject,
) (openapi.UpdateGroupResponseObject, error) {
	detail, err := h.Groups.UpdateGroup(ctx, getActor(ctx), request.ID, toGroupInput(request.Body))
	if err != nil {
		return nil, err
	}
	return openapi.UpdateGroup200JSONResponse(toAdminGroupResponse(detail)), nil
}

// DeleteGroup handles DELETE /admin/groups/{id}.
func (h GroupHandler) DeleteGroup(
	ctx context.Context, request openapi.DeleteGroupRequestObject,
) (openapi.DeleteGroupResponseObject, error) {
	return openapi.DeleteGroup204Response{}, h.Groups.DeleteGroup(ctx, getActor(ctx), request.ID)
}

func toGroupInput(body *openapi.GroupInput) group.Input {
	return group.Input{Name: body.Name, Description: getValue(body.Description)}
}

func toAdminGroupResponse(detail group.Detail) openapi.AdminGroup {
	return openapi.AdminGroup{
		ID: detail.ID, Name: detail.Name, Description: detail.Description, MemberCount: detail.MemberCount,
	}
}
