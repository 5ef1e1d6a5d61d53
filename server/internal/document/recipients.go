package document

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"riverpost/server/internal/apperror"
	"riverpost/server/internal/audience"
	"riverpost/server/internal/database"
)

const insertRequestsStatement = `
	INSERT INTO document_requests (id, document_id, recipient_user_id, state, created_at)
	SELECT gen_random_uuid(), ?::uuid, users.id, 'pending', ?::timestamptz FROM users WHERE ?
	RETURNING recipient_user_id`

var activeUserCondition = audience.Selection{Audience: audience.Public}.BuildUserCondition()

// RecipientSelection is a union of people.
type RecipientSelection struct {
	UserIDs  []uuid.UUID
	GroupIDs []uuid.UUID
	// PreviousStates adds the recipients of the previous document whose request has one of these
	// states, unless they already have a corrected version.
	PreviousStates []State
}

// insertRequests creates the requests of sent, and returns the ids of their recipients.
func (s *Service) insertRequests(ctx context.Context, sent Document, selection RecipientSelection) ([]uuid.UUID, error) {
	session := s.DB.Session(ctx)
	if err := s.requireIDs(ctx, "userIds", selection.UserIDs, session.Table("users").Where(activeUserCondition)); err != nil {
		return nil, err
	}
	if err := s.requireIDs(ctx, "groupIds", selection.GroupIDs, session.Table("groups")); err != nil {
		return nil, err
	}

	var recipientIDs []uuid.UUID
	condition := selection.buildUserCondition(sent.PreviousDocumentID)
	if err := session.Raw(insertRequestsStatement, sent.ID, sent.CreatedAt, condition).Scan(&recipientIDs).Error; err != nil {
		return nil, fmt.Errorf("insert requests of document %s: %w", sent.ID, err)
	}
	if len(recipientIDs) == 0 {
		return nil, apperror.InvalidField("userIds", "no_recipients", "userIds, groupIds and previousStates select no active user")
	}
	return recipientIDs, nil
}

// requireIDs returns an error for field unless validRows has a row for each of ids.
func (s *Service) requireIDs(ctx context.Context, field string, ids database.UUIDArray, validRows *gorm.DB) error {
	var invalidIDs []uuid.UUID
	validIDs := validRows.Select("id").Where("id = ANY(?)", ids)
	if err := s.DB.Session(ctx).Raw("SELECT unnest(?::uuid[]) EXCEPT ?", ids, validIDs).Scan(&invalidIDs).Error; err != nil {
		return fmt.Errorf("validate %s: %w", field, err)
	}
	if len(invalidIDs) > 0 {
		return apperror.InvalidField(field, "invalid_recipient", "recipient %s does not exist or is suspended", invalidIDs[0])
	}
	return nil
}

func (r RecipientSelection) buildUserCondition(previousDocumentID *uuid.UUID) clause.Expr {
	isInGroups := audience.Selection{Audience: audience.Groups, GroupIDs: r.GroupIDs}.BuildUserCondition()
	hasPreviousRequest := gorm.Expr(`users.id IN (SELECT recipient_user_id FROM document_requests
		WHERE document_id = ? AND state IN ? AND replacement_id IS NULL)`, previousDocumentID, r.PreviousStates)
	return gorm.Expr("? AND (users.id = ANY(?) OR ? OR ?)",
		activeUserCondition, database.UUIDArray(r.UserIDs), isInGroups, hasPreviousRequest)
}
