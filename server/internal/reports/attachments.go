package reports

import (
	"context"
	"errors"
	"io/fs"
	"os"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"machan/server/internal/api"
	"machan/server/internal/apperror"
	"machan/server/internal/database"
)

const attachmentColumns = `id, report_id, kind, mime, bytes, sha256, lat, lng, taken_at, received_at, capture_source,
	location_source, '/reports/' || report_id || '/attachments/' || id AS remote_path`

func queryAttachments(db *gorm.DB) *gorm.DB { return db.Table("attachments").Select(attachmentColumns) }

// OpenAttachment returns an attachment's file, or its thumbnail, and the media type.
func (s *Service) OpenAttachment(ctx context.Context, user api.User, reportID, id uuid.UUID, isThumbnail bool) (file *os.File, mime string, err error) {
	db := s.DB.WithContext(ctx)
	var attachment api.Attachment
	err = queryAttachments(db).
		Where("report_id = (?) AND id = ?", QueryVisible(db, user, nil).Select("reports.id").Where("reports.id = ?", reportID), id).
		Take(&attachment).Error
	if err != nil {
		return nil, "", database.TranslateNotFound(err, "attachment", id)
	}
	if isThumbnail {
		mime = mimeJPEG
		file, err = s.Media.OpenThumbnail(ctx, attachment.SHA256)
	} else {
		mime = attachment.Mime
		file, err = s.Media.Open(attachment.SHA256)
	}
	if errors.Is(err, fs.ErrNotExist) {
		return nil, "", apperror.NotFound("file of attachment", id)
	}
	return file, mime, err
}

// ListReceipts tells a phone which of its reports the server holds. It checks the media volume too,
// because that may have been restored from an older backup than the database.
func (s *Service) ListReceipts(ctx context.Context, user api.User, ids []uuid.UUID) ([]api.ReportReceipt, error) {
	var rows []struct {
		ReportID     uuid.UUID
		AttachmentID *uuid.UUID
		Digest       string
	}
	err := queryAuthored(s.DB.WithContext(ctx), user).
		Select("reports.id AS report_id, attachments.id AS attachment_id, sha256 AS digest").
		Joins("LEFT JOIN attachments ON report_id = reports.id").
		Where("reports.id = ANY(?)", database.Array(ids)).Order("reports.id, sort_index").Find(&rows).Error
	if err != nil {
		return nil, err
	}
	receipts := []api.ReportReceipt{}
	for index, row := range rows {
		if index == 0 || row.ReportID != rows[index-1].ReportID {
			receipts = append(receipts, api.ReportReceipt{ID: row.ReportID, ReceivedAttachmentIDs: []uuid.UUID{}})
		}
		if row.AttachmentID == nil {
			continue
		}
		isStored, err := s.Media.Contains(row.Digest)
		if err != nil {
			return nil, err
		}
		if receipt := &receipts[len(receipts)-1]; isStored {
			receipt.ReceivedAttachmentIDs = append(receipt.ReceivedAttachmentIDs, *row.AttachmentID)
		}
	}
	return receipts, nil
}
