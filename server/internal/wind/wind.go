// Package wind reads the current wind from the department's Open-Meteo instance.
package wind

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"log/slog"
	"net/http"
	"strings"
	"time"

	"github.com/hashicorp/golang-lru/v2/expirable"

	"machan/server/internal/api"
	"machan/server/internal/apperror"
	"machan/server/internal/upstream"
)

const (
	cacheSize      = 4096
	cacheLifetime  = 10 * time.Minute
	requestTimeout = 4 * time.Second
	maxReplyBytes  = 64 << 10
)

// Client caches readings.
type Client struct {
	baseURL string
	logger  *slog.Logger
	cache   *expirable.LRU[string, api.Wind]
}

// NewClient returns a client for baseURL. With an empty baseURL no reading is available.
func NewClient(baseURL string, logger *slog.Logger) *Client {
	return &Client{
		baseURL: strings.TrimSuffix(baseURL, "/"),
		logger:  logger,
		cache:   expirable.NewLRU[string, api.Wind](cacheSize, nil, cacheLifetime),
	}
}

// GetReading returns the wind at a position, rounded to 0.1 degrees like the weather model's grid.
func (c *Client) GetReading(ctx context.Context, lat, lng float64) (api.Wind, error) {
	if c.baseURL == "" {
		return api.Wind{}, apperror.New(api.ErrorCodeWindUnavailable, "no wind source is configured")
	}
	position := fmt.Sprintf("latitude=%.1f&longitude=%.1f", lat, lng)
	if reading, ok := c.cache.Get(position); ok {
		return reading, nil
	}
	reading, err := c.fetchReading(ctx, position)
	if err != nil {
		c.logger.WarnContext(ctx, "wind source failed", "error", err)
		return reading, apperror.New(api.ErrorCodeWindUnavailable, "the wind source gave no reading")
	}
	c.cache.Add(position, reading)
	return reading, nil
}

func (c *Client) fetchReading(ctx context.Context, position string) (api.Wind, error) {
	ctx, cancel := context.WithTimeout(ctx, requestTimeout)
	defer cancel()
	url := c.baseURL + "/v1/forecast?" + position + "&current=wind_speed_10m,wind_direction_10m&wind_speed_unit=ms"
	response, err := upstream.Send(ctx, http.DefaultClient, http.MethodGet, url, nil, nil)
	if err != nil {
		return api.Wind{}, err
	}
	defer response.Body.Close()
	if response.StatusCode != http.StatusOK {
		return api.Wind{}, fmt.Errorf("HTTP status %d", response.StatusCode)
	}
	var body struct {
		Current struct {
			Speed     *float64 `json:"wind_speed_10m"`
			Direction *float64 `json:"wind_direction_10m"`
		} `json:"current"`
	}
	if err := json.NewDecoder(io.LimitReader(response.Body, maxReplyBytes)).Decode(&body); err != nil {
		return api.Wind{}, err
	}
	if body.Current.Speed == nil || body.Current.Direction == nil {
		return api.Wind{}, errors.New("wind_speed_10m or wind_direction_10m is null")
	}
	return api.Wind{WindSpeedMs: *body.Current.Speed, WindDirDeg: *body.Current.Direction}, nil
}
