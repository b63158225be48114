package push

import (
	"cmp"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"net/http"
	"os"
	"strings"
	"sync/atomic"
	"time"

	"golang.org/x/oauth2"
	"golang.org/x/oauth2/jwt"

	"machan/server/internal/config"
)

const (
	fcmScope         = "https://www.googleapis.com/auth/firebase.messaging"
	fcmMinQuotaDelay = time.Minute
)

// FCM sends to Android phones through the HTTP v1 API.
type FCM struct {
	client      *http.Client
	sendURL     string
	credentials *jwt.Config
	tokenSource atomic.Pointer[oauth2.TokenSource]
}

// NewFCM reads the service account file that settings names.
func NewFCM(settings config.FCM, client *http.Client) (*FCM, error) {
	content, err := os.ReadFile(settings.CredentialsFile)
	if err != nil {
		return nil, fmt.Errorf("read FCM_CREDENTIALS_FILE: %w", err)
	}
	var account struct {
		ProjectID    string `json:"project_id"`
		ClientEmail  string `json:"client_email"`
		PrivateKey   string `json:"private_key"`
		PrivateKeyID string `json:"private_key_id"`
		TokenURI     string `json:"token_uri"`
	}
	err = json.Unmarshal(content, &account)
	if err != nil || account.ProjectID == "" || account.ClientEmail == "" || account.PrivateKey == "" || account.TokenURI == "" {
		return nil, errors.New("FCM_CREDENTIALS_FILE must be JSON with project_id, client_email, private_key and token_uri")
	}
	sender := &FCM{
		client:  client,
		sendURL: strings.TrimSuffix(settings.URL, "/") + "/v1/projects/" + account.ProjectID + "/messages:send",
		credentials: &jwt.Config{
			Email: account.ClientEmail, PrivateKey: []byte(account.PrivateKey), PrivateKeyID: account.PrivateKeyID,
			TokenURL: account.TokenURI, Scopes: []string{fcmScope},
		},
	}
	sender.discardAccessToken()
	return sender, nil
}

func (f *FCM) discardAccessToken() {
	f.tokenSource.Store(new(f.credentials.TokenSource(context.WithValue(context.Background(), oauth2.HTTPClient, f.client))))
}

// Send implements Sender.
func (f *FCM) Send(ctx context.Context, token string, payload Payload) error {
	message := map[string]any{"message": map[string]any{
		"token":        token,
		"notification": map[string]string{"title": payload.Title, "body": payload.Body},
		"data":         payload.Data,
		"android": map[string]any{
			"priority":     "HIGH",
			"ttl":          fmt.Sprintf("%.0fs", MessageLifetime.Seconds()),
			"notification": map[string]string{"channel_id": payload.AndroidChannelID, "tag": payload.ID},
		},
	}}
	return sendRenewingOnce(func() error {
		accessToken, err := (*f.tokenSource.Load()).Token()
		if err != nil {
			return fmt.Errorf("get FCM access token: %w", err)
		}
		var body fcmErrorBody
		reply, err := postJSON(ctx, f.client, f.sendURL, http.Header{"Authorization": {"Bearer " + accessToken.AccessToken}}, message, &body)
		if err != nil || reply.status == http.StatusOK {
			return err
		}
		return f.handleFailure(reply, body.getErrorCode())
	})
}

func (f *FCM) handleFailure(reply gatewayReply, errorCode string) error {
	cause := fmt.Errorf("FCM answered %d %s", reply.status, errorCode)
	switch {
	// Payloads have one fixed shape and a bounded size, so the invalid argument is the token.
	case errorCode == "UNREGISTERED", errorCode == "INVALID_ARGUMENT":
		return ErrInvalidToken
	case reply.status == http.StatusUnauthorized && errorCode != "THIRD_PARTY_AUTH_ERROR":
		f.discardAccessToken()
		return errExpiredCredentials
	case reply.status == http.StatusTooManyRequests:
		return &RetryLaterError{Delay: max(reply.retryAfter, fcmMinQuotaDelay), Cause: cause}
	case reply.status < http.StatusInternalServerError:
		return &RejectedError{Cause: cause}
	case reply.retryAfter > 0:
		return &RetryLaterError{Delay: reply.retryAfter, Cause: cause}
	default:
		return cause
	}
}

type fcmErrorBody struct {
	Error struct {
		Details []struct {
			ErrorCode string `json:"errorCode"`
		} `json:"details"`
	} `json:"error"`
}

func (body fcmErrorBody) getErrorCode() (errorCode string) {
	for _, detail := range body.Error.Details {
		errorCode = cmp.Or(errorCode, detail.ErrorCode)
	}
	return errorCode
}
