package apperror_test

import (
	"fmt"
	"io"
	"testing"

	"github.com/stretchr/testify/assert"

	"riverpost/server/internal/apperror"
)

func TestErrorsMatchByKindAndCode(t *testing.T) {
	err := apperror.Conflict("form_closed", "form %d is closed", 7)

	assert.ErrorIs(t, err, apperror.Conflict("form_closed", "another message"))
	assert.NotErrorIs(t, err, apperror.Conflict("last_admin", "form 7 is closed"))
	assert.NotErrorIs(t, err, apperror.Invalid("form_closed", "form 7 is closed"))
}

func TestWithCauseLeavesTheOriginalUnchanged(t *testing.T) {
	original := apperror.Unavailable("mail_unavailable", "mail server is unavailable")

	wrapper := original.WithCause(io.EOF)

	assert.ErrorIs(t, wrapper, io.EOF)
	assert.NotErrorIs(t, original, io.EOF)
}

func TestGetCodeReadsAWrappedError(t *testing.T) {
	err := fmt.Errorf("submit: %w", apperror.Conflict("form_closed", "form is closed"))

	assert.Equal(t, "form_closed", apperror.GetCode(err))
}
