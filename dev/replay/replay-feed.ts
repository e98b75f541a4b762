import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import type { BusinessDate } from '@hecang/domain/calendar/business-date';
import Papa from 'papaparse';
import type { Sandbox } from '../sandbox/sandbox';
import { lastPublishedDay, type MarketFeed, type OnProgress } from '../server/market-feed';
import { publishFiles, settleHistory, type CsvFile } from '../server/publish-file';

/** In the order of import. The rows of a daily file come out on their own dates. */
const FILES = [
  { name: 'closures.csv', daily: false },
  { name: 'index-closes.csv', daily: true },
  { name: 'funds.csv', daily: false },
  { name: 'distributions.csv', daily: true },
  { name: 'navs.csv', daily: true },
  { name: 'money-yields.csv', daily: true },
  { name: 'top-holdings.csv', daily: true },
];

type RecordedFile = (typeof FILES)[number] & { header: string[]; rows: string[][] };

function readFolder(folder: string): RecordedFile[] {
  return FILES.filter(({ name }) => existsSync(path.join(folder, name))).map((file) => {
    const text = readFileSync(path.join(folder, file.name), 'utf8');
    const [header = [], ...rows] = Papa.parse<string[]>(text, { skipEmptyLines: true }).data;
    if (file.daily && !header.includes('date')) throw new Error(`${file.name} has no date column`);
    return { ...file, header, rows };
  });
}

function rowsDated(file: RecordedFile, wanted: (date: BusinessDate) => boolean): CsvFile {
  const column = file.header.indexOf('date');
  return {
    ...file,
    batches: [file.rows.filter((row) => !file.daily || wanted(row[column] ?? ''))],
  };
}

/** Publishes a folder of recorded market files as if their days were only now passing. */
export class ReplayFeed implements MarketFeed {
  private readonly files: RecordedFile[];

  constructor(
    private readonly sandbox: Pick<Sandbox, 'app' | 'clock'>,
    folder: string,
  ) {
    this.files = readFolder(folder);
  }

  async publishHistory(onProgress?: OnProgress): Promise<void> {
    const through = lastPublishedDay(this.sandbox.clock.now());
    const files = this.files.map((file) => rowsDated(file, (date) => date <= through));
    await publishFiles(this.sandbox, files, onProgress);
    await settleHistory(this.sandbox);
  }

  publishDay(day: BusinessDate): Promise<void> {
    const daily = this.files.filter((file) => file.daily);
    const files = daily.map((file) => rowsDated(file, (date) => date === day));
    return publishFiles(this.sandbox, files);
  }
}
