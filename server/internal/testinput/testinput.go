// Package testinput builds valid requests and files for tests and tools.
package testinput

import (
	"encoding/json"
	"fmt"
	"math/rand/v2"
	"strings"
	"time"

	"github.com/google/uuid"

	"machan/server/internal/api"
	"machan/server/internal/firms"
)

// BuildDetails returns valid details. Those of a wildlife report raise no alert.
func BuildDetails(reportType api.ReportType) json.RawMessage {
	switch reportType {
	case api.ReportTypeWildlife:
		return []byte(`{"species":"Asian elephant","count":12,"signs":["direct_sighting"],"behaviour":"Feeding","conflict":[]}`)
	case api.ReportTypeSeizure:
		return []byte(`{"produceType":"timber","quantity":5.1,"unit":"cubic_metres","valueInr":185000,"vehicleNo":"OD 15 AB 1234","accusedCount":2,"caseNo":"OR/12/2027"}`)
	default:
		return []byte(`{"stage":"active","areaHa":2.5,"fireType":"surface","threatToSettlement":true,"resources":"Two crews and a water tanker","windSpeedMs":3.2,"windDirDeg":270}`)
	}
}

// BuildReport returns a report that announces two attachments.
func BuildReport(reportType api.ReportType, lat, lng float64) api.ReportInput {
	return api.ReportInput{
		Type: reportType, Details: BuildDetails(reportType), Lat: lat, Lng: lng, AccuracyM: new(8.0),
		CapturedAt:    time.Now().UTC().Truncate(time.Millisecond),
		Notes:         "Seen on the ridge north of the beat office, moving east with the wind.",
		AttachmentIDs: []uuid.UUID{uuid.New(), uuid.New()},
	}
}

// BuildPhoto returns incompressible bytes that start like a JPEG and depend only on id.
func BuildPhoto(id uuid.UUID, byteCount int) []byte {
	var seed [32]byte
	copy(seed[:], id[:])
	content := make([]byte, byteCount)
	_, _ = rand.NewChaCha8(seed).Read(content) // ChaCha8.Read never fails.
	copy(content, "\xff\xd8\xff\xe0")
	return content
}

// ListCorners returns the closed ring of a rectangle.
func ListCorners(west, south, east, north float64) [][2]float64 {
	return [][2]float64{{west, south}, {east, south}, {east, north}, {west, north}, {west, south}}
}

// BuildRectangle returns a rectangular GeoJSON feature with a name.
func BuildRectangle(name string, west, south, east, north float64) string {
	return BuildPolygon(name, ListCorners(west, south, east, north))
}

// BuildPolygon returns a GeoJSON feature with a name.
func BuildPolygon(name string, ring [][2]float64) string {
	positions := make([]string, len(ring))
	for index, position := range ring {
		positions[index] = fmt.Sprintf("[%g,%g]", position[0], position[1])
	}
	return fmt.Sprintf(`{"type":"Feature","properties":{"name":%q},"geometry":{"type":"Polygon","coordinates":[[%s]]}}`,
		name, strings.Join(positions, ","))
}

// BuildFeatureCollection returns a GeoJSON file.
func BuildFeatureCollection(features ...string) string {
	return `{"type":"FeatureCollection","features":[` + strings.Join(features, ",") + `]}`
}

// BuildDetection returns a detection of nominal confidence, acquired age ago.
func BuildDetection(lat, lng float64, age time.Duration) firms.Detection {
	return firms.Detection{
		Lat: lat, Lng: lng, BrightnessK: 331.2, FrpMw: 12.4, Confidence: api.ConfidenceNominal,
		AcquiredAt: time.Now().UTC().Add(-age).Truncate(time.Minute),
	}
}

// BuildFIRMSFile returns detections as a VIIRS file.
func BuildFIRMSFile(detections ...firms.Detection) string {
	var file strings.Builder
	file.WriteString("latitude,longitude,bright_ti4,scan,track,acq_date,acq_time,satellite,confidence,version,bright_ti5,frp,daynight\n")
	for _, detection := range detections {
		fmt.Fprintf(&file, "%.5f,%.5f,%.2f,0.42,0.61,%s,N20,%s,2.0NRT,292.56,%.2f,D\n", detection.Lat, detection.Lng,
			detection.BrightnessK, detection.AcquiredAt.Format("2006-01-02,1504"), detection.Confidence, detection.FrpMw)
	}
	return file.String()
}
