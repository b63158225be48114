package main

import (
	"context"
	"fmt"
	"net/http"
	"os"
	"slices"
	"strings"
	"syscall"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"machan/server/internal/api"
	"machan/server/internal/testclient"
	"machan/server/internal/testdb"
	"machan/server/internal/testfcm"
	"machan/server/internal/testinput"
	"machan/server/internal/testserver"
)

// The tests share one installation, because building the binary takes seconds.
var (
	installation *testserver.Installation
	staff        testserver.Staff
)

func TestMain(m *testing.M) {
	err := testserver.WithInstallation(context.Background(), func(created *testserver.Installation) (err error) {
		installation = created
		if staff, err = created.SeedDepartment(context.Background(), 1, 0); err == nil {
			m.Run()
		}
		return err
	})
	if err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func startReplica(t *testing.T, environment ...string) *testserver.Replica {
	configured := *installation
	configured.Environment = slices.Concat(installation.Environment, environment)
	replica, err := configured.StartReplica(t.Context())
	require.NoError(t, err)
	t.Cleanup(func() { replica.Stop(os.Kill) })
	return replica
}

func createUser(t *testing.T, password string, flags ...string) error {
	command := installation.NewCommand(t.Context(), append([]string{"user", "create", "--name", "Mamata Sahu"}, flags...)...)
	command.Stdin = strings.NewReader(password + "\r\n")
	_, err := testserver.RunCommand(command)
	return err
}

func TestCreatedUserSignsInWithPermanentPassword(t *testing.T) {
	password := uuid.NewString()
	require.NoError(t, createUser(t, password, "--email", "Mamata@forest.example", "--role", "supervisor", "--division", "division 07"))

	var result api.LoginResult
	_, err := startReplica(t).NewClient("").Call(t.Context(), http.MethodPost, "/auth/login", api.LoginInput{Email: "mamata@forest.example", Password: password}, &result)

	require.NoError(t, err)
	assert.Equal(t, new("Division 07"), result.User.DivisionName)
	assert.False(t, result.User.MustChangePassword)
}

func TestUserCreateExplainsRefusal(t *testing.T) {
	const email = "--email=refused@forest.example"

	assert.ErrorContains(t, createUser(t, "short", email, "--role=admin"), "minimum string length is 8")
	assert.ErrorContains(t, createUser(t, uuid.NewString(), email, "--role=ranger"), `"supervisor"`)
	assert.ErrorContains(t, createUser(t, uuid.NewString(), email, "--role=field"), "a division is required")
	assert.ErrorContains(t, createUser(t, uuid.NewString(), email, "--role=field", "--division=Puri"), "division Puri not found")
}

func TestHotspotImportPrintsCounts(t *testing.T) {
	file := testinput.BuildFIRMSFile(testinput.BuildDetection(21.5, 83.5, 0), testinput.BuildDetection(30, 83.5, 0))

	output, err := installation.Import(t.Context(), file, "hotspot", "import", "--sensor", "B")

	require.NoError(t, err)
	assert.Equal(t, "Rows: 2 read, 1 inside the state, 1 added.\n", output)
}

func TestMigrateIsRepeatable(t *testing.T) {
	_, err := testserver.RunCommand(installation.NewCommand(t.Context(), "migrate"))

	require.NoError(t, err)
}

func TestServeNamesWhatIsMissingInOneLine(t *testing.T) {
	unmigrated, err := testdb.Create(t.Context())
	require.NoError(t, err)
	t.Cleanup(func() { assert.NoError(t, unmigrated.Drop(t.Context())) })
	for override, expected := range map[string]string{
		"MEDIA_DIRECTORY=":                                    "set MEDIA_DIRECTORY",
		"DATABASE_URL=" + unmigrated.URL:                      "run `machan migrate`",
		"DATABASE_URL=postgres:///machan?host=" + t.TempDir(): "start PostgreSQL",
	} {
		command := installation.NewCommand(t.Context(), "serve")
		command.Env = append(command.Env, override)

		output, err := testserver.RunCommand(command)

		require.ErrorContains(t, err, expected)
		assert.Equal(t, 1, strings.Count(output, "\n"), output)
	}
}

func TestServeExitsCleanlyOnTermination(t *testing.T) {
	assert.Zero(t, startReplica(t).Stop(syscall.SIGTERM))
}

func TestAlertSurvivesKillBetweenCommitAndDelivery(t *testing.T) {
	gateway := testfcm.StartForTest(t)
	gateway.FailNext(testfcm.Failure{Status: http.StatusServiceUnavailable, RetryAfter: "3"})
	replica := startReplica(t, gateway.ListEnvironment()...)
	_, err := replica.NewClient(staff[api.RoleAdmin][0].Token).
		Call(t.Context(), http.MethodPut, "/me/push-token", api.PushTokenInput{Token: "phone", Platform: api.PushPlatformAndroid}, nil)
	require.NoError(t, err)
	_, err = replica.NewClient(staff[api.RoleField][0].Token).
		Call(t.Context(), http.MethodPut, testclient.ReportPath(uuid.New()), testinput.BuildReport(api.ReportTypeFire, 21.5, 83.5), nil)
	require.NoError(t, err)
	require.Eventually(t, func() bool {
		return installation.DB.Exec("SELECT FROM river_job WHERE metadata ->> 'snoozes' = '1'").RowsAffected == 1
	}, time.Minute, 20*time.Millisecond)

	replica.Stop(os.Kill)
	require.Empty(t, gateway.ListMessages())
	require.NoError(t, replica.Start(t.Context()))

	require.Eventually(t, func() bool { return len(gateway.ListMessages()) == 1 }, time.Minute, 20*time.Millisecond)
}
