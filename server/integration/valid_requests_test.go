package integration

import (
	"cmp"

	"github.com/google/uuid"

	"riverpost/server/internal/apitest"
	"riverpost/server/internal/document/documenttest"
	"riverpost/server/internal/file/filetest"
	"riverpost/server/internal/user/usertest"
)

// validRequests builds a valid request by operationId. A builder creates a new record if the
// operation would make the scenario's own unusable.
var validRequests = map[string]func(s *scenario, sender *apitest.Client) request{
	// Accounts and the installation.
	"getLiveness":     buildEmptyRequest,
	"getReadiness":    buildEmptyRequest,
	"getCommunity":    buildEmptyRequest,
	"deleteSession":   buildEmptyRequest,
	"getMe":           buildEmptyRequest,
	"getAdminSummary": buildEmptyRequest,
	"sendSignInCode": func(*scenario, *apitest.Client) request {
		return request{body: object{"email": generateEmail()}}
	},
	"verifySignInCode": func(s *scenario, sender *apitest.Client) request {
		email := cmp.Or(sender.User.Email, generateEmail())
		return request{body: object{"email": email, "code": s.RequestSignInCode(email)}}
	},
	"updateMe": func(*scenario, *apitest.Client) request {
		return request{body: object{"displayName": personalText}}
	},
	"updateCommunity": func(*scenario, *apitest.Client) request {
		return request{body: object{"name": "Test Nation"}}
	},

	// Posts.
	"getFeed":        buildEmptyRequest,
	"listLikedItems": buildEmptyRequest,
	"listAdminItems": buildEmptyRequest,
	"getItem":        buildEmergencyRequest,
	"likeItem":       buildEmergencyRequest,
	"unlikeItem":     buildEmergencyRequest,
	"getAdminItem":   buildEmergencyRequest,
	"listItems": func(s *scenario, _ *apitest.Client) request {
		return request{parameters: parameters{"ids": s.emergencyID.String()}}
	},
	"getRecipientCount": func(s *scenario, _ *apitest.Client) request {
		return request{parameters: parameters{"audience": "groups", "groupIds": s.group.ID.String()}}
	},
	"createItem": func(s *scenario, _ *apitest.Client) request {
		return request{body: s.buildItemInput()}
	},
	"updateItem": func(s *scenario, _ *apitest.Client) request {
		return newRecordRequest(s.createItem("published")).withBody(s.buildItemInput())
	},
	"deleteItem": func(s *scenario, _ *apitest.Client) request {
		return newRecordRequest(s.createItem("draft"))
	},
	"archiveItem": func(s *scenario, _ *apitest.Client) request {
		return newRecordRequest(s.createItem("published"))
	},
	"restoreItem": func(s *scenario, _ *apitest.Client) request {
		return newRecordRequest(s.createArchivedItem())
	},

	// Emergencies.
	"listEmergencies": buildEmptyRequest,
	"getOwnCheckIn":   buildEmergencyRequest,
	"getEmergency":    buildEmergencyRequest,
	"listRespondents": buildEmergencyRequest,
	"exportCheckIns":  buildEmergencyRequest,
	"answerCheckIn":   buildCheckInRequest,
	"recordCheckIn":   buildCheckInRequest,
	"postEmergencyUpdate": func(s *scenario, _ *apitest.Client) request {
		return newRecordRequest(s.createEmergency()).withBody(object{"kind": "extension", "expiresAt": s.formatFutureTime(7)})
	},
	"sendCheckInReminder": func(s *scenario, _ *apitest.Client) request {
		return newRecordRequest(s.createEmergency())
	},

	// Files.
	"downloadFile":    buildFileRequest,
	"getFileMetadata": buildFileRequest,
	"uploadFile": func(s *scenario, _ *apitest.Client) request {
		return request{body: upload{fileName: personalText + ".png", content: filetest.CreatePNG(s.t, 40, 20)}}
	},

	// Notifications.
	"listNotifications": buildEmptyRequest,
	"listRecentPushes":  buildDeviceRequest,
	"openEventStream":   buildDeviceRequest,
	"openWebSocket": func(s *scenario, sender *apitest.Client) request {
		return request{parameters: parameters{"Sec-WebSocket-Protocol": "riverpost.v1, " + s.RegisterDevice(sender)}}
	},
	"registerDevice": func(*scenario, *apitest.Client) request {
		return request{body: object{"platform": "ios", "topics": []any{"news"}}}
	},
	"unregisterDevice": func(s *scenario, _ *apitest.Client) request {
		return request{body: object{"token": s.RegisterDevice(s.owner)}}
	},
	"markNotificationsRead": func(*scenario, *apitest.Client) request {
		return request{body: object{}}
	},

	// Forms and submissions.
	"listForms":                buildEmptyRequest,
	"listAdminForms":           buildEmptyRequest,
	"listSubmissions":          buildEmptyRequest,
	"listSubmissionsForReview": buildEmptyRequest,
	"exportSubmissions":        buildEmptyRequest,
	"getForm":                  buildFormRequest,
	"getFormAvailability":      buildFormRequest,
	"getAdminForm":             buildFormRequest,
	"getSubmission":            buildSubmissionRequest,
	"getSubmissionRecord":      buildSubmissionRequest,
	"getSubmissionForReview":   buildSubmissionRequest,
	"createForm": func(s *scenario, _ *apitest.Client) request {
		return request{body: s.buildFormInput()}
	},
	"updateForm": func(s *scenario, _ *apitest.Client) request {
		return newRecordRequest(s.createForm()).withBody(s.buildFormInput())
	},
	"saveDraft": func(s *scenario, _ *apitest.Client) request {
		return newRecordRequest(s.createDraft()).withBody(s.buildDraftInput())
	},
	"deleteDraft": func(s *scenario, _ *apitest.Client) request {
		return newRecordRequest(s.createDraft())
	},
	"submitForm": func(s *scenario, _ *apitest.Client) request {
		return newRecordRequest(s.createDraft()).withBody(s.buildSubmitInput())
	},
	"reviewSubmission": func(s *scenario, _ *apitest.Client) request {
		return newRecordRequest(s.createSubmission()).withBody(object{"status": "returned", "adminComment": personalText})
	},

	// Documents.
	"listDocumentRequests":       buildEmptyRequest,
	"listSentDocuments":          buildEmptyRequest,
	"getDocumentRequest":         buildDocumentResponseRequest,
	"getDocumentResponseRecord":  buildDocumentResponseRequest,
	"getAnsweredDocumentRequest": buildDocumentResponseRequest,
	"getSentDocument":            buildSentDocumentRequest,
	"listSentDocumentRequests":   buildSentDocumentRequest,
	"respondToDocumentRequest": func(s *scenario, _ *apitest.Client) request {
		return newRecordRequest(s.sendDocument().requestID).withBody(object{
			"state": "corrected", "correctionText": personalText, "signaturePath": s.ownerImagePath,
		})
	},
	"sendDocument": func(s *scenario, sender *apitest.Client) request {
		return request{body: object{
			"title": "Consent", "attachmentId": documenttest.UploadPDF(sender).ID, "userIds": []any{s.owner.User.ID},
		}}
	},
	"sendDocumentReminder": func(s *scenario, _ *apitest.Client) request {
		return newRecordRequest(s.sendDocument().id)
	},

	// Tickets and admin threads.
	"listTickets":      buildEmptyRequest,
	"listDeskTickets":  buildEmptyRequest,
	"listAdminThreads": buildEmptyRequest,
	"createTicket": func(*scenario, *apitest.Client) request {
		return request{body: object{"subject": personalText, "text": personalText}}
	},
	"getTicket": func(s *scenario, _ *apitest.Client) request {
		return newRecordRequest(s.ticketID)
	},
	"addTicketMessage": func(s *scenario, _ *apitest.Client) request {
		return newRecordRequest(s.ticketID).withBody(object{"text": personalText})
	},
	"markTicketRead": func(s *scenario, _ *apitest.Client) request {
		return newRecordRequest(s.ticketID).withBody(object{"version": 1})
	},
	"closeTicket": func(s *scenario, _ *apitest.Client) request {
		return newRecordRequest(s.createTicket())
	},
	"createAdminThread": func(s *scenario, _ *apitest.Client) request {
		return request{body: object{"subject": personalText, "text": personalText, "memberAdminIds": []any{s.threadAuthor.User.ID}}}
	},
	"getAdminThread": func(s *scenario, _ *apitest.Client) request {
		return newRecordRequest(s.threadID)
	},
	"addAdminMessage": func(s *scenario, _ *apitest.Client) request {
		return newRecordRequest(s.threadID).withBody(object{"text": personalText})
	},
	"markAdminThreadRead": func(s *scenario, _ *apitest.Client) request {
		return newRecordRequest(s.threadID).withBody(object{"version": 1})
	},
	"decideApproval": func(s *scenario, _ *apitest.Client) request {
		return newRecordRequest(s.threadID).withParameter("messageId", s.requestApproval().String()).
			withBody(object{"approval": "approved", "note": personalText})
	},

	// Users, groups and personal data.
	"listUsers":               buildEmptyRequest,
	"listGroups":              buildEmptyRequest,
	"listAuditEvents":         buildEmptyRequest,
	"listDeletionRequests":    buildEmptyRequest,
	"requestDeletion":         buildEmptyRequest,
	"withdrawDeletionRequest": buildEmptyRequest,
	"exportOwnData":           buildEmptyRequest,
	"getUser":                 buildOwnerRequest,
	"previewDeletion":         buildOwnerRequest,
	"exportUserData":          buildOwnerRequest,
	"deleteUser":              buildNewMemberRequest,
	"revokeUserSessions":      buildNewMemberRequest,
	"createUser": func(*scenario, *apitest.Client) request {
		return request{body: object{"email": generateEmail(), "displayName": personalText}}
	},
	"updateUser": func(s *scenario, _ *apitest.Client) request {
		return newRecordRequest(s.createMember()).withBody(object{"displayName": personalText})
	},
	"importRoster": func(*scenario, *apitest.Client) request {
		return request{body: upload{fileName: "roster.csv", content: []byte("email,name\n" + generateEmail() + "," + personalText)}}
	},
	"createGroup": func(*scenario, *apitest.Client) request {
		return request{body: object{"name": uuid.NewString()}}
	},
	"updateGroup": func(s *scenario, _ *apitest.Client) request {
		return newRecordRequest(s.createEmptyGroup()).withBody(object{"name": uuid.NewString()})
	},
	"deleteGroup": func(s *scenario, _ *apitest.Client) request {
		return newRecordRequest(s.createEmptyGroup())
	},
	"addGroupMembers": func(s *scenario, _ *apitest.Client) request {
		return newRecordRequest(s.createEmptyGroup()).withBody(object{"userIds": []any{s.createMember()}})
	},
	"removeGroupMember": func(s *scenario, _ *apitest.Client) request {
		member := usertest.CreateMember(s.t, s.DB, s.group)
		return newRecordRequest(s.group.ID).withParameter("userId", member.ID.String())
	},
}
