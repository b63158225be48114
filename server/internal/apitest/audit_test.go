package apitest

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"machan/server/internal/api"
)

func (f *fixture) listAuditEvents(query string) api.AuditEventPage {
	return decode[api.AuditEventPage](f.admin.get("/audit-events?" + query))
}

func TestAuditLogPagesThroughActionsNewestFirst(t *testing.T) {
	f := newFixture(t)
	f.admin.updateUser(f.guard, object{"active": false}).requireSuccess()
	f.admin.updateUser(f.guard, object{"active": true}).requireSuccess()
	f.admin.post("/password-resets", api.PasswordResetInput{UserIDs: []uuid.UUID{f.guard.ID}}).requireSuccess()
	f.admin.patch("/divisions/"+angul.id, api.DivisionUpdate{Name: "Anugul"}).requireSuccess()

	first := f.listAuditEvents("limit=2")
	second := f.listAuditEvents("limit=3&cursor=" + *first.NextCursor)

	actual := mapItems(append(first.Items, second.Items...), func(event api.AuditEvent) api.AuditAction { return event.Action })
	assert.Equal(t, []api.AuditAction{"division_renamed", "password_reset", "user_reactivated", "user_deactivated", "user_created"}, actual)
}

func TestAuditLogStatesWhatChanged(t *testing.T) {
	f := newFixture(t)
	f.admin.updateUser(f.guard, object{"role": "supervisor", "name": f.guard.Name}).requireSuccess()

	events := f.listAuditEvents("action=user_updated").Items

	require.Len(t, events, 1)
	assert.Equal(t, []any{new("Anil Mohanty"), f.guard.Email, map[string]string{"role": "field → supervisor"}},
		[]any{events[0].ActorName, events[0].Subject, events[0].Details})
}

func TestAuditLogRecordsExportFilter(t *testing.T) {
	f := newFixture(t)

	f.supervisor.get("/exports/reports?format=kml&type=wildlife&q=tiger").requireSuccess()

	assert.Equal(t, map[string]string{"format": "kml", "type": "wildlife", "q": "tiger"}, f.listAuditEvents("action=reports_exported").Items[0].Details)
}
