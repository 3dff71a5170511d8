package main

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"os"
	"time"

	"github.com/spf13/cobra"
	"golang.org/x/sync/errgroup"
	"gorm.io/gorm"

	"sheaf/server/internal/account"
	"sheaf/server/internal/assistant/interpret"
	"sheaf/server/internal/config"
	"sheaf/server/internal/database"
	"sheaf/server/internal/httpapi"
	"sheaf/server/internal/jobs"
)

// There is no write timeout, because it would end the event streams.
const (
	readHeaderTimeout = 10 * time.Second
	readTimeout       = 5 * time.Minute
	idleTimeout       = 2 * time.Minute
	shutdownTimeout   = 20 * time.Second
	maxHeaderBytes    = 32 << 10
)

func newServeCommand(environment map[string]string) *cobra.Command {
	return &cobra.Command{
		Use:   "serve",
		Short: "Serve the API and run the background jobs",
		Long: `Serve the API and run the background jobs until SIGINT or SIGTERM.

Required environment variables:
  DATABASE_URL, REDIS_URL, JWT_SECRET, MEDIA_DIRECTORY, SMTP_URL, MAIL_FROM
Optional environment variables:
  LISTEN_ADDRESS, PRIVACY_EMAIL, TLS_CERT_FILE, TLS_KEY_FILE, TRUSTED_PROXIES`,
		Args: cobra.NoArgs,
		RunE: func(command *cobra.Command, _ []string) error {
			settings, err := config.LoadServer(environment)
			if err != nil {
				return err
			}
			if environment["GOGC"] == "" {
				go limitHeapGrowth(command.Context())
			}
			logger := slog.New(slog.NewJSONHandler(command.ErrOrStderr(), nil))
			slog.SetDefault(logger)
			jobs.RedirectRedisLog(logger)
			return withDatabase(settings.Database, func(db *gorm.DB) error {
				return runServer(command.Context(), settings, db, logger)
			})
		},
	}
}

func runServer(ctx context.Context, settings config.Server, db *gorm.DB, logger *slog.Logger) error {
	if err := database.RequireCurrentSchema(ctx, db); err != nil {
		return err
	}
	databaseIdentity, err := database.LoadIdentity(ctx, db)
	if err != nil {
		return fmt.Errorf("load database identity: %w", err)
	}
	if err := os.MkdirAll(settings.MediaDirectory, 0o750); err != nil {
		return fmt.Errorf("MEDIA_DIRECTORY: %w", err)
	}
	services, err := httpapi.NewServices(db, time.Now, httpapi.Settings{
		Account:        account.Settings{Secret: []byte(settings.JWTSecret), PrivacyEmail: settings.PrivacyEmail},
		MediaDirectory: settings.MediaDirectory,
	})
	if err != nil {
		return err
	}
	jobRunner := jobs.Runner{
		Redis:            *settings.Redis,
		DatabaseIdentity: databaseIdentity,
		Accounts:         services.Accounts,
		Notifications:    services.Notifications,
		Outbox:           services.Outbox,
		MailSender:       settings.MailSender,
		Logger:           logger,
	}

	go interpret.TrainModel()
	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error { return serveHTTP(ctx, settings, services, logger) })
	group.Go(func() error { return jobRunner.Run(ctx) })
	return group.Wait()
}

// serveHTTP serves until ctx is done, then waits for the requests in progress.
func serveHTTP(ctx context.Context, settings config.Server, services *httpapi.Services, logger *slog.Logger) error {
	router, err := httpapi.NewRouter(ctx, services, logger, settings.TrustedProxies)
	if err != nil {
		return err
	}
	listener, err := net.Listen("tcp", settings.ListenAddress)
	if err != nil {
		return fmt.Errorf("LISTEN_ADDRESS: %w", err)
	}
	server := &http.Server{
		Handler:           router,
		ReadHeaderTimeout: readHeaderTimeout,
		ReadTimeout:       readTimeout,
		IdleTimeout:       idleTimeout,
		MaxHeaderBytes:    maxHeaderBytes,
		ErrorLog:          slog.NewLogLogger(logger.Handler(), slog.LevelWarn),
	}
	serveResult := make(chan error, 1)
	go func() {
		if settings.IsTLSEnabled() {
			serveResult <- server.ServeTLS(listener, settings.TLSCertFile, settings.TLSKeyFile)
		} else {
			serveResult <- server.Serve(listener)
		}
	}()
	logger.Info("listening", "address", listener.Addr().String(), "tls", settings.IsTLSEnabled())

	select {
	case err := <-serveResult:
		return err
	case <-ctx.Done():
	}
	logger.Info("shutting down")
	shutdownCtx, cancel := context.WithTimeout(context.WithoutCancel(ctx), shutdownTimeout)
	defer cancel()
	if err := server.Shutdown(shutdownCtx); err != nil {
		return errors.Join(fmt.Errorf("requests did not finish within %s: %w", shutdownTimeout, err), server.Close())
	}
	return nil
}
