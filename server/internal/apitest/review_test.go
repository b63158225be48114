package apitest

import (
	"net/http"
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"machan/server/internal/api"
)

func (a account) closeReport(report api.Report) {
	for _, status := range []api.ReportStatus{api.ReportStatusAcknowledged, api.ReportStatusActionTaken, api.ReportStatusClosed} {
		a.changeStatus(report, status, "").requireSuccess()
	}
}

func TestOnlySpecifiedTransitionsAreAllowed(t *testing.T) {
	f := newFixture(t)
	report := f.guard.submit(sambalpur.buildReport(api.ReportTypeSeizure))
	allowedByStatus := map[api.ReportStatus][]api.ReportStatus{
		"draft": {}, "submitted": {"acknowledged", "rejected"}, "acknowledged": {"action_taken"},
		"action_taken": {"closed"}, "closed": {}, "rejected": {},
	}
	for from, allowed := range allowedByStatus {
		for to := range allowedByStatus {
			f.execute("UPDATE reports SET status = ?", from)
			assert.Equal(t, allowed, f.supervisor.getReport(report.ID).AllowedTransitions)

			actual := f.supervisor.changeStatus(report, to, "A reason")

			if slices.Contains(allowed, to) {
				assert.Equal(t, to, decode[api.ReportDetail](actual).Status)
			} else {
				actual.requireError(http.StatusConflict, api.ErrorCodeIllegalTransition)
			}
		}
	}
}

func TestFieldOfficialIsOfferedNoTransition(t *testing.T) {
	f := newFixture(t)

	report := f.guard.submit(sambalpur.buildReport(api.ReportTypeFire))

	assert.Empty(t, f.guard.getReport(report.ID).AllowedTransitions)
}

func TestRejectionRequiresComment(t *testing.T) {
	f := newFixture(t)
	report := f.guard.submit(sambalpur.buildReport(api.ReportTypeFire))

	f.supervisor.changeStatus(report, api.ReportStatusRejected, " \n").requireError(http.StatusBadRequest, api.ErrorCodeCommentRequired)
}

func TestHistoryStartsWithSubmissionAndRecordsEachChange(t *testing.T) {
	f := newFixture(t)
	report := f.guard.submit(sambalpur.buildReport(api.ReportTypeFire))

	events := decode[api.ReportDetail](f.supervisor.changeStatus(report, api.ReportStatusRejected, "A brick kiln")).StatusEvents

	require.Len(t, events, 2)
	assert.Equal(t, []api.StatusEvent{
		{ID: "0", ReportID: report.ID, From: "draft", To: "submitted", ByUserID: f.guard.ID, ByUserName: "Bikash Naik", At: report.ReceivedAt},
		{ID: "1", ReportID: report.ID, From: "submitted", To: "rejected", ByUserID: f.supervisor.ID, ByUserName: "Mamata Sahu", At: events[1].At, Comment: new("A brick kiln")},
	}, events)
	assert.True(t, events[1].At.After(report.ReceivedAt))
}

func TestOneOfConcurrentStatusChangesWins(t *testing.T) {
	f := newFixture(t)
	report := f.guard.submit(sambalpur.buildReport(api.ReportTypeFire))
	statuses := []api.ReportStatus{api.ReportStatusAcknowledged, api.ReportStatusRejected}

	countByStatus := runConcurrently(6, func(index int) response { return f.supervisor.changeStatus(report, statuses[index%2], "A reason") })

	assert.Equal(t, map[int]int{http.StatusOK: 1, http.StatusConflict: 5}, countByStatus)
	assert.Len(t, f.guard.getReport(report.ID).StatusEvents, 2)
}

func TestCommentsAppearOldestFirstWithTheirAuthors(t *testing.T) {
	f := newFixture(t)
	report := f.guard.submit(sambalpur.buildReport(api.ReportTypeFire))

	f.guard.addComment(report, api.CommentInput{Text: "Wind has turned"}).requireStatus(http.StatusCreated)
	f.supervisor.addComment(report, api.CommentInput{Text: "Crew sent"}).requireStatus(http.StatusCreated)

	actual := mapItems(f.guard.getReport(report.ID).Comments, func(comment api.Comment) string { return comment.AuthorName + ": " + comment.Text })
	assert.Equal(t, []string{"Bikash Naik: Wind has turned", "Mamata Sahu: Crew sent"}, actual)
}

func TestReplayedCommentIsStoredAndAlertedOnce(t *testing.T) {
	f := newFixture(t)
	report := f.guard.submit(sambalpur.buildReport(api.ReportTypeSeizure))
	input := api.CommentInput{ID: new(uuid.New()), Text: "Vehicle released"}

	countByStatus := runConcurrently(4, func(int) response { return f.guard.addComment(report, input) })

	assert.Equal(t, map[int]int{http.StatusCreated: 1, http.StatusOK: 3}, countByStatus)
	assert.Len(t, f.supervisor.listAlerts(), 1)
}

func TestDifferentCommentUnderStoredIDIsConflict(t *testing.T) {
	f := newFixture(t)
	report, id := f.guard.submit(sambalpur.buildReport(api.ReportTypeFire)), uuid.New()
	f.guard.addComment(report, api.CommentInput{ID: &id, Text: "First"}).requireSuccess()

	f.guard.addComment(report, api.CommentInput{ID: &id, Text: "Second"}).requireError(http.StatusConflict, api.ErrorCodeConflict)
}
