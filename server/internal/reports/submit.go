package reports

import (
	"context"
	"crypto/sha256"
	"database/sql"
	"encoding/json"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"machan/server/internal/api"
	"machan/server/internal/apperror"
	"machan/server/internal/contract"
	"machan/server/internal/database"
	"machan/server/internal/hotspots"
)

const maxClockSkew = 10 * time.Minute

var errAlreadyStored = errors.New("a report with this id is already stored")

// Submission is one PUT of a report.
type Submission struct {
	ID     uuid.UUID
	Author api.User
	Input  api.ReportInput
	// DeviceTime is the phone's clock when it sent the request.
	DeviceTime *time.Time
}

// Submit stores a report once, however often and however concurrently it is sent.
func (s *Service) Submit(ctx context.Context, submission Submission) (report api.Report, isNew bool, err error) {
	details, err := s.normalizeInput(&submission.Input)
	if err != nil {
		return report, false, err
	}
	encodedInput, err := json.Marshal(submission.Input)
	if err != nil {
		return report, false, err
	}
	contentHash := fmt.Sprintf("%.16x", sha256.Sum256(encodedInput))

	db := s.DB.WithContext(ctx)
	if alertKind := getAlertKind(details); alertKind == "" {
		// One statement needs no transaction, which saves two round trips.
		report, err = insertReport(db, submission, contentHash)
	} else {
		err = db.Transaction(func(tx *gorm.DB) (err error) {
			// Hotspots come first, because their lock precedes any row lock. A replay rolls this back.
			if err := confirmHotspots(tx, submission.Input); err != nil {
				return err
			}
			if report, err = insertReport(tx, submission, contentHash); err != nil {
				return err
			}
			return s.alertReviewers(tx, alertKind, report, submission.Author)
		})
	}
	if !errors.Is(err, errAlreadyStored) {
		return report, true, err
	}
	report, err = getReport(queryAuthored(db, submission.Author).Where("content_hash = ?", contentHash), submission.ID,
		apperror.New(api.ErrorCodeReportConflict, "report %s is stored with different content", submission.ID))
	return report, false, err
}

// normalizeInput gives equal content equal bytes, whatever its key order, unknown keys or time zone.
func (s *Service) normalizeInput(input *api.ReportInput) (details any, err error) {
	if err := s.validateAttachmentIDs(*input); err != nil {
		return nil, err
	}
	if input.CapturedAt, err = contract.NormalizeTime("/capturedAt", input.CapturedAt); err != nil {
		return nil, err
	}
	if details, err = DecodeDetails(input.Type, input.Details); err != nil {
		return nil, err
	}
	input.Details, err = json.Marshal(details)
	return details, err
}

// hasClockSkew does not judge an old capturedAt, because a report may wait offline for days.
func hasClockSkew(deviceTime *time.Time, capturedAt, now time.Time) bool {
	return capturedAt.Sub(now) > maxClockSkew || (deviceTime != nil && deviceTime.Sub(now).Abs() > maxClockSkew)
}

func confirmHotspots(tx *gorm.DB, input api.ReportInput) error {
	if input.Type != api.ReportTypeFire || input.HotspotID == nil {
		return nil
	}
	revision, err := hotspots.StartRevision(tx)
	if err != nil {
		return err
	}
	ids := append([]api.HotspotID{*input.HotspotID}, input.NearbyHotspotIDs...)
	return hotspots.SetOutcome(tx, revision, ids, api.VerificationOutcomeFireConfirmed, input.CapturedAt)
}

func insertReport(db *gorm.DB, submission Submission, contentHash string) (api.Report, error) {
	input, author := submission.Input, submission.Author
	r := api.Report{
		ID: submission.ID, Type: input.Type, Status: api.ReportStatusSubmitted, AuthorID: author.ID, AuthorName: author.Name,
		Lat: input.Lat, Lng: input.Lng, AccuracyM: input.AccuracyM, OriginalLat: input.OriginalLat, OriginalLng: input.OriginalLng,
		LowAccuracy: input.LowAccuracy, LocationEdited: input.LocationEdited, LocationMocked: input.LocationMocked,
		CapturedAt: input.CapturedAt, ClockSkew: hasClockSkew(submission.DeviceTime, input.CapturedAt, time.Now()),
		Notes: input.Notes, Details: input.Details, HotspotID: input.HotspotID,
		AttachmentIDs: append([]uuid.UUID{}, input.AttachmentIDs...), DocumentIDs: append([]uuid.UUID{}, input.DocumentIDs...),
	}
	words, err := listReportWords(input)
	if err != nil {
		return r, err
	}
	err = db.Raw(`
		INSERT INTO reports (
			id, type, author_id, author_division_id, division_id,
			lat, lng, accuracy_m, original_lat, original_lng, low_accuracy, location_edited, location_mocked,
			captured_at, clock_skew, notes, details, hotspot_id,
			attachment_ids, document_ids, content_hash, search_words)
		VALUES (
			?, ?, ?, ?, coalesce(find_division_id(?, ?), ?),
			?, ?, ?, ?, ?, ?, ?, ?,
			?, ?, ?, ?, ?,
			?, ?, ?, array_to_tsvector(?))
		ON CONFLICT (id) DO NOTHING
		RETURNING received_at, division_id, (SELECT name FROM divisions WHERE divisions.id = division_id)`,
		r.ID, r.Type, r.AuthorID, author.DivisionID, r.Lat, r.Lng, author.DivisionID,
		r.Lat, r.Lng, r.AccuracyM, r.OriginalLat, r.OriginalLng, r.LowAccuracy, r.LocationEdited, r.LocationMocked,
		r.CapturedAt, r.ClockSkew, r.Notes, string(r.Details), r.HotspotID,
		database.JSON{Content: r.AttachmentIDs}, database.JSON{Content: input.DocumentIDs}, contentHash, database.Array(words),
	).Row().Scan(&r.ReceivedAt, &r.DivisionID, &r.DivisionName)
	if errors.Is(err, sql.ErrNoRows) {
		return r, errAlreadyStored
	}
	return r, err
}
