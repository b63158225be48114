package reports

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"machan/server/internal/api"
	"machan/server/internal/database"
)

// recentSearchRowCount is how many of the newest reports a text search reads before it turns to
// the word index.
const recentSearchRowCount = 3000

const matchesTextSQL = "search_words @@ ?::tsquery"

// Filter selects reports. QueryMatching ignores its Cursor and Limit.
type Filter = api.ListReportsParams

type sortKey struct {
	Time time.Time `json:"time"`
	ID   uuid.UUID `json:"id"`
}

// selection builds the queries for one user's filter.
type selection struct {
	db      *gorm.DB
	user    api.User
	filter  Filter
	lastKey *sortKey
}

// isSortedByCapture holds for a date range. Otherwise lists go by receipt, so that a report which
// was offline for days still arrives at the top.
func (s selection) isSortedByCapture() bool { return s.filter.From != nil || s.filter.To != nil }

func (s selection) getTimeColumn() string {
	if s.isSortedByCapture() {
		return "reports.captured_at"
	}
	return "reports.received_at"
}

func (s selection) getSortKey(report api.Report) sortKey {
	if s.isSortedByCapture() {
		return sortKey{Time: report.CapturedAt, ID: report.ID}
	}
	return sortKey{Time: report.ReceivedAt, ID: report.ID}
}

func (s selection) getOrder() string { return s.getTimeColumn() + " DESC, reports.id DESC" }

// queryCandidates applies everything but the text filter.
func (s selection) queryCandidates() *gorm.DB {
	query := QueryVisible(s.db, s.user, s.filter.DivisionID).Scopes(
		database.WhereSet("reports.type = ?", s.filter.Type),
		database.WhereSet("reports.status = ?", s.filter.Status),
		database.WhereSet("reports.author_id = ?", s.filter.AuthorID),
		database.WhereSet("reports.captured_at >= ?", s.filter.From),
		database.WhereSet("reports.captured_at < ?", s.filter.To),
	)
	if s.lastKey != nil {
		query = query.Where("("+s.getTimeColumn()+", reports.id) < (?, ?)", s.lastKey.Time, s.lastKey.ID)
	}
	return query
}

// readPage picks a page's ids first, which an index can do alone, and then reads only those rows.
func (s selection) readPage(matches *gorm.DB) ([]api.Report, error) {
	ids := matches.Select("reports.id").Order(s.getOrder()).Limit(*s.filter.Limit + 1)
	return findReports(s.db.Table("reports").Where("reports.id = ANY(ARRAY(?))", ids).Order(s.getOrder()))
}

// searchPage chooses the plan itself, because PostgreSQL cannot estimate how common a prefix is.
// A common word fills the page from the newest rows; a word that does not is rare enough for the index.
func (s selection) searchPage(textQuery string) ([]api.Report, error) {
	columns := "reports.id, " + s.getTimeColumn()
	recent := s.queryCandidates().Select(columns + ", search_words").Order(s.getOrder()).Limit(recentSearchRowCount)
	page, err := s.readPage(s.db.Table("(?) AS reports", recent).Where(matchesTextSQL, textQuery))
	if err != nil || len(page) > *s.filter.Limit {
		return page, err
	}
	// OFFSET 0 keeps the planner from following the sort order through the whole table.
	return s.readPage(s.db.Table("(? OFFSET 0) AS reports", s.queryCandidates().Select(columns).Where(matchesTextSQL, textQuery)))
}

// List returns one page of the reports that user may read, newest first.
func (s *Service) List(ctx context.Context, user api.User, filter Filter) (page api.ReportPage, err error) {
	selected := selection{db: s.DB.WithContext(ctx), user: user, filter: filter}
	if selected.lastKey, err = database.DecodeCursor[sortKey](filter.Cursor); err != nil {
		return page, err
	}
	if textQuery := buildTextQuery(filter.Q); textQuery != nil {
		page.Items, err = selected.searchPage(*textQuery)
	} else {
		page.Items, err = selected.readPage(selected.queryCandidates())
	}
	if err != nil {
		return page, err
	}
	page.Items, page.NextCursor, err = database.CutPage(page.Items, *filter.Limit, selected.getSortKey)
	return page, err
}

// QueryMatching starts a query for every matching report that user may read, newest first.
func QueryMatching(db *gorm.DB, user api.User, filter Filter) *gorm.DB {
	selected := selection{db: db, user: user, filter: filter}
	return selected.queryCandidates().Scopes(database.WhereSet(matchesTextSQL, buildTextQuery(filter.Q))).Order(selected.getOrder())
}
