package migration

import (
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

func migrateAccounts(tx *gorm.DB) error {
	steps := []func(*gorm.DB) error{
		createUserTables, createCommunityTable, createSignInTables, createIdempotencyTable, createAuditTable,
	}
	for _, step := range steps {
		if err := step(tx); err != nil {
			return err
		}
	}
	return nil
}

func createUserTables(tx *gorm.DB) error {
	type User struct {
		ID                  uuid.UUID `gorm:"type:uuid;primaryKey"`
		Email               string    `gorm:"not null;uniqueIndex"`
		DisplayName         string    `gorm:"not null"`
		Phone               *string
		Role                string `gorm:"not null;check:role IN ('member', 'admin')"`
		ApprovedAt          *time.Time
		SuspendedAt         *time.Time
		DeletionRequestedAt *time.Time
		SearchText          string    `gorm:"not null"`
		CreatedAt           time.Time `gorm:"not null"`
	}
	type Group struct {
		ID          uuid.UUID `gorm:"type:uuid;primaryKey"`
		Name        string    `gorm:"not null"`
		Description *string
		CreatedAt   time.Time `gorm:"not null"`
	}
	type UserGroup struct {
		UserID  uuid.UUID `gorm:"type:uuid REFERENCES users ON DELETE CASCADE;primaryKey"`
		GroupID uuid.UUID `gorm:"type:uuid REFERENCES groups ON DELETE CASCADE;primaryKey"`
	}
	return createTables(tx, []any{&User{}, &Group{}, &UserGroup{}},
		`CREATE EXTENSION IF NOT EXISTS pg_trgm`,
		`ALTER TABLE users ADD CONSTRAINT chk_users_admin_approved CHECK (role <> 'admin' OR approved_at IS NOT NULL)`,
		`CREATE INDEX idx_users_search ON users USING gin (search_text gin_trgm_ops)`,
		`CREATE INDEX idx_users_order ON users (search_text, id)`,
		`CREATE INDEX idx_users_admins ON users (id) WHERE role = 'admin'`,
		`CREATE INDEX idx_users_unapproved ON users (search_text, id) WHERE approved_at IS NULL`,
		`CREATE INDEX idx_users_suspended ON users (search_text, id) WHERE suspended_at IS NOT NULL`,
		`CREATE INDEX idx_users_deletion_requests ON users (deletion_requested_at, id)
			WHERE deletion_requested_at IS NOT NULL`,
		`CREATE UNIQUE INDEX idx_groups_name ON groups (lower(name))`,
		`CREATE INDEX idx_user_groups_group ON user_groups (group_id, user_id)`,
	)
}

func createCommunityTable(tx *gorm.DB) error {
	type Community struct {
		ID               int    `gorm:"primaryKey;autoIncrement:false;check:id = 1"`
		Name             string `gorm:"not null"`
		TimeZone         string `gorm:"not null"`
		OfficePhone      *string
		MembershipPolicy string `gorm:"not null;check:membership_policy IN ('open', 'approval')"`
		SetUpAt          *time.Time
	}
	if err := tx.Table("community").AutoMigrate(&Community{}); err != nil {
		return err
	}
	return tx.Table("community").Create(&Community{ID: 1, TimeZone: "UTC", MembershipPolicy: "open"}).Error
}

func createSignInTables(tx *gorm.DB) error {
	type SignInCode struct {
		ID                 int64
		EmailHash          []byte `gorm:"not null;index"`
		CodeHash           []byte `gorm:"not null"`
		FailedAttemptCount int    `gorm:"not null"`
		InvalidatedAt      *time.Time
		CreatedAt          time.Time `gorm:"not null;index"`
	}
	type Session struct {
		ID        uuid.UUID `gorm:"type:uuid;primaryKey"`
		UserID    uuid.UUID `gorm:"type:uuid REFERENCES users ON DELETE CASCADE;not null;index"`
		ExpiresAt time.Time `gorm:"not null;index"`
	}
	return createTables(tx, []any{&SignInCode{}, &Session{}})
}

func createIdempotencyTable(tx *gorm.DB) error {
	type IdempotencyKey struct {
		UserID         uuid.UUID `gorm:"type:uuid REFERENCES users ON DELETE CASCADE;primaryKey"`
		Key            string    `gorm:"primaryKey"`
		RequestHash    []byte    `gorm:"not null"`
		ResponseStatus int       `gorm:"not null"`
		ResponseBody   []byte
		CreatedAt      time.Time `gorm:"not null;index"`
	}
	return createTables(tx, []any{&IdempotencyKey{}})
}

func createAuditTable(tx *gorm.DB) error {
	// The ids are not foreign keys, because an event outlives the records that it refers to.
	type AuditEvent struct {
		ID        uuid.UUID  `gorm:"type:uuid;primaryKey"`
		ActorID   *uuid.UUID `gorm:"type:uuid"`
		Action    string     `gorm:"not null"`
		TargetID  *uuid.UUID `gorm:"type:uuid"`
		SubjectID *uuid.UUID `gorm:"type:uuid"`
		Details   string     `gorm:"type:jsonb;not null"`
		CreatedAt time.Time  `gorm:"not null"`
	}
	return createTables(tx, []any{&AuditEvent{}},
		`CREATE INDEX idx_audit_events_order ON audit_events (created_at, id)`,
		`CREATE INDEX idx_audit_events_actor ON audit_events (actor_id, created_at, id)`,
		`CREATE INDEX idx_audit_events_subject ON audit_events (subject_id, created_at, id)`,
		`CREATE INDEX idx_audit_events_action ON audit_events (action, created_at, id)`,
		`CREATE FUNCTION reject_audit_change() RETURNS trigger LANGUAGE plpgsql AS $$
			BEGIN
				RAISE EXCEPTION 'audit_events is append-only';
			END $$`,
		`CREATE TRIGGER append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON audit_events
			FOR EACH STATEMENT EXECUTE FUNCTION reject_audit_change()`,
	)
}
