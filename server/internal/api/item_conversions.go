package api

import (
	"time"

	"github.com/oapi-codegen/runtime/types"

	"riverpost/server/internal/audience"
	"riverpost/server/internal/file"
	"riverpost/server/internal/item"
	"riverpost/server/internal/openapi"
)

func toItemInput(body *openapi.ItemInput) (item.Input, error) {
	imageIDs, err := file.ParsePaths("imagePaths", getValue(body.ImagePaths))
	if err != nil {
		return item.Input{}, err
	}
	input := item.Input{
		Category:         item.Category(body.Category),
		Title:            body.Title,
		Body:             getValue(body.Body),
		ImageIDs:         imageIDs,
		AttachmentIDs:    getValue(body.AttachmentIDs),
		Audience:         audience.Selection{Audience: audience.Audience(body.Audience), GroupIDs: getValue(body.GroupIDs)},
		Status:           item.Status(body.Status),
		PublishAt:        body.PublishAt,
		Notify:           getValue(body.Notify),
		NotifyAgain:      getValue(body.NotifyAgain),
		IsEmergency:      getValue(body.IsEmergency),
		ExpiresAt:        body.ExpiresAt,
		CheckInRequested: getValue(body.CheckInRequested),
		EventStart:       body.EventStart,
		EventEnd:         body.EventEnd,
		EventLocation:    getValue(body.EventLocation),
		FormID:           body.FormID,
		BaseUpdatedAt:    body.BaseUpdatedAt,
	}
	if body.JobClosesAt != nil {
		input.JobClosesAt = &body.JobClosesAt.Time
	}
	return input, nil
}

func toItemSummaryResponse(summary item.Summary) openapi.ItemSummary {
	imagePaths := []string{}
	if summary.CoverImageID != nil {
		imagePaths = append(imagePaths, file.FormatPath(*summary.CoverImageID))
	}
	return openapi.ItemSummary{
		ID:               summary.ID,
		Category:         openapi.ItemCategory(summary.Category),
		Title:            summary.Title,
		Excerpt:          summary.Excerpt,
		ImagePaths:       imagePaths,
		IsEmergency:      summary.IsEmergency,
		ExpiresAt:        summary.ExpiresAt,
		EndedAt:          summary.EndedAt,
		CheckInRequested: summary.CheckInRequested,
		EventStart:       summary.EventStart,
		EventEnd:         summary.EventEnd,
		JobClosesAt:      toOptionalDate(summary.JobClosesAt),
		PublishAt:        summary.PublishAt,
		UpdatedAt:        summary.UpdatedAt,
		Liked:            summary.Liked,
	}
}

func toItemResponse(detail item.Detail) openapi.Item {
	return openapi.Item{
		ID:               detail.ID,
		Category:         openapi.ItemCategory(detail.Category),
		Title:            detail.Title,
		Excerpt:          detail.Excerpt,
		Body:             detail.Body,
		ImagePaths:       mapSlice(detail.ImageIDs, file.FormatPath),
		AttachmentIDs:    detail.AttachmentIDs,
		Attachments:      mapSlice(detail.Attachments, toFileResponse),
		Audience:         openapi.Audience(detail.Audience),
		IsEmergency:      detail.IsEmergency,
		ExpiresAt:        detail.ExpiresAt,
		EndedAt:          detail.EndedAt,
		Updates:          mapSlice(detail.Updates, toEmergencyUpdateResponse),
		CheckInRequested: detail.CheckInRequested,
		EventStart:       detail.EventStart,
		EventEnd:         detail.EventEnd,
		EventLocation:    detail.EventLocation,
		JobClosesAt:      toOptionalDate(detail.JobClosesAt),
		FormID:           detail.FormID,
		PublishAt:        detail.PublishAt,
		UpdatedAt:        detail.UpdatedAt,
		Liked:            detail.Liked,
	}
}

func toAdminItemSummaryResponse(row item.Item) openapi.AdminItemSummary {
	return openapi.AdminItemSummary{
		ID:          row.ID,
		Category:    openapi.ItemCategory(row.Category),
		Title:       row.Title,
		Excerpt:     row.Excerpt,
		Audience:    openapi.Audience(row.Audience),
		GroupIDs:    row.GroupIDs,
		IsEmergency: row.IsEmergency,
		Status:      openapi.ItemStatus(row.Status),
		PublishAt:   row.PublishAt,
		UpdatedAt:   row.UpdatedAt,
	}
}

func toAdminItemResponse(detail item.Detail) openapi.AdminItem {
	return openapi.AdminItem{
		ID:               detail.ID,
		Category:         openapi.ItemCategory(detail.Category),
		Title:            detail.Title,
		Body:             detail.Body,
		ImagePaths:       mapSlice(detail.ImageIDs, file.FormatPath),
		AttachmentIDs:    detail.AttachmentIDs,
		Attachments:      mapSlice(detail.Attachments, toFileResponse),
		Audience:         openapi.Audience(detail.Audience),
		GroupIDs:         detail.GroupIDs,
		IsEmergency:      detail.IsEmergency,
		ExpiresAt:        detail.ExpiresAt,
		CheckInRequested: detail.CheckInRequested,
		EventStart:       detail.EventStart,
		EventEnd:         detail.EventEnd,
		EventLocation:    detail.EventLocation,
		JobClosesAt:      toOptionalDate(detail.JobClosesAt),
		FormID:           detail.FormID,
		Status:           openapi.ItemStatus(detail.Status),
		PublishAt:        detail.PublishAt,
		Notify:           detail.Notify,
		AuthorID:         detail.AuthorID,
		UpdatedAt:        detail.UpdatedAt,
	}
}

func toOptionalDate(midnight *time.Time) *types.Date {
	if midnight == nil {
		return nil
	}
	return &types.Date{Time: *midnight}
}
