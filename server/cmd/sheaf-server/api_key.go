package main

import (
	"fmt"
	"text/tabwriter"
	"time"

	"github.com/spf13/cobra"
	"gorm.io/gorm"

	"sheaf/server/internal/account"
	"sheaf/server/internal/config"
	"sheaf/server/internal/database"
)

const nameFlag = "name"

type apiKeyAction func(command *cobra.Command, keys *account.APIKeyService) error

func newAPIKeyCommand(environment map[string]string) *cobra.Command {
	command := &cobra.Command{
		Use:   "api-key",
		Short: "Manage the keys of the provider API",
		Args:  cobra.NoArgs,
		RunE:  func(command *cobra.Command, _ []string) error { return command.Help() },
	}
	command.AddCommand(
		addNameFlag(newAPIKeySubcommand(environment, "create", "Create a key and print it; it cannot be shown again", createAPIKey)),
		newAPIKeySubcommand(environment, "list", "List the active and revoked keys", listAPIKeys),
		addNameFlag(newAPIKeySubcommand(environment, "revoke", "Revoke a key, effective on its next request", revokeAPIKey)),
	)
	return command
}

func newAPIKeySubcommand(environment map[string]string, name, description string, action apiKeyAction) *cobra.Command {
	return &cobra.Command{
		Use:   name,
		Short: description,
		Args:  cobra.NoArgs,
		RunE: func(command *cobra.Command, _ []string) error {
			settings, err := config.LoadDatabase(environment)
			if err != nil {
				return err
			}
			return withDatabase(settings, func(db *gorm.DB) error {
				if err := database.RequireCurrentSchema(command.Context(), db); err != nil {
					return err
				}
				return action(command, account.NewAPIKeyService(db, time.Now))
			})
		},
	}
}

func addNameFlag(command *cobra.Command) *cobra.Command {
	command.Flags().String(nameFlag, "", "name of the key, which the log shows with its requests (required)")
	cobra.CheckErr(command.MarkFlagRequired(nameFlag))
	return command
}

func createAPIKey(command *cobra.Command, keys *account.APIKeyService) error {
	key, err := keys.CreateKey(command.Context(), command.Flag(nameFlag).Value.String())
	if err != nil {
		return err
	}
	_, err = fmt.Fprintln(command.OutOrStdout(), key)
	return err
}

func listAPIKeys(command *cobra.Command, keys *account.APIKeyService) error {
	apiKeys, err := keys.ListKeys(command.Context())
	if err != nil {
		return err
	}
	table := tabwriter.NewWriter(command.OutOrStdout(), 0, 0, 2, ' ', 0)
	fmt.Fprintln(table, "NAME\tCREATED\tSTATUS")
	for _, apiKey := range apiKeys {
		status := "active"
		if apiKey.RevokedAt != nil {
			status = "revoked " + apiKey.RevokedAt.Format(time.RFC3339)
		}
		fmt.Fprintf(table, "%s\t%s\t%s\n", apiKey.Name, apiKey.CreatedAt.Format(time.RFC3339), status)
	}
	return table.Flush()
}

func revokeAPIKey(command *cobra.Command, keys *account.APIKeyService) error {
	name := command.Flag(nameFlag).Value.String()
	if err := keys.RevokeKey(command.Context(), name); err != nil {
		return err
	}
	_, err := fmt.Fprintf(command.OutOrStdout(), "Revoked the API key %q.\n", name)
	return err
}
