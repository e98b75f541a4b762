import { CUT_OFF, type TradingCalendar } from '@hecang/domain/calendar/trading-calendar';
import type { FundTerms } from '@hecang/domain/fund/fund-terms.schema';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDayText } from '../core/time/use-day-text';
import { useOrderDates } from '../core/time/use-order-dates';
import { useTradingCalendar } from '../core/time/use-trading-calendar';
import { Card } from '../ui/Card';
import { Fact } from '../ui/Fact';
import { QueryPart } from '../ui/QueryPart';

interface TradingDatesProps {
  fund: FundTerms;
  side: 'buy' | 'sell';
}

function DateFacts({
  fund,
  side,
  calendar,
}: TradingDatesProps & { calendar: TradingCalendar }): ReactNode {
  const { t } = useTranslation('fund', { keyPrefix: 'dates' });
  const day = useDayText();
  const dates = useOrderDates(calendar)({ fund, toBank: side === 'sell' });
  return (
    <>
      {dates && <Fact label={t('cutOff')} value={day(dates.tradeDate) + CUT_OFF} />}
      <Fact label={t('priced')} value={day(dates?.tradeDate)} />
      <Fact label={t(side === 'buy' ? 'confirmed' : 'toCash')} value={day(dates?.confirmDate)} />
      {side === 'sell' && <Fact label={t('toBank')} value={day(dates?.settleDate)} />}
    </>
  );
}

/** The real dates that an order placed at this moment would have. */
export function TradingDatesCard(order: TradingDatesProps): ReactNode {
  const { t } = useTranslation('fund', { keyPrefix: 'dates' });
  return (
    <Card title={t(order.side)}>
      <QueryPart query={useTradingCalendar()} bare rows={1}>
        {(calendar) => <DateFacts {...order} calendar={calendar} />}
      </QueryPart>
    </Card>
  );
}
