import type { IndexChart } from '@hecang/domain/fund/fund-history.schema';
import { periodStart, type ChartPeriod } from '@hecang/domain/fund/period.rules';
import { Injectable } from '@nestjs/common';
import { Calendar } from '../calendar/calendar';
import { Database } from '../platform/database/database';
import { orNotFound } from '../platform/http/refusal';
import { listIndexCloses, listIndices } from './index.queries';
import { indexReturnsSince } from './index.rules';

@Injectable()
export class ChartIndexUseCase {
  constructor(
    private readonly db: Database,
    private readonly calendar: Calendar,
  ) {}

  async execute(code: string, period: ChartPeriod): Promise<IndexChart> {
    const indices = await listIndices(this.db, this.calendar.today());
    const wanted = indices.find((index) => index.code === code);
    const end = orNotFound(wanted, '指数').closeDate;
    if (end === null) return { points: [] };

    const closes = await listIndexCloses(this.db, code, periodStart(period, end), end);
    const returnOn = indexReturnsSince(closes, closes[0]?.date ?? end);
    return { points: closes.map((close) => ({ totalReturn: returnOn(close.date), ...close })) };
  }
}
