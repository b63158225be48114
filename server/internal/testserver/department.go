package testserver

import (
	"context"
	"fmt"
	"math"
	"math/rand/v2"

	"github.com/google/uuid"

	"machan/server/internal/api"
	"machan/server/internal/testinput"
)

// The generated state is a grid of divisions of about Odisha's extent.
const (
	DivisionCount = gridColumnCount * gridRowCount

	stateWest, stateSouth         = 81.0, 18.0
	gridColumnCount, gridRowCount = 10, 5
	divisionWidth, divisionHeight = 0.6, 1.0
	verticesPerSide               = 125
	administratorCount            = 5
)

// Account is a generated user with a session.
type Account struct {
	ID         uuid.UUID
	Role       api.Role
	DivisionID api.DivisionID
	Token      string
}

// Staff holds the generated accounts by role.
type Staff map[api.Role][]Account

// PickPosition returns a random position inside the generated state.
func PickPosition(random *rand.Rand) (lat, lng float64) {
	return stateSouth + random.Float64()*gridRowCount*divisionHeight, stateWest + random.Float64()*gridColumnCount*divisionWidth
}

// PickReport returns a report of a random type at a random position.
func PickReport(random *rand.Rand) api.ReportInput {
	reportTypes := []api.ReportType{api.ReportTypeWildlife, api.ReportTypeSeizure, api.ReportTypeFire}
	lat, lng := PickPosition(random)
	return testinput.BuildReport(reportTypes[random.IntN(len(reportTypes))], lat, lng)
}

// SeedDepartment imports the state and its divisions, and spreads signed-in accounts over them.
func (i *Installation) SeedDepartment(ctx context.Context, fieldCount, supervisorCount int) (Staff, error) {
	state := testinput.BuildRectangle("State", stateWest, stateSouth, stateWest+gridColumnCount*divisionWidth, stateSouth+gridRowCount*divisionHeight)
	if _, err := i.Import(ctx, state, "boundary", "import"); err != nil {
		return nil, err
	}
	features := make([]string, DivisionCount)
	for index := range features {
		features[index] = buildDivision(index)
	}
	if _, err := i.Import(ctx, testinput.BuildFeatureCollection(features...), "division", "import"); err != nil {
		return nil, err
	}

	var accounts []Account
	err := i.DB.Raw(`
		WITH accounts AS (
			INSERT INTO users (name, email, role, division_id, must_change_password)
			SELECT initcap(role) || ' ' || number, role || number || '@forest.example', role::user_role, 1 + number % ?, false
			FROM (VALUES ('field', ?::int), ('supervisor', ?), ('admin', ?)) AS roles (role, count), generate_series(1, count) AS number
			RETURNING id, role, division_id, gen_random_uuid()::text AS token
		), signed_in AS (
			INSERT INTO sessions (token_hash, user_id, expires_at)
			SELECT encode(sha256(token::bytea), 'hex'), id, now() + interval '30 days' FROM accounts)
		SELECT * FROM accounts`, DivisionCount, fieldCount, supervisorCount, administratorCount).Scan(&accounts).Error
	staff := Staff{}
	for _, account := range accounts {
		staff[account.Role] = append(staff[account.Role], account)
	}
	return staff, err
}

// buildDivision gives a grid cell 500 vertices. Their offsets depend on position alone, so neighbours fit.
func buildDivision(index int) string {
	west, south := stateWest+float64(index/gridRowCount)*divisionWidth, stateSouth+float64(index%gridRowCount)*divisionHeight
	corners := testinput.ListCorners(west, south, west+divisionWidth, south+divisionHeight)
	var ring [][2]float64
	for side, start := range corners[:4] {
		end := corners[side+1]
		for step := range verticesPerSide {
			share := float64(step) / verticesPerSide
			lng, lat := start[0]+share*(end[0]-start[0]), start[1]+share*(end[1]-start[1])
			ring = append(ring, [2]float64{lng + 0.005*math.Sin(90*lat), lat + 0.005*math.Sin(90*lng)})
		}
	}
	return testinput.BuildPolygon(fmt.Sprintf("Division %02d", index+1), append(ring, ring[0]))
}
