package integration

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"riverpost/server/internal/apitest"
)

type mutationLister func(operation apitest.Operation, valid request) []mutation[request]

// assertNoServerError sends every mutation of the valid request of every operation. An accepted
// value must not cause a later failure either, so it then runs the jobs and every read operation.
func assertNoServerError(t *testing.T, listMutations mutationLister) {
	t.Helper()
	s := newScenario(t)

	requestCount := 0
	for _, operation := range apitest.ListOperations(t, "/") {
		requestCount += s.sendMutations(operation, listMutations)
	}
	t.Logf("sent %d mutated requests", requestCount)

	s.RunJobs()
	s.DrainOutbox()
	assert.Empty(t, s.listValues("SELECT queue FROM outbox_jobs"), "queues with a failed job")
	s.requireEveryReadSucceeds()
}

func (s *scenario) sendMutations(operation apitest.Operation, listMutations mutationLister) (requestCount int) {
	s.t.Helper()
	sender := s.signInAuthorizedSender(operation)
	valid := s.buildValidRequest(operation, sender)
	mutations := listMutations(operation, valid)

	for _, change := range mutations {
		result := s.send(sender, operation, change.apply(valid))
		assert.Less(s.t, result.status, http.StatusInternalServerError, "%s with %s", operation, change.description)
		if result.isSuccess() && operation.Method != http.MethodGet {
			valid = s.buildValidRequest(operation, sender)
		}
	}
	return len(mutations)
}

func TestMalformedParametersCauseNoServerError(t *testing.T) {
	t.Parallel()
	assertNoServerError(t, listParameterMutations)
}

// The mutations run in parallel shards, because together they are the longest test of the server.
func TestMalformedFieldsCauseNoServerError(t *testing.T) {
	t.Parallel()
	const shardCount = 4
	for shardIndex := range shardCount {
		t.Run(fmt.Sprint("shard ", shardIndex), func(t *testing.T) {
			t.Parallel()
			assertNoServerError(t, func(operation apitest.Operation, valid request) []mutation[request] {
				mutations := listFieldMutations(operation, valid)
				return mutations[len(mutations)*shardIndex/shardCount : len(mutations)*(shardIndex+1)/shardCount]
			})
		})
	}
}

func TestMalformedBodiesAndUploadsCauseNoServerError(t *testing.T) {
	t.Parallel()
	assertNoServerError(t, listEncodingMutations)
}
