package reports

import (
	"slices"

	"gorm.io/gorm"

	"machan/server/internal/alerts"
	"machan/server/internal/api"
)

func (s *Service) alertReviewers(tx *gorm.DB, kind api.AlertKind, stored api.Report, author api.User) error {
	report := header{
		ID: stored.ID, Type: stored.Type,
		DivisionID: stored.DivisionID, DivisionName: stored.DivisionName, AuthorDivisionID: author.DivisionID,
	}
	return s.Alerts.Publish(tx, report.newEvent(kind, author), append(report.listSupervisors(), alerts.Administrators)...)
}

func (s *Service) alertStatusChange(tx *gorm.DB, report header, actor api.User, status api.ReportStatus) error {
	event := report.newEvent(api.AlertKindStatusChanged, actor)
	event.Parameters.Status = &status
	return s.Alerts.Publish(tx, event, alerts.SingleUser(report.AuthorID))
}

func (s *Service) alertComment(tx *gorm.DB, report header, actor api.User) error {
	audiences := []alerts.Audience{alerts.SingleUser(report.AuthorID)}
	if actor.ID == report.AuthorID {
		audiences = report.listSupervisors()
	}
	return s.Alerts.Publish(tx, report.newEvent(api.AlertKindCommentAdded, actor), audiences...)
}

func (report header) newEvent(kind api.AlertKind, actor api.User) alerts.Event {
	return alerts.Event{
		Kind: kind, ReportID: &report.ID, ActorID: &actor.ID,
		Parameters: api.AlertParameters{ActorName: &actor.Name, DivisionName: report.DivisionName, ReportType: &report.Type},
	}
}

// listSupervisors mirrors visibleTo: the supervisors who can read a report hear about it.
func (report header) listSupervisors() (audiences []alerts.Audience) {
	for _, divisionID := range []*api.DivisionID{report.DivisionID, report.AuthorDivisionID} {
		if divisionID != nil {
			audiences = append(audiences, alerts.SupervisorsOf(*divisionID))
		}
	}
	return slices.Compact(audiences)
}
