package apitest

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"machan/server/internal/api"
)

func formatPeriod(length time.Duration) string {
	return "?from=" + formatTimeFromNow(time.Hour-length) + "&to=" + formatTimeFromNow(time.Hour)
}

func TestOverviewCountsPeriod(t *testing.T) {
	f := newFixture(t)
	oldInput := sambalpur.buildReport(api.ReportTypeSeizure)
	oldInput.CapturedAt = oldInput.CapturedAt.Add(-3 * day)
	oldest := f.guard.submit(oldInput)
	f.guard.submit(sambalpur.buildReport(api.ReportTypeSeizure))
	f.guard.submit(sambalpur.buildReport(api.ReportTypeFire))
	f.supervisor.closeReport(f.guard.submit(sambalpur.buildReport(api.ReportTypeFire)))
	f.guard.submit(withDetails(t, sambalpur.buildReport(api.ReportTypeWildlife), object{"conflict": []string{"livestock"}}))
	f.supervisor.changeStatus(f.guard.submit(sambalpur.buildReport(api.ReportTypeWildlife)), api.ReportStatusRejected, "Duplicate").requireSuccess()
	uncertain := sambalpur.buildDetection(100, 0)
	uncertain.Confidence = api.ConfidenceLow
	f.importDetections(api.SensorB, uncertain, sambalpur.buildDetection(0, 0), sambalpur.buildDetection(0, 30*time.Hour), angul.buildDetection(0, 30*time.Hour))

	actual := decode[api.OverviewStatistics](f.admin.get("/statistics/overview" + formatPeriod(day)))

	assert.Equal(t, api.OverviewStatistics{
		HotspotCount: 1, PreviousHotspotCount: 2, FireReportCount: 2, ActiveFireCount: 1, WildlifeReportCount: 1, ConflictReportCount: 1,
		SeizureReportCount: 1, SeizureValueINR: 185_000, SubmittedCount: 4, OldestSubmittedAt: &oldest.ReceivedAt,
	}, actual)
}

func TestFireTrendFollowsStateTimeZone(t *testing.T) {
	f := newFixture(t)
	detection, input := sambalpur.buildDetection(0, 0), sambalpur.buildReport(api.ReportTypeFire)
	input.CapturedAt = time.Date(2026, 3, 8, 18, 29, 0, 0, time.UTC)
	detection.AcquiredAt = input.CapturedAt.Add(time.Minute)
	f.guard.submit(input)
	f.importDetections(api.SensorB, detection)

	actual := decode[api.FireTrend](f.admin.get("/statistics/fire-trend?from=2026-03-07T18:30:00Z&to=2026-03-10T18:30:00Z"))

	assert.Equal(t, []api.FireTrendDay{{Date: "2026-03-08", FireReportCount: 1}, {Date: "2026-03-09", HotspotCount: 1}, {Date: "2026-03-10"}}, actual.Items)
}

func TestFireStatisticsGiveVerifiedShareAndMedianResponse(t *testing.T) {
	f := newVerificationFixture(t)
	f.guard.verify(api.GroundOutcomeNothingFound, 0, "1").requireSuccess()
	for _, delay := range []time.Duration{time.Hour, 2 * time.Hour, 9 * time.Hour} {
		report := f.guard.submit(sambalpur.buildReport(api.ReportTypeFire))
		f.execute("UPDATE reports SET received_at = ? WHERE id = ?", time.Now().Add(-delay), report.ID)
		f.supervisor.changeStatus(report, api.ReportStatusAcknowledged, "").requireSuccess()
	}
	f.guard.submit(sambalpur.buildReport(api.ReportTypeFire))

	actual := decode[api.FireStatistics](f.admin.get("/statistics/fires" + formatPeriod(7*day))).Items

	require.Len(t, actual, 2)
	assert.Equal(t, []api.DivisionFireStatistics{
		{DivisionID: angul.id, DivisionName: "Angul"},
		{DivisionID: sambalpur.id, DivisionName: "Sambalpur", HotspotCount: 3, VerifiedCount: 1, FireReportCount: 4, MedianAcknowledgeSeconds: actual[1].MedianAcknowledgeSeconds},
	}, actual)
	assert.InDelta(t, 7200, *actual[1].MedianAcknowledgeSeconds, 60)
}

func TestHeatGroupsHotspotsIntoCells(t *testing.T) {
	f := newFixture(t)
	f.importPersistentSite(sambalpur)
	f.importDetections(api.SensorA, angul.buildDetection(0, 300*day))

	actual := decode[api.HotspotHeat](f.admin.get("/statistics/hotspot-heat" + formatPeriod(365*day)))

	assert.ElementsMatch(t, []api.HeatCell{
		{Lat: 21.5, Lng: 83.5, HotspotCount: 5, PersistentCount: 1}, {Lat: 21.5, Lng: 84.5, HotspotCount: 1},
	}, actual.Items)
}

func TestWildlifeStatisticsCountSpeciesAndConflicts(t *testing.T) {
	f := newFixture(t)
	f.guard.submit(withDetails(t, sambalpur.buildReport(api.ReportTypeWildlife), object{"conflict": []string{"crop_damage", "property"}}))
	f.guard.submit(withDetails(t, sambalpur.buildReport(api.ReportTypeWildlife), object{"conflict": []string{"crop_damage"}}))
	f.guard.submit(withDetails(t, angul.buildReport(api.ReportTypeWildlife), object{"species": "Tiger", "count": 1, "conflict": []string{"livestock"}}))

	actual := decode[api.WildlifeStatistics](f.admin.get("/statistics/wildlife" + formatPeriod(day)))

	assert.Equal(t, api.WildlifeStatistics{
		Species: []api.SpeciesCount{{Species: "Asian elephant", ReportCount: 2, AnimalCount: 24}, {Species: "Tiger", ReportCount: 1, AnimalCount: 1}},
		Conflicts: []api.ConflictCount{
			{DivisionID: angul.id, DivisionName: "Angul", Kind: "livestock", ReportCount: 1},
			{DivisionID: sambalpur.id, DivisionName: "Sambalpur", Kind: "crop_damage", ReportCount: 2},
			{DivisionID: sambalpur.id, DivisionName: "Sambalpur", Kind: "property", ReportCount: 1},
		},
	}, actual)
}

func TestSightingsOfSpeciesComeInCaptureOrder(t *testing.T) {
	f := newFixture(t)
	later := f.guard.submit(angul.buildReport(api.ReportTypeWildlife))
	input := sambalpur.buildReport(api.ReportTypeWildlife)
	input.CapturedAt = input.CapturedAt.Add(-2 * day)
	earlier := f.guard.submit(input)
	f.guard.submit(withDetails(t, input, object{"species": "Tiger"}))

	actual := decode[api.SightingList](f.admin.get("/statistics/sightings" + formatPeriod(7*day) + "&species=Asian+elephant")).Items

	require.Equal(t, []uuid.UUID{earlier.ID, later.ID}, mapItems(actual, func(sighting api.Sighting) uuid.UUID { return sighting.ID }))
	assert.Equal(t, api.Sighting{
		ID: earlier.ID, Lat: 21.5, Lng: 83.5, CapturedAt: earlier.CapturedAt, Species: "Asian elephant", Count: 12, DivisionName: new("Sambalpur"),
	}, actual[0])
}
