import { percentOf } from '@hecang/domain/market-import/fund-settings.rules';
import Big from 'big.js';
import { pastDateCell } from '../cell/date-cell.rules';
import { weightCell } from '../cell/number-cell.rules';
import { textCell } from '../cell/text-cell.rules';
import type { ImportRun } from '../import-run';
import type { Tally } from '../tally';
import { findPositions, replacePositions, type Position } from './top-holding.queries';

const KEPT = 10;

type Stated = Position & { line: number };

const reportDateOf = (positions: Position[]): string => positions[0]?.reportDate ?? '';

const describe = ({ securityName, weight, reportDate }: Position): string =>
  `${securityName} ${percentOf(weight)}% ${reportDate ?? ''}`.trim();

/** Keeps the ten largest positions of the latest report. */
function withPosition(kept: Stated[], position: Stated): Stated[] {
  const date = reportDateOf([position]);
  if (date !== reportDateOf(kept)) return date > reportDateOf(kept) ? [position] : kept;
  return [...kept.filter((other) => other.securityCode !== position.securityCode), position]
    .sort((a, b) => Big(b.weight).cmp(a.weight))
    .slice(0, KEPT);
}

async function readReports(run: ImportRun): Promise<Map<string, Stated[]>> {
  const dateCell = pastDateCell(run.today);
  const reports = new Map<string, Stated[]>();
  for await (const rows of run.fundBatches()) {
    for (const { code, row } of rows) {
      const position = {
        line: row.line,
        fundCode: code,
        securityCode: row.require('securityCode', textCell),
        securityName: row.require('securityName', textCell),
        weight: row.require('weight', weightCell),
        reportDate: row.read('date', dateCell) ?? null,
      };
      reports.set(code, withPosition(reports.get(code) ?? [], position));
    }
  }
  return reports;
}

/** Counts the differences between two of a fund's reports, and answers whether there are any. */
function compare(tally: Tally, stored: Position[], stated: Stated[]): boolean {
  const securities = new Map([...stored, ...stated].map((one) => [one.securityCode, one.fundCode]));
  let differs = false;
  for (const [security, fundCode] of securities) {
    const old = stored.find((position) => position.securityCode === security);
    const now = stated.find((position) => position.securityCode === security);
    const change = {
      line: (now ?? stated[0])?.line ?? 0,
      subject: `${fundCode} ${security}`,
      before: old ? describe(old) : null,
      after: now ? describe(now) : '不再是前十大持仓',
    };
    if (change.before === change.after) continue;
    tally.count(old ? 'changed' : 'added', () => change);
    differs = true;
  }
  return differs;
}

export async function importTopHoldings(run: ImportRun): Promise<void> {
  const reports = await readReports(run);
  const storedReports = await findPositions(run.tx, [...reports.keys()]);
  const toSave: Position[] = [];
  for (const [code, stated] of reports) {
    const stored = storedReports.get(code) ?? [];
    for (const position of stated) position.reportDate ??= reportDateOf(stored) || null;
    if (reportDateOf(stated) < reportDateOf(stored)) {
      for (const { line } of stated) run.tally.skip(line, code, '已有更新一期的持仓');
    } else if (compare(run.tally, stored, stated)) toSave.push(...stated);
  }
  await replacePositions(run.tx, toSave);
}
