// Package exports writes reports as CSV, GeoJSON or KML.
package exports

import (
	"bufio"
	"cmp"
	"context"
	"database/sql"
	"encoding/json"
	"fmt"
	"io"
	"time"

	"golang.org/x/sync/semaphore"
	"gorm.io/gorm"

	"machan/server/internal/api"
	"machan/server/internal/apperror"
	"machan/server/internal/audit"
	"machan/server/internal/reports"
)

const (
	// maxConcurrentExports keeps slow downloads from holding the connections that phones need.
	maxConcurrentExports = 3
	outputBufferBytes    = 64 << 10
)

// encoder writes one file format.
type encoder interface {
	writeRecord(current record) error
	finish() error
}

type format struct {
	contentType string
	start       func(output *bufio.Writer) (encoder, error)
}

var formats = map[api.ExportFormat]format{
	api.ExportFormatCSV:     {contentType: "text/csv; charset=utf-8", start: startCSV},
	api.ExportFormatGeojson: {contentType: "application/geo+json", start: startGeoJSON},
	api.ExportFormatKML:     {contentType: "application/vnd.google-earth.kml+xml", start: startKML},
}

// Service exports reports.
type Service struct {
	db       *gorm.DB
	timeZone *time.Location
	slots    *semaphore.Weighted
}

// NewService returns a Service that writes times in timeZone.
func NewService(db *gorm.DB, timeZone *time.Location) *Service {
	return &Service{db: db, timeZone: timeZone, slots: semaphore.NewWeighted(maxConcurrentExports)}
}

// DescribeFile returns the name and the media type of an export made now.
func (s *Service) DescribeFile(formatName api.ExportFormat) (fileName, contentType string) {
	today := time.Now().In(s.timeZone).Format(time.DateOnly)
	return fmt.Sprintf("machan-reports-%s.%s", today, formatName), formats[formatName].contentType
}

// Write records the export in the audit log, and then streams it to output.
func (s *Service) Write(ctx context.Context, output io.Writer, user api.User, formatName api.ExportFormat, filter reports.Filter) error {
	if !s.slots.TryAcquire(1) {
		return apperror.New(api.ErrorCodeTooManyRequests, "%d exports are already running", maxConcurrentExports)
	}
	defer s.slots.Release(1)
	if err := s.recordExport(ctx, user, formatName, filter); err != nil {
		return err
	}
	rows, err := selectColumns(reports.QueryMatching(s.db.WithContext(ctx), user, filter), s.timeZone).Rows()
	if err != nil {
		return err
	}
	defer rows.Close()
	return formats[formatName].writeRows(bufio.NewWriterSize(output, outputBufferBytes), rows)
}

func (f format) writeRows(output *bufio.Writer, rows *sql.Rows) error {
	file, err := f.start(output)
	if err != nil {
		return err
	}
	current, destinations := make(record, len(columns)), make([]any, len(columns))
	for index := range current {
		destinations[index] = &current[index]
	}
	for rows.Next() {
		if err := rows.Scan(destinations...); err != nil {
			return err
		}
		if err := file.writeRecord(current); err != nil {
			return err
		}
	}
	if err := rows.Err(); err != nil {
		return err
	}
	return cmp.Or(file.finish(), output.Flush())
}

func (s *Service) recordExport(ctx context.Context, user api.User, formatName api.ExportFormat, filter reports.Filter) error {
	details := map[string]string{"format": string(formatName)}
	encodedFilter, err := json.Marshal(filter)
	if err != nil {
		return err
	}
	if err := json.Unmarshal(encodedFilter, &details); err != nil {
		return err
	}
	return audit.Record(s.db.WithContext(ctx), audit.Event{Action: api.AuditActionReportsExported, ActorID: &user.ID, Details: details})
}
