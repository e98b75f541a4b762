import { fundCodeCell, textCell } from '../cell/text-cell.rules';
import type { ImportRun } from '../import-run';
import type { Row } from '../sheet/row';
import { describeFundChange } from './fund-change.rules';
import { fundAfter } from './fund-row.rules';
import { findFundRecords, saveFundRecords, type FundRecord } from './fund.queries';

const codeOf = (row: Row): string => row.require('code', fundCodeCell);

export async function importFunds(run: ImportRun): Promise<void> {
  const { tx, tally } = run;
  const seen = new Set<string>();
  for await (const rows of run.batches()) {
    const funds = await findFundRecords(tx, rows.map(codeOf));
    const toSave: FundRecord[] = [];
    for (const row of rows) {
      const code = codeOf(row);
      const stored = funds.get(code);
      const fund = fundAfter(row, code, stored);
      if (typeof fund === 'string') {
        tally.skip(row.line, `${code} ${row.read('name', textCell) ?? ''}`.trim(), fund);
        continue;
      }
      const change = stored ? describeFundChange(stored, fund) : { before: null, after: fund.name };
      if (change && seen.has(code)) throw row.fault(`${code} 在前面出现过，且内容不同`, 'code');
      seen.add(code);
      if (!change) continue;
      tally.count(stored ? 'changed' : 'added', () => ({
        line: row.line,
        subject: code,
        ...change,
      }));
      funds.set(code, fund);
      toSave.push(fund);
    }
    if (toSave.length > 0) await saveFundRecords(tx, toSave);
  }
}
