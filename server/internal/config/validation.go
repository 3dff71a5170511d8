package config

import (
	"crypto/tls"
	"errors"
	"fmt"
	"net"
	"os"

	"github.com/jackc/pgx/v5"

	"sheaf/server/internal/mail"
)

const minSecretBytes = 32

func checkRequired(name, value string, check func(value string) error) error {
	if value == "" {
		return fmt.Errorf("%s: is required", name)
	}
	return checkOptional(name, value, check)
}

func checkOptional(name, value string, check func(value string) error) error {
	if value == "" {
		return nil
	}
	if err := check(value); err != nil {
		return fmt.Errorf("%s: %w", name, err)
	}
	return nil
}

func validateDatabaseURL(databaseURL string) error {
	// The text of a pgx parse error has the password redacted.
	_, err := pgx.ParseConfig(databaseURL)
	return err
}

func validateSecret(secret string) error {
	if len(secret) < minSecretBytes {
		return fmt.Errorf("must have at least %d bytes, got %d", minSecretBytes, len(secret))
	}
	return nil
}

// validateDirectory accepts a missing path, which the serve command creates.
func validateDirectory(path string) error {
	if info, err := os.Stat(path); err == nil && !info.IsDir() {
		return fmt.Errorf("%q is not a directory", path)
	}
	return nil
}

func validateEmailAddress(text string) error {
	if !mail.IsAddress(text) {
		return fmt.Errorf("%q must have the format name@example.com", text)
	}
	return nil
}

func (v Variables) validateListenAddress(address string) error {
	host, _, err := net.SplitHostPort(address)
	if err != nil {
		return fmt.Errorf("%q must have the format host:port", address)
	}
	isLoopback := host == "localhost" || net.ParseIP(host).IsLoopback()
	if !isLoopback && !v.IsTLSEnabled() && len(v.TrustedProxies) == 0 {
		return fmt.Errorf("%q would serve plain HTTP on a non-loopback address: "+
			"set TLS_CERT_FILE and TLS_KEY_FILE, or TRUSTED_PROXIES if a proxy terminates TLS", address)
	}
	return nil
}

func (v Variables) validateTLSFiles() error {
	if !v.IsTLSEnabled() {
		return nil
	}
	if v.TLSCertFile == "" || v.TLSKeyFile == "" {
		return errors.New("TLS_CERT_FILE, TLS_KEY_FILE: must be set together")
	}
	if _, err := tls.LoadX509KeyPair(v.TLSCertFile, v.TLSKeyFile); err != nil {
		return fmt.Errorf("TLS_CERT_FILE, TLS_KEY_FILE: %w", err)
	}
	return nil
}

func (v Variables) validateTrustedProxies() error {
	for _, proxy := range v.TrustedProxies {
		if _, _, err := net.ParseCIDR(proxy); err != nil && net.ParseIP(proxy) == nil {
			return fmt.Errorf("TRUSTED_PROXIES: %q is not an IP address or CIDR range", proxy)
		}
	}
	return nil
}
