import { daysBetween } from '@hecang/domain/calendar/business-date';
import type { FundTerms } from '@hecang/domain/fund/fund-terms.schema';
import { sellableFrom, type Lot } from '@hecang/domain/holding/lot.rules';
import type { OrderDates } from '@hecang/domain/order/order-dates.rules';
import { redemptionRate } from '@hecang/domain/order/sale.rules';
import Big from 'big.js';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useToday } from '../core/time/business-time';
import { formatUnits } from '../format/amount-words';
import { formatAmount, formatRate, UNKNOWN } from '../format/figures';
import { formatPastDay } from '../format/moments';
import { useMask } from '../ui/Amount';
import { MoneyRow } from '../ui/MoneyRow';

interface LotRowProps {
  lot: Lot;
  fund: FundTerms;
  /** Those of a sale placed now. Absent while next year's calendar is awaited. */
  saleDates?: OrderDates;
}

export function LotRow({ lot, fund, saleDates }: LotRowProps): ReactNode {
  const { t } = useTranslation('assets');
  const today = useToday();

  function costOfSelling(): string {
    if (!saleDates) return UNKNOWN;
    const from = sellableFrom(lot, fund.holdingDays);
    if (from > saleDates.tradeDate)
      return t('lots.sellableFrom', { day: formatPastDay(from, today) });
    const daysHeld = daysBetween(lot.confirmDate, saleDates.confirmDate);
    const rate = redemptionRate(fund.redemptionLadder, daysHeld);
    return Big(rate).eq(0) ? t('lots.free') : t('lots.rate', { rate: formatRate(rate) });
  }

  return (
    <MoneyRow
      label={t('lots.confirmed', { day: lot.confirmDate })}
      hint={`${t('lots.held', { days: daysBetween(lot.confirmDate, today) })} · ${costOfSelling()}`}
      amount={formatUnits(lot.units)}
      note={t('lots.cost', { amount: useMask()(formatAmount(lot.cost)) })}
    />
  );
}
