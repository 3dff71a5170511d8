package httpapi

import (
	"context"

	"sheaf/server/internal/database"
	"sheaf/server/internal/oapi/ginserver"
)

func (h *handler) CheckLiveness(context.Context, ginserver.CheckLivenessRequestObject) (ginserver.CheckLivenessResponseObject, error) {
	return ginserver.CheckLiveness204Response{}, nil
}

func (h *handler) CheckReadiness(ctx context.Context, _ ginserver.CheckReadinessRequestObject) (ginserver.CheckReadinessResponseObject, error) {
	return ginserver.CheckReadiness204Response{}, database.Ping(ctx, h.db)
}
