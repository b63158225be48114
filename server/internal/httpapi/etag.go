package httpapi

import "strings"

// formatETag returns a weak validator, because compression changes a response's bytes.
func formatETag(version string) string { return `W/"` + version + `"` }

// parseETag returns the version in an If-None-Match header, or "".
func parseETag(header *string) string {
	if header == nil {
		return ""
	}
	return strings.Trim(strings.TrimPrefix(*header, "W/"), `"`)
}
