package wind

import (
	"fmt"
	"log/slog"
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"machan/server/internal/api"
)

const validReply = `{"current":{"time":"2027-01-09T08:15","wind_speed_10m":3.2,"wind_direction_10m":225}}`

func startSource(t *testing.T, status int, body string) (client *Client, queries chan string) {
	queries = make(chan string, 10)
	server := httptest.NewServer(http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		queries <- request.URL.RequestURI()
		writer.WriteHeader(status)
		fmt.Fprint(writer, body)
	}))
	t.Cleanup(server.Close)
	return NewClient(server.URL+"/", slog.New(slog.DiscardHandler)), queries
}

func TestReadingIsRequestedInMetresPerSecond(t *testing.T) {
	client, queries := startSource(t, http.StatusOK, validReply)

	reading, err := client.GetReading(t.Context(), 21.93, 86.27)

	require.NoError(t, err)
	assert.Equal(t, api.Wind{WindSpeedMs: 3.2, WindDirDeg: 225}, reading)
	assert.Equal(t, "/v1/forecast?latitude=21.9&longitude=86.3&current=wind_speed_10m,wind_direction_10m&wind_speed_unit=ms", <-queries)
}

func TestNearbyPositionsShareCachedReading(t *testing.T) {
	client, queries := startSource(t, http.StatusOK, validReply)

	for _, lat := range []float64{21.91, 21.92, 22.5} {
		_, err := client.GetReading(t.Context(), lat, 86.3)
		require.NoError(t, err)
	}

	assert.Len(t, queries, 2)
}

func TestUnusableReplyGivesNoReading(t *testing.T) {
	for body, status := range map[string]int{
		`{"error":true}`: http.StatusTooManyRequests, "<html>": http.StatusOK,
		`{"current":{"wind_speed_10m":null,"wind_direction_10m":225}}`: http.StatusOK,
	} {
		client, _ := startSource(t, status, body)

		_, err := client.GetReading(t.Context(), 21.9, 86.3)

		assert.ErrorContains(t, err, "no reading", body)
	}
}
