package apitest

import (
	"bytes"
	"crypto/sha256"
	"fmt"
	"image"
	"image/png"
	"io"
	"net/http"
	"os"
	"path/filepath"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"machan/server/internal/api"
	"machan/server/internal/testclient"
	"machan/server/internal/testinput"
)

const (
	maxAttachmentBytes = 15 << 20
	pdfContent         = "%PDF-1.7\n1 0 obj\n<<>>\nendobj\n%%EOF"
)

func buildPhoto() []byte { return testinput.BuildPhoto(uuid.New(), 2000) }

func buildUploadBody(t *testing.T, content []byte, fields map[string]string) testclient.RawBody {
	body, err := testclient.NewUploadBody(content, fields)
	assert.NoError(t, err)
	return body
}

func (a account) upload(report api.Report, index int, content []byte, fields map[string]string) response {
	return a.put(testclient.AttachmentPath(report.ID, report.AttachmentIDs[index]), buildUploadBody(a.t, content, fields))
}

func (a account) listReceipts(ids ...uuid.UUID) []api.ReportReceipt {
	return decode[api.ReportReceiptList](a.post("/report-receipts", api.ReportReceiptsInput{IDs: ids})).Items
}

func (f *fixture) listMediaFiles(pattern string) []string {
	paths, err := filepath.Glob(filepath.Join(f.Settings.MediaDirectory, pattern))
	assert.NoError(f.t, err)
	return paths
}

func TestUploadStoresBytesAndMetadata(t *testing.T) {
	f := newFixture(t)
	report, photo := f.guard.submit(sambalpur.buildReport(api.ReportTypeFire)), buildPhoto()
	digest := fmt.Sprintf("%x", sha256.Sum256(photo))

	actual := decode[api.Attachment](f.guard.upload(report, 0, photo, map[string]string{
		"mime": "image/jpeg", "lat": "21.5", "lng": "83.5", "takenAt": "2027-01-09T13:30:00+05:30",
		"captureSource": "camera", "locationSource": "gps", "sha256": strings.ToUpper(digest),
	}).requireStatus(http.StatusCreated))

	expected := api.Attachment{
		ID: report.AttachmentIDs[0], ReportID: report.ID, Kind: "photo", Mime: "image/jpeg", Bytes: 2000, SHA256: digest,
		RemotePath: testclient.AttachmentPath(report.ID, report.AttachmentIDs[0]), Lat: new(21.5), Lng: new(83.5),
		TakenAt: time.Date(2027, 1, 9, 8, 0, 0, 0, time.UTC), ReceivedAt: actual.ReceivedAt,
		CaptureSource: new(api.CaptureSourceCamera), LocationSource: new(api.LocationSourceGps),
	}
	assert.Equal(t, []api.Attachment{expected}, f.supervisor.getReport(report.ID).Attachments)
	assert.Equal(t, photo, f.supervisor.get(actual.RemotePath).requireSuccess().Body)
}

func TestReportNamesFirstReceivedPhotoAsThumbnail(t *testing.T) {
	f := newFixture(t)
	report := f.guard.submit(sambalpur.buildReport(api.ReportTypeSeizure))
	f.guard.upload(report, 0, []byte(pdfContent), nil).requireSuccess()
	f.guard.upload(report, 1, buildPhoto(), nil).requireSuccess()

	actual := f.guard.getReport(report.ID)

	assert.Equal(t, 2, actual.ReceivedAttachmentCount)
	assert.Equal(t, &report.AttachmentIDs[1], actual.ThumbnailAttachmentID)
	assert.Equal(t, report.AttachmentIDs[:1], actual.DocumentIDs)
}

func TestConcurrentUploadReplaysStoreOneFile(t *testing.T) {
	f := newFixture(t)
	report, photo := f.guard.submit(sambalpur.buildReport(api.ReportTypeFire)), buildPhoto()

	countByStatus := runConcurrently(6, func(int) response { return f.guard.upload(report, 0, photo, nil) })

	assert.Equal(t, map[int]int{http.StatusCreated: 1, http.StatusOK: 5}, countByStatus)
	assert.Len(t, f.listMediaFiles("originals/*/*"), 1)
}

func TestUploadNeverOverwrites(t *testing.T) {
	f := newFixture(t)
	report, original := f.guard.submit(sambalpur.buildReport(api.ReportTypeFire)), buildPhoto()
	attachment := decode[api.Attachment](f.guard.upload(report, 0, original, nil))

	f.guard.upload(report, 0, buildPhoto(), nil).requireError(http.StatusConflict, api.ErrorCodeAttachmentConflict)

	assert.Equal(t, original, f.guard.get(attachment.RemotePath).Body)
	assert.Len(t, f.listMediaFiles("originals/*/*"), 1)
}

func TestUploadSizeLimitIsExact(t *testing.T) {
	f := newFixture(t)
	report := f.guard.submit(sambalpur.buildReport(api.ReportTypeFire))
	oversized := make([]byte, maxAttachmentBytes+1)
	copy(oversized, buildPhoto())

	f.guard.upload(report, 0, oversized, nil).requireError(http.StatusRequestEntityTooLarge, api.ErrorCodePayloadTooLarge)
	f.guard.upload(report, 0, oversized[:maxAttachmentBytes], nil).requireStatus(http.StatusCreated)
}

func TestRefusedUploadLeavesNothingBehind(t *testing.T) {
	f := newFixture(t)
	report := f.guard.submit(sambalpur.buildReport(api.ReportTypeFire))

	f.guard.upload(report, 0, buildPhoto(), map[string]string{"sha256": strings.Repeat("0", 64)}).
		requireError(http.StatusBadRequest, api.ErrorCodeChecksumMismatch)
	f.guard.upload(report, 0, []byte("<html><script>"), map[string]string{"mime": "image/jpeg"}).
		requireError(http.StatusUnsupportedMediaType, api.ErrorCodeUnsupportedMediaType)
	f.guard.upload(report, 0, nil, nil).requireStatus(http.StatusUnsupportedMediaType)
	f.guard.upload(report, 0, []byte(pdfContent), map[string]string{"kind": "photo"}).requireStatus(http.StatusUnsupportedMediaType)
	f.guard.upload(report, 0, []byte(pdfContent), nil).requireInvalidField("kind")
	for field, value := range map[string]string{"lat": "91", "lng": "NaN", "takenAt": "yesterday", "captureSource": "scanner"} {
		f.guard.upload(report, 0, buildPhoto(), map[string]string{field: value}).requireInvalidField(field)
	}

	assert.Empty(t, f.guard.getReport(report.ID).Attachments)
	assert.Empty(t, append(f.listMediaFiles("originals/*/*"), f.listMediaFiles("incoming/*")...))
}

func TestUploadRefusesIDThatReportDoesNotList(t *testing.T) {
	f := newFixture(t)
	report := f.guard.submit(sambalpur.buildReport(api.ReportTypeFire))
	report.AttachmentIDs[0] = uuid.New()

	f.guard.upload(report, 0, buildPhoto(), nil).requireInvalidField("attId")
}

func TestUploadRefusesTruncatedForm(t *testing.T) {
	f := newFixture(t)
	report := f.guard.submit(sambalpur.buildReport(api.ReportTypeFire))
	for _, byteCount := range []int64{0, 30, 100, 300, 1500} {
		body := buildUploadBody(t, buildPhoto(), nil)
		body.Content = io.LimitReader(body.Content, byteCount)

		f.guard.put(testclient.AttachmentPath(report.ID, report.AttachmentIDs[0]), body).requireError(http.StatusBadRequest, api.ErrorCodeValidationFailed)
	}
}

func TestTransferredSupervisorFinishesUpload(t *testing.T) {
	f := newFixture(t)
	report := f.supervisor.submit(sambalpur.buildReport(api.ReportTypeFire))

	f.admin.updateUser(f.supervisor, object{"divisionId": angul.id}).requireSuccess()

	f.supervisor.upload(report, 0, buildPhoto(), nil).requireStatus(http.StatusCreated)
}

func TestThumbnailIsSmallJPEG(t *testing.T) {
	f := newFixture(t)
	var original bytes.Buffer
	require.NoError(t, png.Encode(&original, image.NewGray(image.Rect(0, 0, 800, 400))))
	attachment := decode[api.Attachment](f.guard.upload(f.guard.submit(sambalpur.buildReport(api.ReportTypeFire)), 0, original.Bytes(), nil))

	thumbnail := f.guard.get(attachment.RemotePath + "?size=thumbnail").requireSuccess()

	dimensions, format, err := image.DecodeConfig(bytes.NewReader(thumbnail.Body))
	require.NoError(t, err)
	assert.Equal(t, []any{"image/jpeg", "jpeg", 320, 160}, []any{thumbnail.Header.Get("Content-Type"), format, dimensions.Width, dimensions.Height})
}

func TestThumbnailIsRefusedForUndecodableContent(t *testing.T) {
	f := newFixture(t)
	const jpegOf65535SquaredPixels = "\xff\xd8\xff\xe0\x00\x10JFIF\x00\x01\x01\x00\x00\x01\x00\x01\x00\x00" +
		"\xff\xc0\x00\x0b\x08\xff\xff\xff\xff\x01\x01\x11\x00\xff\xda\x00\x08\x01\x01\x00\x00\x3f\x00"
	for _, content := range []string{pdfContent, string(buildPhoto()), jpegOf65535SquaredPixels} {
		attachment := decode[api.Attachment](f.guard.upload(f.guard.submit(sambalpur.buildReport(api.ReportTypeSeizure)), 0, []byte(content), nil))

		f.guard.get(attachment.RemotePath+"?size=thumbnail").requireError(http.StatusUnprocessableEntity, api.ErrorCodeThumbnailUnavailable)
	}
}

func TestReceiptsCoverOnlyOwnStoredReports(t *testing.T) {
	f := newFixture(t)
	own, foreign := f.supervisor.submit(sambalpur.buildReport(api.ReportTypeFire)), f.guard.submit(sambalpur.buildReport(api.ReportTypeFire))
	f.supervisor.upload(own, 1, buildPhoto(), nil).requireSuccess()

	actual := f.supervisor.listReceipts(own.ID, foreign.ID, uuid.New())

	assert.Equal(t, []api.ReportReceipt{{ID: own.ID, ReceivedAttachmentIDs: own.AttachmentIDs[1:]}}, actual)
}

func TestFileMissingFromVolumeCanBeUploadedAgain(t *testing.T) {
	f := newFixture(t)
	report, photo := f.guard.submit(sambalpur.buildReport(api.ReportTypeFire)), buildPhoto()
	attachment := decode[api.Attachment](f.guard.upload(report, 0, photo, nil))
	require.NoError(t, os.Remove(f.listMediaFiles("originals/*/*")[0]))
	require.Empty(t, f.guard.listReceipts(report.ID)[0].ReceivedAttachmentIDs)
	f.guard.get(attachment.RemotePath).requireStatus(http.StatusNotFound)

	f.guard.upload(report, 0, photo, nil).requireSuccess()

	assert.Equal(t, photo, f.guard.get(attachment.RemotePath).Body)
}
