// Package users manages accounts.
package users

import (
	"context"
	"net/mail"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"machan/server/internal/api"
	"machan/server/internal/apperror"
	"machan/server/internal/contract"
	"machan/server/internal/database"
	"machan/server/internal/passwords"
)

// Columns selects the fields of api.User from users joined with divisions.
const Columns = `users.id, users.name, email, role, users.division_id, divisions.name AS division_name, active,
	must_change_password, satellite_alerts_muted, last_contact_at, users.created_at`

// Service reads and changes accounts.
type Service struct {
	DB       *gorm.DB
	Contract *contract.Contract
	Hasher   *passwords.Hasher
}

func queryUsers(db *gorm.DB) *gorm.DB {
	return db.Table("users").Select(Columns).Joins("LEFT JOIN divisions ON divisions.id = users.division_id")
}

// NormalizeEmail returns the form in which emails are stored and compared.
func NormalizeEmail(email string) string { return strings.ToLower(strings.TrimSpace(email)) }

func validateEmail(email string) error {
	if address, err := mail.ParseAddress(email); err != nil || address.Address != email {
		return apperror.InvalidField("/email", "%q is not an email address", email)
	}
	return nil
}

// Get returns one account.
func (s *Service) Get(ctx context.Context, id uuid.UUID) (api.User, error) {
	return getUser(s.DB.WithContext(ctx), id)
}

func getUser(db *gorm.DB, id uuid.UUID) (user api.User, err error) {
	err = queryUsers(db).Where("users.id = ?", id).Take(&user).Error
	return user, database.TranslateNotFound(err, "user", id)
}

// List returns one page of accounts, by name.
func (s *Service) List(ctx context.Context, filter api.ListUsersParams) (page api.UserPage, err error) {
	lastID, err := database.DecodeCursor[uuid.UUID](filter.Cursor)
	if err != nil {
		return page, err
	}
	db := s.DB.WithContext(ctx)
	conditions := []database.Scope{
		database.WhereSet("strpos(lower(users.name) || ' ' || email, lower(btrim(?))) > 0", filter.Q),
		database.WhereSet("role = ?", filter.Role),
		database.WhereSet("active = ?", filter.Active),
		database.WhereSet("division_id = ?", filter.DivisionID),
	}
	if err := db.Table("users").Scopes(conditions...).Count(&page.TotalCount).Error; err != nil {
		return page, err
	}
	var accounts []api.User
	err = queryUsers(db).Scopes(conditions...).
		Scopes(database.WhereSet("(lower(users.name), users.id) > (SELECT lower(name), id FROM users WHERE id = ?)", lastID)).
		Order("lower(users.name), users.id").Limit(*filter.Limit + 1).Find(&accounts).Error
	if err != nil {
		return page, err
	}
	page.Items, page.NextCursor, err = database.CutPage(accounts, *filter.Limit, func(user api.User) uuid.UUID { return user.ID })
	return page, err
}

// SetPreferences stores the settings that users change themselves.
func (s *Service) SetPreferences(ctx context.Context, id uuid.UUID, input api.PreferencesInput) (api.User, error) {
	err := s.DB.WithContext(ctx).Table("users").Where("id = ? AND satellite_alerts_muted <> ?", id, input.SatelliteAlertsMuted).
		Updates(map[string]any{"satellite_alerts_muted": input.SatelliteAlertsMuted, "satellite_alerts_changed_at": gorm.Expr("now()")}).Error
	if err != nil {
		return api.User{}, err
	}
	return s.Get(ctx, id)
}

// translateViolation explains the constraints that an account change can violate.
func translateViolation(err error) error {
	switch database.ViolatedConstraint(err) {
	case "users_email_key":
		return apperror.New(api.ErrorCodeEmailTaken, "another account has this email")
	case "users_division_id_fkey":
		return apperror.InvalidField("/divisionId", "division does not exist")
	case "users_division_required":
		return apperror.InvalidField("/divisionId", "a division is required unless role is admin")
	default:
		return err
	}
}
