package api

import (
	"context"

	"riverpost/server/internal/adminthread"
	"riverpost/server/internal/openapi"
)

// AdminThreadHandler serves messages and approvals between admins.
type AdminThreadHandler struct {
	AdminThreads *adminthread.Service
}

// ListAdminThreads handles GET /admin/threads.
func (h AdminThreadHandler) ListAdminThreads(
	ctx context.Context, request openapi.ListAdminThreadsRequestObject,
) (openapi.ListAdminThreadsResponseObject, error) {
	page, err := h.AdminThreads.ListThreads(ctx, getActor(ctx), request.Params.Cursor)
	if err != nil {
		return nil, err
	}
	return openapi.ListAdminThreads200JSONResponse{Items: mapSlice(page.Items, toAdminThread), NextCursor: page.NextCursor}, nil
}

// CreateAdminThread handles POST /admin/threads.
func (h AdminThreadHandler) CreateAdminThread(
	ctx context.Context, request openapi.CreateAdminThreadRequestObject,
) (openapi.CreateAdminThreadResponseObject, error) {
	body := request.Body
	threadID, err := h.AdminThreads.CreateThread(ctx, getActor(ctx), adminthread.ThreadInput{
		Subject:        body.Subject,
		MemberAdminIDs: body.MemberAdminIDs,
		FirstMessage:   adminthread.MessageInput{Text: getValue(body.Text), IsApprovalRequest: isApprovalRequest(body.Approval)},
	})
	if err != nil {
		return nil, err
	}
	return openapi.CreateAdminThread201JSONResponse{ID: threadID}, nil
}

// GetAdminThread handles GET /admin/threads/{id}.
func (h AdminThreadHandler) GetAdminThread(
	ctx context.Context, request openapi.GetAdminThreadRequestObject,
) (openapi.GetAdminThreadResponseObject, error) {
	detail, err := h.AdminThreads.GetDetail(ctx, getActor(ctx), request.ID, request.Params.Cursor)
	if err != nil {
		return nil, err
	}
	response := toAdminThread(detail.Thread)
	response.Messages, response.NextCursor = mapSlice(detail.Messages.Items, toAdminMessage), detail.Messages.NextCursor
	if detail.OldestWaitingApproval != nil {
		response.OldestWaitingApproval = new(toAdminMessage(*detail.OldestWaitingApproval))
	}
	return openapi.GetAdminThread200JSONResponse(response), nil
}

// AddAdminMessage handles POST /admin/threads/{id}/messages.
func (h AdminThreadHandler) AddAdminMessage(
	ctx context.Context, request openapi.AddAdminMessageRequestObject,
) (openapi.AddAdminMessageResponseObject, error) {
	body := request.Body
	input := adminthread.MessageInput{ID: getValue(body.ID), Text: body.Text, IsApprovalRequest: isApprovalRequest(body.Approval)}
	message, err := h.AdminThreads.AddMessage(ctx, getActor(ctx), request.ID, input)
	if err != nil {
		return nil, err
	}
	return openapi.AddAdminMessage201JSONResponse(toAdminMessage(message)), nil
}

// DecideApproval handles POST /admin/threads/{id}/messages/{messageId}/decision.
func (h AdminThreadHandler) DecideApproval(
	ctx context.Context, request openapi.DecideApprovalRequestObject,
) (openapi.DecideApprovalResponseObject, error) {
	decision := adminthread.Decision{Approval: adminthread.Approval(request.Body.Approval), Note: getValue(request.Body.Note)}
	message, err := h.AdminThreads.DecideApproval(ctx, getActor(ctx), request.ID, request.MessageID, decision)
	if err != nil {
		return nil, err
	}
	return openapi.DecideApproval200JSONResponse(toAdminMessage(message)), nil
}

// MarkAdminThreadRead handles POST /admin/threads/{id}/read.
func (h AdminThreadHandler) MarkAdminThreadRead(
	ctx context.Context, request openapi.MarkAdminThreadReadRequestObject,
) (openapi.MarkAdminThreadReadResponseObject, error) {
	err := h.AdminThreads.MarkRead(ctx, getActor(ctx), request.ID, request.Body.Version)
	return openapi.MarkAdminThreadRead204Response{}, err
}

func isApprovalRequest(approval *openapi.InitialApproval) bool {
	return getValue(approval) == openapi.InitialApprovalRequested
}

func toAdminThread(thread adminthread.Thread) openapi.AdminThread {
	return openapi.AdminThread{
		ID:                   thread.ID,
		Subject:              thread.Subject,
		MemberAdminIDs:       thread.MemberAdminIDs,
		OtherMemberNames:     thread.OtherMemberNames,
		Preview:              thread.Preview,
		Version:              thread.Version,
		IsUnread:             thread.IsUnread,
		WaitingApprovalCount: thread.WaitingApprovalCount,
		UpdatedAt:            thread.UpdatedAt,
	}
}

func toAdminMessage(message adminthread.Message) openapi.AdminMessage {
	return openapi.AdminMessage{
		ID:          message.ID,
		ThreadID:    message.ThreadID,
		AuthorID:    message.AuthorID,
		AuthorName:  message.AuthorName,
		Text:        message.Text,
		Approval:    openapi.Approval(message.Approval),
		DecidedBy:   message.DecidedBy,
		DeciderName: message.DeciderName,
		DecidedAt:   message.DecidedAt,
		Note:        message.Note,
		CreatedAt:   message.CreatedAt,
	}
}
