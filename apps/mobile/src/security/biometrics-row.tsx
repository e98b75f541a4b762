import { enrolDevice, useRevokeDeviceSecret } from '@hecang/api-client/security';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { refresh } from '../core/api/query-client';
import { forgetDeviceSecret, keepDeviceSecret, passBiometrics } from '../trade-proof/biometrics';
import { TradePasswordSheet } from '../trade-proof/trade-password-sheet';
import { useTrade } from '../trade-proof/use-trade';
import { FailureBanner } from '../ui/Banner';
import { SwitchRow } from '../ui/SwitchRow';
import { toast } from '../ui/Toast';

export function BiometricsRow({ on }: { on: boolean }): ReactNode {
  const { t } = useTranslation('security', { keyPrefix: 'biometrics' });
  const trade = useTrade();
  const turnOff = useRevokeDeviceSecret({
    mutation: { onSuccess: forgetDeviceSecret, onSettled: () => refresh('/security') },
  });

  async function turnOn(): Promise<void> {
    if (!(await passBiometrics(t('turnOn')))) return;
    trade.start({
      summary: t('turnOn'),
      passwordOnly: true,
      send: async (proof) => keepDeviceSecret((await enrolDevice(proof)).deviceSecret),
      onDone: () => toast(t('turnedOn')),
    });
  }

  return (
    <>
      <SwitchRow
        label={t('label')}
        hint={t('hint')}
        value={on}
        disabled={turnOff.isPending}
        onChange={(wanted) => (wanted ? void turnOn() : turnOff.mutate())}
      />
      {!trade.request && <FailureBanner error={on ? turnOff.error : trade.error} />}
      <TradePasswordSheet trade={trade} />
    </>
  );
}
