// Package statistics computes the dashboard's figures within a user's scope.
package statistics

import (
	"context"
	"time"

	"gorm.io/gorm"

	"machan/server/internal/api"
	"machan/server/internal/contract"
	"machan/server/internal/hotspots"
	"machan/server/internal/reports"
)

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

	err = current.db.Raw(`SELECT * FROM (?) AS hotspots, (?) AS previous_hotspots, (?) AS fires, (?) AS wildlife,
		(?) AS conflicts, (?) AS seizures, (?) AS submitted`,
		current.queryHotspots().Select("count(*) AS hotspot_count"),
		previous.queryHotspots().Select("count(*) AS previous_hotspot_count"),
		current.queryReports("type = 'fire'").
			Select("count(*) AS fire_report_count, count(*) FILTER (WHERE is_active_fire) AS active_fire_count"),
		current.queryReports("type = 'wildlife'").Select("count(*) AS wildlife_report_count"),
		current.queryReports("conflicts IS NOT NULL").Select("count(*) AS conflict_report_count"),
		current.queryReports("type = 'seizure'").
			Select("count(*) AS seizure_report_count, coalesce(sum(value_inr), 0) AS seizure_value_inr"),
		reports.QueryVisible(current.db, user, filter.DivisionID).Where("status = 'submitted'").
			Select("count(*) AS submitted_count, min(received_at) AS oldest_submitted_at"),
	).Scan(&overview).Error
	return overview, err
}
