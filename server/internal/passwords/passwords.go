// Package passwords hashes and generates passwords with Argon2id.
package passwords

import (
	"context"
	"crypto/rand"
	"strings"
	"time"

	"github.com/alexedwards/argon2id"
	"golang.org/x/sync/semaphore"

	"machan/server/internal/api"
	"machan/server/internal/apperror"
)

const (
	// These are OWASP's parameters for passwords that people choose.
	chosenMemoryKiB  = 19 * 1024
	chosenIterations = 2
	// A temporary password has 60 random bits, so a cheap hash protects it, and 10,000 take seconds.
	temporaryMemoryKiB  = 256
	temporaryIterations = 1

	// maxConcurrentHashes bounds the memory and processor time that a burst of logins can take.
	maxConcurrentHashes = 2
	queueTimeout        = 10 * time.Second
)

// Hasher limits how many hashes are computed at once.
type Hasher struct{ slots *semaphore.Weighted }

// NewHasher returns a Hasher for the whole process.
func NewHasher() *Hasher { return &Hasher{slots: semaphore.NewWeighted(maxConcurrentHashes)} }

// Hash returns the encoded hash of a password that a person chose.
func (h *Hasher) Hash(ctx context.Context, password string) (string, error) {
	if err := h.acquireSlot(ctx); err != nil {
		return "", err
	}
	defer h.slots.Release(1)
	return argon2id.CreateHash(password, newParameters(chosenMemoryKiB, chosenIterations))
}

// Verify reports whether password matches hash, which is nil for an unknown account. A mismatch
// always costs one full hash, so the response time does not reveal which accounts exist.
func (h *Hasher) Verify(ctx context.Context, password string, hash *string) (bool, error) {
	if err := h.acquireSlot(ctx); err != nil {
		return false, err
	}
	defer h.slots.Release(1)
	if hash != nil {
		isMatch, parameters, err := argon2id.CheckHash(password, *hash)
		if err != nil || isMatch || parameters.Memory >= chosenMemoryKiB {
			return isMatch, err
		}
	}
	_, err := argon2id.CreateHash(password, newParameters(chosenMemoryKiB, chosenIterations))
	return false, err
}

// GenerateTemporary returns a password such as "k7mq-x3ab-tw9e" and its hash.
func GenerateTemporary() (password, hash string, err error) {
	// Base32 has no 8 or 9, which replace the letters that read as 1 and 0 on paper.
	text := strings.ToLower(strings.NewReplacer("L", "8", "O", "9").Replace(rand.Text()))
	password = text[0:4] + "-" + text[4:8] + "-" + text[8:12]
	hash, err = argon2id.CreateHash(password, newParameters(temporaryMemoryKiB, temporaryIterations))
	return password, hash, err
}

func (h *Hasher) acquireSlot(ctx context.Context) error {
	ctx, cancel := context.WithTimeout(ctx, queueTimeout)
	defer cancel()
	if h.slots.Acquire(ctx, 1) != nil {
		return &apperror.Error{Code: api.ErrorCodeServiceUnavailable, Message: "password hash queue is full", RetryAfter: queueTimeout}
	}
	return nil
}

func newParameters(memoryKiB, iterations uint32) *argon2id.Params {
	return &argon2id.Params{Memory: memoryKiB, Iterations: iterations, Parallelism: 1, SaltLength: 16, KeyLength: 32}
}
