// Package database opens and migrates the PostgreSQL database.
package database

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgtype"
	"github.com/jackc/pgx/v5/stdlib"
	"gorm.io/driver/postgres"
	"gorm.io/gorm"
	"gorm.io/gorm/logger"
)

const (
	defaultConnectTimeout = 5 * time.Second
	maxConnectionIdleTime = time.Minute
)

// Open returns a pool of at most maxConnectionCount connections. It connects on
// first use and reconnects after an outage. Timestamps are scanned as UTC, and
// constraint violations are translated to errors such as gorm.ErrDuplicatedKey.
func Open(databaseURL string, maxConnectionCount int) (*gorm.DB, error) {
	connectionConfig, err := parseURL(databaseURL)
	if err != nil {
		return nil, err
	}
	pool := stdlib.OpenDB(*connectionConfig, stdlib.OptionAfterConnect(registerUTCTimestamps))
	pool.SetMaxOpenConns(maxConnectionCount)
	pool.SetMaxIdleConns(maxConnectionCount)
	pool.SetConnMaxIdleTime(maxConnectionIdleTime)

	return gorm.Open(postgres.New(postgres.Config{Conn: pool}), &gorm.Config{
		// GORM's logger prints query parameters, which hold personal data.
		Logger:                 logger.Discard,
		DisableAutomaticPing:   true,
		SkipDefaultTransaction: true,
		TranslateError:         true,
	})
}

// Close closes the pool of db.
func Close(db *gorm.DB) error {
	pool, err := db.DB()
	if err != nil {
		return err
	}
	return pool.Close()
}

// Ping returns an error unless the database answers a query.
func Ping(ctx context.Context, db *gorm.DB) error {
	return db.WithContext(ctx).Exec("SELECT 1").Error
}

// LoadIdentity returns a value that is the same for all connections to one
// database, and differs between databases and between clusters.
func LoadIdentity(ctx context.Context, db *gorm.DB) (string, error) {
	var identity string
	err := db.WithContext(ctx).Raw(`
		SELECT concat(system_identifier, '-', oid)
		FROM pg_control_system(), pg_database WHERE datname = current_database()`).Scan(&identity).Error
	return identity, err
}

var errDryRun = errors.New("dry run rollback")

// RunTransaction runs write in a transaction. If isDryRun is set, the
// transaction is rolled back even when write succeeds.
func RunTransaction(ctx context.Context, db *gorm.DB, isDryRun bool, write func(tx *gorm.DB) error) error {
	err := db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := write(tx); err != nil {
			return err
		}
		if isDryRun {
			return errDryRun
		}
		return nil
	})
	if errors.Is(err, errDryRun) {
		return nil
	}
	return err
}

func parseURL(databaseURL string) (*pgx.ConnConfig, error) {
	connectionConfig, err := pgx.ParseConfig(databaseURL)
	if err != nil {
		return nil, fmt.Errorf("parse database URL: %w", err)
	}
	if connectionConfig.ConnectTimeout == 0 {
		connectionConfig.ConnectTimeout = defaultConnectTimeout
	}
	connectionConfig.RuntimeParams["timezone"] = "UTC"
	return connectionConfig, nil
}

func registerUTCTimestamps(_ context.Context, connection *pgx.Conn) error {
	connection.TypeMap().RegisterType(&pgtype.Type{
		Name:  "timestamptz",
		OID:   pgtype.TimestamptzOID,
		Codec: &pgtype.TimestamptzCodec{ScanLocation: time.UTC},
	})
	return nil
}
