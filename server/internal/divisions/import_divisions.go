package divisions

import (
	"context"
	"maps"
	"slices"
	"strconv"
	"strings"

	"gorm.io/gorm"

	"machan/server/internal/api"
	"machan/server/internal/apperror"
	"machan/server/internal/audit"
	"machan/server/internal/geofile"
)

const (
	maxImportedDivisions = 500
	sampleValueCount     = 3
)

// ImportDivisions creates or updates one division per distinct value of nameProperty. It deletes
// none, so no user or report loses its division.
func (s *Service) ImportDivisions(ctx context.Context, request ImportRequest, nameProperty string) (api.DivisionImport, error) {
	result := api.DivisionImport{Divisions: []api.ImportedDivision{}, KeptDivisionNames: []string{}}
	file, err := geofile.Parse(request.Content)
	if err != nil {
		return result, err
	}
	result.Properties, result.SkippedFeatureCount = summarizeProperties(file.Features), file.SkippedCount
	if nameProperty == "" && request.IsPreview {
		return result, nil
	}
	groups, err := s.groupByName(file.Features, nameProperty)
	if err != nil {
		return result, err
	}
	stored, err := s.List(ctx)
	if err != nil {
		return result, err
	}
	isStored := map[string]bool{}
	for _, division := range stored {
		isStored[NameKey(division.Name)] = true
		if groups[NameKey(division.Name)] == nil {
			result.KeptDivisionNames = append(result.KeptDivisionNames, division.Name)
		}
	}

	var shapes []shape
	for _, key := range slices.Sorted(maps.Keys(groups)) {
		merged, err := buildShape(s.DB.WithContext(ctx), groups[key])
		if err != nil {
			return result, err
		}
		shapes = append(shapes, merged)
		result.Divisions = append(result.Divisions, api.ImportedDivision{
			Name: normalizeName(groups[key][0].Properties[nameProperty]), IsNew: !isStored[key],
			IsRepaired: merged.isRepaired, FeatureCount: len(groups[key]), AreaKm2: merged.areaKm2, Boundary: merged.outline,
		})
	}
	if request.IsPreview {
		return result, nil
	}
	return result, s.changeGeography(ctx, func(tx *gorm.DB) error {
		if err := storeDivisions(tx, result.Divisions, shapes); err != nil {
			return err
		}
		return audit.Record(tx, audit.Event{
			Action: api.AuditActionDivisionsImported, ActorID: request.ActorID,
			Details: map[string]string{"divisionCount": strconv.Itoa(len(shapes))},
		})
	})
}

func storeDivisions(tx *gorm.DB, divisions []api.ImportedDivision, shapes []shape) error {
	for index, division := range divisions {
		err := tx.Exec(`
			INSERT INTO divisions (name, boundary) VALUES (?, ?)
			ON CONFLICT (lower(name)) DO UPDATE SET boundary = excluded.boundary, updated_at = now()`,
			division.Name, shapes[index].hexEWKB).Error
		if err != nil {
			return err
		}
	}
	if err := rebuildParts(tx); err != nil {
		return err
	}
	// Hotspots follow the new lines. Reports stay with the division that has been handling them.
	return tx.Exec(`
		UPDATE hotspots SET division_id = find_division_id(lat, lng)
		WHERE division_id IS DISTINCT FROM find_division_id(lat, lng)`).Error
}

// groupByName returns the features per NameKey.
func (s *Service) groupByName(features []geofile.Feature, nameProperty string) (map[string][]geofile.Feature, error) {
	groups := map[string][]geofile.Feature{}
	for _, feature := range features {
		name := normalizeName(feature.Properties[nameProperty])
		if name == "" {
			return nil, apperror.InvalidFile("Feature %d has no value for the name property %q. Its properties are: %s.",
				feature.Number, nameProperty, strings.Join(slices.Sorted(maps.Keys(feature.Properties)), ", "))
		}
		if err := s.Contract.ValidateProperty("DivisionUpdate", "name", name); err != nil {
			return nil, apperror.InvalidFile("Feature %d has an unusable %v.", feature.Number, err)
		}
		groups[NameKey(name)] = append(groups[NameKey(name)], feature)
	}
	if len(groups) > maxImportedDivisions {
		return nil, apperror.InvalidFile("The property %q names %d divisions. The limit is %d.", nameProperty, len(groups), maxImportedDivisions)
	}
	return groups, nil
}

// summarizeProperties describes each property, so that the user can tell which one holds the name.
func summarizeProperties(features []geofile.Feature) []api.FeatureProperty {
	valuesByName := map[string][]string{}
	for _, feature := range features {
		for name, value := range feature.Properties {
			if value = normalizeName(value); value != "" {
				valuesByName[name] = append(valuesByName[name], value)
			}
		}
	}
	properties := []api.FeatureProperty{}
	for _, name := range slices.Sorted(maps.Keys(valuesByName)) {
		values := slices.Compact(slices.Sorted(slices.Values(valuesByName[name])))
		properties = append(properties, api.FeatureProperty{
			Name: name, DistinctValueCount: len(values), SampleValues: values[:min(len(values), sampleValueCount)],
		})
	}
	return properties
}
