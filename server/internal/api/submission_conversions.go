package api

import (
	"riverpost/server/internal/file"
	"riverpost/server/internal/form"
	"riverpost/server/internal/openapi"
	"riverpost/server/internal/signature"
	"riverpost/server/internal/submission"
)

func toSubmissionStatuses(parameter *openapi.SubmissionStatuses) []submission.Status {
	return mapSlice(getValue(parameter), func(status openapi.SubmissionStatus) submission.Status {
		return submission.Status(status)
	})
}

func toDraftInput(body openapi.DraftInput) submission.DraftInput {
	return submission.DraftInput{
		FormID:           body.FormID,
		FormVersion:      getValue(body.FormVersion),
		Answers:          form.Answers(body.Answers),
		BaseDraftVersion: body.BaseDraftVersion,
		DeviceID:         getValue(body.DeviceID),
	}
}

func toSubmitInput(body openapi.SubmitInput) submission.SubmitInput {
	fieldSignatures := map[string]signature.Input{}
	for key, details := range getValue(body.FieldSignatures) {
		fieldSignatures[key] = toSignatureInput(nil, details.SignedAt, details.Method)
	}
	return submission.SubmitInput{
		DraftInput: toDraftInput(openapi.DraftInput{
			FormID:           body.FormID,
			FormVersion:      body.FormVersion,
			Answers:          body.Answers,
			BaseDraftVersion: body.BaseDraftVersion,
			DeviceID:         body.DeviceID,
		}),
		Signature:       toSignatureInput(body.SignaturePath, body.SignedAt, body.SignatureMethod),
		FieldSignatures: fieldSignatures,
	}
}

func toSubmissionResponse(detail submission.Detail) openapi.Submission {
	response := toSubmissionListItem(detail)
	response.Revisions = mapSlice(detail.Revisions, toRevisionResponse)
	response.History = mapSlice(detail.History, toSubmissionEventResponse)
	return response
}

func toSubmissionListItem(detail submission.Detail) openapi.Submission {
	response := openapi.Submission{
		ID:              detail.ID,
		FormID:          detail.FormID,
		UserID:          detail.UserID,
		UserName:        detail.UserName,
		Status:          openapi.SubmissionStatus(detail.Status),
		ReferenceNumber: detail.ReferenceNumber,
		FormVersion:     detail.Form.Number,
		Form:            toFormVersionResponse(detail.Form),
		IsFormOpen:      detail.IsFormOpen,
		Answers:         openapi.Answers(detail.Answers),
		Files:           mapSlice(detail.Files, toFileResponse),
		AdminComment:    detail.AdminComment,
		HasDraft:        detail.Draft.Exists(),
		DraftVersion:    detail.Draft.Version,
		IsConflictCopy:  detail.IsConflictCopy,
		UpdatedAt:       detail.UpdatedAt,
		SubmittedAt:     detail.SubmittedAt,
	}
	if currentSignature := detail.GetSignature(); currentSignature != nil {
		response.SignaturePath = new(file.FormatPath(currentSignature.FileID))
	}
	return response
}

func toRevisionResponse(revision submission.Revision) openapi.SubmissionRevision {
	response := openapi.SubmissionRevision{
		Number:          revision.Number,
		Form:            toFormVersionResponse(revision.Form),
		Answers:         openapi.Answers(revision.Answers),
		FieldSignatures: map[string]openapi.Signature{},
		ReceivedAt:      revision.ReceivedAt,
		Sha256:          revision.SHA256,
	}
	if revision.Signature != nil {
		response.Signature = new(toSignatureResponse(*revision.Signature))
	}
	for key, fieldSignature := range revision.FieldSignatures {
		response.FieldSignatures[key] = toSignatureResponse(fieldSignature)
	}
	return response
}

func toSubmissionEventResponse(event submission.Event) openapi.SubmissionEvent {
	return openapi.SubmissionEvent{
		ID:             event.ID,
		Status:         (*openapi.SubmissionStatus)(event.Status),
		Comment:        event.Comment,
		AuthorName:     event.AuthorName,
		RevisionNumber: event.RevisionNumber,
		CreatedAt:      event.CreatedAt,
	}
}

func toSubmissionSummary(item submission.ReviewItem) openapi.SubmissionSummary {
	return openapi.SubmissionSummary{
		ID:              item.ID,
		FormID:          item.FormID,
		FormTitle:       item.FormTitle,
		UserID:          item.UserID,
		UserName:        item.UserName,
		Status:          openapi.SubmissionStatus(item.Status),
		ReferenceNumber: *item.ReferenceNumber,
		RevisionNumber:  item.RevisionNumber,
		SubmittedAt:     *item.SubmittedAt,
	}
}
