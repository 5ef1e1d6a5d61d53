// Package signature validates signature images and computes the digest of what was signed.
package signature

import (
	"cmp"
	"context"
	"crypto/sha256"
	"encoding/hex"
	"encoding/json"
	"fmt"
	"time"

	"github.com/google/uuid"

	"riverpost/server/internal/clock"
	"riverpost/server/internal/file"
)

// Method is how the signer produced the image.
type Method string

// The methods. A typed name is for people who cannot draw.
const (
	MethodDrawn Method = "drawn"
	MethodTyped Method = "typed"
)

// Input is a signature as a request describes it. Every field is optional.
type Input struct {
	Path     *string
	SignedAt *time.Time
	Method   Method
}

// Signature is a validated Input.
type Signature struct {
	FileID      uuid.UUID `json:"fileId"`
	ImageSHA256 string    `json:"imageSha256"`
	// SignedAt comes from the signer's phone, which may have been offline for days since.
	SignedAt time.Time `json:"signedAt"`
	Method   Method    `json:"method"`
}

// Verifier converts an Input to a Signature.
type Verifier struct {
	files *file.Service
	clock clock.Clock
}

// NewVerifier returns a Verifier that looks images up in files.
func NewVerifier(files *file.Service, clk clock.Clock) Verifier {
	return Verifier{files: files, clock: clk}
}

// Verify checks that input.Path is a PNG that signerID uploaded, and reports an error under field.
// The result is nil if input.Path is nil. A missing or future SignedAt becomes the current time.
// Call it in the transaction that stores the reference to the file.
func (v Verifier) Verify(ctx context.Context, signerID uuid.UUID, field string, input Input) (*Signature, error) {
	if input.Path == nil {
		return nil, nil //nolint:nilnil // The caller decides whether a signature is required.
	}
	fileID, err := file.ParsePath(field, *input.Path)
	if err != nil {
		return nil, err
	}
	references := file.References{Field: field, FileIDs: []uuid.UUID{fileID}, AllowedTypes: []string{file.MIMEPNG}}
	images, err := v.files.ValidateReferences(ctx, signerID, references)
	if err != nil {
		return nil, err
	}

	signedAt := v.clock.Now()
	if input.SignedAt != nil && input.SignedAt.Unix() > 0 && input.SignedAt.Before(signedAt) {
		// PostgreSQL keeps microseconds, and a digest must be reproducible from the stored value.
		signedAt = input.SignedAt.UTC().Truncate(time.Microsecond)
	}
	return &Signature{
		FileID:      fileID,
		ImageSHA256: images[0].SHA256,
		SignedAt:    signedAt,
		Method:      cmp.Or(input.Method, MethodDrawn),
	}, nil
}

// ComputeDigest returns the hexadecimal SHA-256 of the JSON encoding of content. That encoding is
// deterministic, because struct fields keep their order and map keys are sorted.
func ComputeDigest(content any) (string, error) {
	encoded, err := json.Marshal(content)
	if err != nil {
		return "", fmt.Errorf("encode signed content: %w", err)
	}
	digest := sha256.Sum256(encoded)
	return hex.EncodeToString(digest[:]), nil
}
