// Package divisions manages the forest divisions and the state boundary.
package divisions

import (
	"context"
	"database/sql"
	"strings"

	"github.com/google/uuid"
	"golang.org/x/text/unicode/norm"
	"gorm.io/gorm"

	"machan/server/internal/api"
	"machan/server/internal/apperror"
	"machan/server/internal/audit"
	"machan/server/internal/contract"
	"machan/server/internal/database"
)

// Service reads and changes divisions and the state boundary.
type Service struct {
	DB       *gorm.DB
	Contract *contract.Contract
	// OnBoundaryImported runs in the transaction that stores a new state boundary.
	OnBoundaryImported func(tx *gorm.DB) error
}

// NameKey is equal for names that differ only in case, spacing or Unicode composition.
func NameKey(name string) string { return strings.ToLower(normalizeName(name)) }

func normalizeName(name string) string {
	return norm.NFC.String(strings.Join(strings.Fields(name), " "))
}

func queryDivisions(db *gorm.DB) *gorm.DB {
	return db.Table("divisions").
		Select(`divisions.id, divisions.name, area_km2, count(users.id) AS user_count,
			count(*) FILTER (WHERE role = 'supervisor') AS supervisor_count`).
		Joins("LEFT JOIN users ON users.division_id = divisions.id AND users.active").
		Group("divisions.id")
}

// List returns every division, by name.
func (s *Service) List(ctx context.Context) (divisions []api.Division, err error) {
	err = queryDivisions(s.DB.WithContext(ctx)).Order("lower(divisions.name)").Find(&divisions).Error
	return divisions, err
}

// GetByName ignores case and spacing.
func (s *Service) GetByName(ctx context.Context, name string) (division api.Division, err error) {
	err = queryDivisions(s.DB.WithContext(ctx)).Where("lower(divisions.name) = lower(?)", normalizeName(name)).Take(&division).Error
	return division, database.TranslateNotFound(err, "division", name)
}

func getDivision(db *gorm.DB, id api.DivisionID) (division api.Division, err error) {
	err = queryDivisions(db).Where("divisions.id = ?", id).Take(&division).Error
	return division, database.TranslateNotFound(err, "division", id)
}

// Rename changes a division's name.
func (s *Service) Rename(ctx context.Context, actorID *uuid.UUID, id api.DivisionID, name string) (division api.Division, err error) {
	err = s.changeGeography(ctx, func(tx *gorm.DB) error {
		if division, err = getDivision(tx, id); err != nil {
			return err
		}
		previousName := division.Name
		division.Name = normalizeName(name)
		if err := tx.Exec("UPDATE divisions SET name = ?, updated_at = now() WHERE id = ?", division.Name, id).Error; err != nil {
			return err
		}
		return audit.Record(tx, audit.Event{
			Action: api.AuditActionDivisionRenamed, ActorID: actorID, Subject: division.Name,
			Details: map[string]string{"previousName": previousName},
		})
	})
	if database.ViolatedConstraint(err) == "divisions_name_key" {
		return division, apperror.New(api.ErrorCodeNameTaken, "another division is named %q", division.Name)
	}
	return division, err
}

// Merge moves everything that belongs to the source division into the target, and deletes the source.
func (s *Service) Merge(ctx context.Context, actorID *uuid.UUID, sourceID, targetID api.DivisionID) (target api.Division, err error) {
	if sourceID == targetID {
		return target, apperror.InvalidField("/targetId", "must differ from the merged division")
	}
	err = s.changeGeography(ctx, func(tx *gorm.DB) error {
		source, err := getDivision(tx, sourceID)
		if err != nil {
			return err
		}
		if target, err = getDivision(tx, targetID); err != nil {
			return err
		}
		if err := moveContent(tx, sourceID, targetID); err != nil {
			return err
		}
		return audit.Record(tx, audit.Event{
			Action: api.AuditActionDivisionMerged, ActorID: actorID, Subject: source.Name,
			Details: map[string]string{"mergedInto": target.Name},
		})
	})
	if err != nil {
		return target, err
	}
	return getDivision(s.DB.WithContext(ctx), targetID)
}

func moveContent(tx *gorm.DB, sourceID, targetID api.DivisionID) error {
	for _, statement := range []string{
		// The row lock keeps new references to the source from appearing meanwhile.
		"SELECT FROM divisions WHERE id = @source FOR UPDATE",
		`UPDATE divisions SET updated_at = now(),
			boundary = ST_Multi(ST_Union(boundary, (SELECT boundary FROM divisions WHERE id = @source))) WHERE id = @target`,
		"UPDATE users SET division_id = @target WHERE division_id = @source",
		"UPDATE reports SET division_id = @target WHERE division_id = @source",
		"UPDATE reports SET author_division_id = @target WHERE author_division_id = @source",
		"UPDATE hotspots SET division_id = @target WHERE division_id = @source",
		"UPDATE alerts SET audience = split_part(audience, ':', 1) || ':' || @target WHERE split_part(audience, ':', 2) = @source",
		"DELETE FROM divisions WHERE id = @source",
	} {
		if err := tx.Exec(statement, sql.Named("source", sourceID), sql.Named("target", targetID)).Error; err != nil {
			return err
		}
	}
	return rebuildParts(tx)
}

// rebuildParts refreshes the table that find_division_id searches.
func rebuildParts(tx *gorm.DB) error {
	return tx.Exec(`
		DELETE FROM division_parts;
		INSERT INTO division_parts SELECT id, area_km2, ST_Subdivide(boundary, 64) FROM divisions;
		ANALYZE division_parts`).Error
}

func (s *Service) changeGeography(ctx context.Context, change func(tx *gorm.DB) error) error {
	return s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := database.AcquireLock(tx, database.GeographyLock); err != nil {
			return err
		}
		return change(tx)
	})
}
