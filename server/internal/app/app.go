// Package app wires the server together by hand, for cmd/machan and for the tests alike.
package app

import (
	"context"
	"errors"
	"log/slog"
	"net/http"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"

	"machan/server/internal/alerts"
	"machan/server/internal/api"
	"machan/server/internal/audit"
	"machan/server/internal/auth"
	"machan/server/internal/config"
	"machan/server/internal/contract"
	"machan/server/internal/database"
	"machan/server/internal/divisions"
	"machan/server/internal/exports"
	"machan/server/internal/hotspots"
	"machan/server/internal/httpapi"
	"machan/server/internal/jobs"
	"machan/server/internal/media"
	"machan/server/internal/passwords"
	"machan/server/internal/push"
	"machan/server/internal/reports"
	"machan/server/internal/statistics"
	"machan/server/internal/userimports"
	"machan/server/internal/users"
	"machan/server/internal/wind"
)

const pushRequestTimeout = 10 * time.Second

// App holds every service. Its owner must call Close.
type App struct {
	httpapi.Server
	queue         *jobs.Queue
	listenerPool  *pgxpool.Pool
	closeDatabase func() error
}

// New connects to a migrated database and builds the services. It starts nothing.
func New(ctx context.Context, settings *config.Config, apiContract *contract.Contract, logger *slog.Logger) (*App, error) {
	senders, err := newSenders(settings)
	if err != nil {
		return nil, err
	}
	app := &App{Server: httpapi.Server{Settings: settings, Contract: apiContract, Logger: logger}}
	if app.DB, app.closeDatabase, err = database.Open(ctx, settings.DatabaseURL, settings.DatabaseMaxConnections); err != nil {
		return nil, err
	}
	if app.listenerPool, err = pgxpool.New(ctx, settings.DatabaseURL); err != nil {
		return nil, errors.Join(err, app.closeDatabase())
	}
	app.queue, err = jobs.NewQueue(app.DB, app.listenerPool, logger)
	if err := errors.Join(err, database.CheckMigrated(ctx, app.DB)); err != nil {
		return nil, errors.Join(err, app.Close())
	}
	app.buildServices(senders)
	app.registerJobs()
	return app, nil
}

// Close releases the database connections.
func (a *App) Close() error {
	a.listenerPool.Close()
	return a.closeDatabase()
}

func (a *App) buildServices(senders map[api.PushPlatform]push.Sender) {
	settings, timeZone, hasher := a.Settings, &a.Settings.TimeZone, passwords.NewHasher()

	a.Media = media.NewStore(settings.MediaDirectory)
	a.Wind = wind.NewClient(settings.WindURL, a.Logger)
	a.Audit = &audit.Service{DB: a.DB}
	a.Divisions = &divisions.Service{DB: a.DB, Contract: a.Contract}
	a.Users = &users.Service{DB: a.DB, Contract: a.Contract, Hasher: hasher}
	a.UserImports = &userimports.Service{DB: a.DB, Queue: a.queue, Users: a.Users, Divisions: a.Divisions}
	a.Auth = &auth.Service{DB: a.DB, Hasher: hasher}
	a.Alerts = &alerts.Service{DB: a.DB, Queue: a.queue, Hub: alerts.NewHub(), Senders: senders}
	a.Hotspots = &hotspots.Service{
		DB: a.DB, Queue: a.queue, Alerts: a.Alerts, Logger: a.Logger, PollInterval: settings.HotspotPollInterval, TimeZone: timeZone,
		Sensors: []hotspots.SensorSettings{
			{Sensor: api.SensorA, Label: settings.SensorLabelA, URLs: settings.HotspotURLsA},
			{Sensor: api.SensorB, Label: settings.SensorLabelB, URLs: settings.HotspotURLsB},
		},
	}
	a.Reports = &reports.Service{DB: a.DB, Contract: a.Contract, Alerts: a.Alerts, Media: a.Media, TimeZone: timeZone}
	a.Statistics = &statistics.Service{DB: a.DB, TimeZone: timeZone}
	a.Exports = exports.NewService(a.DB, timeZone)
}

func newSenders(settings *config.Config) (senders map[api.PushPlatform]push.Sender, err error) {
	senders = map[api.PushPlatform]push.Sender{}
	client := &http.Client{Timeout: pushRequestTimeout}
	if settings.FCM.CredentialsFile != "" {
		if senders[api.PushPlatformAndroid], err = push.NewFCM(settings.FCM, client); err != nil {
			return nil, err
		}
	}
	if settings.APNs.KeyFile != "" {
		if senders[api.PushPlatformIOS], err = push.NewAPNs(settings.APNs, client); err != nil {
			return nil, err
		}
	}
	return senders, nil
}
