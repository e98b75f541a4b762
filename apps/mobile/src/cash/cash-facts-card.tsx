import { useGetCash } from '@hecang/api-client/cash';
import { INSTANT_DAILY_CAP } from '@hecang/domain/cash/cash.rules';
import Big from 'big.js';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatYuan } from '../format/figures';
import { useMask } from '../ui/Amount';
import { Card } from '../ui/Card';
import { Fact } from '../ui/Fact';
import { NoFeeFact } from './no-fee-fact';
import { useSettlementDay } from './use-settlement-day';

export function CashFactsCard({ isInvestor }: { isInvestor: boolean }): ReactNode {
  const { t } = useTranslation('cash');
  const mask = useMask();
  const cash = useGetCash({ query: { enabled: isInvestor } }).data;
  const [arrival] = useSettlementDay();
  const instantRemaining = isInvestor ? cash?.instantRemaining : INSTANT_DAILY_CAP;
  return (
    <Card>
      {cash && Big(cash.frozen).gt(0) && (
        <Fact label={t('frozen')} value={mask(formatYuan(cash.frozen))} strong />
      )}
      <Fact label={t('instantRemaining')} value={formatYuan(instantRemaining)} strong />
      <Fact label={t('withdraw.instant')} value={t('withdraw.instantTiming')} />
      <Fact label={t('withdraw.normal')} value={t('withdraw.normalHint', { day: arrival.text })} />
      <NoFeeFact />
    </Card>
  );
}
