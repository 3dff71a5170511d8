package httpapi

import (
	"context"

	"sheaf/server/internal/oapi/ginserver"
)

func (h *handler) GetCurrentUser(ctx context.Context, _ ginserver.GetCurrentUserRequestObject) (ginserver.GetCurrentUserResponseObject, error) {
	user, err := h.Accounts.GetUser(ctx, getPrincipal(ctx).UserID)
	return ginserver.GetCurrentUser200JSONResponse{UserResultJSONResponse: ginserver.UserResultJSONResponse(user)}, err
}

func (h *handler) RequestDeletion(ctx context.Context, _ ginserver.RequestDeletionRequestObject) (ginserver.RequestDeletionResponseObject, error) {
	user, err := h.Accounts.RequestDeletion(ctx, getPrincipal(ctx))
	return ginserver.RequestDeletion200JSONResponse{UserResultJSONResponse: ginserver.UserResultJSONResponse(user)}, err
}

func (h *handler) ListUsers(ctx context.Context, _ ginserver.ListUsersRequestObject) (ginserver.ListUsersResponseObject, error) {
	users, err := h.Accounts.ListUsers(ctx)
	return ginserver.ListUsers200JSONResponse{Items: users}, err
}

func (h *handler) CreateUser(ctx context.Context, request ginserver.CreateUserRequestObject) (ginserver.CreateUserResponseObject, error) {
	user, err := h.Accounts.CreateUser(ctx, *request.Body)
	return ginserver.CreateUser200JSONResponse{UserResultJSONResponse: ginserver.UserResultJSONResponse(user)}, err
}

func (h *handler) UpdateUser(ctx context.Context, request ginserver.UpdateUserRequestObject) (ginserver.UpdateUserResponseObject, error) {
	user, err := h.Accounts.UpdateUser(ctx, request.ID, *request.Body)
	return ginserver.UpdateUser200JSONResponse{UserResultJSONResponse: ginserver.UserResultJSONResponse(user)}, err
}

func (h *handler) EraseUser(ctx context.Context, request ginserver.EraseUserRequestObject) (ginserver.EraseUserResponseObject, error) {
	return ginserver.EraseUser204Response{}, h.Accounts.EraseUser(ctx, request.ID)
}
