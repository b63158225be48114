package reports

import (
	"context"
	"time"

	"machan/server/internal/api"
	"machan/server/internal/database"
)

const maxMapFireCount = 5000

// Count summarizes the reports that user may read.
func (s *Service) Count(ctx context.Context, user api.User, divisionID *api.DivisionID) (counts api.ReportCounts, err error) {
	db := s.DB.WithContext(ctx)
	year, month, day := time.Now().In(s.TimeZone).Date()
	startOfToday := time.Date(year, month, day, 0, 0, 0, 0, s.TimeZone)
	err = db.Raw("SELECT (SELECT json_object_agg(status, count) FROM (?) AS by_status), (?), (?)",
		QueryVisible(db, user, divisionID).Select("status, count(*)").Group("status"),
		QueryVisible(db, user, divisionID).Select("count(*)").Where("is_active_fire"),
		QueryVisible(db, user, divisionID).Select("count(*)").Where("closed_at >= ?", startOfToday),
	).Row().Scan(database.JSON{Content: &counts.ByStatus}, &counts.ActiveFireCount, &counts.ClosedTodayCount)
	return counts, err
}

// ListMapFires returns the state's recent fires to anyone, with an id only where user may read the report.
func (s *Service) ListMapFires(ctx context.Context, user api.User, period time.Duration) (fires []api.FireReport, err error) {
	db := s.DB.WithContext(ctx)
	visibleID := QueryVisible(db, user, nil).Select("reports.id").Where("reports.id = fires.id")
	err = db.Table("reports AS fires").
		Select("(?) AS id, lat, lng, details ->> 'stage' AS stage, status, captured_at", visibleID).
		Where("type = 'fire' AND status <> 'rejected'").
		// A fast phone clock must not keep a fire on the map.
		Where("captured_at >= ? AND received_at >= ?", time.Now().Add(-period), time.Now().Add(-period)).
		Order("captured_at DESC").Limit(maxMapFireCount).Find(&fires).Error
	return fires, err
}
