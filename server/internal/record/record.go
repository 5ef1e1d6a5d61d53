// Package record renders the printable record of a submission or of a document response.
//
// A record is one HTML page that embeds its images and loads nothing, because the phone's print
// dialog has no session token.
package record

import (
	"bytes"
	"context"
	_ "embed"
	"fmt"
	"html/template"
	"time"

	"riverpost/server/internal/clock"
	"riverpost/server/internal/community"
	"riverpost/server/internal/database"
	"riverpost/server/internal/document"
	"riverpost/server/internal/file"
	"riverpost/server/internal/submission"
)

const (
	dateLayout = "January 2, 2006"
	timeLayout = dateLayout + " at 3:04:05 PM MST"
)

//go:embed record.html.tmpl
var templateSource string

var pageTemplate = template.Must(template.New("record").Parse(templateSource))

// Service renders records. The services that it reads from check and audit the access.
type Service struct {
	DB          *database.DB
	Clock       clock.Clock
	Community   *community.Service
	Files       *file.Service
	Submissions *submission.Service
	Documents   *document.Service
}

// page is the data of pageTemplate.
type page struct {
	CommunityName string
	Kind          string
	Title         string
	Sections      []section
	GeneratedAt   string
	TimeZone      string
}

type section struct {
	Heading     string
	Description string
	Rows        []row
}

// row has Label and HelpText in its first column, and the other fields that are set in its second.
type row struct {
	Label    string
	HelpText string
	Text     string
	Image    template.URL
	Note     string
	SHA256   string
}

// builder creates the content of one page.
type builder struct {
	files    *file.Service
	location *time.Location
}

func (b builder) formatTime(instant time.Time) string {
	return instant.In(b.location).Format(timeLayout)
}

func (s *Service) newBuilder(ctx context.Context) (builder, error) {
	location, err := s.Community.GetLocation(ctx)
	return builder{files: s.Files, location: location}, err
}

// renderPage adds the community and the current time to content, and returns it as UTF-8 HTML.
func (s *Service) renderPage(ctx context.Context, b builder, content page) (*bytes.Buffer, error) {
	settings, err := s.Community.GetSettings(ctx)
	if err != nil {
		return nil, err
	}
	content.CommunityName, content.TimeZone = settings.Name, settings.TimeZone
	content.GeneratedAt = b.formatTime(s.Clock.Now())

	var html bytes.Buffer
	if err := pageTemplate.Execute(&html, content); err != nil {
		return nil, fmt.Errorf("render record: %w", err)
	}
	return &html, nil
}
