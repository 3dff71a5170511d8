package httpapi

import (
	"context"

	"sheaf/server/internal/oapi/ginserver"
)

func (h *handler) ListBudgets(ctx context.Context, _ ginserver.ListBudgetsRequestObject) (ginserver.ListBudgetsResponseObject, error) {
	budgets, err := h.Market.ListBudgets(ctx, getPrincipal(ctx))
	return ginserver.ListBudgets200JSONResponse{Items: budgets}, err
}

func (h *handler) SaveBudget(ctx context.Context, request ginserver.SaveBudgetRequestObject) (ginserver.SaveBudgetResponseObject, error) {
	budget, err := h.Market.SaveBudget(ctx, getPrincipal(ctx), request.CommodityCode, request.Body.Price)
	return ginserver.SaveBudget200JSONResponse(budget), err
}

func (h *handler) DeleteBudget(ctx context.Context, request ginserver.DeleteBudgetRequestObject) (ginserver.DeleteBudgetResponseObject, error) {
	return ginserver.DeleteBudget204Response{}, h.Market.DeleteBudget(ctx, getPrincipal(ctx), request.CommodityCode)
}
