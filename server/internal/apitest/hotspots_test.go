package apitest

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"machan/server/internal/api"
	"machan/server/internal/firms"
	"machan/server/internal/hotspots"
	"machan/server/internal/testclient"
	"machan/server/internal/testinput"
)

const metresPerDegree = 111_195

func (a area) buildDetection(metresNorth float64, age time.Duration) firms.Detection {
	return testinput.BuildDetection(a.lat+metresNorth/metresPerDegree, a.lng, age)
}

func (a area) buildDetections(metresNorth float64, agesInDays ...int) []firms.Detection {
	return mapItems(agesInDays, func(ageInDays int) firms.Detection {
		return a.buildDetection(metresNorth, time.Duration(ageInDays)*day)
	})
}

func (f *fixture) importDetections(sensor api.Sensor, detections ...firms.Detection) hotspots.ImportCounts {
	counts, err := f.Hotspots.Import(f.t.Context(), sensor, detections)
	require.NoError(f.t, err)
	return counts
}

// importPersistentSite leaves one persistent hotspot, two days old, as the only one of the week.
func (f *fixture) importPersistentSite(division area) {
	f.importDetections(api.SensorB, division.buildDetections(0, 30, 25, 20, 10, 2)...)
}

func (a account) listHotspots(query string) api.HotspotPage {
	return decode[api.HotspotPage](a.get("/hotspots?" + query))
}

func listHotspotIDs(page api.HotspotPage) []string {
	return mapItems(page.Items, func(hotspot api.Hotspot) string { return hotspot.ID })
}

func TestImportKeepsOnlyHotspotsInsideState(t *testing.T) {
	f := newFixture(t)
	inside := sambalpur.buildDetection(0, time.Hour)

	f.importDetections(api.SensorA, inside, testinput.BuildDetection(23, 83.5, time.Hour))

	assert.Equal(t, []api.Hotspot{{
		ID: "1", Sensor: "A", Lat: 21.5, Lng: 83.5, BrightnessK: 331.2, FrpMw: 12.4, Confidence: "nominal", AcquiredAt: inside.AcquiredAt,
	}}, f.guard.listHotspots("").Items)
}

func TestRepeatedImportAddsNothing(t *testing.T) {
	f := newFixture(t)
	detection := sambalpur.buildDetection(0, time.Hour)
	f.importDetections(api.SensorA, detection, detection)

	counts := f.importDetections(api.SensorA, detection)

	assert.Equal(t, hotspots.ImportCounts{InStateCount: 1}, counts)
	assert.Len(t, f.guard.listHotspots("").Items, 1)
}

func TestHotspotListAppliesEachFilter(t *testing.T) {
	f := newFixture(t)
	f.importDetections(api.SensorA, sambalpur.buildDetection(0, 30*day), sambalpur.buildDetection(0, 30*time.Hour))
	f.importDetections(api.SensorB, angul.buildDetection(0, time.Hour))

	for query, expected := range map[string][]string{
		"": {"2", "3"}, "hours=24": {"3"}, "sensor=A": {"2"}, "bbox=84,21,85,22": {"3"}, "divisionId=" + sambalpur.id: {"2"},
		"from=" + formatTimeFromNow(-40*day) + "&to=" + formatTimeFromNow(-day): {"1", "2"},
	} {
		assert.Equal(t, expected, listHotspotIDs(f.guard.listHotspots(query)), query)
	}
}

func TestHotspotListStatesTimeZoneOffset(t *testing.T) {
	assert.Equal(t, 330, newFixture(t).guard.listHotspots("").UTCOffsetMinutes)
}

func TestChangeCursorPagesThroughHotspots(t *testing.T) {
	f := newFixture(t)
	f.importDetections(api.SensorB, sambalpur.buildDetections(0, 3, 2, 1)...)

	first := f.guard.listHotspots("limit=2")
	second := f.guard.listHotspots("limit=2&changeCursor=" + first.ChangeCursor)

	assert.Equal(t, []any{[]string{"1", "2"}, true}, []any{listHotspotIDs(first), first.HasMore})
	assert.Equal(t, []any{[]string{"3"}, false}, []any{listHotspotIDs(second), second.HasMore})
}

func TestChangeCursorReturnsOnlyAddedAndChangedHotspots(t *testing.T) {
	f := newFixture(t)
	f.importDetections(api.SensorB, sambalpur.buildDetections(0, 2, 1)...)
	cursor := f.guard.listHotspots("").ChangeCursor
	f.importDetections(api.SensorB, angul.buildDetection(0, 0))
	f.supervisor.verify(api.GroundOutcomeNothingFound, 0, "1").requireSuccess()

	changes := f.guard.listHotspots("changeCursor=" + cursor)

	assert.Equal(t, []string{"3", "1"}, listHotspotIDs(changes))
	assert.False(t, changes.IsReset)
	assert.Empty(t, f.guard.listHotspots("changeCursor="+changes.ChangeCursor).Items)
}

func TestChangeCursorResetsAfterNewBoundary(t *testing.T) {
	f := newFixture(t)
	f.importDetections(api.SensorB, sambalpur.buildDetection(0, time.Hour), angul.buildDetection(0, 0))
	cursor := f.guard.listHotspots("").ChangeCursor
	f.admin.post("/boundary-imports", testclient.NewFileBody(testinput.BuildRectangle("State", 83, 21, 84, 22))).requireSuccess()

	page := f.guard.listHotspots("changeCursor=" + cursor)

	assert.True(t, page.IsReset)
	assert.Equal(t, []string{"1"}, listHotspotIDs(page))
}

func TestChangeCursorResetsAfterRestore(t *testing.T) {
	f := newFixture(t)
	f.importDetections(api.SensorB, sambalpur.buildDetection(0, 0))
	cursor := f.guard.listHotspots("").ChangeCursor
	f.execute("TRUNCATE hotspots, hotspot_revisions RESTART IDENTITY")
	f.importDetections(api.SensorB, angul.buildDetection(0, 0))

	page := f.guard.listHotspots("changeCursor=" + cursor)

	assert.True(t, page.IsReset)
	assert.Len(t, page.Items, 1)
}

func TestPersistenceRule(t *testing.T) {
	f := newFixture(t)
	for name, testCase := range map[string]struct {
		earlier  []firms.Detection
		expected bool
	}{
		"five days that span 14":     {sambalpur.buildDetections(480, 14, 3, 2, 1), true},
		"four days":                  {sambalpur.buildDetections(0, 30, 20, 10), false},
		"five days that span 13":     {sambalpur.buildDetections(0, 13, 3, 2, 1), false},
		"beyond 500 m":               {sambalpur.buildDetections(520, 14, 3, 2, 1), false},
		"one day outside the window": {sambalpur.buildDetections(0, 61, 30, 20, 10), false},
	} {
		f.execute("DELETE FROM hotspots")
		f.importDetections(api.SensorB, sambalpur.buildDetection(0, 0))

		// The history arrives last, as when an archive is imported after the first poll.
		f.importDetections(api.SensorA, testCase.earlier...)

		assert.Equal(t, testCase.expected, f.guard.listHotspots("sensor=B").Items[0].IsPersistent, name)
	}
}
