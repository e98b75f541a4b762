import type { FundTerms } from '@hecang/domain/fund/fund-terms.schema';
import { chargedFeeRate, subscriptionFee } from '@hecang/domain/fund/subscription-fee.rules';
import type { Decimal } from '@hecang/domain/number/decimal';
import type { OrderDates } from '@hecang/domain/order/order-dates.rules';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDayText } from '../core/time/use-day-text';
import { formatRate, formatYuan } from '../format/figures';
import { amountPresets } from '../ui/amount-presets';
import { AmountField } from '../ui/AmountField';
import { Caption } from '../ui/Caption';
import { Card } from '../ui/Card';
import { Fact } from '../ui/Fact';
import { NavDateFact } from './nav-date-fact';
import type { BuyFacts, BuyForm } from './use-buy-form';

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
        <Caption className="line-through">{formatYuan(fees?.standardFee)}</Caption>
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
  return (
    <Card className="pb-2.5">
      <AmountField
        {...form.amount.binding}
        label={t('amount')}
        placeholder={t('minimum', { amount: formatYuan(fund.minAmount) })}
        hint={fund.dailyCap ? t('dailyCap', { amount: formatYuan(fund.dailyCap) }) : undefined}
        presets={amountPresets(form.source === 'cash' ? balance : undefined, fund.minAmount)}
        onChange={form.trade.clearError}
        onSubmitEditing={form.submit}
      />
      <FeeFact fund={fund} amount={form.amount.value} />
      <NavDateFact fund={fund} tradeDate={dates?.tradeDate} />
      <Fact label={t('confirmedOn')} value={dayText(dates?.confirmDate)} />
    </Card>
  );
}
