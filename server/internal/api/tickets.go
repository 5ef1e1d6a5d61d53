package api

import (
	"context"

	"riverpost/server/internal/file"
	"riverpost/server/internal/openapi"
	"riverpost/server/internal/paging"
	"riverpost/server/internal/ticket"
	"riverpost/server/internal/user"
)

// TicketHandler serves support tickets.
type TicketHandler struct {
	Tickets *ticket.Service
}

// ListTickets handles GET /tickets.
func (h TicketHandler) ListTickets(
	ctx context.Context, request openapi.ListTicketsRequestObject,
) (openapi.ListTicketsResponseObject, error) {
	page, err := h.Tickets.ListOwn(ctx, getActor(ctx), request.Params.Cursor)
	if err != nil {
		return nil, err
	}
	return openapi.ListTickets200JSONResponse(toTicketPage(page, getActor(ctx))), nil
}

// ListDeskTickets handles GET /admin/tickets.
func (h TicketHandler) ListDeskTickets(
	ctx context.Context, request openapi.ListDeskTicketsRequestObject,
) (openapi.ListDeskTicketsResponseObject, error) {
	state := ticket.State(getValue(request.Params.State))
	page, err := h.Tickets.ListForDesk(ctx, getActor(ctx), state, request.Params.Cursor)
	if err != nil {
		return nil, err
	}
	return openapi.ListDeskTickets200JSONResponse(toTicketPage(page, getActor(ctx))), nil
}

// CreateTicket handles POST /tickets.
func (h TicketHandler) CreateTicket(
	ctx context.Context, request openapi.CreateTicketRequestObject,
) (openapi.CreateTicketResponseObject, error) {
	input := ticket.MessageInput{Text: request.Body.Text, ImagePath: request.Body.ImagePath}
	created, err := h.Tickets.CreateTicket(ctx, getActor(ctx), request.Body.Subject, input)
	if err != nil {
		return nil, err
	}
	return openapi.CreateTicket201JSONResponse(toTicket(created, getActor(ctx))), nil
}

// GetTicket handles GET /tickets/{id}.
func (h TicketHandler) GetTicket(
	ctx context.Context, request openapi.GetTicketRequestObject,
) (openapi.GetTicketResponseObject, error) {
	detail, err := h.Tickets.GetDetail(ctx, getActor(ctx), request.ID, request.Params.Cursor)
	if err != nil {
		return nil, err
	}
	response := toTicket(detail.Ticket, getActor(ctx))
	response.Messages, response.NextCursor = mapSlice(detail.Messages.Items, toTicketMessage), detail.Messages.NextCursor
	return openapi.GetTicket200JSONResponse(response), nil
}

// AddTicketMessage handles POST /tickets/{id}/messages.
func (h TicketHandler) AddTicketMessage(
	ctx context.Context, request openapi.AddTicketMessageRequestObject,
) (openapi.AddTicketMessageResponseObject, error) {
	input := ticket.MessageInput{ID: getValue(request.Body.ID), Text: request.Body.Text, ImagePath: request.Body.ImagePath}
	reply, err := h.Tickets.AddReply(ctx, getActor(ctx), request.ID, input)
	if err != nil {
		return nil, err
	}
	return openapi.AddTicketMessage201JSONResponse(toTicketMessage(reply)), nil
}

// CloseTicket handles POST /tickets/{id}/close.
func (h TicketHandler) CloseTicket(
	ctx context.Context, request openapi.CloseTicketRequestObject,
) (openapi.CloseTicketResponseObject, error) {
	closed, err := h.Tickets.CloseTicket(ctx, getActor(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return openapi.CloseTicket200JSONResponse(toTicket(closed, getActor(ctx))), nil
}

// MarkTicketRead handles POST /tickets/{id}/read.
func (h TicketHandler) MarkTicketRead(
	ctx context.Context, request openapi.MarkTicketReadRequestObject,
) (openapi.MarkTicketReadResponseObject, error) {
	return openapi.MarkTicketRead204Response{}, h.Tickets.MarkRead(ctx, getActor(ctx), request.ID, request.Body.Version)
}

func toTicketPage(page paging.Page[ticket.Ticket], reader user.User) openapi.TicketPage {
	items := mapSlice(page.Items, func(row ticket.Ticket) openapi.Ticket { return toTicket(row, reader) })
	return openapi.TicketPage{Items: items, NextCursor: page.NextCursor}
}

func toTicket(row ticket.Ticket, reader user.User) openapi.Ticket {
	return openapi.Ticket{
		ID:        row.ID,
		UserID:    row.UserID,
		UserName:  row.UserName,
		Subject:   row.Subject,
		State:     openapi.TicketState(row.State),
		Preview:   row.Preview,
		Version:   row.Version,
		IsUnread:  row.IsUnreadBy(reader),
		CreatedAt: row.CreatedAt,
		UpdatedAt: row.UpdatedAt,
	}
}

func toTicketMessage(message ticket.Message) openapi.TicketMessage {
	return openapi.TicketMessage{
		ID:         message.ID,
		TicketID:   message.TicketID,
		AuthorID:   message.AuthorID,
		AuthorName: message.AuthorName,
		Text:       message.Text,
		ImagePath:  file.FormatOptionalPath(message.ImageID),
		CreatedAt:  message.CreatedAt,
	}
}
