// Package userimports creates accounts from a staff list: preview, background import, and a
// one-time download of passwords.
package userimports

import (
	"context"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"machan/server/internal/api"
	"machan/server/internal/database"
	"machan/server/internal/divisions"
	"machan/server/internal/jobs"
	"machan/server/internal/users"
)

const (
	sampleRowCount   = 20
	maxListedErrors  = 500
	previewRetention = 24 * time.Hour
)

// Service runs imports.
type Service struct {
	DB        *gorm.DB
	Queue     *jobs.Queue
	Users     *users.Service
	Divisions *divisions.Service
}

type userImport struct {
	ID             uuid.UUID
	State          api.UserImportState
	ValidRows      []api.UserImportRow   `gorm:"serializer:json"`
	Errors         []api.UserImportError `gorm:"serializer:json"`
	ExistingCount  int
	ProcessedCount int
	CreatedCount   int
	CreatedAt      time.Time
}

func (stored userImport) summarize() api.UserImport {
	validCount, errorCount := len(stored.ValidRows), len(stored.Errors)
	return api.UserImport{
		ID: stored.ID, State: stored.State, CreatedAt: stored.CreatedAt,
		RowCount: validCount + stored.ExistingCount + errorCount, ValidCount: validCount, ErrorCount: errorCount,
		ExistingCount: stored.ExistingCount, ProcessedCount: stored.ProcessedCount, CreatedCount: stored.CreatedCount,
		SampleRows: stored.ValidRows[:min(validCount, sampleRowCount)], Errors: stored.Errors[:min(errorCount, maxListedErrors)],
	}
}

// Preview checks a CSV and stores the result for Start. It creates no account.
func (s *Service) Preview(ctx context.Context, content []byte) (summary api.UserImport, err error) {
	knownDivisions, err := s.Divisions.List(ctx)
	if err != nil {
		return summary, err
	}
	rows, rowErrors, err := parseStaffList(content, s.Users, knownDivisions)
	if err != nil {
		return summary, err
	}
	db := s.DB.WithContext(ctx)
	var storedEmails []string
	if err := db.Table("users").Pluck("email", &storedEmails).Error; err != nil {
		return summary, err
	}
	slices.Sort(storedEmails)
	newRows := slices.DeleteFunc(rows, func(row api.UserImportRow) bool {
		_, isStored := slices.BinarySearch(storedEmails, row.Email)
		return isStored
	})
	stored := userImport{
		ID: uuid.New(), State: api.UserImportStatePreviewed, ValidRows: newRows, Errors: rowErrors, ExistingCount: len(rows) - len(newRows),
	}
	err = db.Create(&stored).Error
	return stored.summarize(), err
}

// Get returns an import and its progress.
func (s *Service) Get(ctx context.Context, id uuid.UUID) (api.UserImport, error) {
	stored, err := getImport(s.DB.WithContext(ctx), id)
	return stored.summarize(), err
}

// ListUnfinished lets an administrator who closed the page come back for the passwords.
func (s *Service) ListUnfinished(ctx context.Context) ([]api.UserImport, error) {
	var unfinished []userImport
	err := s.DB.WithContext(ctx).Where("state IN ?", []api.UserImportState{api.UserImportStateRunning, api.UserImportStateCompleted}).
		Order("created_at DESC").Find(&unfinished).Error
	summaries := make([]api.UserImport, len(unfinished))
	for index, stored := range unfinished {
		summaries[index] = stored.summarize()
	}
	return summaries, err
}

// DeleteExpired removes previews that nobody started.
func (s *Service) DeleteExpired(ctx context.Context) error {
	return s.DB.WithContext(ctx).
		Delete(&userImport{}, "state = ? AND created_at < ?", api.UserImportStatePreviewed, time.Now().Add(-previewRetention)).Error
}

func getImport(db *gorm.DB, id uuid.UUID) (stored userImport, err error) {
	err = db.Take(&stored, "id = ?", id).Error
	return stored, database.TranslateNotFound(err, "import", id)
}

// changeImport locks an import, and stores the state and progress that change leaves in it.
func (s *Service) changeImport(ctx context.Context, id uuid.UUID, change func(*gorm.DB, *userImport) error) (stored userImport, err error) {
	err = s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if stored, err = getImport(tx.Clauses(clause.Locking{Strength: clause.LockingStrengthUpdate}), id); err != nil {
			return err
		}
		if err := change(tx, &stored); err != nil {
			return err
		}
		return tx.Select("state", "processed_count", "created_count").Updates(&stored).Error
	})
	return stored, err
}
