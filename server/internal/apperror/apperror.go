// Package apperror defines the errors that a client is allowed to see.
package apperror

import (
	"fmt"
	"time"

	"machan/server/internal/api"
)

// Error is an expected failure. Any other error is logged and answered with internal_error.
type Error struct {
	Code       api.ErrorCode
	Message    string
	Fields     map[string]string
	RetryAfter time.Duration
}

func (e *Error) Error() string { return e.Message }

// New returns an Error with a formatted message.
func New(code api.ErrorCode, format string, arguments ...any) *Error {
	return &Error{Code: code, Message: fmt.Sprintf(format, arguments...)}
}

// InvalidField returns a validation failure for a JSON pointer or a parameter name.
func InvalidField(field, format string, arguments ...any) *Error {
	reason := fmt.Sprintf(format, arguments...)
	return &Error{
		Code:    api.ErrorCodeValidationFailed,
		Message: field + ": " + reason,
		Fields:  map[string]string{field: reason},
	}
}

// InvalidFile returns an import failure. Its message is shown to the person who chose the file.
func InvalidFile(format string, arguments ...any) *Error {
	return New(api.ErrorCodeInvalidFile, format, arguments...)
}

// NotFound returns the error for a resource that is absent or outside the caller's scope.
func NotFound(resource string, id any) *Error {
	return New(api.ErrorCodeNotFound, "%s %v not found", resource, id)
}
