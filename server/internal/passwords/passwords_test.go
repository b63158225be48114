package passwords

import (
	"testing"
	"testing/synctest"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestChosenPasswordGetsFullStrengthHash(t *testing.T) {
	hash, err := NewHasher().Hash(t.Context(), "a chosen password")

	require.NoError(t, err)
	assert.Contains(t, hash, "$argon2id$v=19$m=19456,t=2,p=1$")
}

func TestTemporaryPasswordHasNoAmbiguousCharacter(t *testing.T) {
	for range 50 {
		password, _, err := GenerateTemporary()

		require.NoError(t, err)
		assert.Regexp(t, `^([a-km-np-z2-9]{4}-?){3}$`, password)
	}
}

func TestHashIsRefusedWhileEverySlotStaysTaken(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		hasher := NewHasher()
		require.True(t, hasher.slots.TryAcquire(maxConcurrentHashes))

		_, err := hasher.Verify(t.Context(), "a password", nil)

		require.ErrorContains(t, err, "queue is full")
	})
}
