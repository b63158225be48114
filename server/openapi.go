// Package server embeds the API contract, which sits at the module root for the other generators.
package server

import _ "embed"

// OpenAPIDocument is the content of openapi.yaml.
//
//go:embed openapi.yaml
var OpenAPIDocument []byte
