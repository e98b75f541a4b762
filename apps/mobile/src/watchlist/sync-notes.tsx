import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOnline } from '../core/api/connectivity';
import { useAppNavigation } from '../core/navigation/use-app-navigation';
import { useUserId } from '../core/session/session-store';
import { Banner } from '../ui/Banner';
import { TextButton } from '../ui/TextButton';
import { useEditQueue } from './edit-queue';
import { syncWatchlist } from './use-watchlist-sync';

/** The offline banner's clause about edits that wait for a connection. */
export function useQueuedNote(): string | undefined {
  const { t } = useTranslation('watchlist');
  const count = useEditQueue((queue) => queue.edits.length);
  return useUserId() && count > 0 ? t('queued', { count }) : undefined;
}

export function SyncFailure(): ReactNode {
  const { t } = useTranslation(['watchlist', 'core']);
  const { edits, failure } = useEditQueue();
  if (!useOnline() || !failure) return null;
  const action = { label: t('core:retry'), onPress: syncWatchlist };
  return (
    <Banner
      tone="danger"
      text={t('unsynced', { count: edits.length, reason: failure })}
      action={action}
    />
  );
}

export function SignInToSync(): ReactNode {
  const { t } = useTranslation('watchlist');
  const navigation = useAppNavigation();
  if (useUserId()) return null;
  return (
    <TextButton
      label={t('signIn')}
      tone="secondary"
      chevron
      onPress={() => navigation.navigate('SignIn')}
    />
  );
}
