package httpapi

import (
	"context"

	"machan/server/internal/api"
)

func (s *Server) ListHotspots(ctx context.Context, request api.ListHotspotsRequestObject) (api.ListHotspotsResponseObject, error) {
	page, err := s.Hotspots.List(ctx, request.Params)
	return api.ListHotspots200JSONResponse(page), err
}

func (s *Server) PutHotspotVerification(ctx context.Context, request api.PutHotspotVerificationRequestObject) (api.PutHotspotVerificationResponseObject, error) {
	verification, err := s.Hotspots.Verify(ctx, getCaller(ctx), request.ID, *request.Body)
	return api.PutHotspotVerification200JSONResponse(verification), err
}

func (s *Server) ListPersistentSites(ctx context.Context, request api.ListPersistentSitesRequestObject) (api.ListPersistentSitesResponseObject, error) {
	sites, err := s.Hotspots.ListSites(ctx, getCaller(ctx), request.Params.DivisionID)
	return api.ListPersistentSites200JSONResponse{Items: sites}, err
}

func (s *Server) ConfirmPersistentSite(ctx context.Context, request api.ConfirmPersistentSiteRequestObject) (api.ConfirmPersistentSiteResponseObject, error) {
	return api.ConfirmPersistentSite204Response{}, s.Hotspots.ConfirmSite(ctx, getCaller(ctx), request.ID)
}

func (s *Server) WithdrawPersistentSite(ctx context.Context, request api.WithdrawPersistentSiteRequestObject) (api.WithdrawPersistentSiteResponseObject, error) {
	return api.WithdrawPersistentSite204Response{}, s.Hotspots.WithdrawSite(ctx, getCaller(ctx), request.ID)
}

func (s *Server) GetWind(ctx context.Context, request api.GetWindRequestObject) (api.GetWindResponseObject, error) {
	reading, err := s.Wind.GetReading(ctx, request.Params.Lat, request.Params.Lng)
	return api.GetWind200JSONResponse(reading), err
}
