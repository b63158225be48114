package exports

import (
	"encoding/json"
	"strconv"
	"strings"
	"time"

	"machan/server/internal/api"
)

// cell is one value of a report. Its text is empty when the value is absent.
type cell struct {
	column string
	text   string
	// isLiteral is set for a number or a boolean.
	isLiteral bool
}

// record is a report flattened into the columns that every format shares. It is reused between reports.
type record struct {
	timeZone *time.Location
	report   api.Report
	cells    []cell
}

// allDetails receives the details of any report type, whose property names do not overlap.
type allDetails struct {
	api.WildlifeDetails
	api.SeizureDetails
	api.FireDetails
}

func newRecord(timeZone *time.Location) *record { return &record{timeZone: timeZone} }

func listColumns() (columns []string) {
	empty := newRecord(time.UTC)
	empty.flatten(allDetails{})
	for _, value := range empty.cells {
		columns = append(columns, value.column)
	}
	return columns
}

func (r *record) load(report api.Report) error {
	var details allDetails
	err := json.Unmarshal(report.Details, &details)
	r.report = report
	r.flatten(details)
	return err
}

func (r *record) flatten(details allDetails) {
	r.cells = r.cells[:0]
	r.addCommonCells()
	r.addTypeCells(api.ReportTypeWildlife, func() {
		r.addText("species", details.Species)
		r.addCount("animal_count", details.Count)
		r.addText("signs", joinValues(details.Signs))
		r.addText("behaviour", details.Behaviour)
		r.addText("conflict", joinValues(details.Conflict))
	})
	r.addTypeCells(api.ReportTypeSeizure, func() {
		r.addText("produce_type", string(details.ProduceType))
		r.addNumber("quantity", &details.Quantity)
		r.addText("unit", string(details.Unit))
		r.addNumber("value_inr", details.ValueINR)
		r.addOptionalText("vehicle_no", details.VehicleNo)
		r.addCount("accused_count", details.AccusedCount)
		r.addOptionalText("case_no", details.CaseNo)
	})
	r.addTypeCells(api.ReportTypeFire, func() {
		r.addText("fire_stage", string(details.Stage))
		r.addNumber("area_ha", &details.AreaHa)
		r.addText("fire_type", string(details.FireType))
		r.addFlag("threat_to_settlement", details.ThreatToSettlement)
		r.addText("resources", details.Resources)
		r.addNumber("wind_speed_ms", details.WindSpeedMs)
		r.addNumber("wind_dir_deg", details.WindDirDeg)
	})
}

func (r *record) addCommonCells() {
	report := &r.report
	r.addText("report_id", report.ID.String())
	r.addText("type", string(report.Type))
	r.addText("status", string(report.Status))
	r.addOptionalText("division", report.DivisionName)
	r.addText("author", report.AuthorName)
	// Spreadsheets read a time only without its offset, so the zone has a column of its own.
	r.addText("captured_at", report.CapturedAt.In(r.timeZone).Format(time.DateTime))
	r.addText("received_at", report.ReceivedAt.In(r.timeZone).Format(time.DateTime))
	r.addText("time_zone", r.timeZone.String())
	r.addNumber("latitude", &report.Lat)
	r.addNumber("longitude", &report.Lng)
	r.addNumber("accuracy_m", report.AccuracyM)
	r.addNumber("original_latitude", report.OriginalLat)
	r.addNumber("original_longitude", report.OriginalLng)
	r.addFlag("low_accuracy", report.LowAccuracy)
	r.addFlag("location_edited", report.LocationEdited)
	r.addFlag("location_mocked", report.LocationMocked)
	r.addFlag("clock_skew", report.ClockSkew)
	r.addCount("attachment_count", len(report.AttachmentIDs))
	r.addText("notes", report.Notes)
}

// addTypeCells adds the columns of one report type, and leaves them empty for the other types.
func (r *record) addTypeCells(reportType api.ReportType, addCells func()) {
	firstIndex := len(r.cells)
	addCells()
	if r.report.Type != reportType {
		for index := firstIndex; index < len(r.cells); index++ {
			r.cells[index].text = ""
		}
	}
}

func (r *record) addText(column, text string) {
	r.cells = append(r.cells, cell{column: column, text: text})
}

func (r *record) addOptionalText(column string, text *string) {
	if text == nil {
		text = new("")
	}
	r.addText(column, *text)
}

func (r *record) addLiteral(column, text string) {
	r.cells = append(r.cells, cell{column: column, text: text, isLiteral: true})
}

func (r *record) addNumber(column string, number *float64) {
	text := ""
	if number != nil {
		text = formatNumber(*number)
	}
	r.addLiteral(column, text)
}

func (r *record) addCount(column string, count int) { r.addLiteral(column, strconv.Itoa(count)) }

func (r *record) addFlag(column string, flag bool) { r.addLiteral(column, strconv.FormatBool(flag)) }

func formatNumber(number float64) string { return strconv.FormatFloat(number, 'f', -1, 64) }

func joinValues[Value ~string](values []Value) string {
	texts := make([]string, len(values))
	for index, value := range values {
		texts[index] = string(value)
	}
	return strings.Join(texts, ", ")
}
