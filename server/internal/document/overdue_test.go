package document_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func (f *fixture) setCommunityTime(dateTime string) {
	location, err := f.App.Community.GetLocation(f.t.Context())
	require.NoError(f.t, err)
	now, err := time.ParseInLocation(time.DateTime, dateTime, location)
	require.NoError(f.t, err)
	f.Clock.Set(now)
}

func TestRequestDueTodayIsNotOverdueAt2330InTheCommunityTimeZone(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.setCommunityTime("2027-01-15 23:30:00")

	assert.False(t, f.getRequest(f.member).IsOverdue)
}

func TestRequestIsOverdueFromMidnightInTheCommunityTimeZone(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.setCommunityTime("2027-01-16 00:00:00")

	assert.True(t, f.getRequest(f.member).IsOverdue)
}

func TestOverdueRequestAcceptsAResponseAndStaysFlagged(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.setCommunityTime("2027-01-20 09:00:00")

	answered := f.answerRequest(rejection)

	assert.True(t, answered.IsOverdue)
}

func TestResponseOnTheDueDateNeverBecomesOverdue(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.setCommunityTime("2027-01-15 23:30:00")
	f.answerRequest(rejection)

	f.setCommunityTime("2027-01-20 09:00:00")

	assert.False(t, f.getRequest(f.member).IsOverdue)
}
