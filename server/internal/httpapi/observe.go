package httpapi

import (
	"log/slog"
	"strconv"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/promauto"
)

// observeRequests logs and measures by route pattern. Paths, queries, headers and bodies stay out,
// because they hold tokens, passwords and positions.
func (s *Server) observeRequests(registry prometheus.Registerer) gin.HandlerFunc {
	durations := promauto.With(registry).NewHistogramVec(prometheus.HistogramOpts{
		Name: "machan_http_request_duration_seconds",
		Help: "Duration of HTTP requests.",
	}, []string{"route", "status"})

	return func(c *gin.Context) {
		startedAt := time.Now()
		c.Next()
		duration := time.Since(startedAt)

		route := "unmatched"
		if c.FullPath() != "" {
			route = c.Request.Method + " " + c.FullPath()
		}
		durations.WithLabelValues(route, strconv.Itoa(c.Writer.Status())).Observe(duration.Seconds())
		attributes := []slog.Attr{
			slog.String("route", route), slog.Int("status", c.Writer.Status()),
			slog.Int64("durationMs", duration.Milliseconds()), slog.String("clientAddress", c.ClientIP()),
		}
		if session := getSession(c); session.SessionID != 0 {
			attributes = append(attributes, slog.String("userId", session.ID.String()))
		}
		s.Logger.LogAttrs(c.Request.Context(), slog.LevelInfo, "request", attributes...)
	}
}
