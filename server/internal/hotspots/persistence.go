package hotspots

import "gorm.io/gorm"

// A hotspot is persistent, and so probably industrial, when detections within 500 m fall on enough
// distinct days of the window that ends with it, and those days lie far enough apart.
const (
	persistenceWindowDays  = 60
	persistenceMinDayCount = 5
	persistenceMinSpanDays = 14

	// isNearbySQL holds for a row "nearby" within 500 m of the row "hotspots". The box, which the
	// index answers, contains that circle up to latitude 41 degrees.
	isNearbySQL = `nearby.location && ST_Expand(hotspots.location, 0.006, 0.0046)
		AND 111195 * sqrt((nearby.lat - hotspots.lat) ^ 2 + ((nearby.lng - hotspots.lng) * cosd(hotspots.lat)) ^ 2) <= 500`
)

// flagPersistent applies the rule to every hotspot whose window holds a row of this revision, so
// the result does not depend on the order of imports. The window is written as a difference to keep
// the planner on the location index: the time index would return two months of rows for each hotspot.
func (s *Service) flagPersistent(tx *gorm.DB, revision int64) error {
	return tx.Exec(`
		UPDATE hotspots SET is_persistent = true, revision = @revision
		WHERE NOT is_persistent
			AND acquired_at >= (SELECT min(acquired_at) FROM hotspots WHERE revision = @revision)
			AND acquired_at < (SELECT max(acquired_at) FROM hotspots WHERE revision = @revision) + make_interval(days => @windowDays)
			AND (SELECT count(*) >= @minDayCount AND max(day) - min(day) >= @minSpanDays FROM (
				SELECT DISTINCT (nearby.acquired_at AT TIME ZONE @timeZone)::date AS day FROM hotspots AS nearby
				WHERE hotspots.acquired_at - nearby.acquired_at BETWEEN '0' AND make_interval(days => @windowDays)
					AND `+isNearbySQL+`) AS days)`,
		map[string]any{
			"revision": revision, "timeZone": s.TimeZone.String(), "windowDays": persistenceWindowDays,
			"minDayCount": persistenceMinDayCount, "minSpanDays": persistenceMinSpanDays,
		}).Error
}
