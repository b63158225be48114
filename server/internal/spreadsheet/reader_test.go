package spreadsheet

import (
	"slices"
	"testing"
	"unicode/utf8"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/text/encoding/unicode"
)

var sampleColumns = []Column{{Name: "name"}, {Name: "email", Aliases: []string{"email id"}}}

func readRows(t *testing.T, content string) []Row {
	rows, err := Read([]byte(content), sampleColumns)
	require.NoError(t, err)
	return slices.Collect(rows)
}

func TestReadGivesSameRowForEachWayOfSaving(t *testing.T) {
	utf16Text, err := unicode.UTF16(unicode.LittleEndian, unicode.UseBOM).NewEncoder().String("name\temail\r\nNaik, B\tb@forest.example\r\n")
	require.NoError(t, err)
	for name, content := range map[string]string{
		"commas":           "name,email\n\"Naik, B\",b@forest.example",
		"semicolons":       "\uFEFFName;Email\r\nNaik, B;b@forest.example\r\n",
		"carriage returns": "name;email\rNaik, B;b@forest.example\r",
		"UTF-16 with tabs": utf16Text,
		"title and blanks": "Staff \"list\";;\n\n E-mail ID ;NAME;\n;;\n b@forest.example ; Naik, B;\n;;\n",
		"repeated header":  "name;email\nNaik, B;b@forest.example\nname;email\n",
	} {
		rows := readRows(t, content)

		require.Len(t, rows, 1, name)
		assert.NoError(t, rows[0].Err, name)
		assert.Equal(t, []string{"Naik, B", "b@forest.example"}, []string{rows[0].Get("name"), rows[0].Get("email")}, name)
	}
}

func TestReadFlagsRowWithExtraCells(t *testing.T) {
	assert.ErrorContains(t, readRows(t, "name,email\nNaik, B,b@forest.example\n")[0].Err, "3 cells")
}

func TestReadNamesLinesLostToUnclosedQuote(t *testing.T) {
	rows := readRows(t, "name,email\n\"Naik,b@forest.example\nSahu,m@forest.example")

	assert.Equal(t, 2, rows[0].Line)
	assert.ErrorContains(t, rows[0].Err, "line 3")
}

func TestReadExplainsUnusableFile(t *testing.T) {
	for content, expected := range map[string]string{
		"": "name, email", "name,phone\n": "columns: email", "name,email\nJos\xe9,j@forest.example": "UTF-8", "name,email,Email ID\n": "Columns 2 and 3",
	} {
		_, err := Read([]byte(content), sampleColumns)

		assert.ErrorContains(t, err, expected)
	}
}

func FuzzRead(f *testing.F) {
	f.Add("Title\nname;email\n\"a\"\"b\";c\n")
	f.Fuzz(func(t *testing.T, content string) {
		rows, err := Read([]byte(content), sampleColumns)
		if err != nil {
			return
		}
		previousLine := 1
		for row := range rows {
			require.Greater(t, row.Line, previousLine)
			require.True(t, utf8.ValidString(row.Get("name")))
			require.NotContains(t, row.Get("name"), "\x00")
			previousLine = row.Line
		}
	})
}
