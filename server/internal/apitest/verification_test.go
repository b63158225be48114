package apitest

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"machan/server/internal/api"
)

type outcomes = map[api.HotspotID]api.VerificationOutcome

func (a account) verify(outcome api.GroundOutcome, age time.Duration, ids ...api.HotspotID) response {
	return a.put("/hotspot-verifications/"+uuid.NewString(), api.HotspotVerificationInput{Outcome: outcome, HotspotIDs: ids, VerifiedAt: time.Now().Add(-age)})
}

func newVerificationFixture(t *testing.T) *fixture {
	f := newFixture(t)
	f.importDetections(api.SensorB, sambalpur.buildDetections(0, 3, 2, 1)...)
	return f
}

func (f *fixture) listOutcomes() outcomes {
	outcomeByID := outcomes{}
	for _, hotspot := range f.admin.listHotspots("").Items {
		if hotspot.VerificationOutcome != nil {
			outcomeByID[hotspot.ID] = *hotspot.VerificationOutcome
		}
	}
	return outcomeByID
}

func TestVerificationMarksListedHotspotsAndIgnoresUnknownIDs(t *testing.T) {
	f := newVerificationFixture(t)

	f.guard.verify(api.GroundOutcomeControlledBurn, 0, "1", "3", "999").requireSuccess()

	assert.Equal(t, outcomes{"1": "controlled_burn", "3": "controlled_burn"}, f.listOutcomes())
}

func TestReplayedVerificationChangesNothing(t *testing.T) {
	f := newVerificationFixture(t)
	path := "/hotspot-verifications/" + uuid.NewString()
	input := api.HotspotVerificationInput{Outcome: api.GroundOutcomeNothingFound, HotspotIDs: []string{"1"}, VerifiedAt: time.Now()}
	f.guard.put(path, input).requireSuccess()
	cursor := f.guard.listHotspots("").ChangeCursor

	f.guard.put(path, input).requireSuccess()
	f.supervisor.put(path, input).requireError(http.StatusConflict, api.ErrorCodeConflict)

	assert.Empty(t, f.guard.listHotspots("changeCursor="+cursor).Items)
}

func TestLateVerificationDoesNotReplaceNewerOne(t *testing.T) {
	f := newVerificationFixture(t)
	f.supervisor.verify(api.GroundOutcomeControlledBurn, time.Hour, "1").requireSuccess()

	f.guard.verify(api.GroundOutcomeNothingFound, day, "1", "2").requireSuccess()

	assert.Equal(t, outcomes{"1": "controlled_burn", "2": "nothing_found"}, f.listOutcomes())
}

func TestVerificationFromFastClockCanBeReplaced(t *testing.T) {
	f := newVerificationFixture(t)
	f.guard.verify(api.GroundOutcomeNothingFound, -day, "1").requireSuccess()

	f.supervisor.verify(api.GroundOutcomeControlledBurn, 0, "1").requireSuccess()

	assert.Equal(t, outcomes{"1": "controlled_burn"}, f.listOutcomes())
}

func TestFireReportConfirmsItsHotspots(t *testing.T) {
	f := newVerificationFixture(t)
	input := sambalpur.buildReport(api.ReportTypeFire)
	input.HotspotID, input.NearbyHotspotIDs = new("2"), []string{"3", "999"}

	report := f.guard.submit(input)

	assert.Equal(t, outcomes{"2": "fire_confirmed", "3": "fire_confirmed"}, f.listOutcomes())
	assert.Equal(t, new("2"), f.guard.getReport(report.ID).HotspotID)
}
