import { addDays, dateOf, timeOf, type BusinessDate } from '@hecang/domain/calendar/business-date';
import type { IndexQuote } from '@hecang/domain/fund/quote.schema';
import { toFraction } from '@hecang/domain/fund/total-return.rules';
import { toMoney, type Decimal } from '@hecang/domain/number/decimal';
import Big from 'big.js';
import type { IndexRow } from './index.queries';

/** In Shanghai. New York has closed by then, in winter too, and Sydney has not opened. */
const FIRST_OPENING = '07:00';

const sessionDateOf = (quoteAt: string): BusinessDate =>
  addDays(dateOf(quoteAt), timeOf(quoteAt) < FIRST_OPENING ? -1 : 0);

function movement(
  level: Decimal | null = null,
  previous?: Decimal,
): Pick<IndexQuote, 'level' | 'pointChange' | 'change'> {
  if (!level || !previous) return { level, pointChange: null, change: null };
  const change = toFraction(Number(level) / Number(previous) - 1);
  return { level, pointChange: toMoney(Big(level).minus(previous)), change };
}

/** An intraday quote stands until its session's close arrives. */
export function latestQuote({ quote, quoteAt, closeDate, closes, ...index }: IndexRow): IndexQuote {
  const [close, previousClose] = closes ?? [];
  return quoteAt && sessionDateOf(quoteAt) > (closeDate ?? '')
    ? { ...index, ...movement(quote, close), date: sessionDateOf(quoteAt), quoteAt }
    : { ...index, ...movement(close, previousClose), date: closeDate, quoteAt: null };
}
