package push

import (
	"crypto/ecdsa"
	"crypto/elliptic"
	"crypto/rand"
	"crypto/x509"
	"encoding/pem"
	"fmt"
	"io"
	"net/http"
	"net/http/httptest"
	"os"
	"path/filepath"
	"strings"
	"testing"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"machan/server/internal/config"
)

type apnsFailure struct {
	status int
	reason string
}

type apnsRequest struct {
	*http.Request
	body          string
	providerToken string
}

type apnsFixture struct {
	*APNs
	server   *httptest.Server
	failures chan apnsFailure
	requests chan apnsRequest
}

func (f apnsFixture) ServeHTTP(writer http.ResponseWriter, request *http.Request) {
	body, _ := io.ReadAll(request.Body)
	f.requests <- apnsRequest{Request: request, body: string(body), providerToken: strings.TrimPrefix(request.Header.Get("Authorization"), "bearer ")}
	if len(f.failures) > 0 {
		failure := <-f.failures
		writer.WriteHeader(failure.status)
		fmt.Fprintf(writer, `{"reason":%q}`, failure.reason)
	}
}

func startAPNs(t *testing.T) apnsFixture {
	f := apnsFixture{failures: make(chan apnsFailure, 1), requests: make(chan apnsRequest, 20)}
	f.server = httptest.NewUnstartedServer(f)
	f.server.EnableHTTP2 = true
	f.server.StartTLS()
	t.Cleanup(f.server.Close)

	key, err := ecdsa.GenerateKey(elliptic.P256(), rand.Reader)
	require.NoError(t, err)
	encodedKey, err := x509.MarshalPKCS8PrivateKey(key)
	require.NoError(t, err)
	settings := config.APNs{KeyFile: filepath.Join(t.TempDir(), "key.p8"), KeyID: "KEY1", TeamID: "TEAM1", Topic: "example.machan", URL: f.server.URL}
	require.NoError(t, os.WriteFile(settings.KeyFile, pem.EncodeToMemory(&pem.Block{Type: "PRIVATE KEY", Bytes: encodedKey}), 0o600))
	f.APNs, err = NewAPNs(settings, f.server.Client())
	require.NoError(t, err)
	return f
}

func TestAPNsSendsDocumentedRequest(t *testing.T) {
	f := startAPNs(t)

	require.NoError(t, f.Send(t.Context(), "abc123", samplePayload))

	request := <-f.requests
	assert.Equal(t, "HTTP/2.0 /3/device/abc123", request.Proto+" "+request.URL.Path)
	assert.Subset(t, request.Header, http.Header{
		"Apns-Topic": {"example.machan"}, "Apns-Push-Type": {"alert"}, "Apns-Priority": {"10"}, "Apns-Collapse-Id": {"alert-1"},
	})
	assert.JSONEq(t, `{"aps":{"alert":{"title":"New fire report","body":"Sambalpur"},"sound":"default"},"body":{"reportId":"report-1"}}`, request.body)
}

func TestAPNsSignsProviderToken(t *testing.T) {
	f := startAPNs(t)
	require.NoError(t, f.Send(t.Context(), "abc123", samplePayload))

	token, err := jwt.Parse((<-f.requests).providerToken, func(*jwt.Token) (any, error) { return &f.signingKey.PublicKey, nil }, jwt.WithIssuer("TEAM1"))

	require.NoError(t, err)
	assert.Subset(t, token.Header, map[string]any{"alg": "ES256", "kid": "KEY1"})
}

func TestAPNsKeepsProviderTokenUntilItIsRefused(t *testing.T) {
	f := startAPNs(t)
	require.NoError(t, f.Send(t.Context(), "abc123", samplePayload))
	f.failures <- apnsFailure{http.StatusForbidden, "ExpiredProviderToken"}

	require.NoError(t, f.Send(t.Context(), "abc123", samplePayload))

	first, refused, retried := <-f.requests, <-f.requests, <-f.requests
	assert.Equal(t, first.providerToken, refused.providerToken)
	assert.NotEqual(t, first.providerToken, retried.providerToken)
}

func TestAPNsClassifiesDocumentedFailures(t *testing.T) {
	f := startAPNs(t)
	for failure, expected := range map[apnsFailure]string{
		{410, "Unregistered"}: "drop token", {410, "ExpiredToken"}: "drop token",
		{400, "BadDeviceToken"}: "cancel", {429, "TooManyProviderTokenUpdates"}: "cancel",
		{429, "TooManyRequests"}: "retry", {503, "ServiceUnavailable"}: "retry in 15m0s",
	} {
		f.failures <- failure

		assert.Equal(t, expected, describeAction(f.Send(t.Context(), "abc123", samplePayload)), failure.reason)
	}
}

func TestNetworkErrorOmitsDeviceToken(t *testing.T) {
	f := startAPNs(t)
	f.server.Close()

	err := f.Send(t.Context(), "abc123", samplePayload)

	require.Equal(t, "retry", describeAction(err))
	assert.NotContains(t, err.Error(), "abc123")
}
