import { Readable } from 'node:stream';
import type { BusinessDate } from '@hecang/domain/calendar/business-date';
import { MAX_GAP_DAYS } from '@hecang/domain/fund/total-return.rules';
import { Injectable } from '@nestjs/common';
import { chunksOf } from '../platform/chunks-of';
import { Broadcast } from '../platform/database/broadcast';
import { Database } from '../platform/database/database';
import type { Sql } from '../platform/database/sql';
import { LiveEvents } from '../platform/live-events';
import { claimFigures, replaceFigures } from './figures.queries';
import { compareWithinTypes, performanceOf, type Performance } from './figures.rules';
import { MARKET_TOPIC } from './market-topics';
import { listFundCodes, listReturnSeries } from './return-series.queries';

const FUNDS_PER_CHUNK = 40;
/** PostgreSQL reads one while the other is worked out. */
const CHUNKS_AT_ONCE = 2;
const LONGEST_PERIOD_DAYS = 3 * 366 + MAX_GAP_DAYS;

/** Works out returns, ranks, averages and ratings from the data dated up to `today`. */
@Injectable()
export class RefreshFiguresUseCase {
  constructor(
    private readonly db: Database,
    private readonly broadcast: Broadcast,
    private readonly live: LiveEvents,
  ) {}

  execute(today: BusinessDate): Promise<void> {
    return this.db.transaction(async (tx) => {
      if (!(await claimFigures(tx, today))) return;
      await replaceFigures(tx, compareWithinTypes(await measureFunds(tx, today)));
      await this.broadcast.send(tx, MARKET_TOPIC);
      await this.live.toEveryone(tx, '/funds');
      await this.live.toEveryone(tx, '/indices');
    });
  }
}

async function measureFunds(sql: Sql, today: BusinessDate): Promise<Performance[]> {
  const codes = await listFundCodes(sql);
  const span = { end: today, days: LONGEST_PERIOD_DAYS };
  const measure = async (chunk: string[]): Promise<Performance[]> =>
    (await listReturnSeries(sql, chunk, span))
      .filter(({ series }) => series.length > 1)
      .map((fund) => performanceOf(fund, today));
  const chunks = Readable.from(chunksOf(codes, FUNDS_PER_CHUNK));
  return (await chunks.map(measure, { concurrency: CHUNKS_AT_ONCE }).toArray()).flat();
}
