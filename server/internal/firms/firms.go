// Package firms parses NASA FIRMS active fire files in every dialect, by column name.
package firms

import (
	"cmp"
	"errors"
	"fmt"
	"strconv"
	"strings"
	"time"

	"machan/server/internal/api"
	"machan/server/internal/apperror"
	"machan/server/internal/spreadsheet"
)

const (
	// MaxFileBytes holds a peak week for all of South Asia several times over.
	MaxFileBytes = 64 << 20

	// The MODIS Fire User's Guide divides confidence percentages at these values.
	minNominalPercent = 30
	minHighPercent    = 80

	maxBrightnessK = 2000
	maxPowerMw     = 100_000
)

var columns = []spreadsheet.Column{
	{Name: "latitude"},
	{Name: "longitude"},
	{Name: "brightness", Aliases: []string{"bright_ti4"}},
	{Name: "acq_date"},
	{Name: "acq_time"},
	{Name: "confidence"},
	{Name: "frp"},
	{Name: "version", IsOptional: true},
}

// Detection is one row.
type Detection struct {
	Lat         float64
	Lng         float64
	BrightnessK float64
	FrpMw       float64
	Confidence  api.Confidence
	AcquiredAt  time.Time
}

// File is the result of Parse.
type File struct {
	Detections []Detection
	// Warning counts the unreadable rows and describes the first. It is nil when there are none.
	Warning *string
}

// Parse skips unreadable rows. It fails when the header is missing or no row is readable.
func Parse(content []byte) (file File, err error) {
	if len(content) > MaxFileBytes {
		return file, apperror.InvalidFile("The file is larger than %d MB. Split it by date.", MaxFileBytes>>20)
	}
	rows, err := spreadsheet.Read(content, columns)
	if err != nil {
		return file, err
	}
	skippedCount, firstProblem := 0, ""
	for row := range rows {
		detection, err := parseRow(row)
		if err != nil {
			skippedCount++
			firstProblem = cmp.Or(firstProblem, fmt.Sprintf("line %d: %v", row.Line, err))
		} else if !isProvisional(row.Get("version")) {
			file.Detections = append(file.Detections, detection)
		}
	}
	if skippedCount > 0 && len(file.Detections) == 0 {
		return file, apperror.InvalidFile("No row is readable; %s.", firstProblem)
	}
	if skippedCount > 0 {
		file.Warning = new(fmt.Sprintf("Unreadable rows skipped: %d. The first is %s.", skippedCount, firstProblem))
	}
	return file, nil
}

// isProvisional recognizes RT and URT rows. NASA withdraws them within hours, in favour of an NRT
// row with other coordinates, so keeping them would show each fire twice.
func isProvisional(version string) bool {
	return strings.HasSuffix(version, "RT") && !strings.HasSuffix(version, "NRT")
}

func parseRow(row spreadsheet.Row) (Detection, error) {
	if row.Err != nil {
		return Detection{}, row.Err
	}
	if row.IsShort {
		return Detection{}, errors.New("the row has fewer cells than the header")
	}
	lat, latErr := parseNumber(row, "latitude", -90, 90)
	lng, lngErr := parseNumber(row, "longitude", -180, 180)
	brightness, brightnessErr := parseNumber(row, "brightness", 0, maxBrightnessK)
	// Background subtraction occasionally leaves a small negative power.
	power, powerErr := parseNumber(row, "frp", -maxPowerMw, maxPowerMw)
	confidence, confidenceErr := parseConfidence(row)
	acquiredAt, timeErr := parseAcquisitionTime(row.Get("acq_date"), row.Get("acq_time"))
	detection := Detection{Lat: lat, Lng: lng, BrightnessK: brightness, FrpMw: power, Confidence: confidence, AcquiredAt: acquiredAt}
	return detection, cmp.Or(latErr, lngErr, brightnessErr, powerErr, confidenceErr, timeErr)
}

func parseNumber(row spreadsheet.Row, column string, minimum, maximum float64) (float64, error) {
	number, err := strconv.ParseFloat(row.Get(column), 64)
	if isInRange := number >= minimum && number <= maximum; err != nil || !isInRange {
		return 0, fmt.Errorf("%s %.40q is not a number from %g to %g with a decimal point", column, row.Get(column), minimum, maximum)
	}
	return number, nil
}

func parseConfidence(row spreadsheet.Row) (api.Confidence, error) {
	switch strings.ToLower(row.Get("confidence")) {
	case "l", "low":
		return api.ConfidenceLow, nil
	case "n", "nominal":
		return api.ConfidenceNominal, nil
	case "h", "high":
		return api.ConfidenceHigh, nil
	}
	switch percent, err := parseNumber(row, "confidence", 0, 100); {
	case err != nil:
		return "", fmt.Errorf("confidence %.40q is not low, nominal, high or 0 to 100", row.Get("confidence"))
	case percent >= minHighPercent:
		return api.ConfidenceHigh, nil
	case percent >= minNominalPercent:
		return api.ConfidenceNominal, nil
	default:
		return api.ConfidenceLow, nil
	}
}

// parseAcquisitionTime reads a UTC time as HHMM, with or without padding or a colon.
func parseAcquisitionTime(dateText, timeText string) (time.Time, error) {
	acquiredAt, err := time.Parse("2006-1-2 1504",
		fmt.Sprintf("%s %04s", strings.ReplaceAll(dateText, "/", "-"), strings.Replace(timeText, ":", "", 1)))
	if err != nil || timeText == "" {
		return acquiredAt, fmt.Errorf("acq_date %.40q and acq_time %.40q are not YYYY-MM-DD and HHMM", dateText, timeText)
	}
	return acquiredAt, nil
}
