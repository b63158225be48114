import { useQuery } from "@tanstack/react-query";

import { divisionsQuery } from "../api/queries";

export function useDivisionOptions() {
  const { data: divisions = [] } = useQuery(divisionsQuery);
  return divisions.map(({ id, name }) => ({ value: id, label: name }));
}
