package userimports

import (
	"bytes"
	"context"
	"io"
	"strconv"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"machan/server/internal/api"
	"machan/server/internal/apperror"
	"machan/server/internal/audit"
	"machan/server/internal/spreadsheet"
	"machan/server/internal/users"
)

// DownloadPasswords generates the imported accounts' passwords and returns them as CSV. They come
// into being only here, so no readable password is ever stored.
func (s *Service) DownloadPasswords(ctx context.Context, actorID, id uuid.UUID) (*bytes.Buffer, error) {
	var file bytes.Buffer
	_, err := s.changeImport(ctx, id, func(tx *gorm.DB, stored *userImport) error {
		if stored.State != api.UserImportStateCompleted {
			return apperror.New(api.ErrorCodeConflict, "passwords are available once, in state completed, but import %s is %s", id, stored.State)
		}
		stored.State = api.UserImportStateDownloaded
		var userIDs []uuid.UUID
		if err := tx.Table("users").Where("import_id = ? AND password_hash IS NULL", id).Pluck("id", &userIDs).Error; err != nil {
			return err
		}
		issued, err := users.IssueTemporaryPasswords(tx, userIDs)
		if err != nil {
			return err
		}
		if err := writePasswords(&file, issued); err != nil {
			return err
		}
		return audit.Record(tx, audit.Event{
			Action: api.AuditActionPasswordsDownloaded, ActorID: &actorID,
			Details: map[string]string{"accountCount": strconv.Itoa(len(issued))},
		})
	})
	return &file, err
}

func writePasswords(output io.Writer, issued []api.TemporaryPassword) error {
	writer, err := spreadsheet.NewWriter(output, []string{"name", "email", "division", "temporary_password"})
	if err != nil {
		return err
	}
	rows := make([][]string, len(issued))
	for index, account := range issued {
		divisionName := ""
		if account.DivisionName != nil {
			divisionName = spreadsheet.EscapeText(*account.DivisionName)
		}
		rows[index] = []string{spreadsheet.EscapeText(account.Name), spreadsheet.EscapeText(account.Email), divisionName, account.TemporaryPassword}
	}
	return writer.WriteAll(rows)
}
