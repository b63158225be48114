package apitest

import (
	"maps"
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"machan/server/internal/api"
	"machan/server/internal/testclient"
)

// routesByLowestRole is written independently of openapi.yaml: anonymous, field, supervisor, admin.
var routesByLowestRole = [][]string{
	{"GET /healthz", "GET /config", "POST /auth/login"},
	{
		"GET /me", "PATCH /me", "PUT /me/password", "PUT /me/push-token", "GET /reports", "PUT /reports/:id", "GET /reports/:id",
		"POST /reports/:id/comments", "PUT /reports/:id/attachments/:attId", "GET /reports/:id/attachments/:attId",
		"GET /report-counts", "POST /report-receipts", "GET /fire-reports", "GET /hotspots", "PUT /hotspot-verifications/:id",
		"GET /boundaries", "GET /wind", "GET /alerts", "GET /divisions", "POST /auth/logout",
	},
	{
		"POST /reports/:id/status", "GET /exports/reports", "GET /persistent-sites", "PUT /persistent-sites/:id/confirmation",
		"DELETE /persistent-sites/:id/confirmation", "GET /statistics/overview", "GET /statistics/fire-trend",
		"GET /statistics/fires", "GET /statistics/hotspot-heat", "GET /statistics/wildlife", "GET /statistics/sightings",
		"GET /system-health",
	},
	{
		"GET /users", "POST /users", "GET /users/:id", "PATCH /users/:id", "POST /password-resets", "GET /user-imports",
		"POST /user-imports", "GET /user-imports/:id", "POST /user-imports/:id/start", "POST /user-imports/:id/passwords",
		"PATCH /divisions/:id", "POST /divisions/:id/merge", "POST /division-imports", "POST /boundary-imports", "GET /audit-events",
	},
}

func (a account) callRoute(route string) response {
	method, path, _ := strings.Cut(route, " ")
	return a.send(method, strings.NewReplacer(":id", uuid.NewString(), ":attId", uuid.NewString()).Replace(path), nil)
}

func TestEveryRouteAdmitsExactlyItsRoles(t *testing.T) {
	f := newFixture(t)
	require.ElementsMatch(t, slices.Collect(maps.Keys(apiContract.Operations)), slices.Concat(routesByLowestRole...))

	// The logout route, which ends the sessions, comes after every other route that needs one.
	for lowestRank, routes := range slices.Backward(routesByLowestRole) {
		for _, route := range routes {
			for rank, caller := range []account{f.anonymous, f.guard, f.supervisor, f.admin} {
				switch actual := caller.callRoute(route).Status; {
				case rank >= lowestRank:
					assert.NotContains(t, []int{http.StatusUnauthorized, http.StatusForbidden, http.StatusInternalServerError}, actual, "%s as %q", route, caller.Role)
				case rank == 0:
					assert.Equal(t, http.StatusUnauthorized, actual, route)
				default:
					assert.Equal(t, http.StatusForbidden, actual, "%s as %s", route, caller.Role)
				}
			}
		}
	}
}

func TestEveryRouteRefusesDeactivatedAccount(t *testing.T) {
	f := newFixture(t)
	f.execute("UPDATE users SET active = false")

	for _, route := range slices.Concat(routesByLowestRole[1:]...) {
		f.admin.callRoute(route).requireError(http.StatusForbidden, api.ErrorCodeAccountDeactivated)
	}
}

func TestReportRoutesFollowScope(t *testing.T) {
	f := newFixture(t)
	type statuses struct{ read, download, comment, upload, changeStatus int }
	for _, testCase := range []struct {
		caller   account
		expected statuses
	}{
		{f.guard, statuses{200, 200, 201, 201, 403}},
		{f.addAccount("Colleague", api.RoleField, sambalpur), statuses{404, 404, 404, 404, 403}},
		{f.supervisor, statuses{200, 200, 201, 404, 200}},
		{f.addAccount("Neighbour", api.RoleSupervisor, angul), statuses{404, 404, 404, 404, 404}},
		{f.admin, statuses{200, 200, 201, 404, 200}},
	} {
		report, caller := f.guard.submit(sambalpur.buildReport(api.ReportTypeWildlife)), testCase.caller
		attachment := decode[api.Attachment](f.guard.upload(report, 0, buildPhoto(), nil))

		actual := statuses{
			read:         caller.get(testclient.ReportPath(report.ID)).Status,
			download:     caller.get(attachment.RemotePath).Status,
			comment:      caller.addComment(report, api.CommentInput{Text: "Seen"}).Status,
			upload:       caller.upload(report, 1, buildPhoto(), nil).Status,
			changeStatus: caller.changeStatus(report, api.ReportStatusAcknowledged, "").Status,
		}

		assert.Equal(t, testCase.expected, actual, caller.Name)
	}
}

func TestCollectionRoutesRevealNothingOutsideScope(t *testing.T) {
	f := newFixture(t)
	neighbour, period := f.addAccount("Neighbour", api.RoleSupervisor, angul), formatPeriod(60*day)
	paths := []string{
		"/reports", "/report-counts", "/alerts", "/exports/reports?format=csv", "/persistent-sites",
		"/statistics/overview" + period, "/statistics/fire-trend" + period, "/statistics/fires" + period,
		"/statistics/hotspot-heat" + period, "/statistics/wildlife" + period, "/statistics/sightings" + period,
	}
	readAll := func(caller account) []string {
		return mapItems(paths, func(path string) string { return string(caller.get(path).requireSuccess().Body) })
	}
	outsideBefore, supervisorBefore, adminBefore := readAll(neighbour), readAll(f.supervisor), readAll(f.admin)

	f.guard.submit(sambalpur.buildReport(api.ReportTypeFire))
	f.guard.submit(sambalpur.buildReport(api.ReportTypeWildlife))
	f.importPersistentSite(sambalpur)

	assert.Equal(t, outsideBefore, readAll(neighbour))
	supervisorAfter, adminAfter := readAll(f.supervisor), readAll(f.admin)
	for index, path := range paths {
		assert.NotEqual(t, supervisorBefore[index], supervisorAfter[index], path)
		assert.NotEqual(t, adminBefore[index], adminAfter[index], path)
	}
}
