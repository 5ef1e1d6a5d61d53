package integration

import (
	"net/http"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"

	"riverpost/server/internal/apitest"
)

func TestWriteSentToTwoReplicasSimultaneouslyCausesNoServerError(t *testing.T) {
	t.Parallel()
	s := newScenario(t)
	serverURLs := []string{s.URL, s.StartReplica().URL}

	for _, operation := range apitest.ListOperations(t, "/") {
		if operation.Method == http.MethodGet {
			continue
		}
		sender := s.signInAuthorizedSender(operation)
		input := s.buildValidRequest(operation, sender)

		var requests sync.WaitGroup
		for _, serverURL := range serverURLs {
			requests.Go(func() {
				result, err := sendRequest(t.Context(), serverURL, sender.Token, operation, input)
				assert.NoError(t, err)
				assert.Less(t, result.status, http.StatusInternalServerError, operation.String())
			})
		}
		requests.Wait()
	}
}
