import { dateOf, type BusinessDate } from '@hecang/domain/calendar/business-date';
import type { CashPlan } from '@hecang/domain/cash-need/cash-need.schema';
import { planCash } from '@hecang/domain/cash-need/cash-plan.rules';
import type { HeldFund } from '@hecang/domain/cash-need/stock.rules';
import { Injectable } from '@nestjs/common';
import { findAccount } from '../account/account.queries';
import { Calendar } from '../calendar/calendar';
import { findCashFigures } from '../cash/cash-account.queries';
import { findInstantRemaining } from '../cash/cash-move.queries';
import { listHoldings } from '../holding/holding.queries';
import { findFundTerms } from '../market/fund-terms.queries';
import { Clock } from '../platform/clock.port';
import type { Transaction } from '../platform/database/sql';
import { groupBy } from '../platform/group-by';
import { orNotFound } from '../platform/http/refusal';
import { listDirectLots, listIncoming, type OwnNeed } from './cash-need.queries';

async function listHeldFunds(
  tx: Transaction,
  userId: string,
  today: BusinessDate,
): Promise<HeldFund[]> {
  const [all, allLots] = await Promise.all([listHoldings(tx, userId), listDirectLots(tx, userId)]);
  const direct = all.filter(({ portfolioId }) => portfolioId === null);
  const lotsByFund = groupBy(allLots, (lot) => lot.fundCode);
  const funds = await findFundTerms(tx, [...lotsByFund.keys()], today);
  return direct.flatMap(({ fundCode, frozenUnits }) => {
    const lots = lotsByFund.get(fundCode);
    return lots ? { fund: orNotFound(funds.get(fundCode), '基金'), lots, frozenUnits } : [];
  });
}

@Injectable()
export class PlanCashUseCase {
  constructor(
    private readonly clock: Clock,
    private readonly calendar: Calendar,
  ) {}

  async execute(tx: Transaction, { userId, sent, ...need }: OwnNeed): Promise<CashPlan> {
    const now = this.clock.now();
    const today = dateOf(now);
    const [{ balance }, instantRemaining, account, incoming, holdings] = await Promise.all([
      findCashFigures(tx, userId, today),
      findInstantRemaining(tx, userId, today),
      findAccount(tx, userId),
      listIncoming(tx, userId),
      listHeldFunds(tx, userId, today),
    ]);
    const withdrawalsHeldUntil = account?.withdrawalsHeldUntil ?? null;
    const means = {
      now,
      sent,
      balance,
      instantRemaining,
      withdrawalsHeldUntil,
      incoming,
      holdings,
    };
    return planCash(this.calendar.trading, means, need);
  }
}
