package firms

import (
	"encoding/json"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"machan/server/internal/api"
)

const (
	header   = "latitude,longitude,brightness,acq_date,acq_time,confidence,version,frp,daynight\n"
	validRow = "21.42,83.91,331.2,2026-03-02,245,n,2.0NRT,12.4,D\n"
)

func parseText(t *testing.T, content string) File {
	file, err := Parse([]byte(content))
	require.NoError(t, err)
	return file
}

func TestParseReadsEveryDialect(t *testing.T) {
	expected := File{Detections: []Detection{{
		Lat: 21.42, Lng: 83.91, BrightnessK: 331.2, FrpMw: 12.4, Confidence: api.ConfidenceNominal, AcquiredAt: time.Date(2026, 3, 2, 0, 5, 0, 0, time.UTC),
	}}}
	for name, content := range map[string]string{
		"MODIS API": "latitude,longitude,brightness,scan,track,acq_date,acq_time,satellite,instrument,confidence,version,bright_t31,frp,daynight\n" +
			"21.42,83.91,331.2,1,1,2026-03-02,5,Terra,MODIS,55,6.1NRT,290,12.4,N",
		"VIIRS key-less": "latitude,longitude,bright_ti4,scan,track,acq_date,acq_time,satellite,confidence,version,bright_ti5,frp,daynight\n" +
			"21.42,83.91,331.2,0.4,0.4,2026-03-02,0005,N20,nominal,2.0NRT,290,12.4,N\n",
		"VIIRS archive": "latitude,longitude,brightness,scan,track,acq_date,acq_time,satellite,instrument,confidence,version,bright_t31,frp,daynight,type\n" +
			"21.42,83.91,331.2,0.4,0.4,2026-03-02,0005,1,VIIRS,n,2,290,12.4,N,0\n",
	} {
		assert.Equal(t, expected, parseText(t, content), name)
	}
}

func TestParseNormalizesConfidence(t *testing.T) {
	for text, expected := range map[string]api.Confidence{
		"0": "low", "29": "low", "30": "nominal", "79": "nominal", "80": "high", "100": "high", "l": "low", "H": "high",
	} {
		file := parseText(t, header+"21.42,83.91,331.2,2026-03-02,245,"+text+",2,12.4,D")

		assert.Equal(t, expected, file.Detections[0].Confidence, text)
	}
}

func TestParseAcceptsHeaderWithoutRows(t *testing.T) {
	assert.Equal(t, File{}, parseText(t, header))
}

func TestParseLeavesOutProvisionalRows(t *testing.T) {
	assert.Equal(t, File{}, parseText(t, header+"21.42,83.91,331.2,2026-03-02,245,n,2.0URT,12.4,D"))
}

func TestParseSkipsUnreadableRowAndNamesCause(t *testing.T) {
	for row, expected := range map[string]string{
		"NaN,83.91,331.2,2026-03-02,245,n,2,12.4,D":     `line 3: latitude "NaN"`,
		"21.42,183.91,331.2,2026-03-02,245,n,2,12.4,D":  `longitude "183.91"`,
		"21.42,83.91,331.2,02/03/2026,245,n,2,12.4,D":   `acq_date "02/03/2026"`,
		"21.42,83.91,331.2,2026-03-02,2460,n,2,12.4,D":  `acq_time "2460"`,
		"21.42,83.91,331.2,2026-03-02,,n,2,12.4,D":      `acq_time ""`,
		"21.42,83.91,331.2,2026-03-02,245,101,2,12.4,D": `confidence "101"`,
		"21.42,83.91,331.2,2026-03-02,245,n,2,1":        "fewer cells",
	} {
		file := parseText(t, header+validRow+row)

		require.Len(t, file.Detections, 1, row)
		assert.Contains(t, *file.Warning, expected)
	}
}

func TestParseRefusesContentWithoutReadableRow(t *testing.T) {
	for _, content := range []string{"", "Invalid MAP_KEY.", "<html><body>Maintenance</body></html>", header + "21.42,83"} {
		_, err := Parse([]byte(content))

		assert.Error(t, err, content)
	}
}

func FuzzParse(f *testing.F) {
	f.Add(validRow)
	f.Fuzz(func(t *testing.T, rows string) {
		file, _ := Parse([]byte(header + rows))
		for _, detection := range file.Detections {
			require.InDelta(t, 0, detection.Lat, 90)
			require.InDelta(t, 0, detection.Lng, 180)
			require.True(t, detection.Confidence.Valid())
		}
		_, err := json.Marshal(file)
		require.NoError(t, err)
	})
}
