package alerts

import (
	"context"
	"log/slog"
	"sync"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/jackc/pgxlisten"
)

const (
	notificationChannel = "machan_alerts"
	reconnectDelay      = 500 * time.Millisecond
)

type subscriber chan struct{}

// Hub wakes this replica's waiting inbox requests when any replica commits an alert.
type Hub struct {
	stopped     chan struct{}
	mutex       sync.Mutex
	subscribers map[Audience]map[subscriber]bool
}

// NewHub returns a Hub that is not yet listening.
func NewHub() *Hub {
	return &Hub{stopped: make(chan struct{}), subscribers: map[Audience]map[subscriber]bool{}}
}

// Run listens on its own connection until ctx ends, and then releases every waiting request.
func (h *Hub) Run(ctx context.Context, databaseURL string, logger *slog.Logger) error {
	defer close(h.stopped)
	listener := pgxlisten.Listener{
		Connect:        func(ctx context.Context) (*pgx.Conn, error) { return pgx.Connect(ctx, databaseURL) },
		ReconnectDelay: reconnectDelay,
		LogError: func(ctx context.Context, err error) {
			if ctx.Err() == nil {
				logger.WarnContext(ctx, "alert listener is reconnecting", "error", err)
			}
		},
	}
	listener.Handle(notificationChannel, h)
	if err := listener.Listen(ctx); ctx.Err() == nil {
		return err
	}
	return nil
}

// HandleNotification implements pgxlisten.Handler.
func (h *Hub) HandleNotification(_ context.Context, notification *pgconn.Notification, _ *pgx.Conn) error {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	signalAll(h.subscribers[Audience(notification.Payload)])
	return nil
}

// HandleBacklog implements pgxlisten.BacklogHandler. Notifications are lost while the connection
// is down, so everyone checks again once it is up.
func (h *Hub) HandleBacklog(context.Context, string, *pgx.Conn) error {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	for _, subscribers := range h.subscribers {
		signalAll(subscribers)
	}
	return nil
}

func signalAll(subscribers map[subscriber]bool) {
	for signals := range subscribers {
		select {
		case signals <- struct{}{}:
		default: // A signal is already pending.
		}
	}
}

func (h *Hub) subscribe(audiences []Audience) (signals subscriber, unsubscribe func()) {
	signals = make(subscriber, 1)
	h.mutex.Lock()
	defer h.mutex.Unlock()
	for _, audience := range audiences {
		if h.subscribers[audience] == nil {
			h.subscribers[audience] = map[subscriber]bool{}
		}
		h.subscribers[audience][signals] = true
	}
	return signals, func() {
		h.mutex.Lock()
		defer h.mutex.Unlock()
		for _, audience := range audiences {
			delete(h.subscribers[audience], signals)
			if len(h.subscribers[audience]) == 0 {
				delete(h.subscribers, audience)
			}
		}
	}
}
