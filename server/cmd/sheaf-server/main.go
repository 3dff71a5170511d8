// Command sheaf-server serves the Sheaf API and administers its database.
package main

import (
	"context"
	"fmt"
	"os"
	"os/signal"
	"syscall"

	"github.com/caarlos0/env/v11"
	"github.com/spf13/cobra"
	"gorm.io/gorm"

	"sheaf/server/internal/config"
	"sheaf/server/internal/database"
)

// maxConnectionCount is the size of a process's PostgreSQL connection pool.
const maxConnectionCount = 16

func main() {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	// Restoring the default handlers lets a second signal end the process at once.
	context.AfterFunc(ctx, stop)

	if err := newRootCommand(env.ToMap(os.Environ())).ExecuteContext(ctx); err != nil {
		fmt.Fprintln(os.Stderr, "sheaf-server:", err)
		os.Exit(1)
	}
}

func newRootCommand(environment map[string]string) *cobra.Command {
	command := &cobra.Command{
		Use:               "sheaf-server",
		Short:             "Serve the Sheaf API and administer its database",
		SilenceErrors:     true,
		SilenceUsage:      true,
		CompletionOptions: cobra.CompletionOptions{DisableDefaultCmd: true},
	}
	command.AddCommand(newServeCommand(environment), newMigrateCommand(environment), newAPIKeyCommand(environment))
	return command
}

// withDatabase calls run with a pool that is closed afterwards.
func withDatabase(settings config.Database, run func(db *gorm.DB) error) error {
	db, err := database.Open(settings.DatabaseURL, maxConnectionCount)
	if err != nil {
		return err
	}
	defer database.Close(db)
	return run(db)
}
