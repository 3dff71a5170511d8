package httpapi

import (
	"context"

	"sheaf/server/internal/oapi/ginserver"
)

func (h *handler) Login(ctx context.Context, request ginserver.LoginRequestObject) (ginserver.LoginResponseObject, error) {
	session, err := h.Accounts.Login(ctx, *request.Body, getGinContext(ctx).ClientIP())
	return ginserver.Login200JSONResponse{SessionResultJSONResponse: ginserver.SessionResultJSONResponse(session)}, err
}

func (h *handler) RefreshSession(ctx context.Context, request ginserver.RefreshSessionRequestObject) (ginserver.RefreshSessionResponseObject, error) {
	session, err := h.Accounts.RefreshSession(ctx, request.Body.RefreshToken)
	return ginserver.RefreshSession200JSONResponse{SessionResultJSONResponse: ginserver.SessionResultJSONResponse(session)}, err
}

func (h *handler) Logout(ctx context.Context, _ ginserver.LogoutRequestObject) (ginserver.LogoutResponseObject, error) {
	return ginserver.Logout204Response{}, h.Accounts.Logout(ctx, getPrincipal(ctx))
}

func (h *handler) RequestPasswordReset(ctx context.Context, request ginserver.RequestPasswordResetRequestObject) (ginserver.RequestPasswordResetResponseObject, error) {
	err := h.Accounts.RequestPasswordReset(ctx, request.Body.Email, getGinContext(ctx).ClientIP())
	return ginserver.RequestPasswordReset202Response{}, err
}

func (h *handler) ConfirmPasswordReset(ctx context.Context, request ginserver.ConfirmPasswordResetRequestObject) (ginserver.ConfirmPasswordResetResponseObject, error) {
	return ginserver.ConfirmPasswordReset204Response{}, h.Accounts.ConfirmPasswordReset(ctx, *request.Body)
}
