package document_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"riverpost/server/internal/apitest"
	"riverpost/server/internal/document/documenttest"
	"riverpost/server/internal/form/formtest"
	"riverpost/server/internal/openapi"
)

func TestAuthorizationStoresTheSigningAndReceiptTimes(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	path, signedAt := f.uploadImage(), f.Clock.Now()
	f.Clock.Advance(time.Hour)

	answered := f.answerRequest(apitest.Object{"state": "authorized", "signaturePath": path, "signedAt": signedAt, "signatureMethod": "typed"})

	assert.Equal(t, openapi.DocumentRequestStateAuthorized, answered.State)
	assert.Equal(t, &openapi.Signature{Path: path, SignedAt: signedAt, Method: "typed"}, answered.Signature)
	assert.Equal(t, new(f.Clock.Now()), answered.RespondedAt)
}

func TestRejectionStoresATrimmedReasonOfFiveCharacters(t *testing.T) {
	t.Parallel()

	answered := newFixture(t).answerRequest(apitest.Object{"state": "rejected", "reason": " Wrong\n"})

	assert.Equal(t, openapi.DocumentRequestStateRejected, answered.State)
	assert.Equal(t, new("Wrong"), answered.Reason)
}

func TestCorrectionStoresItsTextAndPhoto(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	input := f.buildCorrection()

	answered := f.answerRequest(input)

	assert.Equal(t, new("My name is ᐊᓂ."), answered.CorrectionText)
	assert.Equal(t, input["correctionPath"], *answered.CorrectionPath)
}

func TestReasonOfFiveSpacesIsRefused(t *testing.T) {
	t.Parallel()

	response := newFixture(t).postResponse(apitest.Object{"state": "rejected", "reason": "     "})

	response.RequireFieldError("reason", "too_short")
}

func TestInvalidResponseLeavesTheRequestPending(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	otherSignaturePath, pdfPath := formtest.UploadPNG(t, f.otherMember, "Signature.png"), documenttest.UploadPDF(f.member).Path
	cases := []struct {
		input                       apitest.Object
		expectedField, expectedCode string
	}{
		{apitest.Object{"state": "pending"}, "state", "invalid"},
		{apitest.Object{"state": "authorized"}, "signaturePath", "required"},
		{apitest.Object{"state": "authorized", "signaturePath": otherSignaturePath}, "signaturePath", "invalid_file"},
		{apitest.Object{"state": "rejected"}, "reason", "too_short"},
		{apitest.Object{"state": "rejected", "reason": "ᐊᓂᔑᓈ"}, "reason", "too_short"},
		{apitest.Object{"state": "corrected", "correctionText": " "}, "correctionText", "required"},
		{apitest.Object{"state": "corrected", "correctionText": "Date", "correctionPath": pdfPath}, "correctionPath", "unsupported_file_type"},
	}

	for _, testCase := range cases {
		f.postResponse(testCase.input).RequireFieldError(testCase.expectedField, testCase.expectedCode)
	}

	assert.Equal(t, f.request, f.getRequest(f.member))
}

func TestOneOfTwoSimultaneousResponsesSucceeds(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	authorization := f.buildAuthorization()

	statuses := apitest.RunConcurrently(
		func() *apitest.Response { return f.postResponse(authorization) },
		func() *apitest.Response { return f.postResponse(rejection) },
	)

	assert.ElementsMatch(t, []int{http.StatusOK, http.StatusConflict}, statuses)
	assert.Len(t, f.GetInbox(f.admin).Items, 1)
}

func TestSecondResponseDoesNotChangeTheFirst(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	first := f.answerRequest(rejection)

	f.postResponse(f.buildAuthorization()).RequireError(http.StatusConflict, "document_already_answered")

	assert.Equal(t, first, f.getRequest(f.member))
}

func TestResendWithTheSameIdempotencyKeyReturnsTheFirstResult(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	client := f.member.WithHeader("Idempotency-Key", "entry-1")

	first := documenttest.Respond(client, f.request.ID, rejection)

	assert.Equal(t, first, documenttest.Respond(client, f.request.ID, rejection))
}

func TestDigestIsReproducibleFromTheStoredResponse(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	answered := f.answerRequest(f.buildCorrection())
	stored, err := f.App.Documents.GetOwn(t.Context(), f.member.User, f.request.ID)
	require.NoError(t, err)

	digest, err := stored.ComputeDigest()

	require.NoError(t, err)
	assert.Equal(t, &digest, answered.Sha256)
}

func TestResponseNotifiesTheAdmins(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.answerRequest(rejection)

	entries := f.GetInbox(f.admin).Items
	require.Len(t, entries, 1)
	assert.Equal(t, "Travel consent · Rejected", entries[0].Body)
	assert.Equal(t, "/admin"+f.requestPath, entries[0].Route)
}

func TestAnsweredRequestLeavesTheOpenList(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.answerRequest(rejection)

	assert.Empty(t, documenttest.ListRequests(f.member, "isOpen=true"))
	assert.Len(t, documenttest.ListRequests(f.member, "isOpen=false"), 1)
}
