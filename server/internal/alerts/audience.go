package alerts

import (
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"machan/server/internal/api"
)

// Audience names a group of readers. An alert is stored once per audience, and membership is
// decided when it is read, so a transfer or a role change applies to the inbox at once.
type Audience string

// Administrators is every administrator.
const Administrators Audience = "administrators"

const (
	supervisorsGroup = "supervisors"
	staffGroup       = "staff"
	userGroup        = "user"
)

// SupervisorsOf is the supervisors of a division.
func SupervisorsOf(divisionID api.DivisionID) Audience {
	return Audience(supervisorsGroup + ":" + divisionID)
}

// StaffOf is everyone in a division who has not muted satellite alerts.
func StaffOf(divisionID api.DivisionID) Audience { return Audience(staffGroup + ":" + divisionID) }

// SingleUser is one account.
func SingleUser(userID uuid.UUID) Audience { return Audience(userGroup + ":" + userID.String()) }

// listAudiences is the inverse of filterMembers.
func listAudiences(user api.User) []Audience {
	audiences := []Audience{SingleUser(user.ID)}
	if user.Role == api.RoleAdmin {
		audiences = append(audiences, Administrators)
	}
	if user.Role == api.RoleSupervisor {
		audiences = append(audiences, SupervisorsOf(*user.DivisionID))
	}
	if user.DivisionID != nil && !user.SatelliteAlertsMuted {
		audiences = append(audiences, StaffOf(*user.DivisionID))
	}
	return audiences
}

// filterMembers is a GORM scope on the users table.
func (a Audience) filterMembers(query *gorm.DB) *gorm.DB {
	switch group, id, _ := strings.Cut(string(a), ":"); group {
	case userGroup:
		return query.Where("users.id = ?", id)
	case supervisorsGroup:
		return query.Where("role = 'supervisor' AND division_id = ?", id)
	case staffGroup:
		return query.Where("division_id = ? AND NOT satellite_alerts_muted", id)
	default:
		return query.Where("role = 'admin'")
	}
}
