package notification

import (
	"context"
	"database/sql/driver"
	"errors"
	"log/slog"
	"time"

	"github.com/jackc/pgx/v5/stdlib"
	"gorm.io/gorm"
)

// runListener calls onSignal for every committed notification until ctx is done.
// It also calls it after each connect, since signals are lost while disconnected.
func runListener(ctx context.Context, db *gorm.DB, onSignal func()) {
	for {
		err := listenUntilError(ctx, db, onSignal)
		select {
		case <-ctx.Done():
			return
		case <-time.After(retryDelay):
			slog.Warn("notification listener reconnects", "error", err)
		}
	}
}

func listenUntilError(ctx context.Context, db *gorm.DB, onSignal func()) error {
	pool, err := db.DB()
	if err != nil {
		return err
	}
	pooledConnection, err := pool.Conn(ctx)
	if err != nil {
		return err
	}
	defer pooledConnection.Close()

	return pooledConnection.Raw(func(driverConnection any) error {
		connection := driverConnection.(*stdlib.Conn).Conn()
		_, err := connection.Exec(ctx, "LISTEN "+listenChannel)
		for err == nil {
			onSignal()
			_, err = connection.WaitForNotification(ctx)
		}
		// ErrBadConn makes the pool discard the connection, which still listens.
		return errors.Join(err, driver.ErrBadConn)
	})
}
