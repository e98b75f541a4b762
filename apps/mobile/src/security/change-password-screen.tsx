import { changeTradePassword } from '@hecang/api-client/security';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../core/navigation/use-app-navigation';
import { ForgotPasswordLink } from '../trade-proof/forgot-password-link';
import { hashTradePassword } from '../trade-proof/hash-trade-password';
import { NewPasswordCard } from '../trade-proof/new-password-card';
import { PinCard } from '../trade-proof/pin-card';
import { FailureBanner } from '../ui/Banner';
import { Screen } from '../ui/Screen';
import { toast } from '../ui/Toast';

export function ChangePasswordScreen(): ReactNode {
  const { t } = useTranslation('security', { keyPrefix: 'change' });
  const navigation = useAppNavigation();
  const [current, setCurrent] = useState('');
  const change = useMutation({
    mutationFn: async (chosen: string) =>
      changeTradePassword({
        tradePassword: await hashTradePassword(current),
        newTradePassword: await hashTradePassword(chosen),
      }),
    onSuccess: () => {
      toast(t('done'));
      navigation.goBack();
    },
    onError: () => setCurrent(''),
  });

  return (
    <Screen title={t('title')}>
      {current ? (
        <NewPasswordCard onChosen={change.mutate} busy={change.isPending} />
      ) : (
        <>
          <PinCard label={t('current')} hint={t('currentHint')} onEnter={setCurrent}>
            <FailureBanner error={change.error} />
          </PinCard>
          <ForgotPasswordLink onPress={() => navigation.replace('ResetPassword')} />
        </>
      )}
    </Screen>
  );
}
