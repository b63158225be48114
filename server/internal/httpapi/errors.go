package httpapi

import (
	"errors"
	"fmt"
	"math"
	"net/http"
	"runtime/debug"
	"syscall"

	"github.com/gin-gonic/gin"

	"machan/server/internal/api"
	"machan/server/internal/apperror"
)

var statusByCode = map[api.ErrorCode]int{
	api.ErrorCodeValidationFailed:       http.StatusBadRequest,
	api.ErrorCodeWrongPassword:          http.StatusBadRequest,
	api.ErrorCodeCommentRequired:        http.StatusBadRequest,
	api.ErrorCodeChecksumMismatch:       http.StatusBadRequest,
	api.ErrorCodeInvalidFile:            http.StatusBadRequest,
	api.ErrorCodeInvalidCredentials:     http.StatusUnauthorized,
	api.ErrorCodeUnauthorized:           http.StatusUnauthorized,
	api.ErrorCodeAccountDeactivated:     http.StatusForbidden,
	api.ErrorCodePasswordChangeRequired: http.StatusForbidden,
	api.ErrorCodeForbidden:              http.StatusForbidden,
	api.ErrorCodeNotFound:               http.StatusNotFound,
	api.ErrorCodeRequestTimeout:         http.StatusRequestTimeout,
	api.ErrorCodeConflict:               http.StatusConflict,
	api.ErrorCodeReportConflict:         http.StatusConflict,
	api.ErrorCodeAttachmentConflict:     http.StatusConflict,
	api.ErrorCodeIllegalTransition:      http.StatusConflict,
	api.ErrorCodeEmailTaken:             http.StatusConflict,
	api.ErrorCodeNameTaken:              http.StatusConflict,
	api.ErrorCodeLastAdministrator:      http.StatusConflict,
	api.ErrorCodePayloadTooLarge:        http.StatusRequestEntityTooLarge,
	api.ErrorCodeUnsupportedMediaType:   http.StatusUnsupportedMediaType,
	api.ErrorCodeThumbnailUnavailable:   http.StatusUnprocessableEntity,
	api.ErrorCodeTooManyRequests:        http.StatusTooManyRequests,
	api.ErrorCodeInternalError:          http.StatusInternalServerError,
	api.ErrorCodeServiceUnavailable:     http.StatusServiceUnavailable,
	api.ErrorCodeWindUnavailable:        http.StatusServiceUnavailable,
	api.ErrorCodeStorageFull:            http.StatusInsufficientStorage,
}

// writeError is the one place where an error becomes a response.
func (s *Server) writeError(c *gin.Context, err error) {
	failure := classifyError(err, c.Request.Context().Err() != nil)
	if failure.Code == api.ErrorCodeInternalError || failure.Code == api.ErrorCodeStorageFull {
		s.Logger.Error("request failed", "method", c.Request.Method, "route", c.FullPath(), "error", err)
	}
	if c.Writer.Written() {
		// Only a broken connection tells the client that a streamed body is incomplete.
		panic(http.ErrAbortHandler)
	}
	for _, name := range []string{"Content-Type", "Content-Length", "Content-Disposition"} {
		c.Writer.Header().Del(name)
	}
	if failure.RetryAfter > 0 {
		c.Header("Retry-After", fmt.Sprint(math.Ceil(failure.RetryAfter.Seconds())))
	}
	c.AbortWithStatusJSON(statusByCode[failure.Code], api.Error{Code: failure.Code, Message: failure.Message, Fields: failure.Fields})
}

func classifyError(err error, hasClientLeft bool) *apperror.Error {
	if tooLarge, ok := errors.AsType[*http.MaxBytesError](err); ok {
		return apperror.New(api.ErrorCodePayloadTooLarge, "request body exceeds limit %d bytes", tooLarge.Limit)
	}
	if failure, ok := errors.AsType[*apperror.Error](err); ok {
		return failure
	}
	switch {
	case errors.Is(err, syscall.ENOSPC), errors.Is(err, syscall.EDQUOT), errors.Is(err, syscall.EFBIG):
		return apperror.New(api.ErrorCodeStorageFull, "the media volume is full")
	case hasClientLeft:
		return apperror.New(api.ErrorCodeRequestTimeout, "the client closed the connection")
	default:
		return apperror.New(api.ErrorCodeInternalError, "internal server error")
	}
}

// writeBindingError handles a value that fits its schema but not its Go type, such as a malformed UUID.
func (s *Server) writeBindingError(c *gin.Context, err error) {
	s.writeError(c, apperror.New(api.ErrorCodeValidationFailed, "%v", err))
}

func (s *Server) recoverPanic(c *gin.Context) {
	defer func() {
		switch value := recover(); value {
		case nil:
		case http.ErrAbortHandler:
			panic(value)
		default:
			s.writeError(c, fmt.Errorf("panic: %v\n%s", value, debug.Stack()))
		}
	}()
	c.Next()
}
