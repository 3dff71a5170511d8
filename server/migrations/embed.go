// Package migrations embeds the goose SQL migrations in the binary.
package migrations

import "embed"

// Files holds the migrations, named NNNNN_topic.sql.
//
//go:embed *.sql
var Files embed.FS
