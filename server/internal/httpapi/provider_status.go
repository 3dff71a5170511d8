package httpapi

import (
	"context"

	"sheaf/server/internal/oapi/ginserver"
)

func (h *handler) GetProviderStatus(ctx context.Context, _ ginserver.GetProviderStatusRequestObject) (ginserver.GetProviderStatusResponseObject, error) {
	var status ginserver.GetProviderStatus200JSONResponse
	var err error
	if status.OverdueForecasts, err = h.Market.ListOverdueForecasts(ctx); err != nil {
		return nil, err
	}
	if status.DeletionRequests, err = h.Accounts.ListDeletionRequests(ctx); err != nil {
		return nil, err
	}
	status.FailedJobs, err = h.Outbox.ListFailedJobs(ctx)
	return status, err
}
