package media

import (
	"bytes"
	"context"
	"errors"
	"image"
	"io"
	"io/fs"
	"os"
	"path/filepath"

	"github.com/disintegration/imaging"

	"machan/server/internal/api"
	"machan/server/internal/apperror"
)

const (
	thumbnailSidePixels = 320
	thumbnailQuality    = 70
	// maxDecodedPixels bounds one image, and also the sum of all images being decoded at once.
	maxDecodedPixels = 16_000_000
)

// OpenThumbnail returns a small upright JPEG of a stored image, rendering it on first use.
func (s *Store) OpenThumbnail(ctx context.Context, digest string) (*os.File, error) {
	path := buildPath(s.thumbnailsDirectory, digest)
	if file, err := os.Open(path); !errors.Is(err, fs.ErrNotExist) {
		return file, err
	}
	var encoded bytes.Buffer
	if err := s.renderThumbnail(ctx, digest, &encoded); err != nil {
		return nil, err
	}
	thumbnail, err := s.Receive(&encoded, int64(encoded.Len()))
	if err != nil {
		return nil, err
	}
	defer thumbnail.Discard()
	if err := errors.Join(os.MkdirAll(filepath.Dir(path), directoryMode), thumbnail.moveTo(path)); err != nil {
		return nil, err
	}
	return os.Open(path)
}

func (s *Store) renderThumbnail(ctx context.Context, digest string, output io.Writer) error {
	original, err := s.Open(digest)
	if err != nil {
		return err
	}
	defer original.Close()

	dimensions, _, err := image.DecodeConfig(original)
	pixelCount := int64(dimensions.Width) * int64(dimensions.Height)
	if err != nil || pixelCount <= 0 || pixelCount > maxDecodedPixels {
		return apperror.New(api.ErrorCodeThumbnailUnavailable, "attachment is not an image of at most %d pixels", maxDecodedPixels)
	}
	if _, err := original.Seek(0, io.SeekStart); err != nil {
		return err
	}
	if err := s.decodeSlots.Acquire(ctx, pixelCount); err != nil {
		return err
	}
	defer s.decodeSlots.Release(pixelCount)

	decoded, err := imaging.Decode(original, imaging.AutoOrientation(true))
	if err != nil {
		return apperror.New(api.ErrorCodeThumbnailUnavailable, "image cannot be decoded: %v", err)
	}
	resized := imaging.Fit(decoded, thumbnailSidePixels, thumbnailSidePixels, imaging.Box)
	return imaging.Encode(output, resized, imaging.JPEG, imaging.JPEGQuality(thumbnailQuality))
}
