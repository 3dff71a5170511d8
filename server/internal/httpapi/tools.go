package httpapi

import (
	"context"

	"sheaf/server/internal/oapi/ginserver"
)

func (h *handler) ComputeReaction(ctx context.Context, request ginserver.ComputeReactionRequestObject) (ginserver.ComputeReactionResponseObject, error) {
	result, err := h.Market.ComputeReaction(ctx, getPrincipal(ctx), *request.Body)
	return ginserver.ComputeReaction200JSONResponse(result), err
}

func (h *handler) ComputeSeasonal(ctx context.Context, request ginserver.ComputeSeasonalRequestObject) (ginserver.ComputeSeasonalResponseObject, error) {
	result, err := h.Market.ComputeSeasonal(ctx, getPrincipal(ctx), *request.Body)
	return ginserver.ComputeSeasonal200JSONResponse(result), err
}
