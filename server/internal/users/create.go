package users

import (
	"cmp"
	"context"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"machan/server/internal/api"
	"machan/server/internal/audit"
	"machan/server/internal/passwords"
)

// newAccount is the row that creates an account.
type newAccount struct {
	api.UserInput
	ID                 uuid.UUID
	PasswordHash       *string
	MustChangePassword bool
}

func (newAccount) TableName() string { return "users" }

// NormalizeInput trims and validates a new account from any origin: API, file or command line.
func (s *Service) NormalizeInput(input api.UserInput) (api.UserInput, error) {
	input.Name = strings.Join(strings.Fields(input.Name), " ")
	input.Email = NormalizeEmail(input.Email)
	return input, cmp.Or(
		s.Contract.ValidateProperty("UserInput", "name", input.Name),
		validateEmail(input.Email),
		s.Contract.ValidateProperty("UserInput", "email", input.Email),
		s.Contract.ValidateProperty("UserInput", "role", string(input.Role)),
	)
}

// Create adds an account with a temporary password.
func (s *Service) Create(ctx context.Context, actorID *uuid.UUID, input api.UserInput) (api.CreatedUser, error) {
	password, hash, err := passwords.GenerateTemporary()
	if err != nil {
		return api.CreatedUser{}, err
	}
	user, err := s.insert(ctx, actorID, newAccount{UserInput: input, PasswordHash: &hash, MustChangePassword: true})
	return api.CreatedUser{User: user, TemporaryPassword: password}, err
}

// CreateWithPassword adds an account with a permanent password, for the command line.
func (s *Service) CreateWithPassword(ctx context.Context, input api.UserInput, password string) (api.User, error) {
	if err := s.Contract.ValidateProperty("PasswordInput", "newPassword", password); err != nil {
		return api.User{}, err
	}
	hash, err := s.Hasher.Hash(ctx, password)
	if err != nil {
		return api.User{}, err
	}
	return s.insert(ctx, nil, newAccount{UserInput: input, PasswordHash: &hash})
}

func (s *Service) insert(ctx context.Context, actorID *uuid.UUID, account newAccount) (user api.User, err error) {
	account.ID = uuid.New()
	if account.UserInput, err = s.NormalizeInput(account.UserInput); err != nil {
		return user, err
	}
	err = s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := tx.Create(&account).Error; err != nil {
			return translateViolation(err)
		}
		if user, err = getUser(tx, account.ID); err != nil {
			return err
		}
		return audit.Record(tx, audit.Event{
			Action: api.AuditActionUserCreated, ActorID: actorID, Subject: user.Email, Details: describeAccount(user),
		})
	})
	return user, err
}
