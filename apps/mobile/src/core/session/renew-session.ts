import { isRefusal, problemOf } from '@hecang/api-client/problem';
import { refreshTokens } from '@hecang/api-client/sign-in';
import { t } from 'i18next';
import { toast } from '../../ui/Toast';
import { currentSession, setSession } from './session-store';

let renewal: Promise<void> | undefined;

/** For a sign-in that the server has ended, which the person would not otherwise notice. */
export function endSession(): void {
  setSession(null);
  toast(t('ended', { ns: 'signIn' }));
}

async function renew(refreshToken: string): Promise<void> {
  const renewed = await refreshTokens({ refreshToken }).catch((error: unknown) => {
    // Only the server's refusal signs out. A lost connection or a rate limit does not.
    if (isRefusal(error) && problemOf(error)?.status !== 429) return null;
    throw error;
  });
  if (currentSession()?.refreshToken !== refreshToken) return;
  if (renewed) setSession(renewed);
  else endSession();
}

/** All the calls that were refused with one token share one refresh. */
export async function renewSession(refusedToken: string): Promise<void> {
  const session = currentSession();
  if (session?.token !== refusedToken) return;
  renewal ??= renew(session.refreshToken).finally(() => (renewal = undefined));
  await renewal;
}
