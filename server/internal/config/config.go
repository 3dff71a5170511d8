// Package config reads the server's settings from environment variables.
package config

import (
	"errors"
	"fmt"
	netmail "net/mail"
	"strings"

	"github.com/caarlos0/env/v11"
	"github.com/redis/go-redis/v9"

	"sheaf/server/internal/mail"
)

// Database holds the only setting of the commands that do not serve.
type Database struct {
	DatabaseURL string `env:"DATABASE_URL"`
}

// Variables holds the unparsed settings of the serve command.
type Variables struct {
	Database
	RedisURL       string   `env:"REDIS_URL"`
	JWTSecret      string   `env:"JWT_SECRET"`
	ListenAddress  string   `env:"LISTEN_ADDRESS" envDefault:"127.0.0.1:8080"`
	MediaDirectory string   `env:"MEDIA_DIRECTORY"`
	SMTPURL        string   `env:"SMTP_URL"`
	MailFrom       string   `env:"MAIL_FROM"`
	PrivacyEmail   string   `env:"PRIVACY_EMAIL"`
	TLSCertFile    string   `env:"TLS_CERT_FILE"`
	TLSKeyFile     string   `env:"TLS_KEY_FILE"`
	TrustedProxies []string `env:"TRUSTED_PROXIES"`
}

// Server holds the validated settings of the serve command.
type Server struct {
	Variables
	Redis      *redis.Options
	MailSender mail.SMTPSender
}

// IsTLSEnabled reports whether the server terminates TLS itself.
func (v Variables) IsTLSEnabled() bool {
	return v.TLSCertFile != "" || v.TLSKeyFile != ""
}

// LoadDatabase reads the database setting from environment.
func LoadDatabase(environment map[string]string) (Database, error) {
	settings, err := env.ParseAsWithOptions[Database](env.Options{Environment: environment})
	if err != nil {
		return Database{}, err
	}
	return settings, checkRequired("DATABASE_URL", settings.DatabaseURL, validateDatabaseURL)
}

// LoadServer reads all settings from environment. Its error names every invalid
// variable and quotes no secret.
func LoadServer(environment map[string]string) (Server, error) {
	variables, err := env.ParseAsWithOptions[Variables](env.Options{Environment: environment})
	if err != nil {
		return Server{}, err
	}
	for index, proxy := range variables.TrustedProxies {
		variables.TrustedProxies[index] = strings.TrimSpace(proxy)
	}

	server := &Server{Variables: variables}
	err = errors.Join(
		checkRequired("DATABASE_URL", server.DatabaseURL, validateDatabaseURL),
		checkRequired("REDIS_URL", server.RedisURL, server.parseRedisURL),
		checkRequired("JWT_SECRET", server.JWTSecret, validateSecret),
		checkRequired("LISTEN_ADDRESS", server.ListenAddress, server.validateListenAddress),
		checkRequired("MEDIA_DIRECTORY", server.MediaDirectory, validateDirectory),
		checkRequired("SMTP_URL", server.SMTPURL, server.parseSMTPURL),
		checkRequired("MAIL_FROM", server.MailFrom, server.parseMailFrom),
		checkOptional("PRIVACY_EMAIL", server.PrivacyEmail, validateEmailAddress),
		server.validateTLSFiles(),
		server.validateTrustedProxies(),
	)
	if err != nil {
		return Server{}, fmt.Errorf("invalid configuration:\n%w", err)
	}
	return *server, nil
}

func (s *Server) parseRedisURL(redisURL string) (err error) {
	if s.Redis, err = redis.ParseURL(redisURL); err != nil {
		return errors.New("must have the format redis[s]://[user:password@]host[:port][/database]")
	}
	return nil
}

func (s *Server) parseSMTPURL(smtpURL string) (err error) {
	s.MailSender.Server, err = mail.ParseSMTPURL(smtpURL)
	return err
}

func (s *Server) parseMailFrom(text string) error {
	address, err := netmail.ParseAddress(text)
	if err != nil {
		return fmt.Errorf("%q must have the format name@example.com or Name <name@example.com>", text)
	}
	s.MailSender.From = *address
	return nil
}
