// Package upstream sends requests to external services without leaking their URLs.
package upstream

import (
	"context"
	"errors"
	"io"
	"maps"
	"net/http"
	"net/url"
)

// Send performs one request. Unlike net/http's errors, its errors omit the URL, which may hold an
// API key or a device token.
func Send(ctx context.Context, client *http.Client, method, rawURL string, header http.Header, body io.Reader) (*http.Response, error) {
	request, err := http.NewRequestWithContext(ctx, method, rawURL, body)
	if err != nil {
		return nil, removeURL(err)
	}
	maps.Copy(request.Header, header)
	response, err := client.Do(request)
	return response, removeURL(err)
}

func removeURL(err error) error {
	if urlError, ok := errors.AsType[*url.Error](err); ok {
		return urlError.Err
	}
	return err
}
