package statistics

import (
	"context"
	"time"

	"golang.org/x/sync/errgroup"
	"gorm.io/gorm"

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
	var dayStarts []time.Time
	year, month, day := filter.From.In(s.TimeZone).Date()
	for start := time.Date(year, month, day, 0, 0, 0, 0, s.TimeZone); start.Before(filter.To); start = start.AddDate(0, 0, 1) {
		dayStarts = append(dayStarts, start)
		trend.Items = append(trend.Items, api.FireTrendDay{Date: start.Format(time.DateOnly)})
	}

	var hotspotDays, fireDays []struct {
		api.FireTrendDay
		DayIndex int
	}
	var group errgroup.Group
	group.Go(func() error {
		return groupByDay(selected.queryHotspots(), "acquired_at", dayStarts, hotspotCountsSQL).Find(&hotspotDays).Error
	})
	group.Go(func() error {
		return groupByDay(selected.queryReports("type = 'fire'"), "captured_at", dayStarts, "count(*) AS fire_report_count").Find(&fireDays).Error
	})
	err = group.Wait()
	for _, counted := range hotspotDays {
		trend.Items[counted.DayIndex].HotspotCount = counted.HotspotCount
		trend.Items[counted.DayIndex].PersistentCount = counted.PersistentCount
	}
	for _, counted := range fireDays {
		trend.Items[counted.DayIndex].FireReportCount = counted.FireReportCount
	}
	return trend, err
}

// groupByDay searches a list of midnights, which spares a time zone conversion per row.
func groupByDay(query *gorm.DB, timeColumn string, dayStarts []time.Time, aggregates string) *gorm.DB {
	return query.Select("width_bucket("+timeColumn+", ?::timestamptz[]) - 1 AS day_index, "+aggregates, database.Array(dayStarts)).
		Group("day_index")
}

// GetFireStatistics returns an entry for every division that user answers for.
func (s *Service) GetFireStatistics(ctx context.Context, user api.User, filter Filter) (statistics api.FireStatistics, err error) {
	selected, err := s.newSelection(ctx, user, filter)
	if err != nil {
		return statistics, err
	}
	hotspotCounts := selected.queryHotspots().Group("division_id").
		Select("division_id AS id, count(verified_at) AS verified_count, " + hotspotCountsSQL)
	// A median over each division's array spares sorting every report by division first.
	fireCounts := selected.queryReports("type = 'fire'").Group("division_id").
		Select("division_id AS id, count(*) AS fire_report_count, array_agg(acknowledge_seconds) AS delays")
	err = selected.db.
		Table("divisions LEFT JOIN (?) hotspots USING (id) LEFT JOIN (?) fires USING (id)", hotspotCounts, fireCounts).
		Select(`id AS division_id, name AS division_name, hotspot_count, persistent_count, verified_count, fire_report_count,
			(SELECT percentile_cont(0.5) WITHIN GROUP (ORDER BY delay) FROM unnest(delays) AS delay) AS median_acknowledge_seconds`).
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
