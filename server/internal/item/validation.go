package item

import (
	"slices"
	"time"

	"riverpost/server/internal/apperror"
)

// A time outside these years is a typing error, and beyond 9999 cannot be encoded as JSON.
const (
	minYear = 1900
	maxYear = 2999
)

var allowedStatuses = map[Status][]Status{
	StatusDraft:     {StatusDraft, StatusScheduled, StatusPublished},
	StatusScheduled: {StatusDraft, StatusScheduled, StatusPublished},
	StatusPublished: {StatusPublished, StatusArchived},
	StatusArchived:  {StatusPublished, StatusArchived},
}

func newStatusError(current Status, operation string) error {
	return apperror.Conflict("invalid_item_status", "an item with status %q cannot be %s", current, operation)
}

// validateItem checks next, the result of applying an Input to previous at next.UpdatedAt.
func validateItem(previous, next Item) error {
	if !slices.Contains(allowedStatuses[previous.Status], next.Status) {
		return newStatusError(previous.Status, "saved as "+string(next.Status))
	}

	var fieldErrors []apperror.FieldError
	addError := func(field, code, message string) {
		fieldErrors = append(fieldErrors, apperror.FieldError{Field: field, Code: code, Message: message})
	}
	if next.Title == "" {
		addError("title", "required", "value must not be blank")
	}
	if next.Category == CategoryEvent && next.EventStart == nil && next.Status != StatusDraft {
		addError("eventStart", "required", "an event requires eventStart unless it is a draft")
	}
	if next.EventStart != nil && next.EventEnd != nil && !next.EventEnd.After(*next.EventStart) {
		addError("eventEnd", "event_ends_before_start", "value must be after eventStart")
	}
	if next.Status == StatusScheduled && !next.PublishAt.After(next.UpdatedAt) {
		addError("publishAt", "not_in_future", "a scheduled item requires a publishAt in the future")
	}
	if next.Status != StatusDraft && next.ExpiresAt != nil && next.ExpiresAt.Before(next.PublishAt) {
		addError("expiresAt", "expires_before_publishing", "value must not be before publishAt")
	}
	for _, field := range listOutOfRangeTimes(next) {
		addError(field, "invalid", "year must be between 1900 and 2999")
	}

	if len(fieldErrors) > 0 {
		return apperror.InvalidFields(fieldErrors)
	}
	return nil
}

func listOutOfRangeTimes(candidate Item) []string {
	var fields []string
	for field, value := range map[string]*time.Time{
		"publishAt":   &candidate.PublishAt,
		"expiresAt":   candidate.ExpiresAt,
		"eventStart":  candidate.EventStart,
		"eventEnd":    candidate.EventEnd,
		"jobClosesAt": candidate.JobClosesAt,
	} {
		if value != nil && (value.Year() < minYear || value.Year() > maxYear) {
			fields = append(fields, field)
		}
	}
	slices.Sort(fields)
	return fields
}
