package main

import (
	"fmt"

	"github.com/spf13/cobra"
	"gorm.io/gorm"

	"sheaf/server/internal/config"
	"sheaf/server/internal/database"
)

func newMigrateCommand(environment map[string]string) *cobra.Command {
	var shouldCreateDatabase bool
	command := &cobra.Command{
		Use:   "migrate",
		Short: "Apply the pending migrations to the database at DATABASE_URL",
		Args:  cobra.NoArgs,
		RunE: func(command *cobra.Command, _ []string) error {
			settings, err := config.LoadDatabase(environment)
			if err != nil {
				return err
			}
			if shouldCreateDatabase {
				if err := database.CreateIfMissing(command.Context(), settings.DatabaseURL); err != nil {
					return fmt.Errorf("create database: %w", err)
				}
			}
			return withDatabase(settings, func(db *gorm.DB) error {
				appliedCount, err := database.Migrate(command.Context(), db)
				if err != nil {
					return err
				}
				_, err = fmt.Fprintf(command.OutOrStdout(), "The schema is current. Migrations applied: %d.\n", appliedCount)
				return err
			})
		},
	}
	command.Flags().BoolVar(&shouldCreateDatabase, "create-database", false, "create the database if it does not exist")
	return command
}
