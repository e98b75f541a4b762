import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import Big from 'big.js';
import type { CellValue, Workbook, Worksheet } from 'exceljs';
import JSZip from 'jszip';
import { chunksOf } from '../../platform/chunks-of';
import { FileFault } from './file-fault';
import type { Line, Lines } from './lines';

/** A workbook is held in memory whole, unlike CSV. */
const MAX_UNPACKED_MB = 16;
const MAX_COLUMNS = 200;
const LINES_PER_BATCH = 5_000;

/** Unpacks and counts, since the sizes that an archive states may be untrue. */
async function checkUnpackedSize(bytes: Buffer): Promise<void> {
  let size = 0;
  for (const entry of Object.values((await JSZip.loadAsync(bytes)).files)) {
    const unpacking = entry.nodeStream();
    for await (const chunk of new Readable().wrap(unpacking) as AsyncIterable<Buffer>) {
      size += chunk.length;
      if (size <= MAX_UNPACKED_MB * 2 ** 20) continue;
      unpacking.pause();
      throw new FileFault(`工作簿解压后超过 ${MAX_UNPACKED_MB} MB，请另存为 CSV 或分成几个文件`);
    }
  }
}

async function load(bytes: Buffer): Promise<Workbook> {
  // Loading exceljs takes longer than importing most CSV files.
  const { default: excel } = await import('exceljs');
  try {
    await checkUnpackedSize(bytes);
    // These name ranges, which exceljs would expand cell by cell.
    const ignoreNodes = ['mergeCells', 'dataValidations', 'conditionalFormatting', 'cols'];
    return await new excel.Workbook().xlsx.load(new Uint8Array(bytes).buffer, { ignoreNodes });
  } catch (error) {
    throw error instanceof FileFault ? error : new FileFault('文件已损坏，或不是 xlsx 工作簿');
  }
}

/** A cell as CSV would hold it, so that both formats share every later step. */
function textOf(value: CellValue, format = ''): string {
  if (value === null || value === undefined) return '';
  if (typeof value === 'number' && Number.isFinite(value)) {
    // Excel keeps 15 digits. The rest is binary noise.
    const exact = Big(value.toPrecision(15));
    const isPercent = format.replace(/"[^"]*"|\\./g, '').includes('%');
    return isPercent ? `${exact.times(100).toFixed()}%` : exact.toFixed();
  }
  if (typeof value !== 'object') return String(value);
  if (value instanceof Date) return (value.toJSON() as string | null)?.slice(0, 10) ?? '#DATE';
  if ('richText' in value) return value.richText.map((run) => run.text).join('');
  if ('error' in value) return value.error;
  return textOf('hyperlink' in value ? value.text : value.result, format);
}

function linesOf(worksheet: Worksheet): Line[] {
  const lines: Line[] = [];
  worksheet.eachRow((row, number) => {
    const cells = Array.from({ length: Math.min(row.cellCount, MAX_COLUMNS) }, (_none, index) => {
      const cell = row.findCell(index + 1);
      return textOf(cell?.formula ? cell.result : cell?.value, cell?.numFmt);
    });
    lines.push({ number, cells });
  });
  return lines;
}

export async function* readWorkbook(blocks: AsyncIterable<Buffer>): AsyncGenerator<Lines> {
  const { worksheets } = await load(await buffer(blocks));
  for (const worksheet of worksheets.filter(({ state }) => !/hidden/i.test(state))) {
    for (const lines of chunksOf(linesOf(worksheet), LINES_PER_BATCH)) {
      yield { sheet: worksheet.name, lines };
    }
  }
}
