package api

import (
	"context"

	"riverpost/server/internal/database"
	"riverpost/server/internal/openapi"
)

// HealthHandler serves the checks of process supervisors and load balancers.
type HealthHandler struct {
	DB *database.DB
}

// GetLiveness handles GET /healthz.
func (HealthHandler) GetLiveness(
	context.Context, openapi.GetLivenessRequestObject,
) (openapi.GetLivenessResponseObject, error) {
	return openapi.GetLiveness200JSONResponse{Status: openapi.HealthStatusOk}, nil
}

// GetReadiness handles GET /readyz.
func (h HealthHandler) GetReadiness(
	ctx context.Context, _ openapi.GetReadinessRequestObject,
) (openapi.GetReadinessResponseObject, error) {
	if err := h.DB.Ping(ctx); err != nil {
		return nil, err
	}
	return openapi.GetReadiness200JSONResponse{Status: openapi.HealthStatusOk}, nil
}
