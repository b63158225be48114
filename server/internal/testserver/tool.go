package testserver

import (
	"context"
	"fmt"
	"os"
	"os/signal"
	"syscall"
	"time"
)

// RunTool is the main function of a tool. It removes the installation after an interrupt or a
// timeout too, and exits with status 1 if run fails.
func RunTool(timeout time.Duration, run func(context.Context, *Installation) error) {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	ctx, cancel := context.WithTimeout(ctx, timeout)
	err := WithInstallation(ctx, func(installation *Installation) error { return run(ctx, installation) })
	cancel()
	stop()
	if err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}
