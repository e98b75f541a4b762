import { invalidateUnder } from '@hecang/api-client/live';
import { QueryClient } from '@tanstack/react-query';

export const FRESH_MS = 15_000;
export const CACHE_LIFE_MS = 14 * 86_400_000;

export const queryClient = new QueryClient({
  defaultOptions: {
    // A failure shows its reason and a retry at once.
    queries: { staleTime: FRESH_MS, gcTime: CACHE_LIFE_MS, retry: false },
    // Offline, a change fails. It never waits to be sent later.
    mutations: { networkMode: 'always', gcTime: 0 },
  },
});

/** Reads again everything under a URL, such as `/plans`. */
export const refresh = (path: string): Promise<void> => invalidateUnder(queryClient, path);

/** No trade changes these, and their long lists would be read again page by page. */
const PUBLIC_PATHS = /^\/(funds|indices|news|boards|posts)/;

/** Reads again whatever a trade may have changed. */
export const refreshAfterTrade = (): Promise<void> =>
  queryClient.invalidateQueries({
    predicate: ({ queryKey }) => !PUBLIC_PATHS.test(String(queryKey[0])),
  });
