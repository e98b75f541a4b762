import type { FundTerms } from '@hecang/domain/fund/fund-terms.schema';
import { chargedFeeRate, feeAtRate } from '@hecang/domain/fund/subscription-fee.rules';
import { unitsIn } from '@hecang/domain/holding/lot.rules';
import { toMoney, type Decimal } from '@hecang/domain/number/decimal';
import type { SoldLot } from '@hecang/domain/order/order.schema';
import type { Sale } from '@hecang/domain/order/sale.rules';
import Big from 'big.js';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { formatEstimate } from '../format/amount-words';
import { formatAmount, formatRate } from '../format/figures';
import { Caption } from '../ui/Caption';
import { Fact } from '../ui/Fact';

/** Lots that pay the same rate are one line, since a plan makes hundreds. */
function bandsOf(lots: readonly SoldLot[]): Record<'rate' | 'units' | 'days', string>[] {
  return [...new Set(lots.map((lot) => lot.rate))].map((rate) => {
    const band = lots.filter((lot) => lot.rate === rate);
    const [most, least] = [band[0]?.daysHeld, band.at(-1)?.daysHeld];
    return {
      rate: formatRate(rate),
      units: formatAmount(unitsIn(band).toFixed()),
      days: most === least ? String(most) : t('trade:redeem.dayRange', { least, most }),
    };
  });
}

export function RedemptionFeeFacts({ sale }: { sale?: Sale | null }): ReactNode {
  const bands = bandsOf(sale?.soldLots ?? []);
  if (bands.length === 1) {
    return (
      <Fact
        label={t('trade:redeem.feeAtRate', { ...bands[0] })}
        value={formatEstimate(sale?.fee)}
      />
    );
  }
  return (
    <>
      <Fact label={t('trade:redeem.fee')} value={formatEstimate(sale?.fee)} />
      {bands.map((band) => (
        <Caption key={band.rate} className="pb-1">
          {t('trade:redeem.unitsAtRate', band)}
        </Caption>
      ))}
    </>
  );
}

interface ProceedsFactsProps {
  proceeds: Decimal | undefined;
  /** The fund that a conversion buys with them. */
  target: FundTerms | undefined;
}

export function ProceedsFacts({ proceeds, target }: ProceedsFactsProps): ReactNode {
  if (!target?.standardFeeRate) {
    return <Fact label={t('trade:redeem.proceeds')} value={formatEstimate(proceeds)} strong />;
  }
  const rate = chargedFeeRate({ ...target, standardFeeRate: target.standardFeeRate });
  const fee = proceeds && feeAtRate(proceeds, rate);
  const invested = proceeds && fee && toMoney(Big(proceeds).minus(fee));
  return (
    <>
      <Fact
        label={t('trade:convert.fee', { rate: formatRate(rate) })}
        value={formatEstimate(fee)}
      />
      <Fact label={t('trade:convert.amount')} value={formatEstimate(invested)} strong />
    </>
  );
}
