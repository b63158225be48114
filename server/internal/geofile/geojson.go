package geofile

import (
	"encoding/json"
	"errors"
	"strconv"

	"github.com/paulmach/orb"

	"machan/server/internal/apperror"
)

// geoJSONObject holds the members of every GeoJSON type, since any of them can be a file's root.
type geoJSONObject struct {
	Type        string          `json:"type"`
	Features    []geoJSONObject `json:"features"`
	Properties  map[string]any  `json:"properties"`
	Geometry    *geoJSONObject  `json:"geometry"`
	Geometries  []geoJSONObject `json:"geometries"`
	Coordinates json.RawMessage `json:"coordinates"`
}

func parseGeoJSON(text []byte) ([]Feature, error) {
	var root geoJSONObject
	if err := json.Unmarshal(text, &root); err != nil {
		if syntaxError, ok := errors.AsType[*json.SyntaxError](err); ok {
			return nil, apperror.InvalidFile("The file is not valid JSON at byte %d: %v.", syntaxError.Offset, err)
		}
		return nil, apperror.InvalidFile("The file is JSON, but does not have the structure of GeoJSON.")
	}
	objects := root.Features
	if root.Type != "FeatureCollection" {
		objects = []geoJSONObject{root}
	}
	features := make([]Feature, len(objects))
	for index, object := range objects {
		polygons, err := object.collectPolygons()
		if err != nil {
			return nil, apperror.InvalidFile("Feature %d has coordinates that do not fit its geometry type.", index+1)
		}
		features[index] = Feature{Properties: formatProperties(object.Properties), Polygons: polygons}
	}
	return features, nil
}

// polygonCoordinates has pointers and slices where orb.Polygon would read a missing number as 0.
type polygonCoordinates = [][][]*float64

func convertPolygons(coordinates ...polygonCoordinates) (orb.MultiPolygon, error) {
	polygons := make(orb.MultiPolygon, len(coordinates))
	for polygonIndex, rings := range coordinates {
		for _, positions := range rings {
			ring := make(orb.Ring, len(positions))
			for index, position := range positions {
				if len(position) < 2 || position[0] == nil || position[1] == nil {
					return nil, errors.New("position lacks its longitude or latitude")
				}
				ring[index] = orb.Point{*position[0], *position[1]}
			}
			polygons[polygonIndex] = append(polygons[polygonIndex], ring)
		}
	}
	return polygons, nil
}

func (object geoJSONObject) collectPolygons() (polygons orb.MultiPolygon, err error) {
	switch {
	case object.Geometry != nil:
		return object.Geometry.collectPolygons()
	case object.Type == "MultiPolygon":
		var coordinates []polygonCoordinates
		if err := json.Unmarshal(object.Coordinates, &coordinates); err != nil {
			return nil, err
		}
		return convertPolygons(coordinates...)
	case object.Type == "Polygon":
		var coordinates polygonCoordinates
		if err := json.Unmarshal(object.Coordinates, &coordinates); err != nil {
			return nil, err
		}
		return convertPolygons(coordinates)
	}
	for _, member := range object.Geometries {
		memberPolygons, err := member.collectPolygons()
		if err != nil {
			return nil, err
		}
		polygons = append(polygons, memberPolygons...)
	}
	return polygons, nil
}

// formatProperties keeps the values that could be a name.
func formatProperties(properties map[string]any) map[string]string {
	formatted := map[string]string{}
	for name, value := range properties {
		switch typed := value.(type) {
		case string:
			formatted[name] = typed
		case float64:
			formatted[name] = strconv.FormatFloat(typed, 'f', -1, 64)
		}
	}
	return formatted
}
