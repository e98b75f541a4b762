import type { HoldingDetail } from '@hecang/domain/holding/holding.schema';
import { sellableUnits } from '@hecang/domain/holding/lot.rules';
import { Injectable } from '@nestjs/common';
import { Calendar } from '../calendar/calendar';
import { Clock } from '../platform/clock.port';
import { Database } from '../platform/database/database';
import { orNotFound } from '../platform/http/refusal';
import { findHoldings } from './holding.queries';
import type { HoldingKey } from './holding.rules';
import { findLots } from './lot.queries';
import { valueHoldings } from './value-holdings';

@Injectable()
export class ReadHoldingUseCase {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly calendar: Calendar,
  ) {}

  execute(key: HoldingKey): Promise<HoldingDetail> {
    const tradeDate = this.calendar.trading.tradeDateAt(this.clock.now());
    return this.db.snapshot(async (tx) => {
      const stored = await findHoldings(tx, [key]);
      const [valued] = await valueHoldings(tx, stored, this.calendar.today());
      const held = { ...orNotFound(valued, '持仓'), lots: await findLots(tx, [key]) };
      return { ...held, sellableUnits: sellableUnits(held, held.terms.holdingDays, tradeDate) };
    });
  }
}
