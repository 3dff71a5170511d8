package httpapi

import (
	"context"

	"sheaf/server/internal/oapi/ginserver"
)

func (h *handler) ListBriefings(ctx context.Context, request ginserver.ListBriefingsRequestObject) (ginserver.ListBriefingsResponseObject, error) {
	list, err := h.Briefings.ListBriefings(ctx, getPrincipal(ctx), request.Params.Cursor)
	return ginserver.ListBriefings200JSONResponse(list), err
}

func (h *handler) GetBriefing(ctx context.Context, request ginserver.GetBriefingRequestObject) (ginserver.GetBriefingResponseObject, error) {
	briefing, err := h.Briefings.GetBriefing(ctx, getPrincipal(ctx), request.ID)
	return ginserver.GetBriefing200JSONResponse(briefing), err
}

func (h *handler) ListKeyDates(ctx context.Context, _ ginserver.ListKeyDatesRequestObject) (ginserver.ListKeyDatesResponseObject, error) {
	keyDates, err := h.Briefings.ListKeyDates(ctx, getPrincipal(ctx))
	return ginserver.ListKeyDates200JSONResponse{Items: keyDates}, err
}

func (h *handler) ListBriefingPublications(ctx context.Context, _ ginserver.ListBriefingPublicationsRequestObject) (ginserver.ListBriefingPublicationsResponseObject, error) {
	publications, err := h.Briefings.ListPublications(ctx)
	return ginserver.ListBriefingPublications200JSONResponse{Items: publications}, err
}

func (h *handler) PublishBriefing(ctx context.Context, request ginserver.PublishBriefingRequestObject) (ginserver.PublishBriefingResponseObject, error) {
	publication, err := h.Briefings.PublishBriefing(ctx, *request.Body, isDryRun(request.Params.DryRun))
	return ginserver.PublishBriefing200JSONResponse(publication), err
}

func (h *handler) WithdrawBriefing(ctx context.Context, request ginserver.WithdrawBriefingRequestObject) (ginserver.WithdrawBriefingResponseObject, error) {
	return ginserver.WithdrawBriefing204Response{}, h.Briefings.WithdrawBriefing(ctx, request.ID)
}
