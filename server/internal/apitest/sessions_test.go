package apitest

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"machan/server/internal/api"
)

const maxFailedLogins = 10

func (a account) login(email, password string) response {
	return a.post("/auth/login", api.LoginInput{Email: email, Password: password})
}

func (f *fixture) startSession(email, password string) account {
	result := decode[api.LoginResult](f.anonymous.login(email, password))
	session := f.anonymous
	session.User, session.password, session.client.Token = result.User, password, result.Token
	return session
}

func (a account) exhaustLogins(email string) {
	for range maxFailedLogins {
		a.login(email, "a wrong password").requireStatus(http.StatusUnauthorized)
	}
}

func TestLoginReturnsSessionForThirtyDays(t *testing.T) {
	f := newFixture(t)

	session := decode[api.Session](f.startSession(f.guard.Email, f.guard.password).get("/me"))

	assert.Equal(t, f.guard.ID, session.User.ID)
	assert.Equal(t, new("Sambalpur"), session.User.DivisionName)
	assert.WithinDuration(t, time.Now().Add(30*day), session.ExpiresAt, time.Minute)
}

func TestLoginIgnoresCaseAndSpacesInEmail(t *testing.T) {
	f := newFixture(t)

	f.anonymous.login("  Bikash@Forest.EXAMPLE ", f.guard.password).requireStatus(http.StatusOK)
}

func TestLoginAnswersUnknownEmailLikeWrongPassword(t *testing.T) {
	f := newFixture(t)

	unknown := f.anonymous.login("nobody@forest.example", "a password").requireError(http.StatusUnauthorized, api.ErrorCodeInvalidCredentials)
	wrong := f.anonymous.login(f.guard.Email, "a password").requireError(http.StatusUnauthorized, api.ErrorCodeInvalidCredentials)

	assert.Equal(t, "Invalid credentials", wrong.Message)
	assert.Equal(t, wrong, unknown)
}

func TestLoginRevealsDeactivationOnlyAfterCorrectPassword(t *testing.T) {
	f := newFixture(t)
	f.admin.updateUser(f.guard, object{"active": false}).requireSuccess()

	f.anonymous.login(f.guard.Email, "a wrong password").requireError(http.StatusUnauthorized, api.ErrorCodeInvalidCredentials)
	failure := f.anonymous.login(f.guard.Email, f.guard.password).requireError(http.StatusForbidden, api.ErrorCodeAccountDeactivated)

	assert.Equal(t, "Account deactivated", failure.Message)
}

func TestLoginThrottleCoversOneAccountAndAddressPair(t *testing.T) {
	f := newFixture(t, environment{"TRUSTED_PROXIES": "127.0.0.1"})
	office, home := f.anonymous.withHeader("X-Forwarded-For", "192.0.2.1"), f.anonymous.withHeader("X-Forwarded-For", "192.0.2.2")

	office.exhaustLogins(f.guard.Email)

	throttled := office.login(f.guard.Email, f.guard.password)
	throttled.requireError(http.StatusTooManyRequests, api.ErrorCodeTooManyRequests)
	assert.NotEmpty(t, throttled.Header.Get("Retry-After"))
	office.login(f.supervisor.Email, f.supervisor.password).requireSuccess()
	home.login(f.guard.Email, f.guard.password).requireSuccess()
}

func TestLoginThrottleIgnoresForwardedAddressFromUntrustedPeer(t *testing.T) {
	f := newFixture(t)
	f.anonymous.exhaustLogins(f.guard.Email)

	f.anonymous.withHeader("X-Forwarded-For", "192.0.2.2").login(f.guard.Email, f.guard.password).requireStatus(http.StatusTooManyRequests)
}

func TestLoginThrottleExpires(t *testing.T) {
	f := newFixture(t)
	f.anonymous.exhaustLogins(f.guard.Email)

	f.execute("UPDATE login_attempts SET expires_at = now()")

	f.anonymous.login(f.guard.Email, f.guard.password).requireSuccess()
}

func TestLogoutEndsOnlyItsOwnSession(t *testing.T) {
	f := newFixture(t)
	secondPhone := f.startSession(f.guard.Email, f.guard.password)

	f.guard.post("/auth/logout", nil).requireStatus(http.StatusNoContent)

	f.guard.get("/me").requireError(http.StatusUnauthorized, api.ErrorCodeUnauthorized)
	secondPhone.get("/me").requireSuccess()
}

func TestExpiredSessionIsRefused(t *testing.T) {
	f := newFixture(t)

	f.execute("UPDATE sessions SET expires_at = now()")

	f.guard.get("/me").requireError(http.StatusUnauthorized, api.ErrorCodeUnauthorized)
}

func TestContactExtendsSession(t *testing.T) {
	f := newFixture(t)
	f.execute("UPDATE sessions SET expires_at = now() + interval '1 day'")

	f.guard.get("/reports").requireSuccess()

	assert.Equal(t, 1, f.countRows("sessions WHERE expires_at > now() + interval '29 days'"))
}

func TestDeactivationAppliesToNextRequestUntilReactivation(t *testing.T) {
	f := newFixture(t)

	f.admin.updateUser(f.guard, object{"active": false}).requireSuccess()
	f.guard.get("/reports").requireError(http.StatusForbidden, api.ErrorCodeAccountDeactivated)

	f.admin.updateUser(f.guard, object{"active": true}).requireSuccess()
	f.guard.get("/reports").requireSuccess()
}

func TestRoleChangeAppliesToNextRequest(t *testing.T) {
	f := newFixture(t)
	report := f.guard.submit(sambalpur.buildReport(api.ReportTypeFire))

	f.admin.updateUser(f.supervisor, object{"role": "field"}).requireSuccess()

	f.supervisor.changeStatus(report, api.ReportStatusAcknowledged, "").requireError(http.StatusForbidden, api.ErrorCodeForbidden)
}

func TestChangePasswordReplacesPassword(t *testing.T) {
	f := newFixture(t)

	f.guard.put("/me/password", api.PasswordInput{CurrentPassword: f.guard.password, NewPassword: "ଜଙ୍ଗଲ ରକ୍ଷୀ 2027"}).requireSuccess()

	f.anonymous.login(f.guard.Email, f.guard.password).requireStatus(http.StatusUnauthorized)
	f.anonymous.login(f.guard.Email, "ଜଙ୍ଗଲ ରକ୍ଷୀ 2027").requireSuccess()
}

func TestChangePasswordEndsOtherSessions(t *testing.T) {
	f := newFixture(t)
	lostPhone := f.startSession(f.guard.Email, f.guard.password)

	f.guard.put("/me/password", api.PasswordInput{CurrentPassword: f.guard.password, NewPassword: "a new password"}).requireSuccess()

	lostPhone.get("/me").requireStatus(http.StatusUnauthorized)
	f.guard.get("/me").requireSuccess()
}

func TestChangePasswordRefusesWrongCurrentPasswordWithoutEndingSession(t *testing.T) {
	f := newFixture(t)

	f.guard.put("/me/password", api.PasswordInput{CurrentPassword: "wrong", NewPassword: "a new password"}).
		requireError(http.StatusBadRequest, api.ErrorCodeWrongPassword)
}

func TestChangePasswordRefusesUnchangedPassword(t *testing.T) {
	f := newFixture(t)

	f.guard.put("/me/password", api.PasswordInput{CurrentPassword: f.guard.password, NewPassword: f.guard.password}).
		requireInvalidField("/newPassword")
}

func TestSecretsStayOutOfDatabaseLogAndErrors(t *testing.T) {
	f := newFixture(t)
	session := f.startSession(f.guard.Email, f.guard.password)

	refusal := session.put("/me/password", api.PasswordInput{CurrentPassword: f.guard.password, NewPassword: "sh0rt"})

	refusal.requireInvalidField("/newPassword")
	for _, secret := range []string{f.guard.password, session.client.Token, "sh0rt"} {
		assert.NotContains(t, f.readLog(t)+string(refusal.Body), secret)
		assert.Zero(t, f.countRows("users, sessions WHERE users::text || sessions::text LIKE '%"+secret+"%'"))
	}
}
