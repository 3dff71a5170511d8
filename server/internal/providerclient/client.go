// Package providerclient configures the generated client for the provider API,
// and converts its responses to values and errors.
package providerclient

import (
	"context"
	"fmt"
	"net/http"
	"net/netip"
	"net/url"
	"time"

	"sheaf/server/internal/oapi/client"
)

const (
	// requestTimeout exceeds the server's limit of 5 minutes for a provider request.
	requestTimeout      = 6 * time.Minute
	maxRequestByteCount = 20 << 20
)

// Client calls the provider API with an API key.
type Client struct {
	*client.Client
}

// New returns a client for serverURL, which must use HTTPS unless its host is loopback.
func New(serverURL, apiKey string) (*Client, error) {
	if err := validateServerURL(serverURL); err != nil {
		return nil, err
	}
	httpClient := &http.Client{
		Timeout: requestTimeout,
		// net/http would repeat the key to a subdomain, to another port or over plain HTTP.
		CheckRedirect: func(*http.Request, []*http.Request) error { return http.ErrUseLastResponse },
	}
	generated, err := client.NewClient(serverURL, client.WithHTTPClient(httpClient),
		client.WithRequestEditorFn(func(_ context.Context, request *http.Request) error {
			if request.ContentLength > maxRequestByteCount {
				return fmt.Errorf("the request has %d bytes, and the server accepts %d MB; split the file",
					request.ContentLength, maxRequestByteCount>>20)
			}
			request.Header.Set("Authorization", "Bearer "+apiKey)
			return nil
		}))
	return &Client{generated}, err
}

func validateServerURL(serverURL string) error {
	parsed, err := url.Parse(serverURL)
	if err != nil || parsed.Hostname() == "" || (parsed.Scheme != "https" && parsed.Scheme != "http") {
		return fmt.Errorf("%q is not a URL such as https://sheaf.example.com", serverURL)
	}
	if parsed.Scheme == "http" && !isLoopbackHost(parsed.Hostname()) {
		return fmt.Errorf("%q would send the API key unencrypted; use https, since plain HTTP is allowed only on loopback", parsed.Redacted())
	}
	return nil
}

func isLoopbackHost(host string) bool {
	address, err := netip.ParseAddr(host)
	return host == "localhost" || (err == nil && address.IsLoopback())
}
