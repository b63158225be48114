package users

import (
	"cmp"
	"context"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"machan/server/internal/api"
	"machan/server/internal/apperror"
	"machan/server/internal/audit"
	"machan/server/internal/database"
)

// Update changes the fields that update holds.
func (s *Service) Update(ctx context.Context, actorID *uuid.UUID, id uuid.UUID, update api.UserUpdate) (user api.User, err error) {
	if update.Name != nil {
		update.Name = new(strings.TrimSpace(*update.Name))
	}
	if update.Email != nil {
		update.Email = new(NormalizeEmail(*update.Email))
		if err := validateEmail(*update.Email); err != nil {
			return user, err
		}
	}
	err = s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := database.AcquireLock(tx, database.AdministratorsLock); err != nil {
			return err
		}
		previous, err := getUser(tx, id)
		if err != nil {
			return err
		}
		if err := tx.Table("users").Where("id = ?", id).Updates(update).Error; err != nil {
			return translateViolation(err)
		}
		if err := checkAdministratorRemains(tx); err != nil {
			return err
		}
		if user, err = getUser(tx, id); err != nil {
			return err
		}
		// A supervisor's scope includes the reports of current staff, and so the supervisor's own.
		err = tx.Table("reports").Where("author_id = ? AND author_division_id IS DISTINCT FROM ?", id, user.DivisionID).
			Update("author_division_id", user.DivisionID).Error
		if err != nil {
			return err
		}
		return recordUpdate(tx, actorID, previous, user)
	})
	return user, err
}

func checkAdministratorRemains(tx *gorm.DB) error {
	var administratorCount int64
	if err := tx.Table("users").Where("role = 'admin' AND active").Count(&administratorCount).Error; err != nil {
		return err
	}
	if administratorCount == 0 {
		return apperror.New(api.ErrorCodeLastAdministrator, "the last active administrator cannot be deactivated or given another role")
	}
	return nil
}

func recordUpdate(tx *gorm.DB, actorID *uuid.UUID, previous, current api.User) error {
	event := audit.Event{Action: api.AuditActionUserUpdated, ActorID: actorID, Subject: current.Email, Details: map[string]string{}}
	previousValues := describeAccount(previous)
	for field, value := range describeAccount(current) {
		if value != previousValues[field] {
			event.Details[field] = cmp.Or(previousValues[field], "none") + " → " + value
		}
	}
	switch {
	case previous.Active && !current.Active:
		event.Action = api.AuditActionUserDeactivated
	case !previous.Active && current.Active:
		event.Action = api.AuditActionUserReactivated
	case len(event.Details) == 0:
		return nil
	}
	return audit.Record(tx, event)
}

func describeAccount(user api.User) map[string]string {
	values := map[string]string{"name": user.Name, "email": user.Email, "role": string(user.Role)}
	if user.DivisionName != nil {
		values["division"] = *user.DivisionName
	}
	return values
}
