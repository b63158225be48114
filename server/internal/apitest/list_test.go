package apitest

import (
	"net/url"
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"machan/server/internal/api"
)

func getReportID(report api.Report) uuid.UUID { return report.ID }

func (a account) listReportIDs(query string) []uuid.UUID {
	return mapItems(decode[api.ReportPage](a.get("/reports?"+query)).Items, getReportID)
}

func formatTimeFromNow(offset time.Duration) string {
	return time.Now().UTC().Add(offset).Format(time.RFC3339)
}

func TestListCoversEachRolesScope(t *testing.T) {
	f := newFixture(t)
	angulGuard := f.addAccount("Prakash Behera", api.RoleField, angul)
	filedAway := f.guard.submit(angul.buildReport(api.ReportTypeWildlife))
	filedByVisitor := angulGuard.submit(sambalpur.buildReport(api.ReportTypeWildlife))
	unrelated := angulGuard.submit(angul.buildReport(api.ReportTypeWildlife))

	assert.Equal(t, []uuid.UUID{filedAway.ID}, f.guard.listReportIDs(""))
	assert.Equal(t, []uuid.UUID{filedByVisitor.ID, filedAway.ID}, f.supervisor.listReportIDs(""))
	assert.Equal(t, []uuid.UUID{unrelated.ID, filedByVisitor.ID, filedAway.ID}, f.admin.listReportIDs(""))
}

func TestTransferredSupervisorKeepsOnlyOwnReports(t *testing.T) {
	f := newFixture(t)
	f.guard.submit(sambalpur.buildReport(api.ReportTypeWildlife))
	atHome, away := f.supervisor.submit(sambalpur.buildReport(api.ReportTypeWildlife)), f.supervisor.submit(angul.buildReport(api.ReportTypeWildlife))

	f.admin.updateUser(f.supervisor, object{"divisionId": angul.id}).requireSuccess()

	assert.Equal(t, []uuid.UUID{away.ID, atHome.ID}, f.supervisor.listReportIDs(""))
}

func TestFiltersNeverWidenScope(t *testing.T) {
	f := newFixture(t)
	report := f.admin.submit(angul.buildReport(api.ReportTypeWildlife))

	for _, query := range []string{"divisionId=" + angul.id, "authorId=" + report.AuthorID.String(), "q=elephant", "status=submitted"} {
		assert.Empty(t, f.supervisor.listReportIDs(query), query)
		assert.Empty(t, f.guard.listReportIDs(query), query)
	}
}

func TestListAppliesEachFilter(t *testing.T) {
	f := newFixture(t)
	oldInput := angul.buildReport(api.ReportTypeSeizure)
	oldInput.CapturedAt = oldInput.CapturedAt.Add(-3 * day)
	seizure := f.supervisor.submit(oldInput)
	fire := f.guard.submit(sambalpur.buildReport(api.ReportTypeFire))
	f.supervisor.changeStatus(fire, api.ReportStatusAcknowledged, "").requireSuccess()

	for query, expected := range map[string][]uuid.UUID{
		"type=seizure":                    {seizure.ID},
		"status=acknowledged":             {fire.ID},
		"divisionId=" + angul.id:          {seizure.ID},
		"authorId=" + f.guard.ID.String(): {fire.ID},
		"from=" + formatTimeFromNow(-day): {fire.ID},
		"to=" + formatTimeFromNow(-day):   {seizure.ID},
		"type=fire&status=submitted":      {},
		"divisionId=&status=":             {fire.ID, seizure.ID},
	} {
		assert.Equal(t, expected, f.supervisor.listReportIDs(query), query)
	}
}

func TestLateReportArrivesAtTopOfList(t *testing.T) {
	f := newFixture(t)
	recent := f.guard.submit(sambalpur.buildReport(api.ReportTypeFire))
	input := sambalpur.buildReport(api.ReportTypeFire)
	input.CapturedAt = input.CapturedAt.Add(-3 * day)

	late := f.guard.submit(input)

	assert.Equal(t, []uuid.UUID{late.ID, recent.ID}, f.supervisor.listReportIDs(""))
}

func TestPagesHoldEveryReportOnceDespiteEqualTimes(t *testing.T) {
	f := newFixture(t)
	for range 5 {
		f.guard.submit(sambalpur.buildReport(api.ReportTypeWildlife))
	}
	f.execute("UPDATE reports SET received_at = now(), captured_at = now() - interval '1 hour'")

	for _, filter := range []string{"", "q=elephant", "from=" + formatTimeFromNow(-day)} {
		var actual []uuid.UUID
		for cursor := new(""); cursor != nil; {
			page := decode[api.ReportPage](f.guard.get("/reports?limit=2&cursor=" + *cursor + "&" + filter))
			actual, cursor = slices.Concat(actual, mapItems(page.Items, getReportID)), page.NextCursor
		}
		assert.Equal(t, f.guard.listReportIDs(""), actual, filter)
	}
}

func TestSearchMatchesWordsInFieldsAndComments(t *testing.T) {
	f := newFixture(t)
	input := sambalpur.buildReport(api.ReportTypeWildlife)
	input.Notes = "ହାତୀପଲ ଗାଁ ପାଖରେ"
	wildlife := f.guard.submit(input)
	seizure := f.guard.submit(sambalpur.buildReport(api.ReportTypeSeizure))
	f.guard.addComment(seizure, api.CommentInput{Text: "Tractor moved to the depot"}).requireSuccess()
	f.supervisor.changeStatus(wildlife, api.ReportStatusRejected, "Duplicate entry").requireSuccess()

	for text, expected := range map[string][]uuid.UUID{
		"ELEPH": {wildlife.ID}, "ହାତୀ": {wildlife.ID}, "duplicate": {wildlife.ID},
		"OR/12/2027": {seizure.ID}, "ab 1234": {seizure.ID}, "timber tractor": {seizure.ID}, "'timber' & !(": {seizure.ID},
		"timber elephant": {}, "%": {seizure.ID, wildlife.ID},
	} {
		assert.Equal(t, expected, f.supervisor.listReportIDs("q="+url.QueryEscape(text)), text)
	}
}

func TestCountsSummarizeScope(t *testing.T) {
	f := newFixture(t)
	f.guard.submit(sambalpur.buildReport(api.ReportTypeFire))
	f.guard.submit(withDetails(t, sambalpur.buildReport(api.ReportTypeFire), object{"stage": "extinguished"}))
	f.supervisor.closeReport(f.guard.submit(sambalpur.buildReport(api.ReportTypeFire)))
	f.admin.submit(angul.buildReport(api.ReportTypeFire))

	actual := decode[api.ReportCounts](f.supervisor.get("/report-counts"))

	assert.Equal(t, api.ReportCounts{ByStatus: api.StatusCounts{Submitted: 2, Closed: 1}, ActiveFireCount: 1, ClosedTodayCount: 1}, actual)
}

func TestFireMapRevealsIDOnlyWithinScope(t *testing.T) {
	f := newFixture(t)
	own := f.guard.submit(sambalpur.buildReport(api.ReportTypeFire))
	foreign := f.admin.submit(angul.buildReport(api.ReportTypeFire))

	actual := decode[api.FireReportList](f.guard.get("/fire-reports")).Items

	assert.ElementsMatch(t, []api.FireReport{
		{Lat: angul.lat, Lng: angul.lng, Stage: api.FireStageActive, Status: api.ReportStatusSubmitted, CapturedAt: foreign.CapturedAt},
		{ID: &own.ID, Lat: sambalpur.lat, Lng: sambalpur.lng, Stage: api.FireStageActive, Status: api.ReportStatusSubmitted, CapturedAt: own.CapturedAt},
	}, actual)
}

func TestFireMapOmitsRejectedOldAndNonFireReports(t *testing.T) {
	f := newFixture(t)
	f.guard.submit(sambalpur.buildReport(api.ReportTypeWildlife))
	f.supervisor.changeStatus(f.guard.submit(sambalpur.buildReport(api.ReportTypeFire)), api.ReportStatusRejected, "A kiln").requireSuccess()
	old := sambalpur.buildReport(api.ReportTypeFire)
	old.CapturedAt = old.CapturedAt.Add(-25 * time.Hour)
	f.guard.submit(old)

	require.Empty(t, decode[api.FireReportList](f.admin.get("/fire-reports?hours=24")).Items)
}

func TestSearchFindsRareWordBehindManyNewerReports(t *testing.T) {
	f := newFixture(t)
	oldest := f.guard.submit(sambalpur.buildReport(api.ReportTypeSeizure))
	f.execute(`INSERT INTO reports (id, type, author_id, division_id, captured_at, lat, lng, notes, details, content_hash, search_words)
		SELECT gen_random_uuid(), type, author_id, division_id, captured_at, lat, lng, '', details, '', '' FROM reports, generate_series(1, 3001)`)

	assert.Equal(t, []uuid.UUID{oldest.ID}, f.supervisor.listReportIDs("q=timber"))
}
