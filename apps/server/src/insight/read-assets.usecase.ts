import type { Assets } from '@hecang/domain/insight/assets.schema';
import { sum, toMoney } from '@hecang/domain/number/decimal';
import { Injectable } from '@nestjs/common';
import { Calendar } from '../calendar/calendar';
import { valueHolding } from '../holding/valuation.rules';
import { findBalances } from '../ledger/ledger.queries';
import { Database } from '../platform/database/database';
import { fromFen } from './fen';
import { loadStandings } from './load-standings';
import { listUnderWay } from './under-way.queries';

@Injectable()
export class ReadAssetsUseCase {
  constructor(
    private readonly db: Database,
    private readonly calendar: Calendar,
  ) {}

  execute(userId: string): Promise<Assets> {
    const today = this.calendar.today();
    const profitDate = this.calendar.trading.addTradingDays(today, -1);
    return this.db.snapshot(async (tx) => {
      const span = { from: profitDate, to: today };
      const [balances, underWay, { opening, advanceTo }] = await Promise.all([
        findBalances(tx, userId),
        listUnderWay(tx, userId),
        loadStandings(tx, { userId }, span),
      ]);
      const [yesterday, now] = [advanceTo(profitDate), advanceTo(today)];
      const holdings = now.holdings.map(({ history: { holding, fund, due } }) => ({
        riskLevel: fund.riskLevel,
        ...valueHolding(holding, fund, due),
      }));
      const { cash, deposit, frozen, transit } = balances;
      const parts = {
        funds: fromFen(now.fundValue),
        cash,
        deposits: deposit,
        transit: toMoney(sum([frozen, transit])),
      };
      return {
        total: toMoney(sum(Object.values(parts))),
        parts,
        yesterdayProfit: fromFen(yesterday.profit - opening.profit),
        profitDate,
        holdingProfit: toMoney(sum(holdings.map((held) => held.holdingProfit ?? 0))),
        totalProfit: fromFen(now.profit),
        underWay,
        holdings,
      };
    });
  }
}
