package main

import (
	"context"
	"errors"
	"fmt"
	"net"
	"os"
	"os/signal"
	"syscall"

	"github.com/spf13/cobra"
	"golang.org/x/sync/errgroup"

	"machan/server/internal/app"
	"machan/server/internal/database"
)

func newMigrateCommand() *cobra.Command {
	return &cobra.Command{
		Use: "migrate", Short: "Apply pending database migrations", Args: cobra.NoArgs,
		RunE: func(command *cobra.Command, _ []string) error {
			settings, err := loadSettings()
			if err != nil {
				return err
			}
			db, closeDatabase, err := database.Open(command.Context(), settings.DatabaseURL, settings.DatabaseMaxConnections)
			if err != nil {
				return err
			}
			if err := errors.Join(database.Migrate(command.Context(), db), closeDatabase()); err != nil {
				return err
			}
			fmt.Println("The database is up to date.")
			return nil
		},
	}
}

func newServeCommand() *cobra.Command {
	return &cobra.Command{
		Use: "serve", Short: "Run the API, the dashboard and the background jobs", Args: cobra.NoArgs,
		RunE: withApp(func(ctx context.Context, application *app.App, _ []string) error {
			if application.Settings.MediaDirectory == "" {
				return errors.New("set MEDIA_DIRECTORY to the directory that stores attachments")
			}
			listener, err := new(net.ListenConfig).Listen(ctx, "tcp", application.Settings.ListenAddress)
			if err != nil {
				return fmt.Errorf("listen on LISTEN_ADDRESS: %w", err)
			}
			if len(application.Alerts.Senders) == 0 {
				application.Logger.WarnContext(ctx, "neither FCM nor APNs is configured: alerts will not wake a closed app")
			}
			ctx, stop := signal.NotifyContext(ctx, os.Interrupt, syscall.SIGTERM)
			defer stop()
			group, ctx := errgroup.WithContext(ctx)
			group.Go(func() error { return application.Serve(ctx, listener) })
			group.Go(func() error { return application.RunJobs(ctx) })
			return group.Wait()
		}),
	}
}
