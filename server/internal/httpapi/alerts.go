package httpapi

import (
	"context"
	"time"

	"machan/server/internal/api"
)

func (s *Server) ListAlerts(ctx context.Context, request api.ListAlertsRequestObject) (api.ListAlertsResponseObject, error) {
	knownVersion := parseETag(request.Params.IfNoneMatch)
	inbox, err := s.Alerts.WaitForInbox(ctx, getCaller(ctx), knownVersion, time.Duration(*request.Params.TimeoutSeconds)*time.Second)
	if err != nil || inbox.Version == knownVersion {
		return api.ListAlerts304Response{}, err
	}
	return api.ListAlerts200JSONResponse{
		Body:    api.AlertList{Items: inbox.Alerts},
		Headers: api.ListAlerts200ResponseHeaders{ETag: formatETag(inbox.Version)},
	}, nil
}
