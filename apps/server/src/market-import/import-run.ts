import type { BusinessDate } from '@hecang/domain/calendar/business-date';
import { listFundCodes } from '../market/return-series.queries';
import type { Transaction } from '../platform/database/sql';
import { fundCodeCell } from './cell/text-cell.rules';
import type { CellParser } from './sheet/column';
import { FundCodeFault } from './sheet/file-fault';
import type { Batch } from './sheet/open-table';
import type { Row } from './sheet/row';
import { Tally } from './tally';

interface Source {
  batches: AsyncIterable<Batch>;
  /** What a file with no code column is about. */
  impliedCode?: string;
  onProgress?: (rowsRead: number) => void;
}

/** One file on its way in: what the importer of every kind works with. */
export class ImportRun {
  readonly tally = new Tally();

  constructor(
    readonly tx: Transaction,
    readonly today: BusinessDate,
    private readonly source: Source,
  ) {}

  async *batches(): AsyncGenerator<Row[]> {
    for await (const { rows } of this.source.batches) {
      this.tally.counts.read += rows.length;
      const data = rows.filter((row) => this.holdsData(row));
      if (data.length > 0) yield data;
      this.source.onProgress?.(this.tally.counts.read);
    }
  }

  /** The rows about funds that we list. The others are skipped. */
  async *fundBatches(): AsyncGenerator<{ code: string; row: Row }[]> {
    const known = new Set(await listFundCodes(this.tx));
    for await (const rows of this.batches()) {
      const listed = [];
      for (const row of rows) {
        const code = this.codeOf(row, fundCodeCell);
        if (known.has(code)) listed.push({ code, row });
        else this.skipUnlisted(code, row);
      }
      yield listed;
    }
  }

  codeOf(row: Row, parse: CellParser<string>): string {
    if (row.has('code')) return row.require('code', parse);
    if (this.source.impliedCode) return this.source.impliedCode;
    throw new FundCodeFault('没有代码列，文件名里也没有唯一的 6 位代码，请指定基金代码');
  }

  private holdsData(row: Row): boolean {
    const remark = row.remark();
    if (remark === undefined) row.checkWidth();
    else this.tally.skip(row.line, remark, '说明或合计，不是数据');
    return remark === undefined;
  }

  private skipUnlisted(code: string, row: Row): void {
    if (!row.has('code')) throw new FundCodeFault(`基金库里没有 ${code}，请先导入它的基金资料`);
    this.tally.skip(row.line, code, '基金库里没有这只基金');
  }
}
