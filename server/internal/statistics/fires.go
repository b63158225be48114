package statistics

import (
	"context"
	"time"

	"machan/server/internal/api"
	"machan/server/internal/database"
	"machan/server/internal/hotspots"
)

const (
	heatCellsPerDegree = 20
	hotspotCountsSQL   = "count(*) AS hotspot_count, count(*) FILTER (WHERE is_persistent) AS persistent_count"
)

// GetFireTrend returns an entry for every day that the period touches, in the state's time zone.
func (s *Service) GetFireTrend(ctx context.Context, user api.User, filter Filter) (trend api.FireTrend, err error) {
	selected, err := s.newSelection(ctx, user, filter)
	if err != nil {
		return trend, err
	}
	// Searching a list of midnights is several times faster than a time zone conversion per row.
	var dayStarts []time.Time
	var dates []string
	year, month, day := filter.From.In(s.TimeZone).Date()
	for start := time.Date(year, month, day, 0, 0, 0, 0, s.TimeZone); start.Before(filter.To); start = start.AddDate(0, 0, 1) {
		dayStarts, dates = append(dayStarts, start), append(dates, start.Format(time.DateOnly))
	}
	err = selected.db.Raw(`
		SELECT * FROM unnest(?::text[]) WITH ORDINALITY AS days (date, day_number)
		LEFT JOIN (?) AS hotspots USING (day_number) LEFT JOIN (?) AS fires USING (day_number) ORDER BY day_number`,
		database.Array(dates),
		selected.queryHotspots().Group("day_number").
			Select("width_bucket(acquired_at, ?::timestamptz[]) AS day_number, "+hotspotCountsSQL, database.Array(dayStarts)),
		selected.queryReports("type = 'fire'").Group("day_number").
			Select("width_bucket(captured_at, ?::timestamptz[]) AS day_number, count(*) AS fire_report_count", database.Array(dayStarts)),
	).Find(&trend.Items).Error
	return trend, err
}

// GetFireStatistics returns an entry for every division that user answers for.
func (s *Service) GetFireStatistics(ctx context.Context, user api.User, filter Filter) (statistics api.FireStatistics, err error) {
	selected, err := s.newSelection(ctx, user, filter)
	if err != nil {
		return statistics, err
	}
	hotspotCounts := selected.queryHotspots().Group("division_id").
		Select("division_id AS id, count(verified_at) AS verified_count, " + hotspotCountsSQL)
	fireCounts := selected.queryReports("type = 'fire'").Group("division_id").
		Select(`division_id AS id, count(*) AS fire_report_count,
			percentile_cont(0.5) WITHIN GROUP (ORDER BY acknowledge_seconds) AS median_acknowledge_seconds`)
	err = selected.db.
		Table("divisions LEFT JOIN (?) hotspots USING (id) LEFT JOIN (?) fires USING (id)", hotspotCounts, fireCounts).
		Select(`id AS division_id, name AS division_name, hotspot_count, persistent_count, verified_count,
			fire_report_count, median_acknowledge_seconds`).
		Scopes(database.WhereSet("id = ?", hotspots.GetManagedDivisionID(user)), database.WhereSet("id = ?", filter.DivisionID)).
		Order("lower(name)").Find(&statistics.Items).Error
	return statistics, err
}

// GetHotspotHeat counts hotspots per grid cell, and places each count at its hotspots' centre.
func (s *Service) GetHotspotHeat(ctx context.Context, user api.User, filter Filter) (heat api.HotspotHeat, err error) {
	selected, err := s.newSelection(ctx, user, filter)
	if err != nil {
		return heat, err
	}
	heat.CellSizeDeg = 1.0 / heatCellsPerDegree
	err = selected.db.Raw("? GROUP BY floor(lat * ?), floor(lng * ?)",
		selected.queryHotspots().Select("round(avg(lat) * 1e3) / 1e3 AS lat, round(avg(lng) * 1e3) / 1e3 AS lng, "+hotspotCountsSQL),
		heatCellsPerDegree, heatCellsPerDegree).Find(&heat.Items).Error
	return heat, err
}
