package apitest

import (
	"fmt"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"machan/server/internal/api"
	"machan/server/internal/testclient"
)

func buildStaffList(rowCount int) string {
	var file strings.Builder
	file.WriteString("name,email,role,division\n")
	for index := range rowCount {
		fmt.Fprintf(&file, "Guard %d,guard%d@forest.example,field,Angul\n", index, index)
	}
	return file.String()
}

func (a account) previewStaff(content string) response {
	return a.post("/user-imports", testclient.NewFileBody(content))
}

// importStaff returns the path of a completed import.
func (f *fixture) importStaff(content string) string {
	path := "/user-imports/" + decode[api.UserImport](f.admin.previewStaff(content)).ID.String()
	f.admin.post(path+"/start", nil).requireStatus(http.StatusAccepted)
	f.startJobs()
	waitUntil(f.t, func() bool { return f.countRows("user_imports WHERE state = 'completed'") == 1 })
	return path
}

func TestStaffPreviewReadsFileAsOfficesSaveIt(t *testing.T) {
	f := newFixture(t)

	preview := decode[api.UserImport](f.admin.previewStaff(
		"\uFEFFStaff list, January;;;;\r\n;;;;\r\nSl. No; Full Name ;E-Mail;ROLE;Division\r\n\r\n1;ଲକ୍ଷ୍ମୀ  କହଁର; Laxmi@Forest.example ;Field Official;angul \r\n;;;;\r\n"))

	assert.Equal(t, []api.UserImportRow{
		{Line: 5, Name: "ଲକ୍ଷ୍ମୀ କହଁର", Email: "laxmi@forest.example", Role: api.RoleField, DivisionID: &angul.id, DivisionName: new("Angul")},
	}, preview.SampleRows)
	assert.Equal(t, 3, f.countRows("users"))
}

func TestStaffPreviewReportsEachBadRow(t *testing.T) {
	f := newFixture(t)

	preview := decode[api.UserImport](f.admin.previewStaff(buildStaffList(1) + `Repeated,GUARD0@forest.example,field,Angul
,nameless@forest.example,field,Angul
Laxmi,laxmi,field,Angul
Ranger,ranger@forest.example,ranger,Angul
Sanjay,sanjay@forest.example,field,Puri
Prakash,prakash@forest.example,supervisor
Bikash,bikash@forest.example,field,Angul
Head Office,office@forest.example,Administrator,
`))

	assert.Equal(t, []api.UserImportError{
		{Line: 3, Message: "The email guard0@forest.example is already on line 2."},
		{Line: 4, Message: "The name is missing."},
		{Line: 5, Message: `Email: "laxmi" is not an email address.`},
		{Line: 6, Message: `Role "ranger" is not field, supervisor or admin.`},
		{Line: 7, Message: `There is no division named "Puri".`},
		{Line: 8, Message: "The division is missing."},
	}, preview.Errors)
	assert.Equal(t, []int{9, 2, 1}, []int{preview.RowCount, preview.ValidCount, preview.ExistingCount})
}

func TestStaffPreviewRefusesUnusableFile(t *testing.T) {
	f := newFixture(t)
	for content, expectedMessage := range map[string]string{
		"name,email\nLaxmi,laxmi@forest.example":          "role, division",
		buildStaffList(0):                                 "no rows",
		buildStaffList(0) + strings.Repeat("x\n", 10_001): "more than 10000 rows",
		"PK\x03\x04\x14\x00\x06\x00":                      "CSV UTF-8",
	} {
		assert.Contains(t, f.admin.previewStaff(content).requireError(http.StatusBadRequest, api.ErrorCodeInvalidFile).Message, expectedMessage)
	}
}

func TestStaffImportCreatesAccountsAcrossBatches(t *testing.T) {
	f := newFixture(t)

	finished := decode[api.UserImport](f.admin.get(f.importStaff(buildStaffList(1001))))

	assert.Equal(t, []int{1001, 1001}, []int{finished.ProcessedCount, finished.CreatedCount})
	assert.EqualValues(t, 1001, decode[api.UserPage](f.admin.get("/users?divisionId="+angul.id)).TotalCount)
}

func TestImportedAccountSignsInWithDownloadedPassword(t *testing.T) {
	f := newFixture(t)
	path := f.importStaff(buildStaffList(2))

	rows := readCSV(f.admin.post(path+"/passwords", nil))

	require.Len(t, rows, 2)
	assert.True(t, f.startSession(rows[1]["email"], rows[1]["temporary_password"]).MustChangePassword)
}

func TestPasswordsCanBeDownloadedOnce(t *testing.T) {
	f := newFixture(t)
	path := f.importStaff(buildStaffList(2))
	require.Len(t, decode[api.UserImportList](f.admin.get("/user-imports")).Items, 1)

	countByStatus := runConcurrently(3, func(int) response { return f.admin.post(path+"/passwords", nil) })

	assert.Equal(t, map[int]int{http.StatusOK: 1, http.StatusConflict: 2}, countByStatus)
	assert.Empty(t, decode[api.UserImportList](f.admin.get("/user-imports")).Items)
}
