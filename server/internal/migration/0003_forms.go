package migration

import (
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

func migrateForms(tx *gorm.DB) error {
	if err := createFormTables(tx); err != nil {
		return err
	}
	if err := createSubmissionTable(tx); err != nil {
		return err
	}
	return createSubmissionDetailTables(tx)
}

func createFormTables(tx *gorm.DB) error {
	type Form struct {
		ID           uuid.UUID `gorm:"type:uuid;primaryKey"`
		Version      int       `gorm:"not null"`
		Audience     string    `gorm:"not null;check:audience IN ('public', 'members', 'groups')"`
		IsOpen       bool      `gorm:"not null"`
		ReviewPolicy string    `gorm:"not null;check:review_policy IN ('all_admins', 'chosen_admins')"`
		SearchText   string    `gorm:"not null"`
		UpdatedAt    time.Time `gorm:"not null"`
	}
	type FormVersion struct {
		FormID            uuid.UUID `gorm:"type:uuid REFERENCES forms;primaryKey"`
		Number            int       `gorm:"primaryKey;autoIncrement:false"`
		Title             string    `gorm:"not null"`
		Description       string    `gorm:"not null"`
		Fields            string    `gorm:"type:jsonb;not null"`
		RequiresSignature bool      `gorm:"not null"`
	}
	type FormGroup struct {
		FormID  uuid.UUID `gorm:"type:uuid REFERENCES forms;primaryKey"`
		GroupID uuid.UUID `gorm:"type:uuid REFERENCES groups;primaryKey;index"`
	}
	type FormReviewer struct {
		FormID uuid.UUID `gorm:"type:uuid REFERENCES forms;primaryKey"`
		UserID uuid.UUID `gorm:"type:uuid REFERENCES users ON DELETE CASCADE;primaryKey;index"`
	}
	return createTables(tx, []any{&Form{}, &FormVersion{}, &FormGroup{}, &FormReviewer{}},
		`CREATE INDEX idx_forms_order ON forms (search_text, id)`,
		`CREATE INDEX idx_forms_search ON forms USING gin (search_text gin_trgm_ops)`,
	)
}

func createSubmissionTable(tx *gorm.DB) error {
	type Submission struct {
		ID               uuid.UUID `gorm:"type:uuid;primaryKey"`
		FormID           uuid.UUID `gorm:"type:uuid REFERENCES forms;not null"`
		UserID           uuid.UUID `gorm:"type:uuid REFERENCES users ON DELETE CASCADE;not null"`
		Status           string    `gorm:"not null;check:status IN ('draft', 'submitted', 'in_review', 'accepted', 'returned')"`
		ReferenceNumber  *int64    `gorm:"uniqueIndex"`
		RevisionNumber   int       `gorm:"not null"`
		AdminComment     *string
		DraftAnswers     *string `gorm:"type:jsonb"`
		DraftFormVersion *int
		DraftVersion     int    `gorm:"not null"`
		DraftDeviceID    string `gorm:"not null"`
		IsConflictCopy   bool   `gorm:"not null"`
		SubmittedAt      *time.Time
		UpdatedAt        time.Time `gorm:"not null"`
	}
	return createTables(tx, []any{&Submission{}},
		`CREATE SEQUENCE submission_reference_numbers START 1001 OWNED BY submissions.reference_number`,
		`ALTER TABLE submissions
			ADD FOREIGN KEY (form_id, draft_form_version) REFERENCES form_versions (form_id, number),
			ADD CHECK ((status = 'draft') = (reference_number IS NULL)),
			ADD CHECK ((status = 'draft') = (submitted_at IS NULL)),
			ADD CHECK (draft_answers IS NULL OR status IN ('draft', 'returned'))`,
		`CREATE INDEX idx_submissions_user ON submissions (user_id, updated_at, id)`,
		`CREATE INDEX idx_submissions_order ON submissions (submitted_at, id) WHERE status <> 'draft'`,
		`CREATE INDEX idx_submissions_status ON submissions (status, submitted_at, id)`,
		`CREATE INDEX idx_submissions_form ON submissions (form_id, submitted_at, id)`,
	)
}

func createSubmissionDetailTables(tx *gorm.DB) error {
	type SubmissionRevision struct {
		SubmissionID    uuid.UUID `gorm:"type:uuid REFERENCES submissions ON DELETE CASCADE;primaryKey"`
		Number          int       `gorm:"primaryKey;autoIncrement:false"`
		FormID          uuid.UUID `gorm:"type:uuid;not null"`
		FormVersion     int       `gorm:"not null"`
		Answers         string    `gorm:"type:jsonb;not null"`
		Signature       *string   `gorm:"type:jsonb"`
		FieldSignatures string    `gorm:"type:jsonb;not null"`
		SHA256          string    `gorm:"column:sha256;not null"`
		ReceivedAt      time.Time `gorm:"not null"`
	}
	type SubmissionEvent struct {
		ID             int64
		SubmissionID   uuid.UUID  `gorm:"type:uuid REFERENCES submissions ON DELETE CASCADE;not null;index"`
		AuthorID       *uuid.UUID `gorm:"type:uuid REFERENCES users ON DELETE SET NULL;index"`
		RevisionNumber int        `gorm:"not null"`
		Status         *string    `gorm:"check:status IS NOT NULL OR comment IS NOT NULL"`
		Comment        *string
		CreatedAt      time.Time `gorm:"not null"`
	}
	type SubmissionFile struct {
		SubmissionID uuid.UUID `gorm:"type:uuid REFERENCES submissions ON DELETE CASCADE;primaryKey"`
		FileID       uuid.UUID `gorm:"type:uuid REFERENCES files;primaryKey;index"`
		IsSubmitted  bool      `gorm:"not null"`
	}
	return createTables(tx, []any{&SubmissionRevision{}, &SubmissionEvent{}, &SubmissionFile{}},
		`ALTER TABLE submission_revisions ADD FOREIGN KEY (form_id, form_version) REFERENCES form_versions (form_id, number)`,
		`CREATE INDEX idx_submission_revisions_form ON submission_revisions (form_id, form_version)`,
	)
}
