import type { Readable } from 'node:stream';
import { contentOf } from './column';
import { FileFault, quoted } from './file-fault';
import { readHeader, type Header } from './header.rules';
import { HEADER_WITHIN_LINES, type Line } from './lines';
import { readLines, startingWith } from './read-lines';
import { Row } from './row';

const NO_HEADER = `前 ${HEADER_WITHIN_LINES} 行里没有可识别的表头。净值文件须有“净值日期”和“单位净值”两列，基金资料须有“基金代码”和至少一列资料`;

export interface Batch {
  header: Header;
  rows: Row[];
}

function rowsUnder(header: Header, lines: Line[]): Row[] {
  const key = header.columns.date ?? header.columns.securityCode ?? header.columns.code;
  // Joined exports repeat the header, page by page.
  const isHeader = (cells: string[]): boolean =>
    cells[key?.index ?? 0]?.trim().toLowerCase() === key?.title.toLowerCase();
  const data = lines.filter(({ cells }) => cells.some(contentOf) && !isHeader(cells));
  for (const column of Object.values(header.columns)) column.lines = data;
  return data.map(({ number, cells }) => new Row(header, number, cells));
}

function checkContinues(first: Header, later: Header): void {
  if (later.kind === first.kind && (later.columns.code || later.kind === 'closures')) return;
  const reason = '一个文件里的几张工作表须是同一类数据，且都有代码列；请分开导入';
  throw new FileFault(reason, `工作表${quoted(later.sheet ?? '')}`);
}

/** A worksheet with no header, such as a cover, is passed over. */
async function* readBatches(source: Readable): AsyncGenerator<Batch> {
  let header: Header | undefined;
  for await (const { sheet, lines } of readLines(source)) {
    if (header && header.sheet === sheet) {
      yield { header, rows: rowsUnder(header, lines) };
      continue;
    }
    for (const [index, line] of lines.entries()) {
      if (line.number > HEADER_WITHIN_LINES && sheet === undefined) return;
      const found = line.number <= HEADER_WITHIN_LINES && readHeader(line, sheet);
      if (!found) continue;
      if (header) checkContinues(header, found);
      header = found;
      yield { header, rows: rowsUnder(header, lines.slice(index + 1)) };
      break;
    }
  }
}

/** Reads as far as the header. The caller destroys `source` when it has had enough. */
export async function openTable(
  source: Readable,
): Promise<{ header: Header; batches: AsyncIterable<Batch> }> {
  const rest = readBatches(source);
  const first = await rest.next();
  if (first.done) throw new FileFault(NO_HEADER);
  return { header: first.value.header, batches: startingWith(first.value, rest) };
}
