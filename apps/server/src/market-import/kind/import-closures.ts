import { weekdayOf, type BusinessDate } from '@hecang/domain/calendar/business-date';
import type { Closure } from '@hecang/domain/calendar/calendar.schema';
import { listClosures } from '../../calendar/calendar.queries';
import type { SaveClosuresUseCase } from '../../calendar/save-closures.usecase';
import { dateCell } from '../cell/date-cell.rules';
import { textCell } from '../cell/text-cell.rules';
import type { ImportRun } from '../import-run';

export async function importClosures(run: ImportRun, save: SaveClosuresUseCase): Promise<void> {
  const stored = new Map((await listClosures(run.tx)).map(({ date, name }) => [date, name]));
  const closures = new Map<BusinessDate, Closure>();
  for await (const rows of run.batches()) {
    for (const row of rows) {
      const date = row.require('date', dateCell);
      if (closures.has(date)) continue;
      if (weekdayOf(date) > 5) {
        run.tally.skip(row.line, date, '周末本来就不交易');
        continue;
      }
      const before = stored.get(date) ?? null;
      const name = row.read('holiday', textCell) ?? row.read('name', textCell) ?? before ?? '休市';
      closures.set(date, { date, name });
      const change = { line: row.line, subject: date, before, after: name };
      if (name !== before) run.tally.count(before ? 'changed' : 'added', () => change);
    }
  }
  await save.execute(run.tx, [...closures.values()]);
}
