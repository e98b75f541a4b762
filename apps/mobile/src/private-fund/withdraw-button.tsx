import { useWithdrawSubscription } from '@hecang/api-client/subscription';
import { reasonNotWithdrawable } from '@hecang/domain/private-fund/subscription.rules';
import type { Subscription } from '@hecang/domain/private-fund/subscription.schema';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { refreshAfterTrade } from '../core/api/query-client';
import { useNow } from '../core/time/business-time';
import { formatYuan } from '../format/figures';
import { useTradingBlock } from '../trade-proof/use-trading-block';
import { Button } from '../ui/Button';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { Footnote } from '../ui/Footnote';

export function WithdrawButton({ request }: { request: Subscription }): ReactNode {
  const { t } = useTranslation('privateFund', { keyPrefix: 'withdraw' });
  const [asking, setAsking] = useState(false);
  const withdrawal = useWithdrawSubscription({
    mutation: { onSettled: () => refreshAfterTrade() },
  });
  const tooLate = reasonNotWithdrawable(request, useNow());
  const block = useTradingBlock();
  if (tooLate) return <Footnote text={tooLate} />;

  const onPress = (): void => withdrawal.mutate({ id: request.id });
  return (
    <>
      {block !== null && <Footnote text={block} />}
      <Button
        label={t('action')}
        variant="secondary"
        disabled={block !== null}
        onPress={() => setAsking(true)}
      />
      {asking && (
        <ConfirmSheet
          title={t('title')}
          text={t('text', { amount: formatYuan(request.amount) })}
          cancelLabel={t('keep')}
          confirm={{ label: t('confirm'), variant: 'danger', busy: withdrawal.isPending, onPress }}
          error={withdrawal.error}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
