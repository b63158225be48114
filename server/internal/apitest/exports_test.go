package apitest

import (
	"bytes"
	"encoding/csv"
	"encoding/xml"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"machan/server/internal/api"
)

// readCSV returns a file's rows by heading. It requires the byte order mark that Excel needs.
func readCSV(file response) []map[string]string {
	content, hasByteOrderMark := bytes.CutPrefix(file.requireSuccess().Body, []byte("\uFEFF"))
	require.True(file.t, hasByteOrderMark)
	rows, err := csv.NewReader(bytes.NewReader(content)).ReadAll()
	require.NoError(file.t, err)
	return mapItems(rows[1:], func(row []string) map[string]string {
		cells := map[string]string{}
		for index, heading := range rows[0] {
			cells[heading] = row[index]
		}
		return cells
	})
}

func TestCSVExportHoldsFilteredReportsInLocalTime(t *testing.T) {
	f := newFixture(t)
	input := sambalpur.buildReport(api.ReportTypeSeizure)
	input.CapturedAt, input.Notes = time.Date(2026, 3, 9, 20, 0, 0, 0, time.UTC), "ଶାଳ କାଠ, \"two\"\nlines"
	report := f.guard.submit(input)
	f.guard.submit(sambalpur.buildReport(api.ReportTypeFire))

	file := f.supervisor.get("/exports/reports?format=csv&type=seizure")

	rows := readCSV(file)
	require.Len(t, rows, 1)
	assert.Subset(t, rows[0], map[string]string{
		"report_id": report.ID.String(), "author": "Bikash Naik", "division": "Sambalpur", "captured_at": "2026-03-10 01:30:00",
		"latitude": "21.5", "notes": input.Notes, "value_inr": "185000", "case_no": "OR/12/2027", "area_ha": "", "animal_count": "",
	})
	assert.Regexp(t, `^attachment; filename=machan-reports-[\d-]{10}\.csv$`, file.Header.Get("Content-Disposition"))
}

func TestCSVExportMakesFormulasInertButKeepsNegativeNumbers(t *testing.T) {
	f := newFixture(t)
	input := withDetails(t, sambalpur.buildReport(api.ReportTypeWildlife), object{"species": "@SUM(A1)", "behaviour": "\t-2+3"})
	input.Notes, input.Lat = "=1+1", -21.5
	f.guard.submit(input)

	row := readCSV(f.admin.get("/exports/reports?format=csv"))[0]

	assert.Subset(t, row, map[string]string{"notes": "'=1+1", "species": "'@SUM(A1)", "behaviour": "'\t-2+3", "latitude": "-21.5"})
}

func TestGeoJSONExportHoldsTypedProperties(t *testing.T) {
	f := newFixture(t)
	f.guard.submit(angul.buildReport(api.ReportTypeWildlife))
	f.guard.submit(sambalpur.buildReport(api.ReportTypeFire))

	features := decode[struct {
		Features []struct{ Geometry, Properties object }
	}](f.admin.get("/exports/reports?format=geojson")).Features

	require.Len(t, features, 2)
	assert.Equal(t, object{"type": "Point", "coordinates": []any{83.5, 21.5}}, features[0].Geometry)
	assert.Subset(t, features[0].Properties, object{"area_ha": 2.5, "threat_to_settlement": true, "fire_stage": "active"})
	assert.NotContains(t, features[0].Properties, "species")
}

func TestKMLExportKeepsMarkupInert(t *testing.T) {
	f := newFixture(t)
	input := sambalpur.buildReport(api.ReportTypeFire)
	input.Notes = "</value><img src=x>"
	f.guard.submit(input)
	var actual struct {
		Coordinates []string `xml:"Document>Placemark>Point>coordinates"`
		Values      []string `xml:"Document>Placemark>ExtendedData>Data>value"`
	}

	require.NoError(t, xml.Unmarshal(f.admin.get("/exports/reports?format=kml").requireSuccess().Body, &actual))

	assert.Equal(t, []string{"83.5,21.5"}, actual.Coordinates)
	assert.Contains(t, actual.Values, "&lt;/value>&lt;img src=x>")
}

func TestExportThatFailsMidwayBreaksConnection(t *testing.T) {
	f := newFixture(t)
	input := sambalpur.buildReport(api.ReportTypeWildlife)
	input.Notes = strings.Repeat("x", 4000)
	oldest := f.guard.submit(input)
	for range 20 {
		f.guard.submit(input)
	}
	f.execute("UPDATE reports SET lat = 'NaN' WHERE id = ?", oldest.ID)

	_, err := f.admin.client.Send(t.Context(), http.MethodGet, "/exports/reports?format=geojson", nil)

	require.Error(t, err)
}
