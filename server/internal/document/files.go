package document

import (
	"context"

	"github.com/google/uuid"

	"riverpost/server/internal/user"
)

const fileReferenceQuery = `SELECT
	EXISTS (
		SELECT FROM documents JOIN document_requests ON document_requests.document_id = documents.id
		WHERE documents.attachment_id = @fileID AND @isReadable)
	OR EXISTS (
		SELECT FROM document_requests
		WHERE (signature_file_id = @fileID OR correction_file_id = @fileID) AND @isReadable)`

// CanReadFile is the file.ReaderCheck for a document's attachment, and for the signature and the
// photo of a response.
func (s *Service) CanReadFile(ctx context.Context, actor user.User, fileID uuid.UUID) (bool, error) {
	if actor.IsVisitor() {
		return false, nil
	}
	var isReferenced bool
	arguments := map[string]any{"fileID": fileID, "isReadable": buildReaderCondition(actor)}
	err := s.DB.Session(ctx).Raw(fileReferenceQuery, arguments).Scan(&isReferenced).Error
	return isReferenced, err
}
