import { MutationCache, QueryClient } from "@tanstack/react-query";

import { playHaptic } from "../haptics";

// networkMode "always" makes a request fail while offline. The default would queue it.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: "always", refetchOnReconnect: true, retry: false },
    mutations: { networkMode: "always", gcTime: 0 },
  },
  mutationCache: new MutationCache({ onError: () => playHaptic("refusal") }),
});
