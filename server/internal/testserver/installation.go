// Package testserver runs the real machan binary on a temporary database, for tests and tools.
package testserver

import (
	"context"
	"errors"
	"fmt"
	"os"
	"os/exec"
	"path/filepath"
	"slices"
	"strings"

	"gorm.io/gorm"

	"machan/server/internal/database"
	"machan/server/internal/testdb"
)

// Installation is a built binary with a migrated database and a media directory.
type Installation struct {
	Database       testdb.Database
	DB             *gorm.DB
	Directory      string
	MediaDirectory string
	// Environment holds the NAME=value pairs for every later command.
	Environment []string
}

// WithInstallation calls run with a new installation, and removes that afterwards.
func WithInstallation(ctx context.Context, run func(*Installation) error) (err error) {
	installation := &Installation{}
	if installation.Directory, err = os.MkdirTemp("", "machan-"); err != nil {
		return err
	}
	defer func() { err = errors.Join(err, os.RemoveAll(installation.Directory)) }()
	if _, err := RunCommand(exec.CommandContext(ctx, "go", "build", "-o", installation.Directory, "machan/server/cmd/machan")); err != nil {
		return err
	}
	if installation.Database, err = testdb.Create(ctx); err != nil {
		return err
	}
	defer func() { err = errors.Join(err, installation.Database.Drop(ctx)) }()

	// Only PostgreSQL's variables are inherited, so a developer's settings cannot enable a real service.
	installation.MediaDirectory = filepath.Join(installation.Directory, "media")
	installation.Environment = append(
		slices.DeleteFunc(os.Environ(), func(pair string) bool { return !strings.HasPrefix(pair, "PG") && !strings.HasPrefix(pair, "HOME=") }),
		"DATABASE_URL="+installation.Database.URL, "MEDIA_DIRECTORY="+installation.MediaDirectory)
	if _, err := RunCommand(installation.NewCommand(ctx, "migrate")); err != nil {
		return err
	}
	var closeDatabase func() error
	if installation.DB, closeDatabase, err = database.Open(ctx, installation.Database.URL, 4); err != nil {
		return err
	}
	defer func() { err = errors.Join(err, closeDatabase()) }()
	installation.DB = installation.DB.WithContext(ctx)
	return run(installation)
}

// NewCommand prepares a call of the binary.
func (i *Installation) NewCommand(ctx context.Context, arguments ...string) *exec.Cmd {
	command := exec.CommandContext(ctx, filepath.Join(i.Directory, "machan"), arguments...)
	command.Env = slices.Clone(i.Environment)
	return command
}

// Import writes content to a file, and runs the binary with that file as its last argument.
func (i *Installation) Import(ctx context.Context, content string, arguments ...string) (string, error) {
	path := filepath.Join(i.Directory, "import")
	if err := os.WriteFile(path, []byte(content), 0o600); err != nil {
		return "", err
	}
	return RunCommand(i.NewCommand(ctx, append(arguments, path)...))
}

// RunCommand returns a command's output, which a failure's error includes too.
func RunCommand(command *exec.Cmd) (string, error) {
	output, err := command.CombinedOutput()
	if err != nil {
		err = fmt.Errorf("%s: %w: %s", filepath.Base(command.Path), err, output)
	}
	return string(output), err
}
