package httpapi

import (
	"cmp"
	"compress/gzip"
	"context"
	"fmt"
	"mime"
	"net/http"
	"strconv"
	"strings"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/klauspost/compress/gzhttp"
)

const minCompressedBytes = 1024

type requestLimits struct {
	maxBodyBytes int64
	timeout      time.Duration
}

var (
	// The timeout is below the app's own, so that the app receives the 503.
	clientLimits   = requestLimits{maxBodyBytes: 64 << 10, timeout: 15 * time.Second}
	providerLimits = requestLimits{maxBodyBytes: 20 << 20, timeout: 5 * time.Minute}
)

func getLimits(c *gin.Context) requestLimits {
	if getOperation(c).securityScheme == apiKeyScheme {
		return providerLimits
	}
	return clientLimits
}

func setDefaultHeaders(c *gin.Context) {
	c.Header("Cache-Control", "no-store")
	c.Header("X-Content-Type-Options", "nosniff")
}

// limitDuration cancels a subscription when serverCtx is done, and any other
// request after its timeout.
func limitDuration(serverCtx context.Context) gin.HandlerFunc {
	return func(c *gin.Context) {
		var ctx context.Context
		var cancel context.CancelFunc
		if getOperation(c).isSubscription {
			ctx, cancel = context.WithCancel(c.Request.Context())
			unregister := context.AfterFunc(serverCtx, cancel)
			defer unregister()
		} else {
			ctx, cancel = context.WithTimeout(c.Request.Context(), getLimits(c).timeout)
		}
		defer cancel()
		c.Request = c.Request.WithContext(ctx)
		c.Next()
	}
}

// limitBodySize refuses an oversized Content-Length without reading the body.
func limitBodySize(c *gin.Context) error {
	maxBodyBytes := getLimits(c).maxBodyBytes
	if c.Request.ContentLength > maxBodyBytes {
		return &http.MaxBytesError{Limit: maxBodyBytes}
	}
	c.Request.Body = http.MaxBytesReader(c.Writer, c.Request.Body, maxBodyBytes)
	return nil
}

func (s *Services) authenticateRequest(c *gin.Context) error {
	switch getOperation(c).securityScheme {
	case accessTokenScheme:
		principal, err := s.Accounts.AuthenticateAccessToken(c.Request.Context(), getBearerToken(c))
		if err != nil {
			return err
		}
		c.Set(principalKey, principal)
	case apiKeyScheme:
		keyName, err := s.APIKeys.AuthenticateKey(c.Request.Context(), getBearerToken(c))
		if err != nil {
			return err
		}
		c.Set(apiKeyNameKey, keyName)
	}
	return nil
}

func getBearerToken(c *gin.Context) string {
	scheme, token, _ := strings.Cut(c.GetHeader("Authorization"), " ")
	if !strings.EqualFold(scheme, "Bearer") {
		return ""
	}
	return strings.TrimSpace(token)
}

// compressJSON leaves a response alone if its handler has set Content-Encoding.
func compressJSON(next http.Handler) (http.Handler, error) {
	wrapHandler, err := gzhttp.NewWrapper(
		gzhttp.ContentTypes([]string{gin.MIMEJSON}),
		gzhttp.MinSize(minCompressedBytes),
		gzhttp.CompressionLevel(gzip.BestSpeed),
		gzhttp.EnableZstd(false),
	)
	if err != nil {
		return nil, fmt.Errorf("configure compression: %w", err)
	}
	compressingHandler := wrapHandler(next)
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		// gin.Context.Stream needs http.CloseNotifier, which gzhttp hides if the client does not accept gzip.
		if r.URL.Path == "/assistant/ask" || r.URL.Path == "/notifications/stream" {
			next.ServeHTTP(w, r)
			return
		}
		compressingHandler.ServeHTTP(w, r)
	}), nil
}

// acceptsGzip reports whether Accept-Encoding lists gzip with a non-zero weight.
func acceptsGzip(c *gin.Context) bool {
	for entry := range strings.SplitSeq(c.GetHeader("Accept-Encoding"), ",") {
		encoding, parameters, err := mime.ParseMediaType(entry)
		if err == nil && encoding == "gzip" {
			weight, err := strconv.ParseFloat(cmp.Or(parameters["q"], "1"), 64)
			return err == nil && weight > 0
		}
	}
	return false
}
