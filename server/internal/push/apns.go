package push

import (
	"context"
	"crypto/ecdsa"
	"errors"
	"fmt"
	"net/http"
	"net/url"
	"os"
	"strconv"
	"strings"
	"sync"
	"time"

	"github.com/golang-jwt/jwt/v5"

	"machan/server/internal/config"
)

const (
	// Apple refuses a provider token after 60 minutes, and a renewal within 20.
	apnsTokenLifetime    = 40 * time.Minute
	apnsServerErrorDelay = 15 * time.Minute
)

// APNs sends to iPhones with token-based authentication.
type APNs struct {
	client     *http.Client
	settings   config.APNs
	signingKey *ecdsa.PrivateKey

	mutex         sync.Mutex
	providerToken string
	issuedAt      time.Time
}

// NewAPNs reads the .p8 key that settings names. The client must support HTTP/2.
func NewAPNs(settings config.APNs, client *http.Client) (*APNs, error) {
	if settings.KeyID == "" || settings.TeamID == "" || settings.Topic == "" {
		return nil, errors.New("APNS_KEY_FILE also needs APNS_KEY_ID, APNS_TEAM_ID and APNS_TOPIC")
	}
	content, err := os.ReadFile(settings.KeyFile)
	if err != nil {
		return nil, fmt.Errorf("read APNS_KEY_FILE: %w", err)
	}
	signingKey, err := jwt.ParseECPrivateKeyFromPEM(content)
	if err != nil {
		return nil, fmt.Errorf("parse APNS_KEY_FILE: %w", err)
	}
	return &APNs{client: client, settings: settings, signingKey: signingKey}, nil
}

// Send implements Sender.
func (a *APNs) Send(ctx context.Context, token string, payload Payload) error {
	deviceURL := strings.TrimSuffix(a.settings.URL, "/") + "/3/device/" + url.PathEscape(token)
	message := map[string]any{
		"aps": map[string]any{"alert": map[string]string{"title": payload.Title, "body": payload.Body}, "sound": "default"},
		// expo-notifications reads a notification's data from this key only.
		"body": payload.Data,
	}
	return sendRenewingOnce(func() error {
		providerToken, err := a.getProviderToken()
		if err != nil {
			return err
		}
		header := http.Header{
			"Authorization":    {"bearer " + providerToken},
			"Apns-Topic":       {a.settings.Topic},
			"Apns-Push-Type":   {"alert"},
			"Apns-Priority":    {"10"},
			"Apns-Collapse-Id": {payload.ID},
			"Apns-Expiration":  {strconv.FormatInt(time.Now().Add(MessageLifetime).Unix(), 10)},
		}
		var body struct {
			Reason string `json:"reason"`
		}
		reply, err := postJSON(ctx, a.client, deviceURL, header, message, &body)
		if err != nil || reply.status == http.StatusOK {
			return err
		}
		return a.handleFailure(reply.status, body.Reason, providerToken)
	})
}

func (a *APNs) handleFailure(status int, reason, providerToken string) error {
	cause := fmt.Errorf("APNs answered %d %s", status, reason)
	switch {
	case status == http.StatusGone:
		return ErrInvalidToken
	case reason == "ExpiredProviderToken":
		a.discardProviderToken(providerToken)
		return errExpiredCredentials
	case reason == "TooManyRequests":
		return cause
	case status >= http.StatusInternalServerError:
		return &RetryLaterError{Delay: apnsServerErrorDelay, Cause: cause}
	default:
		// BadDeviceToken also results from a wrong APNS_URL, so the token is kept.
		return &RejectedError{Cause: cause}
	}
}

func (a *APNs) getProviderToken() (_ string, err error) {
	a.mutex.Lock()
	defer a.mutex.Unlock()
	if a.providerToken == "" || time.Since(a.issuedAt) > apnsTokenLifetime {
		a.issuedAt = time.Now()
		token := jwt.NewWithClaims(jwt.SigningMethodES256, jwt.RegisteredClaims{Issuer: a.settings.TeamID, IssuedAt: jwt.NewNumericDate(a.issuedAt)})
		token.Header["kid"] = a.settings.KeyID
		a.providerToken, err = token.SignedString(a.signingKey)
	}
	return a.providerToken, err
}

// discardProviderToken spares a token that a parallel send has just renewed.
func (a *APNs) discardProviderToken(expiredToken string) {
	a.mutex.Lock()
	defer a.mutex.Unlock()
	if a.providerToken == expiredToken {
		a.providerToken = ""
	}
}
