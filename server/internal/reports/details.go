package reports

import (
	"encoding/json"
	"slices"

	"machan/server/internal/api"
	"machan/server/internal/apperror"
)

// DecodeDetails returns a pointer to the details struct of reportType.
func DecodeDetails(reportType api.ReportType, encoded json.RawMessage) (details any, err error) {
	switch reportType {
	case api.ReportTypeWildlife:
		details = &api.WildlifeDetails{}
	case api.ReportTypeSeizure:
		details = &api.SeizureDetails{}
	case api.ReportTypeFire:
		details = &api.FireDetails{}
	}
	if json.Unmarshal(encoded, details) != nil {
		return nil, apperror.InvalidField("/details", "does not fit report type %s", reportType)
	}
	return details, nil
}

// getAlertKind returns the alert that a new report raises, or "".
func getAlertKind(details any) api.AlertKind {
	switch typed := details.(type) {
	case *api.FireDetails:
		return api.AlertKindFireReport
	case *api.WildlifeDetails:
		if slices.Contains(typed.Conflict, api.ConflictKindHumanInjury) {
			return api.AlertKindHumanInjuryReport
		}
		if slices.Contains(typed.Signs, api.WildlifeSignCarcass) {
			return api.AlertKindCarcassReport
		}
	}
	return ""
}

func (s *Service) validateAttachmentIDs(input api.ReportInput) error {
	for _, id := range input.DocumentIDs {
		if !slices.Contains(input.AttachmentIDs, id) {
			return apperror.InvalidField("/documentIds", "%s is not in attachmentIds", id)
		}
	}
	limits := s.Contract.AttachmentLimits[input.Type]
	documentCount := len(input.DocumentIDs)
	if input.DocumentIDs == nil {
		// The uploads will state their kinds. Until then, whatever exceeds the photo limit may be a document.
		documentCount = min(max(len(input.AttachmentIDs)-limits.MaxPhotos, 0), limits.MaxDocuments)
	}
	if documentCount > limits.MaxDocuments {
		return apperror.InvalidField("/documentIds", "document count %d exceeds limit %d for a %s report",
			documentCount, limits.MaxDocuments, input.Type)
	}
	if photoCount := len(input.AttachmentIDs) - documentCount; photoCount < limits.MinPhotos || photoCount > limits.MaxPhotos {
		return apperror.InvalidField("/attachmentIds", "photo count %d is outside %d to %d for a %s report",
			photoCount, limits.MinPhotos, limits.MaxPhotos, input.Type)
	}
	return nil
}
