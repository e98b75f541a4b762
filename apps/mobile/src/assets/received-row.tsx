import type { ReceivedDistribution } from '@hecang/domain/holding/holding.schema';
import Big from 'big.js';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatAmount, formatProfit } from '../format/figures';
import { useNarrow } from '../theme/use-narrow';
import { useMask } from '../ui/Amount';
import { MoneyRow } from '../ui/MoneyRow';

export function ReceivedRow({ kind, date, rate, amount, units }: ReceivedDistribution): ReactNode {
  const { t } = useTranslation(['assets', 'core']);
  const mask = useMask();
  const hint = [date, t(`received.rate.${kind}`, { rate })].join(useNarrow() ? '\n' : ' · ');
  if (kind === 'split') {
    const added = t('core:unitCount', { units: formatProfit(units) });
    return (
      <MoneyRow
        label={t('received.split')}
        hint={hint}
        amount={added}
        note={t('received.sameCost')}
      />
    );
  }
  const inCash = Big(units).eq(0);
  const dividend = t(inCash ? 'dividendMode.cash' : 'dividendMode.reinvest');
  return (
    <MoneyRow
      label={kind === 'income' ? t('received.income') : dividend}
      hint={hint}
      amount={formatProfit(amount)}
      note={
        inCash ? t('received.toCash') : t('received.toUnits', { units: mask(formatAmount(units)) })
      }
    />
  );
}
