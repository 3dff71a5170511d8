package config_test

import (
	"maps"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sheaf/server/internal/config"
)

type environment = map[string]string

func loadWithOverrides(overrides environment) (config.Server, error) {
	variables := environment{
		"DATABASE_URL":    "postgres:///sheaf",
		"REDIS_URL":       "redis://127.0.0.1:6379",
		"JWT_SECRET":      strings.Repeat("s", 32),
		"MEDIA_DIRECTORY": "media",
		"SMTP_URL":        "smtp://mail.example.com",
		"MAIL_FROM":       "Sheaf <sheaf@example.com>",
	}
	maps.Copy(variables, overrides)
	return config.LoadServer(variables)
}

func TestDefaultListenAddressIsLoopback(t *testing.T) {
	server, err := loadWithOverrides(environment{"LISTEN_ADDRESS": ""})

	require.NoError(t, err)
	assert.Equal(t, "127.0.0.1:8080", server.ListenAddress)
}

func TestAllMissingVariablesAreReportedTogether(t *testing.T) {
	_, err := config.LoadServer(environment{})

	assert.EqualError(t, err, `invalid configuration:
DATABASE_URL: is required
REDIS_URL: is required
JWT_SECRET: is required
MEDIA_DIRECTORY: is required
SMTP_URL: is required
MAIL_FROM: is required`)
}

func TestInvalidVariableIsNamedWithoutItsSecret(t *testing.T) {
	const secret = "confidential"
	for name, value := range (environment{
		"DATABASE_URL":    "postgres://user:" + secret + "@localhost:port/sheaf",
		"REDIS_URL":       "redis://:" + secret + "@localhost:port",
		"JWT_SECRET":      secret + strings.Repeat("s", 31-len(secret)),
		"SMTP_URL":        "smtp://user:" + secret + "@localhost:port",
		"LISTEN_ADDRESS":  "8080",
		"MEDIA_DIRECTORY": "config.go",
		"MAIL_FROM":       "sheaf",
		"PRIVACY_EMAIL":   "a@example.com, b@example.com",
		"TLS_CERT_FILE":   "certificate-without-key.pem",
		"TRUSTED_PROXIES": "10.0.0.0/8,proxy.example.com",
	}) {
		_, err := loadWithOverrides(environment{name: value})

		require.ErrorContains(t, err, name)
		assert.NotContains(t, err.Error(), secret)
	}
}

func TestUnreadableTLSFilesAreRefused(t *testing.T) {
	_, err := loadWithOverrides(environment{"TLS_CERT_FILE": "missing.crt", "TLS_KEY_FILE": "missing.key"})

	assert.ErrorContains(t, err, "missing.crt")
}

func TestPlainHTTPIsAcceptedOnLoopback(t *testing.T) {
	for _, address := range []string{"127.0.0.1:80", "[::1]:80", "localhost:80"} {
		_, err := loadWithOverrides(environment{"LISTEN_ADDRESS": address})

		assert.NoError(t, err)
	}
}

func TestPlainHTTPOffLoopbackRequiresTrustedProxies(t *testing.T) {
	for _, address := range []string{":80", "0.0.0.0:80", "[::]:80", "192.0.2.1:80", "api.example.com:80"} {
		_, errWithoutProxies := loadWithOverrides(environment{"LISTEN_ADDRESS": address, "TRUSTED_PROXIES": ""})
		_, errWithProxies := loadWithOverrides(environment{"LISTEN_ADDRESS": address, "TRUSTED_PROXIES": "10.0.0.0/8, 192.0.2.7"})

		assert.ErrorContains(t, errWithoutProxies, "plain HTTP")
		assert.NoError(t, errWithProxies)
	}
}

func TestLoadDatabaseRequiresOnlyDatabaseURL(t *testing.T) {
	_, err := config.LoadDatabase(environment{})

	assert.EqualError(t, err, "DATABASE_URL: is required")
}
