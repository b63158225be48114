package exports

import (
	"database/sql"
	"slices"
	"strings"
	"time"

	"gorm.io/gorm"
)

// column is one value that every format holds for a report.
type column struct {
	name string
	// expression is SQL. Null means that the report has no such value.
	expression string
	// isLiteral is set for a number or a boolean.
	isLiteral bool
}

// record holds one report's text for each of columns.
type record []sql.NullString

var columns = []column{
	newTextColumn("report_id", "reports.id"),
	newTextColumn("type", "type"),
	newTextColumn("status", "status"),
	newTextColumn("division", "divisions.name"),
	newTextColumn("author", "users.name"),
	// Spreadsheets read a time only without its offset, so the zone has a column of its own.
	newTextColumn("captured_at", "date_trunc('second', captured_at AT TIME ZONE time_zone)"),
	newTextColumn("received_at", "date_trunc('second', received_at AT TIME ZONE time_zone)"),
	newTextColumn("time_zone", "time_zone"),
	newLiteralColumn("latitude", "lat"),
	newLiteralColumn("longitude", "lng"),
	newLiteralColumn("accuracy_m", "accuracy_m"),
	newLiteralColumn("original_latitude", "original_lat"),
	newLiteralColumn("original_longitude", "original_lng"),
	newLiteralColumn("low_accuracy", "low_accuracy"),
	newLiteralColumn("location_edited", "location_edited"),
	newLiteralColumn("location_mocked", "location_mocked"),
	newLiteralColumn("clock_skew", "clock_skew"),
	newLiteralColumn("attachment_count", "jsonb_array_length(attachment_ids)"),
	newTextColumn("notes", "notes"),

	newTextColumn("species", "species"),
	newLiteralColumn("animal_count", "animal_count"),
	newTextColumn("signs", `translate(details ->> 'signs', '[]"', '')`),
	newTextColumn("behaviour", "details ->> 'behaviour'"),
	newTextColumn("conflict", `translate(conflicts, '[]"', '')`),

	newTextColumn("produce_type", "details ->> 'produceType'"),
	newLiteralColumn("quantity", "details ->> 'quantity'"),
	newTextColumn("unit", "details ->> 'unit'"),
	newLiteralColumn("value_inr", "value_inr"),
	newTextColumn("vehicle_no", "details ->> 'vehicleNo'"),
	newLiteralColumn("accused_count", "details ->> 'accusedCount'"),
	newTextColumn("case_no", "details ->> 'caseNo'"),

	newTextColumn("fire_stage", "details ->> 'stage'"),
	newLiteralColumn("area_ha", "details ->> 'areaHa'"),
	newTextColumn("fire_type", "details ->> 'fireType'"),
	newLiteralColumn("threat_to_settlement", "details ->> 'threatToSettlement'"),
	newTextColumn("resources", "details ->> 'resources'"),
	newLiteralColumn("wind_speed_ms", "details ->> 'windSpeedMs'"),
	newLiteralColumn("wind_dir_deg", "details ->> 'windDirDeg'"),
}

func newTextColumn(name, expression string) column { return column{name: name, expression: expression} }

func newLiteralColumn(name, expression string) column {
	return column{name: name, expression: expression, isLiteral: true}
}

// selectColumns completes a query on the reports table.
func selectColumns(query *gorm.DB, timeZone *time.Location) *gorm.DB {
	expressions := make([]string, len(columns))
	for index, current := range columns {
		expressions[index] = "(" + current.expression + ")::text"
	}
	return query.Select(strings.Join(expressions, ", ")).
		Joins("JOIN users ON users.id = author_id LEFT JOIN divisions ON divisions.id = reports.division_id").
		Joins("CROSS JOIN (SELECT ?::text AS time_zone) AS settings", timeZone.String())
}

func (r record) getText(columnName string) string {
	return r[slices.IndexFunc(columns, func(current column) bool { return current.name == columnName })].String
}
