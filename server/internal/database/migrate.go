package database

import (
	"context"
	"errors"
	"fmt"

	"github.com/jackc/pgx/v5"
	"github.com/pressly/goose/v3"
	"github.com/pressly/goose/v3/lock"
	"gorm.io/gorm"

	"sheaf/server/migrations"
)

const (
	maintenanceDatabaseName = "postgres"
	lockRetrySeconds        = 1
	maxLockRetryCount       = 300
)

// CreateIfMissing creates the database that databaseURL names.
func CreateIfMissing(ctx context.Context, databaseURL string) error {
	connectionConfig, err := parseURL(databaseURL)
	if err != nil {
		return err
	}
	databaseName := connectionConfig.Database
	if databaseName == "" {
		return errors.New("the database URL has no database name")
	}
	connectionConfig.Database = maintenanceDatabaseName
	connection, err := pgx.ConnectConfig(ctx, connectionConfig)
	if err != nil {
		return err
	}
	defer connection.Close(ctx)

	var exists bool
	const existsQuery = "SELECT EXISTS (SELECT FROM pg_database WHERE datname = $1)"
	if err := connection.QueryRow(ctx, existsQuery, databaseName).Scan(&exists); err != nil {
		return err
	}
	if exists {
		return nil
	}
	_, err = connection.Exec(ctx,
		"CREATE DATABASE "+pgx.Identifier{databaseName}.Sanitize()+" TEMPLATE template0 ENCODING 'UTF8'")
	return err
}

// Migrate applies the pending migrations and returns their count. An advisory
// lock serializes concurrent calls.
func Migrate(ctx context.Context, db *gorm.DB) (int, error) {
	provider, err := newMigrationProvider(db)
	if err != nil {
		return 0, err
	}
	results, err := provider.Up(ctx)
	return len(results), err
}

// RequireCurrentSchema returns an error if a migration is pending.
func RequireCurrentSchema(ctx context.Context, db *gorm.DB) error {
	provider, err := newMigrationProvider(db)
	if err != nil {
		return err
	}
	currentVersion, requiredVersion, err := provider.GetVersions(ctx)
	if err != nil {
		return fmt.Errorf("read schema version: %w", err)
	}
	if currentVersion < requiredVersion {
		return fmt.Errorf("database schema version %d is older than the required version %d: run `sheaf-server migrate`",
			currentVersion, requiredVersion)
	}
	return nil
}

func newMigrationProvider(db *gorm.DB) (*goose.Provider, error) {
	pool, err := db.DB()
	if err != nil {
		return nil, err
	}
	locker, err := lock.NewPostgresSessionLocker(lock.WithLockTimeout(lockRetrySeconds, maxLockRetryCount))
	if err != nil {
		return nil, err
	}
	return goose.NewProvider(goose.DialectPostgres, pool, migrations.Files, goose.WithSessionLocker(locker))
}
