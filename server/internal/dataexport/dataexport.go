// Package dataexport builds the ZIP archive of one user's records and files.
//
// Users receive all of their own data. An admin receives only what the admin screens show them.
package dataexport

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"riverpost/server/internal/audit"
	"riverpost/server/internal/clock"
	"riverpost/server/internal/community"
	"riverpost/server/internal/database"
	"riverpost/server/internal/document"
	"riverpost/server/internal/file"
	"riverpost/server/internal/profile"
	"riverpost/server/internal/submission"
	"riverpost/server/internal/user"
)

// ActionExported is the audit action of an admin's export of another user's data.
const ActionExported audit.Action = "user_data_exported"

// Service collects and writes exports.
type Service struct {
	DB          *database.DB
	Clock       clock.Clock
	Community   *community.Service
	Profiles    *profile.Service
	Submissions *submission.Service
	Documents   *document.Service
	Files       *file.Service
	Audit       *audit.Service
}

// Export is the content of data.json and of index.html.
type Export struct {
	ExportedAt    time.Time `json:"exportedAt"`
	CommunityName string    `json:"communityName"`
	// IsOwnCopy is false for an admin's copy, which has no PrivateRecords.
	IsOwnCopy        bool              `json:"isOwnCopy"`
	Account          Account           `json:"account"`
	Submissions      []Submission      `json:"submissions"`
	DocumentRequests []DocumentRequest `json:"documentRequests"`
	Tickets          []Ticket          `json:"tickets"`
	CheckIns         []CheckIn         `json:"checkIns"`
	PrivateRecords
	Files []File `json:"files"`

	location *time.Location
}

// collector fills an Export with the records of subject that actor can read.
type collector struct {
	*Service
	actor   user.User
	subject user.User
	export  Export
	// fileIDs lists the files that the collected records refer to.
	fileIDs database.UUIDArray
}

// CollectData returns the records of userID that actor can read. It audits the export of another
// user's data.
func (s *Service) CollectData(ctx context.Context, actor user.User, userID uuid.UUID) (Export, error) {
	subject, err := user.Find(ctx, s.DB, userID)
	if err != nil {
		return Export{}, err
	}
	c := &collector{
		Service: s, actor: actor, subject: subject,
		export: Export{ExportedAt: s.Clock.Now(), IsOwnCopy: actor.ID == userID},
	}
	steps := []func(context.Context) error{
		c.collectCommunity, c.collectAccount, c.collectSubmissions, c.collectDocumentRequests,
		c.collectTickets, c.collectCheckIns, c.collectPrivateRecords, c.collectFiles, c.recordAuditEvent,
	}
	for _, runStep := range steps {
		if err := runStep(ctx); err != nil {
			return Export{}, fmt.Errorf("export data of user %s: %w", userID, err)
		}
	}
	return c.export, nil
}

func (c *collector) collectCommunity(ctx context.Context) error {
	settings, err := c.Community.GetSettings(ctx)
	if err != nil {
		return err
	}
	c.export.CommunityName = settings.Name
	c.export.location, err = time.LoadLocation(settings.TimeZone)
	return err
}

func (c *collector) recordAuditEvent(ctx context.Context) error {
	if c.export.IsOwnCopy {
		return nil
	}
	return c.Audit.RecordEvent(ctx, c.actor, audit.Entry{Action: ActionExported, SubjectID: c.subject.ID})
}
