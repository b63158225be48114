// Package testfcm is a local server that follows FCM's documented requests and replies.
package testfcm

import (
	"crypto/rand"
	"crypto/rsa"
	"crypto/x509"
	"encoding/json"
	"encoding/pem"
	"fmt"
	"net/http"
	"net/http/httptest"
	"os"
	"path/filepath"
	"slices"
	"sync"
	"testing"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/require"

	"machan/server/internal/config"
)

const accessToken = "issued-by-testfcm"

// Message is the part of a send request that the app depends on.
type Message struct {
	Token        string
	Notification struct{ Title, Body string }
	Data         map[string]string
	Android      struct {
		Priority     string
		Notification map[string]string
	}
}

// Failure is a documented error reply.
type Failure struct {
	Status     int
	ErrorCode  string
	RetryAfter string
}

// Gateway accepts messages that carry its access token.
type Gateway struct {
	*httptest.Server
	Settings config.FCM

	key              *rsa.PrivateKey
	mutex            sync.Mutex
	accessTokenCount int
	failures         []Failure
	messages         []Message
}

// Start runs a gateway, and writes its service account file into directory. The caller must call Close.
func Start(directory string) (*Gateway, error) {
	key, err := rsa.GenerateKey(rand.Reader, 2048)
	if err != nil {
		return nil, err
	}
	gateway := &Gateway{key: key}
	router := http.NewServeMux()
	router.HandleFunc("POST /token", gateway.issueAccessToken)
	router.HandleFunc("POST /v1/projects/forest/messages:send", gateway.receiveMessage)
	gateway.Server = httptest.NewServer(router)
	gateway.Settings = config.FCM{CredentialsFile: filepath.Join(directory, "credentials.json"), URL: gateway.URL}

	privateKey := pem.EncodeToMemory(&pem.Block{Type: "RSA PRIVATE KEY", Bytes: x509.MarshalPKCS1PrivateKey(key)})
	credentials := fmt.Appendf(nil, `{"project_id":"forest","client_email":"push@forest.example","token_uri":%q,"private_key":%q}`,
		gateway.URL+"/token", privateKey)
	return gateway, os.WriteFile(gateway.Settings.CredentialsFile, credentials, 0o600)
}

// StartForTest runs a gateway until the test ends.
func StartForTest(t *testing.T) *Gateway {
	t.Helper()
	gateway, err := Start(t.TempDir())
	require.NoError(t, err)
	t.Cleanup(gateway.Close)
	return gateway
}

// ListEnvironment returns the NAME=value pairs that point a server at the gateway.
func (g *Gateway) ListEnvironment() []string {
	return []string{"FCM_CREDENTIALS_FILE=" + g.Settings.CredentialsFile, "FCM_URL=" + g.Settings.URL}
}

// FailNext makes the next send request fail.
func (g *Gateway) FailNext(failure Failure) {
	g.mutex.Lock()
	defer g.mutex.Unlock()
	g.failures = append(g.failures, failure)
}

// ListMessages returns the accepted messages.
func (g *Gateway) ListMessages() []Message {
	g.mutex.Lock()
	defer g.mutex.Unlock()
	return slices.Clone(g.messages)
}

// CountAccessTokens returns how many access tokens were issued.
func (g *Gateway) CountAccessTokens() int {
	g.mutex.Lock()
	defer g.mutex.Unlock()
	return g.accessTokenCount
}

func (g *Gateway) issueAccessToken(writer http.ResponseWriter, request *http.Request) {
	g.mutex.Lock()
	defer g.mutex.Unlock()
	claims := jwt.MapClaims{}
	_, err := jwt.ParseWithClaims(request.FormValue("assertion"), claims, func(*jwt.Token) (any, error) { return &g.key.PublicKey, nil })
	if err != nil || claims["scope"] != "https://www.googleapis.com/auth/firebase.messaging" {
		writer.WriteHeader(http.StatusBadRequest)
		return
	}
	g.accessTokenCount++
	fmt.Fprintf(writer, `{"access_token":%q,"token_type":"Bearer","expires_in":3600}`, accessToken)
}

func (g *Gateway) receiveMessage(writer http.ResponseWriter, request *http.Request) {
	g.mutex.Lock()
	defer g.mutex.Unlock()
	var body struct{ Message Message }
	switch {
	case request.Header.Get("Authorization") != "Bearer "+accessToken:
		writer.WriteHeader(http.StatusUnauthorized)
	case json.NewDecoder(request.Body).Decode(&body) != nil:
		writer.WriteHeader(http.StatusBadRequest)
	case len(g.failures) > 0:
		writer.Header().Set("Retry-After", g.failures[0].RetryAfter)
		writer.WriteHeader(g.failures[0].Status)
		fmt.Fprintf(writer, `{"error":{"details":[{"errorCode":%q}]}}`, g.failures[0].ErrorCode)
		g.failures = g.failures[1:]
	default:
		g.messages = append(g.messages, body.Message)
		fmt.Fprint(writer, `{"name":"projects/forest/messages/1"}`)
	}
}
