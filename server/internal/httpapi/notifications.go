package httpapi

import (
	"context"
	"io"
	"net/http"
	"time"

	"github.com/gin-gonic/gin"

	"sheaf/server/internal/oapi"
	"sheaf/server/internal/oapi/ginserver"
)

// heartbeatInterval is a third of the app's idle timeout for streams.
const heartbeatInterval = 20 * time.Second

func (h *handler) RegisterDevice(ctx context.Context, request ginserver.RegisterDeviceRequestObject) (ginserver.RegisterDeviceResponseObject, error) {
	registration, err := h.Notifications.RegisterDevice(ctx, getPrincipal(ctx), *request.Body)
	return ginserver.RegisterDevice200JSONResponse(registration), err
}

func (h *handler) UnregisterDevice(ctx context.Context, _ ginserver.UnregisterDeviceRequestObject) (ginserver.UnregisterDeviceResponseObject, error) {
	return ginserver.UnregisterDevice204Response{}, h.Notifications.UnregisterDevice(ctx, getPrincipal(ctx))
}

func (h *handler) ListNotifications(ctx context.Context, request ginserver.ListNotificationsRequestObject) (ginserver.ListNotificationsResponseObject, error) {
	list, err := h.Notifications.ListNotifications(ctx, getPrincipal(ctx), request.Params.AfterID)
	return ginserver.ListNotifications200JSONResponse(list), err
}

func (h *handler) StreamNotifications(ctx context.Context, request ginserver.StreamNotificationsRequestObject) (ginserver.StreamNotificationsResponseObject, error) {
	batches, err := h.Notifications.Subscribe(ctx, getPrincipal(ctx), request.Params.AfterID)
	return notificationStreamResponse{getGinContext(ctx), batches}, err
}

type notificationStreamResponse struct {
	ginContext *gin.Context
	batches    <-chan []oapi.Notification
}

func (r notificationStreamResponse) VisitStreamNotificationsResponse(http.ResponseWriter) error {
	setEventStreamHeaders(r.ginContext)
	// The first heartbeat is immediate and flushes the headers.
	heartbeatTimer := time.NewTimer(0)
	defer heartbeatTimer.Stop()
	r.ginContext.Stream(func(w io.Writer) bool {
		select {
		case <-heartbeatTimer.C:
			heartbeatTimer.Reset(heartbeatInterval)
			_, err := io.WriteString(w, ": heartbeat\n\n")
			return err == nil
		case notifications, isOpen := <-r.batches:
			for _, notification := range notifications {
				r.ginContext.SSEvent("notification", notification)
			}
			return isOpen
		}
	})
	return nil
}
