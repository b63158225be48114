package reports

import (
	"encoding/json"
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"
	"gorm.io/gorm"

	"machan/server/internal/api"
	"machan/server/internal/database"
)

// maxWordLength keeps every word under PostgreSQL's limit of 2 KB for a lexeme.
const maxWordLength = 64

// splitWords is the one tokenizer for stored text and queries. PostgreSQL's own parser depends on
// the database's locale for Odia and Hindi, and reads "OR/12/2027" as a single file path.
func splitWords(text string) []string {
	words := strings.FieldsFunc(strings.ToLower(norm.NFC.String(text)), func(character rune) bool {
		return !unicode.IsLetter(character) && !unicode.IsNumber(character) && !unicode.IsMark(character)
	})
	for index, word := range words {
		if characters := []rune(word); len(characters) > maxWordLength {
			words[index] = string(characters[:maxWordLength])
		}
	}
	return words
}

// listReportWords returns the words of a report's type, its notes and every text in its details.
func listReportWords(input api.ReportInput) ([]string, error) {
	var details map[string]any
	if err := json.Unmarshal(input.Details, &details); err != nil {
		return nil, err
	}
	texts := []string{string(input.Type), input.Notes}
	for _, value := range details {
		elements, isList := value.([]any)
		if !isList {
			elements = []any{value}
		}
		for _, element := range elements {
			if text, ok := element.(string); ok {
				texts = append(texts, text)
			}
		}
	}
	return splitWords(strings.Join(texts, " ")), nil
}

// buildTextQuery returns a tsquery for all words of text, or nil if it has none. Only the last word,
// which may still be being typed, is a prefix, because the index finds whole words far faster.
// Words hold only letters, marks and digits, so none can act as an operator.
func buildTextQuery(text *string) *string {
	if text == nil || len(splitWords(*text)) == 0 {
		return nil
	}
	return new(strings.Join(splitWords(*text), " & ") + ":*")
}

func addSearchWords(tx *gorm.DB, report header, text string) error {
	return tx.Exec("UPDATE reports SET search_words = search_words || array_to_tsvector(?) WHERE id = ?",
		database.Array(splitWords(text)), report.ID).Error
}
