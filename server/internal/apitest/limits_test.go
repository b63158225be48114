package apitest

import (
	"bufio"
	"fmt"
	"io"
	"net"
	"net/http"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"machan/server/internal/api"
	"machan/server/internal/testclient"
)

// rawUpload is an upload on its own connection, whose body the test sends at its own pace.
type rawUpload struct {
	*net.TCPConn
	t    *testing.T
	body []byte
}

// startRawUpload sends the headers, and announces extraBytes more than the body has.
func (f *fixture) startRawUpload(extraBytes int) rawUpload {
	report, form := f.guard.submit(sambalpur.buildReport(api.ReportTypeFire)), buildUploadBody(f.t, buildPhoto(), nil)
	body, err := io.ReadAll(form.Content)
	require.NoError(f.t, err)
	connection, err := new(net.Dialer).DialContext(f.t.Context(), "tcp", strings.TrimPrefix(f.guard.client.BaseURL, "http://"))
	require.NoError(f.t, err)
	f.t.Cleanup(func() { assert.NoError(f.t, connection.Close()) })
	upload := rawUpload{TCPConn: connection.(*net.TCPConn), t: f.t, body: body}
	upload.send(fmt.Appendf(nil, "PUT %s HTTP/1.1\r\nHost: localhost\r\nAuthorization: Bearer %s\r\nContent-Type: %s\r\nContent-Length: %d\r\n\r\n",
		testclient.AttachmentPath(report.ID, report.AttachmentIDs[0]), f.guard.client.Token, form.ContentType, len(body)+extraBytes))
	return upload
}

func (u rawUpload) send(content []byte) {
	_, err := u.Write(content)
	require.NoError(u.t, err)
}

func (u rawUpload) readStatus() int {
	received, err := http.ReadResponse(bufio.NewReader(u), nil)
	require.NoError(u.t, err)
	require.NoError(u.t, received.Body.Close())
	return received.StatusCode
}

func TestOversizedUploadIsRefusedBeforeItsBody(t *testing.T) {
	upload := newFixture(t).startRawUpload(2 * maxAttachmentBytes)

	assert.Equal(t, http.StatusRequestEntityTooLarge, upload.readStatus())
}

func TestCutUploadIsRetryableAndLeavesNothingBehind(t *testing.T) {
	f := newFixture(t)
	upload := f.startRawUpload(0)

	upload.send(upload.body[:1500])
	require.NoError(t, upload.CloseWrite())

	assert.Equal(t, http.StatusRequestTimeout, upload.readStatus())
	assert.Zero(t, f.countRows("attachments"))
	assert.Empty(t, f.listMediaFiles("incoming/*"))
}

func TestStalledUploadTimesOut(t *testing.T) {
	upload := newFixture(t, environment{"CLIENT_IDLE_TIMEOUT": "2s"}).startRawUpload(0)

	upload.send(upload.body[:1500])

	assert.Equal(t, http.StatusRequestTimeout, upload.readStatus())
}

func TestSlowUploadOutlastsIdleTimeout(t *testing.T) {
	upload := newFixture(t, environment{"CLIENT_IDLE_TIMEOUT": "2s"}).startRawUpload(0)

	for chunk := range slices.Chunk(upload.body, len(upload.body)/30) {
		time.Sleep(100 * time.Millisecond)
		upload.send(chunk)
	}

	assert.Equal(t, http.StatusCreated, upload.readStatus())
}

func TestOversizedJSONIsRefusedWithoutContentLength(t *testing.T) {
	f := newFixture(t)
	chunked := testclient.RawBody{ContentType: "application/json", Content: io.MultiReader(strings.NewReader(strings.Repeat(" ", 65_537)))}

	f.anonymous.post("/auth/login", chunked).requireError(http.StatusRequestEntityTooLarge, api.ErrorCodePayloadTooLarge)
}

func TestMalformedJSONIsValidationFailure(t *testing.T) {
	f := newFixture(t)
	for _, body := range []string{
		"", "{", "null", "[]", `{"type":"flood"}`, strings.Repeat("[", 20_000),
		`{"email":"a\u0000b","password":"x"}`, "{\"email\":\"\xff\",\"password\":\"x\"}",
	} {
		f.anonymous.post("/auth/login", testclient.NewFileBody(body)).requireError(http.StatusBadRequest, api.ErrorCodeValidationFailed)
		f.guard.put(testclient.ReportPath(uuid.New()), testclient.NewFileBody(body)).requireError(http.StatusBadRequest, api.ErrorCodeValidationFailed)
	}
}

func TestMalformedParameterIsValidationFailure(t *testing.T) {
	f := newFixture(t)
	for _, path := range []string{
		"/reports/not-a-uuid", "/reports/%00", "/reports?q=%00", "/reports?q=%ff", "/reports?limit=201", "/reports?limit=0",
		"/reports?cursor=x", "/reports?from=yesterday", "/reports?divisionId=99999999999", "/reports?type=fire&type=flood",
		"/reports?q=" + strings.Repeat("x", 201), "/users?cursor=MQ", "/audit-events?cursor=IngiCg",
		"/hotspots?bbox=1,2,3", "/hotspots?bbox=NaN,2,3,4", "/hotspots?bbox=1,2,3,4,5", "/hotspots?hours=9000",
		"/hotspots" + formatPeriod(367*day), "/statistics/fires" + formatPeriod(367*day), "/statistics/fires" + formatPeriod(-day),
		"/statistics/overview", "/wind?lat=91&lng=83", "/wind?lat=NaN&lng=83",
	} {
		assert.Equal(t, http.StatusBadRequest, f.admin.get(path).Status, path)
	}
}
