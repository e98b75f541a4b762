import { createReadStream, type ReadStream } from 'node:fs';
import { readdir, stat } from 'node:fs/promises';
import { basename, join, resolve } from 'node:path';
import { FILE_KINDS } from '@hecang/domain/market-import/import-report.schema';
import { withTable, type MarketFile } from '../market-import/market-file';

/** Leaves out hidden files, and the `~$` lock that Excel keeps beside an open workbook. */
const DATA_FILE = /^(?![.~]).*\.(csv|tsv|xlsx?)$/i;

export interface LocalFile extends MarketFile {
  size: number;
  open: () => ReadStream;
}

async function filesAt(path: string): Promise<LocalFile[]> {
  const entry = await stat(path);
  if (!entry.isDirectory()) {
    return [{ name: basename(path), size: entry.size, open: () => createReadStream(path) }];
  }
  const names = (await readdir(path)).filter((name) => DATA_FILE.test(name)).sort();
  if (names.length === 0) throw new Error(`${path} 里没有 CSV 或 xlsx 文件`);
  return (await Promise.all(names.map((name) => filesAt(join(path, name))))).flat();
}

/** The files at these paths, put by their headers in the order in which they must go in. */
export async function findMarketFiles(paths: string[], from: string): Promise<LocalFile[]> {
  const files = (await Promise.all(paths.map((path) => filesAt(resolve(from, path))))).flat();
  const ranked: [rank: number, file: LocalFile][] = [];
  for (const file of files) {
    ranked.push([await withTable(file, ({ header }) => FILE_KINDS.indexOf(header.kind)), file]);
  }
  return ranked.sort(([a], [b]) => a - b).map(([, file]) => file);
}
