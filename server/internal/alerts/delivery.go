package alerts

import (
	"context"
	"errors"
	"maps"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/riverqueue/river"
	"gorm.io/gorm"

	"machan/server/internal/api"
	"machan/server/internal/jobs"
	"machan/server/internal/push"
)

// maxDeliveryAttempts spans about a day with River's backoff.
const maxDeliveryAttempts = 14

// fanOutArguments is the one job that commits with an alert. It creates a delivery job per device,
// so the sync that caused the alert does not wait for that.
type fanOutArguments struct {
	AlertIDs []int64 `json:"alertIds"`
}

func (fanOutArguments) Kind() string { return "push_fan_out" }

type deliveryArguments struct {
	AlertID   int64 `json:"alertId"`
	SessionID int64 `json:"sessionId"`
}

func (deliveryArguments) Kind() string { return "push_delivery" }

type storedAlert struct {
	api.Alert
	Audience Audience
	ActorID  *uuid.UUID
}

type device struct {
	SessionID    int64
	PushToken    string
	PushPlatform api.PushPlatform
	PushLocale   api.Locale
}

// RegisterWorkers adds the push workers to the queue.
func (s *Service) RegisterWorkers() {
	river.AddWorker(s.Queue.Workers, river.WorkFunc(s.fanOut))
	river.AddWorker(s.Queue.Workers, river.WorkFunc(s.deliver))
}

func newFanOutJob(kind api.AlertKind, alertIDs []int64) river.InsertManyParams {
	options := &river.InsertOpts{Queue: river.QueueDefault}
	if kind == api.AlertKindSatelliteHotspots {
		options.Queue = jobs.BulkQueue
	}
	return river.InsertManyParams{Args: fanOutArguments{AlertIDs: alertIDs}, InsertOpts: options}
}

func (s *Service) fanOut(ctx context.Context, job *river.Job[fanOutArguments]) error {
	var deliveries []river.InsertManyParams
	for _, alertID := range job.Args.AlertIDs {
		_, devices, err := s.findDevices(ctx, alertID)
		if err != nil {
			return err
		}
		for _, recipient := range devices {
			deliveries = append(deliveries, river.InsertManyParams{
				Args: deliveryArguments{AlertID: alertID, SessionID: recipient.SessionID},
				// Uniqueness keeps a repeated fan-out from pushing twice.
				InsertOpts: &river.InsertOpts{Queue: job.Queue, MaxAttempts: maxDeliveryAttempts, UniqueOpts: river.UniqueOpts{ByArgs: true}},
			})
		}
	}
	if len(deliveries) == 0 {
		return nil
	}
	return s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error { return s.Queue.Enqueue(tx, deliveries...) })
}

func (s *Service) deliver(ctx context.Context, job *river.Job[deliveryArguments]) error {
	// Looking the device up again makes a sign-out or a deactivation end its retries too.
	alert, devices, err := s.findDevices(ctx, job.Args.AlertID, "sessions.id = ?", job.Args.SessionID)
	if err != nil || len(devices) == 0 {
		return err
	}
	recipient := devices[0]
	sendErr := s.Senders[recipient.PushPlatform].Send(ctx, recipient.PushToken, buildPayload(alert, recipient.PushLocale))
	if errors.Is(sendErr, push.ErrInvalidToken) {
		return s.DB.WithContext(ctx).Exec("UPDATE sessions SET push_token = NULL WHERE push_token = ?", recipient.PushToken).Error
	}
	if err := s.recordGatewayResult(ctx, recipient.PushPlatform, sendErr); err != nil {
		return errors.Join(sendErr, err)
	}
	if retry, ok := errors.AsType[*push.RetryLaterError](sendErr); ok {
		return river.JobSnooze(retry.Delay)
	}
	if rejection, ok := errors.AsType[*push.RejectedError](sendErr); ok {
		return river.JobCancel(rejection)
	}
	return sendErr
}

// findDevices returns an alert and the devices that should receive it now. An old alert has none.
func (s *Service) findDevices(ctx context.Context, alertID int64, conditions ...any) (_ api.Alert, devices []device, err error) {
	db := s.DB.WithContext(ctx)
	var alert storedAlert
	err = db.Table("alerts").Select(alertColumns+", audience, actor_id").Where("alerts.id = ?", alertID).Find(&alert).Error
	if err != nil || time.Since(alert.CreatedAt) > push.MessageLifetime {
		return alert.Alert, nil, err
	}
	err = db.Table("sessions").Select("sessions.id AS session_id, push_token, push_platform, push_locale").
		Joins("JOIN users ON users.id = user_id").Scopes(alert.Audience.filterMembers).
		Where("active AND user_id IS DISTINCT FROM ?", alert.ActorID).
		Where("push_token IS NOT NULL AND expires_at > now() AND push_platform IN ?", slices.Collect(maps.Keys(s.Senders))).
		Find(&devices, conditions...).Error
	return alert.Alert, devices, err
}
