package config

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func loadWith(name, value string) (*Config, error) {
	environment := map[string]string{"DATABASE_URL": "postgres:///machan"}
	environment[name] = value
	return Load(environment)
}

func TestDefaultsListenOnLoopbackAndEnableNoService(t *testing.T) {
	settings, err := loadWith("MEDIA_DIRECTORY", "media")

	require.NoError(t, err)
	assert.Equal(t, "127.0.0.1:8080", settings.ListenAddress)
	assert.Empty(t, append(settings.HotspotURLsA, settings.HotspotURLsB...))
	assert.Empty(t, settings.WindURL+settings.FCM.CredentialsFile+settings.APNs.KeyFile+settings.MetricsAddress)
}

func TestHotspotURLsSplitAtWhitespaceOnly(t *testing.T) {
	settings, err := loadWith("HOTSPOT_URLS_B", "http://localhost/81,17,88,23/2\n http://localhost/b.csv")

	require.NoError(t, err)
	assert.Equal(t, URLList{"http://localhost/81,17,88,23/2", "http://localhost/b.csv"}, settings.HotspotURLsB)
}

func TestMalformedHotspotURLIsNotRepeated(t *testing.T) {
	_, err := loadWith("HOTSPOT_URLS_A", "localhost/secret-key")

	require.ErrorContains(t, err, "entry 1")
	assert.NotContains(t, err.Error(), "secret-key")
}

func TestInvalidValueIsRefused(t *testing.T) {
	for name, value := range map[string]string{
		"DATABASE_URL": "", "TIME_ZONE": "Asia/Odisha", "DATABASE_MAX_CONNECTIONS": "1", "HOTSPOT_POLL_INTERVAL": "0s", "CLIENT_IDLE_TIMEOUT": "0s",
	} {
		_, err := loadWith(name, value)

		assert.Error(t, err, name)
	}
}
