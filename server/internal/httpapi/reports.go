package httpapi

import (
	"context"
	"time"

	"machan/server/internal/api"
	"machan/server/internal/reports"
)

func (s *Server) ListReports(ctx context.Context, request api.ListReportsRequestObject) (api.ListReportsResponseObject, error) {
	page, err := s.Reports.List(ctx, getCaller(ctx), request.Params)
	return api.ListReports200JSONResponse(page), err
}

func (s *Server) PutReport(ctx context.Context, request api.PutReportRequestObject) (api.PutReportResponseObject, error) {
	report, isNew, err := s.Reports.Submit(ctx, reports.Submission{
		ID: request.ID, Author: getCaller(ctx), Input: *request.Body, DeviceTime: request.Params.XDeviceTime,
	})
	if isNew {
		return api.PutReport201JSONResponse(report), err
	}
	return api.PutReport200JSONResponse(report), err
}

func (s *Server) GetReport(ctx context.Context, request api.GetReportRequestObject) (api.GetReportResponseObject, error) {
	detail, err := s.Reports.GetDetail(ctx, getCaller(ctx), request.ID)
	return api.GetReport200JSONResponse(detail), err
}

func (s *Server) ChangeReportStatus(ctx context.Context, request api.ChangeReportStatusRequestObject) (api.ChangeReportStatusResponseObject, error) {
	if err := s.Reports.ChangeStatus(ctx, getCaller(ctx), request.ID, *request.Body); err != nil {
		return nil, err
	}
	detail, err := s.Reports.GetDetail(ctx, getCaller(ctx), request.ID)
	return api.ChangeReportStatus200JSONResponse(detail), err
}

func (s *Server) AddComment(ctx context.Context, request api.AddCommentRequestObject) (api.AddCommentResponseObject, error) {
	comment, isNew, err := s.Reports.AddComment(ctx, getCaller(ctx), request.ID, *request.Body)
	if isNew {
		return api.AddComment201JSONResponse(comment), err
	}
	return api.AddComment200JSONResponse(comment), err
}

func (s *Server) GetReportCounts(ctx context.Context, request api.GetReportCountsRequestObject) (api.GetReportCountsResponseObject, error) {
	counts, err := s.Reports.Count(ctx, getCaller(ctx), request.Params.DivisionID)
	return api.GetReportCounts200JSONResponse(counts), err
}

func (s *Server) ListReportReceipts(ctx context.Context, request api.ListReportReceiptsRequestObject) (api.ListReportReceiptsResponseObject, error) {
	receipts, err := s.Reports.ListReceipts(ctx, getCaller(ctx), request.Body.IDs)
	return api.ListReportReceipts200JSONResponse{Items: receipts}, err
}

func (s *Server) ListFireReports(ctx context.Context, request api.ListFireReportsRequestObject) (api.ListFireReportsResponseObject, error) {
	fires, err := s.Reports.ListMapFires(ctx, getCaller(ctx), time.Duration(*request.Params.Hours)*time.Hour)
	return api.ListFireReports200JSONResponse{Items: fires}, err
}
