// Package reports stores field reports with their attachments, status history and comments.
package reports

import (
	"cmp"
	"database/sql"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"machan/server/internal/alerts"
	"machan/server/internal/api"
	"machan/server/internal/apperror"
	"machan/server/internal/contract"
	"machan/server/internal/database"
	"machan/server/internal/media"
)

// Service reads and writes reports on behalf of a user.
type Service struct {
	DB       *gorm.DB
	Contract *contract.Contract
	Alerts   *alerts.Service
	Media    *media.Store
	TimeZone *time.Location
}

// supervisedReportsSQL lists a report once for each division that supervises it. Unlike an OR of
// the two columns, it lets PostgreSQL merge two index scans that are already in order.
const supervisedReportsSQL = `(
	SELECT division_id supervising_division_id, * FROM reports
	UNION ALL SELECT second_division_id, * FROM reports) AS reports`

// visibleTo is the one authorization rule for reading reports.
func visibleTo(user api.User) database.Scope {
	return func(query *gorm.DB) *gorm.DB {
		switch user.Role {
		case api.RoleAdmin:
			return query.Table("reports")
		case api.RoleSupervisor:
			return query.Table(supervisedReportsSQL).Where("supervising_division_id = ?", user.DivisionID)
		default:
			return queryAuthored(query, user)
		}
	}
}

// QueryVisible starts a query for the reports that user may read, in divisionID if it is set.
func QueryVisible(db *gorm.DB, user api.User, divisionID *api.DivisionID) *gorm.DB {
	return db.Scopes(visibleTo(user), database.WhereSet("reports.division_id = ?", divisionID))
}

// findReports completes and runs a query on the reports table.
func findReports(query *gorm.DB) ([]api.Report, error) {
	rows, err := query.Select(reportColumns).Joins(reportJoins).Rows()
	if err != nil {
		return nil, err
	}
	defer rows.Close()
	found := []api.Report{}
	for rows.Next() {
		report, err := scanReport(rows)
		if err != nil {
			return nil, err
		}
		found = append(found, report)
	}
	return found, rows.Err()
}

const (
	reportColumns = `reports.id, reports.type, reports.status, reports.author_id,
		(SELECT name FROM users WHERE users.id = reports.author_id),
		reports.division_id, (SELECT name FROM divisions WHERE divisions.id = reports.division_id),
		reports.captured_at, reports.received_at, lat, lng, accuracy_m, original_lat, original_lng, hotspot_id,
		low_accuracy, location_edited, location_mocked, clock_skew, notes, details,
		attachment_ids, coalesce(document_ids, received_document_ids, '[]'), received_count, first_photo_id`
	reportJoins = `CROSS JOIN LATERAL (
		SELECT count(*) AS received_count,
			(array_agg(id ORDER BY sort_index) FILTER (WHERE kind = 'photo'))[1] AS first_photo_id,
			jsonb_agg(id) FILTER (WHERE kind = 'document') AS received_document_ids
		FROM attachments WHERE report_id = reports.id) AS received`
)

func scanReport(rows *sql.Rows) (r api.Report, err error) {
	err = rows.Scan(&r.ID, &r.Type, &r.Status, &r.AuthorID, &r.AuthorName, &r.DivisionID, &r.DivisionName,
		&r.CapturedAt, &r.ReceivedAt, &r.Lat, &r.Lng, &r.AccuracyM, &r.OriginalLat, &r.OriginalLng, &r.HotspotID,
		&r.LowAccuracy, &r.LocationEdited, &r.LocationMocked, &r.ClockSkew, &r.Notes, (*[]byte)(&r.Details),
		database.JSON{Content: &r.AttachmentIDs}, database.JSON{Content: &r.DocumentIDs},
		&r.ReceivedAttachmentCount, &r.ThumbnailAttachmentID)
	return r, err
}

// getReport reads from query, which must carry the caller's scope.
func getReport(query *gorm.DB, id uuid.UUID, missingError error) (api.Report, error) {
	found, err := findReports(query.Where("reports.id = ?", id))
	if err != nil || len(found) == 0 {
		return api.Report{}, cmp.Or(err, missingError)
	}
	return found[0], nil
}

// header is the part of a report that the rules for attachments, comments and statuses need.
type header struct {
	ID               uuid.UUID
	Type             api.ReportType
	Status           api.ReportStatus
	AuthorID         uuid.UUID
	DivisionID       *api.DivisionID
	DivisionName     *string
	AuthorDivisionID *api.DivisionID
	CapturedAt       time.Time
	AttachmentIDs    []uuid.UUID `gorm:"column:attachment_ids;serializer:json"`
	DocumentIDs      []uuid.UUID `gorm:"column:document_ids;serializer:json"`
}

// getHeader reads from query, which must carry the caller's scope.
func getHeader(query *gorm.DB, id uuid.UUID) (report header, err error) {
	err = query.Select(`id, type, status, author_id, division_id, author_division_id, captured_at, attachment_ids, document_ids,
		(SELECT name FROM divisions WHERE divisions.id = division_id) AS division_name`).
		Where("reports.id = ?", id).Scan(&report).Error
	if err == nil && report.Type == "" {
		err = apperror.NotFound("report", id)
	}
	return report, err
}

// queryAuthored starts a query for the user's own reports, which are all that sync may touch.
func queryAuthored(db *gorm.DB, user api.User) *gorm.DB {
	return db.Table("reports").Where("reports.author_id = ?", user.ID)
}
