// Command machan is the Machan server and its administration tool.
package main

import (
	"context"
	"fmt"
	"log/slog"
	"os"
	"strings"

	"github.com/caarlos0/env/v11"
	"github.com/gin-gonic/gin"
	"github.com/spf13/cobra"

	"machan/server/internal/app"
	"machan/server/internal/config"
	"machan/server/internal/contract"
)

func main() {
	gin.SetMode(gin.ReleaseMode)
	if err := newRootCommand().Execute(); err != nil {
		fmt.Fprintln(os.Stderr, "machan:", strings.Join(strings.Fields(err.Error()), " "))
		os.Exit(1)
	}
}

func newRootCommand() *cobra.Command {
	root := &cobra.Command{
		Use:               "machan",
		Short:             "Incident reports and fire monitoring for a state forest department",
		SilenceUsage:      true,
		SilenceErrors:     true,
		CompletionOptions: cobra.CompletionOptions{DisableDefaultCmd: true},
	}
	root.AddCommand(
		newMigrateCommand(),
		newServeCommand(),
		newGroupCommand("user", "Manage accounts", newUserCreateCommand()),
		newGroupCommand("boundary", "Manage the state boundary", newBoundaryImportCommand()),
		newGroupCommand("division", "Manage divisions", newDivisionImportCommand()),
		newGroupCommand("hotspot", "Manage satellite hotspots", newHotspotImportCommand()),
	)
	return root
}

func newGroupCommand(name, description string, subcommand *cobra.Command) *cobra.Command {
	// Without Args and RunE, cobra answers an unknown subcommand with help and exit status 0.
	group := &cobra.Command{
		Use: name, Short: description, Args: cobra.NoArgs,
		RunE: func(command *cobra.Command, _ []string) error { return command.Help() },
	}
	group.AddCommand(subcommand)
	return group
}

func loadSettings() (*config.Config, error) { return config.Load(env.ToMap(os.Environ())) }

// withApp adapts a function that needs the services to cobra's RunE.
func withApp(run func(ctx context.Context, application *app.App, arguments []string) error) func(*cobra.Command, []string) error {
	return func(command *cobra.Command, arguments []string) error {
		settings, err := loadSettings()
		if err != nil {
			return err
		}
		apiContract, err := contract.Load()
		if err != nil {
			return err
		}
		logger := slog.New(slog.NewJSONHandler(os.Stderr, &slog.HandlerOptions{Level: settings.LogLevel}))
		application, err := app.New(command.Context(), settings, apiContract, logger)
		if err != nil {
			return err
		}
		defer application.Close()
		return run(command.Context(), application, arguments)
	}
}

// addRequiredFlag declares a string flag that must be given.
func addRequiredFlag(command *cobra.Command, value *string, name, usage string) {
	command.Flags().StringVar(value, name, "", usage)
	cobra.CheckErr(command.MarkFlagRequired(name))
}
