package httpapi

import (
	"context"
	"time"

	"machan/server/internal/api"
	"machan/server/internal/apperror"
)

const healthCheckTimeout = 3 * time.Second

func (s *Server) GetHealth(ctx context.Context, _ api.GetHealthRequestObject) (api.GetHealthResponseObject, error) {
	ctx, cancel := context.WithTimeout(ctx, healthCheckTimeout)
	defer cancel()
	if s.DB.WithContext(ctx).Exec("SELECT 1").Error != nil {
		return nil, apperror.New(api.ErrorCodeServiceUnavailable, "the database is unreachable")
	}
	if s.Media.CheckMounted() != nil {
		return nil, apperror.New(api.ErrorCodeServiceUnavailable, "the media volume is unreachable")
	}
	return api.GetHealth200JSONResponse{Status: "ok"}, nil
}

func (s *Server) GetConfig(context.Context, api.GetConfigRequestObject) (api.GetConfigResponseObject, error) {
	return api.GetConfig200JSONResponse{DepartmentName: s.Settings.DepartmentName, TimeZone: s.Settings.TimeZone.String()}, nil
}

func (s *Server) GetSystemHealth(ctx context.Context, _ api.GetSystemHealthRequestObject) (api.GetSystemHealthResponseObject, error) {
	sources, err := s.Hotspots.ListSourceHealth(ctx)
	if err != nil {
		return nil, err
	}
	gateways, err := s.Alerts.ListPushHealth(ctx)
	return api.GetSystemHealth200JSONResponse{Sources: sources, Push: gateways}, err
}

func (s *Server) ListAuditEvents(ctx context.Context, request api.ListAuditEventsRequestObject) (api.ListAuditEventsResponseObject, error) {
	page, err := s.Audit.List(ctx, request.Params)
	return api.ListAuditEvents200JSONResponse(page), err
}
