import { MutationCache, QueryClient } from "@tanstack/react-query";

import { hasErrorCode } from "@/api/errors";

export const queryClient: QueryClient = new QueryClient({
  defaultOptions: {
    // The server may be on the office network, which the browser's online flag says nothing about.
    queries: {
      networkMode: "always",
      retry: (failureCount, error) => failureCount === 0 && hasErrorCode(error, "network_error"),
    },
    mutations: { networkMode: "always" },
  },
  // Any change can move a count or a list on screen, and few queries are active at once.
  mutationCache: new MutationCache({ onSettled: () => void queryClient.invalidateQueries() }),
});
