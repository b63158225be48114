package main

import (
	"context"
	"errors"
	"fmt"
	"io"
	"math/rand/v2"
	"net/http"
	"testing/iotest"
	"time"

	"github.com/google/uuid"

	"machan/server/internal/api"
	"machan/server/internal/testclient"
	"machan/server/internal/testinput"
	"machan/server/internal/testserver"
)

const (
	photoBytes        = 150_000
	cutUploadShare    = 0.15
	lostResponseShare = 0.1
	maxRetryDelay     = 500 * time.Millisecond
	maxReportInterval = 5 * time.Second
)

// sentReport is a report whose record, photos and comment the server has acknowledged.
type sentReport struct {
	id    uuid.UUID
	input api.ReportInput
}

// phone follows the app's sync rules, with short delays.
type phone struct {
	*cluster
	account      testserver.Account
	random       *rand.Rand
	acknowledged []sentReport
}

func (p *phone) fileReports(ctx context.Context, reportCount int) error {
	for range reportCount {
		p.pause(maxReportInterval)
		report := sentReport{id: uuid.New(), input: testserver.PickReport(p.random)}
		if err := p.syncReport(ctx, report); err != nil {
			return err
		}
		p.acknowledged = append(p.acknowledged, report)
	}
	return nil
}

func (p *phone) syncReport(ctx context.Context, report sentReport) error {
	path := testclient.ReportPath(report.id)
	if err := p.sendUntilAccepted(ctx, http.MethodPut, path, func() (any, error) { return report.input, nil }); err != nil {
		return err
	}
	for _, id := range report.input.AttachmentIDs {
		buildBody := func() (any, error) { return p.buildUpload(id) }
		if err := p.sendUntilAccepted(ctx, http.MethodPut, testclient.AttachmentPath(report.id, id), buildBody); err != nil {
			return err
		}
	}
	comment := api.CommentInput{ID: new(uuid.New()), Text: "Crew has arrived"}
	return p.sendUntilAccepted(ctx, http.MethodPost, path+"/comments", func() (any, error) { return comment, nil })
}

// buildUpload sends no checksum, so only the server's own handling can keep a partial file out.
func (p *phone) buildUpload(id uuid.UUID) (testclient.RawBody, error) {
	body, err := testclient.NewUploadBody(testinput.BuildPhoto(id, photoBytes), nil)
	if p.random.Float64() < cutUploadShare {
		p.events.add("fault: connection cut mid-upload")
		body.Content = io.MultiReader(io.LimitReader(body.Content, p.random.Int64N(photoBytes)), iotest.ErrReader(errors.New("signal lost")))
	}
	return body, err
}

func (p *phone) sendUntilAccepted(ctx context.Context, method, path string, buildBody func() (any, error)) error {
	for wasAccepted := false; ctx.Err() == nil; p.pause(maxRetryDelay) {
		body, err := buildBody()
		if err != nil {
			return err
		}
		response, err := p.replicas[p.random.IntN(len(p.replicas))].NewClient(p.account.Token).Send(ctx, method, path, body)
		switch {
		case err != nil:
			p.events.add("retry after a network error")
		case response.Status >= http.StatusInternalServerError, response.Status == http.StatusRequestTimeout:
			p.events.add(fmt.Sprintf("retry after status %d", response.Status))
		case response.Status >= http.StatusBadRequest:
			return fmt.Errorf("%s %s was refused permanently with status %d: %s", method, path, response.Status, response.Body)
		case wasAccepted && response.Status == http.StatusCreated:
			return fmt.Errorf("%s %s was created again after it had been accepted", method, path)
		case p.random.Float64() < lostResponseShare:
			p.events.add("fault: response lost")
			wasAccepted = true
		default:
			return nil
		}
	}
	return ctx.Err()
}

func (p *phone) pause(maxDelay time.Duration) {
	time.Sleep(time.Duration(p.random.Int64N(int64(maxDelay))))
}
