// Package testdb creates temporary databases for tests and tools, on the server that DATABASE_URL names.
package testdb

import (
	"cmp"
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"net/url"
	"os"
	"strings"

	"github.com/jackc/pgx/v5"

	"machan/server/internal/database"
)

const localSocketURL = "postgres:///postgres"

// Database is a temporary database. Its owner must call Drop.
type Database struct {
	Name string
	URL  string
}

// Create returns an empty database.
func Create(ctx context.Context) (Database, error) { return Database{Name: "template0"}.Clone(ctx) }

// Clone copies a database that nobody is connected to.
func (d Database) Clone(ctx context.Context) (Database, error) {
	address, err := url.Parse(getServerURL())
	if err != nil {
		return Database{}, errors.New("DATABASE_URL is not a URL")
	}
	name := "machan_test_" + strings.ToLower(rand.Text())
	address.Path = "/" + name
	return Database{Name: name, URL: address.String()}, executeOnServer(ctx, "CREATE DATABASE "+name+" TEMPLATE "+d.Name)
}

// Migrate applies every migration.
func (d Database) Migrate(ctx context.Context) error {
	db, closeDatabase, err := database.Open(ctx, d.URL, 2)
	if err != nil {
		return err
	}
	return errors.Join(database.Migrate(ctx, db), closeDatabase())
}

// TerminateConnections makes PostgreSQL drop every connection to the database.
func (d Database) TerminateConnections(ctx context.Context) error {
	return executeOnServer(ctx, "SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = $1", d.Name)
}

// Drop deletes the database, even if ctx has ended.
func (d Database) Drop(ctx context.Context) error {
	return executeOnServer(context.WithoutCancel(ctx), "DROP DATABASE IF EXISTS "+d.Name+" WITH (FORCE)")
}

func getServerURL() string { return cmp.Or(os.Getenv("DATABASE_URL"), localSocketURL) }

// executeOnServer uses the maintenance database, since the one in DATABASE_URL may not exist yet.
func executeOnServer(ctx context.Context, statement string, arguments ...any) error {
	settings, err := pgx.ParseConfig(getServerURL())
	if err != nil {
		return err
	}
	settings.Database = "postgres"
	connection, err := pgx.ConnectConfig(ctx, settings)
	if err != nil {
		return fmt.Errorf("start PostgreSQL or set DATABASE_URL: %w", err)
	}
	_, err = connection.Exec(ctx, statement, arguments...)
	return errors.Join(err, connection.Close(ctx))
}
