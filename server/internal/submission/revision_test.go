package submission_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"riverpost/server/internal/apitest"
	"riverpost/server/internal/file/filetest"
	"riverpost/server/internal/form"
	"riverpost/server/internal/form/formtest"
	"riverpost/server/internal/openapi"
	"riverpost/server/internal/signature"
	"riverpost/server/internal/submission"
)

var (
	signedForm   = apitest.Object{"requiresSignature": true}
	witnessField = form.Field{Key: "witness", Label: "Witness", Type: form.TypeSignature}
)

func withSignature(path string) apitest.Object {
	return apitest.Object{"signaturePath": path}
}

func TestSubmitWithoutTheRequiredSignatureIsRefused(t *testing.T) {
	t.Parallel()

	newFixture(t, signedForm).sendSubmit().RequireFieldError("signaturePath", "required")
}

func TestSignatureMustBeAPNG(t *testing.T) {
	t.Parallel()
	f := newFixture(t, signedForm)
	pdf := f.member.UploadFile("Signature.png", filetest.CreatePDF(1000))

	f.sendSubmit(withSignature(pdf.Path)).RequireFieldError("signaturePath", "unsupported_file_type")
}

func TestSignatureMustBeTheMembersOwnUpload(t *testing.T) {
	t.Parallel()
	f := newFixture(t, signedForm)

	response := f.sendSubmit(withSignature(formtest.UploadPNG(t, f.SignInMember(), "Signature.png")))

	response.RequireFieldError("signaturePath", "invalid_file")
}

func TestRevisionRecordsSigningTimeMethodAndReceiptTime(t *testing.T) {
	t.Parallel()
	f := newFixture(t, signedForm)
	path, signedAt := f.uploadImage(), f.Clock.Now().Add(-48*time.Hour)

	revision := f.submitForm(withSignature(path), apitest.Object{"signedAt": signedAt, "signatureMethod": "typed"}).Revisions[0]

	assert.Equal(t, &openapi.Signature{Path: path, SignedAt: signedAt, Method: "typed"}, revision.Signature)
	assert.Equal(t, f.Clock.Now(), revision.ReceivedAt)
}

func TestFutureSigningTimeBecomesTheReceiptTime(t *testing.T) {
	t.Parallel()
	f := newFixture(t, signedForm)

	submitted := f.submitForm(withSignature(f.uploadImage()), apitest.Object{"signedAt": f.Clock.Now().Add(time.Hour)})

	assert.Equal(t, f.Clock.Now(), submitted.Revisions[0].Signature.SignedAt)
}

func TestSignatureFieldRecordsAnAdditionalSigner(t *testing.T) {
	t.Parallel()
	f := newFixture(t, withFields(witnessField))
	path, signedAt := f.uploadImage(), f.Clock.Now().Add(-time.Hour)
	details := apitest.Object{"fieldSignatures": apitest.Object{"witness": apitest.Object{"signedAt": signedAt}}}

	revision := f.submitForm(withAnswer("witness", path), details).Revisions[0]

	assert.Equal(t, openapi.Signature{Path: path, SignedAt: signedAt, Method: "drawn"}, revision.FieldSignatures["witness"])
}

func TestResubmissionNeedsANewSignature(t *testing.T) {
	t.Parallel()
	f := newFixture(t, signedForm)
	firstSignature := withSignature(f.uploadImage())
	f.submitForm(firstSignature)
	f.setStatus(submission.StatusReturned)

	f.sendSubmit().RequireFieldError("signaturePath", "required")
	f.sendSubmit(firstSignature).RequireFieldError("signaturePath", "signature_reused")
}

func TestResubmissionKeepsTheEarlierSignedRevision(t *testing.T) {
	t.Parallel()
	f := newFixture(t, signedForm)
	first := f.submitForm(withNotes("Walker"), withSignature(f.uploadImage())).Revisions[0]
	f.setStatus(submission.StatusReturned)

	f.submitForm(withNotes("Wheelchair"), withSignature(f.uploadImage()))

	revisions := f.getForReview().Revisions
	require.Len(t, revisions, 2)
	assert.Equal(t, first, revisions[0])
	assert.Equal(t, "Wheelchair", revisions[1].Answers["notes"])
	f.reviewer.Get(first.Signature.Path).RequireStatus(http.StatusOK)
}

func TestDigestCanBeRecomputedFromTheStoredRevision(t *testing.T) {
	t.Parallel()
	f := newFixture(t, signedForm)
	f.submitForm(withAnswer("letter", f.uploadImage()), withSignature(f.uploadImage()))
	stored, err := f.App.Submissions.GetSubmitted(t.Context(), f.member.User, f.id)
	require.NoError(t, err)

	digest, err := stored.Revisions[0].ComputeDigest(stored.UserID, map[string]string{"letter": stored.Files[0].SHA256})

	require.NoError(t, err)
	assert.Equal(t, stored.Revisions[0].SHA256, digest)
}

func TestDigestCoversTheFormTextTheAnswersAndTheSignature(t *testing.T) {
	t.Parallel()
	revisions := []submission.Revision{
		{},
		{Form: form.Version{Content: form.Content{Description: "I consent."}}},
		{Answers: form.Answers{"notes": "Walker"}},
		{Signature: &signature.Signature{ImageSHA256: "ab"}},
	}
	digests := map[string]bool{}
	for _, revision := range revisions {
		digest, err := revision.ComputeDigest(uuid.Nil, nil)
		require.NoError(t, err)
		digests[digest] = true
	}

	assert.Len(t, digests, len(revisions))
}
