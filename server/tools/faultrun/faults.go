package main

import (
	"context"
	"errors"
	"math/rand/v2"
	"os"
	"os/exec"
	"strconv"
	"time"

	"machan/server/internal/testserver"
)

const (
	maxFaultInterval   = 1500 * time.Millisecond
	fullVolumeDuration = 700 * time.Millisecond
	// fullVolumeFileBytes is below every photo's size, so each write fails part of the way through.
	fullVolumeFileBytes = "20000"
)

// injectFaults cycles through the server-side faults at random intervals until done closes.
func (c *cluster) injectFaults(ctx context.Context, done <-chan struct{}, random *rand.Rand) (err error) {
	for index := 0; err == nil; index++ {
		select {
		case <-done:
			return nil
		case <-time.After(time.Duration(random.Int64N(int64(maxFaultInterval)))):
		}
		switch index % 3 {
		case 0:
			c.events.add("fault: replica killed with SIGKILL")
			replica := c.replicas[random.IntN(len(c.replicas))]
			replica.Stop(os.Kill)
			err = replica.Start(ctx)
		case 1:
			c.events.add("fault: every PostgreSQL connection dropped")
			err = c.Database.TerminateConnections(ctx)
		default:
			c.events.add("fault: media volume full")
			err = c.limitFileSize(ctx, fullVolumeFileBytes)
			time.Sleep(fullVolumeDuration)
			err = errors.Join(err, c.limitFileSize(ctx, "unlimited"))
		}
	}
	return err
}

// limitFileSize makes the kernel refuse the replicas' writes as a full volume does, without the
// privileges that mounting a small one needs.
func (c *cluster) limitFileSize(ctx context.Context, softLimit string) error {
	for _, replica := range c.replicas {
		command := exec.CommandContext(ctx, "prlimit", "--pid", strconv.Itoa(replica.ProcessID()), "--fsize="+softLimit+":")
		if _, err := testserver.RunCommand(command); err != nil {
			return err
		}
	}
	return nil
}
