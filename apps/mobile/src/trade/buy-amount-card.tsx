import type { FundTerms } from '@hecang/domain/fund/fund-terms.schema';
import { chargedFeeRate, subscriptionFee } from '@hecang/domain/fund/subscription-fee.rules';
import type { Decimal } from '@hecang/domain/number/decimal';
import type { OrderDates } from '@hecang/domain/order/order-dates.rules';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatAmount, formatRate, formatYuan } from '../format/figures';
import { AmountField } from '../ui/AmountField';
import { Card } from '../ui/Card';
import { Fact } from '../ui/Fact';
import { Text } from '../ui/Text';
import { NavDateFact } from './nav-date-fact';
import type { BuyFacts, BuyForm } from './use-buy-form';
import { useDayText } from './use-order-dates';

export const ROUND_AMOUNTS = ['1,000', '5,000', '10,000'].map((value) => ({ label: value, value }));

export function FeeFact({ fund, amount }: { fund: FundTerms; amount?: Decimal }): ReactNode {
  const { t } = useTranslation('trade');
  const { standardFeeRate, discountExcluded } = fund;
  if (standardFeeRate === null) return null;
  const terms = { standardFeeRate, discountExcluded };
  const fees = amount ? subscriptionFee(amount, terms) : undefined;
  const label = t('buy.fee', { rate: formatRate(chargedFeeRate(terms)) });
  return (
    <Fact label={label} value={formatYuan(fees?.fee)} strong>
      {fees?.fee !== fees?.standardFee && (
        <Text size="caption" tone="muted" className="line-through">
          {formatYuan(fees?.standardFee)}
        </Text>
      )}
    </Fact>
  );
}

interface BuyAmountCardProps extends Pick<BuyFacts, 'fund' | 'balance'> {
  form: BuyForm;
  dates: OrderDates | undefined;
}

export function BuyAmountCard({ fund, balance, form, dates }: BuyAmountCardProps): ReactNode {
  const { t } = useTranslation('trade', { keyPrefix: 'buy' });
  const dayText = useDayText();
  const allCash = form.source === 'cash' ? [{ label: t('all'), value: formatAmount(balance) }] : [];
  return (
    <Card className="pb-2.5">
      <AmountField
        {...form.amount.binding}
        label={t('amount')}
        placeholder={t('minimum', { amount: formatYuan(fund.minAmount) })}
        hint={fund.dailyCap ? t('dailyCap', { amount: formatYuan(fund.dailyCap) }) : undefined}
        presets={[...ROUND_AMOUNTS, ...allCash]}
        onChange={form.trade.clearError}
        onSubmitEditing={form.submit}
      />
      <FeeFact fund={fund} amount={form.amount.value} />
      <NavDateFact fund={fund} tradeDate={dates?.tradeDate} />
      <Fact label={t('confirmedOn')} value={dayText(dates?.confirmDate)} />
    </Card>
  );
}
