// Package httpapi serves openapi.yaml. Handlers only translate between HTTP and the feature packages.
package httpapi

import (
	"fmt"
	"log/slog"
	"net/http"
	"time"

	"github.com/gin-contrib/cors"
	"github.com/gin-gonic/gin"
	"github.com/klauspost/compress/gzhttp"
	"github.com/prometheus/client_golang/prometheus"
	"gorm.io/gorm"

	"machan/server/internal/alerts"
	"machan/server/internal/api"
	"machan/server/internal/apperror"
	"machan/server/internal/audit"
	"machan/server/internal/auth"
	"machan/server/internal/config"
	"machan/server/internal/contract"
	"machan/server/internal/divisions"
	"machan/server/internal/exports"
	"machan/server/internal/hotspots"
	"machan/server/internal/media"
	"machan/server/internal/reports"
	"machan/server/internal/statistics"
	"machan/server/internal/userimports"
	"machan/server/internal/users"
	"machan/server/internal/wind"
)

// Server implements api.StrictServerInterface.
type Server struct {
	Settings *config.Config
	Logger   *slog.Logger
	Contract *contract.Contract
	DB       *gorm.DB
	Media    *media.Store

	Alerts      *alerts.Service
	Audit       *audit.Service
	Auth        *auth.Service
	Divisions   *divisions.Service
	Exports     *exports.Service
	Hotspots    *hotspots.Service
	Reports     *reports.Service
	Statistics  *statistics.Service
	UserImports *userimports.Service
	Users       *users.Service
	Wind        *wind.Client
}

// NewHandler returns the API and the dashboard, and adds the request metrics to registry.
func (s *Server) NewHandler(registry prometheus.Registerer) (http.Handler, error) {
	engine := gin.New()
	// Without this, a handler's context does not end when its client leaves.
	engine.ContextWithFallback = true
	engine.RemoteIPHeaders = []string{"X-Forwarded-For"}
	if err := engine.SetTrustedProxies(s.Settings.TrustedProxies); err != nil {
		return nil, fmt.Errorf("parse TRUSTED_PROXIES: %w", err)
	}
	engine.Use(s.observeRequests(registry), s.recoverPanic, setSecurityHeaders)
	if err := s.enableCORS(engine); err != nil {
		return nil, err
	}
	if err := s.mountDashboard(engine); err != nil {
		return nil, err
	}
	engine.NoRoute(func(c *gin.Context) { s.writeError(c, apperror.New(api.ErrorCodeNotFound, "no such route")) })

	handlers := api.NewStrictHandlerWithOptions(s, []api.StrictMiddlewareFunc{copyContext}, api.StrictGinServerOptions{
		RequestErrorHandlerFunc:  s.writeBindingError,
		HandlerErrorFunc:         s.writeError,
		ResponseErrorHandlerFunc: s.writeError,
	})
	api.RegisterHandlersWithOptions(engine.Group("", s.guardOperation), handlers, api.GinServerOptions{
		ErrorHandler: func(c *gin.Context, err error, _ int) { s.writeBindingError(c, err) },
	})
	compress, err := gzhttp.NewWrapper(gzhttp.EnableZstd(false))
	if err != nil {
		return nil, err
	}
	return limitIdleTime(compress(engine), s.Settings.ClientIdleTimeout), nil
}

// copyContext protects handlers from Gin's pooling: database/sql may read a context after the
// request has ended and Gin has reused it.
func copyContext(handler api.StrictHandlerFunc, _ string) api.StrictHandlerFunc {
	return func(c *gin.Context, request any) (any, error) { return handler(c.Copy(), request) }
}

func (s *Server) enableCORS(engine *gin.Engine) error {
	if len(s.Settings.AllowedOrigins) == 0 {
		return nil
	}
	settings := cors.Config{
		AllowOrigins:  s.Settings.AllowedOrigins,
		AllowMethods:  []string{http.MethodGet, http.MethodPost, http.MethodPut, http.MethodPatch, http.MethodDelete},
		AllowHeaders:  []string{"Authorization", "Content-Type", "X-Device-Time", "If-None-Match"},
		ExposeHeaders: []string{"ETag", "Retry-After", "Content-Disposition"},
		MaxAge:        time.Hour,
	}
	if err := settings.Validate(); err != nil {
		return fmt.Errorf("parse ALLOWED_ORIGINS: %w", err)
	}
	engine.Use(cors.New(settings))
	return nil
}

func setSecurityHeaders(c *gin.Context) {
	c.Header("X-Content-Type-Options", "nosniff")
	c.Header("Content-Security-Policy", "default-src 'none'")
	// Office computers are shared, so no report or photo may stay in a browser's cache.
	c.Header("Cache-Control", "no-store")
}
