import { dateOf, instantAt } from '@hecang/domain/calendar/business-date';
import { TradingCalendar } from '@hecang/domain/calendar/trading-calendar';
import { listClosures } from '@hecang/server/calendar/calendar.queries';
import { MID_MORNING } from '../server/dev-routes';
import { finishSeed, withDatabase, type DemoSize } from '../server/dev-state.queries';
import type { OnProgress } from '../server/market-feed';
import { openMarket } from '../server/open-market';
import { prepareDatabase } from '../server/prepare-database';
import { closuresAhead } from './closures';
import { replayStory } from './replay-story';

export interface SeedOptions {
  databaseUrl: string;
  /** Where the clock will start. By default, mid-morning on the latest trading day. */
  now?: Date;
  size: DemoSize;
  onProgress?: OnProgress;
}

async function latestTradingMorning(databaseUrl: string): Promise<Date> {
  const today = dateOf(new Date());
  const shipped = (await withDatabase(databaseUrl, listClosures)).map(({ date }) => date);
  const invented = closuresAhead(new TradingCalendar(shipped).lastKnownDate, today);
  const calendar = new TradingCalendar([...shipped, ...invented.map(({ date }) => date)]);
  return instantAt(calendar.onOrBefore(today), MID_MORNING);
}

/** Migrates an existing database, and seeds it unless that is done already. */
export async function seedDemo(options: SeedOptions): Promise<void> {
  const { databaseUrl, size, onProgress } = options;
  if (!(await prepareDatabase(databaseUrl))) return;
  const now = options.now ?? (await latestTradingMorning(databaseUrl));
  const market = { kind: 'demo', size, origin: dateOf(now) } as const;
  const { sandbox, feed } = await openMarket(market, { databaseUrl, now });
  try {
    await feed.publishHistory(onProgress);
    onProgress?.("Replaying the test investors' year");
    await replayStory(sandbox, size);
    await feed.publishLive?.();
    await finishSeed(sandbox.db, now, market);
  } finally {
    await sandbox.close();
  }
}
