package main

import (
	"bufio"
	"errors"
	"fmt"
	"strings"

	"github.com/spf13/cobra"
)

var errNotConfirmed = errors.New(`nothing was changed; answer "yes", or pass --yes in a script`)

func addYesFlag(command *cobra.Command, target *bool) {
	command.Flags().BoolVar(target, "yes", false, "do not ask for confirmation")
}

// requireConfirmation fails unless the answer to question is "yes" or "y".
func (a *application) requireConfirmation(question string) error {
	fmt.Fprintf(a.errorOutput, "%s This cannot be undone. [yes/no] ", replaceControlCharacters(question))
	answer, err := a.readLine()
	if err != nil {
		return err
	}
	if answer = strings.ToLower(strings.TrimSpace(answer)); answer != "yes" && answer != "y" {
		return errNotConfirmed
	}
	return nil
}

// readLine returns the first line of the input, which is "" at its end.
func (a *application) readLine() (string, error) {
	scanner := bufio.NewScanner(a.input)
	scanner.Scan()
	// Windows PowerShell starts piped text with a byte order mark.
	return strings.TrimPrefix(scanner.Text(), "\uFEFF"), scanner.Err()
}
