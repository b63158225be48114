package httpapi

import (
	"fmt"
	"io/fs"
	"net/http"
	"os"
	"path"
	"strings"

	"github.com/gin-gonic/gin"

	"machan/server/internal/api"
	"machan/server/internal/apperror"
)

const (
	dashboardPath  = "/dashboard/"
	dashboardIndex = "index.html"
	// Inline styles are allowed because the component library sets its theme through them.
	dashboardPolicy = "default-src 'self'; script-src 'self'; style-src 'self' 'unsafe-inline'; img-src 'self' data: blob:; " +
		"object-src 'none'; base-uri 'none'; form-action 'self'; frame-ancestors 'none'"
)

func (s *Server) mountDashboard(engine *gin.Engine) error {
	if s.Settings.DashboardDirectory == "" {
		return nil
	}
	files := os.DirFS(s.Settings.DashboardDirectory)
	if _, err := fs.Stat(files, dashboardIndex); err != nil {
		return fmt.Errorf("DASHBOARD_DIRECTORY %s holds no dashboard build: %w", s.Settings.DashboardDirectory, err)
	}
	engine.GET("/", func(c *gin.Context) { c.Redirect(http.StatusFound, dashboardPath) })
	engine.Match([]string{http.MethodGet, http.MethodHead}, dashboardPath+"*file", func(c *gin.Context) { s.serveDashboard(c, files) })
	return nil
}

func (s *Server) serveDashboard(c *gin.Context, files fs.FS) {
	name := strings.TrimPrefix(c.Param("file"), "/")
	if info, err := fs.Stat(files, name); err != nil || info.IsDir() {
		if path.Ext(name) != "" {
			s.writeError(c, apperror.New(api.ErrorCodeNotFound, "no such dashboard file"))
			return
		}
		// Any other path is a page, which the dashboard routes in the browser.
		name = dashboardIndex
	}
	c.Header("Content-Security-Policy", dashboardPolicy)
	c.Header("Referrer-Policy", "no-referrer")
	if strings.HasPrefix(name, "assets/") {
		// These names contain a hash of the content.
		c.Header("Cache-Control", "public, max-age=31536000, immutable")
	}
	http.ServeFileFS(c.Writer, c.Request, files, name)
}
