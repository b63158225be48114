package statistics

import (
	"context"
	"slices"

	"machan/server/internal/api"
	"machan/server/internal/database"
)

const (
	maxSpeciesCount  = 200
	maxSightingCount = 2000
)

// GetWildlifeStatistics counts reports per species, and the conflicts of species if it is set.
func (s *Service) GetWildlifeStatistics(ctx context.Context, user api.User, filter Filter, species *string) (statistics api.WildlifeStatistics, err error) {
	selected, err := s.newSelection(ctx, user, filter)
	if err != nil {
		return statistics, err
	}
	err = selected.queryReports("type = 'wildlife'").Select("species, count(*) AS report_count, sum(animal_count) AS animal_count").
		Group("species").Order("report_count DESC, species").Limit(maxSpeciesCount).Find(&statistics.Species).Error
	if err != nil {
		return statistics, err
	}
	err = selected.db.Raw(`
		SELECT division_id, name AS division_name, kind, sum(report_count)::bigint AS report_count
		FROM (?) AS combinations JOIN divisions ON divisions.id = division_id, jsonb_array_elements_text(kinds::jsonb) AS kind
		GROUP BY division_id, name, kind ORDER BY lower(name), kind`,
		selected.queryReports("conflicts IS NOT NULL").Scopes(database.WhereSet("species = ?", species)).
			Select("division_id, conflicts AS kinds, count(*) AS report_count").Group("division_id, conflicts"),
	).Find(&statistics.Conflicts).Error
	return statistics, err
}

// ListSightings returns the period's newest wildlife reports in time order.
func (s *Service) ListSightings(ctx context.Context, user api.User, filter Filter, species *string) (list api.SightingList, err error) {
	selected, err := s.newSelection(ctx, user, filter)
	if err != nil {
		return list, err
	}
	ids := selected.queryReports("type = 'wildlife'").Scopes(database.WhereSet("species = ?", species)).
		Select("id").Order("captured_at DESC").Limit(maxSightingCount + 1)
	err = selected.db.Table("reports").
		Select(`reports.id, lat, lng, captured_at, species, animal_count AS count, conflicts IS NOT NULL AS has_conflict,
			divisions.name AS division_name`).
		Joins("LEFT JOIN divisions ON divisions.id = division_id").
		Where("reports.id = ANY(ARRAY(?))", ids).Order("captured_at DESC").Find(&list.Items).Error
	list.IsTruncated = len(list.Items) > maxSightingCount
	list.Items = list.Items[:min(len(list.Items), maxSightingCount)]
	slices.Reverse(list.Items)
	return list, err
}
