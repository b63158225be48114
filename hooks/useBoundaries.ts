import { useQuery } from "@tanstack/react-query";
import { useMemo } from "react";

import { useSession, useUserServices } from "@/context/SignedInContext";

import { useIsScreenVisible } from "./useConnectivity";

/** The outlines of the state and of the user's division. Undefined until the first fetch. */
export function useBoundaries() {
  const { divisionId } = useSession().user;
  const { boundariesQuery } = useUserServices().mapData;
  const subscribed = useIsScreenVisible();
  const boundaries = useQuery({ ...boundariesQuery, subscribed }).data?.data;
  return useMemo(
    () =>
      boundaries && {
        state: boundaries.state ?? null,
        division: boundaries.divisions.find(({ id }) => id === divisionId)?.boundary ?? null,
      },
    [boundaries, divisionId],
  );
}
