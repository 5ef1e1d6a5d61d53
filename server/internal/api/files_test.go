package api_test

import (
	"mime"
	"net/http"
	"net/url"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"riverpost/server/internal/apitest"
	"riverpost/server/internal/file"
	"riverpost/server/internal/file/filetest"
	"riverpost/server/internal/openapi"
)

func TestFileOfTenMegabytesIsAccepted(t *testing.T) {
	t.Parallel()
	member := apitest.New(t).SignInMember()

	uploaded := member.UploadFile("plan.pdf", filetest.CreatePDF(10*1024*1024))

	assert.Equal(t, openapi.File{
		ID: uploaded.ID, Path: "/files/" + uploaded.ID.String(), MIME: "application/pdf", SizeBytes: 10_485_760, FileName: "plan.pdf",
	}, uploaded)
}

func TestFileOneByteOverTenMegabytesIsRefused(t *testing.T) {
	t.Parallel()
	member := apitest.New(t).SignInMember()

	response := member.Upload("/files", "plan.pdf", filetest.CreatePDF(10*1024*1024+1))

	response.RequireError(http.StatusRequestEntityTooLarge, "file_too_large")
}

func TestTextNamedPDFIsRefused(t *testing.T) {
	t.Parallel()
	member := apitest.New(t).SignInMember()

	response := member.Upload("/files", "notes.pdf", []byte("plain text"))

	response.RequireError(http.StatusUnsupportedMediaType, "unsupported_file_type")
}

func TestUploadWithoutFilePartIsRefused(t *testing.T) {
	t.Parallel()
	member := apitest.New(t).SignInMember().WithHeader("Content-Type", "multipart/form-data; boundary=b")

	response := member.Post("/files", strings.NewReader("--b--\r\n"))

	response.RequireFieldError("file", "required")
}

func TestVisitorCannotUploadFile(t *testing.T) {
	t.Parallel()

	response := apitest.New(t).Visitor.Upload("/files", "plan.pdf", filetest.CreatePDF(100))

	response.RequireStatus(http.StatusUnauthorized)
}

func TestFileNamedWithSyllabicsKeepsItsNameAndBytes(t *testing.T) {
	t.Parallel()
	member := apitest.New(t).SignInMember()
	fileName, content := "ᐊᓂᔑᓈᐯ réunion; 100%.pdf", filetest.CreatePDF(100)

	for _, sentName := range []string{fileName, url.PathEscape(fileName)} {
		response := member.Get(member.UploadFile(sentName, content).Path)

		_, parameters, err := mime.ParseMediaType(response.Header.Get("Content-Disposition"))
		require.NoError(t, err)
		assert.Equal(t, fileName, parameters["filename"])
		assert.Equal(t, content, response.Body)
	}
}

func TestThumbnailOfPNGIsServedAsJPEG(t *testing.T) {
	t.Parallel()
	member := apitest.New(t).SignInMember()
	uploaded := member.UploadFile("map.png", filetest.CreatePNG(t, 64, 64))

	response := member.Get(uploaded.Path + "?variant=thumbnail")

	assert.Equal(t, "image/jpeg", response.Header.Get("Content-Type"))
	assert.Equal(t, "image/jpeg", http.DetectContentType(response.Body))
}

func TestPDFHasNoThumbnail(t *testing.T) {
	t.Parallel()
	member := apitest.New(t).SignInMember()
	uploaded := member.UploadFile("plan.pdf", filetest.CreatePDF(100))

	member.Get(uploaded.Path + "?variant=thumbnail").RequireStatus(http.StatusNotFound)
}

func TestUnattachedFileIsHiddenFromEveryoneButItsUploader(t *testing.T) {
	t.Parallel()
	f := apitest.New(t)
	uploaded := f.SignInMember().UploadFile("rash.jpg", filetest.CreateJPEG(t, 8, 8))

	for _, client := range []*apitest.Client{f.Visitor, f.SignInMember(), f.SignInAdmin()} {
		for _, suffix := range []string{"", "?variant=thumbnail", "/metadata"} {
			client.Get(uploaded.Path+suffix).RequireError(http.StatusNotFound, "file_not_found")
		}
	}
}

func TestScheduledJobRemovesOrphanedFiles(t *testing.T) {
	t.Parallel()
	f := apitest.New(t)
	member := f.SignInMember()
	uploaded := member.UploadFile("plan.pdf", filetest.CreatePDF(100))

	f.Clock.Advance(file.OrphanRetention)
	f.RunJobs()

	member.Get(uploaded.Path).RequireStatus(http.StatusNotFound)
}
