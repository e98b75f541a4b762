import type { Readable } from 'node:stream';
import { decodeText } from './decode-text';
import { FileFault } from './file-fault';
import type { Lines } from './lines';
import { readCsv } from './read-csv';
import { readWorkbook } from './read-workbook';

/** Small enough that a block's rows die young, which keeps the heap small. */
const BLOCK_BYTES = 64 * 1024;
const XLSX_SIGNATURE = '504b0304';
const XLS_SIGNATURE = 'd0cf11e0';

async function* inBlocks(source: Readable): AsyncGenerator<Buffer> {
  let chunks: Buffer[] = [];
  let size = 0;
  for await (const chunk of source as AsyncIterable<Buffer | string>) {
    const bytes = typeof chunk === 'string' ? Buffer.from(chunk) : chunk;
    for (let start = 0; start < bytes.length; start += BLOCK_BYTES) {
      const part = bytes.subarray(start, start + BLOCK_BYTES);
      chunks.push(part);
      size += part.length;
      if (size < BLOCK_BYTES) continue;
      yield Buffer.concat(chunks);
      [chunks, size] = [[], 0];
    }
  }
  if (size > 0) yield Buffer.concat(chunks);
}

export async function* startingWith<Item>(
  first: Item,
  rest: AsyncIterable<Item>,
): AsyncGenerator<Item> {
  yield first;
  yield* rest;
}

/** Tells CSV from xlsx by content, since a file's extension is often wrong. */
export async function* readLines(source: Readable): AsyncGenerator<Lines> {
  const rest = inBlocks(source);
  const first = await rest.next();
  if (first.done) throw new FileFault('文件是空的');
  const signature = first.value.toString('hex', 0, 4);
  if (signature === XLS_SIGNATURE) {
    throw new FileFault('不支持旧版 xls 或加密的工作簿，请另存为 xlsx 或 CSV');
  }
  const blocks = startingWith(first.value, rest);
  yield* signature === XLSX_SIGNATURE ? readWorkbook(blocks) : readCsv(decodeText(blocks));
}
