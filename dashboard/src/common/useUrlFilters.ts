import { useSearchParams } from "react-router";
import { z } from "zod";

import schemas from "@/api/schemas.generated.json";

export const MAX_SEARCH_LENGTH = 200;

export const divisionIdSchema = z.string().regex(new RegExp(schemas.DivisionId.pattern));
export const searchTextSchema = z.string().max(MAX_SEARCH_LENGTH);

export type UrlFilters<Shape extends z.ZodRawShape> = Partial<z.infer<z.ZodObject<Shape>>>;

/** Keeps filters in the query string. A value that its schema rejects counts as absent. */
export function useUrlFilters<Shape extends Record<string, z.ZodType<string>>>(shape: Shape) {
  const [searchParams, setSearchParams] = useSearchParams();
  const filters = Object.fromEntries(
    Object.entries(shape).map(([name, schema]) => [
      name,
      schema.safeParse(searchParams.get(name)).data,
    ]),
  ) as UrlFilters<Shape>;

  function updateFilters(changes: UrlFilters<Shape>) {
    // `searchParams` is stale when a debounced change follows another change.
    const nextParams = new URLSearchParams(location.search);
    for (const [name, value] of Object.entries(changes)) {
      if (value) nextParams.set(name, String(value));
      else nextParams.delete(name);
    }
    setSearchParams(nextParams, { replace: true, preventScrollReset: true });
  }

  return {
    filters,
    updateFilters,
    hasFilters: Object.values(filters).some(Boolean),
    clearFilters: () => setSearchParams({}, { replace: true }),
  };
}

export function buildFilterPath(
  pathname: string,
  filters: Record<string, string | undefined>,
): string {
  const entries = Object.entries(filters).flatMap(([name, value]) =>
    value ? [[name, value]] : [],
  );
  return `${pathname}?${new URLSearchParams(entries)}`;
}
