import { addDays, type BusinessDate } from '@hecang/domain/calendar/business-date';
import { clampSpan, type Span } from '@hecang/domain/insight/span.rules';
import type { StatementSummary } from '@hecang/domain/statement/statement.schema';
import { fromFen } from '../insight/fen';
import { assetsAt, type Ends } from '../insight/profit.rules';
import { Refusal } from '../platform/http/refusal';

/** A period that is not over yet is stated up to today. */
export function statedSpan(wanted: Span, today: BusinessDate): Span {
  if (wanted.from > today) throw new Refusal('PERIOD_NOT_STARTED', '开始日期不能晚于今天');
  return clampSpan(wanted, { from: wanted.from, to: today });
}

export const summarise = ({ opening, closing }: Ends): StatementSummary => ({
  from: addDays(opening.date, 1),
  to: closing.date,
  openingValue: fromFen(assetsAt(opening)),
  putIn: fromFen(closing.putIn - opening.putIn),
  takenOut: fromFen(closing.takenOut - opening.takenOut),
  profit: fromFen(closing.profit - opening.profit),
  closingValue: fromFen(assetsAt(closing)),
});
