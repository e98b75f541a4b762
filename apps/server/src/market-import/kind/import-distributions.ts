import { dateCell } from '../cell/date-cell.rules';
import { readDistribution } from '../cell/distribution-cell.rules';
import { choiceCell } from '../cell/text-cell.rules';
import type { DistributionsChangedEvent } from '../distributions-changed.event';
import type { ImportRun } from '../import-run';
import { clearExplainedFlags } from '../nav-flags';
import { SeriesWriter, type RowPoint } from '../series/series-writer';
import type { Row } from '../sheet/row';

const kindCell = choiceCell([
  ['dividend', '分红 dividend 现金分红'],
  ['split', '拆分 split 折算 分拆'],
]);

function readPoint({ code, row }: { code: string; row: Row }): RowPoint {
  const [cash, ratio] = readDistribution(row) ?? [];
  const kind = row.read('distributionKind', kindCell);
  if (kind === 'split' && !ratio) throw row.fault('拆分须有拆分比例', 'splitRatio');
  if (!cash && (kind === 'dividend' || !ratio)) throw row.fault('分红须有每份金额', 'cashPerUnit');
  // Distributions are announced ahead, so their dates may be in the future.
  return { code, date: row.require('date', dateCell), figures: [cash, ratio], row };
}

export async function importDistributions(
  run: ImportRun,
  distributionsChanged: DistributionsChangedEvent,
): Promise<void> {
  const writer = new SeriesWriter(run.tx, 'distributions', run.tally);
  for await (const rows of run.fundBatches()) {
    const written = await writer.write(rows.map(readPoint));
    await writer.announce(distributionsChanged, written);
    const codes = written.map(({ code }) => code);
    await clearExplainedFlags(run.tx, codes);
  }
}
