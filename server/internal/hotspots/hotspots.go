// Package hotspots imports and serves satellite fire detections.
package hotspots

import (
	"log/slog"
	"time"

	"gorm.io/gorm"

	"machan/server/internal/alerts"
	"machan/server/internal/api"
	"machan/server/internal/database"
	"machan/server/internal/jobs"
)

// SensorSettings names a sensor and its source URLs.
type SensorSettings struct {
	Sensor api.Sensor
	Label  string
	URLs   []string
}

// Service reads and writes hotspots.
type Service struct {
	DB           *gorm.DB
	Queue        *jobs.Queue
	Alerts       *alerts.Service
	Logger       *slog.Logger
	Sensors      []SensorSettings
	PollInterval time.Duration
	TimeZone     *time.Location
}

// StartRevision returns the revision for the hotspots that tx changes. Writers take one lock, so
// revisions commit in order and a change cursor never skips a row.
func StartRevision(tx *gorm.DB) (revision int64, err error) {
	if err := database.AcquireLock(tx, database.GeographyLock); err != nil {
		return 0, err
	}
	err = tx.Raw(`
		INSERT INTO hotspot_revisions
		SELECT greatest(max(revision) + 1, extract(epoch FROM clock_timestamp()) * 1e6) FROM hotspot_revisions
		RETURNING revision`).Scan(&revision).Error
	return revision, err
}

// GetManagedDivisionID returns the one division whose hotspots a user answers for, or nil for all.
func GetManagedDivisionID(user api.User) *api.DivisionID {
	if user.Role == api.RoleAdmin {
		return nil
	}
	return user.DivisionID
}

// ManagedBy limits a hotspots query to the user's responsibility, and to divisionID if it is set.
func ManagedBy(user api.User, divisionID *api.DivisionID) database.Scope {
	const condition = "hotspots.division_id = ?"
	return func(query *gorm.DB) *gorm.DB {
		return query.Scopes(database.WhereSet(condition, GetManagedDivisionID(user)), database.WhereSet(condition, divisionID))
	}
}
