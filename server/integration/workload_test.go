package integration

import (
	"crypto/sha256"
	"encoding/json"
	"fmt"
	"net/http"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"riverpost/server/internal/apitest"
	"riverpost/server/internal/file"
	"riverpost/server/internal/file/filetest"
	"riverpost/server/internal/item/itemtest"
	"riverpost/server/internal/outbox"
)

// writeQueue behaves as the app's offline queue: it resends one request, with the same
// Idempotency-Key, until the server acknowledges it.
type writeQueue struct {
	scenario     *scenario
	sender       *apitest.Client
	operation    apitest.Operation
	buildRequest func() request

	pendingRequest  *request
	acknowledgedIDs []string
}

func (q *writeQueue) sendNext(serverURL string) (response, error) {
	if q.pendingRequest == nil {
		q.pendingRequest = new(q.buildRequest().withParameter("Idempotency-Key", uuid.NewString()))
	}
	result, err := sendRequest(q.scenario.t.Context(), serverURL, q.sender.Token, q.operation, *q.pendingRequest)
	if err != nil || !result.isSuccess() {
		return result, err
	}
	var record struct{ ID string }
	err = json.Unmarshal(result.body, &record)
	q.pendingRequest, q.acknowledgedIDs = nil, append(q.acknowledgedIDs, record.ID)
	return result, err
}

// workload submits forms, uploads files and publishes posts.
type workload struct {
	*scenario
	submissions, uploads, posts *writeQueue
}

func newWorkload(s *scenario) workload {
	newQueue := func(sender *apitest.Client, operationID string, buildRequest func() request) *writeQueue {
		return &writeQueue{scenario: s, sender: sender, operation: findOperation(s.t, operationID), buildRequest: buildRequest}
	}
	return workload{
		scenario: s,
		submissions: newQueue(s.owner, "submitForm", func() request {
			return newRecordRequest(uuid.New()).withBody(s.buildSubmitInput())
		}),
		uploads: newQueue(s.owner, "uploadFile", func() request {
			return request{body: upload{fileName: "Letter.pdf", content: filetest.CreatePDF(200_000)}}
		}),
		posts: newQueue(s.admin, "createItem", func() request {
			return request{body: itemtest.BuildInput(object{"notify": true})}
		}),
	}
}

func (w workload) listQueues() []*writeQueue {
	return []*writeQueue{w.submissions, w.uploads, w.posts}
}

// assertWritesAreIntact resends the pending requests, and then checks that every acknowledged write
// is stored, that it caused one Inbox entry, and that every file row has its content.
func (w workload) assertWritesAreIntact() {
	t := w.t
	t.Helper()
	for _, queue := range w.listQueues() {
		result, err := queue.sendNext(w.URL)
		require.NoError(t, err)
		require.True(t, result.isSuccess(), "%s: %s", queue.operation, result.body)
		t.Logf("%s: %d acknowledged", queue.operation, len(queue.acknowledgedIDs))
	}
	for len(w.listValues("SELECT id FROM outbox_jobs")) > 0 {
		w.Clock.Advance(outbox.MaxRetryDelay)
		w.DrainOutbox()
	}

	submissionIDs := append([]string{w.submissionID.String()}, w.submissions.acknowledgedIDs...)
	assert.ElementsMatch(t, submissionIDs, w.listValues("SELECT id FROM submissions"))
	assert.ElementsMatch(t, w.posts.acknowledgedIDs, w.listValues("SELECT id FROM items WHERE id <> ?", w.emergencyID))
	// An upload has no Idempotency-Key, so a resend can leave a second file, which is an orphan.
	assert.Subset(t, w.listValues("SELECT id FROM files"), w.uploads.acknowledgedIDs)

	assert.ElementsMatch(t, submissionIDs, w.listInboxTargets(w.admin, "/admin/submissions/"))
	assert.ElementsMatch(t, w.posts.acknowledgedIDs, w.listInboxTargets(w.owner, "/items/"))
	w.assertEveryFileOpens()
}

// listInboxTargets returns the record id of each Inbox entry of recipient that links to routePrefix.
func (s *scenario) listInboxTargets(recipient *apitest.Client, routePrefix string) []string {
	return s.listValues(`SELECT replace(route, ?, '') FROM notification_logs
		JOIN notifications ON notifications.id = notification_id
		WHERE user_id = ? AND starts_with(route, ?)`, routePrefix, recipient.User.ID, routePrefix)
}

func (s *scenario) assertEveryFileOpens() {
	s.t.Helper()
	var files []file.File
	require.NoError(s.t, s.DB.Session(s.t.Context()).Find(&files).Error)
	require.NotEmpty(s.t, files)
	tokensByUserID := map[uuid.UUID]string{s.owner.User.ID: s.owner.Token, s.admin.User.ID: s.admin.Token}

	for _, storedFile := range files {
		download := s.NewClient(tokensByUserID[*storedFile.UploaderID]).Get(storedFile.Path())
		download.RequireStatus(http.StatusOK)
		assert.Equal(s.t, storedFile.SHA256, fmt.Sprintf("%x", sha256.Sum256(download.Body)))
	}
}
