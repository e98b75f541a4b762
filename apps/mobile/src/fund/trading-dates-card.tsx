import { dateOf } from '@hecang/domain/calendar/business-date';
import { dayText } from '@hecang/domain/calendar/date-text';
import {
  BeyondCalendarError,
  CUT_OFF,
  type TradingCalendar,
} from '@hecang/domain/calendar/trading-calendar';
import type { FundTerms } from '@hecang/domain/fund/fund-terms.schema';
import { orderDates, type OrderDates } from '@hecang/domain/order/order-dates.rules';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useNow } from '../core/time/business-time';
import { useTradingCalendar } from '../core/time/use-trading-calendar';
import { Banner } from '../ui/Banner';
import { Card } from '../ui/Card';
import { Fact } from '../ui/Fact';
import { QueryView } from '../ui/QueryView';
import { Skeleton } from '../ui/Skeleton';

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
  const now = useNow();
  let dates: OrderDates;
  try {
    dates = orderDates(calendar, calendar.tradeDateAt(now), { fund, toBank: side === 'sell' });
  } catch (error) {
    if (error instanceof BeyondCalendarError) return <Banner text={error.message} />;
    throw error;
  }
  const day = (step: keyof OrderDates): string => dayText(dates[step], dateOf(now));
  return (
    <>
      <Fact label={t('cutOff')} value={day('tradeDate') + CUT_OFF} />
      <Fact label={t('priced')} value={day('tradeDate')} />
      <Fact label={t(side === 'buy' ? 'confirmed' : 'toCash')} value={day('confirmDate')} />
      {side === 'sell' && <Fact label={t('toBank')} value={day('settleDate')} />}
    </>
  );
}

/** The real dates that an order placed at this moment would have. */
export function TradingDatesCard(order: TradingDatesProps): ReactNode {
  const { t } = useTranslation('fund', { keyPrefix: 'dates' });
  return (
    <Card title={t(order.side)}>
      <QueryView query={useTradingCalendar()} skeleton={<Skeleton bare rows={1} />}>
        {(calendar) => <DateFacts {...order} calendar={calendar} />}
      </QueryView>
    </Card>
  );
}
