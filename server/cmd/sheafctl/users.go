package main

import (
	"context"
	"errors"
	"fmt"
	"slices"
	"strings"

	"github.com/spf13/cobra"

	"sheaf/server/internal/importer"
	"sheaf/server/internal/importer/inputfile"
	"sheaf/server/internal/oapi"
	"sheaf/server/internal/providerclient"
)

// toolEntitlements are the entitlements that are not upper-case commodity codes.
var toolEntitlements = []string{"reaction_lab", "seasonal"}

func (a *application) newUsersCommand() *cobra.Command {
	listCommand := &cobra.Command{
		Use:     "list",
		Short:   "List all users",
		Example: "  sheafctl users list",
		Args:    cobra.NoArgs,
		RunE: a.withClient(func(ctx context.Context, _ []string) error {
			users, err := providerclient.Decode[oapi.UserList](a.client.ListUsers(ctx))
			if err != nil {
				return err
			}
			return a.printResult(users, formatUsers(users.Items...))
		}),
	}
	return newGroupCommand("users", "Manage client accounts and their entitlements",
		a.newUsersCreateCommand(),
		listCommand,
		a.newEntitlementCommand("grant", "Give a user commodities or tools",
			func(entitlements []string) oapi.UserPatch { return oapi.UserPatch{Grant: &entitlements} }),
		a.newEntitlementCommand("revoke", "Take commodities or tools from a user",
			func(entitlements []string) oapi.UserPatch { return oapi.UserPatch{Revoke: &entitlements} }),
		a.newAccessCommand("disable", "Block a user's access, and keep the user's data", true),
		a.newAccessCommand("enable", "Restore the access of a disabled user", false),
		a.newUsersEraseCommand(),
	)
}

func (a *application) newUsersCreateCommand() *cobra.Command {
	var input oapi.UserInput
	var readsPassword bool
	command := &cobra.Command{
		Use:   "create EMAIL",
		Short: "Create a user, who gets an invitation by mail",
		Example: `  sheafctl users create buyer@example.com --name "Grain Buyer" --company "Example Mills" --entitlements WHEAT,CORN,seasonal
  sheafctl users create buyer@example.com --name "Grain Buyer" --password-stdin < password.txt`,
		Args: requireArgs(cobra.ExactArgs(1)),
		RunE: a.withClient(func(ctx context.Context, args []string) error {
			input.Email, input.Entitlements = args[0], parseEntitlements(input.Entitlements)
			return a.createUser(ctx, input, readsPassword)
		}),
	}
	flags := command.Flags()
	flags.StringVar(&input.DisplayName, "name", "", "`NAME` that the app shows")
	flags.StringVar(&input.Company, "company", "", "`NAME` of the user's company")
	flags.StringArrayVar(&input.Entitlements, "entitlements", nil, "comma-separated `LIST` of commodity codes, reaction_lab and seasonal")
	flags.BoolVar(&readsPassword, "password-stdin", false, "read a password from standard input, and send no invitation")
	markFlagsRequired(command, "name")
	return command
}

func (a *application) createUser(ctx context.Context, input oapi.UserInput, readsPassword bool) error {
	if readsPassword {
		password, err := a.readLine()
		if err != nil {
			return err
		}
		if inputfile.IsUndecodable(password) {
			return errors.New("the password on standard input is not UTF-8")
		}
		input.Password = &password
	}
	user, err := providerclient.Decode[oapi.User](a.client.CreateUser(ctx, input))
	if err != nil {
		return err
	}
	return a.printResult(user, formatUsers(user))
}

func (a *application) newEntitlementCommand(name, description string, buildPatch func(entitlements []string) oapi.UserPatch) *cobra.Command {
	return &cobra.Command{
		Use:     name + " EMAIL|ID ENTITLEMENT...",
		Short:   description,
		Example: "  sheafctl users " + name + " buyer@example.com RAPESEED reaction_lab seasonal",
		Args:    requireArgs(cobra.MinimumNArgs(2)),
		RunE: a.withClient(func(ctx context.Context, args []string) error {
			return a.updateUser(ctx, args[0], buildPatch(parseEntitlements(args[1:])))
		}),
	}
}

func (a *application) newAccessCommand(name, description string, isDisabled bool) *cobra.Command {
	return &cobra.Command{
		Use:     name + " EMAIL|ID",
		Short:   description,
		Example: "  sheafctl users " + name + " buyer@example.com",
		Args:    requireArgs(cobra.ExactArgs(1)),
		RunE: a.withClient(func(ctx context.Context, args []string) error {
			return a.updateUser(ctx, args[0], oapi.UserPatch{IsDisabled: &isDisabled})
		}),
	}
}

func (a *application) updateUser(ctx context.Context, reference string, patch oapi.UserPatch) error {
	user, err := a.client.FindUser(ctx, reference)
	if err != nil {
		return err
	}
	if user, err = providerclient.Decode[oapi.User](a.client.UpdateUser(ctx, user.ID, patch)); err != nil {
		return err
	}
	return a.printResult(user, formatUsers(user))
}

func (a *application) newUsersEraseCommand() *cobra.Command {
	var isConfirmed bool
	command := &cobra.Command{
		Use:     "erase EMAIL|ID",
		Short:   "Erase a user and all of the user's personal data",
		Example: "  sheafctl users erase buyer@example.com",
		Args:    requireArgs(cobra.ExactArgs(1)),
		RunE:    a.withClient(func(ctx context.Context, args []string) error { return a.eraseUser(ctx, args[0], isConfirmed) }),
	}
	addYesFlag(command, &isConfirmed)
	return command
}

func (a *application) eraseUser(ctx context.Context, reference string, isConfirmed bool) error {
	user, err := a.client.FindUser(ctx, reference)
	if err != nil {
		return err
	}
	if !isConfirmed {
		if err := a.requireConfirmation(fmt.Sprintf("Erase %s (%s) and all of this user's data?", user.Email, user.DisplayName)); err != nil {
			return err
		}
	}
	if err := providerclient.RequireNoContent(a.client.EraseUser(ctx, user.ID)); err != nil {
		return err
	}
	return a.printResult(idReport{user.ID}, "Erased "+user.Email)
}

// parseEntitlements splits comma-separated lists and normalizes the letter case.
func parseEntitlements(lists []string) []string {
	entitlements := []string{}
	for text := range strings.SplitSeq(strings.Join(lists, ","), ",") {
		code := importer.NormalizeCommodityCode(text)
		if tool := strings.ToLower(code); slices.Contains(toolEntitlements, tool) {
			entitlements = append(entitlements, tool)
		} else if code != "" {
			entitlements = append(entitlements, code)
		}
	}
	return entitlements
}

func formatUsers(users ...oapi.User) string {
	return formatTable([]string{"EMAIL", "NAME", "COMPANY", "STATUS", "ENTITLEMENTS"}, users, func(user oapi.User) []string {
		status := "active"
		if user.IsDisabled {
			status = "disabled"
		}
		if user.DeletionRequestedAt != nil {
			status += ", deletion requested"
		}
		return []string{user.Email, user.DisplayName, user.Company, status, strings.Join(user.Entitlements, ",")}
	})
}
