// Command faultrun syncs simulated phones with two replicas while it injects faults, and then checks
// that every acknowledged report, byte and alert exists exactly once. It needs Linux and prlimit.
package main

import (
	"context"
	"flag"
	"fmt"
	"math/rand/v2"
	"os"
	"time"

	"golang.org/x/sync/errgroup"

	"machan/server/internal/api"
	"machan/server/internal/testfcm"
	"machan/server/internal/testserver"
)

const (
	replicaCount = 2
	runTimeout   = 15 * time.Minute
)

// cluster is the system under test.
type cluster struct {
	*testserver.Installation
	replicas []*testserver.Replica
	gateway  *testfcm.Gateway
	staff    testserver.Staff
	events   *counter
}

func main() {
	phoneCount := flag.Int("phones", 200, "number of simulated phones")
	reportCount := flag.Int("reports", 10, "reports per phone")
	seed := flag.Uint64("seed", 1, "seed for the reports and the fault schedule")
	flag.Parse()

	testserver.RunTool(runTimeout, func(ctx context.Context, installation *testserver.Installation) (err error) {
		system := &cluster{Installation: installation, events: newCounter()}
		if system.gateway, err = testfcm.Start(installation.Directory); err != nil {
			return err
		}
		defer system.stop()
		if err := system.start(ctx, *phoneCount); err != nil {
			return err
		}
		phones, err := system.syncUnderFaults(ctx, *reportCount, *seed)
		system.events.print()
		if err != nil {
			return err
		}
		return system.verify(ctx, phones)
	})
}

// start gives every division one supervisor with a registered device.
func (c *cluster) start(ctx context.Context, phoneCount int) (err error) {
	if c.staff, err = c.SeedDepartment(ctx, phoneCount, testserver.DivisionCount); err != nil {
		return err
	}
	err = c.DB.Exec(`UPDATE sessions SET push_token = division_id, push_platform = 'android', push_locale = 'en'
		FROM users WHERE users.id = user_id AND role = 'supervisor'`).Error
	if err != nil {
		return err
	}
	c.Environment = append(c.Environment, c.gateway.ListEnvironment()...)
	for range replicaCount {
		replica, err := c.StartReplica(ctx)
		if err != nil {
			return err
		}
		c.replicas = append(c.replicas, replica)
	}
	return nil
}

func (c *cluster) stop() {
	for _, replica := range c.replicas {
		replica.Stop(os.Kill)
	}
	c.gateway.Close()
}

func (c *cluster) syncUnderFaults(ctx context.Context, reportCount int, seed uint64) (phones []*phone, err error) {
	group, syncCtx := errgroup.WithContext(ctx)
	for index, account := range c.staff[api.RoleField] {
		current := &phone{cluster: c, account: account, random: rand.New(rand.NewPCG(seed, uint64(index+1)))}
		phones = append(phones, current)
		group.Go(func() error { return current.fileReports(syncCtx, reportCount) })
	}
	synced := make(chan error, 1)
	go func() { synced <- group.Wait() }()

	if err := c.injectFaults(ctx, syncCtx.Done(), rand.New(rand.NewPCG(seed, 0))); err != nil {
		return nil, fmt.Errorf("inject fault: %w", err)
	}
	return phones, <-synced
}
