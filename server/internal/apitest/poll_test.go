package apitest

import (
	"fmt"
	"net/http"
	"net/http/httptest"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"machan/server/internal/api"
	"machan/server/internal/firms"
	"machan/server/internal/testclient"
	"machan/server/internal/testinput"
)

const mapKey = "0123456789abcdef0123456789abcdef"

// source is a local FIRMS endpoint whose behaviour a test sets.
type source struct {
	url     string
	handler atomic.Pointer[http.HandlerFunc]
}

func startSource(t *testing.T) *source {
	started := &source{}
	started.serveText(testinput.BuildFIRMSFile())
	server := httptest.NewServer(http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		started.handler.Load().ServeHTTP(writer, request)
	}))
	t.Cleanup(server.Close)
	started.url = server.URL + "/api/area/csv/" + mapKey + "/VIIRS_NOAA20_NRT/81,17,88,23/2"
	return started
}

func (s *source) serve(handler http.HandlerFunc) { s.handler.Store(&handler) }

func (s *source) serveText(text string) {
	s.serve(func(writer http.ResponseWriter, _ *http.Request) { fmt.Fprint(writer, text) })
}

func newPollFixture(t *testing.T) (*fixture, *source) {
	started := startSource(t)
	return newFixture(t, environment{"HOTSPOT_URLS_B": started.url}), started
}

func (f *fixture) poll() { require.NoError(f.t, f.Hotspots.Poll(f.t.Context())) }

func (f *fixture) pollDetections(from *source, detections ...firms.Detection) {
	from.serveText(testinput.BuildFIRMSFile(detections...))
	f.poll()
}

func (f *fixture) getFirstSourceHealth() api.SourceHealth {
	return decode[api.SystemHealth](f.admin.get("/system-health")).Sources[0]
}

func (f *fixture) listSensorStates() []api.SourceState {
	return mapItems(f.guard.listHotspots("").SensorStatuses, func(status api.SensorStatus) api.SourceState { return status.State })
}

func TestPollRunsOnceAtStartupAcrossReplicas(t *testing.T) {
	f, source := newPollFixture(t)
	source.serveText(testinput.BuildFIRMSFile(sambalpur.buildDetection(0, time.Hour)))

	runInBackground(t, f.startReplica().RunJobs)
	f.startJobs()

	waitUntil(t, func() bool { return f.countRows("hotspots") == 1 })
	assert.Equal(t, 1, f.countRows("river_job WHERE kind = 'hotspot_poll'"))
}

func TestPollSendsConditionalRequest(t *testing.T) {
	f, source := newPollFixture(t)
	const lastModified = "Sat, 09 Jan 2027 08:00:00 GMT"
	var notModifiedCount atomic.Int32
	source.serve(func(writer http.ResponseWriter, request *http.Request) {
		if request.Header.Get("If-None-Match") == `"v1"` && request.Header.Get("If-Modified-Since") == lastModified {
			notModifiedCount.Add(1)
			writer.WriteHeader(http.StatusNotModified)
			return
		}
		writer.Header().Set("ETag", `"v1"`)
		writer.Header().Set("Last-Modified", lastModified)
		fmt.Fprint(writer, testinput.BuildFIRMSFile())
	})

	for range 3 {
		f.poll()
	}

	assert.EqualValues(t, 2, notModifiedCount.Load())
	assert.Nil(t, f.getFirstSourceHealth().LastError)
}

func TestFailedPollKeepsDataAndHidesKey(t *testing.T) {
	f, source := newPollFixture(t)
	f.pollDetections(source, sambalpur.buildDetection(0, time.Hour))

	for name, handler := range map[string]http.HandlerFunc{
		"error status": func(writer http.ResponseWriter, _ *http.Request) { http.Error(writer, mapKey, http.StatusBadRequest) },
		"error page":   func(writer http.ResponseWriter, _ *http.Request) { fmt.Fprint(writer, "<html>Invalid "+mapKey) },
		"reset":        func(http.ResponseWriter, *http.Request) { panic(http.ErrAbortHandler) },
		"truncated body": func(writer http.ResponseWriter, _ *http.Request) {
			writer.Header().Set("Content-Length", "100000")
			fmt.Fprint(writer, testinput.BuildFIRMSFile(angul.buildDetection(0, 0)))
		},
	} {
		f.execute("UPDATE hotspot_sources SET last_error = NULL")
		source.serve(handler)

		f.poll()

		assert.Len(t, f.guard.listHotspots("").Items, 1, name)
		assert.NotNil(t, f.getFirstSourceHealth().LastError, name)
		assert.NotContains(t, string(f.admin.get("/system-health").Body)+f.readLog(t), mapKey, name)
	}
}

func TestPollSkipsBadRowAndReportsIt(t *testing.T) {
	f, source := newPollFixture(t)
	source.serveText(testinput.BuildFIRMSFile(sambalpur.buildDetection(0, time.Hour)) + "21.6,83.6,33")

	f.poll()

	assert.Len(t, f.guard.listHotspots("").Items, 1)
	assert.Contains(t, *f.getFirstSourceHealth().LastError, "line 3")
}

func TestFailingSourceDoesNotStopOthers(t *testing.T) {
	failing, working := startSource(t), startSource(t)
	f := newFixture(t, environment{"HOTSPOT_URLS_B": working.url + "\n" + failing.url})
	failing.serveText("Invalid MAP_KEY.")

	f.pollDetections(working, sambalpur.buildDetection(0, time.Hour))

	assert.Len(t, f.guard.listHotspots("").Items, 1)
	assert.Equal(t, api.SourceStateStale, f.listSensorStates()[1])
}

func TestSensorIsFreshOnlyAfterRecentSuccess(t *testing.T) {
	f, _ := newPollFixture(t)
	assert.Equal(t, []api.SourceState{"not_configured", "stale"}, f.listSensorStates())

	f.poll()
	assert.Equal(t, []api.SourceState{"not_configured", "fresh"}, f.listSensorStates())

	f.execute("UPDATE hotspot_sources SET last_success_at = now() - interval '31 minutes'")
	assert.Equal(t, []api.SourceState{"not_configured", "stale"}, f.listSensorStates())
}

func TestPollWithoutBoundarySaysWhatToDo(t *testing.T) {
	f, _ := newPollFixture(t)
	f.execute("DELETE FROM state_boundary")

	f.poll()

	assert.Contains(t, *f.getFirstSourceHealth().LastError, "Import the state boundary")
}

func TestBoundaryImportStartsPoll(t *testing.T) {
	f, source := newPollFixture(t)
	source.serveText(testinput.BuildFIRMSFile(testinput.BuildDetection(22.5, 83.5, time.Hour)))
	f.startJobs()
	waitUntil(t, func() bool { return f.countRows("hotspot_sources") == 1 })

	f.admin.post("/boundary-imports", testclient.NewFileBody(testinput.BuildRectangle("State", 83, 21, 86, 23))).requireSuccess()

	waitUntil(t, func() bool { return f.countRows("hotspots") == 1 })
}
