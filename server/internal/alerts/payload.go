package alerts

import (
	"strconv"
	"strings"

	"machan/server/internal/api"
	"machan/server/internal/push"
)

// The app creates these Android notification channels.
const (
	urgentChannelID  = "fire-alerts"
	updatesChannelID = "report-updates"
)

// buildPayload words an alert for a lock screen. It names no species, position or comment text.
func buildPayload(alert api.Alert, locale api.Locale) push.Payload {
	payload := push.Payload{
		ID:               alert.ID,
		AndroidChannelID: urgentChannelID,
		Data:             map[string]string{"alertId": alert.ID, "kind": string(alert.Kind)},
	}
	if alert.Kind == api.AlertKindStatusChanged || alert.Kind == api.AlertKindCommentAdded {
		payload.AndroidChannelID = updatesChannelID
	}
	if alert.ReportID != nil {
		payload.Data["reportId"] = alert.ReportID.String()
	}
	if alert.Parameters.Bbox != nil {
		payload.Data["bbox"] = *alert.Parameters.Bbox
	}
	texts := catalogues[locale]
	payload.Title, payload.Body = texts.titles[alert.Kind], texts.formatBody(alert)
	return payload
}

func (c catalogue) formatBody(alert api.Alert) string {
	parameters := alert.Parameters
	return strings.NewReplacer(
		"{actor}", getValue(parameters.ActorName),
		"{division}", getValue(parameters.DivisionName),
		"{status}", c.statuses[getValue(parameters.Status)],
		"{count}", strconv.Itoa(getValue(parameters.HotspotCount)),
		"{persistentCount}", strconv.Itoa(getValue(parameters.PersistentCount)),
	).Replace(c.selectTemplate(alert))
}

func (c catalogue) selectTemplate(alert api.Alert) string {
	switch {
	case alert.Kind == api.AlertKindStatusChanged:
		return c.statusChanged
	case alert.Kind == api.AlertKindCommentAdded:
		return c.commentAdded
	case alert.Kind == api.AlertKindSatelliteHotspots:
		template := c.manyHotspots
		if getValue(alert.Parameters.HotspotCount) == 1 {
			template = c.oneHotspot
		}
		if getValue(alert.Parameters.PersistentCount) > 0 {
			template += c.persistentSuffix
		}
		return template
	case alert.Parameters.DivisionName == nil:
		return c.reportedBy
	default:
		return "{division} · " + c.reportedBy
	}
}

func getValue[T any](pointer *T) (value T) {
	if pointer != nil {
		value = *pointer
	}
	return value
}
