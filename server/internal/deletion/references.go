package deletion

import (
	"context"
	"encoding/json"
	"fmt"

	"github.com/google/uuid"

	"riverpost/server/internal/user"
)

// The statements run before the user's row is deleted, because they read the user's records.
const (
	// The stored response to another user's write can contain the user's name or records.
	deleteStoredResponsesStatement = `
		WITH markers (marker) AS (
			VALUES (@idText), (@emailJSON), (@nameJSON)
			UNION ALL SELECT id::text FROM tickets WHERE user_id = @id
			UNION ALL SELECT document_id::text FROM document_requests AS own WHERE recipient_user_id = @id
				AND NOT EXISTS (SELECT FROM document_requests WHERE document_id = own.document_id AND id <> own.id))
		DELETE FROM idempotency_keys USING markers WHERE position(convert_to(marker, 'UTF8') IN response_body) > 0`

	// A job can have other recipients, so it stays.
	anonymizeOutboxJobsStatement = `
		UPDATE outbox_jobs SET payload = replace(payload::text, @idText, @nilIDText)::jsonb
		WHERE strpos(payload::text, @idText) > 0`

	deleteBroadcastsStatement = `
		DELETE FROM live_broadcasts
		WHERE position(convert_to(@idText, 'UTF8') IN frame) > 0
			OR tokens && ARRAY(SELECT token FROM device_tokens JOIN sessions ON sessions.id = session_id WHERE user_id = @id)`

	// Without an uploader, an admin's screenshot on the user's ticket is removed at once.
	releaseTicketImagesStatement = `
		UPDATE files SET uploader_id = NULL
		WHERE id IN (SELECT image_id FROM ticket_messages JOIN tickets ON tickets.id = ticket_id WHERE user_id = @id)`

	deleteThreadsOfLastMemberStatement = `
		WITH deleted AS (
			DELETE FROM admin_threads
			WHERE id IN (SELECT thread_id FROM admin_thread_members WHERE user_id = @id)
				AND NOT EXISTS (SELECT FROM admin_thread_members WHERE thread_id = admin_threads.id AND user_id <> @id)
			RETURNING id)
		DELETE FROM notifications USING deleted WHERE strpos(route, deleted.id::text) > 0`
)

// removeIndirectReferences removes the data about account that has no foreign key to its row.
func (s *Service) removeIndirectReferences(ctx context.Context, account user.User) error {
	arguments := map[string]any{
		"id":        account.ID,
		"idText":    account.ID.String(),
		"nilIDText": uuid.Nil.String(),
		"emailJSON": quoteJSON(account.Email),
		"nameJSON":  quoteJSON(account.GetName()),
	}
	statements := []string{
		deleteStoredResponsesStatement, anonymizeOutboxJobsStatement, deleteBroadcastsStatement,
		releaseTicketImagesStatement, deleteThreadsOfLastMemberStatement,
	}
	for _, statement := range statements {
		if err := s.DB.Session(ctx).Exec(statement, arguments).Error; err != nil {
			return fmt.Errorf("remove references to user %s: %w", account.ID, err)
		}
	}
	return s.Auth.DeleteCodes(ctx, account.Email)
}

func quoteJSON(value string) string {
	// Encoding a string cannot fail.
	encoded, _ := json.Marshal(value)
	return string(encoded)
}
