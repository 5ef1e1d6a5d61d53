package api

import (
	"cmp"
	"context"

	"github.com/gofiber/fiber/v2"

	"riverpost/server/internal/file"
	"riverpost/server/internal/openapi"
)

// FileHandler serves uploads and downloads.
type FileHandler struct {
	Files *file.Service
}

// UploadFile handles POST /files.
func (h FileHandler) UploadFile(ctx context.Context, _ openapi.UploadFileRequestObject) (openapi.UploadFileResponseObject, error) {
	part, err := openUpload(ctx)
	if err != nil {
		return nil, err
	}
	storedFile, err := h.Files.UploadFile(ctx, getActor(ctx).ID, decodeFileName(part.FileName()), part)
	if err != nil {
		return nil, err
	}
	return openapi.UploadFile201JSONResponse(toFileResponse(storedFile)), nil
}

// GetFileMetadata handles GET /files/{id}/metadata.
func (h FileHandler) GetFileMetadata(
	ctx context.Context, request openapi.GetFileMetadataRequestObject,
) (openapi.GetFileMetadataResponseObject, error) {
	storedFile, err := h.Files.GetReadableFile(ctx, getActor(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return openapi.GetFileMetadata200JSONResponse(toFileResponse(storedFile)), nil
}

// DownloadFile handles GET /files/{id}.
func (h FileHandler) DownloadFile(
	ctx context.Context, request openapi.DownloadFileRequestObject,
) (openapi.DownloadFileResponseObject, error) {
	storedFile, err := h.Files.GetReadableFile(ctx, getActor(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	variant := cmp.Or(file.Variant(getValue(request.Params.Variant)), file.VariantOriginal)
	content, err := h.Files.OpenContent(storedFile, variant)
	if err != nil {
		return nil, err
	}
	return streamResponse{
		ContentType: content.MIME,
		FileName:    content.FileName,
		// The app keeps its own copy for each user, which sign-out removes.
		Headers: map[string]string{fiber.HeaderCacheControl: "no-store"},
		Body:    content,
		Size:    content.SizeBytes,
	}, nil
}

func (r streamResponse) VisitDownloadFileResponse(c *fiber.Ctx) error { return r.send(c) }

func toFileResponse(storedFile file.File) openapi.File {
	return openapi.File{
		ID:        storedFile.ID,
		Path:      storedFile.Path(),
		MIME:      storedFile.MIME,
		SizeBytes: storedFile.SizeBytes,
		FileName:  storedFile.FileName,
	}
}
