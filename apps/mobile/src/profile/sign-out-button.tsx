import { useSignOut } from '@hecang/api-client/auth';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { setSession } from '../core/session/session-store';
import { Button } from '../ui/Button';
import { ConfirmSheet } from '../ui/ConfirmSheet';

export function SignOutButton(): ReactNode {
  const { t } = useTranslation('profile', { keyPrefix: 'signOut' });
  const [asking, setAsking] = useState(false);
  // The device forgets the sign-in even when the server cannot be told.
  const signOut = useSignOut({ mutation: { onSettled: () => setSession(null) } });
  return (
    <>
      <Button label={t('action')} variant="secondary" onPress={() => setAsking(true)} />
      {asking && (
        <ConfirmSheet
          title={t('title')}
          text={t('hint')}
          confirm={{ label: t('confirm'), busy: signOut.isPending, onPress: signOut.mutate }}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
