package live

import (
	"riverpost/server/internal/notification"
	"riverpost/server/internal/push"
)

var (
	connectedFrame = []byte(`{"type":"connected"}`)
	heartbeatFrame = []byte(`{"type":"heartbeat"}`)
)

// Frame is one JSON message from the server. The schema LiveFrame in openapi.yaml describes it.
type Frame struct {
	Type      string                  `json:"type"`
	Push      *push.Payload           `json:"push,omitempty"`
	Resources []notification.Resource `json:"resources,omitempty"`
}
