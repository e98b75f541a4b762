import { BeyondCalendarError } from '@hecang/domain/calendar/trading-calendar';
import { Injectable } from '@nestjs/common';
import { findAccounts } from '../account/account.queries';
import type { Investors } from '../account/run-trade.usecase';
import { Calendar } from '../calendar/calendar';
import { lockInvestors, postEntries } from '../ledger/ledger.queries';
import { insertTransfers } from '../payment/transfer.queries';
import { Clock } from '../platform/clock.port';
import type { Transaction } from '../platform/database/sql';
import { Refusal } from '../platform/http/refusal';
import { acceptOrder } from './accept-order.rules';
import type { OrderDraft, OrderInstruction } from './fund-order';
import { openOrderDesk, type OrderDesk } from './order-desk';
import { entryFor, transferFor } from './order-change.rules';
import { insertOrders } from './order.queries';
import { TradingScreens } from './trading-screens';

export interface Placement {
  /** For each instruction, in order: the id of its order, or why there is none. */
  results: (string | Refusal)[];
  /** Card debits, in order, for `SendTransfersUseCase` after the commit. Or the sweep sends them. */
  transferIds: string[];
}

function tryToAccept(desk: OrderDesk, instruction: OrderInstruction): OrderDraft | Refusal {
  try {
    return acceptOrder(desk, instruction);
  } catch (error) {
    if (error instanceof BeyondCalendarError) return new Refusal('BEYOND_CALENDAR', error.message);
    if (error instanceof Refusal) return error;
    throw error;
  }
}

/**
 * The one way that fund orders are made: for any number of investors, in the caller's transaction,
 * with the current trade date. A refused instruction changes nothing and stops no other.
 */
@Injectable()
export class PlaceOrdersUseCase {
  constructor(
    private readonly clock: Clock,
    private readonly calendar: Calendar,
    private readonly screens: TradingScreens,
  ) {}

  /** Locks the investors, unless the caller has and hands them in. */
  async execute(
    tx: Transaction,
    instructions: readonly OrderInstruction[],
    locked?: Investors,
  ): Promise<Placement> {
    const userIds = [...new Set(instructions.map((instruction) => instruction.userId))];
    const investors = locked ?? {
      balances: await lockInvestors(tx, userIds),
      accounts: await findAccounts(tx, userIds),
    };
    const known = { ...investors, now: this.clock.now(), calendar: this.calendar.trading };
    const desk = await openOrderDesk(tx, instructions, known);
    const verdicts = instructions.map((instruction) => tryToAccept(desk, instruction));

    const drafts = verdicts.flatMap((verdict) => (verdict instanceof Refusal ? [] : [verdict]));
    const ids = await insertOrders(tx, desk.now, drafts);
    const transferIds = await this.fund(tx, desk, ids);
    await this.screens.refresh(tx, userIds);
    const results = verdicts.map((verdict) =>
      verdict instanceof Refusal ? verdict : (ids.get(verdict) as string),
    );
    return { results, transferIds };
  }

  /** Freezes the cash and units that the orders take, and records their card debits. */
  private async fund(
    tx: Transaction,
    { now, positions }: OrderDesk,
    ids: Map<OrderDraft, string>,
  ): Promise<string[]> {
    const orders = [...ids].map(([draft, id]) => ({ id, ...draft }));
    const legs = orders.flatMap(({ id, buyLeg }) => (buyLeg ? [{ ...buyLeg, fundedBy: id }] : []));
    const freezes = orders
      .filter((order) => order.source === 'cash')
      .map((order) => entryFor(order, 'orderFrozen', { valueDate: order.tradeDate }));
    const debits = orders
      .filter((order) => order.source === 'bank')
      .map((order) => transferFor(order, 'buy'));
    await insertOrders(tx, now, legs);
    await positions.save(tx);
    await postEntries(tx, now, freezes);
    return insertTransfers(tx, now, debits);
  }
}
