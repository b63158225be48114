package app

import (
	"context"
	"errors"
	"time"

	"github.com/riverqueue/river"
)

const cleanupInterval = time.Hour

type cleanupArguments struct{}

func (cleanupArguments) Kind() string { return "cleanup" }

// RunJobs works the job queue until ctx ends.
func (a *App) RunJobs(ctx context.Context) error { return a.queue.Run(ctx) }

func (a *App) registerJobs() {
	a.Alerts.RegisterWorkers()
	a.UserImports.RegisterWorker()
	a.Hotspots.SchedulePoll()
	a.Divisions.OnBoundaryImported = a.Hotspots.EnqueuePoll
	river.AddWorker(a.queue.Workers, river.WorkFunc(func(ctx context.Context, _ *river.Job[cleanupArguments]) error {
		return a.DeleteExpired(ctx)
	}))
	a.queue.Schedule(cleanupInterval, cleanupArguments{})
}

// DeleteExpired removes the data that has outlived its use. Reports and their files never do.
func (a *App) DeleteExpired(ctx context.Context) error {
	return errors.Join(a.Auth.DeleteExpired(ctx), a.Alerts.DeleteExpired(ctx), a.UserImports.DeleteExpired(ctx), a.Media.DeleteAbandoned())
}
