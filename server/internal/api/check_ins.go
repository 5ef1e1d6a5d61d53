package api

import (
	"context"
	"io"

	"github.com/gofiber/fiber/v2"

	"riverpost/server/internal/csvexport"
	"riverpost/server/internal/emergency"
	"riverpost/server/internal/openapi"
)

// CheckInHandler serves emergency check-ins.
type CheckInHandler struct {
	Emergencies *emergency.Service
}

// GetOwnCheckIn handles GET /items/{id}/check-in.
func (h CheckInHandler) GetOwnCheckIn(
	ctx context.Context, request openapi.GetOwnCheckInRequestObject,
) (openapi.GetOwnCheckInResponseObject, error) {
	checkIn, err := h.Emergencies.GetOwnCheckIn(ctx, getActor(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return openapi.GetOwnCheckIn200JSONResponse{CheckIn: toOptionalCheckIn(checkIn)}, nil
}

// AnswerCheckIn handles PUT /items/{id}/check-in.
func (h CheckInHandler) AnswerCheckIn(
	ctx context.Context, request openapi.AnswerCheckInRequestObject,
) (openapi.AnswerCheckInResponseObject, error) {
	checkIn, err := h.Emergencies.AnswerCheckIn(ctx, getActor(ctx), request.ID, toCheckInInput(request.Body))
	if err != nil {
		return nil, err
	}
	return openapi.AnswerCheckIn200JSONResponse(toCheckInResponse(checkIn)), nil
}

// RecordCheckIn handles PUT /admin/emergencies/{id}/check-ins/{userId}.
func (h CheckInHandler) RecordCheckIn(
	ctx context.Context, request openapi.RecordCheckInRequestObject,
) (openapi.RecordCheckInResponseObject, error) {
	checkIn, err := h.Emergencies.RecordCheckIn(ctx, getActor(ctx), request.ID, request.UserID, toCheckInInput(request.Body))
	if err != nil {
		return nil, err
	}
	return openapi.RecordCheckIn200JSONResponse(toCheckInResponse(checkIn)), nil
}

// ListRespondents handles GET /admin/emergencies/{id}/check-ins.
func (h CheckInHandler) ListRespondents(
	ctx context.Context, request openapi.ListRespondentsRequestObject,
) (openapi.ListRespondentsResponseObject, error) {
	page, err := h.Emergencies.ListRespondents(ctx, request.ID, emergency.RespondentFilter{
		Status: emergency.Status(getValue(request.Params.Status)),
		Query:  request.Params.Query,
		Cursor: request.Params.Cursor,
	})
	if err != nil {
		return nil, err
	}
	return openapi.ListRespondents200JSONResponse{
		Items: mapSlice(page.Items, toRespondentResponse), NextCursor: page.NextCursor,
	}, nil
}

// SendCheckInReminder handles POST /admin/emergencies/{id}/reminders.
func (h CheckInHandler) SendCheckInReminder(
	ctx context.Context, request openapi.SendCheckInReminderRequestObject,
) (openapi.SendCheckInReminderResponseObject, error) {
	recipientCount, err := h.Emergencies.SendCheckInReminder(ctx, getActor(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return openapi.SendCheckInReminder200JSONResponse{RecipientCount: recipientCount}, nil
}

// ExportCheckIns handles GET /admin/emergencies/{id}/check-ins/export.
func (h CheckInHandler) ExportCheckIns(
	ctx context.Context, request openapi.ExportCheckInsRequestObject,
) (openapi.ExportCheckInsResponseObject, error) {
	alert, err := h.Emergencies.FindAlert(ctx, request.ID)
	if err != nil {
		return nil, err
	}
	body, err := openExportBody(ctx, func(ctx context.Context, output io.Writer) error {
		return h.Emergencies.ExportCSV(ctx, getActor(ctx), alert, output)
	})
	if err != nil {
		return nil, err
	}
	return streamResponse{ContentType: csvexport.ContentType, FileName: "Check-in.csv", Body: body}, nil
}

func (r streamResponse) VisitExportCheckInsResponse(c *fiber.Ctx) error { return r.send(c) }

func toCheckInInput(body *openapi.CheckInInput) emergency.CheckInInput {
	return emergency.CheckInInput{
		Status: emergency.Status(body.Status), Note: getValue(body.Note), AnsweredAt: body.AnsweredAt,
	}
}

func toCheckInResponse(checkIn emergency.CheckIn) openapi.CheckIn {
	return openapi.CheckIn{
		Status:            openapi.CheckInStatus(checkIn.Status),
		Note:              checkIn.Note,
		IsRecordedByAdmin: checkIn.IsRecordedByAdmin,
		AnsweredAt:        checkIn.AnsweredAt,
	}
}

func toOptionalCheckIn(checkIn emergency.CheckIn) *openapi.CheckIn {
	if checkIn.Status == emergency.StatusNoAnswer {
		return nil
	}
	return new(toCheckInResponse(checkIn))
}

func toRespondentResponse(respondent emergency.Respondent) openapi.Respondent {
	return openapi.Respondent{
		ID:          respondent.UserID,
		DisplayName: respondent.DisplayName,
		Email:       respondent.Email,
		Phone:       respondent.Phone,
		CheckIn:     toOptionalCheckIn(respondent.CheckIn),
	}
}
