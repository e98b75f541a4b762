import { isRefusal, problemOf } from '@hecang/api-client/problem';
import { getGetSignedInStaffQueryKey } from '@hecang/api-client/staff-session';
import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';

export const SESSION_KEY = getGetSignedInStaffQueryKey();

export const isSignedOut = (error: unknown): boolean => problemOf(error)?.status === 401;

/** Shows the sign-in page, and drops what the last member saw. */
export function forgetSession(): void {
  queryClient.setQueryData(SESSION_KEY, null);
  queryClient.removeQueries({ predicate: ({ queryKey }) => queryKey[0] !== SESSION_KEY[0] });
}

function onError(error: unknown): void {
  if (isSignedOut(error)) forgetSession();
}

export const queryClient: QueryClient = new QueryClient({
  queryCache: new QueryCache({ onError }),
  // Any change may alter what is on the page, so no page has to say which.
  mutationCache: new MutationCache({ onError, onSuccess: () => queryClient.invalidateQueries() }),
  defaultOptions: {
    queries: {
      retry: (failures, error) => !isRefusal(error) && failures < 1,
      // Reading personal data is audited, so switching windows must not read it again.
      refetchOnWindowFocus: false,
      networkMode: 'always',
    },
    mutations: { networkMode: 'always' },
  },
});
