package divisions

import (
	"context"
	"database/sql"
	"fmt"
	"strconv"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"machan/server/internal/api"
	"machan/server/internal/audit"
	"machan/server/internal/geofile"
)

// ImportRequest is a GeoJSON or KML file to import.
type ImportRequest struct {
	ActorID   *uuid.UUID
	Content   []byte
	IsPreview bool
}

const outsideHotspotsSQL = "FROM hotspots WHERE NOT ST_Covers(CAST(@boundary AS geometry), location)"

// ImportBoundary sets the state boundary to the union of the file's polygons.
func (s *Service) ImportBoundary(ctx context.Context, request ImportRequest) (result api.BoundaryImport, err error) {
	file, err := geofile.Parse(request.Content)
	if err != nil {
		return result, err
	}
	db := s.DB.WithContext(ctx)
	state, err := buildShape(db, file.Features)
	if err != nil {
		return result, err
	}
	result = api.BoundaryImport{
		AreaKm2: state.areaKm2, Boundary: state.outline, FeatureCount: len(file.Features), IsRepaired: state.isRepaired,
	}
	boundary := sql.Named("boundary", state.hexEWKB)
	err = db.Raw("SELECT count(*) "+outsideHotspotsSQL, boundary).Scan(&result.RemovedHotspotCount).Error
	if err != nil || request.IsPreview {
		return result, err
	}
	return result, s.changeGeography(ctx, func(tx *gorm.DB) error {
		// Without their validators the sources are fetched in full, which fills any added area.
		err := tx.Exec(`
			WITH removed AS (DELETE `+outsideHotspotsSQL+`),
				invalidated AS (UPDATE hotspot_sources SET etag = '', last_modified = '')
			INSERT INTO state_boundary (boundary) VALUES (@boundary)
			ON CONFLICT (is_singleton) DO UPDATE SET boundary = excluded.boundary, updated_at = now()`, boundary).Error
		if err != nil {
			return err
		}
		if err := s.OnBoundaryImported(tx); err != nil {
			return err
		}
		return audit.Record(tx, audit.Event{
			Action: api.AuditActionBoundaryImported, ActorID: request.ActorID,
			Details: map[string]string{
				"areaKm2":             fmt.Sprintf("%.0f", state.areaKm2),
				"removedHotspotCount": strconv.FormatInt(result.RemovedHotspotCount, 10),
			},
		})
	})
}
