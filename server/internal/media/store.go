// Package media keeps attachment files on a volume, named by their SHA-256, so that a name always
// holds the same bytes.
package media

import (
	"bufio"
	"cmp"
	"crypto/sha256"
	"encoding/hex"
	"errors"
	"fmt"
	"io"
	"io/fs"
	"net/http"
	"os"
	"path/filepath"
	"time"

	"golang.org/x/sync/semaphore"

	"machan/server/internal/api"
	"machan/server/internal/apperror"
)

const (
	directoryMode    = 0o750
	writeBufferBytes = 64 << 10
	sniffBytes       = 512
	// abandonedUploadAge is far beyond the time that an upload may go without progress.
	abandonedUploadAge = 6 * time.Hour
)

// Store is the media volume.
type Store struct {
	originalsDirectory  string
	thumbnailsDirectory string
	incomingDirectory   string
	decodeSlots         *semaphore.Weighted
}

// NewStore returns the store under directory.
func NewStore(directory string) *Store {
	return &Store{
		originalsDirectory:  filepath.Join(directory, "originals"),
		thumbnailsDirectory: filepath.Join(directory, "thumbnails"),
		incomingDirectory:   filepath.Join(directory, "incoming"),
		decodeSlots:         semaphore.NewWeighted(maxDecodedPixels),
	}
}

// Prepare creates every directory before the first upload, so a commit has only one to flush.
func (s *Store) Prepare() error {
	paths := []string{s.incomingDirectory}
	for shard := range 256 {
		paths = append(paths, filepath.Join(s.originalsDirectory, fmt.Sprintf("%02x", shard)))
	}
	for _, path := range paths {
		if err := os.MkdirAll(path, directoryMode); err != nil {
			return fmt.Errorf("prepare MEDIA_DIRECTORY: %w", err)
		}
	}
	return errors.Join(syncDirectory(s.originalsDirectory), syncDirectory(filepath.Dir(s.originalsDirectory)))
}

// Upload is a received file that is not yet part of the store. Its owner must call Discard.
type Upload struct {
	SHA256 string
	Bytes  int64
	// Mime is detected from the content.
	Mime string
	file *os.File
}

// Receive streams source to a temporary file, and stops as soon as it exceeds maxBytes.
func (s *Store) Receive(source io.Reader, maxBytes int64) (*Upload, error) {
	buffered := bufio.NewReader(io.LimitReader(source, maxBytes+1))
	head, err := buffered.Peek(sniffBytes)
	if err != nil && !errors.Is(err, io.EOF) {
		return nil, err
	}
	upload := &Upload{Mime: http.DetectContentType(head)}
	if upload.file, err = os.CreateTemp(s.incomingDirectory, "upload-"); err != nil {
		return nil, err
	}
	digest, output := sha256.New(), bufio.NewWriterSize(upload.file, writeBufferBytes)
	upload.Bytes, err = buffered.WriteTo(io.MultiWriter(output, digest))
	if err = cmp.Or(err, output.Flush()); err == nil && upload.Bytes > maxBytes {
		err = apperror.New(api.ErrorCodePayloadTooLarge, "attachment size exceeds limit %d bytes", maxBytes)
	}
	if err != nil {
		upload.Discard()
		return nil, err
	}
	upload.SHA256 = hex.EncodeToString(digest.Sum(nil))
	return upload, nil
}

// Discard removes the temporary file, if Commit has not moved it. DeleteAbandoned covers a failure.
func (u *Upload) Discard() {
	_ = u.file.Close()
	_ = os.Remove(u.file.Name())
}

// Commit returns once the upload would survive a power failure.
func (s *Store) Commit(upload *Upload) error {
	path := buildPath(s.originalsDirectory, upload.SHA256)
	if err := upload.moveTo(path); err != nil {
		return err
	}
	return syncDirectory(filepath.Dir(path))
}

func (u *Upload) moveTo(path string) error {
	if err := u.file.Sync(); err != nil {
		return err
	}
	return os.Rename(u.file.Name(), path)
}

// Open returns a stored file.
func (s *Store) Open(digest string) (*os.File, error) {
	return os.Open(buildPath(s.originalsDirectory, digest))
}

// Contains reports whether the volume holds the file.
func (s *Store) Contains(digest string) (bool, error) {
	_, err := os.Stat(buildPath(s.originalsDirectory, digest))
	if errors.Is(err, fs.ErrNotExist) {
		return false, nil
	}
	return err == nil, err
}

// CheckMounted fails when the volume has disappeared.
func (s *Store) CheckMounted() error {
	_, err := os.Stat(s.incomingDirectory)
	return err
}

// DeleteAbandoned removes the temporary files that a killed replica left behind.
func (s *Store) DeleteAbandoned() error {
	entries, err := os.ReadDir(s.incomingDirectory)
	for _, entry := range entries {
		// Info fails for an upload that has finished since ReadDir.
		if info, infoErr := entry.Info(); infoErr == nil && time.Since(info.ModTime()) > abandonedUploadAge {
			err = errors.Join(err, os.Remove(filepath.Join(s.incomingDirectory, entry.Name())))
		}
	}
	return err
}

func buildPath(directory, digest string) string { return filepath.Join(directory, digest[:2], digest) }

func syncDirectory(path string) error {
	directory, err := os.Open(path)
	if err != nil {
		return err
	}
	return errors.Join(directory.Sync(), directory.Close())
}
