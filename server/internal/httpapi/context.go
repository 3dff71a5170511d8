package httpapi

import (
	"context"

	"github.com/gin-gonic/gin"

	"sheaf/server/internal/account"
	"sheaf/server/internal/oapi/ginserver"
)

// The keys of the request-scoped values in the Gin context.
const (
	operationKey  = "sheaf.operation"
	principalKey  = "sheaf.principal"
	apiKeyNameKey = "sheaf.apiKeyName"
	ginContextKey = "sheaf.ginContext"
)

// copyGinContext passes handlers a copy of the Gin context. Gin reuses the
// original for later requests while goroutines of database/sql may still read it.
func copyGinContext(next ginserver.StrictHandlerFunc, _ string) ginserver.StrictHandlerFunc {
	return func(c *gin.Context, request any) (any, error) {
		contextCopy := c.Copy()
		contextCopy.Set(ginContextKey, c)
		return next(contextCopy, request)
	}
}

// getGinContext returns the Gin context that writes the response. Pass ctx, not
// the result, to services.
func getGinContext(ctx context.Context) *gin.Context {
	return ctx.Value(ginContextKey).(*gin.Context)
}

// getPrincipal returns the user of a route that requires an access token.
func getPrincipal(ctx context.Context) account.Principal {
	return ctx.Value(principalKey).(account.Principal)
}

func getOperation(c *gin.Context) *operation {
	return c.MustGet(operationKey).(*operation)
}

func isDryRun(parameter *bool) bool {
	return parameter != nil && *parameter
}
