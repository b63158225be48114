package alerts

import (
	"maps"
	"regexp"
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"machan/server/internal/api"
	"machan/server/internal/push"
)

func TestSatellitePayloadCountsIndustryAndCarriesBoundingBox(t *testing.T) {
	alert := api.Alert{ID: "7", Kind: api.AlertKindSatelliteHotspots, Parameters: api.AlertParameters{
		DivisionName: new("Sambalpur"), HotspotCount: new(7), PersistentCount: new(2), Bbox: new("83,21,84,22"),
	}}

	assert.Equal(t, push.Payload{
		ID: "7", Title: "Satellite fire alert", Body: "7 new satellite hotspots in Sambalpur, 2 probably industrial", AndroidChannelID: "fire-alerts",
		Data: map[string]string{"alertId": "7", "kind": "satellite_hotspots", "bbox": "83,21,84,22"},
	}, buildPayload(alert, api.LocaleEn))
}

func TestSingleHotspotIsSingular(t *testing.T) {
	alert := api.Alert{Kind: api.AlertKindSatelliteHotspots, Parameters: api.AlertParameters{
		DivisionName: new("Angul"), HotspotCount: new(1), PersistentCount: new(0),
	}}

	assert.Equal(t, "1 new satellite hotspot in Angul", buildPayload(alert, api.LocaleEn).Body)
}

func TestStatusChangeUsesUpdatesChannel(t *testing.T) {
	alert := api.Alert{Kind: api.AlertKindStatusChanged, ReportID: new(uuid.New()), Parameters: api.AlertParameters{
		ActorName: new("Mamata Sahu"), Status: new(api.ReportStatusActionTaken),
	}}

	payload := buildPayload(alert, api.LocaleEn)

	assert.Equal(t, "report-updates", payload.AndroidChannelID)
	assert.Equal(t, "Mamata Sahu changed the status to: Action taken", payload.Body)
}

func TestEveryCatalogueHasEnglishKeysAndPlaceholders(t *testing.T) {
	placeholderPattern := regexp.MustCompile(`\{\w+\}`)
	describeShape := func(texts catalogue) []any {
		shape := []any{slices.Sorted(maps.Keys(texts.titles)), slices.Sorted(maps.Keys(texts.statuses))}
		for _, template := range []string{texts.reportedBy, texts.statusChanged, texts.commentAdded, texts.oneHotspot, texts.manyHotspots, texts.persistentSuffix} {
			shape = append(shape, slices.Sorted(slices.Values(placeholderPattern.FindAllString(template, -1))))
		}
		return shape
	}

	for _, locale := range []api.Locale{api.LocaleHi, api.LocaleOr} {
		assert.Equal(t, describeShape(catalogues[api.LocaleEn]), describeShape(catalogues[locale]), locale)
	}
}
