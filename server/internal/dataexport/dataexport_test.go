package dataexport_test

import (
	"archive/zip"
	"bytes"
	"crypto/sha256"
	"encoding/json"
	"fmt"
	"io/fs"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"riverpost/server/internal/apitest"
	"riverpost/server/internal/dataexport"
	"riverpost/server/internal/form/formtest"
	"riverpost/server/internal/privacytest"
)

const ownExportPath = "/me/export"

var textEntryPaths = []string{"index.html", "data.json"}

// downloadArchive returns the content of each entry by its path.
func downloadArchive(t *testing.T, client *apitest.Client, path string) map[string]string {
	t.Helper()
	response := client.Get(path)
	response.RequireStatus(http.StatusOK)
	archive, err := zip.NewReader(bytes.NewReader(response.Body), int64(len(response.Body)))
	require.NoError(t, err)
	entries := map[string]string{}
	for _, entry := range archive.File {
		content, err := fs.ReadFile(archive, entry.Name)
		require.NoError(t, err)
		entries[entry.Name] = string(content)
	}
	return entries
}

func decodeExport(t *testing.T, entries map[string]string) (export dataexport.Export) {
	t.Helper()
	require.NoError(t, json.Unmarshal([]byte(entries["data.json"]), &export))
	return export
}

func TestOwnCopyHasEveryRecordInPageAndJSON(t *testing.T) {
	t.Parallel()
	f := privacytest.New(t)

	entries := downloadArchive(t, f.Subject, ownExportPath)

	for _, path := range textEntryPaths {
		for _, label := range []string{"draft", "answer", "comment", "unsent edit", "consent", "correction", "question", "reply", "note"} {
			assert.Contains(t, entries[path], privacytest.Marker+" "+label, path)
		}
		for _, value := range []string{f.Subject.User.DisplayName, privacytest.Phone, "Elders", "Your form was returned"} {
			assert.Contains(t, entries[path], value, path)
		}
	}
}

func TestOwnCopyListsLikesAndDevicesWithoutToken(t *testing.T) {
	t.Parallel()
	f := privacytest.New(t)

	entries := downloadArchive(t, f.Subject, ownExportPath)

	export := decodeExport(t, entries)
	assert.Equal(t, "Band meeting", *export.Likes[0].ItemTitle)
	assert.Equal(t, "android", export.Devices[0].Platform)
	assert.NotContains(t, entries["data.json"], f.DeviceToken)
}

func TestOwnCopyHasContentOfEveryFile(t *testing.T) {
	t.Parallel()
	const uploadedCount, receivedCount = 7, 2
	f := privacytest.New(t)

	entries := downloadArchive(t, f.Subject, ownExportPath)

	files := decodeExport(t, entries).Files
	require.Len(t, files, uploadedCount+receivedCount)
	for _, exportedFile := range files {
		assert.Equal(t, exportedFile.SHA256, fmt.Sprintf("%x", sha256.Sum256([]byte(entries[exportedFile.Path]))))
	}
}

func TestOwnCopyOfAdminHasNoOtherUsersRecords(t *testing.T) {
	t.Parallel()
	f := privacytest.New(t)

	export := decodeExport(t, downloadArchive(t, f.Admin, ownExportPath))

	assert.Empty(t, export.Submissions)
	assert.Empty(t, export.DocumentRequests)
	assert.Empty(t, export.Tickets)
	assert.Empty(t, export.CheckIns)
	assert.Empty(t, export.Notifications)
}

func TestReviewersCopyHasSubmissionAndNoDrafts(t *testing.T) {
	t.Parallel()
	f := privacytest.New(t)

	content := fmt.Sprint(downloadArchive(t, f.Admin, f.SubjectPath+"/export"))

	assert.Contains(t, content, privacytest.Marker+" answer")
	for _, label := range []string{"draft", "unsent edit", "unattached"} {
		assert.NotContains(t, content, privacytest.Marker+" "+label)
	}
}

func TestOtherAdminsCopyHasNothingOfFormThatTheyDoNotReview(t *testing.T) {
	t.Parallel()
	f := privacytest.New(t)

	content := fmt.Sprint(downloadArchive(t, f.SignInAdmin(), f.SubjectPath+"/export"))

	assert.Contains(t, content, privacytest.Marker+" question")
	assert.NotContains(t, content, "Medical travel")
	for _, label := range []string{"answer", "comment", "letter", "form signature"} {
		assert.NotContains(t, content, privacytest.Marker+" "+label)
	}
}

func TestOnlyAdminsCopyIsAudited(t *testing.T) {
	t.Parallel()
	f := privacytest.New(t)

	downloadArchive(t, f.Subject, ownExportPath)
	downloadArchive(t, f.Admin, f.SubjectPath+"/export")

	event := f.RequireAuditEvent(dataexport.ActionExported)
	assert.Equal(t, []uuid.UUID{f.Admin.User.ID, f.Subject.User.ID}, []uuid.UUID{*event.ActorID, *event.SubjectID})
}

func TestPageEscapesAnswers(t *testing.T) {
	t.Parallel()
	f := apitest.New(t)
	member := f.SignInMember()
	formtest.Submit(member, formtest.Create(f.SignInAdmin(), nil).ID, apitest.Object{"notes": "<b>bold</b>"})

	assert.Contains(t, downloadArchive(t, member, ownExportPath)["index.html"], "&lt;b&gt;bold&lt;/b&gt;")
}

func TestFilesWithEqualNamesGetDistinctPortablePaths(t *testing.T) {
	t.Parallel()
	member := apitest.New(t).SignInMember()
	formtest.UploadPNG(t, member, "ᐊ #1?.png")
	formtest.UploadPNG(t, member, "ᐊ #1?.png")

	entries := downloadArchive(t, member, ownExportPath)

	assert.Contains(t, entries, "files/1 ᐊ #1_.png")
	assert.Contains(t, entries, "files/2 ᐊ #1_.png")
	assert.Contains(t, entries["index.html"], `href="files/2%20%E1%90%8A%20%231_.png"`)
}

func TestExportOfUnknownUserIsNotFound(t *testing.T) {
	t.Parallel()
	response := apitest.New(t).SignInAdmin().Get("/admin/users/" + uuid.NewString() + "/export")

	response.RequireError(http.StatusNotFound, "user_not_found")
}
