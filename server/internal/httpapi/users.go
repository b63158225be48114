package httpapi

import (
	"context"

	"machan/server/internal/api"
)

func (s *Server) ListUsers(ctx context.Context, request api.ListUsersRequestObject) (api.ListUsersResponseObject, error) {
	page, err := s.Users.List(ctx, request.Params)
	return api.ListUsers200JSONResponse(page), err
}

func (s *Server) CreateUser(ctx context.Context, request api.CreateUserRequestObject) (api.CreateUserResponseObject, error) {
	created, err := s.Users.Create(ctx, getCallerID(ctx), *request.Body)
	return api.CreateUser201JSONResponse(created), err
}

func (s *Server) GetUser(ctx context.Context, request api.GetUserRequestObject) (api.GetUserResponseObject, error) {
	user, err := s.Users.Get(ctx, request.ID)
	return api.GetUser200JSONResponse(user), err
}

func (s *Server) UpdateUser(ctx context.Context, request api.UpdateUserRequestObject) (api.UpdateUserResponseObject, error) {
	user, err := s.Users.Update(ctx, getCallerID(ctx), request.ID, *request.Body)
	return api.UpdateUser200JSONResponse(user), err
}

func (s *Server) ResetPasswords(ctx context.Context, request api.ResetPasswordsRequestObject) (api.ResetPasswordsResponseObject, error) {
	issued, err := s.Users.ResetPasswords(ctx, getCallerID(ctx), request.Body.UserIDs)
	return api.ResetPasswords200JSONResponse{Items: issued}, err
}
