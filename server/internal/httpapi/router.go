// Package httpapi serves the API that api/openapi.yaml defines.
package httpapi

import (
	"context"
	"fmt"
	"log/slog"
	"net/http"

	"github.com/gin-gonic/gin"

	"sheaf/server/internal/apperror"
	"sheaf/server/internal/oapi"
	"sheaf/server/internal/oapi/ginserver"
)

func init() {
	gin.SetMode(gin.ReleaseMode)
	// The contract validates requests; the models have no binding tags.
	gin.DisableBindValidation()
}

// handler implements the generated server interface.
type handler struct {
	*Services
}

// NewRouter returns the HTTP handler of the API. Its open-ended event streams
// close when ctx is done. Only trustedProxies may set X-Forwarded-For.
func NewRouter(ctx context.Context, services *Services, logger *slog.Logger, trustedProxies []string) (http.Handler, error) {
	operations, err := loadOperations()
	if err != nil {
		return nil, fmt.Errorf("load API contract: %w", err)
	}
	router := gin.New()
	router.ContextWithFallback = true
	router.RedirectTrailingSlash = false
	router.RemoteIPHeaders = []string{"X-Forwarded-For"}
	if err := router.SetTrustedProxies(trustedProxies); err != nil {
		return nil, fmt.Errorf("set trusted proxies: %w", err)
	}

	router.Use(
		logRequests(logger),
		setDefaultHeaders,
		abortOnError(operations.resolveOperation),
		gin.CustomRecoveryWithWriter(nil, abortWithPanic),
		limitDuration(ctx),
		abortOnError(limitBodySize),
		abortOnError(services.authenticateRequest),
		abortOnError(validateRequest),
	)
	strictHandler := ginserver.NewStrictHandlerWithOptions(
		&handler{Services: services},
		[]ginserver.StrictMiddlewareFunc{copyGinContext},
		ginserver.StrictGinServerOptions{
			RequestErrorHandlerFunc:  abortWithBindingError,
			HandlerErrorFunc:         abortWithError,
			ResponseErrorHandlerFunc: abortWithError,
		})
	ginserver.RegisterHandlersWithOptions(router, strictHandler, ginserver.GinServerOptions{
		ErrorHandler: func(c *gin.Context, err error, _ int) { abortWithBindingError(c, err) },
	})
	return compressJSON(router)
}

// abortOnError adapts a request check to a middleware.
func abortOnError(check func(c *gin.Context) error) gin.HandlerFunc {
	return func(c *gin.Context) {
		if err := check(c); err != nil {
			abortWithError(c, err)
		}
	}
}

// abortWithBindingError hides the error text, which names Go types.
func abortWithBindingError(c *gin.Context, _ error) {
	abortWithError(c, apperror.New(oapi.ErrorCodeInvalidRequest, "the parameters, Content-Type or body cannot be parsed"))
}
