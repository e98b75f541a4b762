import { listFundsOfTypes } from '../../market/fund-terms.queries';
import { pastDateCell } from '../cell/date-cell.rules';
import { incomeCell, yieldCell } from '../cell/number-cell.rules';
import type { ImportRun } from '../import-run';
import type { IncomesChangedEvent } from '../incomes-changed.event';
import { isCorrection, SeriesWriter, type RowPoint } from '../series/series-writer';

export async function importMoneyYields(
  run: ImportRun,
  incomesChanged: IncomesChangedEvent,
): Promise<void> {
  const writer = new SeriesWriter(run.tx, 'money_yields', run.tally);
  const dateCell = pastDateCell(run.today);
  const moneyFunds = new Set((await listFundsOfTypes(run.tx, ['money'])).map(({ code }) => code));
  for await (const rows of run.fundBatches()) {
    const points: RowPoint[] = [];
    for (const { code, row } of rows) {
      const figures = [row.read('incomePer10k', incomeCell), row.read('sevenDayYield', yieldCell)];
      if (!figures[0]) run.tally.skip(row.line, code, '没有万份收益');
      else if (!moneyFunds.has(code)) run.tally.skip(row.line, code, '不是货币基金');
      else points.push({ code, date: row.require('date', dateCell), figures, row });
    }
    const written = await writer.write(points);
    await writer.announce(incomesChanged, written.filter(isCorrection));
  }
  await writer.finish();
}
