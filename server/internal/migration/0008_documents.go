package migration

import (
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

func migrateDocuments(tx *gorm.DB) error {
	if err := createDocumentTable(tx); err != nil {
		return err
	}
	return createDocumentRequestTable(tx)
}

func createDocumentTable(tx *gorm.DB) error {
	type Document struct {
		ID                 uuid.UUID  `gorm:"type:uuid;primaryKey"`
		Title              string     `gorm:"not null"`
		AttachmentID       uuid.UUID  `gorm:"type:uuid REFERENCES files;not null;index"`
		DueAt              *time.Time `gorm:"type:date"`
		SenderID           *uuid.UUID `gorm:"type:uuid REFERENCES users ON DELETE SET NULL;index"`
		PreviousDocumentID *uuid.UUID `gorm:"type:uuid REFERENCES documents ON DELETE SET NULL;index"`
		SearchText         string     `gorm:"not null"`
		RemindedAt         *time.Time
		CreatedAt          time.Time `gorm:"not null"`
	}
	return createTables(tx, []any{&Document{}},
		`CREATE INDEX idx_documents_order ON documents (created_at, id)`,
		`CREATE INDEX idx_documents_search ON documents USING gin (search_text gin_trgm_ops)`,
	)
}

func createDocumentRequestTable(tx *gorm.DB) error {
	type DocumentRequest struct {
		ID               uuid.UUID `gorm:"type:uuid;primaryKey"`
		DocumentID       uuid.UUID `gorm:"type:uuid REFERENCES documents;not null"`
		RecipientUserID  uuid.UUID `gorm:"type:uuid REFERENCES users ON DELETE CASCADE;not null"`
		State            string    `gorm:"not null;check:state IN ('pending', 'authorized', 'rejected', 'corrected')"`
		Reason           *string
		CorrectionText   *string
		CorrectionFileID *uuid.UUID `gorm:"type:uuid REFERENCES files;index"`
		SignatureFileID  *uuid.UUID `gorm:"type:uuid REFERENCES files;index"`
		Signature        *string    `gorm:"type:jsonb"`
		SHA256           *string    `gorm:"column:sha256"`
		RespondedAt      *time.Time
		ReplacementID    *uuid.UUID `gorm:"type:uuid REFERENCES document_requests ON DELETE SET NULL;index"`
		CreatedAt        time.Time  `gorm:"not null"`
	}
	return createTables(tx, []any{&DocumentRequest{}},
		`ALTER TABLE document_requests
			ADD UNIQUE (document_id, recipient_user_id) INCLUDE (state, replacement_id),
			ADD CHECK ((state = 'pending') = (responded_at IS NULL)),
			ADD CHECK ((state = 'rejected') = (reason IS NOT NULL)),
			ADD CHECK ((state = 'corrected') = (correction_text IS NOT NULL)),
			ADD CHECK (state <> 'authorized' OR signature_file_id IS NOT NULL)`,
		`CREATE INDEX idx_document_requests_recipient ON document_requests (recipient_user_id, created_at, id)`,
		// A document for one person may name them, so it is deleted with its last recipient. A file
		// without an uploader is removed as soon as nothing refers to it.
		`CREATE FUNCTION delete_document_without_requests() RETURNS trigger LANGUAGE plpgsql AS $$
			BEGIN
				WITH deleted AS (
					DELETE FROM documents
					WHERE id = OLD.document_id
						AND NOT EXISTS (SELECT FROM document_requests WHERE document_id = OLD.document_id)
					RETURNING attachment_id)
				UPDATE files SET uploader_id = NULL FROM deleted WHERE files.id = deleted.attachment_id;
				RETURN NULL;
			END $$`,
		`CREATE TRIGGER request_deleted AFTER DELETE ON document_requests
			FOR EACH ROW EXECUTE FUNCTION delete_document_without_requests()`,
	)
}
