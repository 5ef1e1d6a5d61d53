package api

import (
	"context"

	"riverpost/server/internal/form"
	"riverpost/server/internal/openapi"
)

// FormHandler serves forms.
type FormHandler struct {
	Forms *form.Service
}

// ListForms handles GET /forms.
func (h FormHandler) ListForms(
	ctx context.Context, request openapi.ListFormsRequestObject,
) (openapi.ListFormsResponseObject, error) {
	page, err := h.Forms.ListOpen(ctx, getActor(ctx), request.Params.Cursor)
	if err != nil {
		return nil, err
	}
	return openapi.ListForms200JSONResponse{
		Items: mapSlice(page.Items, toFormResponse), NextCursor: page.NextCursor,
	}, nil
}

// GetForm handles GET /forms/{id}.
func (h FormHandler) GetForm(
	ctx context.Context, request openapi.GetFormRequestObject,
) (openapi.GetFormResponseObject, error) {
	visibleForm, err := h.Forms.GetVisible(ctx, getActor(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return openapi.GetForm200JSONResponse(toFormResponse(visibleForm)), nil
}

// GetFormAvailability handles GET /forms/{id}/availability.
func (h FormHandler) GetFormAvailability(
	ctx context.Context, request openapi.GetFormAvailabilityRequestObject,
) (openapi.GetFormAvailabilityResponseObject, error) {
	availability, err := h.Forms.GetAvailability(ctx, getActor(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return openapi.GetFormAvailability200JSONResponse{
		State: openapi.FormAvailabilityState(availability.State), Title: availability.Title,
	}, nil
}

// ListAdminForms handles GET /admin/forms.
func (h FormHandler) ListAdminForms(
	ctx context.Context, request openapi.ListAdminFormsRequestObject,
) (openapi.ListAdminFormsResponseObject, error) {
	params := request.Params
	filter := form.AdminFilter{IsOpen: params.Open, IsReviewedByActor: getValue(params.ReviewedByMe), Query: params.Query}
	page, err := h.Forms.ListForAdmin(ctx, getActor(ctx), filter, params.Cursor)
	if err != nil {
		return nil, err
	}
	return openapi.ListAdminForms200JSONResponse{
		Items: mapSlice(page.Items, toAdminFormResponse), NextCursor: page.NextCursor,
	}, nil
}

// GetAdminForm handles GET /admin/forms/{id}.
func (h FormHandler) GetAdminForm(
	ctx context.Context, request openapi.GetAdminFormRequestObject,
) (openapi.GetAdminFormResponseObject, error) {
	storedForm, err := h.Forms.GetForAdmin(ctx, getActor(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return openapi.GetAdminForm200JSONResponse(toAdminFormResponse(storedForm)), nil
}

// CreateForm handles POST /admin/forms.
func (h FormHandler) CreateForm(
	ctx context.Context, request openapi.CreateFormRequestObject,
) (openapi.CreateFormResponseObject, error) {
	createdForm, err := h.Forms.CreateForm(ctx, getActor(ctx), toFormInput(*request.Body))
	if err != nil {
		return nil, err
	}
	return openapi.CreateForm201JSONResponse(toAdminFormResponse(createdForm)), nil
}

// UpdateForm handles PUT /admin/forms/{id}.
func (h FormHandler) UpdateForm(
	ctx context.Context, request openapi.UpdateFormRequestObject,
) (openapi.UpdateFormResponseObject, error) {
	updatedForm, err := h.Forms.UpdateForm(ctx, getActor(ctx), request.ID, toFormInput(*request.Body))
	if err != nil {
		return nil, err
	}
	return openapi.UpdateForm200JSONResponse(toAdminFormResponse(updatedForm)), nil
}
