package httpapi

import (
	"context"
	"mime"
	"net/http"

	"machan/server/internal/api"
	"machan/server/internal/reports"
)

// streamedExport writes straight to the response, where the generated type would need a pipe.
type streamedExport func(http.ResponseWriter) error

func (write streamedExport) VisitExportReportsResponse(writer http.ResponseWriter) error {
	return write(writer)
}

func (s *Server) ExportReports(ctx context.Context, request api.ExportReportsRequestObject) (api.ExportReportsResponseObject, error) {
	parameters := request.Params
	filter := reports.Filter{
		Type: parameters.Type, Status: parameters.Status, DivisionID: parameters.DivisionID, AuthorID: parameters.AuthorID,
		From: parameters.From, To: parameters.To, Q: parameters.Q,
	}
	return streamedExport(func(writer http.ResponseWriter) error {
		fileName, contentType := s.Exports.DescribeFile(parameters.Format)
		writer.Header().Set("Content-Type", contentType)
		writer.Header().Set("Content-Disposition", mime.FormatMediaType("attachment", map[string]string{"filename": fileName}))
		return s.Exports.Write(ctx, writer, getCaller(ctx), parameters.Format, filter)
	}), nil
}
