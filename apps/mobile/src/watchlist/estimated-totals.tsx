import { timeOf } from '@hecang/domain/calendar/business-date';
import type { Fund } from '@hecang/domain/fund/fund.schema';
import type { Holding } from '@hecang/domain/holding/holding.schema';
import {
  averageEstimatedChange,
  estimatedProfit,
} from '@hecang/domain/watchlist/estimated-total.rules';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useLiveEstimates } from '../fund/use-live-estimate';
import { Caption } from '../ui/Caption';
import { Card } from '../ui/Card';
import { Profit, Return } from '../ui/Change';

type TotalProps = PropsWithChildren<{ label: string; leftOut: number }>;

function Total({ label, leftOut, children }: TotalProps): ReactNode {
  const { t } = useTranslation('watchlist');
  return (
    <View className="flex-1">
      <Caption tone="secondary">{label}</Caption>
      {children}
      {leftOut > 0 && <Caption>{t('total.leftOut', { count: leftOut })}</Caption>}
    </View>
  );
}

interface EstimatedTotalsProps {
  funds: readonly Fund[];
  holdings: readonly Holding[];
}

export function EstimatedTotals({ funds, holdings }: EstimatedTotalsProps): ReactNode {
  const { t } = useTranslation('watchlist', { keyPrefix: 'total' });
  const live = useLiveEstimates(funds);
  const change = averageEstimatedChange(live);
  const profit = estimatedProfit(live, holdings);
  const latest = live
    .flatMap((fund) => fund.estimateAt ?? [])
    .sort()
    .at(-1);
  return (
    <Card className="gap-2">
      <View className="flex-row gap-2">
        <Total label={t('change')} leftOut={change.leftOut}>
          <Return value={change.value} size="title" strong />
        </Total>
        {profit && (
          <Total label={t('profit')} leftOut={profit.leftOut}>
            <Profit value={profit.value} size="title" strong />
          </Total>
        )}
      </View>
      {latest !== undefined && (
        <Caption className="border-t border-rule pt-2">
          {t('note', { time: timeOf(latest) })}
        </Caption>
      )}
    </Card>
  );
}
