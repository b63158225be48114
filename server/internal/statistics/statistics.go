// Package statistics computes the dashboard's figures within a user's scope.
package statistics

import (
	"context"
	"time"

	"golang.org/x/sync/errgroup"
	"gorm.io/gorm"

	"machan/server/internal/api"
	"machan/server/internal/contract"
	"machan/server/internal/hotspots"
	"machan/server/internal/reports"
)

const maxConcurrentQueries = 3

// Service computes statistics.
type Service struct {
	DB       *gorm.DB
	TimeZone *time.Location
}

// Filter is the period and the optional division of a statistic.
type Filter struct {
	From       time.Time
	To         time.Time
	DivisionID *api.DivisionID
}

// selection starts the queries of one statistic.
type selection struct {
	Filter
	db   *gorm.DB
	user api.User
}

func (s *Service) newSelection(ctx context.Context, user api.User, filter Filter) (selection, error) {
	return selection{Filter: filter, db: s.DB.WithContext(ctx), user: user}, contract.ValidatePeriod(filter.From, filter.To)
}

// queryReports takes its condition as literal SQL, so that the planner can match a partial index.
func (s selection) queryReports(condition string) *gorm.DB {
	return reports.QueryVisible(s.db, s.user, s.DivisionID).Where(condition).
		Where("status <> 'rejected' AND captured_at >= ? AND captured_at < ?", s.From, s.To)
}

func (s selection) queryHotspots() *gorm.DB {
	return s.db.Table("hotspots").Scopes(hotspots.ManagedBy(s.user, s.DivisionID)).
		Where("confidence <> 'low' AND acquired_at >= ? AND acquired_at < ?", s.From, s.To)
}

// GetOverview returns the headline counts.
func (s *Service) GetOverview(ctx context.Context, user api.User, filter Filter) (overview api.OverviewStatistics, err error) {
	current, err := s.newSelection(ctx, user, filter)
	if err != nil {
		return overview, err
	}
	previous := current
	previous.From, previous.To = filter.From.Add(-filter.To.Sub(filter.From)), filter.From

	// Each query scans an index of its own, so they run side by side.
	var group errgroup.Group
	group.SetLimit(maxConcurrentQueries)
	scanAggregates := func(query *gorm.DB, aggregates string, destinations ...any) {
		group.Go(func() error { return query.Select(aggregates).Row().Scan(destinations...) })
	}
	scanAggregates(current.queryHotspots(), "count(*)", &overview.HotspotCount)
	scanAggregates(previous.queryHotspots(), "count(*)", &overview.PreviousHotspotCount)
	scanAggregates(current.queryReports("type = 'fire'"), "count(*), count(*) FILTER (WHERE is_active_fire)",
		&overview.FireReportCount, &overview.ActiveFireCount)
	scanAggregates(current.queryReports("type = 'wildlife'"), "count(*)", &overview.WildlifeReportCount)
	scanAggregates(current.queryReports("conflicts IS NOT NULL"), "count(*)", &overview.ConflictReportCount)
	scanAggregates(current.queryReports("type = 'seizure'"), "count(*), coalesce(sum(value_inr), 0)",
		&overview.SeizureReportCount, &overview.SeizureValueINR)
	scanAggregates(reports.QueryVisible(current.db, user, filter.DivisionID).Where("status = 'submitted'"), "count(*), min(received_at)",
		&overview.SubmittedCount, &overview.OldestSubmittedAt)
	err = group.Wait()
	return overview, err
}
