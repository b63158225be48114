package userimports

import (
	"cmp"
	"errors"
	"fmt"
	"strings"

	"machan/server/internal/api"
	"machan/server/internal/apperror"
	"machan/server/internal/divisions"
	"machan/server/internal/spreadsheet"
	"machan/server/internal/users"
)

const maxRowCount = 10_000

var columns = []spreadsheet.Column{
	{Name: "name", Aliases: []string{"full name", "staff name", "employee name"}},
	{Name: "email", Aliases: []string{"email address", "email id"}},
	{Name: "role"},
	{Name: "division", Aliases: []string{"division name", "forest division"}},
}

// rolesByLabel accepts a role's API value and the name that the dashboard shows.
var rolesByLabel = map[string]api.Role{
	"field":         api.RoleField,
	"fieldofficial": api.RoleField,
	"fieldstaff":    api.RoleField,
	"supervisor":    api.RoleSupervisor,
	"admin":         api.RoleAdmin,
	"administrator": api.RoleAdmin,
}

// staffParser checks the rows of one file.
type staffParser struct {
	users            *users.Service
	divisionsByKey   map[string]api.Division
	firstLineByEmail map[string]int
}

func parseStaffList(content []byte, userService *users.Service, known []api.Division) (validRows []api.UserImportRow, rowErrors []api.UserImportError, err error) {
	rows, err := spreadsheet.Read(content, columns)
	if err != nil {
		return nil, nil, err
	}
	parser := staffParser{users: userService, divisionsByKey: map[string]api.Division{}, firstLineByEmail: map[string]int{}}
	for _, division := range known {
		parser.divisionsByKey[divisions.NameKey(division.Name)] = division
	}
	validRows, rowErrors = []api.UserImportRow{}, []api.UserImportError{}
	for row := range rows {
		if len(validRows)+len(rowErrors) == maxRowCount {
			return nil, nil, apperror.InvalidFile("The file has more than %d rows. Split it into several files.", maxRowCount)
		}
		if parsed, err := parser.parseRow(row); err != nil {
			rowErrors = append(rowErrors, api.UserImportError{Line: row.Line, Message: formatSentence(err)})
		} else {
			validRows = append(validRows, parsed)
		}
	}
	if len(validRows)+len(rowErrors) == 0 {
		return nil, nil, apperror.InvalidFile("The file has no rows below its header.")
	}
	return validRows, rowErrors, nil
}

func (p staffParser) parseRow(row spreadsheet.Row) (parsed api.UserImportRow, err error) {
	if err := cmp.Or(row.Err, checkFilled(row, "name"), checkFilled(row, "email")); err != nil {
		return parsed, err
	}
	role, isKnownRole := rolesByLabel[spreadsheet.NormalizeLabel(row.Get("role"))]
	if !isKnownRole {
		return parsed, fmt.Errorf("role %.60q is not field, supervisor or admin", row.Get("role"))
	}
	input, err := p.users.NormalizeInput(api.UserInput{Name: row.Get("name"), Email: row.Get("email"), Role: role})
	if err != nil {
		return parsed, err
	}
	parsed = api.UserImportRow{Line: row.Line, Name: input.Name, Email: input.Email, Role: role}
	if role != api.RoleAdmin || row.Get("division") != "" {
		division, isKnownDivision := p.divisionsByKey[divisions.NameKey(row.Get("division"))]
		if !isKnownDivision {
			return parsed, cmp.Or(checkFilled(row, "division"), fmt.Errorf("there is no division named %.60q", row.Get("division")))
		}
		parsed.DivisionID, parsed.DivisionName = &division.ID, &division.Name
	}
	if firstLine, isRepeated := p.firstLineByEmail[input.Email]; isRepeated {
		return parsed, fmt.Errorf("the email %s is already on line %d", input.Email, firstLine)
	}
	p.firstLineByEmail[input.Email] = row.Line
	return parsed, nil
}

func checkFilled(row spreadsheet.Row, column string) error {
	if row.Get(column) == "" {
		return errors.New("the " + column + " is missing")
	}
	return nil
}

// formatSentence words an error for the administrator's list of rows to correct.
func formatSentence(err error) string {
	text := strings.TrimPrefix(err.Error(), "/")
	return strings.ToUpper(text[:1]) + text[1:] + "."
}
