package httpapi

import (
	"net/http/httptest"
	"strings"
	"testing"
	"testing/synctest"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sheaf/server/internal/oapi"
)

// closeNotifyingRecorder adds the method that gin.Context.Stream requires.
type closeNotifyingRecorder struct{ *httptest.ResponseRecorder }

func (closeNotifyingRecorder) CloseNotify() <-chan bool { return nil }

func TestNotificationStreamResponse_SendsHeartbeatAtStartAndEvery20Seconds(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		recorder := closeNotifyingRecorder{httptest.NewRecorder()}
		ginContext, _ := gin.CreateTestContext(recorder)
		batches := make(chan []oapi.Notification)
		time.AfterFunc(45*time.Second, func() { close(batches) })

		require.NoError(t, notificationStreamResponse{ginContext, batches}.VisitStreamNotificationsResponse(recorder))

		assert.Equal(t, strings.Repeat(": heartbeat\n\n", 3), recorder.Body.String())
	})
}
