// Package alerts stores alerts, serves the inbox, and delivers pushes.
package alerts

import (
	"context"
	"crypto/sha256"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"machan/server/internal/api"
	"machan/server/internal/database"
	"machan/server/internal/jobs"
	"machan/server/internal/push"
)

const (
	inboxSize       = 50
	retentionPeriod = 30 * 24 * time.Hour
	alertColumns    = "public_id AS id, kind, report_id, parameters, created_at"
)

// Service publishes and reads alerts.
type Service struct {
	DB      *gorm.DB
	Queue   *jobs.Queue
	Hub     *Hub
	Senders map[api.PushPlatform]push.Sender
}

// Event is the content of a new alert.
type Event struct {
	Kind       api.AlertKind
	Parameters api.AlertParameters
	ReportID   *uuid.UUID
	// ActorID is left out of the audiences.
	ActorID *uuid.UUID
}

// Publish stores an alert, its wake-up signal and its push jobs in the transaction that caused it.
func (s *Service) Publish(tx *gorm.DB, event Event, audiences ...Audience) error {
	var alertIDs []int64
	err := tx.Raw(`
		WITH inserted AS (
			INSERT INTO alerts (audience, kind, report_id, actor_id, parameters)
			SELECT audience, ?, ?, ?, ? FROM unnest(?::text[]) AS audience
			RETURNING id, pg_notify(?, audience))
		SELECT id FROM inserted`,
		event.Kind, event.ReportID, event.ActorID, database.JSON{Content: event.Parameters},
		database.Array(audiences), notificationChannel).Scan(&alertIDs).Error
	if err != nil || len(s.Senders) == 0 {
		return err
	}
	return s.Queue.Enqueue(tx, newFanOutJob(event.Kind, alertIDs))
}

// Inbox is a user's newest alerts.
type Inbox struct {
	Alerts []api.Alert
	// Version changes whenever Alerts does.
	Version string
}

// WaitForInbox returns the inbox once its version differs from knownVersion, or after timeout.
// It holds no database connection while it waits.
func (s *Service) WaitForInbox(ctx context.Context, user api.User, knownVersion string, timeout time.Duration) (Inbox, error) {
	// Subscribing first means that no alert can commit unnoticed between the query and the wait.
	signals, unsubscribe := s.Hub.subscribe(listAudiences(user))
	defer unsubscribe()
	deadline := time.After(timeout)
	for {
		inbox, err := s.getInbox(ctx, user)
		if err != nil || inbox.Version != knownVersion {
			return inbox, err
		}
		select {
		case <-signals:
		case <-deadline:
			return inbox, nil
		case <-s.Hub.stopped:
			return inbox, nil
		case <-ctx.Done():
			return inbox, ctx.Err()
		}
	}
}

func (s *Service) getInbox(ctx context.Context, user api.User) (inbox Inbox, err error) {
	err = s.DB.WithContext(ctx).Raw(`
		SELECT newest.* FROM users AS reader, unnest(?::text[]) AS joined (audience), LATERAL (
			SELECT `+alertColumns+` FROM alerts
			WHERE alerts.audience = joined.audience AND actor_id IS DISTINCT FROM reader.id AND alerts.created_at >=
				CASE WHEN starts_with(joined.audience, ?) THEN satellite_alerts_changed_at ELSE reader.created_at END
			ORDER BY alerts.created_at DESC LIMIT ?) AS newest
		WHERE reader.id = ? ORDER BY newest.created_at DESC, newest.id LIMIT ?`,
		database.Array(listAudiences(user)), staffGroup, inboxSize, user.ID, inboxSize).Find(&inbox.Alerts).Error
	digest := sha256.New()
	for _, alert := range inbox.Alerts {
		digest.Write([]byte(alert.ID))
	}
	inbox.Version = fmt.Sprintf("%.12x", digest.Sum(nil))
	return inbox, err
}

// DeleteExpired removes alerts that are older than the retention period.
func (s *Service) DeleteExpired(ctx context.Context) error {
	return s.DB.WithContext(ctx).Exec("DELETE FROM alerts WHERE created_at < ?", time.Now().Add(-retentionPeriod)).Error
}
