package apitest

import (
	"context"
	"log/slog"
	"maps"
	"net"
	"net/http"
	"os"
	"path/filepath"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"machan/server/internal/api"
	"machan/server/internal/app"
	"machan/server/internal/auth"
	"machan/server/internal/config"
	"machan/server/internal/testclient"
	"machan/server/internal/testdb"
)

type environment = map[string]string

// replica is one running server.
type replica struct {
	*app.App
	anonymous account
	logPath   string
	stop      func()
}

// fixture is a server on its own database, with one account per role in Sambalpur.
type fixture struct {
	replica
	t           *testing.T
	database    testdb.Database
	environment environment

	guard, supervisor, admin account
}

func newFixture(t *testing.T, overrides ...environment) *fixture {
	t.Helper()
	t.Parallel()
	database, err := template.Clone(t.Context())
	require.NoError(t, err)
	t.Cleanup(func() { assert.NoError(t, database.Drop(t.Context())) })

	f := &fixture{t: t, database: database, environment: environment{
		"DATABASE_URL": database.URL, "DATABASE_MAX_CONNECTIONS": "4", "MEDIA_DIRECTORY": t.TempDir(),
	}}
	for _, override := range overrides {
		maps.Copy(f.environment, override)
	}
	f.replica = f.startReplica()
	f.guard = f.addAccount("Bikash Naik", api.RoleField, sambalpur)
	f.supervisor = f.addAccount("Mamata Sahu", api.RoleSupervisor, sambalpur)
	f.admin = f.addAccount("Anil Mohanty", api.RoleAdmin, unassigned)
	return f
}

func (f *fixture) startReplica() replica {
	t := f.t
	settings, err := config.Load(f.environment)
	require.NoError(t, err)
	logFile, err := os.Create(filepath.Join(t.TempDir(), "server.log"))
	require.NoError(t, err)
	application, err := app.New(t.Context(), settings, apiContract, slog.New(slog.NewJSONHandler(logFile, nil)))
	require.NoError(t, err)
	started := replica{App: application, logPath: logFile.Name()}
	t.Cleanup(func() {
		assert.NoError(t, application.Close())
		assert.NoError(t, logFile.Close())
		for line := range strings.Lines(started.readLog(t)) {
			if t.Failed() && !strings.Contains(line, `"INFO"`) {
				t.Log(line)
			}
		}
	})

	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	started.stop = runInBackground(t, func(ctx context.Context) error { return application.Serve(ctx, listener) })
	httpClient := &http.Client{Transport: &http.Transport{}}
	t.Cleanup(httpClient.CloseIdleConnections)
	started.anonymous = account{t: t, client: testclient.Client{HTTP: httpClient, BaseURL: "http://" + listener.Addr().String()}}
	return started
}

// runInBackground runs a service until the returned function is called or the test ends.
func runInBackground(t *testing.T, run func(context.Context) error) (stop func()) {
	ctx, cancel := context.WithCancel(context.WithoutCancel(t.Context()))
	var group sync.WaitGroup
	group.Go(func() { assert.NoError(t, run(ctx)) })
	stop = func() {
		cancel()
		group.Wait()
	}
	t.Cleanup(stop)
	return stop
}

func (f *fixture) startJobs() { runInBackground(f.t, f.RunJobs) }

func (r replica) readLog(t *testing.T) string {
	content, err := os.ReadFile(r.logPath)
	require.NoError(t, err)
	return string(content)
}

// addAccount keeps the temporary password as the permanent one, because its hash is quick to compute.
func (f *fixture) addAccount(name string, role api.Role, division area) account {
	input := api.UserInput{Name: name, Email: strings.ToLower(strings.Fields(name)[0]) + "@forest.example", Role: role}
	if division.id != "" {
		input.DivisionID = &division.id
	}
	created, err := f.Users.Create(f.t.Context(), nil, input)
	require.NoError(f.t, err)
	f.execute("UPDATE users SET must_change_password = false WHERE id = ?", created.User.ID)

	added := f.anonymous
	added.User, added.password = created.User, created.TemporaryPassword
	added.client.Token, err = auth.CreateSession(f.DB, created.User.ID)
	require.NoError(f.t, err)
	return added
}

func (f *fixture) execute(statement string, arguments ...any) {
	f.t.Helper()
	require.NoError(f.t, f.DB.Exec(statement, arguments...).Error)
}

func (f *fixture) countRows(source string) (rowCount int) {
	assert.NoError(f.t, f.DB.Raw("SELECT count(*) FROM "+source).Scan(&rowCount).Error)
	return rowCount
}

func waitUntil(t *testing.T, isDone func() bool) {
	t.Helper()
	require.Eventually(t, isDone, 30*time.Second, 20*time.Millisecond)
}

// runConcurrently returns how many of the requests ended with each status.
func runConcurrently(requestCount int, send func(index int) response) map[int]int {
	statuses := make([]int, requestCount)
	var group sync.WaitGroup
	for index := range statuses {
		group.Go(func() { statuses[index] = send(index).Status })
	}
	group.Wait()
	countByStatus := map[int]int{}
	for _, status := range statuses {
		countByStatus[status]++
	}
	return countByStatus
}

func mapItems[Item, Result any](items []Item, convert func(Item) Result) []Result {
	results := make([]Result, len(items))
	for index, item := range items {
		results[index] = convert(item)
	}
	return results
}
