// Package audit records who changed accounts, imported files or exported reports.
package audit

import (
	"context"
	"encoding/json"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"machan/server/internal/api"
	"machan/server/internal/database"
)

// Event is a new entry of the log.
type Event struct {
	Action api.AuditAction
	// ActorID is nil for the command line.
	ActorID *uuid.UUID
	Subject string
	Details map[string]string `gorm:"serializer:json"`
}

// TableName implements GORM's schema.Tabler.
func (Event) TableName() string { return "audit_events" }

// Record stores events in the transaction that makes the change.
func Record(tx *gorm.DB, events ...Event) error {
	for index := range events {
		if events[index].Details == nil {
			events[index].Details = map[string]string{}
		}
	}
	return tx.Create(&events).Error
}

// Service reads the log.
type Service struct{ DB *gorm.DB }

// List returns one page, newest first.
func (s *Service) List(ctx context.Context, filter api.ListAuditEventsParams) (page api.AuditEventPage, err error) {
	lastID, err := database.DecodeCursor[int64](filter.Cursor)
	if err != nil {
		return page, err
	}
	var events []api.AuditEvent
	err = s.DB.WithContext(ctx).
		Select("audit_events.*, users.name AS actor_name").
		Joins("LEFT JOIN users ON users.id = actor_id").
		Scopes(database.WhereSet("action = ?", filter.Action), database.WhereSet("audit_events.id < ?", lastID)).
		Order("audit_events.id DESC").Limit(*filter.Limit + 1).Find(&events).Error
	if err != nil {
		return page, err
	}
	page.Items, page.NextCursor, err = database.CutPage(events, *filter.Limit, func(event api.AuditEvent) json.Number {
		return json.Number(event.ID)
	})
	return page, err
}
