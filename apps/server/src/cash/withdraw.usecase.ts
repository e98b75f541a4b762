import { instantCapFault, settlementDateAt } from '@hecang/domain/cash/cash.rules';
import type { CashMove, WithdrawRequest } from '@hecang/domain/cash/cash.schema';
import { cardLabel } from '@hecang/domain/payment/bank-card.schema';
import { Injectable } from '@nestjs/common';
import { requireNoWithdrawalHold } from '../account/account.rules';
import {
  RunTradeUseCase,
  type TradeCall,
  type Trader,
  type TradeResult,
} from '../account/run-trade.usecase';
import { Calendar } from '../calendar/calendar';
import { postEntries } from '../ledger/ledger.queries';
import { requireCash } from '../ledger/require-cash';
import { chooseCard } from '../payment/choose-card';
import { refuseFault } from '../platform/http/refusal';
import { LiveEvents } from '../platform/live-events';
import { findInstantRemaining, insertMove, type DueWithdrawal } from './cash-move.queries';
import { insertPayouts } from './insert-payouts';

@Injectable()
export class WithdrawUseCase {
  constructor(
    private readonly runTrade: RunTradeUseCase,
    private readonly calendar: Calendar,
    private readonly live: LiveEvents,
  ) {}

  execute(call: TradeCall<WithdrawRequest>): Promise<string> {
    return this.runTrade.execute('withdraw', call, (trader) => {
      requireNoWithdrawalHold(trader.account, trader.now);
      requireCash(trader.balances, call.body.amount);
      return this[call.body.speed](trader, call.body);
    });
  }

  private async instant(trader: Trader, request: WithdrawRequest): Promise<TradeResult> {
    const { tx, account, now, today } = trader;
    const remaining = await findInstantRemaining(tx, account.userId, today);
    refuseFault('INSTANT_CAP_EXCEEDED', instantCapFault(request.amount, remaining));
    const withdrawal = await this.takeCash(trader, request, {
      kind: 'instantWithdrawal',
      status: 'pending',
      arrivalDate: today,
    });
    return { id: withdrawal.id, transferIds: await insertPayouts(tx, now, [withdrawal]) };
  }

  private normal(trader: Trader, request: WithdrawRequest): Promise<TradeResult> {
    return this.takeCash(trader, request, {
      kind: 'normalWithdrawal',
      status: 'scheduled',
      arrivalDate: settlementDateAt(this.calendar.trading, trader.now),
    });
  }

  private async takeCash(
    { tx, account: { userId }, now, today }: Trader,
    { amount, cardId }: WithdrawRequest,
    timing: Pick<CashMove, 'kind' | 'status' | 'arrivalDate'>,
  ): Promise<DueWithdrawal> {
    const card = await chooseCard(tx, userId, today, cardId);
    const payment = { userId, cardId: card.id, amount };
    const id = await insertMove(tx, now, { ...payment, ...timing });
    const { kind, arrivalDate: valueDate } = timing;
    await postEntries(tx, now, [
      { userId, kind, reference: id, amount, memo: cardLabel(card), valueDate },
    ]);
    await this.live.toInvestors(tx, [userId], '/cash');
    return { id, ...payment };
  }
}
