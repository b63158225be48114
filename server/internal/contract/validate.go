package contract

import (
	"bytes"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"net/http"
	"strconv"
	"strings"
	"unicode/utf8"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"

	"machan/server/internal/api"
	"machan/server/internal/apperror"
)

// ValidateRequest checks parameters and a JSON body, and adds parameter defaults to the query.
// It leaves any other body unread, so uploads stay streamed.
func (c *Contract) ValidateRequest(request *http.Request, operation *Operation, pathParameters map[string]string) error {
	if err := normalizeQuery(request); err != nil {
		return err
	}
	err := openapi3filter.ValidateRequest(request.Context(), &openapi3filter.RequestValidationInput{
		Request:    request,
		PathParams: pathParameters,
		Route:      operation.Route,
		Options:    &openapi3filter.Options{ExcludeRequestBody: true},
	})
	if requestError, ok := errors.AsType[*openapi3filter.RequestError](err); ok && requestError.Parameter != nil {
		return describeViolation(requestError.Parameter.Name, err)
	}
	body := operation.Route.Operation.RequestBody
	if err != nil || body == nil || body.Value.Content["application/json"] == nil {
		return err
	}
	return c.validateJSONBody(request, body.Value.Content["application/json"].Schema.Value)
}

// ValidateProperty checks a value that came from a file or the command line against one property.
func (c *Contract) ValidateProperty(schemaName, propertyName, value string) error {
	if err := checkText(propertyName, value); err != nil {
		return err
	}
	return describeViolation(propertyName, c.schemas[schemaName].Value.Properties[propertyName].Value.VisitJSON(value))
}

// DecodeForm validates text form fields against a schema's properties and stores them in
// destination. Empty and unknown fields count as absent.
func (c *Contract) DecodeForm(schemaName string, fields map[string]string, destination any) error {
	for name, property := range c.schemas[schemaName].Value.Properties {
		if fields[name] == "" {
			continue
		}
		var value any = fields[name]
		if number, err := strconv.ParseFloat(fields[name], 64); err == nil && property.Value.Type.Is(openapi3.TypeNumber) {
			value = number
		}
		if err := errors.Join(property.Value.VisitJSON(value), convertJSON(map[string]any{name: value}, destination)); err != nil {
			return describeViolation(name, err)
		}
	}
	return nil
}

// normalizeQuery treats an empty parameter, as in "?status=", as absent.
func normalizeQuery(request *http.Request) error {
	query := request.URL.Query()
	for name, values := range query {
		text := strings.Join(values, ",")
		if err := checkText(name, text); err != nil {
			return err
		}
		if text == "" {
			query.Del(name)
		}
	}
	request.URL.RawQuery = query.Encode()
	return nil
}

func (c *Contract) validateJSONBody(request *http.Request, schema *openapi3.Schema) error {
	body, err := io.ReadAll(request.Body)
	if err != nil {
		return fmt.Errorf("read request body: %w", err)
	}
	request.Body = io.NopCloser(bytes.NewReader(body))

	var value any
	if !utf8.Valid(body) || json.Unmarshal(body, &value) != nil {
		return apperror.New(api.ErrorCodeValidationFailed, "request body is not JSON in UTF-8")
	}
	if err := schema.VisitJSON(value); err != nil {
		return describeViolation("", err)
	}
	return c.checkJSONValue("", value)
}

// checkJSONValue rejects what a schema cannot: NUL characters, and a key such as "Notes", which the
// validator ignores as unknown but encoding/json would store in the field for "notes".
func (c *Contract) checkJSONValue(pointer string, value any) error {
	switch typed := value.(type) {
	case string:
		return checkText(pointer, typed)
	case map[string]any:
		for key, member := range typed {
			if name, ok := c.propertyNames[foldCase(key)]; ok && name != key {
				return apperror.InvalidField(pointer+"/"+key, "property must be spelled %q", name)
			}
			if err := c.checkJSONValue(pointer+"/"+key, member); err != nil {
				return err
			}
		}
	}
	return nil
}

// checkText rejects text that PostgreSQL cannot store.
func checkText(field, text string) error {
	if !utf8.ValidString(text) || strings.ContainsRune(text, 0) {
		return apperror.InvalidField(field, "text must be UTF-8 without NUL characters")
	}
	return nil
}

// describeViolation never uses the validator's own message, which repeats the rejected value and
// may therefore hold a password.
func describeViolation(field string, err error) error {
	if err == nil {
		return nil
	}
	reason := "value is missing or malformed"
	var longestPath []string
	// A union or an allOf wraps the error of the property that failed.
	for {
		schemaError, ok := errors.AsType[*openapi3.SchemaError](err)
		if !ok {
			break
		}
		if path := schemaError.JSONPointer(); len(path) >= len(longestPath) {
			longestPath = path
		}
		reason, err = schemaError.Reason, schemaError.Origin
	}
	if field == "" {
		field = "/" + strings.Join(longestPath, "/")
	}
	return apperror.InvalidField(field, "%s", reason)
}
