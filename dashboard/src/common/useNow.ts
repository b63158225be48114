import { useInterval } from "@mantine/hooks";
import { useState } from "react";

import { SECOND_MS } from "@/utils/duration";

/** The current time, renewed often enough for labels such as "12 min ago". */
export function useNow(): number {
  const [now, setNow] = useState(Date.now);
  useInterval(() => setNow(Date.now()), 20 * SECOND_MS, { autoInvoke: true });
  return now;
}
