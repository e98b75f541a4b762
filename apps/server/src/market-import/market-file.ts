import { basename } from 'node:path';
import type { Readable } from 'node:stream';
import { Refusal } from '../platform/http/refusal';
import { FileFault, FundCodeFault } from './sheet/file-fault';
import { openTable } from './sheet/open-table';

export interface MarketFile {
  name: string;
  open: () => Readable;
}

export type Table = Awaited<ReturnType<typeof openTable>>;

/** The six digits in a name such as `nav-000148.csv`, unless there are several such runs. */
export function codeInName(name: string): string | undefined {
  const codes = basename(name).match(/(?<!\d)\d{6}(?!\d)/g);
  return codes?.length === 1 ? codes[0] : undefined;
}

/** Opens the file for `work`, and turns a fault in it into a refusal that names the file. */
export async function withTable<Result>(
  file: MarketFile,
  work: (table: Table) => Promise<Result> | Result,
): Promise<Result> {
  const source = file.open();
  try {
    return await work(await openTable(source));
  } catch (error) {
    if (error instanceof Refusal) error.message = `${file.name}：${error.message}`;
    if (!(error instanceof FileFault)) throw error;
    const place = `${file.name} ${error.place}`.trim();
    const code = error instanceof FundCodeFault ? 'FUND_CODE_NEEDED' : 'INVALID_MARKET_FILE';
    throw new Refusal(code, `${place}：${error.message}`);
  } finally {
    source.destroy();
  }
}
