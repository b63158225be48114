package reports

import (
	"context"
	"mime/multipart"
	"slices"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"machan/server/internal/api"
	"machan/server/internal/apperror"
	"machan/server/internal/contract"
	"machan/server/internal/media"
)

const (
	mimeJPEG = "image/jpeg"
	mimePNG  = "image/png"
	mimePDF  = "application/pdf"
)

var errAttachmentConflict = apperror.New(api.ErrorCodeAttachmentConflict, "attId is stored with different content")

// Upload stores one attachment of the user's own report. The file is durable before its row exists,
// so a row never points at nothing. A replay puts back a file that the volume has lost.
func (s *Service) Upload(ctx context.Context, user api.User, reportID, id uuid.UUID, form *multipart.Reader) (stored api.Attachment, isNew bool, err error) {
	db := s.DB.WithContext(ctx)
	report, err := getHeader(queryAuthored(db, user), reportID)
	if err != nil {
		return stored, false, err
	}
	if !slices.Contains(report.AttachmentIDs, id) {
		return stored, false, apperror.InvalidField("attId", "%s is not in the report's attachmentIds", id)
	}
	limits := s.Contract.AttachmentLimits[report.Type]
	file, input, err := s.readForm(form, limits.MaxBytes)
	if file != nil {
		defer file.Discard()
	}
	if err != nil {
		return stored, false, err
	}
	received, err := describeUpload(report, id, file, input)
	if err != nil {
		return stored, false, err
	}
	if err := checkAgainstStored(db, report, received, limits); err != nil {
		return stored, false, err
	}
	if err := s.Media.Commit(file); err != nil {
		return stored, false, err
	}
	return insertAttachment(db, received, slices.Index(report.AttachmentIDs, id))
}

func describeUpload(report header, id uuid.UUID, file *media.Upload, input api.AttachmentInput) (attachment api.Attachment, err error) {
	attachment = api.Attachment{
		ID: id, ReportID: report.ID, Kind: getKind(report, id, file.Mime, input.Kind),
		Mime: file.Mime, Bytes: file.Bytes, SHA256: file.SHA256, TakenAt: report.CapturedAt,
		Lat: input.Lat, Lng: input.Lng, CaptureSource: input.CaptureSource, LocationSource: input.LocationSource,
	}
	if input.SHA256 != nil && !strings.EqualFold(*input.SHA256, file.SHA256) {
		return attachment, apperror.New(api.ErrorCodeChecksumMismatch, "sha256 is %s, but the received bytes have %s", *input.SHA256, file.SHA256)
	}
	isAllowed := file.Mime == mimeJPEG || file.Mime == mimePNG || (file.Mime == mimePDF && attachment.Kind == api.AttachmentKindDocument)
	if !isAllowed {
		return attachment, apperror.New(api.ErrorCodeUnsupportedMediaType, "content of type %s is not allowed for a %s", file.Mime, attachment.Kind)
	}
	if input.TakenAt != nil {
		attachment.TakenAt, err = contract.NormalizeTime("takenAt", *input.TakenAt)
	}
	return attachment, err
}

// getKind prefers the report's documentIds, then the upload's own statement, then the content.
func getKind(report header, id uuid.UUID, mime string, statedKind *api.AttachmentKind) api.AttachmentKind {
	switch {
	case slices.Contains(report.DocumentIDs, id):
		return api.AttachmentKindDocument
	case report.DocumentIDs != nil:
		return api.AttachmentKindPhoto
	case statedKind != nil:
		return *statedKind
	case mime == mimePDF:
		return api.AttachmentKindDocument
	default:
		return api.AttachmentKindPhoto
	}
}

// checkAgainstStored refuses an upload before its file takes up space: one that differs from the
// stored attachment, or one beyond the limits per kind, which a report without documentIds left open.
func checkAgainstStored(db *gorm.DB, report header, received api.Attachment, limits contract.AttachmentLimits) error {
	var sameKindCount, conflictCount int
	err := db.Table("attachments").Where("report_id = ?", report.ID).
		Select("count(*) FILTER (WHERE id <> ? AND kind = ?), count(*) FILTER (WHERE id = ? AND sha256 <> ?)",
			received.ID, received.Kind, received.ID, received.SHA256).Row().Scan(&sameKindCount, &conflictCount)
	maxCount := limits.MaxPhotos
	if received.Kind == api.AttachmentKindDocument {
		maxCount = min(limits.MaxDocuments, len(report.AttachmentIDs)-limits.MinPhotos)
	}
	switch {
	case err != nil:
		return err
	case conflictCount > 0:
		return errAttachmentConflict
	case sameKindCount >= maxCount:
		return apperror.InvalidField("kind", "this report allows at most %d attachments of kind %s", maxCount, received.Kind)
	default:
		return nil
	}
}

func insertAttachment(db *gorm.DB, received api.Attachment, sortIndex int) (stored api.Attachment, isNew bool, err error) {
	insertion := db.Raw(`
		INSERT INTO attachments (
			report_id, id, sort_index, kind, mime, bytes, sha256, lat, lng, capture_source, location_source, taken_at, received_at)
		VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, now())
		ON CONFLICT DO NOTHING RETURNING `+attachmentColumns,
		received.ReportID, received.ID, sortIndex, received.Kind, received.Mime, received.Bytes, received.SHA256,
		received.Lat, received.Lng, received.CaptureSource, received.LocationSource, received.TakenAt).Scan(&stored)
	if insertion.Error != nil || insertion.RowsAffected > 0 {
		return stored, true, insertion.Error
	}
	err = queryAttachments(db).Where("report_id = ? AND id = ?", received.ReportID, received.ID).Take(&stored).Error
	if err == nil && stored.SHA256 != received.SHA256 {
		err = errAttachmentConflict
	}
	return stored, false, err
}
