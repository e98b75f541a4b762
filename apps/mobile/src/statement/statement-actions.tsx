import { mailStatement } from '@hecang/api-client/statement';
import type { StatementAddress, StatementRequest } from '@hecang/domain/statement/statement.schema';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FailureBanner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { toast } from '../ui/Toast';
import { AddressSheet } from './address-sheet';
import { saveStatement } from './save-statement';

interface StatementActionsProps {
  request: StatementRequest;
  address?: StatementAddress;
}

/** With no address yet, mailing verifies one first and then carries on. */
export function StatementActions({ request, address }: StatementActionsProps): ReactNode {
  const { t } = useTranslation('statement');
  const [verifying, setVerifying] = useState(false);
  const save = useMutation({ mutationFn: () => saveStatement(request) });
  const mail = useMutation({
    mutationFn: (_email: string) => mailStatement(request),
    onSuccess: (_nothing, email) => toast(t('mailed', { email })),
  });
  const latest = save.submittedAt > mail.submittedAt ? save : mail;
  return (
    <>
      <FailureBanner error={latest.error} />
      <View className="flex-row gap-3">
        {address?.canMail && (
          <Button
            label={t('mail')}
            variant="secondary"
            busy={mail.isPending}
            onPress={() => (address.email ? mail.mutate(address.email) : setVerifying(true))}
            className="flex-1"
          />
        )}
        <Button label={t('save')} busy={save.isPending} onPress={save.mutate} className="flex-1" />
      </View>
      {verifying && <AddressSheet onVerified={mail.mutate} onClose={() => setVerifying(false)} />}
    </>
  );
}
