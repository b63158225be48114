package httpapi

import (
	"context"

	"machan/server/internal/api"
	"machan/server/internal/statistics"
)

func (s *Server) GetOverviewStatistics(ctx context.Context, request api.GetOverviewStatisticsRequestObject) (api.GetOverviewStatisticsResponseObject, error) {
	overview, err := s.Statistics.GetOverview(ctx, getCaller(ctx), statistics.Filter(request.Params))
	return api.GetOverviewStatistics200JSONResponse(overview), err
}

func (s *Server) GetFireTrend(ctx context.Context, request api.GetFireTrendRequestObject) (api.GetFireTrendResponseObject, error) {
	trend, err := s.Statistics.GetFireTrend(ctx, getCaller(ctx), statistics.Filter(request.Params))
	return api.GetFireTrend200JSONResponse(trend), err
}

func (s *Server) GetFireStatistics(ctx context.Context, request api.GetFireStatisticsRequestObject) (api.GetFireStatisticsResponseObject, error) {
	fires, err := s.Statistics.GetFireStatistics(ctx, getCaller(ctx), statistics.Filter(request.Params))
	return api.GetFireStatistics200JSONResponse(fires), err
}

func (s *Server) GetHotspotHeat(ctx context.Context, request api.GetHotspotHeatRequestObject) (api.GetHotspotHeatResponseObject, error) {
	heat, err := s.Statistics.GetHotspotHeat(ctx, getCaller(ctx), statistics.Filter(request.Params))
	return api.GetHotspotHeat200JSONResponse(heat), err
}

func (s *Server) GetWildlifeStatistics(ctx context.Context, request api.GetWildlifeStatisticsRequestObject) (api.GetWildlifeStatisticsResponseObject, error) {
	filter := statistics.Filter{From: request.Params.From, To: request.Params.To, DivisionID: request.Params.DivisionID}
	wildlife, err := s.Statistics.GetWildlifeStatistics(ctx, getCaller(ctx), filter, request.Params.Species)
	return api.GetWildlifeStatistics200JSONResponse(wildlife), err
}

func (s *Server) ListSightings(ctx context.Context, request api.ListSightingsRequestObject) (api.ListSightingsResponseObject, error) {
	filter := statistics.Filter{From: request.Params.From, To: request.Params.To, DivisionID: request.Params.DivisionID}
	sightings, err := s.Statistics.ListSightings(ctx, getCaller(ctx), filter, request.Params.Species)
	return api.ListSightings200JSONResponse(sightings), err
}
