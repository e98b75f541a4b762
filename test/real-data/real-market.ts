import { existsSync } from 'node:fs';
import path from 'node:path';
import { Broadcast } from '@hecang/server/platform/database/broadcast';
import { ReplayFeed } from '../../dev/replay/replay-feed';
import { startTestServer } from '../harness/test-server';

const folder = process.env.REAL_DATA ?? path.join(import.meta.dirname, '../../../shared/data');
if (!existsSync(folder)) throw new Error(`No recorded market in ${folder}. Set REAL_DATA.`);

/** The recorded data is not licensed for distribution, so it lives outside the repository. */
export const realDataPath = (...parts) => path.resolve(folder, ...parts);

/**
 * A test server with all that the real market had published by `now`, such as `2025-07-21 10:00`.
 * Its `travelTo` publishes each later day at 21:00.
 */
export async function startRealMarket(now, env = {}) {
  const server = await startTestServer({ now, env: { CASH_FUND_CODE: '000198', ...env } });
  const feed = new ReplayFeed(server, realDataPath('market'));
  await feed.publishHistory();
  await server.app.get(Broadcast).caughtUp();
  const publishDay = (date) => feed.publishDay(date);
  return {
    ...server,
    travelTo: (time, options = {}) => server.travelTo(time, { publishDay, ...options }),
  };
}
