import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { reasonOf } from '../core/api/reason-of';
import { useUserId } from '../core/session/session-store';
import { Banner, FailureBanner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Footnote } from '../ui/Footnote';
import { PinInput } from '../ui/PinInput';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { hashTradePassword } from './hash-trade-password';
import { tradeFailureOf } from './trade-failure';
import type { Trade } from './use-trade';

export function TradePasswordSheet({ trade }: { trade: Trade }): ReactNode {
  const { t } = useTranslation(['tradeProof', 'core']);
  const userId = useUserId();
  const { request, error, busy } = trade;
  if (!request || !userId) return null;

  const enter = async (digits: string): Promise<void> =>
    trade.prove({ tradePassword: await hashTradePassword(userId, digits) });

  return (
    <Sheet title={t('title')} onClose={trade.dismiss}>
      <View className="items-center">
        <Text size="label" tone="secondary" className="text-center">
          {request.summary}
        </Text>
        {request.figure !== undefined && (
          <Text size="display" strong>
            {request.figure}
          </Text>
        )}
      </View>
      {error && tradeFailureOf(error) === 'unknown' ? (
        <>
          <Banner tone="danger" text={t('unknown', { reason: reasonOf(error) })} />
          <Button label={t('core:retry')} onPress={trade.retry} />
        </>
      ) : (
        <>
          <PinInput label={t('password')} onEnter={enter} busy={busy} />
          <FailureBanner error={error} />
          {busy && <Footnote text={t('sending')} />}
        </>
      )}
    </Sheet>
  );
}
