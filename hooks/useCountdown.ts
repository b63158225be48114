import { useEffect, useState } from "react";

import { useServices } from "@/context/AppContext";
import { SECOND_MS } from "@/utils/duration";

/** Counts down once a second, from the mount to zero. */
export function useCountdown(totalSeconds: number): number {
  const { clock } = useServices().device;
  const [remainingSeconds, setRemainingSeconds] = useState(totalSeconds);

  useEffect(() => {
    const cancelTimers = Array.from({ length: totalSeconds }, (_, index) =>
      clock.startTimer(() => setRemainingSeconds(index), (totalSeconds - index) * SECOND_MS),
    );
    return () => cancelTimers.forEach((cancelTimer) => cancelTimer());
  }, [clock, totalSeconds]);

  return remainingSeconds;
}
