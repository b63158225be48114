// Package auth signs users in and resolves their bearer tokens.
package auth

import (
	"context"
	"crypto/rand"
	"crypto/sha256"
	"encoding/hex"
	"errors"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"machan/server/internal/api"
	"machan/server/internal/apperror"
	"machan/server/internal/passwords"
	"machan/server/internal/users"
)

const (
	sessionLifetime = 30 * 24 * time.Hour
	// contactResolution keeps most requests from writing to the database.
	contactResolution = 5 * time.Minute
)

var errDeactivated = apperror.New(api.ErrorCodeAccountDeactivated, "Account deactivated")

// Service manages sessions.
type Service struct {
	DB     *gorm.DB
	Hasher *passwords.Hasher
}

// Session is one login and the current state of its account.
type Session struct {
	api.User
	SessionID int64
	ExpiresAt time.Time
}

// CreateSession starts a session for a user whose identity is established, and returns its token.
func CreateSession(db *gorm.DB, userID uuid.UUID) (string, error) {
	token := rand.Text() + rand.Text()
	return token, db.Exec(`
		WITH created AS (INSERT INTO sessions (token_hash, user_id, expires_at) VALUES (?, ?, ?) RETURNING user_id)
		UPDATE users SET last_contact_at = now() WHERE id = (SELECT user_id FROM created)`,
		hashText(token), userID, time.Now().Add(sessionLifetime)).Error
}

// Authenticate resolves a token. It reads the account on every call, so deactivation, a role
// change and a password reset apply to the next request on any replica.
func (s *Service) Authenticate(ctx context.Context, token string) (session Session, err error) {
	db := s.DB.WithContext(ctx)
	err = db.Raw(`
		SELECT `+users.Columns+`, sessions.id AS session_id, expires_at
		FROM sessions JOIN users ON users.id = user_id LEFT JOIN divisions ON divisions.id = division_id
		WHERE token_hash = ? AND expires_at > now()`, hashText(token)).Scan(&session).Error
	switch {
	case err != nil:
		return session, err
	case session.SessionID == 0:
		return session, apperror.New(api.ErrorCodeUnauthorized, "bearer token is unknown or expired")
	case !session.Active:
		return session, errDeactivated
	case time.Until(session.ExpiresAt) > sessionLifetime-contactResolution:
		return session, nil
	}
	now := db.NowFunc()
	session.LastContactAt, session.ExpiresAt = &now, now.Add(sessionLifetime)
	// Two statements, because one that locked both rows could deadlock with a password reset.
	return session, errors.Join(
		db.Exec("UPDATE sessions SET expires_at = ? WHERE id = ?", session.ExpiresAt, session.SessionID).Error,
		db.Exec("UPDATE users SET last_contact_at = ? WHERE id = ?", now, session.ID).Error,
	)
}

// Logout ends a session, and with it the pushes to its device.
func (s *Service) Logout(ctx context.Context, session Session) error {
	return s.DB.WithContext(ctx).Exec("DELETE FROM sessions WHERE id = ?", session.SessionID).Error
}

// SetPushToken binds a device to session. Phones are shared, so any earlier login loses the token.
func (s *Service) SetPushToken(ctx context.Context, session Session, input api.PushTokenInput) error {
	return s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := tx.Exec("UPDATE sessions SET push_token = NULL WHERE push_token = ?", input.Token).Error; err != nil {
			return err
		}
		return tx.Exec("UPDATE sessions SET push_token = ?, push_platform = ?, push_locale = coalesce(?, 'en') WHERE id = ?",
			input.Token, input.Platform, input.Locale, session.SessionID).Error
	})
}

// DeleteExpired removes sessions and login counters that no longer have any effect.
func (s *Service) DeleteExpired(ctx context.Context) error {
	db := s.DB.WithContext(ctx)
	return errors.Join(
		db.Exec("DELETE FROM sessions WHERE expires_at < now()").Error,
		db.Exec("DELETE FROM login_attempts WHERE expires_at < now()").Error,
	)
}

func hashText(text string) string {
	digest := sha256.Sum256([]byte(text))
	return hex.EncodeToString(digest[:])
}
