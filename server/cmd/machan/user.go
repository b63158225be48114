package main

import (
	"bufio"
	"context"
	"fmt"
	"os"
	"syscall"

	"github.com/spf13/cobra"
	"golang.org/x/term"

	"machan/server/internal/api"
	"machan/server/internal/app"
)

func newUserCreateCommand() *cobra.Command {
	var input api.UserInput
	var divisionName string
	command := &cobra.Command{
		Use: "create", Short: "Create an account with the permanent password on standard input", Args: cobra.NoArgs,
		RunE: withApp(func(ctx context.Context, application *app.App, _ []string) error {
			if divisionName != "" {
				division, err := application.Divisions.GetByName(ctx, divisionName)
				if err != nil {
					return err
				}
				input.DivisionID = &division.ID
			}
			password, err := readPassword()
			if err != nil {
				return err
			}
			user, err := application.Users.CreateWithPassword(ctx, input, password)
			if err != nil {
				return err
			}
			fmt.Printf("Created %s account %s with id %s.\n", user.Role, user.Email, user.ID)
			return nil
		}),
	}
	addRequiredFlag(command, &input.Email, "email", "email to sign in with")
	addRequiredFlag(command, &input.Name, "name", "full name")
	addRequiredFlag(command, (*string)(&input.Role), "role", "field, supervisor or admin")
	command.Flags().StringVar(&divisionName, "division", "", "division name; required unless the role is admin")
	return command
}

func readPassword() (string, error) {
	if term.IsTerminal(syscall.Stdin) {
		fmt.Fprint(os.Stderr, "Password: ")
		defer fmt.Fprintln(os.Stderr)
		password, err := term.ReadPassword(syscall.Stdin)
		return string(password), err
	}
	lines := bufio.NewScanner(os.Stdin)
	lines.Scan()
	return lines.Text(), lines.Err()
}
