package hotspots

import (
	"context"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"machan/server/internal/api"
	"machan/server/internal/apperror"
	"machan/server/internal/contract"
	"machan/server/internal/database"
)

type verification struct {
	api.HotspotVerification
	UserID uuid.UUID
}

func (verification) TableName() string { return "hotspot_verifications" }

// Verify records what a user found on the ground, once per id.
func (s *Service) Verify(ctx context.Context, user api.User, id uuid.UUID, input api.HotspotVerificationInput) (api.HotspotVerification, error) {
	verifiedAt, err := contract.NormalizeTime("/verifiedAt", input.VerifiedAt)
	result := api.HotspotVerification{ID: id, Outcome: input.Outcome, HotspotIDs: input.HotspotIDs, VerifiedAt: verifiedAt}
	if err != nil {
		return result, err
	}
	return result, s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		received := verification{HotspotVerification: result, UserID: user.ID}
		insertion := tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&received)
		if insertion.Error != nil {
			return insertion.Error
		}
		if insertion.RowsAffected == 0 {
			return checkReplay(tx, received)
		}
		revision, err := StartRevision(tx)
		if err != nil {
			return err
		}
		if err := SetOutcome(tx, revision, input.HotspotIDs, api.VerificationOutcome(input.Outcome), verifiedAt); err != nil {
			return err
		}
		if input.Outcome != api.GroundOutcomeIndustrialHeat || user.Role == api.RoleField {
			return nil
		}
		return selectHotspots(tx, input.HotspotIDs).Scopes(ManagedBy(user, nil)).Update("industry_confirmed_by", user.ID).Error
	})
}

func checkReplay(tx *gorm.DB, received verification) error {
	var stored verification
	if err := tx.Take(&stored, "id = ?", received.ID).Error; err != nil {
		return err
	}
	if stored.UserID != received.UserID || stored.Outcome != received.Outcome || !slices.Equal(stored.HotspotIDs, received.HotspotIDs) {
		return apperror.New(api.ErrorCodeConflict, "verification %s is stored with different content", received.ID)
	}
	return nil
}

// SetOutcome marks hotspots unless they have a later observation, since phones sync in any order.
// It ignores unknown ids, and takes a time from a fast clock as now.
func SetOutcome(tx *gorm.DB, revision int64, ids []api.HotspotID, outcome api.VerificationOutcome, observedAt time.Time) error {
	if now := time.Now(); observedAt.After(now) {
		observedAt = now
	}
	return selectHotspots(tx, ids).Where("verified_at IS NULL OR verified_at <= ?", observedAt).
		Updates(map[string]any{"verification_outcome": outcome, "verified_at": observedAt, "revision": revision}).Error
}

func selectHotspots(tx *gorm.DB, ids []api.HotspotID) *gorm.DB {
	return tx.Table("hotspots").Where("id = ANY(?::text[]::bigint[])", database.Array(ids))
}
