// Package geofile reads the polygons and properties of a GeoJSON or KML file.
package geofile

import (
	"bytes"
	"math"
	"slices"
	"unicode/utf8"

	"github.com/paulmach/orb"
	"golang.org/x/text/encoding/unicode"
	"golang.org/x/text/transform"

	"machan/server/internal/apperror"
)

const minRingPointCount = 4

// Feature is one feature or placemark that has an area.
type Feature struct {
	// Number counts every feature of the file from 1.
	Number     int
	Properties map[string]string
	Polygons   orb.MultiPolygon
}

// File is the usable content of a boundary file.
type File struct {
	Features []Feature
	// SkippedCount counts the features without a polygon, such as label points.
	SkippedCount int
}

// Parse drops Z values and closes open rings. It does not repair self-intersections.
func Parse(content []byte) (file File, err error) {
	text, _, err := transform.Bytes(unicode.BOMOverride(transform.Nop), content)
	text = bytes.TrimSpace(text)
	var features []Feature
	switch isText := err == nil && utf8.Valid(text); {
	case isText && bytes.HasPrefix(text, []byte("{")):
		features, err = parseGeoJSON(text)
	case isText && bytes.HasPrefix(text, []byte("<")):
		features, err = parseKML(text)
	default:
		err = apperror.InvalidFile("The file is not GeoJSON or KML in UTF-8. Unzip a KMZ file, or export a shapefile as GeoJSON.")
	}
	if err != nil {
		return File{}, err
	}
	for index, feature := range features {
		feature.Number = index + 1
		feature.Polygons = slices.DeleteFunc(feature.Polygons, func(polygon orb.Polygon) bool { return len(polygon) == 0 })
		if len(feature.Polygons) == 0 {
			file.SkippedCount++
			continue
		}
		if err := normalizeRings(feature); err != nil {
			return File{}, err
		}
		file.Features = append(file.Features, feature)
	}
	if len(file.Features) == 0 {
		return File{}, apperror.InvalidFile("The file has no polygon. Boundaries drawn as lines must be converted to polygons.")
	}
	return file, nil
}

func normalizeRings(feature Feature) error {
	for _, polygon := range feature.Polygons {
		for index, ring := range polygon {
			for _, point := range ring {
				if isInRange := math.Abs(point.Lon()) <= 180 && math.Abs(point.Lat()) <= 90; !isInRange {
					return apperror.InvalidFile("Feature %d has projected coordinates (%.0f, %.0f), not longitude and latitude. "+
						"Export the layer in WGS 84 (EPSG:4326).", feature.Number, point.X(), point.Y())
				}
			}
			if len(ring) > 0 && ring[0] != ring[len(ring)-1] {
				ring = append(ring, ring[0])
			}
			if len(ring) < minRingPointCount {
				return apperror.InvalidFile("Feature %d has a polygon with fewer than 3 corners.", feature.Number)
			}
			polygon[index] = ring
		}
	}
	return nil
}
