package hotspots

import (
	"context"
	"fmt"
	"io"
	"net/http"
	"slices"
	"sync"
	"time"

	"github.com/riverqueue/river"
	"gorm.io/gorm"

	"machan/server/internal/firms"
	"machan/server/internal/upstream"
)

const (
	fetchTimeout = 2 * time.Minute
	pollTimeout  = 5 * time.Minute
)

type pollArguments struct{}

func (pollArguments) Kind() string { return "hotspot_poll" }

type pollWorker struct {
	river.WorkerDefaults[pollArguments]
	service *Service
}

func (*pollWorker) Timeout(*river.Job[pollArguments]) time.Duration { return pollTimeout }

func (w *pollWorker) Work(ctx context.Context, _ *river.Job[pollArguments]) error {
	return w.service.Poll(ctx)
}

// SchedulePoll makes the queue run Poll at start-up and at every PollInterval.
func (s *Service) SchedulePoll() {
	river.AddWorker(s.Queue.Workers, &pollWorker{service: s})
	s.Queue.Schedule(s.PollInterval, pollArguments{})
}

// EnqueuePoll makes the queue run Poll as soon as tx commits.
func (s *Service) EnqueuePoll(tx *gorm.DB) error {
	return s.Queue.Enqueue(tx, river.InsertManyParams{Args: pollArguments{}, InsertOpts: &river.InsertOpts{MaxAttempts: 1}})
}

// Poll fetches every source. A source's failure is recorded as its state and stops no other.
// New hotspots, their alerts and the sources' states commit together.
func (s *Service) Poll(ctx context.Context) error {
	sources, err := s.listSources(ctx)
	if err != nil || len(sources) == 0 {
		return err
	}
	files := make([]firms.File, len(sources))
	var group sync.WaitGroup
	for index := range sources {
		group.Go(func() { files[index] = s.refreshSource(ctx, &sources[index]) })
	}
	group.Wait()

	return s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if slices.ContainsFunc(files, func(file firms.File) bool { return len(file.Detections) > 0 }) {
			if err := s.storePolledFiles(tx, sources, files); err != nil {
				return err
			}
		}
		return tx.Save(&sources).Error
	})
}

func (s *Service) storePolledFiles(tx *gorm.DB, sources []source, files []firms.File) error {
	revision, err := StartRevision(tx)
	if err != nil {
		return err
	}
	var lastKnownID int64
	if err := tx.Raw("SELECT coalesce(max(id), 0) FROM hotspots").Scan(&lastKnownID).Error; err != nil {
		return err
	}
	for index, file := range files {
		if _, err := insertDetections(tx, revision, sources[index].settings.Sensor, file.Detections); err != nil {
			return err
		}
	}
	if err := s.flagPersistent(tx, revision); err != nil {
		return err
	}
	return s.alertDivisions(tx, lastKnownID)
}

// refreshSource returns the source's rows, if it has changed, and updates its state in memory.
func (s *Service) refreshSource(ctx context.Context, current *source) (file firms.File) {
	now := time.Now()
	current.LastAttemptAt = &now
	err := checkBoundaryExists(s.DB.WithContext(ctx))
	if err == nil {
		file, err = current.fetchFile(ctx)
	}
	if err != nil {
		s.Logger.WarnContext(ctx, "hotspot source failed", "source", current.getName(), "error", err)
		current.LastError = new(err.Error())
		return firms.File{}
	}
	current.LastSuccessAt, current.LastError = &now, file.Warning
	return file
}

func (current *source) fetchFile(ctx context.Context) (file firms.File, err error) {
	ctx, cancel := context.WithTimeout(ctx, fetchTimeout)
	defer cancel()
	header := http.Header{}
	if current.ETag != "" {
		header.Set("If-None-Match", current.ETag)
	}
	if current.LastModified != "" {
		header.Set("If-Modified-Since", current.LastModified)
	}
	response, err := upstream.Send(ctx, http.DefaultClient, http.MethodGet, current.url, header, nil)
	if err != nil {
		return file, err
	}
	defer response.Body.Close()

	if response.StatusCode == http.StatusNotModified {
		return file, nil
	}
	if response.StatusCode != http.StatusOK {
		// The body is left out, because an error page may repeat the URL and its key.
		return file, fmt.Errorf("HTTP status %d", response.StatusCode)
	}
	content, err := io.ReadAll(io.LimitReader(response.Body, firms.MaxFileBytes+1))
	if err != nil {
		return file, fmt.Errorf("read response: %w", err)
	}
	// A file with unreadable rows may have been cut short, so it is fetched again.
	if file, err = firms.Parse(content); err == nil && file.Warning == nil {
		current.ETag, current.LastModified = response.Header.Get("ETag"), response.Header.Get("Last-Modified")
	}
	return file, err
}
