import { expect, it } from 'vitest';
import { TradingCalendar } from '../calendar/trading-calendar';
import { DEFAULT_LADDERS } from '../fund/fund-terms.rules';
import { cheaperDay } from './cheaper-day.rules';
import { priceSale } from './sale.rules';

const calendar = new TradingCalendar(['2026-01-01']);
const saleOn = (tradeDate) =>
  priceSale([{ confirmDate: '2026-03-03', units: '5000.00', cost: '10000.00' }], {
    units: '5000.00',
    nav: '2.0000',
    ladder: DEFAULT_LADDERS.hybrid,
    confirmDate: calendar.addTradingDays(tradeDate, 1),
  });

it('names the first trade date whose confirmation reaches the lower rate', () => {
  expect(cheaperDay(calendar, '2026-03-05', saleOn)).toMatchObject({
    tradeDate: '2026-03-09',
    saving: '50.00',
  });
});

it('names none when the next step is over a week away', () => {
  expect(cheaperDay(calendar, '2026-03-09', saleOn)).toBeNull();
});
