// Package spreadsheet reads CSV files as offices save them, and writes CSV that Excel opens safely.
package spreadsheet

import (
	"bytes"
	"encoding/csv"
	"errors"
	"fmt"
	"io"
	"iter"
	"slices"
	"strings"
	"unicode"
	"unicode/utf8"

	textunicode "golang.org/x/text/encoding/unicode"
	"golang.org/x/text/transform"

	"machan/server/internal/apperror"
)

const (
	delimiters = ",;\t|"
	// maxTitleRows is how many rows may stand above the header.
	maxTitleRows = 20
)

// Column describes one column to look for. Case, spaces and punctuation in a heading are ignored.
type Column struct {
	Name       string
	Aliases    []string
	IsOptional bool
}

// Row is one data row.
type Row struct {
	Line int
	// Err is set when the row could not be split into the header's columns.
	Err error
	// IsShort is set when the row ends before the header does. Its missing cells read as empty.
	IsShort bool
	cells   []string
	indexes map[string]int
}

// Get returns the trimmed cell of a column, or "" if there is none.
func (r Row) Get(columnName string) string {
	if index, ok := r.indexes[columnName]; ok && index < len(r.cells) {
		return strings.TrimSpace(r.cells[index])
	}
	return ""
}

// Read finds the header that holds columns, and returns the rows below it that are not blank.
func Read(content []byte, columns []Column) (iter.Seq[Row], error) {
	text, _, err := transform.Bytes(textunicode.BOMOverride(transform.Nop), content)
	if err != nil || !utf8.Valid(text) || bytes.IndexByte(text, 0) >= 0 {
		return nil, apperror.InvalidFile("The file is not UTF-8 text. Save it as \"CSV UTF-8\".")
	}
	// Excel's "CSV (Macintosh)" ends lines with CR alone, which encoding/csv does not split at.
	lines := strings.NewReplacer("\r\n", "\n", "\r", "\n").Replace(string(text))
	fewestMissing := findMissing(nil, columns)
	for _, delimiter := range delimiters {
		reader := csv.NewReader(strings.NewReader(lines))
		reader.Comma, reader.FieldsPerRecord, reader.TrimLeadingSpace = delimiter, -1, delimiter != '\t'
		for range maxTitleRows + 1 {
			// A row that this delimiter cannot split is not the header.
			header, _ := reader.Read()
			indexes, err := indexColumns(header, columns)
			missing := findMissing(indexes, columns)
			if len(missing) == 0 {
				return iterateRows(reader, trimBlankCells(header), indexes), err
			}
			if len(missing) < len(fewestMissing) {
				fewestMissing = missing
			}
		}
	}
	return nil, apperror.InvalidFile("The file has no header row with these columns: %s.", strings.Join(fewestMissing, ", "))
}

func indexColumns(header []string, columns []Column) (indexes map[string]int, err error) {
	indexes = map[string]int{}
	for index, heading := range header {
		isMatch := func(name string) bool { return NormalizeLabel(name) == NormalizeLabel(heading) }
		for _, column := range columns {
			if !isMatch(column.Name) && !slices.ContainsFunc(column.Aliases, isMatch) {
				continue
			}
			if previous, isRepeated := indexes[column.Name]; isRepeated {
				err = apperror.InvalidFile("Columns %d and %d could both be the %s. Remove or rename one.", previous+1, index+1, column.Name)
			}
			indexes[column.Name] = index
		}
	}
	return indexes, err
}

func findMissing(indexes map[string]int, columns []Column) (names []string) {
	for _, column := range columns {
		if _, ok := indexes[column.Name]; !ok && !column.IsOptional {
			names = append(names, column.Name)
		}
	}
	return names
}

func iterateRows(reader *csv.Reader, header []string, indexes map[string]int) iter.Seq[Row] {
	return func(yield func(Row) bool) {
		for {
			cells, err := reader.Read()
			if errors.Is(err, io.EOF) {
				return
			}
			row := Row{cells: trimBlankCells(cells), indexes: indexes, IsShort: len(cells) < len(header)}
			if parseError, ok := errors.AsType[*csv.ParseError](err); ok {
				row.Line = parseError.StartLine
				row.Err = fmt.Errorf("a quotation mark is misplaced or unclosed, so nothing up to line %d was read", parseError.Line)
			} else if len(row.cells) == 0 || slices.Equal(row.cells, header) {
				continue
			} else if row.Line, _ = reader.FieldPos(0); len(row.cells) > len(header) {
				row.Err = fmt.Errorf("the row has %d cells, but the header has %d", len(row.cells), len(header))
			}
			if !yield(row) {
				return
			}
		}
	}
}

func trimBlankCells(cells []string) []string {
	for len(cells) > 0 && strings.TrimSpace(cells[len(cells)-1]) == "" {
		cells = cells[:len(cells)-1]
	}
	return cells
}

// NormalizeLabel reduces a heading or a keyword to its lower-case letters and digits.
func NormalizeLabel(label string) string {
	return strings.Map(func(character rune) rune {
		if unicode.IsLetter(character) || unicode.IsDigit(character) {
			return unicode.ToLower(character)
		}
		return -1
	}, label)
}
