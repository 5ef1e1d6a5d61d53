package integration

import (
	"maps"
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestNullIsAcceptedForAnOptionalFieldOfARecord(t *testing.T) {
	t.Parallel()
	s := newScenario(t)
	overridesByOperation := map[string]object{
		"createTicket":             {"imagePath": nil},
		"addTicketMessage":         {"imagePath": nil},
		"submitForm":               {"signaturePath": nil},
		"reviewSubmission":         {"status": "accepted", "adminComment": nil},
		"respondToDocumentRequest": {"state": "authorized", "reason": nil, "correctionText": nil, "correctionPath": nil},
		"createForm": {
			"fields": []any{object{"key": "notes", "label": "Notes", "type": "text", "options": nil, "maxLength": nil}},
		},
	}

	for operationID, overrides := range overridesByOperation {
		operation := findOperation(t, operationID)
		sender := s.signInAuthorizedSender(operation)
		input := s.buildValidRequest(operation, sender)
		maps.Copy(input.body.(object), overrides)

		result := s.send(sender, operation, input)

		assert.True(t, result.isSuccess(), "%s: %s", operationID, result.body)
	}
}
