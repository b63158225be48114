package testserver

import (
	"context"
	"errors"
	"fmt"
	"net"
	"net/http"
	"os"
	"os/exec"
	"time"

	"machan/server/internal/testclient"
)

const (
	startTimeout      = 30 * time.Second
	startPollInterval = 20 * time.Millisecond
	maxIdleClients    = 4096
)

// Replica is a "machan serve" process. It keeps its address across restarts.
type Replica struct {
	installation *Installation
	address      string
	httpClient   *http.Client
	command      *exec.Cmd
}

// StartReplica starts a server on a free loopback port. The caller must call Stop.
func (i *Installation) StartReplica(ctx context.Context) (*Replica, error) {
	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", "127.0.0.1:0")
	if err != nil {
		return nil, err
	}
	replica := &Replica{
		installation: i, address: listener.Addr().String(),
		httpClient: &http.Client{Transport: &http.Transport{MaxIdleConnsPerHost: maxIdleClients}},
	}
	return replica, errors.Join(listener.Close(), replica.Start(ctx))
}

// Start runs the process and waits until it is healthy.
func (r *Replica) Start(ctx context.Context) (err error) {
	r.command = r.installation.NewCommand(ctx, "serve")
	r.command.Env = append(r.command.Env, "LISTEN_ADDRESS="+r.address)
	if err := r.command.Start(); err != nil {
		return err
	}
	for deadline := time.Now().Add(startTimeout); time.Now().Before(deadline) && ctx.Err() == nil; time.Sleep(startPollInterval) {
		if _, err = r.NewClient("").Call(ctx, http.MethodGet, "/healthz", nil, nil); err == nil {
			return nil
		}
	}
	return fmt.Errorf("replica on %s did not become healthy (exit code %d): %w", r.address, r.Stop(os.Kill), err)
}

// Stop signals the process, waits for it, and returns its exit code, which is -1 after a kill.
func (r *Replica) Stop(signal os.Signal) int {
	// The process may have ended already, and its exit code says all that these errors would.
	_ = r.command.Process.Signal(signal)
	_ = r.command.Wait()
	return r.command.ProcessState.ExitCode()
}

// ProcessID returns the id of the current process.
func (r *Replica) ProcessID() int { return r.command.Process.Pid }

// NewClient returns a client that sends token.
func (r *Replica) NewClient(token string) testclient.Client {
	return testclient.Client{HTTP: r.httpClient, BaseURL: "http://" + r.address, Token: token}
}
