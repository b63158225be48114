package apitest

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"machan/server/internal/api"
)

func (a account) listAlerts() []api.Alert { return decode[api.AlertList](a.get("/alerts")).Items }

func (a account) listAlertKinds() []api.AlertKind {
	return mapItems(a.listAlerts(), func(alert api.Alert) api.AlertKind { return alert.Kind })
}

// startWaiting starts long polls, and checks that none is answered while nothing changes.
func (a account) startWaiting(requestCount int) <-chan response {
	waiting := a.withHeader("If-None-Match", a.get("/alerts").requireSuccess().Header.Get("ETag"))
	responses := make(chan response, requestCount)
	for range requestCount {
		go func() { responses <- waiting.get("/alerts?timeoutSeconds=60") }()
	}
	require.Never(a.t, func() bool { return len(responses) > 0 }, 500*time.Millisecond, 20*time.Millisecond)
	return responses
}

func TestFireReportAlertsItsReviewers(t *testing.T) {
	f := newFixture(t)
	neighbour := f.addAccount("Neighbour", api.RoleSupervisor, angul)

	report := f.guard.submit(sambalpur.buildReport(api.ReportTypeFire))

	for _, reviewer := range []account{f.supervisor, f.admin} {
		alerts := reviewer.listAlerts()
		require.Len(t, alerts, 1)
		assert.Equal(t, api.Alert{
			ID: alerts[0].ID, CreatedAt: alerts[0].CreatedAt, Kind: api.AlertKindFireReport, ReportID: &report.ID,
			Parameters: api.AlertParameters{ActorName: new("Bikash Naik"), DivisionName: new("Sambalpur"), ReportType: new(api.ReportTypeFire)},
		}, alerts[0])
	}
	assert.Empty(t, neighbour.listAlerts())
	assert.Empty(t, f.guard.listAlerts())
}

func TestFireFiledAcrossBorderAlertsBothDivisions(t *testing.T) {
	f := newFixture(t)
	neighbour := f.addAccount("Neighbour", api.RoleSupervisor, angul)

	f.guard.submit(angul.buildReport(api.ReportTypeFire))

	assert.Len(t, neighbour.listAlerts(), 1)
	assert.Len(t, f.supervisor.listAlerts(), 1)
}

func TestNobodyIsAlertedToOwnAction(t *testing.T) {
	f := newFixture(t)

	report := f.supervisor.submit(sambalpur.buildReport(api.ReportTypeFire))
	f.supervisor.addComment(report, api.CommentInput{Text: "On my way"}).requireSuccess()
	f.supervisor.closeReport(report)

	assert.Empty(t, f.supervisor.listAlerts())
}

func TestWildlifeReportAlertsOnlyForInjuryOrCarcass(t *testing.T) {
	f := newFixture(t)

	for _, details := range []object{
		{"conflict": []string{"crop_damage"}},
		{"signs": []string{"carcass"}},
		{"signs": []string{"carcass"}, "conflict": []string{"human_injury"}},
	} {
		f.guard.submit(withDetails(t, sambalpur.buildReport(api.ReportTypeWildlife), details))
	}

	assert.Equal(t, []api.AlertKind{api.AlertKindHumanInjuryReport, api.AlertKindCarcassReport}, f.supervisor.listAlertKinds())
}

func TestAuthorIsAlertedToStatusChangeAndComment(t *testing.T) {
	f := newFixture(t)
	report := f.guard.submit(sambalpur.buildReport(api.ReportTypeSeizure))

	f.admin.addComment(report, api.CommentInput{Text: "Which depot?"}).requireSuccess()
	f.supervisor.changeStatus(report, api.ReportStatusAcknowledged, "").requireSuccess()

	require.Equal(t, []api.AlertKind{api.AlertKindStatusChanged, api.AlertKindCommentAdded}, f.guard.listAlertKinds())
	assert.Equal(t, new(api.ReportStatusAcknowledged), f.guard.listAlerts()[0].Parameters.Status)
	assert.Empty(t, f.supervisor.listAlerts())
}

func TestTransferRemovesFormerDivisionsAlerts(t *testing.T) {
	f := newFixture(t)
	f.guard.submit(sambalpur.buildReport(api.ReportTypeFire))

	f.admin.updateUser(f.supervisor, object{"divisionId": angul.id}).requireSuccess()

	assert.Empty(t, f.supervisor.listAlerts())
}

func TestUnchangedInboxIsNotModifiedAfterTimeout(t *testing.T) {
	f := newFixture(t)
	etag := f.supervisor.get("/alerts").Header.Get("ETag")

	f.supervisor.withHeader("If-None-Match", etag).get("/alerts?timeoutSeconds=1").requireStatus(http.StatusNotModified)
}

func TestAlertWakesRequestWaitingOnAnotherReplica(t *testing.T) {
	f := newFixture(t)
	responses := f.supervisor.connectTo(f.startReplica()).startWaiting(1)

	report := f.guard.submit(sambalpur.buildReport(api.ReportTypeFire))

	assert.Equal(t, &report.ID, decode[api.AlertList](<-responses).Items[0].ReportID)
}

func TestWaitingRequestsHoldNoDatabaseConnection(t *testing.T) {
	f := newFixture(t)
	requestCount := 3 * f.Settings.DatabaseMaxConnections
	responses := f.supervisor.startWaiting(requestCount)

	f.guard.submit(sambalpur.buildReport(api.ReportTypeFire))

	for range requestCount {
		(<-responses).requireStatus(http.StatusOK)
	}
}

func TestShutdownReleasesWaitingRequest(t *testing.T) {
	f := newFixture(t)
	responses := f.supervisor.startWaiting(1)

	f.stop()

	(<-responses).requireStatus(http.StatusNotModified)
}
