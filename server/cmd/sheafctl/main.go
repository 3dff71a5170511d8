// Command sheafctl publishes content and manages accounts through the provider API.
package main

import (
	"context"
	"fmt"
	"io"
	"os"
	"strings"
	// Windows has no time zone database for --time-zone.
	_ "time/tzdata"

	"github.com/spf13/cobra"

	"sheaf/server/internal/providerclient"
)

const (
	serverURLVariable = "SHEAF_SERVER_URL"
	apiKeyVariable    = "SHEAF_API_KEY"
)

func main() {
	application := &application{getenv: os.Getenv, input: os.Stdin, printer: printer{output: os.Stdout, errorOutput: os.Stderr}}
	os.Exit(application.execute(context.Background(), os.Args[1:]))
}

// application holds what all commands share.
type application struct {
	printer
	getenv func(name string) string
	input  io.Reader
	// client is set before an action runs.
	client *providerclient.Client
}

// execute runs the command that args name, and returns the exit code.
func (a *application) execute(ctx context.Context, args []string) int {
	root := newGroupCommand("sheafctl", "Publish to Sheaf and manage its users",
		a.newPricesCommand(), a.newForecastsCommand(), a.newBriefingsCommand(), a.newNewsCommand(),
		a.newCommoditiesCommand(), a.newUsersCommand(), a.newStatusCommand())
	root.Long = root.Short + ".\n\nSet " + serverURLVariable + " to the server's address, and " + apiKeyVariable +
		"\nto a key from \"sheaf-server api-key create\"."
	root.SilenceErrors, root.SilenceUsage = true, true
	root.PersistentFlags().BoolVar(&a.isJSON, "json", false, "print results and errors as JSON")
	root.SetArgs(args)
	root.SetOut(a.output)
	root.SetErr(a.errorOutput)

	if err := root.ExecuteContext(ctx); err != nil {
		a.printError(err)
		return 1
	}
	return 0
}

// newGroupCommand returns a command that fails for an unknown subcommand. Its
// help shows the first example of each subcommand.
func newGroupCommand(name, description string, subcommands ...*cobra.Command) *cobra.Command {
	var examples []string
	for _, subcommand := range subcommands {
		example, _, _ := strings.Cut(subcommand.Example, "\n")
		examples = append(examples, example)
	}
	command := &cobra.Command{
		Use:     name,
		Short:   description,
		Example: strings.Join(examples, "\n"),
		Args:    cobra.NoArgs,
		RunE:    func(command *cobra.Command, _ []string) error { return command.Help() },
	}
	command.AddCommand(subcommands...)
	return command
}

// withClient returns a cobra action that creates a.client and then calls action.
func (a *application) withClient(action func(ctx context.Context, args []string) error) func(*cobra.Command, []string) error {
	return func(command *cobra.Command, args []string) error {
		serverURL, apiKey := strings.TrimSpace(a.getenv(serverURLVariable)), strings.TrimSpace(a.getenv(apiKeyVariable))
		if serverURL == "" || apiKey == "" {
			return fmt.Errorf("set the environment variables %s and %s", serverURLVariable, apiKeyVariable)
		}
		var err error
		if a.client, err = providerclient.New(serverURL, apiKey); err != nil {
			return fmt.Errorf("%s: %w", serverURLVariable, err)
		}
		return action(command.Context(), args)
	}
}

// requireArgs adds the command's usage line to the error of validate.
func requireArgs(validate cobra.PositionalArgs) cobra.PositionalArgs {
	return func(command *cobra.Command, args []string) error {
		if err := validate(command, args); err != nil {
			return fmt.Errorf("%w; usage: %s", err, command.UseLine())
		}
		return nil
	}
}
