package auth

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"machan/server/internal/api"
	"machan/server/internal/apperror"
	"machan/server/internal/audit"
	"machan/server/internal/users"
)

const (
	maxFailedAttempts = 10
	attemptWindow     = 15 * time.Minute
)

var (
	errInvalidCredentials = apperror.New(api.ErrorCodeInvalidCredentials, "Invalid credentials")
	errWrongPassword      = apperror.New(api.ErrorCodeWrongPassword, "currentPassword is not the account's password")
)

type credentials struct {
	ID           uuid.UUID
	Active       bool
	PasswordHash *string
}

// Login starts a session. It reveals a deactivation only to someone who knows the password.
func (s *Service) Login(ctx context.Context, input api.LoginInput, clientAddress string) (result api.LoginResult, err error) {
	account, err := s.verifyPassword(ctx, input, clientAddress, errInvalidCredentials)
	if err != nil {
		return result, err
	}
	if !account.Active {
		return result, errDeactivated
	}
	err = s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := lockCredentials(tx, account, errInvalidCredentials); err != nil {
			return err
		}
		result.Token, err = CreateSession(tx, account.ID)
		return err
	})
	if err != nil {
		return result, err
	}
	session, err := s.Authenticate(ctx, result.Token)
	result.User, result.ExpiresAt = session.User, session.ExpiresAt
	return result, err
}

// ChangePassword sets a permanent password and ends the account's other sessions.
func (s *Service) ChangePassword(ctx context.Context, session Session, input api.PasswordInput, clientAddress string) error {
	current := api.LoginInput{Email: session.Email, Password: input.CurrentPassword}
	account, err := s.verifyPassword(ctx, current, clientAddress, errWrongPassword)
	if err != nil {
		return err
	}
	if input.NewPassword == input.CurrentPassword {
		return apperror.InvalidField("/newPassword", "must differ from currentPassword")
	}
	hash, err := s.Hasher.Hash(ctx, input.NewPassword)
	if err != nil {
		return err
	}
	return s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := lockCredentials(tx, account, errWrongPassword); err != nil {
			return err
		}
		if err := tx.Exec("UPDATE users SET password_hash = ?, must_change_password = false WHERE id = ?", hash, account.ID).Error; err != nil {
			return err
		}
		if err := tx.Exec("DELETE FROM sessions WHERE user_id = ? AND id <> ?", account.ID, session.SessionID).Error; err != nil {
			return err
		}
		return audit.Record(tx, audit.Event{Action: api.AuditActionPasswordChanged, ActorID: &account.ID, Subject: session.Email})
	})
}

// verifyPassword throttles by account and address together: a whole office shares one address, and
// a limit per account alone would let anyone lock a colleague out.
func (s *Service) verifyPassword(ctx context.Context, input api.LoginInput, clientAddress string, mismatchError error) (account credentials, err error) {
	db := s.DB.WithContext(ctx)
	email := users.NormalizeEmail(input.Email)
	attemptKey := hashText(email + " " + clientAddress)
	if err := countAttempt(db, attemptKey); err != nil {
		return account, err
	}
	if err := db.Table("users").Where("email = ?", email).Find(&account).Error; err != nil {
		return account, err
	}
	isMatch, err := s.Hasher.Verify(ctx, input.Password, account.PasswordHash)
	if err != nil {
		return account, err
	}
	if !isMatch {
		return account, mismatchError
	}
	return account, db.Exec("DELETE FROM login_attempts WHERE key = ?", attemptKey).Error
}

// countAttempt counts before the password is checked, so parallel guesses cannot pass the limit.
func countAttempt(db *gorm.DB, attemptKey string) error {
	var counter struct {
		AttemptCount int
		ExpiresAt    time.Time
	}
	err := db.Raw(`
		INSERT INTO login_attempts AS stored (key, attempt_count, expires_at) VALUES (?, 1, ?)
		ON CONFLICT (key) DO UPDATE SET
			attempt_count = CASE WHEN stored.expires_at > now() THEN stored.attempt_count + 1 ELSE 1 END,
			expires_at = CASE WHEN stored.expires_at > now() THEN stored.expires_at ELSE excluded.expires_at END
		RETURNING attempt_count, expires_at`, attemptKey, time.Now().Add(attemptWindow)).Scan(&counter).Error
	if err == nil && counter.AttemptCount > maxFailedAttempts {
		return &apperror.Error{Code: api.ErrorCodeTooManyRequests, Message: "too many failed attempts", RetryAfter: time.Until(counter.ExpiresAt)}
	}
	return err
}

// lockCredentials fails if the password was reset while its hash was being verified.
func lockCredentials(tx *gorm.DB, account credentials, mismatchError error) error {
	result := tx.Exec("SELECT FROM users WHERE id = ? AND password_hash = ? FOR NO KEY UPDATE", account.ID, account.PasswordHash)
	if result.Error == nil && result.RowsAffected == 0 {
		return mismatchError
	}
	return result.Error
}
