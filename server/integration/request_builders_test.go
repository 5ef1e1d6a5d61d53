package integration

import (
	"path"

	"github.com/google/uuid"

	"riverpost/server/internal/apitest"
)

func newRecordRequest(id uuid.UUID) request {
	return request{parameters: parameters{"id": id.String()}}
}

func buildEmptyRequest(*scenario, *apitest.Client) request {
	return request{}
}

func buildOwnerRequest(s *scenario, _ *apitest.Client) request {
	return newRecordRequest(s.owner.User.ID)
}

func buildNewMemberRequest(s *scenario, _ *apitest.Client) request {
	return newRecordRequest(s.createMember())
}

func buildEmergencyRequest(s *scenario, _ *apitest.Client) request {
	return newRecordRequest(s.emergencyID)
}

func buildCheckInRequest(s *scenario, _ *apitest.Client) request {
	return newRecordRequest(s.emergencyID).withParameter("userId", s.owner.User.ID.String()).
		withBody(object{"status": "need_help", "note": personalText})
}

func buildFileRequest(s *scenario, _ *apitest.Client) request {
	return request{parameters: parameters{"id": path.Base(s.ownerImagePath)}}
}

func buildDeviceRequest(s *scenario, sender *apitest.Client) request {
	return request{parameters: parameters{"Device-Token": s.RegisterDevice(sender)}}
}

func buildFormRequest(s *scenario, _ *apitest.Client) request {
	return newRecordRequest(s.formID)
}

func buildSubmissionRequest(s *scenario, _ *apitest.Client) request {
	return newRecordRequest(s.submissionID)
}

func buildSentDocumentRequest(s *scenario, _ *apitest.Client) request {
	return newRecordRequest(s.document.id)
}

func buildDocumentResponseRequest(s *scenario, _ *apitest.Client) request {
	return newRecordRequest(s.document.requestID)
}
