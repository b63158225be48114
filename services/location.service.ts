import { Mutex } from "async-mutex";
import { createStore } from "zustand/vanilla";

import type { Device, LocationPermissionStatus, Unsubscribe } from "@/device/types";
import { isFixFresh, type LocationFix, MAX_FIX_AGE_MS, normalizeFix } from "@/domain/location";
import { SECOND_MS } from "@/utils/duration";

// Android's quick settings switch the GPS without any event to the app.
const RECHECK_INTERVAL_MS = 3 * SECOND_MS;

export interface LocationState {
  /** Null until the first check. */
  permission: LocationPermissionStatus | null;
  isEnabled: boolean;
  /** Null when there is no fresh fix. */
  fix: LocationFix | null;
}

export function isLocationAllowed(permission: LocationState["permission"]): boolean {
  return permission === "granted" || permission === "approximate";
}

export function isLocationRefused(permission: LocationState["permission"]): boolean {
  return permission === "denied" || permission === "blocked";
}

/** Runs one GPS watch for as long as any visible screen holds it. */
export function createLocationService({ location, clock, logError }: Device) {
  const store = createStore<LocationState>(() => ({
    permission: null,
    isEnabled: true,
    fix: null,
  }));
  const mutex = new Mutex();
  let holderCount = 0;
  let previousFix: LocationFix | null = null;
  let stopWatch: Unsubscribe | undefined;
  let cancelFixExpiry: Unsubscribe | undefined;
  let cancelRecheck: Unsubscribe | undefined;

  function handleFix(fix: LocationFix): void {
    const isFresh = isFixFresh(fix, previousFix, clock.getTime());
    previousFix = fix;
    if (!isFresh) return;
    store.setState({ fix: normalizeFix(fix) });
    cancelFixExpiry?.();
    cancelFixExpiry = clock.startTimer(() => store.setState({ fix: null }), MAX_FIX_AGE_MS);
  }

  function endWatch(): void {
    stopWatch?.();
    stopWatch = undefined;
    previousFix = null;
    cancelFixExpiry?.();
    store.setState({ fix: null });
  }

  async function reconcileWatch(): Promise<void> {
    cancelRecheck?.();
    if (holderCount === 0) return endWatch();
    cancelRecheck = clock.startTimer(updateWatch, RECHECK_INTERVAL_MS);

    const [permission, isEnabled] = await Promise.all([
      location.getPermission(),
      location.isEnabled(),
    ]);
    store.setState({ permission, isEnabled });
    if (!isEnabled || !isLocationAllowed(permission)) return endWatch();
    stopWatch ??= await location.watchPosition(handleFix, endWatch);
  }

  function updateWatch(): Promise<void> {
    return mutex
      .runExclusive(reconcileWatch)
      .catch((error) => logError("updating the location watch failed", error));
  }

  /** Returns the function that releases the watch. */
  function acquireWatch(): Unsubscribe {
    holderCount += 1;
    void updateWatch();
    return () => {
      holderCount -= 1;
      void updateWatch();
    };
  }

  async function requestPermission(): Promise<boolean> {
    const permission = await location.requestPermission();
    store.setState({ permission });
    await updateWatch();
    return isLocationAllowed(permission);
  }

  return { store, acquireWatch, requestPermission };
}
