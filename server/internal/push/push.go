// Package push sends notifications straight to the phones' own gateways, FCM and APNs.
package push

import (
	"bytes"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"net/http"
	"strconv"
	"time"

	"machan/server/internal/upstream"
)

const (
	// MessageLifetime is how long a notification is worth delivering.
	MessageLifetime = 24 * time.Hour
	maxReplyBytes   = 64 << 10
)

// ErrInvalidToken means that the device token will never work again.
var ErrInvalidToken = errors.New("device token is no longer valid")

// errExpiredCredentials makes sendRenewingOnce try again.
var errExpiredCredentials = errors.New("gateway credentials were refused as expired")

// RetryLaterError is a failure that must not be retried before Delay has passed.
type RetryLaterError struct {
	Delay time.Duration
	Cause error
}

func (e *RetryLaterError) Error() string { return e.Cause.Error() }

// RejectedError is a failure that a retry cannot fix, usually one of configuration.
type RejectedError struct{ Cause error }

func (e *RejectedError) Error() string { return e.Cause.Error() }

// Payload is one notification.
type Payload struct {
	// ID makes the phone replace a repeated delivery instead of showing it twice.
	ID               string
	Title            string
	Body             string
	AndroidChannelID string
	Data             map[string]string
}

// Sender delivers to one platform. An error other than the three above is worth a retry.
type Sender interface {
	Send(ctx context.Context, token string, payload Payload) error
}

func sendRenewingOnce(send func() error) error {
	if err := send(); !errors.Is(err, errExpiredCredentials) {
		return err
	}
	return send()
}

type gatewayReply struct {
	status     int
	retryAfter time.Duration
}

// postJSON decodes the reply's body into errorBody if it is JSON. A proxy's error page is not.
func postJSON(ctx context.Context, client *http.Client, url string, header http.Header, message, errorBody any) (reply gatewayReply, err error) {
	encoded, err := json.Marshal(message)
	if err != nil {
		return reply, err
	}
	header.Set("Content-Type", "application/json")
	response, err := upstream.Send(ctx, client, http.MethodPost, url, header, bytes.NewReader(encoded))
	if err != nil {
		return reply, fmt.Errorf("reach push gateway: %w", err)
	}
	defer response.Body.Close()

	_ = json.NewDecoder(io.LimitReader(response.Body, maxReplyBytes)).Decode(errorBody)
	retryAfterSeconds, _ := strconv.Atoi(response.Header.Get("Retry-After"))
	return gatewayReply{status: response.StatusCode, retryAfter: time.Duration(retryAfterSeconds) * time.Second}, nil
}
