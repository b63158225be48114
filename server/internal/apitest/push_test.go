package apitest

import (
	"net/http"
	"testing"

	"github.com/caarlos0/env/v11"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"machan/server/internal/api"
	"machan/server/internal/testfcm"
)

func newPushFixture(t *testing.T, overrides ...environment) (*fixture, *testfcm.Gateway) {
	gateway := testfcm.StartForTest(t)
	f := newFixture(t, append(overrides, env.ToMap(gateway.ListEnvironment()))...)
	f.supervisor.registerDevice("supervisor-phone", api.LocaleEn)
	return f, gateway
}

func (a account) registerDevice(token string, locale api.Locale) {
	a.put("/me/push-token", api.PushTokenInput{Token: token, Platform: api.PushPlatformAndroid, Locale: &locale}).requireSuccess()
}

// runPushJobs starts the job queue and waits until no push job is left.
func (f *fixture) runPushJobs() {
	f.startJobs()
	waitUntil(f.t, func() bool { return f.countRows("river_job WHERE kind LIKE 'push%' AND finalized_at IS NULL") == 0 })
}

func (f *fixture) getAndroidHealth() api.PushHealth {
	return decode[api.SystemHealth](f.admin.get("/system-health")).Push[0]
}

func listDeviceTokens(gateway *testfcm.Gateway) []string {
	return mapItems(gateway.ListMessages(), func(message testfcm.Message) string { return message.Token })
}

func TestFireReportIsPushedToSupervisorsDevice(t *testing.T) {
	f, gateway := newPushFixture(t)
	f.guard.registerDevice("guard-phone", api.LocaleEn)
	report := f.guard.submit(sambalpur.buildReport(api.ReportTypeFire))

	f.runPushJobs()

	require.Equal(t, []string{"supervisor-phone"}, listDeviceTokens(gateway))
	message := gateway.ListMessages()[0]
	assert.Equal(t, "Sambalpur · Reported by Bikash Naik", message.Notification.Body)
	assert.Equal(t, map[string]string{"alertId": f.supervisor.listAlerts()[0].ID, "kind": "fire_report", "reportId": report.ID.String()}, message.Data)
	assert.Equal(t, api.PushStateWorking, f.getAndroidHealth().State)
}

func TestPushUsesDevicesLanguage(t *testing.T) {
	f, gateway := newPushFixture(t)
	f.guard.registerDevice("guard-phone", api.LocaleOr)
	f.supervisor.addComment(f.guard.submit(sambalpur.buildReport(api.ReportTypeSeizure)), api.CommentInput{Text: "Noted"}).requireSuccess()

	f.runPushJobs()

	require.Equal(t, []string{"guard-phone"}, listDeviceTokens(gateway))
	assert.Equal(t, "ନୂଆ ମନ୍ତବ୍ୟ", gateway.ListMessages()[0].Notification.Title)
}

func TestPushIsRetriedAfterGatewayError(t *testing.T) {
	f, gateway := newPushFixture(t)
	gateway.FailNext(testfcm.Failure{Status: http.StatusInternalServerError, ErrorCode: "INTERNAL"})
	gateway.FailNext(testfcm.Failure{Status: http.StatusServiceUnavailable, ErrorCode: "UNAVAILABLE", RetryAfter: "1"})
	f.guard.submit(sambalpur.buildReport(api.ReportTypeFire))

	f.runPushJobs()

	assert.Equal(t, []string{"supervisor-phone"}, listDeviceTokens(gateway))
}

func TestUnregisteredTokenIsDropped(t *testing.T) {
	f, gateway := newPushFixture(t)
	gateway.FailNext(testfcm.Failure{Status: http.StatusNotFound, ErrorCode: "UNREGISTERED"})
	f.guard.submit(sambalpur.buildReport(api.ReportTypeFire))
	require.Equal(t, 1, f.getAndroidHealth().DeviceCount)

	f.runPushJobs()

	assert.Zero(t, f.getAndroidHealth().DeviceCount)
}

func TestConfigurationErrorShowsInPushHealth(t *testing.T) {
	f, gateway := newPushFixture(t)
	gateway.FailNext(testfcm.Failure{Status: http.StatusForbidden, ErrorCode: "SENDER_ID_MISMATCH"})
	f.guard.submit(sambalpur.buildReport(api.ReportTypeFire))

	f.runPushJobs()

	assert.Equal(t, api.PushStateFailing, f.getAndroidHealth().State)
	assert.Equal(t, new("FCM answered 403 SENDER_ID_MISMATCH"), f.getAndroidHealth().LastError)
}

func TestSignOutAndDeactivationEndPendingPushes(t *testing.T) {
	f, gateway := newPushFixture(t)
	deactivated := f.addAccount("Deactivated", api.RoleSupervisor, sambalpur)
	deactivated.registerDevice("deactivated-phone", api.LocaleEn)
	f.admin.registerDevice("admin-phone", api.LocaleEn)
	f.guard.submit(sambalpur.buildReport(api.ReportTypeFire))
	f.supervisor.post("/auth/logout", nil).requireSuccess()
	f.admin.updateUser(deactivated, object{"active": false}).requireSuccess()

	f.runPushJobs()

	assert.Equal(t, []string{"admin-phone"}, listDeviceTokens(gateway))
}

func TestTokenBelongsToLatestLoginOnSharedPhone(t *testing.T) {
	f, gateway := newPushFixture(t)
	f.guard.registerDevice("supervisor-phone", api.LocaleEn)
	f.admin.submit(sambalpur.buildReport(api.ReportTypeFire))

	f.runPushJobs()

	assert.Empty(t, gateway.ListMessages())
}

func TestSatellitePushSkipsMutedStaff(t *testing.T) {
	source := startSource(t)
	f, gateway := newPushFixture(t, environment{"HOTSPOT_URLS_B": source.url})
	f.guard.registerDevice("guard-phone", api.LocaleEn)
	f.supervisor.patch("/me", api.PreferencesInput{SatelliteAlertsMuted: true}).requireSuccess()
	f.pollDetections(source, sambalpur.buildDetection(0, 0))

	f.runPushJobs()

	assert.Equal(t, []string{"guard-phone"}, listDeviceTokens(gateway))
}
