package hotspots

import (
	"context"
	"slices"
	"strconv"
	"time"

	"gorm.io/gorm"

	"machan/server/internal/api"
	"machan/server/internal/apperror"
	"machan/server/internal/audit"
	"machan/server/internal/database"
	"machan/server/internal/firms"
)

const insertBatchSize = 10_000

// ImportCounts describes one imported file.
type ImportCounts struct {
	InStateCount int
	AddedCount   int
}

// Import stores a file's detections as the poller does, but alerts nobody.
func (s *Service) Import(ctx context.Context, sensor api.Sensor, detections []firms.Detection) (counts ImportCounts, err error) {
	err = s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := checkBoundaryExists(tx); err != nil {
			return err
		}
		revision, err := StartRevision(tx)
		if err != nil {
			return err
		}
		if counts, err = insertDetections(tx, revision, sensor, detections); err != nil {
			return err
		}
		if err := s.flagPersistent(tx, revision); err != nil {
			return err
		}
		return audit.Record(tx, audit.Event{
			Action:  api.AuditActionHotspotsImported,
			Details: map[string]string{"sensor": string(sensor), "addedCount": strconv.Itoa(counts.AddedCount)},
		})
	})
	return counts, err
}

func checkBoundaryExists(db *gorm.DB) error {
	var boundaryCount int64
	if err := db.Table("state_boundary").Count(&boundaryCount).Error; err != nil || boundaryCount > 0 {
		return err
	}
	return apperror.New(api.ErrorCodeConflict, "Import the state boundary first: only hotspots inside it are kept.")
}

// insertDetections adds the detections inside the state that are not stored yet.
func insertDetections(tx *gorm.DB, revision int64, sensor api.Sensor, detections []firms.Detection) (total ImportCounts, err error) {
	for batch := range slices.Chunk(detections, insertBatchSize) {
		var lats, lngs, brightnesses, powers []float64
		var confidences []string
		var times []time.Time
		for _, detection := range batch {
			lats, lngs = append(lats, detection.Lat), append(lngs, detection.Lng)
			brightnesses, powers = append(brightnesses, detection.BrightnessK), append(powers, detection.FrpMw)
			confidences, times = append(confidences, string(detection.Confidence)), append(times, detection.AcquiredAt)
		}
		// NOT EXISTS keeps ids short: ON CONFLICT alone would consume one per known row on every poll.
		var counts ImportCounts
		err := tx.Raw(`
			WITH inside AS (
				SELECT * FROM unnest(?::float8[], ?::float8[], ?::float8[], ?::float8[], ?::text[], ?::timestamptz[])
					AS detection (lat, lng, brightness_k, frp_mw, confidence, acquired_at)
				WHERE ST_Covers((SELECT boundary FROM state_boundary), ST_Point(lng, lat, 4326))
			), added AS (
				INSERT INTO hotspots (revision, sensor, lat, lng, brightness_k, frp_mw, confidence, acquired_at, division_id)
				SELECT ?, ?, lat, lng, brightness_k, frp_mw, confidence::hotspot_confidence, acquired_at, find_division_id(lat, lng)
				FROM inside WHERE NOT EXISTS (
					SELECT FROM hotspots WHERE (acquired_at, lat, lng, sensor, brightness_k)
						= (inside.acquired_at, inside.lat, inside.lng, ?, inside.brightness_k))
				ORDER BY acquired_at, lat
				ON CONFLICT DO NOTHING RETURNING id)
			SELECT (SELECT count(*) FROM inside) AS in_state_count, (SELECT count(*) FROM added) AS added_count`,
			database.Array(lats), database.Array(lngs), database.Array(brightnesses), database.Array(powers),
			database.Array(confidences), database.Array(times), revision, sensor, sensor).Scan(&counts).Error
		if err != nil {
			return total, err
		}
		total.InStateCount += counts.InStateCount
		total.AddedCount += counts.AddedCount
	}
	return total, nil
}
