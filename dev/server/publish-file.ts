import { Readable } from 'node:stream';
import { Calendar } from '@hecang/server/calendar/calendar';
import { ImportMarketFileUseCase } from '@hecang/server/market-import/import-market-file.usecase';
import { RefreshFiguresUseCase } from '@hecang/server/market/refresh-figures.usecase';
import { Broadcast } from '@hecang/server/platform/database/broadcast';
import { Database } from '@hecang/server/platform/database/database';
import Papa from 'papaparse';
import type { Sandbox } from '../sandbox/sandbox';
import { analyseTables } from './dev-state.queries';
import type { OnProgress } from './market-feed';

const ROWS_PER_CHUNK = 2_000;
const ROWS_PER_REPORT = 200_000;

export type Row = unknown[];

export interface CsvFile {
  name: string;
  header: string[];
  batches: Iterable<Row[]>;
}

const csvOf = (rows: Row[]): string => `${Papa.unparse(rows, { newline: '\n' })}\n`;

function* chunksOf({ name, batches }: CsvFile, onProgress?: OnProgress): Generator<string> {
  const chunk: Row[] = [];
  let count = 0;
  for (const batch of batches) {
    for (const row of batch) {
      if (chunk.push(row) === ROWS_PER_CHUNK) yield csvOf(chunk.splice(0));
      if (++count % ROWS_PER_REPORT === 0)
        onProgress?.(`  ${name}: ${count.toLocaleString('en')} rows`);
    }
  }
  if (chunk.length > 0) yield csvOf(chunk);
}

/** Streams each file as CSV through the import that operators use. One with no rows is left out. */
export async function publishFiles(
  { app }: Pick<Sandbox, 'app'>,
  files: readonly CsvFile[],
  onProgress?: OnProgress,
): Promise<void> {
  for (const file of files) {
    const chunks = chunksOf(file, onProgress);
    const first = chunks.next();
    if (first.done) continue;
    const text = function* (): Generator<string> {
      yield csvOf([file.header]) + first.value;
      yield* chunks;
    };
    onProgress?.(`Importing ${file.name}`);
    const open = (): Readable => Readable.from(text(), { objectMode: false });
    await app.get(ImportMarketFileUseCase).execute({ name: file.name, open });
  }
}

/** Readies a database that has just been given a whole history. */
export async function settleHistory({ app }: Pick<Sandbox, 'app'>): Promise<void> {
  await analyseTables(app.get(Database));
  await app.get(RefreshFiguresUseCase).execute(app.get(Calendar).today());
  await app.get(Broadcast).caughtUp();
}
