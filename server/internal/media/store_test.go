package media

import (
	"os"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestDeleteAbandonedSparesUploadInProgress(t *testing.T) {
	store := NewStore(t.TempDir())
	require.NoError(t, store.Prepare())
	receiveFile := func(age time.Duration) string {
		upload, err := store.Receive(strings.NewReader("content"), 100)
		require.NoError(t, err)
		t.Cleanup(upload.Discard)
		require.NoError(t, os.Chtimes(upload.file.Name(), time.Time{}, time.Now().Add(-age)))
		return upload.file.Name()
	}
	abandoned, inProgress := receiveFile(abandonedUploadAge+time.Minute), receiveFile(time.Minute)

	require.NoError(t, store.DeleteAbandoned())

	assert.NoFileExists(t, abandoned)
	assert.FileExists(t, inProgress)
}
