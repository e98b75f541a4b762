import { PassThrough, Readable } from 'node:stream';
import Papa from 'papaparse';
import { fieldOf } from './column-names';
import { FileFault } from './file-fault';
import { HEADER_WITHIN_LINES, type Lines } from './lines';

const SEPARATORS = [',', '\t', ';', '|', '，', '；', ' '];
/** Blocks that may pass with no row ending, before we stop collecting that row. */
const MAX_BLOCKS_PER_ROW = 4;
const BROKEN_QUOTES = '引号没有成对，或这一行过长';

type Parsed = Papa.ParseResult<string[]>;

/** The one that reveals a header. Counting separators is misled by titles and decimal commas. */
function separatorOf(head: string): string {
  const lines = head.split('\n', HEADER_WITHIN_LINES);
  const scores = SEPARATORS.map((separator) =>
    Math.max(...lines.map((line) => line.split(separator, 500).filter(fieldOf).length)),
  );
  return SEPARATORS[scores.indexOf(Math.max(...scores))] ?? ',';
}

function parse(text: AsyncIterable<string>): AsyncIterable<Parsed> {
  const source = Readable.from(text, { highWaterMark: 1 });
  const parsed = new PassThrough({ objectMode: true, highWaterMark: 1 })
    .on('drain', () => source.resume())
    .on('close', () => source.destroy());
  source.on('error', (error) => parsed.destroy(error));
  Papa.parse<string[]>(source, {
    delimiter: separatorOf,
    newline: '\n',
    chunk: (result) => parsed.write(result) || source.pause(),
    complete: () => parsed.end(),
    error: (error) => parsed.destroy(error),
  });
  return parsed;
}

const heightOf = (cells: string[]): number =>
  cells.reduce((sum, cell) => (cell.includes('\n') ? sum + cell.split('\n').length - 1 : sum), 1);

export async function* readCsv(text: AsyncIterable<string>): AsyncGenerator<Lines> {
  let next = 1;
  let blocksWithoutRow = 0;
  for await (const { data, errors } of parse(text)) {
    const lines = data.map((cells) => {
      const number = next;
      next += heightOf(cells);
      return { number, cells };
    });
    // An error past the last whole row is about a row that the next block completes.
    const broken = lines[errors[0]?.row ?? -1];
    blocksWithoutRow = lines.length === 0 ? blocksWithoutRow + 1 : 0;
    if (broken || blocksWithoutRow > MAX_BLOCKS_PER_ROW) {
      throw new FileFault(BROKEN_QUOTES, `第 ${broken?.number ?? next} 行`);
    }
    yield { lines };
  }
}
