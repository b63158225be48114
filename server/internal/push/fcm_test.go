package push

import (
	"errors"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"machan/server/internal/testfcm"
)

var samplePayload = Payload{
	ID: "alert-1", Title: "New fire report", Body: "Sambalpur", AndroidChannelID: "fire-alerts", Data: map[string]string{"reportId": "report-1"},
}

// describeAction names what the delivery job does about an error.
func describeAction(err error) string {
	if retry, ok := errors.AsType[*RetryLaterError](err); ok {
		return "retry in " + retry.Delay.String()
	}
	switch {
	case err == nil:
		return "none"
	case errors.As(err, new(*RejectedError)):
		return "cancel"
	case errors.Is(err, ErrInvalidToken):
		return "drop token"
	default:
		return "retry"
	}
}

func startFCM(t *testing.T) (*FCM, *testfcm.Gateway) {
	gateway := testfcm.StartForTest(t)
	sender, err := NewFCM(gateway.Settings, http.DefaultClient)
	require.NoError(t, err)
	return sender, gateway
}

func TestFCMSendsDocumentedMessage(t *testing.T) {
	sender, gateway := startFCM(t)

	require.NoError(t, sender.Send(t.Context(), "device-1", samplePayload))

	expected := testfcm.Message{Token: "device-1", Data: samplePayload.Data}
	expected.Notification.Title, expected.Notification.Body = "New fire report", "Sambalpur"
	expected.Android.Priority, expected.Android.Notification = "HIGH", map[string]string{"channel_id": "fire-alerts", "tag": "alert-1"}
	assert.Equal(t, []testfcm.Message{expected}, gateway.ListMessages())
}

func TestFCMKeepsAccessTokenUntilItIsRefused(t *testing.T) {
	sender, gateway := startFCM(t)
	require.NoError(t, sender.Send(t.Context(), "device-1", samplePayload))
	require.NoError(t, sender.Send(t.Context(), "device-2", samplePayload))
	gateway.FailNext(testfcm.Failure{Status: http.StatusUnauthorized})

	require.NoError(t, sender.Send(t.Context(), "device-3", samplePayload))

	assert.Equal(t, 2, gateway.CountAccessTokens())
}

func TestFCMClassifiesDocumentedFailures(t *testing.T) {
	sender, gateway := startFCM(t)
	for failure, expected := range map[testfcm.Failure]string{
		{Status: 404, ErrorCode: "UNREGISTERED"}:                   "drop token",
		{Status: 400, ErrorCode: "INVALID_ARGUMENT"}:               "drop token",
		{Status: 429, ErrorCode: "QUOTA_EXCEEDED"}:                 "retry in 1m0s",
		{Status: 503, ErrorCode: "UNAVAILABLE", RetryAfter: "120"}: "retry in 2m0s",
		{Status: 500, ErrorCode: "INTERNAL"}:                       "retry",
		{Status: 403, ErrorCode: "SENDER_ID_MISMATCH"}:             "cancel",
		{Status: 401, ErrorCode: "THIRD_PARTY_AUTH_ERROR"}:         "cancel",
		{Status: 404}: "cancel",
	} {
		gateway.FailNext(failure)

		assert.Equal(t, expected, describeAction(sender.Send(t.Context(), "device-1", samplePayload)), "%+v", failure)
	}
}
