package reports

import (
	"errors"
	"fmt"
	"io"
	"mime/multipart"

	"machan/server/internal/api"
	"machan/server/internal/apperror"
	"machan/server/internal/media"
)

const (
	filePartName  = "file"
	maxPartCount  = 32
	maxFieldBytes = 1024
)

// readForm streams the file part to the media volume, wherever it stands among the fields.
// The caller must discard a non-nil file, even with an error.
func (s *Service) readForm(form *multipart.Reader, maxFileBytes int64) (file *media.Upload, input api.AttachmentInput, err error) {
	fields := map[string]string{}
	for range maxPartCount {
		part, err := form.NextPart()
		switch {
		case err == io.EOF && file == nil: //nolint:errorlint // A wrapped io.EOF means a truncated form.
			return nil, input, apperror.InvalidField(filePartName, "part is missing")
		case err == io.EOF: //nolint:errorlint // As above.
			err = s.Contract.DecodeForm("AttachmentInput", fields, &input)
			return file, input, err
		case err != nil:
			return file, input, describeFormError(err)
		case part.FormName() != filePartName:
			var value []byte
			value, err = io.ReadAll(io.LimitReader(part, maxFieldBytes))
			fields[part.FormName()] = string(value)
		case file != nil:
			return file, input, apperror.InvalidField(filePartName, "part is repeated")
		default:
			file, err = s.Media.Receive(part, maxFileBytes)
		}
		if errors.Is(err, io.ErrUnexpectedEOF) {
			err = describeFormError(err)
		}
		if err != nil {
			return file, input, err
		}
	}
	return file, input, apperror.New(api.ErrorCodeValidationFailed, "form has %d parts or more", maxPartCount)
}

// describeFormError keeps err first in the chain: a cut connection, which the phone must retry,
// takes precedence over the malformed form that it causes.
func describeFormError(err error) error {
	return fmt.Errorf("%w: %w", err, apperror.New(api.ErrorCodeValidationFailed, "request body is not a complete multipart form"))
}
