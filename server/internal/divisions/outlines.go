package divisions

import (
	"context"
	"fmt"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/encoding/wkb"
	"gorm.io/gorm"

	"machan/server/internal/api"
	"machan/server/internal/apperror"
	"machan/server/internal/database"
	"machan/server/internal/geofile"
)

// outlineSQL simplifies the column "boundary" to about 200 m, which keeps the download small on 2G.
const outlineSQL = "ST_AsGeoJSON(ST_Multi(ST_SimplifyPreserveTopology(boundary, 0.002)), 4)::json"

// GetOutlinesVersion returns a value that changes whenever GetOutlines' result does.
func (s *Service) GetOutlinesVersion(ctx context.Context) (version string, err error) {
	err = s.DB.WithContext(ctx).Raw(`
		SELECT md5(concat((SELECT updated_at FROM state_boundary), string_agg(concat(id, updated_at), ',' ORDER BY id)))
		FROM divisions`).Scan(&version).Error
	return version, err
}

// GetOutlines returns the simplified boundaries of the state and of each division.
func (s *Service) GetOutlines(ctx context.Context) (api.Boundaries, error) {
	outlines := api.Boundaries{Divisions: []api.DivisionBoundary{}}
	err := s.DB.WithContext(ctx).Raw(`
		SELECT (SELECT `+outlineSQL+` FROM state_boundary),
			json_agg(json_build_object('id', id::text, 'name', name, 'boundary', `+outlineSQL+`) ORDER BY lower(name))
		FROM divisions`).Row().Scan(database.JSON{Content: &outlines.State}, database.JSON{Content: &outlines.Divisions})
	return outlines, err
}

// shape is the valid union of some features' polygons.
type shape struct {
	// hexEWKB is PostGIS's own text form of the full geometry.
	hexEWKB    string
	outline    api.Geometry
	areaKm2    float64
	isRepaired bool
}

func buildShape(db *gorm.DB, features []geofile.Feature) (result shape, err error) {
	var polygons orb.MultiPolygon
	for _, feature := range features {
		polygons = append(polygons, feature.Polygons...)
	}
	// Beyond half the globe, PostGIS cannot tell a polygon's inside from its outside.
	if bound := polygons.Bound(); bound.Right()-bound.Left() >= 180 || bound.Top()-bound.Bottom() >= 180 {
		return result, apperror.InvalidFile("Feature %d spans half the globe or more. Check its coordinate system.", features[0].Number)
	}
	err = db.Raw(`
		SELECT boundary::text, `+outlineSQL+`, ST_Area(boundary::geography) / 1e6, is_repaired
		FROM (
			SELECT ST_Multi(ST_Union(ST_CollectionExtract(ST_MakeValid(geom), 3))) AS boundary,
				bool_or(NOT ST_IsValid(geom, 0)) AS is_repaired
			FROM ST_Dump(ST_GeomFromWKB(?, 4326))) AS merged`, wkb.Value(polygons)).
		Row().Scan(&result.hexEWKB, database.JSON{Content: &result.outline}, &result.areaKm2, &result.isRepaired)
	if err != nil {
		return result, fmt.Errorf("merge polygons of feature %d: %w", features[0].Number, err)
	}
	if result.areaKm2 == 0 {
		return result, apperror.InvalidFile("Feature %d encloses no area.", features[0].Number)
	}
	return result, nil
}
