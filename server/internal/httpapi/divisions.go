package httpapi

import (
	"context"
	"io"

	"machan/server/internal/api"
	"machan/server/internal/divisions"
)

func (s *Server) ListDivisions(ctx context.Context, _ api.ListDivisionsRequestObject) (api.ListDivisionsResponseObject, error) {
	items, err := s.Divisions.List(ctx)
	return api.ListDivisions200JSONResponse{Items: items}, err
}

func (s *Server) RenameDivision(ctx context.Context, request api.RenameDivisionRequestObject) (api.RenameDivisionResponseObject, error) {
	division, err := s.Divisions.Rename(ctx, getCallerID(ctx), request.ID, request.Body.Name)
	return api.RenameDivision200JSONResponse(division), err
}

func (s *Server) MergeDivision(ctx context.Context, request api.MergeDivisionRequestObject) (api.MergeDivisionResponseObject, error) {
	target, err := s.Divisions.Merge(ctx, getCallerID(ctx), request.ID, request.Body.TargetID)
	return api.MergeDivision200JSONResponse(target), err
}

func (s *Server) ImportDivisions(ctx context.Context, request api.ImportDivisionsRequestObject) (api.ImportDivisionsResponseObject, error) {
	file, err := readImportRequest(ctx, request.Body, *request.Params.Preview)
	if err != nil {
		return nil, err
	}
	nameProperty := ""
	if request.Params.NameProperty != nil {
		nameProperty = *request.Params.NameProperty
	}
	result, err := s.Divisions.ImportDivisions(ctx, file, nameProperty)
	return api.ImportDivisions200JSONResponse(result), err
}

func (s *Server) ImportBoundary(ctx context.Context, request api.ImportBoundaryRequestObject) (api.ImportBoundaryResponseObject, error) {
	file, err := readImportRequest(ctx, request.Body, *request.Params.Preview)
	if err != nil {
		return nil, err
	}
	result, err := s.Divisions.ImportBoundary(ctx, file)
	return api.ImportBoundary200JSONResponse(result), err
}

func readImportRequest(ctx context.Context, body io.Reader, isPreview bool) (divisions.ImportRequest, error) {
	content, err := io.ReadAll(body)
	return divisions.ImportRequest{ActorID: getCallerID(ctx), Content: content, IsPreview: isPreview}, err
}

func (s *Server) GetBoundaries(ctx context.Context, request api.GetBoundariesRequestObject) (api.GetBoundariesResponseObject, error) {
	version, err := s.Divisions.GetOutlinesVersion(ctx)
	if err != nil || version == parseETag(request.Params.IfNoneMatch) {
		return api.GetBoundaries304Response{}, err
	}
	outlines, err := s.Divisions.GetOutlines(ctx)
	return api.GetBoundaries200JSONResponse{Body: outlines, Headers: api.GetBoundaries200ResponseHeaders{ETag: formatETag(version)}}, err
}
