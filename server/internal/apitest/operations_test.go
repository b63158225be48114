package apitest

import (
	"fmt"
	"net/http"
	"net/http/httptest"
	"os"
	"regexp"
	"testing"
	"testing/fstest"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"machan/server/internal/api"
)

func newDashboardFixture(t *testing.T) *fixture {
	directory := t.TempDir()
	require.NoError(t, os.CopyFS(directory, fstest.MapFS{
		"index.html":             {Data: []byte("<title>Machan</title>")},
		"assets/basemap.pmtiles": {Data: make([]byte, 10_000)},
	}))
	return newFixture(t, environment{"DASHBOARD_DIRECTORY": directory})
}

func TestDashboardPagesGetIndexWithStrictPolicy(t *testing.T) {
	f := newDashboardFixture(t)
	for _, path := range []string{"/", "/dashboard", "/dashboard/reports/42", "/dashboard/assets/"} {
		page := f.anonymous.get(path).requireSuccess()

		assert.Equal(t, "<title>Machan</title>", string(page.Body), path)
		assert.Contains(t, page.Header.Get("Content-Security-Policy"), "script-src 'self';", path)
	}
}

func TestDashboardAssetsSupportRanges(t *testing.T) {
	f := newDashboardFixture(t)

	actual := f.anonymous.withHeader("Range", "bytes=0-4999").get("/dashboard/assets/basemap.pmtiles")

	assert.Len(t, actual.requireStatus(http.StatusPartialContent).Body, 5000)
}

func TestUnknownPathIsNotFound(t *testing.T) {
	f := newDashboardFixture(t)
	for _, path := range []string{"/unknown", "/dashboard/assets/missing.js", "/dashboard/%2e%2e/server.log"} {
		f.anonymous.get(path).requireError(http.StatusNotFound, api.ErrorCodeNotFound)
	}
}

func TestCORSAdmitsOnlyConfiguredOrigins(t *testing.T) {
	f := newFixture(t, environment{"ALLOWED_ORIGINS": "http://localhost:8081"})

	allowed := f.anonymous.withHeader("Origin", "http://localhost:8081").send(http.MethodOptions, "/reports", nil)
	other := f.anonymous.withHeader("Origin", "http://localhost:9999").send(http.MethodOptions, "/reports", nil)

	assert.Contains(t, allowed.requireSuccess().Header.Get("Access-Control-Allow-Headers"), "X-Device-Time")
	assert.Empty(t, other.Header.Get("Access-Control-Allow-Origin"))
}

func TestLargeResponseIsCompressed(t *testing.T) {
	f := newFixture(t)
	f.importDetections(api.SensorB, append(sambalpur.buildDetections(0, 1, 2, 3, 4, 5), angul.buildDetections(0, 1, 2, 3, 4, 5)...)...)

	actual, err := f.guard.client.WithHeader("Accept-Encoding", "gzip").Send(t.Context(), http.MethodGet, "/hotspots", nil)

	require.NoError(t, err)
	assert.Equal(t, "gzip", actual.Header.Get("Content-Encoding"))
}

func TestConfigNamesDepartment(t *testing.T) {
	f := newFixture(t, environment{"DEPARTMENT_NAME": "Assam Forest Department"})

	assert.Equal(t, api.Config{DepartmentName: "Assam Forest Department", TimeZone: "Asia/Kolkata"}, decode[api.Config](f.anonymous.get("/config")))
}

func TestWindComesFromConfiguredSource(t *testing.T) {
	source := httptest.NewServer(http.HandlerFunc(func(writer http.ResponseWriter, _ *http.Request) {
		fmt.Fprint(writer, `{"current":{"wind_speed_10m":3.2,"wind_direction_10m":225}}`)
	}))
	t.Cleanup(source.Close)
	f := newFixture(t, environment{"WIND_URL": source.URL})

	assert.Equal(t, api.Wind{WindSpeedMs: 3.2, WindDirDeg: 225}, decode[api.Wind](f.guard.get("/wind?lat=21.5&lng=83.5")))
}

func TestHealthCheckFailsWithoutMediaVolume(t *testing.T) {
	f := newFixture(t)
	f.anonymous.get("/healthz").requireSuccess()

	require.NoError(t, os.RemoveAll(f.Settings.MediaDirectory))

	f.anonymous.get("/healthz").requireError(http.StatusServiceUnavailable, api.ErrorCodeServiceUnavailable)
}

func TestMetricsAreServedOnlyOnPrivateAddress(t *testing.T) {
	f := newFixture(t, environment{"METRICS_ADDRESS": "127.0.0.1:0"})
	f.anonymous.get("/metrics").requireStatus(http.StatusNotFound)
	addressPattern := regexp.MustCompile(`"service":"metrics","address":"([^"]+)"`)
	waitUntil(t, func() bool { return addressPattern.MatchString(f.readLog(t)) })
	monitor := f.anonymous
	monitor.client.BaseURL = "http://" + addressPattern.FindStringSubmatch(f.readLog(t))[1]

	metrics := monitor.get("/metrics").requireSuccess()

	assert.Contains(t, string(metrics.Body), `machan_http_request_duration_seconds_count{route="unmatched",status="404"} 1`)
}

func TestShutdownLetsUploadFinish(t *testing.T) {
	f := newFixture(t)
	upload := f.startRawUpload(0)
	upload.send(upload.body[:1500])
	waitUntil(t, func() bool { return len(f.listMediaFiles("incoming/*")) == 1 })
	go f.stop()
	waitUntil(t, func() bool {
		_, err := f.anonymous.client.Send(t.Context(), http.MethodGet, "/healthz", nil)
		return err != nil
	})

	upload.send(upload.body[1500:])

	assert.Equal(t, http.StatusCreated, upload.readStatus())
}

func TestCleanupRemovesOnlyExpiredData(t *testing.T) {
	f := newFixture(t)
	f.guard.submit(sambalpur.buildReport(api.ReportTypeFire))
	f.admin.previewStaff(buildStaffList(1)).requireSuccess()
	f.execute("UPDATE user_imports SET created_at = now() - interval '2 days'")
	f.admin.previewStaff(buildStaffList(1)).requireSuccess()
	f.execute("UPDATE alerts SET created_at = now() - interval '31 days' WHERE audience = 'administrators'")
	f.execute("UPDATE sessions SET expires_at = now() WHERE user_id = ?", f.guard.ID)

	require.NoError(t, f.DeleteExpired(t.Context()))

	assert.Equal(t, []int{1, 2, 1, 1}, mapItems([]string{"alerts", "sessions", "user_imports", "reports"}, f.countRows))
}
