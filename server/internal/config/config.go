// Package config reads the server's settings from the environment.
package config

import (
	"fmt"
	"log/slog"
	"net/url"
	"strings"
	"time"
	_ "time/tzdata" // TIME_ZONE must resolve on hosts without a zone database.

	"github.com/caarlos0/env/v11"
)

// Config holds every setting. docs/configuration.md describes them.
type Config struct {
	DatabaseURL            string        `env:"DATABASE_URL,notEmpty"`
	DatabaseMaxConnections int           `env:"DATABASE_MAX_CONNECTIONS" envDefault:"16"`
	MediaDirectory         string        `env:"MEDIA_DIRECTORY"`
	ListenAddress          string        `env:"LISTEN_ADDRESS" envDefault:"127.0.0.1:8080"`
	MetricsAddress         string        `env:"METRICS_ADDRESS"`
	DashboardDirectory     string        `env:"DASHBOARD_DIRECTORY"`
	DepartmentName         string        `env:"DEPARTMENT_NAME" envDefault:"Odisha Forest Department"`
	TimeZone               time.Location `env:"TIME_ZONE" envDefault:"Asia/Kolkata"`
	TrustedProxies         []string      `env:"TRUSTED_PROXIES"`
	AllowedOrigins         []string      `env:"ALLOWED_ORIGINS"`
	ClientIdleTimeout      time.Duration `env:"CLIENT_IDLE_TIMEOUT" envDefault:"75s"`
	LogLevel               slog.Level    `env:"LOG_LEVEL" envDefault:"info"`

	HotspotURLsA        URLList       `env:"HOTSPOT_URLS_A"`
	HotspotURLsB        URLList       `env:"HOTSPOT_URLS_B"`
	SensorLabelA        string        `env:"SENSOR_LABEL_A" envDefault:"MODIS"`
	SensorLabelB        string        `env:"SENSOR_LABEL_B" envDefault:"VIIRS"`
	HotspotPollInterval time.Duration `env:"HOTSPOT_POLL_INTERVAL" envDefault:"10m"`
	WindURL             string        `env:"WIND_URL"`

	FCM  FCM  `envPrefix:"FCM_"`
	APNs APNs `envPrefix:"APNS_"`
}

// FCM holds the settings for Android pushes. An empty CredentialsFile disables them.
type FCM struct {
	CredentialsFile string `env:"CREDENTIALS_FILE"`
	URL             string `env:"URL" envDefault:"https://fcm.googleapis.com"`
}

// APNs holds the settings for iOS pushes. An empty KeyFile disables them.
type APNs struct {
	KeyFile string `env:"KEY_FILE"`
	KeyID   string `env:"KEY_ID"`
	TeamID  string `env:"TEAM_ID"`
	Topic   string `env:"TOPIC"`
	URL     string `env:"URL" envDefault:"https://api.push.apple.com"`
}

// URLList is separated by whitespace, because FIRMS URLs contain commas.
type URLList []string

// UnmarshalText names a malformed URL by its index, because its text may hold an API key.
func (list *URLList) UnmarshalText(text []byte) error {
	*list = strings.Fields(string(text))
	for index, rawURL := range *list {
		parsed, err := url.Parse(rawURL)
		if err != nil || parsed.Host == "" || (parsed.Scheme != "http" && parsed.Scheme != "https") {
			return fmt.Errorf("entry %d is not an http or https URL", index+1)
		}
	}
	return nil
}

// Load parses environment, a map of variable names to values.
func Load(environment map[string]string) (*Config, error) {
	settings, err := env.ParseAsWithOptions[Config](env.Options{Environment: environment})
	switch {
	case err != nil:
		return nil, err
	case settings.DatabaseMaxConnections < 4:
		return nil, fmt.Errorf("DATABASE_MAX_CONNECTIONS %d is below the minimum 4", settings.DatabaseMaxConnections)
	case settings.HotspotPollInterval < time.Second:
		return nil, fmt.Errorf("HOTSPOT_POLL_INTERVAL %s is below the minimum 1s", settings.HotspotPollInterval)
	case settings.ClientIdleTimeout <= 0:
		return nil, fmt.Errorf("CLIENT_IDLE_TIMEOUT %s is not positive", settings.ClientIdleTimeout)
	}
	return &settings, nil
}
