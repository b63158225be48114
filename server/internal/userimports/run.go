package userimports

import (
	"context"
	"strconv"

	"github.com/google/uuid"
	"github.com/riverqueue/river"
	"gorm.io/gorm"

	"machan/server/internal/api"
	"machan/server/internal/apperror"
	"machan/server/internal/audit"
	"machan/server/internal/database"
)

const batchSize = 1000

type importArguments struct {
	ImportID uuid.UUID `json:"importId"`
	ActorID  uuid.UUID `json:"actorId"`
}

func (importArguments) Kind() string { return "user_import" }

// RegisterWorker adds the import worker to the queue.
func (s *Service) RegisterWorker() { river.AddWorker(s.Queue.Workers, river.WorkFunc(s.runImport)) }

// Start queues a previewed import. Starting it again changes nothing.
func (s *Service) Start(ctx context.Context, actorID, id uuid.UUID) (api.UserImport, error) {
	stored, err := s.changeImport(ctx, id, func(tx *gorm.DB, stored *userImport) error {
		if stored.State != api.UserImportStatePreviewed {
			return nil
		}
		if len(stored.ValidRows) == 0 {
			return apperror.New(api.ErrorCodeConflict, "import %s has no valid rows", id)
		}
		stored.State = api.UserImportStateRunning
		return s.Queue.Enqueue(tx, river.InsertManyParams{Args: importArguments{ImportID: id, ActorID: actorID}})
	})
	return stored.summarize(), err
}

// runImport commits each batch with its progress, so an interrupted job resumes where it stopped.
func (s *Service) runImport(ctx context.Context, job *river.Job[importArguments]) error {
	for {
		stored, err := s.changeImport(ctx, job.Args.ImportID, func(tx *gorm.DB, stored *userImport) error {
			return importBatch(tx, stored, job.Args.ActorID)
		})
		if err != nil || stored.State != api.UserImportStateRunning {
			return err
		}
	}
}

func importBatch(tx *gorm.DB, stored *userImport, actorID uuid.UUID) error {
	if stored.State != api.UserImportStateRunning {
		return nil
	}
	batch := stored.ValidRows[stored.ProcessedCount:min(stored.ProcessedCount+batchSize, len(stored.ValidRows))]
	// A row whose email was taken, or whose division was merged, since the preview is left out.
	insertion := tx.Exec(`
		INSERT INTO users (name, email, role, division_id, import_id)
		SELECT name, email, role, "divisionId", ?
		FROM jsonb_to_recordset(?) AS batch (name text, email text, role user_role, "divisionId" integer)
		WHERE "divisionId" IS NULL OR "divisionId" IN (SELECT id FROM divisions)
		ON CONFLICT (email) DO NOTHING`, stored.ID, database.JSON{Content: batch})
	stored.ProcessedCount += len(batch)
	stored.CreatedCount += int(insertion.RowsAffected)
	if insertion.Error != nil || stored.ProcessedCount < len(stored.ValidRows) {
		return insertion.Error
	}
	stored.State = api.UserImportStateCompleted
	return audit.Record(tx, audit.Event{
		Action: api.AuditActionUsersImported, ActorID: &actorID,
		Details: map[string]string{"createdCount": strconv.Itoa(stored.CreatedCount)},
	})
}
