package apitest

import "sync"

// RunConcurrently returns the response statuses of requests, in the order of requests.
func RunConcurrently(requests ...func() *Response) []int {
	statuses := make([]int, len(requests))
	var group sync.WaitGroup
	for index, request := range requests {
		group.Go(func() { statuses[index] = request().Status })
	}
	group.Wait()
	return statuses
}
