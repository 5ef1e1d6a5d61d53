package document

import (
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm/clause"

	"riverpost/server/internal/apperror"
	"riverpost/server/internal/file"
	"riverpost/server/internal/signature"
	"riverpost/server/internal/text"
	"riverpost/server/internal/user"
)

const minReasonLength = 5

// ResponseInput is a recipient's answer.
type ResponseInput struct {
	State State
	// Reason is ignored unless State is StateRejected.
	Reason string
	// CorrectionText and CorrectionPath are ignored unless State is StateCorrected.
	CorrectionText string
	CorrectionPath *string
	// Signature is optional unless State is StateAuthorized.
	Signature signature.Input
}

// RespondToRequest stores input as the response to actor's request with id, and notifies the admins.
// An overdue request accepts a response too.
func (s *Service) RespondToRequest(ctx context.Context, actor user.User, id uuid.UUID, input ResponseInput) (Request, error) {
	err := s.DB.RunInTransaction(ctx, func(ctx context.Context) error {
		request, err := s.GetOwn(ctx, actor, id)
		if err != nil {
			return err
		}
		if !request.IsOpen() {
			return getConflictError(request)
		}
		if err := s.applyResponse(ctx, &request, input); err != nil {
			return err
		}
		if err := s.storeResponse(ctx, request); err != nil {
			return err
		}
		return s.notifyAdmins(ctx, request)
	})
	if err != nil {
		return Request{}, err
	}
	return s.GetOwn(ctx, actor, id)
}

// storeResponse is one conditional update, so the loser of a race matches no row.
func (s *Service) storeResponse(ctx context.Context, answered Request) error {
	update := s.DB.Session(ctx).Omit(clause.Associations).Where(openCondition).Updates(&answered)
	if update.Error != nil {
		return fmt.Errorf("store response to document request %s: %w", answered.ID, update.Error)
	}
	if update.RowsAffected > 0 {
		return nil
	}
	current, err := s.GetOwn(ctx, answered.Recipient, answered.ID)
	if err != nil {
		return err
	}
	return getConflictError(current)
}

// getConflictError returns the reason why closed, which is not open, accepts no response.
func getConflictError(closed Request) error {
	if closed.State == StatePending {
		return ErrReplaced
	}
	return ErrAlreadyAnswered
}

// applyResponse validates input, and sets the response fields of request.
func (s *Service) applyResponse(ctx context.Context, request *Request, input ResponseInput) (err error) {
	switch input.State {
	case StateAuthorized:
		err = requireSignature(input.Signature)
	case StateRejected:
		request.Reason, err = parseReason(input.Reason)
	case StateCorrected:
		err = s.applyCorrection(ctx, request, input)
	default:
		err = apperror.InvalidField("state", "invalid", "state %q is not a response", input.State)
	}
	if err != nil {
		return err
	}

	if request.Signature, err = s.Signatures.Verify(ctx, request.RecipientUserID, "signaturePath", input.Signature); err != nil {
		return err
	}
	if request.Signature != nil {
		request.SignatureFileID = &request.Signature.FileID
	}
	request.State, request.RespondedAt = input.State, new(s.Clock.Now())
	digest, err := request.ComputeDigest()
	request.SHA256 = &digest
	return err
}

func requireSignature(input signature.Input) error {
	if input.Path == nil {
		return apperror.InvalidField("signaturePath", "required", "state %q requires a signature", StateAuthorized)
	}
	return nil
}

func parseReason(value string) (*string, error) {
	reason := strings.TrimSpace(value)
	if length := text.CountCharacters(reason); length < minReasonLength {
		return nil, apperror.InvalidField("reason", "too_short", "trimmed length %d is below minimum %d", length, minReasonLength)
	}
	return &reason, nil
}

func (s *Service) applyCorrection(ctx context.Context, request *Request, input ResponseInput) error {
	correctionText, err := text.RequireNonBlank("correctionText", input.CorrectionText)
	if err != nil {
		return err
	}
	request.CorrectionText = &correctionText
	photoID, err := s.Files.ValidateOptionalPath(ctx, request.RecipientUserID, "correctionPath", input.CorrectionPath, file.ImageTypes)
	if err != nil || photoID == nil {
		return err
	}
	photo, err := s.Files.GetReadableFile(ctx, request.Recipient, *photoID)
	request.CorrectionFileID, request.CorrectionFile = photoID, &photo
	return err
}
