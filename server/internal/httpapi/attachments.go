package httpapi

import (
	"context"
	"errors"

	"machan/server/internal/api"
)

func (s *Server) PutAttachment(ctx context.Context, request api.PutAttachmentRequestObject) (api.PutAttachmentResponseObject, error) {
	attachment, isNew, err := s.Reports.Upload(ctx, getCaller(ctx), request.ID, request.AttID, request.Body)
	if isNew {
		return api.PutAttachment201JSONResponse(attachment), err
	}
	return api.PutAttachment200JSONResponse(attachment), err
}

func (s *Server) GetAttachment(ctx context.Context, request api.GetAttachmentRequestObject) (api.GetAttachmentResponseObject, error) {
	isThumbnail := request.Params.Size != nil && *request.Params.Size == api.AttachmentSizeThumbnail
	file, mime, err := s.Reports.OpenAttachment(ctx, getCaller(ctx), request.ID, request.AttID, isThumbnail)
	if err != nil {
		return nil, err
	}
	info, err := file.Stat()
	if err != nil {
		return nil, errors.Join(err, file.Close())
	}
	return api.GetAttachment200AsteriskResponse{Body: file, ContentType: mime, ContentLength: info.Size()}, nil
}
