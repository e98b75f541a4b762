import type { RiskLevel } from '@hecang/domain/account/risk.rules';
import { interestOf, maturityOf, rateFor } from '@hecang/domain/deposit/deposit.rules';
import type { BuyFixedIncomeRequest } from '@hecang/domain/deposit/fixed-income.schema';
import type { TermRate } from '@hecang/domain/deposit/term-rate.schema';
import { Injectable } from '@nestjs/common';
import { requireRiskMatch } from '../account/account.rules';
import type { Trader, TradeResult } from '../account/run-trade.usecase';
import { postEntries } from '../ledger/ledger.queries';
import { requireCash } from '../ledger/require-cash';
import { insertTermOrder } from '../order/term-order.queries';
import { LiveEvents } from '../platform/live-events';
import { insertDeposit } from './deposit.queries';
import { CHANGED_PATHS, openingEntry, requireRate } from './deposit.rules';

export interface Offer {
  productId: string | null;
  productName: string;
  riskLevel: RiskLevel;
  bands: readonly TermRate[];
}

/** What buying the term product and a fixed-income product have in common. */
@Injectable()
export class OpenDepositUseCase {
  constructor(private readonly live: LiveEvents) {}

  async execute(
    trader: Trader,
    offer: Offer,
    request: BuyFixedIncomeRequest,
  ): Promise<TradeResult> {
    const { tx, account, now, today } = trader;
    const { productId, productName, riskLevel } = offer;
    const { amount, termDays } = request;
    const rate = requireRate(rateFor(offer.bands, termDays), request.quotedRate);
    requireCash(trader.balances, amount);
    const riskConfirmed = requireRiskMatch(account, { ...request, riskLevel, today });

    const terms = { principal: amount, rate, termDays, startDate: today };
    const purchase = { userId: account.userId, productName, maturityDate: maturityOf(terms) };
    const id = await insertTermOrder(tx, now, { ...purchase, amount, riskConfirmed });
    const interest = interestOf(terms);
    const deposit = { id, productId, ...purchase, ...terms, interest, status: 'active' } as const;
    await insertDeposit(tx, deposit);
    await postEntries(tx, now, [openingEntry(deposit)]);
    for (const path of CHANGED_PATHS) await this.live.toInvestors(tx, [account.userId], path);
    return { id };
  }
}
