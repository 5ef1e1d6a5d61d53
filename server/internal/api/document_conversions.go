package api

import (
	"riverpost/server/internal/document"
	"riverpost/server/internal/file"
	"riverpost/server/internal/openapi"
	"riverpost/server/internal/user"
)

func toSendDocumentInput(body openapi.SendDocumentInput) document.SendInput {
	previousStates := mapSlice(body.PreviousStates, func(state openapi.DocumentRequestState) document.State {
		return document.State(state)
	})
	input := document.SendInput{
		Title:              body.Title,
		AttachmentID:       body.AttachmentID,
		PreviousDocumentID: body.PreviousDocumentID,
		Recipients:         document.RecipientSelection{UserIDs: body.UserIDs, GroupIDs: body.GroupIDs, PreviousStates: previousStates},
	}
	if body.DueAt != nil {
		input.DueAt = &body.DueAt.Time
	}
	return input
}

func toDocumentResponseInput(body openapi.DocumentResponseInput) document.ResponseInput {
	return document.ResponseInput{
		State:          document.State(body.State),
		Reason:         getValue(body.Reason),
		CorrectionText: getValue(body.CorrectionText),
		CorrectionPath: body.CorrectionPath,
		Signature:      toSignatureInput(body.SignaturePath, body.SignedAt, body.SignatureMethod),
	}
}

func toDocumentRequest(stored document.Request) openapi.DocumentRequest {
	response := openapi.DocumentRequest{
		ID:                 stored.ID,
		DocumentID:         stored.DocumentID,
		Title:              stored.Document.Title,
		AttachmentID:       stored.Document.AttachmentID,
		Attachment:         toFileResponse(stored.Document.Attachment),
		SenderName:         stored.Document.GetSenderName(),
		RecipientUserID:    stored.RecipientUserID,
		Recipient:          toDocumentRecipient(stored.Recipient),
		DueAt:              toOptionalDate(stored.Document.DueAt),
		State:              openapi.DocumentRequestState(stored.State),
		IsOpen:             stored.IsOpen(),
		IsOverdue:          stored.IsOverdue,
		IsCorrectedVersion: stored.Document.PreviousDocumentID != nil,
		ReplacementID:      stored.ReplacementID,
		Reason:             stored.Reason,
		CorrectionText:     stored.CorrectionText,
		CorrectionPath:     file.FormatOptionalPath(stored.CorrectionFileID),
		SignaturePath:      file.FormatOptionalPath(stored.SignatureFileID),
		Sha256:             stored.SHA256,
		RespondedAt:        stored.RespondedAt,
		CreatedAt:          stored.CreatedAt,
	}
	if stored.Signature != nil {
		response.Signature = new(toSignatureResponse(*stored.Signature))
	}
	return response
}

func toDocumentRequestSummary(stored document.Request) openapi.DocumentRequestSummary {
	return openapi.DocumentRequestSummary{
		ID:          stored.ID,
		Recipient:   toDocumentRecipient(stored.Recipient),
		State:       openapi.DocumentRequestState(stored.State),
		IsOpen:      stored.IsOpen(),
		IsOverdue:   stored.IsOverdue,
		RespondedAt: stored.RespondedAt,
	}
}

func toDocumentRecipient(recipient user.User) openapi.DocumentRecipient {
	return openapi.DocumentRecipient{ID: recipient.ID, DisplayName: recipient.DisplayName, Email: recipient.Email, Phone: recipient.Phone}
}

func toSentDocument(sent document.Progress) openapi.SentDocument {
	return openapi.SentDocument{
		ID:                 sent.ID,
		Title:              sent.Title,
		Attachment:         toFileResponse(sent.Attachment),
		DueAt:              toOptionalDate(sent.DueAt),
		SenderName:         sent.GetSenderName(),
		PreviousDocumentID: sent.PreviousDocumentID,
		RecipientCount:     sent.RecipientCount,
		OpenCount:          sent.OpenCount,
		AnsweredCount:      sent.GetAnsweredCount(),
		AuthorizedCount:    sent.AuthorizedCount,
		RejectedCount:      sent.RejectedCount,
		CorrectedCount:     sent.CorrectedCount,
		RemindedAt:         sent.RemindedAt,
		CreatedAt:          sent.CreatedAt,
	}
}
