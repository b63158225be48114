package apitest

import (
	"encoding/json"
	"maps"
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"machan/server/internal/api"
	"machan/server/internal/testclient"
)

type object = map[string]any

// account is a user with a session.
type account struct {
	api.User
	password string
	t        *testing.T
	client   testclient.Client
}

type response struct {
	testclient.Response
	t *testing.T
}

// send also checks the response against openapi.yaml, so every test is a contract test.
func (a account) send(method, path string, body any) response {
	a.t.Helper()
	received, err := a.client.Send(a.t.Context(), method, path, body)
	assert.NoError(a.t, err)

	request := httptest.NewRequestWithContext(a.t.Context(), method, path, nil)
	if route, _, err := contractRouter.FindRoute(request); err == nil {
		input := &openapi3filter.ResponseValidationInput{
			RequestValidationInput: &openapi3filter.RequestValidationInput{Request: request, Route: route},
			Status:                 received.Status,
			Header:                 received.Header,
			Options:                &openapi3filter.Options{ExcludeResponseBody: !strings.HasPrefix(received.Header.Get("Content-Type"), "application/json")},
		}
		assert.NoError(a.t, openapi3filter.ValidateResponse(a.t.Context(), input.SetBodyBytes(received.Body)), "%s %s", method, path)
	}
	return response{Response: received, t: a.t}
}

func (a account) get(path string) response             { return a.send(http.MethodGet, path, nil) }
func (a account) put(path string, body any) response   { return a.send(http.MethodPut, path, body) }
func (a account) post(path string, body any) response  { return a.send(http.MethodPost, path, body) }
func (a account) patch(path string, body any) response { return a.send(http.MethodPatch, path, body) }

func (a account) withHeader(name, value string) account {
	a.client = a.client.WithHeader(name, value)
	return a
}

func (a account) connectTo(other replica) account {
	a.client.HTTP, a.client.BaseURL = other.anonymous.client.HTTP, other.anonymous.client.BaseURL
	return a
}

func (a account) submit(input any) api.Report {
	a.t.Helper()
	return decode[api.Report](a.put(testclient.ReportPath(uuid.New()), input).requireStatus(http.StatusCreated))
}

func (a account) getReport(id uuid.UUID) api.ReportDetail {
	a.t.Helper()
	return decode[api.ReportDetail](a.get(testclient.ReportPath(id)))
}

func (a account) changeStatus(report api.Report, to api.ReportStatus, comment string) response {
	return a.post(testclient.ReportPath(report.ID)+"/status", api.StatusInput{To: to, Comment: &comment})
}

func (a account) addComment(report api.Report, input api.CommentInput) response {
	return a.post(testclient.ReportPath(report.ID)+"/comments", input)
}

func (a account) updateUser(user account, update object) response {
	return a.patch("/users/"+user.ID.String(), update)
}

func (r response) requireStatus(expected int) response {
	r.t.Helper()
	require.Equal(r.t, expected, r.Status, "%.500s", r.Body)
	return r
}

func (r response) requireSuccess() response {
	r.t.Helper()
	require.Equal(r.t, 2, r.Status/100, "status %d: %.500s", r.Status, r.Body)
	return r
}

func (r response) requireError(expectedStatus int, expectedCode api.ErrorCode) (failure api.Error) {
	r.t.Helper()
	require.NoError(r.t, json.Unmarshal(r.requireStatus(expectedStatus).Body, &failure))
	require.Equal(r.t, expectedCode, failure.Code, failure.Message)
	return failure
}

func (r response) requireInvalidField(expectedField string) {
	r.t.Helper()
	require.Contains(r.t, r.requireError(http.StatusBadRequest, api.ErrorCodeValidationFailed).Fields, expectedField)
}

func decode[Body any](r response) (body Body) {
	r.t.Helper()
	require.NoError(r.t, json.Unmarshal(r.requireSuccess().Body, &body))
	return body
}

// mergeJSON returns value as a JSON object with overrides applied.
func mergeJSON(t *testing.T, value any, overrides object) json.RawMessage {
	t.Helper()
	encoded, err := json.Marshal(value)
	require.NoError(t, err)
	var merged object
	require.NoError(t, json.Unmarshal(encoded, &merged))
	maps.Copy(merged, overrides)
	encoded, err = json.Marshal(merged)
	require.NoError(t, err)
	return encoded
}

func withDetails(t *testing.T, input api.ReportInput, overrides object) api.ReportInput {
	input.Details = mergeJSON(t, input.Details, overrides)
	return input
}
