import { pastDateCell } from '../cell/date-cell.rules';
import { readDistribution } from '../cell/distribution-cell.rules';
import { accumulatedNavCell, navCell } from '../cell/number-cell.rules';
import type { DistributionsChangedEvent } from '../distributions-changed.event';
import type { ImportRun } from '../import-run';
import { clearExplainedFlags, flagJumps } from '../nav-flags';
import type { NavsChangedEvent } from '../navs-changed.event';
import { DaySet } from '../series/day-set';
import { isCorrection, SeriesWriter, type RowPoint } from '../series/series-writer';
import type { Row } from '../sheet/row';
import { Tally } from '../tally';

function readPoints(run: ImportRun, rows: { code: string; row: Row }[]): [RowPoint[], RowPoint[]] {
  const dateCell = pastDateCell(run.today);
  const [navs, distributions]: [RowPoint[], RowPoint[]] = [[], []];
  for (const { code, row } of rows) {
    const nav = row.read('nav', navCell);
    const distribution = readDistribution(row);
    if (!nav) run.tally.skip(row.line, code, '没有单位净值');
    if (!nav && !distribution) continue;
    const date = row.require('date', dateCell);
    const accumulated = row.read('accumulatedNav', accumulatedNavCell);
    if (nav) navs.push({ code, date, figures: [nav, accumulated], row });
    if (distribution) distributions.push({ code, date, figures: distribution, row });
  }
  return [navs, distributions];
}

/** A NAV history, with any dividends and splits in its text column, or a day's ranking. */
export async function importNavs(
  run: ImportRun,
  navsChanged: NavsChangedEvent,
  distributionsChanged: DistributionsChangedEvent,
): Promise<void> {
  const { tx, tally } = run;
  const distributionTally = new Tally();
  const navWriter = new SeriesWriter(tx, 'navs', tally);
  const distributionWriter = new SeriesWriter(tx, 'distributions', distributionTally);
  const written = new DaySet();
  const distributing = new Set<string>();
  for await (const rows of run.fundBatches()) {
    const [navs, distributions] = readPoints(run, rows);
    const distributed = await distributionWriter.write(distributions);
    for (const { code } of distributed) distributing.add(code);
    await distributionWriter.announce(distributionsChanged, distributed);
    const points = await navWriter.write(navs);
    const priced = points.filter(({ figures, before }) => figures[0] !== before?.[0]);
    for (const { code, date } of priced) written.add(code, date);
    await navWriter.announce(navsChanged, priced.filter(isCorrection));
  }
  await navWriter.finish();
  tally.includeDistributions(distributionTally);
  await clearExplainedFlags(tx, [...distributing, ...written.spans().map(({ code }) => code)]);
  tally.flag(await flagJumps(tx, written));
}
