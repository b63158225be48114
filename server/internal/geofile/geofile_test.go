package geofile

import (
	"testing"

	"github.com/paulmach/orb"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

const (
	trianglePolygon = `{"type":"Polygon","coordinates":[[[83,21],[84,21],[84,22],[83,21]]]}`
	sampleGeoJSON   = `{"type":"FeatureCollection","crs":{"type":"name","properties":{"name":"urn:ogc:def:crs:OGC:1.3:CRS84"}},"features":[
		{"type":"Feature","properties":null,"geometry":{"type":"Point","coordinates":[83,21]}},
		{"type":"Feature","properties":{"name":"Angul","code":384,"circle":"North","note":null},"geometry":` + trianglePolygon + `}]}`
	sampleKML = `<?xml version="1.0" encoding="UTF-8"?><kml xmlns="http://www.opengis.net/kml/2.2"><Document><Folder>
		<Placemark><name>Office</name><Point><coordinates>83,21</coordinates></Point></Placemark>
		<Placemark><name>Angul</name>
			<ExtendedData><Data name="code"><value>384</value></Data><SchemaData><SimpleData name="circle">North</SimpleData></SchemaData></ExtendedData>
			<MultiGeometry><Polygon><outerBoundaryIs><LinearRing><coordinates>
				83,21,0 84, 21, 0
				84,22 83,21,0
			</coordinates></LinearRing></outerBoundaryIs></Polygon></MultiGeometry>
		</Placemark></Folder></Document></kml>`
)

var triangle = orb.MultiPolygon{{{{83, 21}, {84, 21}, {84, 22}, {83, 21}}}}

func parseText(t *testing.T, content string) File {
	file, err := Parse([]byte(content))
	require.NoError(t, err)
	return file
}

func TestGeoJSONAndKMLGiveSameFeatures(t *testing.T) {
	expected := File{SkippedCount: 1, Features: []Feature{
		{Number: 2, Properties: map[string]string{"name": "Angul", "code": "384", "circle": "North"}, Polygons: triangle},
	}}

	assert.Equal(t, expected, parseText(t, sampleGeoJSON))
	assert.Equal(t, expected, parseText(t, sampleKML))
}

func TestGeoJSONVariantsGiveSamePolygon(t *testing.T) {
	for name, content := range map[string]string{
		"bare geometry with BOM": "\uFEFF" + trianglePolygon,
		"Z values and open ring": `{"type":"MultiPolygon","coordinates":[[[[83,21,5],[84,21,5],[84,22,5]]]]}`,
		"geometry collection":    `{"type":"Feature","geometry":{"type":"GeometryCollection","geometries":[` + trianglePolygon + `]}}`,
	} {
		assert.Equal(t, triangle, parseText(t, content).Features[0].Polygons, name)
	}
}

func TestKMLKeepsHoles(t *testing.T) {
	file := parseText(t, `<Placemark><Polygon>
		<innerBoundaryIs><LinearRing><coordinates>83,21 84,21 84,22</coordinates></LinearRing></innerBoundaryIs>
		<outerBoundaryIs><LinearRing><coordinates>80,20 86,20 86,26</coordinates></LinearRing></outerBoundaryIs></Polygon></Placemark>`)

	assert.Equal(t, triangle[0], file.Features[0].Polygons[0][1:])
}

func TestParseExplainsUnusableFile(t *testing.T) {
	for content, expected := range map[string]string{
		"PK\x03\x04":        "Unzip a KMZ",
		sampleGeoJSON[:200]: "not valid JSON",
		sampleKML[:400]:     "not valid KML",
		`{"type":"LineString","coordinates":[[83,21],[84,21]]}`:                                   "no polygon",
		`{"type":"Polygon","coordinates":[[[83,21],[84,21]]]}`:                                    "fewer than 3 corners",
		`{"type":"Polygon","coordinates":[[83,21],[84,21]]}`:                                      "do not fit",
		`{"type":"Polygon","coordinates":[[[83,21],[84],[84,22]]]}`:                               "do not fit",
		`{"type":"Polygon","coordinates":[[[83,21],[84,null],[84,22]]]}`:                          "do not fit",
		`{"type":"Polygon","coordinates":[[[310000,2300000],[320000,2300000],[320000,2400000]]]}`: "projected coordinates (310000, 2300000)",
	} {
		_, err := Parse([]byte(content))

		assert.ErrorContains(t, err, expected, content)
	}
}

func FuzzParse(f *testing.F) {
	f.Add(sampleGeoJSON)
	f.Add(sampleKML)
	f.Fuzz(func(t *testing.T, content string) {
		file, _ := Parse([]byte(content))
		for _, feature := range file.Features {
			for _, polygon := range feature.Polygons {
				require.True(t, polygon[0].Closed())
				require.InDelta(t, 0, polygon.Bound().Top(), 90)
			}
		}
	})
}
