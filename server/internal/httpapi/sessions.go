package httpapi

import (
	"context"

	"machan/server/internal/api"
)

func (s *Server) Login(ctx context.Context, request api.LoginRequestObject) (api.LoginResponseObject, error) {
	result, err := s.Auth.Login(ctx, *request.Body, getClientAddress(ctx))
	return api.Login200JSONResponse(result), err
}

func (s *Server) Logout(ctx context.Context, _ api.LogoutRequestObject) (api.LogoutResponseObject, error) {
	return api.Logout204Response{}, s.Auth.Logout(ctx, getSession(ctx))
}

func (s *Server) GetMe(ctx context.Context, _ api.GetMeRequestObject) (api.GetMeResponseObject, error) {
	return api.GetMe200JSONResponse{User: getCaller(ctx), ExpiresAt: getSession(ctx).ExpiresAt}, nil
}

func (s *Server) UpdateMe(ctx context.Context, request api.UpdateMeRequestObject) (api.UpdateMeResponseObject, error) {
	user, err := s.Users.SetPreferences(ctx, getCaller(ctx).ID, *request.Body)
	return api.UpdateMe200JSONResponse{User: user, ExpiresAt: getSession(ctx).ExpiresAt}, err
}

func (s *Server) ChangePassword(ctx context.Context, request api.ChangePasswordRequestObject) (api.ChangePasswordResponseObject, error) {
	return api.ChangePassword204Response{}, s.Auth.ChangePassword(ctx, getSession(ctx), *request.Body, getClientAddress(ctx))
}

func (s *Server) PutPushToken(ctx context.Context, request api.PutPushTokenRequestObject) (api.PutPushTokenResponseObject, error) {
	return api.PutPushToken204Response{}, s.Auth.SetPushToken(ctx, getSession(ctx), *request.Body)
}
