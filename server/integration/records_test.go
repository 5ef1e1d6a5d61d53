package integration

import (
	"maps"
	"net/http"
	"time"

	"github.com/google/uuid"

	"riverpost/server/internal/apitest"
	"riverpost/server/internal/document/documenttest"
	"riverpost/server/internal/form/formtest"
	"riverpost/server/internal/item/itemtest"
	"riverpost/server/internal/user/usertest"
)

type sentDocument struct {
	id        uuid.UUID
	requestID uuid.UUID
}

func getCreatedID(response *apitest.Response) uuid.UUID {
	return apitest.Decode[struct{ ID uuid.UUID }](response, http.StatusCreated).ID
}

func generateEmail() string {
	return uuid.NewString() + "@example.org"
}

func (s *scenario) formatFutureTime(dayCount int) string {
	return s.Clock.Now().AddDate(0, 0, dayCount).Format(time.RFC3339)
}

func (s *scenario) createMember() uuid.UUID {
	return usertest.CreateMember(s.t, s.DB).ID
}

func (s *scenario) createEmptyGroup() uuid.UUID {
	return s.CreateGroup(uuid.NewString()).ID
}

func (s *scenario) createItem(status string) uuid.UUID {
	return itemtest.Create(s.admin, object{"status": status}).ID
}

func (s *scenario) createArchivedItem() uuid.UUID {
	return itemtest.Update(s.admin, s.createItem("published"), object{"status": "archived"}).ID
}

func (s *scenario) createEmergency() uuid.UUID {
	return itemtest.Create(s.admin, itemtest.AddressToGroups(s.group), object{"isEmergency": true, "checkInRequested": true}).ID
}

// buildItemInput describes an event that is also an emergency, so that the server uses most fields.
func (s *scenario) buildItemInput() object {
	return itemtest.BuildInput(itemtest.AddressToGroups(s.group), object{
		"category": "event", "eventStart": s.formatFutureTime(1), "isEmergency": true, "notify": true,
	})
}

// buildFormInput describes a form with a field of each type.
func (s *scenario) buildFormInput() object {
	input := formtest.NewInput(formtest.ChooseReviewers(s.admin))
	maps.Copy(input, itemtest.AddressToGroups(s.group))
	input["fields"] = []any{
		object{"key": "consent", "label": "Consent", "type": "checkbox"},
		object{"key": "details", "label": "Details", "type": "longtext"},
		object{"key": "amount", "label": "Amount", "type": "number"},
		object{"key": "date", "label": "Date", "type": "date"},
		object{"key": "vehicle", "label": "Vehicle", "type": "choice", "options": []string{"Car", "Ferry"}},
		object{"key": "meals", "label": "Meals", "type": "multichoice", "options": []string{"Lunch", "Dinner"}},
		object{"key": "letter", "label": "Letter", "type": "file"},
		object{"key": "witness", "label": "Witness", "type": "signature"},
		object{"key": "notes", "label": "Notes", "type": "text", "showIf": object{"key": "consent", "value": true}},
	}
	return input
}

func (s *scenario) createForm() uuid.UUID {
	return formtest.Create(s.admin, s.buildFormInput()).ID
}

func (s *scenario) buildDraftInput() object {
	return object{"formId": s.formID, "answers": object{
		"consent": true, "details": personalText, "amount": "12.5", "date": "2027-02-01", "vehicle": "Car",
		"meals": []any{"Lunch"}, "letter": s.ownerImagePath, "witness": s.ownerImagePath, "notes": personalText,
	}}
}

func (s *scenario) buildSubmitInput() object {
	input := s.buildDraftInput()
	input["signaturePath"] = s.ownerImagePath
	input["fieldSignatures"] = object{"witness": object{}}
	return input
}

func (s *scenario) createDraft() uuid.UUID {
	id := uuid.New()
	s.owner.Put("/submissions/"+id.String(), s.buildDraftInput()).RequireStatus(http.StatusOK)
	return id
}

func (s *scenario) createSubmission() uuid.UUID {
	id := uuid.New()
	formtest.SendSubmit(s.owner, id, s.buildSubmitInput()).RequireStatus(http.StatusOK)
	return id
}

func (s *scenario) sendDocument() sentDocument {
	id := documenttest.Send(s.admin, documenttest.ChooseRecipients(s.owner)).ID
	return sentDocument{id: id, requestID: documenttest.GetRequest(s.t, s.owner, id).ID}
}

func (s *scenario) createTicket() uuid.UUID {
	return getCreatedID(s.owner.Post("/tickets", object{"subject": personalText, "text": personalText}))
}

func (s *scenario) createThread() uuid.UUID {
	input := object{"subject": personalText, "text": personalText, "memberAdminIds": []any{s.admin.User.ID}}
	return getCreatedID(s.threadAuthor.Post("/admin/threads", input))
}

func (s *scenario) requestApproval() uuid.UUID {
	input := object{"text": personalText, "approval": "requested"}
	return getCreatedID(s.threadAuthor.Post("/admin/threads/"+s.threadID.String()+"/messages", input))
}
