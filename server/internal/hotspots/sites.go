package hotspots

import (
	"context"
	"fmt"
	"time"

	"gorm.io/gorm"

	"machan/server/internal/api"
	"machan/server/internal/apperror"
	"machan/server/internal/audit"
)

// siteLinkDegrees is about 500 m. Hotspots that close belong to one site.
const siteLinkDegrees = 0.0045

// querySiteMembers numbers the clusters of recently persistent or confirmed hotspots per division.
func querySiteMembers(db *gorm.DB, user api.User, divisionID *api.DivisionID) *gorm.DB {
	members := db.Table("hotspots").
		Select(`id, lat, lng, acquired_at, division_id, industry_confirmed_by,
			ST_ClusterDBSCAN(location, ?, 1) OVER (PARTITION BY division_id) AS site_number`, siteLinkDegrees).
		Where("(is_persistent AND acquired_at > ?) OR industry_confirmed_by IS NOT NULL", time.Now().AddDate(0, 0, -persistenceWindowDays)).
		Scopes(ManagedBy(user, divisionID))
	return db.Table("(?) AS members", members).Group("division_id, site_number")
}

// ListSites returns the persistent sites that user answers for, largest first.
func (s *Service) ListSites(ctx context.Context, user api.User, divisionID *api.DivisionID) (sites []api.PersistentSite, err error) {
	err = querySiteMembers(s.DB.WithContext(ctx), user, divisionID).
		Select(`max(id) AS id, avg(lat) AS lat, avg(lng) AS lng, count(*) AS hotspot_count,
			count(DISTINCT (acquired_at AT TIME ZONE ?)::date) AS day_count,
			min(acquired_at) AS first_detected_at, max(acquired_at) AS last_detected_at,
			(SELECT name FROM divisions WHERE divisions.id = division_id) AS division_name,
			count(industry_confirmed_by) > 0 AS is_confirmed,
			max((SELECT name FROM users WHERE users.id = industry_confirmed_by)) AS confirmed_by_name`, s.TimeZone.String()).
		Order("hotspot_count DESC, 1").Find(&sites).Error
	return sites, err
}

// ConfirmSite marks the site that holds a hotspot as industrial.
func (s *Service) ConfirmSite(ctx context.Context, user api.User, id api.HotspotID) error {
	return s.changeSite(ctx, user, id, api.AuditActionSiteConfirmed, map[string]any{
		"industry_confirmed_by": user.ID,
		"verification_outcome":  gorm.Expr("coalesce(verification_outcome, 'industrial_heat')"),
		"verified_at":           gorm.Expr("coalesce(verified_at, now())"),
	})
}

// WithdrawSite undoes ConfirmSite, and any ground verification of industrial heat at the site.
func (s *Service) WithdrawSite(ctx context.Context, user api.User, id api.HotspotID) error {
	return s.changeSite(ctx, user, id, api.AuditActionSiteWithdrawn, map[string]any{
		"industry_confirmed_by": nil,
		"verification_outcome":  gorm.Expr("nullif(verification_outcome, 'industrial_heat')"),
		"verified_at":           gorm.Expr("CASE WHEN verification_outcome <> 'industrial_heat' THEN verified_at END"),
	})
}

func (s *Service) changeSite(ctx context.Context, user api.User, id api.HotspotID, action api.AuditAction, assignments map[string]any) error {
	return s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		if assignments["revision"], err = StartRevision(tx); err != nil {
			return err
		}
		var site struct {
			MemberIDs []api.HotspotID `gorm:"column:member_ids;serializer:json"`
			Lat, Lng  float64
		}
		err = querySiteMembers(tx, user, nil).Select("json_agg(id::text) AS member_ids, avg(lat) AS lat, avg(lng) AS lng").
			Having("bool_or(id = ?)", id).Find(&site).Error
		if err != nil {
			return err
		}
		if len(site.MemberIDs) == 0 {
			return apperror.NotFound("persistent site", id)
		}
		if err := selectHotspots(tx, site.MemberIDs).Updates(assignments).Error; err != nil {
			return err
		}
		return audit.Record(tx, audit.Event{Action: action, ActorID: &user.ID, Subject: fmt.Sprintf("%.4f, %.4f", site.Lat, site.Lng)})
	})
}
