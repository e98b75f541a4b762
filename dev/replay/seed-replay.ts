import { finishSeed } from '../server/dev-state.queries';
import type { OnProgress } from '../server/market-feed';
import { openMarket } from '../server/open-market';
import { prepareDatabase } from '../server/prepare-database';

export interface ReplayOptions {
  databaseUrl: string;
  folder: string;
  now: Date;
  onProgress?: OnProgress;
}

/** Migrates an existing database, and fills it once with what the folder had published by `now`. */
export async function seedReplay(options: ReplayOptions): Promise<void> {
  const { databaseUrl, folder, now, onProgress } = options;
  if (!(await prepareDatabase(databaseUrl))) return;
  const market = { kind: 'replay', folder } as const;
  const { sandbox, feed } = await openMarket(market, { databaseUrl, now });
  try {
    await feed.publishHistory(onProgress);
    await finishSeed(sandbox.db, now, market);
  } finally {
    await sandbox.close();
  }
}
