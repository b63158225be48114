// Package testclient calls the HTTP API from tests and tools.
package testclient

import (
	"bytes"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"maps"
	"mime/multipart"
	"net/http"

	"github.com/google/uuid"
)

// Client sends requests as one user, or anonymously if Token is empty.
type Client struct {
	HTTP    *http.Client
	BaseURL string
	Token   string
	Header  http.Header
}

// RawBody is a request body that is sent unchanged.
type RawBody struct {
	ContentType string
	Content     io.Reader
}

// Response is a completely read response.
type Response struct {
	Status int
	Header http.Header
	Body   []byte
}

// WithHeader returns a client that also sends one header.
func (c Client) WithHeader(name, value string) Client {
	c.Header = http.Header{name: {value}}
	return c
}

// Send makes one request. The body is nil, a RawBody, or a value to encode as JSON.
func (c Client) Send(ctx context.Context, method, path string, body any) (Response, error) {
	raw, isRaw := body.(RawBody)
	if body != nil && !isRaw {
		encoded, err := json.Marshal(body)
		if err != nil {
			return Response{}, err
		}
		raw = RawBody{ContentType: "application/json", Content: bytes.NewReader(encoded)}
	}
	request, err := http.NewRequestWithContext(ctx, method, c.BaseURL+path, raw.Content)
	if err != nil {
		return Response{}, err
	}
	maps.Copy(request.Header, c.Header)
	if body != nil {
		request.Header.Set("Content-Type", raw.ContentType)
	}
	if c.Token != "" {
		request.Header.Set("Authorization", "Bearer "+c.Token)
	}
	response, err := c.HTTP.Do(request)
	if err != nil {
		return Response{}, err
	}
	defer response.Body.Close()
	content, err := io.ReadAll(response.Body)
	return Response{Status: response.StatusCode, Header: response.Header, Body: content}, err
}

// Call is Send for a request that must succeed. It decodes the response into result unless that is nil.
func (c Client) Call(ctx context.Context, method, path string, body, result any) (Response, error) {
	response, err := c.Send(ctx, method, path, body)
	if err == nil && response.Status >= http.StatusBadRequest {
		err = fmt.Errorf("%s %s answered %d: %s", method, path, response.Status, response.Body)
	}
	if err != nil || result == nil {
		return response, err
	}
	return response, json.Unmarshal(response.Body, result)
}

// NewFileBody returns the body of a file import.
func NewFileBody(content string) RawBody {
	return RawBody{ContentType: "application/octet-stream", Content: bytes.NewBufferString(content)}
}

// NewUploadBody returns the multipart body of an attachment, with the file before the fields.
func NewUploadBody(content []byte, fields map[string]string) (RawBody, error) {
	encoded := bytes.NewBuffer(make([]byte, 0, len(content)+4096))
	form := multipart.NewWriter(encoded)
	part, err := form.CreateFormFile("file", "attachment")
	if err != nil {
		return RawBody{}, err
	}
	_, err = part.Write(content)
	for name, value := range fields {
		err = errors.Join(err, form.WriteField(name, value))
	}
	return RawBody{ContentType: form.FormDataContentType(), Content: encoded}, errors.Join(err, form.Close())
}

// ReportPath returns the path of a report.
func ReportPath(id uuid.UUID) string { return "/reports/" + id.String() }

// AttachmentPath returns the path of an attachment.
func AttachmentPath(reportID, id uuid.UUID) string {
	return ReportPath(reportID) + "/attachments/" + id.String()
}
