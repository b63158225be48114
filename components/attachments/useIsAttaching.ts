import { useIsMutating } from "@tanstack/react-query";

export const ATTACH_MUTATION_KEY = ["attach"];

/** True while a file is being resized or copied, when Submit would omit it. */
export function useIsAttaching(): boolean {
  return useIsMutating({ mutationKey: ATTACH_MUTATION_KEY }) > 0;
}
