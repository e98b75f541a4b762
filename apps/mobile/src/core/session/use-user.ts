import { getGetMeQueryKey, useGetMe } from '@hecang/api-client/onboarding';
import type { User } from '@hecang/domain/account/account.schema';
import { queryClient } from '../api/query-client';
import { useSession } from './session-store';

/** Null for a guest. */
export function useUser(): User | null {
  const atSignIn = useSession((state) => state.session?.user);
  const { data } = useGetMe({ query: { enabled: Boolean(atSignIn) } });
  if (!atSignIn) return null;
  return data?.id === atSignIn.id ? data : atSignIn;
}

export const hasAccount = (user: User | null): boolean =>
  user?.accountStatus === 'open' || user?.accountStatus === 'frozen';

/** For a call that answers with the changed user. */
export const showUser = (user: User): void =>
  void queryClient.setQueryData(getGetMeQueryKey(), user);
