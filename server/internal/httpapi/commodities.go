package httpapi

import (
	"context"

	"sheaf/server/internal/oapi/ginserver"
)

func (h *handler) ListCommodities(ctx context.Context, _ ginserver.ListCommoditiesRequestObject) (ginserver.ListCommoditiesResponseObject, error) {
	commodities, err := h.Market.ListCommodities(ctx, getPrincipal(ctx))
	list := ginserver.CommodityListResultJSONResponse{Items: commodities}
	return ginserver.ListCommodities200JSONResponse{CommodityListResultJSONResponse: list}, err
}

func (h *handler) ListAllCommodities(ctx context.Context, _ ginserver.ListAllCommoditiesRequestObject) (ginserver.ListAllCommoditiesResponseObject, error) {
	commodities, err := h.Market.ListAllCommodities(ctx)
	list := ginserver.CommodityListResultJSONResponse{Items: commodities}
	return ginserver.ListAllCommodities200JSONResponse{CommodityListResultJSONResponse: list}, err
}

func (h *handler) SaveCommodity(ctx context.Context, request ginserver.SaveCommodityRequestObject) (ginserver.SaveCommodityResponseObject, error) {
	commodity, err := h.Market.SaveCommodity(ctx, request.Code, *request.Body, isDryRun(request.Params.DryRun))
	return ginserver.SaveCommodity200JSONResponse(commodity), err
}

func (h *handler) ListPrices(ctx context.Context, request ginserver.ListPricesRequestObject) (ginserver.ListPricesResponseObject, error) {
	prices, err := h.Market.ListPrices(ctx, request.Code)
	return ginserver.ListPrices200JSONResponse{Items: prices}, err
}

func (h *handler) PublishPrices(ctx context.Context, request ginserver.PublishPricesRequestObject) (ginserver.PublishPricesResponseObject, error) {
	result, err := h.Market.PublishPrices(ctx, request.Code, *request.Body, isDryRun(request.Params.DryRun))
	return ginserver.PublishPrices200JSONResponse(result), err
}

func (h *handler) DeletePrices(ctx context.Context, request ginserver.DeletePricesRequestObject) (ginserver.DeletePricesResponseObject, error) {
	params := request.Params
	result, err := h.Market.DeletePrices(ctx, request.Code, params.From, params.To, isDryRun(params.DryRun))
	return ginserver.DeletePrices200JSONResponse(result), err
}
