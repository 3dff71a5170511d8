// Package databasetest gives each test its own migrated PostgreSQL database.
//
// TEST_DATABASE_URL selects the server; its role must be allowed to create
// databases. The default is the local server's Unix socket.
package databasetest

import (
	"cmp"
	"context"
	"database/sql"
	"net/url"
	"os"
	"strconv"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/peterldowns/pgtestdb"
	"github.com/peterldowns/pgtestdb/migrators/common"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"sheaf/server/internal/database"
	"sheaf/server/internal/tcptest"
	"sheaf/server/migrations"
)

const (
	defaultServerURL   = "postgres:///postgres"
	maxConnectionCount = 4
)

// Open returns a pool on a new migrated database.
func Open(t testing.TB) *gorm.DB {
	t.Helper()
	return OpenURL(t, CreateMigrated(t))
}

// OpenURL returns a pool on databaseURL that is closed when the test ends.
func OpenURL(t testing.TB, databaseURL string) *gorm.DB {
	t.Helper()
	db, err := database.Open(databaseURL, maxConnectionCount)
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, database.Close(db)) })
	return db
}

// CreateMigrated creates a migrated database and returns its URL.
func CreateMigrated(t testing.TB) string {
	t.Helper()
	return pgtestdb.Custom(t, loadServerConfig(t), gooseMigrator{}).URL()
}

// CreateEmpty creates a database without tables and returns its URL.
func CreateEmpty(t testing.TB) string {
	t.Helper()
	return pgtestdb.Custom(t, loadServerConfig(t), pgtestdb.NoopMigrator{}).URL()
}

// StartProxy returns a proxy for the database at databaseURL, and the URL that
// connects through it.
func StartProxy(t testing.TB, databaseURL string) (*tcptest.Proxy, string) {
	t.Helper()
	server, err := pgx.ParseConfig(databaseURL)
	require.NoError(t, err)
	network, address := pgconn.NetworkAddress(server.Host, server.Port)
	proxy := tcptest.StartProxy(t, network, address)
	proxyURL := url.URL{
		Scheme: "postgres",
		User:   url.UserPassword(server.User, server.Password),
		Host:   proxy.Address,
		Path:   server.Database,
	}
	return proxy, proxyURL.String()
}

// DumpRows returns every row as JSON text, by the name of its table. Empty
// tables are absent.
func DumpRows(t testing.TB, db *gorm.DB) map[string][]string {
	t.Helper()
	tableNames, err := db.Migrator().GetTables()
	require.NoError(t, err)
	rowsByTable := map[string][]string{}
	for _, tableName := range tableNames {
		var rows []string
		query := "SELECT to_jsonb(dumped_row)::text FROM " + pgx.Identifier{tableName}.Sanitize() + " AS dumped_row ORDER BY 1"
		require.NoError(t, db.Raw(query).Scan(&rows).Error)
		if len(rows) > 0 {
			rowsByTable[tableName] = rows
		}
	}
	return rowsByTable
}

func loadServerConfig(t testing.TB) pgtestdb.Config {
	t.Helper()
	server, err := pgx.ParseConfig(cmp.Or(os.Getenv("TEST_DATABASE_URL"), defaultServerURL))
	require.NoError(t, err)
	return pgtestdb.Config{
		DriverName: "pgx",
		// The host option overrides Host, and can also be a socket directory.
		Host:                      "localhost",
		Options:                   url.Values{"host": {server.Host}}.Encode(),
		Port:                      strconv.Itoa(int(server.Port)),
		User:                      server.User,
		Password:                  server.Password,
		Database:                  server.Database,
		TestRole:                  &pgtestdb.Role{Username: server.User, Password: server.Password},
		ForceTerminateConnections: true,
	}
}

type gooseMigrator struct{}

func (gooseMigrator) Hash() (string, error) {
	return common.HashDirs(migrations.Files, "*.sql", ".")
}

func (gooseMigrator) Migrate(ctx context.Context, _ *sql.DB, template pgtestdb.Config) error {
	db, err := database.Open(template.URL(), maxConnectionCount)
	if err != nil {
		return err
	}
	defer database.Close(db)
	_, err = database.Migrate(ctx, db)
	return err
}
