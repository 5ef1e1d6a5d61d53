package api

import (
	"cmp"

	"riverpost/server/internal/audience"
	"riverpost/server/internal/form"
	"riverpost/server/internal/openapi"
)

func toFormInput(body openapi.FormInput) form.Input {
	input := form.Input{
		Content: form.Content{
			Title:             body.Title,
			Description:       getValue(body.Description),
			Fields:            body.Fields,
			RequiresSignature: getValue(body.RequiresSignature),
		},
		Audience:      audience.Selection{Audience: audience.Audience(body.Audience), GroupIDs: getValue(body.GroupIDs)},
		ID:            getValue(body.ID),
		IsOpen:        body.Open,
		BaseUpdatedAt: body.BaseUpdatedAt,
	}
	if body.ReviewPolicy != nil || body.ReviewerIDs != nil {
		input.Reviewers = &form.ReviewerSelection{
			Policy: cmp.Or(form.ReviewPolicy(getValue(body.ReviewPolicy)), form.PolicyChosenAdmins), UserIDs: getValue(body.ReviewerIDs),
		}
	}
	return input
}

func toFormVersionResponse(version form.Version) openapi.FormVersion {
	return openapi.FormVersion{
		Version:           version.Number,
		Title:             version.Title,
		Description:       version.Description,
		Fields:            version.Fields,
		RequiresSignature: version.RequiresSignature,
	}
}

func toFormResponse(storedForm form.Form) openapi.Form {
	return openapi.Form{
		ID:                storedForm.ID,
		Version:           storedForm.Version,
		Title:             storedForm.Title,
		Description:       storedForm.Description,
		Fields:            storedForm.Fields,
		RequiresSignature: storedForm.RequiresSignature,
		Audience:          openapi.Audience(storedForm.Audience),
		Open:              storedForm.IsOpen,
	}
}

func toAdminFormResponse(storedForm form.AdminForm) openapi.AdminForm {
	return openapi.AdminForm{
		ID:                 storedForm.ID,
		Version:            storedForm.Version,
		Title:              storedForm.Title,
		Description:        storedForm.Description,
		Fields:             storedForm.Fields,
		RequiresSignature:  storedForm.RequiresSignature,
		Audience:           openapi.Audience(storedForm.Audience),
		GroupIDs:           storedForm.GroupIDs,
		Open:               storedForm.IsOpen,
		ReviewPolicy:       openapi.ReviewPolicy(storedForm.ReviewPolicy),
		Reviewers:          mapSlice(storedForm.Reviewers, toFormReviewerResponse),
		IsReviewer:         storedForm.IsReviewer,
		CanChangeReviewers: storedForm.CanChangeReviewers(),
		UpdatedAt:          storedForm.UpdatedAt,
	}
}

func toFormReviewerResponse(reviewer form.Reviewer) openapi.FormReviewer {
	return openapi.FormReviewer{ID: reviewer.ID, DisplayName: reviewer.DisplayName, Email: reviewer.Email}
}
