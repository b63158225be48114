package users

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"machan/server/internal/api"
	"machan/server/internal/apperror"
	"machan/server/internal/audit"
	"machan/server/internal/database"
	"machan/server/internal/passwords"
)

// ResetPasswords gives every listed account a temporary password, or none if an id is unknown.
func (s *Service) ResetPasswords(ctx context.Context, actorID *uuid.UUID, ids []uuid.UUID) (issued []api.TemporaryPassword, err error) {
	err = s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if issued, err = IssueTemporaryPasswords(tx, ids); err != nil {
			return err
		}
		if len(issued) != len(ids) {
			return apperror.InvalidField("/userIds", "%d of %d accounts do not exist", len(ids)-len(issued), len(ids))
		}
		events := make([]audit.Event, len(issued))
		for index, account := range issued {
			events[index] = audit.Event{Action: api.AuditActionPasswordReset, ActorID: actorID, Subject: account.Email}
		}
		return audit.Record(tx, events...)
	})
	return issued, err
}

// IssueTemporaryPasswords replaces the accounts' passwords and ends their sessions. The result,
// sorted by division and name, is the only copy of the passwords.
func IssueTemporaryPasswords(tx *gorm.DB, ids []uuid.UUID) ([]api.TemporaryPassword, error) {
	var issued []api.TemporaryPassword
	err := queryUsers(tx).Select("users.id AS user_id, users.name, email, divisions.name AS division_name").
		Where("users.id = ANY(?)", database.Array(ids)).Order("divisions.name, users.name").Find(&issued).Error
	if err != nil {
		return nil, err
	}
	sortedIDs := make([]uuid.UUID, len(issued))
	hashes := make([]string, len(issued))
	for index := range issued {
		sortedIDs[index] = issued[index].UserID
		if issued[index].TemporaryPassword, hashes[index], err = passwords.GenerateTemporary(); err != nil {
			return nil, err
		}
	}
	return issued, tx.Exec(`
		WITH updated AS (
			UPDATE users SET password_hash = issued.hash, must_change_password = true
			FROM unnest(?::uuid[], ?::text[]) AS issued (id, hash) WHERE users.id = issued.id
			RETURNING users.id)
		DELETE FROM sessions WHERE user_id IN (SELECT id FROM updated)`,
		database.Array(sortedIDs), database.Array(hashes)).Error
}
