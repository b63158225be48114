package httpapi

import (
	"errors"
	"io/fs"
	"syscall"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"machan/server"
	"machan/server/internal/api"
)

func TestEveryErrorCodeHasStatus(t *testing.T) {
	document, err := openapi3.NewLoader().LoadFromData(server.OpenAPIDocument)
	require.NoError(t, err)

	for _, code := range document.Components.Schemas["ErrorCode"].Value.Enum {
		assert.Contains(t, statusByCode, api.ErrorCode(code.(string)))
	}
}

func TestFullVolumeIsStorageFull(t *testing.T) {
	failure := classifyError(&fs.PathError{Op: "write", Path: "incoming/upload", Err: syscall.ENOSPC}, false)

	assert.Equal(t, api.ErrorCodeStorageFull, failure.Code)
}

func TestUnexpectedErrorIsNotRevealed(t *testing.T) {
	assert.Equal(t, "internal server error", classifyError(errors.New("relation users does not exist"), false).Message)
}
