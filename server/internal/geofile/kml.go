package geofile

import (
	"bytes"
	"encoding/xml"
	"errors"
	"fmt"
	"io"
	"regexp"
	"slices"
	"strconv"
	"strings"

	"github.com/paulmach/orb"

	"machan/server/internal/apperror"
)

var spacedCommaPattern = regexp.MustCompile(`\s*,\s*`)

type kmlGeometry struct {
	Polygons []struct {
		OuterRings []string `xml:"outerBoundaryIs>LinearRing>coordinates"`
		InnerRings []string `xml:"innerBoundaryIs>LinearRing>coordinates"`
	} `xml:"Polygon"`
	Members []kmlGeometry `xml:"MultiGeometry"`
}

type kmlPlacemark struct {
	kmlGeometry
	Name string `xml:"name"`
	Data []struct {
		Name  string `xml:"name,attr"`
		Value string `xml:"value"`
	} `xml:"ExtendedData>Data"`
	SimpleData []struct {
		Name  string `xml:"name,attr"`
		Value string `xml:",chardata"`
	} `xml:"ExtendedData>SchemaData>SimpleData"`
}

// parseKML reads every placemark, at any depth.
func parseKML(text []byte) (features []Feature, err error) {
	decoder := xml.NewDecoder(bytes.NewReader(text))
	// Parse has already turned the bytes into UTF-8, whatever the XML declaration names.
	decoder.CharsetReader = func(_ string, input io.Reader) (io.Reader, error) { return input, nil }
	for {
		token, err := decoder.Token()
		if errors.Is(err, io.EOF) {
			return features, nil
		}
		if err != nil {
			return nil, apperror.InvalidFile("The file is not valid KML: %v.", err)
		}
		if element, ok := token.(xml.StartElement); ok && element.Name.Local == "Placemark" {
			feature, err := decodePlacemark(decoder, element)
			if err != nil {
				return nil, apperror.InvalidFile("Placemark %d is not valid KML: %v.", len(features)+1, err)
			}
			features = append(features, feature)
		}
	}
}

func decodePlacemark(decoder *xml.Decoder, element xml.StartElement) (feature Feature, err error) {
	var placemark kmlPlacemark
	if err := decoder.DecodeElement(&placemark, &element); err != nil {
		return feature, err
	}
	feature.Properties = map[string]string{"name": placemark.Name}
	for _, data := range placemark.Data {
		feature.Properties[data.Name] = data.Value
	}
	for _, data := range placemark.SimpleData {
		feature.Properties[data.Name] = data.Value
	}
	feature.Polygons, err = placemark.appendPolygons(nil)
	return feature, err
}

func (geometry kmlGeometry) appendPolygons(polygons orb.MultiPolygon) (_ orb.MultiPolygon, err error) {
	for _, element := range geometry.Polygons {
		rings := slices.Concat(element.OuterRings, element.InnerRings)
		polygon := make(orb.Polygon, len(rings))
		for index, coordinates := range rings {
			if polygon[index], err = parseKMLRing(coordinates); err != nil {
				return nil, err
			}
		}
		polygons = append(polygons, polygon)
	}
	for _, member := range geometry.Members {
		if polygons, err = member.appendPolygons(polygons); err != nil {
			return nil, err
		}
	}
	return polygons, nil
}

func parseKMLRing(coordinates string) (ring orb.Ring, err error) {
	for tuple := range strings.FieldsSeq(spacedCommaPattern.ReplaceAllString(coordinates, ",")) {
		lngText, rest, _ := strings.Cut(tuple, ",")
		latText, altitudeText, _ := strings.Cut(rest, ",")
		lng, lngErr := strconv.ParseFloat(lngText, 64)
		lat, latErr := strconv.ParseFloat(latText, 64)
		if lngErr != nil || latErr != nil || strings.Contains(altitudeText, ",") {
			return nil, fmt.Errorf("coordinate %.60q is not longitude,latitude[,altitude]", tuple)
		}
		ring = append(ring, orb.Point{lng, lat})
	}
	return ring, nil
}
