import type { IndexChart } from '@hecang/domain/fund/fund-history.schema';
import { periodStart, type ChartPeriod } from '@hecang/domain/fund/period.rules';
import { toFraction } from '@hecang/domain/fund/total-return.rules';
import { Injectable } from '@nestjs/common';
import { Calendar } from '../calendar/calendar';
import { Database } from '../platform/database/database';
import { orNotFound } from '../platform/http/refusal';
import { listIndexCloses, listIndices } from './index.queries';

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
    const base = Number(closes[0]?.close);
    const points = closes.map(({ date, close }) => ({
      date,
      close,
      totalReturn: toFraction(Number(close) / base - 1),
    }));
    return { points };
  }
}
