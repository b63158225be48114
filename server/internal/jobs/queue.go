// Package jobs runs background and periodic work on River, in the application's own database.
package jobs

import (
	"context"
	"database/sql"
	"fmt"
	"log/slog"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/riverqueue/river"
	"github.com/riverqueue/river/riverdriver/riverdatabasesql"
	"gorm.io/gorm"
)

// BulkQueue takes work that comes by the thousand, so that it never delays a fire report's push.
const BulkQueue = "bulk"

const (
	maxWorkersPerQueue = 16
	defaultJobTimeout  = 30 * time.Second
	// rescueDelay is how long a job stays with a replica that was killed while running it.
	rescueDelay = 45 * time.Second
)

// Queue inserts and runs jobs.
type Queue struct {
	// Workers must be complete before the first Enqueue.
	Workers *river.Workers
	client  *river.Client[*sql.Tx]
}

// NewQueue shares db's connections, and takes one from listenerPool for LISTEN.
func NewQueue(db *gorm.DB, listenerPool *pgxpool.Pool, logger *slog.Logger) (*Queue, error) {
	pool, err := db.DB()
	if err != nil {
		return nil, err
	}
	workers := river.NewWorkers()
	client, err := river.NewClient(riverdatabasesql.NewWithPgxListener(pool, listenerPool), &river.Config{
		Queues: map[string]river.QueueConfig{
			river.QueueDefault: {MaxWorkers: maxWorkersPerQueue},
			BulkQueue:          {MaxWorkers: maxWorkersPerQueue},
		},
		Workers:              workers,
		JobTimeout:           defaultJobTimeout,
		RescueStuckJobsAfter: rescueDelay,
		Logger:               logger,
	})
	if err != nil {
		return nil, fmt.Errorf("create job queue: %w", err)
	}
	return &Queue{Workers: workers, client: client}, nil
}

// Enqueue inserts jobs that commit or roll back with the transaction tx.
func (q *Queue) Enqueue(tx *gorm.DB, jobs ...river.InsertManyParams) error {
	sqlTx, ok := tx.Statement.ConnPool.(*sql.Tx)
	if !ok {
		return fmt.Errorf("enqueue needs a transaction, but tx wraps %T", tx.Statement.ConnPool)
	}
	if len(jobs) == 0 {
		return nil
	}
	_, err := q.client.InsertManyTx(tx.Statement.Context, sqlTx, jobs)
	return err
}

// Schedule runs a job at start-up and then at every interval, once across replicas. A failed run
// is not retried, since the next one follows.
func (q *Queue) Schedule(interval time.Duration, arguments river.JobArgs) {
	q.client.PeriodicJobs().Add(river.NewPeriodicJob(
		river.PeriodicInterval(interval),
		func() (river.JobArgs, *river.InsertOpts) { return arguments, &river.InsertOpts{MaxAttempts: 1} },
		&river.PeriodicJobOpts{RunOnStart: true},
	))
}

// Run works jobs until ctx ends. A job that is interrupted then runs again later.
func (q *Queue) Run(ctx context.Context) error {
	if err := q.client.Start(ctx); err != nil && ctx.Err() == nil {
		return fmt.Errorf("start job queue: %w", err)
	}
	<-ctx.Done()
	return q.client.Stop(context.WithoutCancel(ctx))
}
