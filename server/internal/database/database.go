// Package database opens and migrates PostgreSQL, and holds the query helpers that features share.
package database

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/jackc/pgx/v5/pgtype"
	"github.com/jackc/pgx/v5/stdlib"
	"gorm.io/driver/postgres"
	"gorm.io/gorm"
	"gorm.io/gorm/logger"

	"machan/server/internal/apperror"
)

// Open returns a connection pool and the function that closes it.
func Open(ctx context.Context, databaseURL string, maxConnections int) (*gorm.DB, func() error, error) {
	settings, err := pgx.ParseConfig(databaseURL)
	if err != nil {
		return nil, nil, fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	// Compiling a statistics query takes longer than running it.
	settings.RuntimeParams["jit"] = "off"
	// With the default 4 MB, a search for two common words reads most of the table.
	settings.RuntimeParams["work_mem"] = "32MB"

	pool := stdlib.OpenDB(*settings, stdlib.OptionAfterConnect(scanTimesInUTC))
	pool.SetMaxOpenConns(maxConnections)
	pool.SetMaxIdleConns(maxConnections)
	if err := pool.PingContext(ctx); err != nil {
		return nil, nil, fmt.Errorf("start PostgreSQL or correct DATABASE_URL: %w", errors.Join(err, pool.Close()))
	}
	db, err := gorm.Open(postgres.New(postgres.Config{Conn: pool}), &gorm.Config{
		// GORM's logger prints parameter values, which include password hashes and push tokens.
		Logger:                 logger.Discard,
		SkipDefaultTransaction: true,
		DisableAutomaticPing:   true,
		NowFunc:                func() time.Time { return time.Now().UTC().Truncate(time.Microsecond) },
	})
	if err != nil {
		return nil, nil, errors.Join(err, pool.Close())
	}
	return db, pool.Close, nil
}

func scanTimesInUTC(_ context.Context, connection *pgx.Conn) error {
	connection.TypeMap().RegisterType(&pgtype.Type{
		Name:  "timestamptz",
		OID:   pgtype.TimestamptzOID,
		Codec: &pgtype.TimestamptzCodec{ScanLocation: time.UTC},
	})
	return nil
}

// LockKey identifies an advisory lock.
type LockKey int

// The advisory locks.
const (
	// GeographyLock serializes every writer of hotspots, divisions and the state boundary.
	GeographyLock LockKey = iota + 1
	// AdministratorsLock serializes the account changes that could remove the last administrator.
	AdministratorsLock
)

// AcquireLock blocks until tx holds the lock, which it keeps until it ends.
func AcquireLock(tx *gorm.DB, key LockKey) error {
	return tx.Exec("SELECT pg_advisory_xact_lock(?)", int(key)).Error
}

// ViolatedConstraint returns the name of the constraint that err reports, or "".
func ViolatedConstraint(err error) string {
	if postgresError, ok := errors.AsType[*pgconn.PgError](err); ok {
		return postgresError.ConstraintName
	}
	return ""
}

// TranslateNotFound replaces GORM's error for a missing row with the client's.
func TranslateNotFound(err error, resource string, id any) error {
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return apperror.NotFound(resource, id)
	}
	return err
}
