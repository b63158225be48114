package apitest

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"machan/server/internal/api"
)

func listUserNames(page api.UserPage) []string {
	return mapItems(page.Items, func(user api.User) string { return user.Name })
}

func TestNewAccountMustChangeTemporaryPassword(t *testing.T) {
	f := newFixture(t)
	created := decode[api.CreatedUser](f.admin.post("/users", api.UserInput{
		Name: "Laxmi Kanhar", Email: " Laxmi@Forest.example", Role: api.RoleField, DivisionID: &angul.id,
	}))
	session := f.startSession("laxmi@forest.example", created.TemporaryPassword)
	require.True(t, session.MustChangePassword)
	session.get("/reports").requireError(http.StatusForbidden, api.ErrorCodePasswordChangeRequired)

	session.put("/me/password", api.PasswordInput{CurrentPassword: created.TemporaryPassword, NewPassword: "a new password"}).requireSuccess()

	session.get("/reports").requireSuccess()
}

func TestCreateUserNamesInvalidField(t *testing.T) {
	f := newFixture(t)

	f.admin.post("/users", api.UserInput{Name: "Laxmi", Email: "laxmi at forest", Role: api.RoleAdmin}).requireInvalidField("/email")
	f.admin.post("/users", api.UserInput{Name: "Laxmi", Email: "laxmi@forest.example", Role: api.RoleField}).requireInvalidField("/divisionId")
	f.admin.post("/users", api.UserInput{Name: "Laxmi", Email: "laxmi@forest.example", Role: api.RoleField, DivisionID: new("99")}).
		requireInvalidField("/divisionId")
}

func TestEmailIsUniqueWhateverItsCase(t *testing.T) {
	f := newFixture(t)

	f.admin.post("/users", api.UserInput{Name: "Other", Email: "BIKASH@forest.example", Role: api.RoleAdmin}).
		requireError(http.StatusConflict, api.ErrorCodeEmailTaken)
	f.admin.updateUser(f.supervisor, object{"email": "BIKASH@forest.example"}).requireError(http.StatusConflict, api.ErrorCodeEmailTaken)
}

func TestUpdateChangesOnlyGivenFields(t *testing.T) {
	f := newFixture(t)
	expected := decode[api.User](f.admin.updateUser(f.guard, object{}))
	expected.DivisionID, expected.DivisionName = &angul.id, new("Angul")

	f.admin.updateUser(f.guard, object{"divisionId": angul.id}).requireSuccess()

	assert.Equal(t, expected, decode[api.User](f.admin.get("/users/"+f.guard.ID.String())))
}

func TestLastAdministratorCannotBeRemoved(t *testing.T) {
	f := newFixture(t)

	for _, update := range []object{{"active": false}, {"role": "supervisor", "divisionId": angul.id}} {
		f.admin.updateUser(f.admin, update).requireError(http.StatusConflict, api.ErrorCodeLastAdministrator)
	}
}

func TestConcurrentDeactivationsLeaveOneAdministrator(t *testing.T) {
	f := newFixture(t)
	administrators := []account{f.admin, f.addAccount("Second", api.RoleAdmin, unassigned)}

	countByStatus := runConcurrently(2, func(index int) response {
		return administrators[index].updateUser(administrators[index], object{"active": false})
	})

	assert.Equal(t, map[int]int{http.StatusOK: 1, http.StatusConflict: 1}, countByStatus)
}

func TestUserListAppliesEachFilter(t *testing.T) {
	f := newFixture(t)
	f.admin.updateUser(f.guard, object{"active": false}).requireSuccess()

	for query, expected := range map[string][]string{
		"q=SAHU": {"Mamata Sahu"}, "q=anil@": {"Anil Mohanty"}, "q=%25": {}, "role=admin": {"Anil Mohanty"},
		"active=false": {"Bikash Naik"}, "divisionId=" + sambalpur.id: {"Bikash Naik", "Mamata Sahu"},
	} {
		assert.Equal(t, expected, listUserNames(decode[api.UserPage](f.admin.get("/users?"+query))), query)
	}
}

func TestUserListPagesByName(t *testing.T) {
	f := newFixture(t)

	first := decode[api.UserPage](f.admin.get("/users?limit=2"))
	second := decode[api.UserPage](f.admin.get("/users?limit=2&cursor=" + *first.NextCursor))

	assert.Equal(t, []string{"Anil Mohanty", "Bikash Naik", "Mamata Sahu"}, append(listUserNames(first), listUserNames(second)...))
	assert.EqualValues(t, 3, second.TotalCount)
	assert.Nil(t, second.NextCursor)
}

func TestPasswordResetEndsSessionsAndIssuesTemporaryPasswords(t *testing.T) {
	f := newFixture(t)

	issued := decode[api.TemporaryPasswordList](f.admin.post("/password-resets", api.PasswordResetInput{UserIDs: []uuid.UUID{f.supervisor.ID, f.guard.ID}})).Items

	f.guard.get("/me").requireStatus(http.StatusUnauthorized)
	f.anonymous.login(f.guard.Email, f.guard.password).requireStatus(http.StatusUnauthorized)
	require.Len(t, issued, 2)
	for _, entry := range issued {
		assert.True(t, f.startSession(entry.Email, entry.TemporaryPassword).MustChangePassword)
	}
}

func TestPasswordResetWithUnknownIDResetsNobody(t *testing.T) {
	f := newFixture(t)

	f.admin.post("/password-resets", api.PasswordResetInput{UserIDs: []uuid.UUID{f.guard.ID, uuid.New()}}).requireInvalidField("/userIds")

	f.guard.get("/me").requireSuccess()
}
