package httpapi

import (
	"context"
	"io"

	"machan/server/internal/api"
)

func (s *Server) ListUserImports(ctx context.Context, _ api.ListUserImportsRequestObject) (api.ListUserImportsResponseObject, error) {
	imports, err := s.UserImports.ListUnfinished(ctx)
	return api.ListUserImports200JSONResponse{Items: imports}, err
}

func (s *Server) CreateUserImport(ctx context.Context, request api.CreateUserImportRequestObject) (api.CreateUserImportResponseObject, error) {
	content, err := io.ReadAll(request.Body)
	if err != nil {
		return nil, err
	}
	preview, err := s.UserImports.Preview(ctx, content)
	return api.CreateUserImport201JSONResponse(preview), err
}

func (s *Server) GetUserImport(ctx context.Context, request api.GetUserImportRequestObject) (api.GetUserImportResponseObject, error) {
	summary, err := s.UserImports.Get(ctx, request.ID)
	return api.GetUserImport200JSONResponse(summary), err
}

func (s *Server) StartUserImport(ctx context.Context, request api.StartUserImportRequestObject) (api.StartUserImportResponseObject, error) {
	summary, err := s.UserImports.Start(ctx, getCaller(ctx).ID, request.ID)
	return api.StartUserImport202JSONResponse(summary), err
}

func (s *Server) DownloadUserImportPasswords(ctx context.Context, request api.DownloadUserImportPasswordsRequestObject) (api.DownloadUserImportPasswordsResponseObject, error) {
	file, err := s.UserImports.DownloadPasswords(ctx, getCaller(ctx).ID, request.ID)
	return api.DownloadUserImportPasswords200TextCSVResponse{Body: file}, err
}
