// Package contract reads rules and limits from openapi.yaml, so that Go states none of them again.
package contract

import (
	"encoding/json"
	"fmt"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/routers"

	"machan/server"
	"machan/server/internal/api"
)

const defaultMaxBodyBytes = 64 << 10

// Operation is one route and its x- extensions.
type Operation struct {
	Route                   *routers.Route `json:"-"`
	IsPublic                bool           `json:"-"`
	Roles                   []api.Role     `json:"x-roles"`
	AllowsTemporaryPassword bool           `json:"x-allows-temporary-password"`
	MaxBodyBytes            int64          `json:"x-max-body-bytes"`
}

// AttachmentLimits is the x-attachment-limits extension of a details schema.
type AttachmentLimits struct {
	MinPhotos    int   `json:"minPhotos"`
	MaxPhotos    int   `json:"maxPhotos"`
	MaxDocuments int   `json:"maxDocuments"`
	MaxBytes     int64 `json:"maxBytes"`
}

// Contract is the loaded OpenAPI document. It is read-only and safe for concurrent use.
type Contract struct {
	// Operations is keyed by method and Gin path, as in "GET /reports/:id".
	Operations       map[string]*Operation
	AttachmentLimits map[api.ReportType]AttachmentLimits

	schemas openapi3.Schemas
	// propertyNames maps the case-folded name of every schema property to its spelling.
	propertyNames map[string]string
}

// Load parses the embedded document.
func Load() (*Contract, error) {
	document, err := openapi3.NewLoader().LoadFromData(server.OpenAPIDocument)
	if err != nil {
		return nil, fmt.Errorf("load openapi.yaml: %w", err)
	}
	contract := &Contract{schemas: document.Components.Schemas, propertyNames: map[string]string{}}
	for _, schema := range contract.schemas {
		for name := range schema.Value.Properties {
			contract.propertyNames[foldCase(name)] = name
		}
	}
	if contract.Operations, err = readOperations(document); err != nil {
		return nil, err
	}
	if contract.AttachmentLimits, err = readAttachmentLimits(contract.schemas); err != nil {
		return nil, err
	}
	return contract, nil
}

func readOperations(document *openapi3.T) (map[string]*Operation, error) {
	ginPathReplacer := strings.NewReplacer("{", ":", "}", "")
	operations := map[string]*Operation{}
	for path, pathItem := range document.Paths.Map() {
		for method, definition := range pathItem.Operations() {
			operation := &Operation{
				Route:        &routers.Route{Spec: document, Path: path, PathItem: pathItem, Method: method, Operation: definition},
				IsPublic:     definition.Security != nil && len(*definition.Security) == 0,
				Roles:        []api.Role{api.RoleField, api.RoleSupervisor, api.RoleAdmin},
				MaxBodyBytes: defaultMaxBodyBytes,
			}
			if err := convertJSON(definition.Extensions, operation); err != nil {
				return nil, fmt.Errorf("read extensions of %s: %w", definition.OperationID, err)
			}
			operations[method+" "+ginPathReplacer.Replace(path)] = operation
		}
	}
	// The validator's own security check buffers the whole body. The server authenticates before it.
	document.Security = nil
	return operations, nil
}

func readAttachmentLimits(schemas openapi3.Schemas) (map[api.ReportType]AttachmentLimits, error) {
	limitsByType := map[api.ReportType]AttachmentLimits{}
	for _, variant := range schemas["ReportInput"].Value.OneOf {
		properties := variant.Value.Properties
		reportType := api.ReportType(fmt.Sprint(properties["type"].Value.Enum[0]))
		var limits AttachmentLimits
		if err := convertJSON(properties["details"].Value.Extensions["x-attachment-limits"], &limits); err != nil {
			return nil, fmt.Errorf("read x-attachment-limits of %s: %w", reportType, err)
		}
		limitsByType[reportType] = limits
	}
	return limitsByType, nil
}

func convertJSON(value, destination any) error {
	encoded, err := json.Marshal(value)
	if err != nil {
		return err
	}
	return json.Unmarshal(encoded, destination)
}

func foldCase(name string) string { return strings.ToLower(strings.ToUpper(name)) }
