package record

import (
	"context"
	"encoding/base64"
	"fmt"
	"html/template"
	"io"

	"github.com/google/uuid"

	"riverpost/server/internal/file"
	"riverpost/server/internal/signature"
	"riverpost/server/internal/user"
)

var methodLabels = map[signature.Method]string{
	signature.MethodDrawn: "Drawn on the screen",
	signature.MethodTyped: "Typed name",
}

func buildPersonRow(label string, person user.User) row {
	if person.DisplayName == "" {
		return row{Label: label, Text: person.Email}
	}
	return row{Label: label, Text: person.DisplayName, Note: person.Email}
}

// formatAuthor returns "" for the nil name of a deleted account.
func formatAuthor(name *string) string {
	if name == nil {
		return ""
	}
	return "By " + *name
}

// buildFileRow names storedFile, and shows its thumbnail if it is an image.
func (b builder) buildFileRow(label string, storedFile file.File) (fileRow row, err error) {
	fileRow = row{Label: label, Text: storedFile.FileName, SHA256: storedFile.SHA256}
	if storedFile.MIME != file.MIMEPDF {
		fileRow.Image, err = b.encodeImage(storedFile, file.VariantThumbnail)
	}
	return fileRow, err
}

// buildSignatureRow says "Not signed" if signed is nil.
func (b builder) buildSignatureRow(ctx context.Context, label string, signed *signature.Signature) (row, error) {
	if signed == nil {
		return row{Label: label, Note: "Not signed"}, nil
	}
	filesByID, err := b.files.GetFiles(ctx, []uuid.UUID{signed.FileID})
	if err != nil {
		return row{}, err
	}
	image, err := b.encodeImage(filesByID[signed.FileID], file.VariantOriginal)
	return row{Label: label, Image: image, Text: "Signed " + b.formatTime(signed.SignedAt), Note: methodLabels[signed.Method]}, err
}

// encodeImage returns a data URL. It is safe to embed, because its media type was detected at upload.
func (b builder) encodeImage(image file.File, variant file.Variant) (template.URL, error) {
	content, err := b.files.OpenContent(image, variant)
	if err != nil {
		return "", err
	}
	defer content.Close()
	encoded, err := io.ReadAll(content)
	if err != nil {
		return "", fmt.Errorf("read file %s: %w", image.ID, err)
	}
	return template.URL("data:" + content.MIME + ";base64," + base64.StdEncoding.EncodeToString(encoded)), nil
}
