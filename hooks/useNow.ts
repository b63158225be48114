import { useEffect, useState } from "react";

import { useServices } from "@/context/AppContext";
import { SECOND_MS } from "@/utils/duration";

const UPDATE_INTERVAL_MS = 30 * SECOND_MS;

/** The wall-clock time, updated twice a minute. */
export function useNow(): number {
  const { clock } = useServices().device;
  const [reading, setReading] = useState(() => ({ now: clock.getTime() }));
  useEffect(
    () => clock.startTimer(() => setReading({ now: clock.getTime() }), UPDATE_INTERVAL_MS),
    [clock, reading],
  );
  return reading.now;
}
