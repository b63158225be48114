package main

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	"net/http"
	"path/filepath"
	"slices"
	"time"

	"machan/server/internal/api"
	"machan/server/internal/testclient"
	"machan/server/internal/testinput"
)

// tally compares what the phones were promised with what the server holds.
type tally struct {
	name          string
	expectedCount int
	// intactCount counts the expected items that were read back unchanged.
	intactCount int
	// storedCount counts every stored item, expected or not.
	storedCount int
}

func (t *tally) expect(isIntact bool) {
	t.expectedCount++
	if isIntact {
		t.intactCount++
	}
}

type verifier struct {
	client                            testclient.Client
	reports, photos, comments, alerts tally
	// Both are keyed by report id and division id.
	isAlertStored, isAlertPushed map[string]bool
}

func (c *cluster) verify(ctx context.Context, phones []*phone) error {
	if err := c.waitForPushJobs(); err != nil {
		return err
	}
	v := &verifier{
		client:  c.replicas[0].NewClient(c.staff[api.RoleAdmin][0].Token),
		reports: tally{name: "Reports"}, photos: tally{name: "Photos"}, comments: tally{name: "Comments"},
		alerts:        tally{name: "Fire alerts, stored and pushed"},
		isAlertStored: map[string]bool{}, isAlertPushed: map[string]bool{},
	}
	if err := v.readStored(c); err != nil {
		return err
	}
	for _, current := range phones {
		for _, report := range current.acknowledged {
			v.checkReport(ctx, report, current.account.DivisionID)
		}
	}
	return v.printResult()
}

// waitForPushJobs includes the time until the queue rescues the jobs of killed replicas.
func (c *cluster) waitForPushJobs() error {
	for {
		time.Sleep(2 * time.Second)
		pending := c.DB.Exec("SELECT FROM river_job WHERE kind LIKE 'push%' AND finalized_at IS NULL")
		if pending.Error != nil || pending.RowsAffected == 0 {
			return pending.Error
		}
	}
}

func (v *verifier) readStored(c *cluster) error {
	var alertKeys []string
	files, err := filepath.Glob(filepath.Join(c.MediaDirectory, "originals", "*", "*"))
	err = errors.Join(err,
		c.DB.Raw("SELECT (SELECT count(*) FROM reports), (SELECT count(*) FROM attachments), (SELECT count(*) FROM comments)").
			Row().Scan(&v.reports.storedCount, &v.photos.storedCount, &v.comments.storedCount),
		c.DB.Raw("SELECT report_id || split_part(audience, ':', 2) FROM alerts WHERE kind = 'fire_report' AND audience LIKE 'supervisors:%'").
			Scan(&alertKeys).Error,
	)
	v.photos.storedCount, v.alerts.storedCount = max(v.photos.storedCount, len(files)), len(alertKeys)
	for _, key := range alertKeys {
		v.isAlertStored[key] = true
	}
	repeatedPushCount := 0
	for _, message := range c.gateway.ListMessages() {
		if key := message.Data["reportId"] + message.Token; message.Data["kind"] == string(api.AlertKindFireReport) {
			if v.isAlertPushed[key] {
				repeatedPushCount++
			}
			v.isAlertPushed[key] = true
		}
	}
	fmt.Printf("%7d  fire pushes repeated under the same alert id\n", repeatedPushCount)
	return err
}

func (v *verifier) checkReport(ctx context.Context, sent sentReport, authorDivisionID api.DivisionID) {
	var stored api.ReportDetail
	_, err := v.client.Call(ctx, http.MethodGet, testclient.ReportPath(sent.id), nil, &stored)
	v.reports.expect(err == nil && stored.Type == sent.input.Type && stored.Lat == sent.input.Lat && stored.Lng == sent.input.Lng &&
		stored.CapturedAt.Equal(sent.input.CapturedAt) && stored.Notes == sent.input.Notes)
	v.comments.expect(len(stored.Comments) > 0)
	for _, id := range sent.input.AttachmentIDs {
		response, err := v.client.Call(ctx, http.MethodGet, testclient.AttachmentPath(sent.id, id), nil, nil)
		v.photos.expect(err == nil && bytes.Equal(response.Body, testinput.BuildPhoto(id, photoBytes)))
	}
	if stored.Type == api.ReportTypeFire {
		for _, divisionID := range slices.Compact([]api.DivisionID{*stored.DivisionID, authorDivisionID}) {
			key := sent.id.String() + divisionID
			v.alerts.expect(v.isAlertStored[key] && v.isAlertPushed[key])
		}
	}
}

func (v *verifier) printResult() (err error) {
	fmt.Println("\n| Item | Acknowledged | Lost | Duplicated |\n| --- | --- | --- | --- |")
	for _, result := range []tally{v.reports, v.photos, v.comments, v.alerts} {
		lostCount, duplicatedCount := result.expectedCount-result.intactCount, max(result.storedCount-result.expectedCount, 0)
		fmt.Printf("| %s | %d | %d | %d |\n", result.name, result.expectedCount, lostCount, duplicatedCount)
		if lostCount+duplicatedCount > 0 {
			err = errors.New("acknowledged data was lost or duplicated")
		}
	}
	return err
}
