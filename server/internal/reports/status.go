package reports

import (
	"context"
	"slices"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"machan/server/internal/api"
	"machan/server/internal/apperror"
)

func listTransitions(role api.Role, from api.ReportStatus) []api.ReportStatus {
	switch {
	case role == api.RoleField:
		return []api.ReportStatus{}
	case from == api.ReportStatusSubmitted:
		return []api.ReportStatus{api.ReportStatusAcknowledged, api.ReportStatusRejected}
	case from == api.ReportStatusAcknowledged:
		return []api.ReportStatus{api.ReportStatusActionTaken}
	case from == api.ReportStatusActionTaken:
		return []api.ReportStatus{api.ReportStatusClosed}
	default:
		return []api.ReportStatus{}
	}
}

// ChangeStatus moves a report on. Of two concurrent changes, the second fails.
func (s *Service) ChangeStatus(ctx context.Context, user api.User, id uuid.UUID, input api.StatusInput) error {
	comment := ""
	if input.Comment != nil {
		comment = strings.TrimSpace(*input.Comment)
	}
	return s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		report, err := getHeader(QueryVisible(tx, user, nil), id)
		if err != nil {
			return err
		}
		if !slices.Contains(listTransitions(user.Role, report.Status), input.To) {
			return apperror.New(api.ErrorCodeIllegalTransition, "status cannot change from %s to %s", report.Status, input.To)
		}
		if input.To == api.ReportStatusRejected && comment == "" {
			return apperror.New(api.ErrorCodeCommentRequired, "a comment is required to reject a report")
		}
		if err := storeStatus(tx, report, user, input.To, comment); err != nil {
			return err
		}
		return s.alertStatusChange(tx, report, user, input.To)
	})
}

func storeStatus(tx *gorm.DB, report header, user api.User, status api.ReportStatus, comment string) error {
	assignments := map[string]any{"status": status}
	if status == api.ReportStatusAcknowledged {
		assignments["acknowledge_seconds"] = gorm.Expr("extract(epoch FROM now() - received_at)")
	}
	if status == api.ReportStatusClosed {
		assignments["closed_at"] = gorm.Expr("now()")
	}
	update := tx.Table("reports").Where("id = ? AND status = ?", report.ID, report.Status).Updates(assignments)
	if update.Error != nil {
		return update.Error
	}
	if update.RowsAffected == 0 {
		return apperror.New(api.ErrorCodeIllegalTransition, "status is no longer %s", report.Status)
	}
	err := tx.Exec("INSERT INTO status_events (report_id, from_status, to_status, by_user_id, comment) VALUES (?, ?, ?, ?, nullif(?, ''))",
		report.ID, report.Status, status, user.ID, comment).Error
	if err != nil || comment == "" {
		return err
	}
	return addSearchWords(tx, report, comment)
}

func queryStatusEvents(db *gorm.DB, reportID uuid.UUID) *gorm.DB {
	return db.Table("status_events").
		Select(`status_events.id, report_id, from_status AS "from", to_status AS "to", by_user_id,
			users.name AS by_user_name, comment, status_events.created_at AS at`).
		Joins("JOIN users ON users.id = by_user_id").Where("report_id = ?", reportID)
}
