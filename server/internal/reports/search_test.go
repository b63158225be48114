package reports

import (
	"regexp"
	"testing"

	"github.com/stretchr/testify/require"
)

func FuzzBuildTextQuery(f *testing.F) {
	queryPattern := regexp.MustCompile(`^[\pL\pN\pM]{1,64}( & [\pL\pN\pM]{1,64})*:\*$`)
	f.Add(`ହାତୀ OR/12/2027 'a':* & !(b) \`)
	f.Fuzz(func(t *testing.T, text string) {
		if query := buildTextQuery(&text); query != nil {
			require.Regexp(t, queryPattern, *query)
		}
	})
}
