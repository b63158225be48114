package hotspots

import (
	"time"

	"gorm.io/gorm"

	"machan/server/internal/alerts"
	"machan/server/internal/api"
)

const maxAlertAge = 24 * time.Hour

// alertDivisions gives each division one alert for its hotspots with an id above lastKnownID.
// Persistence alone never silences a hotspot, because a slope can burn for weeks.
func (s *Service) alertDivisions(tx *gorm.DB, lastKnownID int64) error {
	var summaries []struct {
		DivisionID api.DivisionID
		api.AlertParameters
	}
	err := tx.Table("hotspots").
		Select(`division_id, divisions.name AS division_name, count(*) AS hotspot_count,
			count(*) FILTER (WHERE is_persistent) AS persistent_count,
			concat_ws(',', min(lng), min(lat), max(lng), max(lat)) AS bbox`).
		Joins("JOIN divisions ON divisions.id = division_id").
		Where("hotspots.id > ? AND acquired_at > ? AND confidence <> 'low'", lastKnownID, time.Now().Add(-maxAlertAge)).
		Where(`NOT (is_persistent AND EXISTS (
			SELECT FROM hotspots AS nearby WHERE nearby.industry_confirmed_by IS NOT NULL AND ` + isNearbySQL + `))`).
		Group("division_id, divisions.name").Find(&summaries).Error
	if err != nil {
		return err
	}
	for _, summary := range summaries {
		event := alerts.Event{Kind: api.AlertKindSatelliteHotspots, Parameters: summary.AlertParameters}
		if err := s.Alerts.Publish(tx, event, alerts.StaffOf(summary.DivisionID)); err != nil {
			return err
		}
	}
	return nil
}
