// Package documenttest sends and answers documents through the API, for tests.
package documenttest

import (
	"maps"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"riverpost/server/internal/apitest"
	"riverpost/server/internal/file/filetest"
	"riverpost/server/internal/openapi"
	"riverpost/server/internal/paging"
)

// ChooseRecipients returns the overrides that address a document to recipients.
func ChooseRecipients(recipients ...*apitest.Client) apitest.Object {
	ids := make([]uuid.UUID, len(recipients))
	for index, recipient := range recipients {
		ids[index] = recipient.User.ID
	}
	return apitest.Object{"userIds": ids}
}

// Send uploads Consent.pdf and sends it with the title "Travel consent". overrides choose the recipients.
func Send(admin *apitest.Client, overrides ...apitest.Object) openapi.SentDocument {
	return apitest.Decode[openapi.SentDocument](PostDocument(admin, overrides...), http.StatusCreated)
}

// PostDocument is Send for a request that may fail.
func PostDocument(admin *apitest.Client, overrides ...apitest.Object) *apitest.Response {
	input := apitest.Object{"title": "Travel consent", "attachmentId": UploadPDF(admin).ID}
	for _, override := range overrides {
		maps.Copy(input, override)
	}
	return admin.Post("/admin/document-requests", input)
}

// UploadPDF uploads a file called Consent.pdf.
func UploadPDF(uploader *apitest.Client) openapi.File {
	return uploader.UploadFile("Consent.pdf", filetest.CreatePDF(100))
}

// ListRequests returns the first page of the requests of recipient that match queryString.
func ListRequests(recipient *apitest.Client, queryString string) []openapi.DocumentRequest {
	response := recipient.Get("/document-requests?" + queryString)
	return apitest.Decode[paging.Page[openapi.DocumentRequest]](response, http.StatusOK).Items
}

// GetRequest returns the one request that recipient has for the document with documentID.
func GetRequest(t testing.TB, recipient *apitest.Client, documentID uuid.UUID) openapi.DocumentRequest {
	t.Helper()
	requests := ListRequests(recipient, "documentId="+documentID.String())
	require.Len(t, requests, 1)
	return requests[0]
}

// Respond sends input as the response to the request with requestID.
func Respond(recipient *apitest.Client, requestID uuid.UUID, input apitest.Object) openapi.DocumentRequest {
	return apitest.Decode[openapi.DocumentRequest](PostResponse(recipient, requestID, input), http.StatusOK)
}

// PostResponse is Respond for a request that may fail.
func PostResponse(recipient *apitest.Client, requestID uuid.UUID, input apitest.Object) *apitest.Response {
	return recipient.Post("/document-requests/"+requestID.String()+"/response", input)
}
