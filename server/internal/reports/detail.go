package reports

import (
	"cmp"
	"context"
	"database/sql"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"machan/server/internal/api"
	"machan/server/internal/apperror"
)

// submissionEventID is below every stored status event's id.
const submissionEventID = "0"

// GetDetail returns a report with everything that has happened to it, from one snapshot.
func (s *Service) GetDetail(ctx context.Context, user api.User, id uuid.UUID) (detail api.ReportDetail, err error) {
	var storedEvents []api.StatusEvent
	err = s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if detail.Report, err = getReport(QueryVisible(tx, user, nil), id, apperror.NotFound("report", id)); err != nil {
			return err
		}
		return cmp.Or(
			queryAttachments(tx).Where("report_id = ?", id).Order("sort_index").Find(&detail.Attachments).Error,
			queryComments(tx, id).Order("comments.created_at").Find(&detail.Comments).Error,
			queryStatusEvents(tx, id).Order("status_events.id").Find(&storedEvents).Error,
		)
	}, &sql.TxOptions{Isolation: sql.LevelRepeatableRead, ReadOnly: true})

	detail.StatusEvents = append([]api.StatusEvent{{
		ID: submissionEventID, ReportID: id, From: api.ReportStatusDraft, To: api.ReportStatusSubmitted,
		ByUserID: detail.AuthorID, ByUserName: detail.AuthorName, At: detail.ReceivedAt,
	}}, storedEvents...)
	detail.AllowedTransitions = listTransitions(user.Role, detail.Status)
	return detail, err
}
