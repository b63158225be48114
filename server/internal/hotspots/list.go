package hotspots

import (
	"context"
	"fmt"
	"time"

	"gorm.io/gorm"

	"machan/server/internal/api"
	"machan/server/internal/apperror"
	"machan/server/internal/contract"
	"machan/server/internal/database"
)

const cursorFormat = "%d-%d-%d"

// changeCursor is the last row that a client has, under one state boundary.
type changeCursor struct {
	boundaryVersion int64
	revision        int64
	hotspotID       int64
}

type changedHotspot struct {
	api.Hotspot
	NumericID int64
	Revision  int64
}

// List returns the hotspots that were added or changed after the filter's change cursor.
func (s *Service) List(ctx context.Context, filter api.ListHotspotsParams) (page api.HotspotPage, err error) {
	db := s.DB.WithContext(ctx)
	query, err := filterHotspots(db, filter)
	if err != nil {
		return page, err
	}
	cursor, isValid, err := resolveCursor(db, filter.ChangeCursor)
	if err != nil {
		return page, err
	}
	var rows []changedHotspot
	err = query.
		Select(`id, id AS numeric_id, revision, sensor, lat, lng, brightness_k, frp_mw, confidence, acquired_at,
			is_persistent, verification_outcome`).
		Where("(revision, id) > (?, ?)", cursor.revision, cursor.hotspotID).
		Order("revision, id").Limit(*filter.Limit + 1).Find(&rows).Error
	if err != nil {
		return page, err
	}

	page = api.HotspotPage{IsReset: !isValid, HasMore: len(rows) > *filter.Limit, Items: make([]api.Hotspot, min(len(rows), *filter.Limit))}
	for index := range page.Items {
		page.Items[index] = rows[index].Hotspot
		cursor.revision, cursor.hotspotID = rows[index].Revision, rows[index].NumericID
	}
	page.ChangeCursor = fmt.Sprintf(cursorFormat, cursor.boundaryVersion, cursor.revision, cursor.hotspotID)
	_, offsetSeconds := time.Now().In(s.TimeZone).Zone()
	page.UTCOffsetMinutes = offsetSeconds / 60
	page.SensorStatuses, err = s.listSensorStatuses(ctx)
	return page, err
}

func filterHotspots(db *gorm.DB, filter api.ListHotspotsParams) (*gorm.DB, error) {
	to := time.Now()
	if filter.To != nil {
		to = *filter.To
	}
	from := to.Add(-time.Duration(*filter.Hours) * time.Hour)
	if filter.From != nil {
		from = *filter.From
	}
	if err := contract.ValidatePeriod(from, to); err != nil {
		return nil, err
	}
	query := db.Table("hotspots").Where("acquired_at >= ?", from).Scopes(
		database.WhereSet("acquired_at < ?", filter.To),
		database.WhereSet("sensor = ?", filter.Sensor),
		database.WhereSet("division_id = ?", filter.DivisionID),
	)
	if filter.Bbox == nil {
		return query, nil
	}
	var west, south, east, north float64
	_, err := fmt.Sscanf(*filter.Bbox+"\n", "%g,%g,%g,%g\n", &west, &south, &east, &north)
	if isOrdered := west <= east && south <= north; err != nil || !isOrdered {
		return nil, apperror.InvalidField("bbox", "must be west,south,east,north in degrees")
	}
	return query.Where("lng BETWEEN ? AND ? AND lat BETWEEN ? AND ?", west, east, south, north), nil
}

// resolveCursor starts from the beginning if text is nil, or if it was issued under another state
// boundary or for a revision that a restore has undone.
func resolveCursor(db *gorm.DB, text *string) (cursor changeCursor, isValid bool, err error) {
	var parseErr error
	if text != nil {
		_, parseErr = fmt.Sscanf(*text, cursorFormat, &cursor.boundaryVersion, &cursor.revision, &cursor.hotspotID)
	}
	var boundaryVersion int64
	var isKnownRevision bool
	err = db.Raw(`
		SELECT coalesce((SELECT extract(epoch FROM updated_at) * 1e6 FROM state_boundary), 0)::bigint,
			EXISTS (SELECT FROM hotspot_revisions WHERE revision = ?)`, cursor.revision).
		Row().Scan(&boundaryVersion, &isKnownRevision)
	if parseErr == nil && cursor.boundaryVersion == boundaryVersion && (isKnownRevision || cursor.revision == 0) {
		return cursor, true, err
	}
	return changeCursor{boundaryVersion: boundaryVersion}, text == nil, err
}
