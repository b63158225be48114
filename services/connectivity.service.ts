import { createStore } from "zustand/vanilla";

import type { ConnectionType, Device, Unsubscribe } from "@/device/types";

export interface ConnectivityState {
  connectionType: ConnectionType;
  isForeground: boolean;
}

export type ConnectivityService = ReturnType<typeof createConnectivityService>;

export function createConnectivityService({ network, lifecycle, logError }: Device) {
  // Until the type is known, a metered connection is the assumption that breaks no rule.
  const store = createStore<ConnectivityState>(() => ({
    connectionType: "cellular",
    isForeground: lifecycle.isForeground(),
  }));

  /** A suspended app receives no network events, so the type is read again when it resumes. */
  async function refreshConnectionType(): Promise<void> {
    try {
      store.setState({ connectionType: await network.getConnectionType() });
    } catch (error) {
      logError("reading the connection type failed", error);
    }
  }

  function startMonitoring(): Unsubscribe {
    const unsubscribeNetwork = network.onChange((connectionType) =>
      store.setState({ connectionType }),
    );
    const unsubscribeLifecycle = lifecycle.onChange(async (isForeground) => {
      if (isForeground) await refreshConnectionType();
      store.setState({ isForeground: lifecycle.isForeground() });
    });
    return () => {
      unsubscribeNetwork();
      unsubscribeLifecycle();
    };
  }

  const isOnline = () => store.getState().connectionType !== "none";

  return { store, isOnline, refreshConnectionType, startMonitoring };
}
