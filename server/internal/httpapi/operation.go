package httpapi

import (
	"net/http"
	"slices"
	"strings"
	"sync"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/gin-gonic/gin"

	"sheaf/server/internal/apperror"
	"sheaf/server/internal/oapi"
)

// The names of the contract's security schemes.
const (
	accessTokenScheme = "accessToken"
	apiKeyScheme      = "apiKey"
)

// operation holds what the middleware needs from the contract of one route.
type operation struct {
	// securityScheme is empty for a public route.
	securityScheme string
	parameters     openapi3.Parameters
	// bodySchema is nil unless the request has a JSON body.
	bodySchema *openapi3.Schema
	// isProviderWrite marks a provider route whose method is not GET.
	isProviderWrite bool
	// isSubscription marks an event stream that has no end of its own.
	isSubscription bool
}

type routeKey struct{ method, ginPath string }

type operationIndex map[routeKey]*operation

var loadOperations = sync.OnceValues(func() (operationIndex, error) {
	contract, err := oapi.GetSpec()
	if err != nil {
		return nil, err
	}
	ginPathReplacer := strings.NewReplacer("{", ":", "}", "")
	operations := operationIndex{}
	for path, pathItem := range contract.Paths.Map() {
		for method := range pathItem.Operations() {
			operations[routeKey{method, ginPathReplacer.Replace(path)}] = newOperation(contract, pathItem, method)
		}
	}
	return operations, nil
})

func newOperation(contract *openapi3.T, pathItem *openapi3.PathItem, method string) *operation {
	definition := pathItem.GetOperation(method)
	result := &operation{parameters: slices.Concat(pathItem.Parameters, definition.Parameters)}

	requirements := contract.Security
	if definition.Security != nil {
		requirements = *definition.Security
	}
	for _, requirement := range requirements {
		for scheme := range requirement {
			result.securityScheme = scheme
		}
	}
	result.isProviderWrite = result.securityScheme == apiKeyScheme && method != http.MethodGet

	if definition.RequestBody != nil {
		if mediaType := definition.RequestBody.Value.Content[gin.MIMEJSON]; mediaType != nil {
			result.bodySchema = mediaType.Schema.Value
		}
	}
	if success := definition.Responses.Status(http.StatusOK); success != nil {
		result.isSubscription = method == http.MethodGet && success.Value.Content["text/event-stream"] != nil
	}
	return result
}

func (index operationIndex) resolveOperation(c *gin.Context) error {
	matched, isFound := index[routeKey{c.Request.Method, c.FullPath()}]
	if !isFound {
		return apperror.NotFound("route")
	}
	c.Set(operationKey, matched)
	return nil
}
