package apitest

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"machan/server/internal/api"
	"machan/server/internal/testclient"
	"machan/server/internal/testinput"
)

func (a account) importDivisions(query string, features ...string) response {
	return a.post("/division-imports?nameProperty=name&"+query, testclient.NewFileBody(testinput.BuildFeatureCollection(features...)))
}

func (a account) listDivisionNames() []string {
	return mapItems(decode[api.DivisionList](a.get("/divisions")).Items, func(division api.Division) string { return division.Name })
}

func TestDivisionListCountsActiveStaff(t *testing.T) {
	f := newFixture(t)
	f.admin.updateUser(f.addAccount("Retired", api.RoleSupervisor, sambalpur), object{"active": false}).requireSuccess()

	actual := decode[api.DivisionList](f.admin.get("/divisions")).Items[1]

	assert.Equal(t, api.Division{ID: sambalpur.id, Name: "Sambalpur", AreaKm2: actual.AreaKm2, UserCount: 2, SupervisorCount: 1}, actual)
	assert.InDelta(t, 11_470, actual.AreaKm2, 20)
}

func TestBoundariesAreNotModifiedUntilDivisionChanges(t *testing.T) {
	f := newFixture(t)
	phone := f.guard.withHeader("If-None-Match", f.guard.get("/boundaries").requireSuccess().Header.Get("ETag"))
	phone.get("/boundaries").requireStatus(http.StatusNotModified)

	f.admin.patch("/divisions/"+angul.id, api.DivisionUpdate{Name: " Anugul "}).requireSuccess()

	boundaries := decode[api.Boundaries](phone.get("/boundaries"))
	assert.Equal(t, "Anugul", boundaries.Divisions[0].Name)
	assert.Contains(t, boundaries.State.Coordinates[0][0], []float64{86, 22})
}

func TestBoundariesOfEmptyDatabaseAreEmpty(t *testing.T) {
	f := newFixture(t)
	f.execute("UPDATE users SET role = 'admin', division_id = NULL; DELETE FROM divisions; DELETE FROM state_boundary")

	assert.JSONEq(t, `{"divisions":[]}`, string(f.admin.get("/boundaries").Body))
}

func TestRenameRefusesTakenName(t *testing.T) {
	f := newFixture(t)

	f.admin.patch("/divisions/"+angul.id, api.DivisionUpdate{Name: "SAMBALPUR"}).requireError(http.StatusConflict, api.ErrorCodeNameTaken)
}

func TestMergeMovesEverythingIntoTarget(t *testing.T) {
	f := newFixture(t)
	angulGuard := f.addAccount("Prakash Behera", api.RoleField, angul)
	report := angulGuard.submit(angul.buildReport(api.ReportTypeFire))
	f.importDetections(api.SensorB, angul.buildDetection(0, 0))

	target := decode[api.Division](f.admin.post("/divisions/"+angul.id+"/merge", api.DivisionMergeInput{TargetID: sambalpur.id}))

	assert.Equal(t, 3, target.UserCount)
	assert.Equal(t, []string{"Sambalpur"}, f.admin.listDivisionNames())
	assert.Equal(t, &sambalpur.id, f.supervisor.getReport(report.ID).DivisionID)
	assert.Len(t, f.supervisor.listAlerts(), 1)
	assert.Len(t, f.guard.listHotspots("divisionId="+sambalpur.id).Items, 1)
	assert.Equal(t, &sambalpur.id, f.admin.submit(angul.buildReport(api.ReportTypeSeizure)).DivisionID)
}

func TestMergeRefusesItselfAndUnknownTarget(t *testing.T) {
	f := newFixture(t)
	path := "/divisions/" + angul.id + "/merge"

	f.admin.post(path, api.DivisionMergeInput{TargetID: angul.id}).requireInvalidField("/targetId")
	f.admin.post(path, api.DivisionMergeInput{TargetID: "99"}).requireStatus(http.StatusNotFound)
}

func TestPreviewWithoutNamePropertyListsProperties(t *testing.T) {
	f := newFixture(t)

	actual := decode[api.DivisionImport](f.admin.post("/division-imports?preview=true", testclient.NewFileBody(testinput.BuildRectangle("Puri", 85, 21, 86, 22))))

	assert.Equal(t, []api.FeatureProperty{{Name: "name", DistinctValueCount: 1, SampleValues: []string{"Puri"}}}, actual.Properties)
}

func TestDivisionPreviewStoresNothing(t *testing.T) {
	f := newFixture(t)

	preview := decode[api.DivisionImport](f.admin.importDivisions("preview=true", testinput.BuildRectangle("Puri", 85, 21, 86, 22)))

	assert.True(t, preview.Divisions[0].IsNew)
	assert.Equal(t, []string{"Angul", "Sambalpur"}, f.admin.listDivisionNames())
}

func TestDivisionImportUpdatesByNameAndKeepsOthers(t *testing.T) {
	f := newFixture(t)
	f.importDetections(api.SensorB, unassigned.buildDetection(0, 0))

	result := decode[api.DivisionImport](f.admin.importDivisions("", testinput.BuildRectangle(" ANGUL", 84, 21, 86, 22)))

	assert.Equal(t, []string{"Sambalpur"}, result.KeptDivisionNames)
	assert.Equal(t, []string{"Angul", "Sambalpur"}, f.admin.listDivisionNames())
	assert.Len(t, f.guard.listHotspots("divisionId="+angul.id).Items, 1)
}

func TestDivisionImportRepairsAndMergesFeatures(t *testing.T) {
	f := newFixture(t)
	const selfIntersecting = `{"type":"Feature","properties":{"name":"Puri"},"geometry":{"type":"Polygon",
		"coordinates":[[[85,19,12],[86,20,12],[86,19,12],[85,20,12],[85,19,12]]]}}`

	result := decode[api.DivisionImport](f.admin.importDivisions("", selfIntersecting, testinput.BuildRectangle("puri", 85, 21, 86, 22)))

	require.Len(t, result.Divisions, 1)
	assert.True(t, result.Divisions[0].IsRepaired)
	assert.Len(t, result.Divisions[0].Boundary.Coordinates, 3)
	assert.Equal(t, new("Puri"), f.guard.submit(testinput.BuildReport(api.ReportTypeSeizure, 19.5, 85.9)).DivisionName)
}

func TestDivisionImportIsAllOrNothing(t *testing.T) {
	f := newFixture(t)
	for expectedMessage, feature := range map[string]string{
		"no value for the name property": testinput.BuildRectangle("", 85, 19, 86, 20),
		"encloses no area":               testinput.BuildRectangle("Rayagada", 85, 19, 85, 20),
		"projected coordinates":          testinput.BuildRectangle("Rayagada", 310_000, 2_300_000, 320_000, 2_400_000),
		"half the globe":                 testinput.BuildRectangle("Rayagada", -180, -90, 180, 90),
	} {
		actual := f.admin.importDivisions("", testinput.BuildRectangle("Puri", 85, 21, 86, 22), feature)

		assert.Contains(t, actual.requireError(http.StatusBadRequest, api.ErrorCodeInvalidFile).Message, expectedMessage)
		assert.Equal(t, []string{"Angul", "Sambalpur"}, f.admin.listDivisionNames())
	}
}

func TestBoundaryPreviewCountsHotspotsWithoutRemovingThem(t *testing.T) {
	f := newFixture(t)
	f.importDetections(api.SensorB, sambalpur.buildDetection(0, 0), angul.buildDetection(0, 0))

	preview := decode[api.BoundaryImport](f.admin.post("/boundary-imports?preview=true", testclient.NewFileBody(testinput.BuildRectangle("State", 83, 21, 84, 22))))

	assert.EqualValues(t, 1, preview.RemovedHotspotCount)
	assert.Len(t, f.guard.listHotspots("").Items, 2)
}
