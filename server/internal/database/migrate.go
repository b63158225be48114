package database

import (
	"context"
	"database/sql"
	"errors"
	"fmt"

	"github.com/pressly/goose/v3"
	"github.com/pressly/goose/v3/lock"
	"github.com/riverqueue/river/riverdriver/riverdatabasesql"
	"github.com/riverqueue/river/rivermigrate"
	"gorm.io/gorm"

	"machan/server/migrations"
)

// Migrate applies the pending migrations of Machan and of its job queue.
func Migrate(ctx context.Context, db *gorm.DB) error {
	var hasPostGIS bool
	err := db.WithContext(ctx).
		Raw("SELECT EXISTS (SELECT FROM pg_available_extensions WHERE name = 'postgis')").Scan(&hasPostGIS).Error
	if err != nil {
		return err
	}
	if !hasPostGIS {
		return errors.New("install PostGIS on the PostgreSQL server (Debian: postgresql-<version>-postgis-3)")
	}
	provider, pool, err := newMigrationProvider(db)
	if err != nil {
		return err
	}
	if _, err := provider.Up(ctx); err != nil {
		return fmt.Errorf("apply migrations: %w", err)
	}
	queueMigrator, err := rivermigrate.New(riverdatabasesql.New(pool), nil)
	if err != nil {
		return err
	}
	if _, err := queueMigrator.Migrate(ctx, rivermigrate.DirectionUp, nil); err != nil {
		return fmt.Errorf("apply job queue migrations: %w", err)
	}
	return nil
}

// CheckMigrated fails when the schema is older than this build.
func CheckMigrated(ctx context.Context, db *gorm.DB) error {
	provider, _, err := newMigrationProvider(db)
	if err != nil {
		return err
	}
	hasPending, err := provider.HasPending(ctx)
	if hasPending {
		return errors.New("the database has pending migrations: run `machan migrate`")
	}
	return err
}

func newMigrationProvider(db *gorm.DB) (*goose.Provider, *sql.DB, error) {
	pool, err := db.DB()
	if err != nil {
		return nil, nil, err
	}
	locker, err := lock.NewPostgresSessionLocker()
	if err != nil {
		return nil, nil, err
	}
	provider, err := goose.NewProvider(goose.DialectPostgres, pool, migrations.Files, goose.WithSessionLocker(locker))
	return provider, pool, err
}
