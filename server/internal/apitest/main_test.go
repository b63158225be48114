// Package apitest tests the whole server through HTTP, on real PostgreSQL.
package apitest

import (
	"context"
	"errors"
	"fmt"
	"os"
	"testing"

	"github.com/getkin/kin-openapi/routers"
	"github.com/getkin/kin-openapi/routers/legacy"
	"github.com/gin-gonic/gin"

	"machan/server/internal/contract"
	"machan/server/internal/testdb"
)

var (
	// template is migrated and holds the geography, and each test gets a copy.
	template       testdb.Database
	apiContract    *contract.Contract
	contractRouter routers.Router
)

func TestMain(m *testing.M) {
	gin.SetMode(gin.TestMode)
	if err := runWithTemplate(context.Background(), m); err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func runWithTemplate(ctx context.Context, m *testing.M) (err error) {
	if apiContract, err = contract.Load(); err != nil {
		return err
	}
	if contractRouter, err = legacy.NewRouter(apiContract.Operations["GET /me"].Route.Spec); err != nil {
		return err
	}
	if template, err = testdb.Create(ctx); err != nil {
		return err
	}
	defer func() { err = errors.Join(err, template.Drop(ctx)) }()
	if err := template.Migrate(ctx); err != nil {
		return err
	}
	if err := importGeography(ctx); err != nil {
		return err
	}
	m.Run()
	return nil
}
