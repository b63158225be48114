package apitest

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"machan/server/internal/api"
	"machan/server/internal/testinput"
)

func (a account) listSites() []api.PersistentSite {
	return decode[api.PersistentSiteList](a.get("/persistent-sites")).Items
}

func (f *fixture) getConfirmationPath() string {
	return "/persistent-sites/" + f.admin.listSites()[0].ID + "/confirmation"
}

func TestPollGivesEachDivisionOneAlert(t *testing.T) {
	f, source := newPollFixture(t)
	angulGuard := f.addAccount("Prakash Behera", api.RoleField, angul)
	f.importPersistentSite(sambalpur)

	f.pollDetections(source, sambalpur.buildDetection(0, 0), testinput.BuildDetection(21.7, 83.2, time.Hour), angul.buildDetection(0, 0))
	f.poll()

	require.Equal(t, []api.AlertKind{api.AlertKindSatelliteHotspots}, f.guard.listAlertKinds())
	assert.Equal(t, api.AlertParameters{
		DivisionName: new("Sambalpur"), HotspotCount: new(2), PersistentCount: new(1), Bbox: new("83.2,21.5,83.5,21.7"),
	}, f.guard.listAlerts()[0].Parameters)
	assert.Equal(t, f.guard.listAlerts(), f.supervisor.listAlerts())
	assert.Equal(t, new(1), angulGuard.listAlerts()[0].Parameters.HotspotCount)
}

func TestOldAndLowConfidenceHotspotsRaiseNoAlert(t *testing.T) {
	f, source := newPollFixture(t)
	uncertain := sambalpur.buildDetection(0, 0)
	uncertain.Confidence = api.ConfidenceLow

	f.pollDetections(source, uncertain, sambalpur.buildDetection(0, 25*time.Hour))

	assert.Len(t, f.guard.listHotspots("").Items, 2)
	assert.Empty(t, f.guard.listAlerts())
}

func TestFileImportAlertsNobody(t *testing.T) {
	f := newFixture(t)

	f.importDetections(api.SensorB, sambalpur.buildDetection(0, 0))

	assert.Empty(t, f.guard.listAlerts())
}

func TestMutingHidesOnlySatelliteAlerts(t *testing.T) {
	f, source := newPollFixture(t)
	f.supervisor.patch("/me", api.PreferencesInput{SatelliteAlertsMuted: true}).requireSuccess()

	f.pollDetections(source, sambalpur.buildDetection(0, 0))
	f.guard.submit(sambalpur.buildReport(api.ReportTypeFire))

	assert.Equal(t, []api.AlertKind{api.AlertKindFireReport}, f.supervisor.listAlertKinds())
}

func TestUnmutingDoesNotReplayMissedAlerts(t *testing.T) {
	f, source := newPollFixture(t)
	f.guard.patch("/me", api.PreferencesInput{SatelliteAlertsMuted: true}).requireSuccess()
	f.pollDetections(source, sambalpur.buildDetection(0, 0))

	f.guard.patch("/me", api.PreferencesInput{SatelliteAlertsMuted: false}).requireSuccess()
	f.pollDetections(source, sambalpur.buildDetection(5000, 0))

	assert.Len(t, f.guard.listAlerts(), 1)
}

func TestConfirmedSiteRaisesNoAlert(t *testing.T) {
	f, source := newPollFixture(t)
	f.importPersistentSite(sambalpur)
	f.supervisor.put(f.getConfirmationPath(), nil).requireSuccess()

	f.pollDetections(source, sambalpur.buildDetection(300, 0))

	assert.Empty(t, f.guard.listAlerts())
	assert.Equal(t, new("Mamata Sahu"), f.admin.listSites()[0].ConfirmedByName)
}

func TestWithdrawnSiteRaisesAlertsAgain(t *testing.T) {
	f, source := newPollFixture(t)
	f.importPersistentSite(sambalpur)
	f.supervisor.put(f.getConfirmationPath(), nil).requireSuccess()
	f.supervisor.send(http.MethodDelete, f.getConfirmationPath(), nil).requireSuccess()

	f.pollDetections(source, sambalpur.buildDetection(300, 0))

	assert.Len(t, f.guard.listAlerts(), 1)
	assert.Nil(t, f.guard.listHotspots("").Items[0].VerificationOutcome)
}

func TestConfirmationAloneDoesNotSilenceHotspot(t *testing.T) {
	f, source := newPollFixture(t)
	f.importDetections(api.SensorB, sambalpur.buildDetection(0, 2*day))
	f.supervisor.verify(api.GroundOutcomeIndustrialHeat, 0, "1").requireSuccess()

	f.pollDetections(source, sambalpur.buildDetection(0, 0))

	assert.Len(t, f.guard.listAlerts(), 1)
}

func TestOnlyResponsibleSupervisorsVerificationConfirmsSite(t *testing.T) {
	f := newFixture(t)
	f.importPersistentSite(sambalpur)
	id := f.admin.listSites()[0].ID

	f.guard.verify(api.GroundOutcomeIndustrialHeat, 0, id).requireSuccess()
	f.addAccount("Neighbour", api.RoleSupervisor, angul).verify(api.GroundOutcomeIndustrialHeat, 0, id).requireSuccess()
	assert.False(t, f.admin.listSites()[0].IsConfirmed)

	f.supervisor.verify(api.GroundOutcomeIndustrialHeat, 0, id).requireSuccess()
	assert.True(t, f.admin.listSites()[0].IsConfirmed)
}

func TestSupervisorCannotChangeAnotherDivisionsSite(t *testing.T) {
	f := newFixture(t)
	f.importPersistentSite(angul)

	f.supervisor.put(f.getConfirmationPath(), nil).requireStatus(http.StatusNotFound)
	f.supervisor.send(http.MethodDelete, f.getConfirmationPath(), nil).requireStatus(http.StatusNotFound)
}

func TestNearbyPersistentHotspotsFormOneSite(t *testing.T) {
	f := newFixture(t)
	f.importPersistentSite(sambalpur)
	f.importPersistentSite(angul)

	f.importDetections(api.SensorB, sambalpur.buildDetection(200, 0), sambalpur.buildDetection(300, 0))

	actual := mapItems(f.admin.listSites(), func(site api.PersistentSite) []any {
		return []any{*site.DivisionName, site.HotspotCount, site.DayCount}
	})
	assert.Equal(t, [][]any{{"Sambalpur", 3, 2}, {"Angul", 1, 1}}, actual)
}
