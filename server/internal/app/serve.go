package app

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"net/http/pprof"
	"time"

	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/collectors"
	"github.com/prometheus/client_golang/prometheus/promhttp"
	"golang.org/x/sync/errgroup"
)

const (
	shutdownTimeout = 20 * time.Second
	maxHeaderBytes  = 16 << 10
	// keepAliveTimeout outlasts a reverse proxy's, so the proxy never reuses a closing connection.
	keepAliveTimeout = 5 * time.Minute
)

// Serve answers requests on listener until ctx ends, and then lets those in progress finish.
func (a *App) Serve(ctx context.Context, listener net.Listener) error {
	if err := a.Media.Prepare(); err != nil {
		return err
	}
	pool, err := a.DB.DB()
	if err != nil {
		return err
	}
	registry := prometheus.NewRegistry()
	registry.MustRegister(
		collectors.NewGoCollector(),
		collectors.NewProcessCollector(collectors.ProcessCollectorOpts{}),
		collectors.NewDBStatsCollector(pool, "machan"),
	)
	handler, err := a.NewHandler(registry)
	if err != nil {
		return err
	}

	group, ctx := errgroup.WithContext(ctx)
	if a.Settings.MetricsAddress != "" {
		metricsListener, err := new(net.ListenConfig).Listen(ctx, "tcp", a.Settings.MetricsAddress)
		if err != nil {
			return fmt.Errorf("listen on METRICS_ADDRESS: %w", err)
		}
		group.Go(func() error { return a.serveHTTP(ctx, "metrics", metricsListener, newMetricsHandler(registry)) })
	}
	group.Go(func() error { return a.Alerts.Hub.Run(ctx, a.Settings.DatabaseURL, a.Logger) })
	group.Go(func() error { return a.serveHTTP(ctx, "api", listener, handler) })
	return group.Wait()
}

func newMetricsHandler(registry *prometheus.Registry) http.Handler {
	router := http.NewServeMux()
	router.Handle("GET /metrics", promhttp.HandlerFor(registry, promhttp.HandlerOpts{}))
	router.HandleFunc("GET /debug/pprof/", pprof.Index)
	router.HandleFunc("GET /debug/pprof/profile", pprof.Profile)
	return router
}

func (a *App) serveHTTP(ctx context.Context, serviceName string, listener net.Listener, handler http.Handler) error {
	server := &http.Server{
		Handler:           handler,
		ReadHeaderTimeout: a.Settings.ClientIdleTimeout,
		IdleTimeout:       keepAliveTimeout,
		MaxHeaderBytes:    maxHeaderBytes,
		ErrorLog:          slog.NewLogLogger(a.Logger.Handler(), slog.LevelWarn),
	}
	a.Logger.InfoContext(ctx, "listening", "service", serviceName, "address", listener.Addr().String())
	failed := make(chan error, 1)
	go func() { failed <- server.Serve(listener) }()
	select {
	case err := <-failed:
		return err
	case <-ctx.Done():
	}

	shutdownCtx, cancel := context.WithTimeout(context.WithoutCancel(ctx), shutdownTimeout)
	defer cancel()
	if err := server.Shutdown(shutdownCtx); !errors.Is(err, context.DeadlineExceeded) {
		return err
	}
	// What remains is slow uploads, which their phones send again.
	return server.Close()
}
