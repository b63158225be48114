package hotspots

import (
	"context"
	"crypto/sha256"
	"fmt"
	"net/url"
	"regexp"
	"slices"
	"strings"
	"time"

	"machan/server/internal/api"
)

const (
	// A source is stale after this many poll intervals without success, but not before minStaleAge.
	stalePollCount = 3
	minStaleAge    = 30 * time.Minute
)

// productPattern finds the FIRMS product in a URL path. No other part of the path is safe to show.
var productPattern = regexp.MustCompile(`\w*(MODIS|VIIRS)_\w+`)

// source is one configured URL and its stored state.
type source struct {
	URLHash       string `gorm:"primaryKey"`
	ETag          string `gorm:"column:etag"`
	LastModified  string
	LastAttemptAt *time.Time
	LastSuccessAt *time.Time
	LastError     *string

	settings SensorSettings
	url      string
}

func (*source) TableName() string { return "hotspot_sources" }

func (current *source) getName() string {
	parsed, err := url.Parse(current.url)
	if err != nil {
		return ""
	}
	return strings.TrimSpace(parsed.Host + " " + productPattern.FindString(parsed.Path))
}

func (s *Service) listSources(ctx context.Context) (sources []source, err error) {
	var stored []source
	if err := s.DB.WithContext(ctx).Find(&stored).Error; err != nil {
		return nil, err
	}
	for _, settings := range s.Sensors {
		for _, sourceURL := range settings.URLs {
			current := source{URLHash: fmt.Sprintf("%x", sha256.Sum256([]byte(sourceURL)))}
			isSameURL := func(other source) bool { return other.URLHash == current.URLHash }
			if index := slices.IndexFunc(stored, isSameURL); index >= 0 {
				current = stored[index]
			}
			current.settings, current.url = settings, sourceURL
			if !slices.ContainsFunc(sources, isSameURL) {
				sources = append(sources, current)
			}
		}
	}
	return sources, nil
}

// ListSourceHealth returns an entry per URL, and one for each sensor that has no URL.
func (s *Service) ListSourceHealth(ctx context.Context) (entries []api.SourceHealth, err error) {
	sources, err := s.listSources(ctx)
	for _, current := range sources {
		state := api.SourceStateStale
		if current.LastSuccessAt != nil && time.Since(*current.LastSuccessAt) < max(stalePollCount*s.PollInterval, minStaleAge) {
			state = api.SourceStateFresh
		}
		entries = append(entries, api.SourceHealth{
			Sensor: current.settings.Sensor, Label: current.settings.Label, Name: current.getName(), State: state,
			LastAttemptAt: current.LastAttemptAt, LastSuccessAt: current.LastSuccessAt, LastError: current.LastError,
		})
	}
	for _, settings := range s.Sensors {
		if len(settings.URLs) == 0 {
			entries = append(entries, api.SourceHealth{Sensor: settings.Sensor, Label: settings.Label, State: api.SourceStateNotConfigured})
		}
	}
	return entries, err
}

// listSensorStatuses judges each sensor by its least recent source: one missing satellite already
// means missing fires.
func (s *Service) listSensorStatuses(ctx context.Context) (statuses []api.SensorStatus, err error) {
	entries, err := s.ListSourceHealth(ctx)
	for _, settings := range s.Sensors {
		status := api.SensorStatus{Sensor: settings.Sensor, Label: settings.Label, State: api.SourceStateNotConfigured}
		for _, entry := range entries {
			isFirst := status.State == api.SourceStateNotConfigured
			if entry.Sensor == settings.Sensor && (isFirst || isEarlier(entry.LastSuccessAt, status.LastSuccessAt)) {
				status.State, status.LastSuccessAt = entry.State, entry.LastSuccessAt
			}
		}
		statuses = append(statuses, status)
	}
	return statuses, err
}

// isEarlier treats nil as earlier than any time.
func isEarlier(first, second *time.Time) bool {
	return second != nil && (first == nil || first.Before(*second))
}
