package apitest

import (
	"context"
	"errors"

	"gorm.io/gorm"

	"machan/server/internal/api"
	"machan/server/internal/database"
	"machan/server/internal/divisions"
	"machan/server/internal/testinput"
)

// area is a division of the test state and a position inside it.
type area struct {
	id       api.DivisionID
	lat, lng float64
}

// The state spans longitude 83 to 86 and latitude 21 to 22. Its eastern third is in no division.
var (
	sambalpur  = area{id: "2", lat: 21.5, lng: 83.5}
	angul      = area{id: "1", lat: 21.5, lng: 84.5}
	unassigned = area{lat: 21.5, lng: 85.5}
)

func importGeography(ctx context.Context) error {
	db, closeDatabase, err := database.Open(ctx, template.URL, 2)
	if err != nil {
		return err
	}
	service := divisions.Service{DB: db, Contract: apiContract, OnBoundaryImported: func(*gorm.DB) error { return nil }}
	_, boundaryErr := service.ImportBoundary(ctx, divisions.ImportRequest{Content: []byte(testinput.BuildRectangle("State", 83, 21, 86, 22))})
	_, divisionsErr := service.ImportDivisions(ctx, divisions.ImportRequest{Content: []byte(testinput.BuildFeatureCollection(
		testinput.BuildRectangle("Angul", 84, 21, 85, 22), testinput.BuildRectangle("Sambalpur", 83, 21, 84, 22),
	))}, "name")
	return errors.Join(boundaryErr, divisionsErr, closeDatabase())
}

func (a area) buildReport(reportType api.ReportType) api.ReportInput {
	return testinput.BuildReport(reportType, a.lat, a.lng)
}
