import { pastDateCell } from '../cell/date-cell.rules';
import { closeCell } from '../cell/number-cell.rules';
import { choiceCell, indexCodeCell, textCell } from '../cell/text-cell.rules';
import type { ImportRun } from '../import-run';
import { SeriesWriter, type RowPoint } from '../series/series-writer';
import type { Row } from '../sheet/row';
import { findIndexRecords, saveIndexRecord, type IndexRecord } from './index.queries';

const regionCell = choiceCell<IndexRecord['region']>([
  ['domestic', '境内 domestic 国内 A股'],
  ['overseas', '海外 overseas 境外 港股 美股'],
]);

const describe = ({ name, region }: IndexRecord): string =>
  `${name}（${region === 'domestic' ? '境内' : '海外'}）`;

/** An index takes its name and region from its first row in the file. */
async function saveIndex(
  run: ImportRun,
  row: Row,
  code: string,
  stored?: IndexRecord,
): Promise<void> {
  const name = row.read('name', textCell) ?? stored?.name;
  if (!name) throw row.fault(`新指数 ${code} 须有名称`, 'name');
  const usualRegion = /^H?\d+$/.test(code) ? 'domestic' : 'overseas';
  const region = row.read('region', regionCell) ?? stored?.region ?? usualRegion;
  const after = describe({ code, name, region });
  const before = stored && describe(stored);
  if (before === after) return;
  await saveIndexRecord(run.tx, { code, name, region });
  if (before) run.tally.count('changed', () => ({ line: row.line, subject: code, before, after }));
}

export async function importIndexCloses(run: ImportRun): Promise<void> {
  const writer = new SeriesWriter(run.tx, 'index_closes', run.tally);
  const dateCell = pastDateCell(run.today);
  const stored = await findIndexRecords(run.tx);
  const met = new Set<string>();
  for await (const rows of run.batches()) {
    const points: RowPoint[] = [];
    for (const row of rows) {
      const code = run.codeOf(row, indexCodeCell);
      const close = row.read('close', closeCell);
      if (!close) {
        run.tally.skip(row.line, code, '没有收盘点位');
        continue;
      }
      if (!met.has(code)) await saveIndex(run, row, code, stored.get(code));
      met.add(code);
      points.push({ code, date: row.require('date', dateCell), figures: [close], row });
    }
    await writer.write(points);
  }
  await writer.finish();
}
