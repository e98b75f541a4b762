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
  const direct = (await listHoldings(tx, userId)).filter(({ portfolioId }) => portfolioId === null);
  const lotsByFund = groupBy(await listDirectLots(tx, userId), (lot) => lot.fundCode);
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
    const means = {
      now,
      sent,
      balance: (await findCashFigures(tx, userId, today)).balance,
      instantRemaining: await findInstantRemaining(tx, userId, today),
      withdrawalsHeldUntil: (await findAccount(tx, userId))?.withdrawalsHeldUntil ?? null,
      incoming: await listIncoming(tx, userId),
      holdings: await listHeldFunds(tx, userId, today),
    };
    return planCash(this.calendar.trading, means, need);
  }
}
