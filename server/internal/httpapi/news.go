package httpapi

import (
	"context"

	"sheaf/server/internal/oapi/ginserver"
)

func (h *handler) ListNews(ctx context.Context, request ginserver.ListNewsRequestObject) (ginserver.ListNewsResponseObject, error) {
	list, err := h.News.ListNews(ctx, getPrincipal(ctx), request.Params)
	return ginserver.ListNews200JSONResponse{NewsListResultJSONResponse: ginserver.NewsListResultJSONResponse(list)}, err
}

func (h *handler) ListAllNews(ctx context.Context, request ginserver.ListAllNewsRequestObject) (ginserver.ListAllNewsResponseObject, error) {
	list, err := h.News.ListAllNews(ctx, request.Params.Cursor)
	return ginserver.ListAllNews200JSONResponse{NewsListResultJSONResponse: ginserver.NewsListResultJSONResponse(list)}, err
}

func (h *handler) PublishNews(ctx context.Context, request ginserver.PublishNewsRequestObject) (ginserver.PublishNewsResponseObject, error) {
	list, err := h.News.PublishNews(ctx, *request.Body, isDryRun(request.Params.DryRun))
	return ginserver.PublishNews200JSONResponse{NewsListResultJSONResponse: ginserver.NewsListResultJSONResponse(list)}, err
}

func (h *handler) WithdrawNewsItem(ctx context.Context, request ginserver.WithdrawNewsItemRequestObject) (ginserver.WithdrawNewsItemResponseObject, error) {
	return ginserver.WithdrawNewsItem204Response{}, h.News.WithdrawItem(ctx, request.ID)
}
