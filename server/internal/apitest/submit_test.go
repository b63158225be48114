package apitest

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"machan/server/internal/api"
	"machan/server/internal/testclient"
	"machan/server/internal/testinput"
)

const day = 24 * time.Hour

func generateIDs(count int) []uuid.UUID {
	return mapItems(make([]int, count), func(int) uuid.UUID { return uuid.New() })
}

func TestSubmitStoresEveryFieldOfEachType(t *testing.T) {
	f := newFixture(t)
	for _, reportType := range []api.ReportType{api.ReportTypeWildlife, api.ReportTypeSeizure, api.ReportTypeFire} {
		input := sambalpur.buildReport(reportType)
		input.OriginalLat, input.OriginalLng, input.Notes = new(21.4), new(83.4), "ହାତୀ <b>'; DROP TABLE reports; --"
		input.LowAccuracy, input.LocationEdited, input.LocationMocked = true, true, true

		accepted := f.guard.submit(input)

		stored := f.supervisor.getReport(accepted.ID).Report
		assert.JSONEq(t, string(mergeJSON(t, accepted, nil)), string(mergeJSON(t, stored, nil)))
		assert.JSONEq(t, string(mergeJSON(t, input, object{
			"id": accepted.ID, "authorId": f.guard.ID, "authorName": "Bikash Naik", "divisionId": sambalpur.id,
			"divisionName": "Sambalpur", "status": "submitted", "clockSkew": false, "receivedAt": accepted.ReceivedAt,
			"documentIds": []string{}, "receivedAttachmentCount": 0,
		})), string(mergeJSON(t, stored, nil)))
	}
}

func TestSubmitIgnoresServerOwnedFields(t *testing.T) {
	f := newFixture(t)

	report := f.guard.submit(mergeJSON(t, sambalpur.buildReport(api.ReportTypeFire), object{
		"authorId": f.admin.ID, "divisionId": angul.id, "status": "closed", "receivedAt": "2020-01-01T00:00:00Z", "syncState": "local",
	}))

	assert.Equal(t, f.guard.ID, report.AuthorID)
	assert.Equal(t, &sambalpur.id, report.DivisionID)
	assert.Equal(t, api.ReportStatusSubmitted, report.Status)
	assert.WithinDuration(t, time.Now(), report.ReceivedAt, time.Minute)
}

func TestReplayReturnsCurrentReport(t *testing.T) {
	f := newFixture(t)
	input := sambalpur.buildReport(api.ReportTypeFire)
	report := f.guard.submit(input)
	f.supervisor.changeStatus(report, api.ReportStatusAcknowledged, "").requireSuccess()
	input.CapturedAt = input.CapturedAt.In(&f.Settings.TimeZone)

	replayed := decode[api.Report](f.guard.put(testclient.ReportPath(report.ID), withDetails(t, input, nil)).requireStatus(http.StatusOK))

	assert.Equal(t, report.ReceivedAt, replayed.ReceivedAt)
	assert.Equal(t, api.ReportStatusAcknowledged, replayed.Status)
}

func TestConcurrentReplaysStoreOneReportAndOneAlert(t *testing.T) {
	f := newFixture(t)
	path, input := testclient.ReportPath(uuid.New()), sambalpur.buildReport(api.ReportTypeFire)

	countByStatus := runConcurrently(12, func(int) response { return f.guard.put(path, input) })

	assert.Equal(t, map[int]int{http.StatusCreated: 1, http.StatusOK: 11}, countByStatus)
	assert.Len(t, f.supervisor.listAlerts(), 1)
}

func TestDifferentContentUnderStoredIDIsConflict(t *testing.T) {
	f := newFixture(t)
	input := sambalpur.buildReport(api.ReportTypeSeizure)
	report := f.guard.submit(input)
	input.Notes = "Edited after a lost response"

	f.guard.put(testclient.ReportPath(report.ID), input).requireError(http.StatusConflict, api.ErrorCodeReportConflict)

	assert.Equal(t, report.Notes, f.guard.getReport(report.ID).Notes)
}

func TestReplayByAnotherUserIsConflict(t *testing.T) {
	f := newFixture(t)
	input := sambalpur.buildReport(api.ReportTypeFire)
	report := f.guard.submit(input)

	f.supervisor.put(testclient.ReportPath(report.ID), input).requireError(http.StatusConflict, api.ErrorCodeReportConflict)
}

func TestDivisionComesFromPositionThenFromAuthor(t *testing.T) {
	f := newFixture(t)

	assert.Equal(t, &angul.id, f.guard.submit(angul.buildReport(api.ReportTypeFire)).DivisionID)
	assert.Equal(t, &sambalpur.id, f.guard.submit(testinput.BuildReport(api.ReportTypeFire, -31.9, 115.8)).DivisionID)
	assert.Nil(t, f.admin.submit(unassigned.buildReport(api.ReportTypeFire)).DivisionID)
}

func TestSmallestDivisionWinsOnOverlap(t *testing.T) {
	f := newFixture(t)
	f.admin.importDivisions("", testinput.BuildRectangle("Sanctuary", 83.4, 21.4, 83.6, 21.6)).requireSuccess()

	report := f.guard.submit(sambalpur.buildReport(api.ReportTypeWildlife))

	assert.Equal(t, new("Sanctuary"), report.DivisionName)
}

func TestClockSkewComparesDeviceTimeWithServerTime(t *testing.T) {
	f := newFixture(t)
	for name, testCase := range map[string]struct {
		deviceOffset, captureOffset time.Duration
		expected                    bool
	}{
		"held offline for three days": {0, -3 * day, false},
		"clock 8 minutes fast":        {8 * time.Minute, 8 * time.Minute, false},
		"clock 12 minutes fast":       {12 * time.Minute, 0, true},
		"clock 12 minutes slow":       {-12 * time.Minute, -12 * time.Minute, true},
		"captured in the future":      {0, 12 * time.Minute, true},
	} {
		input := sambalpur.buildReport(api.ReportTypeWildlife)
		input.CapturedAt = input.CapturedAt.Add(testCase.captureOffset)

		report := f.guard.withHeader("X-Device-Time", time.Now().Add(testCase.deviceOffset).Format(time.RFC3339)).submit(input)

		assert.Equal(t, testCase.expected, report.ClockSkew, name)
		assert.Equal(t, input.CapturedAt, report.CapturedAt, name)
	}
}

func TestSubmitNamesInvalidDetail(t *testing.T) {
	f := newFixture(t)
	for _, testCase := range []struct {
		reportType api.ReportType
		property   string
		value      any
	}{
		{api.ReportTypeWildlife, "count", 0},
		{api.ReportTypeWildlife, "count", 1000},
		{api.ReportTypeWildlife, "count", 1.5},
		{api.ReportTypeWildlife, "species", "  "},
		{api.ReportTypeWildlife, "behaviour", "a\x00b"},
		{api.ReportTypeWildlife, "COUNT", 0},
		{api.ReportTypeSeizure, "quantity", 0},
		{api.ReportTypeSeizure, "unit", "tonnes"},
		{api.ReportTypeFire, "areaHa", 0.009},
		{api.ReportTypeFire, "areaHa", 10000.1},
		{api.ReportTypeFire, "stage", nil},
	} {
		input := withDetails(t, sambalpur.buildReport(testCase.reportType), object{testCase.property: testCase.value})

		f.guard.put(testclient.ReportPath(uuid.New()), input).requireInvalidField("/details/" + testCase.property)
	}
}

func TestSubmitNamesInvalidCommonField(t *testing.T) {
	f := newFixture(t)
	for property, value := range (object{
		"lat": 90.1, "lng": "83.5", "notes": strings.Repeat("x", 4001), "capturedAt": "9999-12-31T23:59:59-10:00", "hotspotId": "h91",
	}) {
		input := mergeJSON(t, sambalpur.buildReport(api.ReportTypeFire), object{property: value})

		f.guard.put(testclient.ReportPath(uuid.New()), input).requireInvalidField("/" + property)
	}
}

func TestSubmitEnforcesAttachmentCounts(t *testing.T) {
	f := newFixture(t)
	for _, testCase := range []struct {
		reportType                                api.ReportType
		photoCount, documentCount, expectedStatus int
	}{
		{api.ReportTypeFire, 0, 0, http.StatusCreated},
		{api.ReportTypeFire, 5, 0, http.StatusCreated},
		{api.ReportTypeFire, 6, 0, http.StatusBadRequest},
		{api.ReportTypeWildlife, 1, 1, http.StatusBadRequest},
		{api.ReportTypeSeizure, 0, 1, http.StatusBadRequest},
		{api.ReportTypeSeizure, 10, 5, http.StatusCreated},
		{api.ReportTypeSeizure, 11, 0, http.StatusBadRequest},
		{api.ReportTypeSeizure, 1, 6, http.StatusBadRequest},
	} {
		ids := generateIDs(testCase.photoCount + testCase.documentCount)
		input := mergeJSON(t, sambalpur.buildReport(testCase.reportType), object{"attachmentIds": ids, "documentIds": ids[testCase.photoCount:]})

		actual := f.guard.put(testclient.ReportPath(uuid.New()), input)

		assert.Equal(t, testCase.expectedStatus, actual.Status, "%+v", testCase)
	}
}
