package spreadsheet

import (
	"encoding/csv"
	"io"
	"strings"
)

// NewWriter starts a CSV with its header. Excel needs the byte order mark to read UTF-8.
func NewWriter(output io.Writer, header []string) (*csv.Writer, error) {
	if _, err := io.WriteString(output, "\uFEFF"); err != nil {
		return nil, err
	}
	writer := csv.NewWriter(output)
	writer.UseCRLF = true
	return writer, writer.Write(header)
}

// EscapeText prefixes an apostrophe to text that a spreadsheet would evaluate as a formula.
func EscapeText(text string) string {
	trimmed := strings.TrimSpace(text)
	if trimmed != "" && strings.ContainsAny(trimmed[:1], "=+-@") {
		return "'" + text
	}
	return text
}
