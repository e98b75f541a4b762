import { namingFund } from '@hecang/domain/portfolio/weights.rules';
import { Injectable } from '@nestjs/common';
import type { TradeResult } from '../account/run-trade.usecase';
import { PlaceOrdersUseCase } from '../order/place-orders.usecase';
import { Clock } from '../platform/clock.port';
import type { Transaction } from '../platform/database/sql';
import { Refusal } from '../platform/http/refusal';
import { LiveEvents } from '../platform/live-events';
import { OWN_PORTFOLIOS_PATH } from './follows';
import { insertTrades, setSavepoint } from './trade.queries';
import type { TradeDraft } from './trade.rules';

export interface TradePlacement<Draft> {
  placed: Map<Draft, string>;
  refused: Map<Draft, Refusal>;
  transferIds: string[];
}

/** For a batch of one, whose refusal is the request's. */
export function onlyTrade({ placed, refused, transferIds }: TradePlacement<unknown>): TradeResult {
  const [[id], [refusal]] = [placed.values(), refused.values()];
  if (id === undefined) throw refusal;
  return { id, transferIds };
}

/** Places each trade with all of its legs, or with none. Their investors must be locked. */
@Injectable()
export class PlaceTradesUseCase {
  constructor(
    private readonly clock: Clock,
    private readonly live: LiveEvents,
    private readonly placeOrders: PlaceOrdersUseCase,
  ) {}

  async execute<Draft extends TradeDraft>(
    tx: Transaction,
    drafts: readonly Draft[],
  ): Promise<TradePlacement<Draft>> {
    if (drafts.length === 0) return { placed: new Map(), refused: new Map(), transferIds: [] };
    const undo = await setSavepoint(tx);
    const first = await this.attempt(tx, drafts);
    if (first.refused.size === 0) return first;

    // Orders are accepted one by one, so the refused trades' other legs have to be taken back.
    await undo();
    const others = drafts.filter((draft) => !first.refused.has(draft));
    const second = await this.execute(tx, others);
    return { ...second, refused: new Map([...first.refused, ...second.refused]) };
  }

  private async attempt<Draft extends TradeDraft>(
    tx: Transaction,
    drafts: readonly Draft[],
  ): Promise<TradePlacement<Draft>> {
    const placed = await insertTrades(tx, this.clock.now(), drafts);
    const legs = [...placed].flatMap(([draft, id]) => {
      const { userId, portfolioId } = draft;
      const origin = { userId, portfolioId, parent: { kind: 'portfolio', id } } as const;
      return draft.orders.map((order) => ({ ...order, ...origin, draft }));
    });
    const { results, transferIds } = await this.placeOrders.execute(tx, legs);
    const refused = new Map<Draft, Refusal>();
    legs.forEach(({ draft, fundName }, index) => {
      const result = results[index];
      if (!(result instanceof Refusal) || refused.has(draft)) return;
      const { code, message, status } = result;
      refused.set(draft, new Refusal(code, namingFund(message, fundName), status));
    });
    const userIds = drafts.map((draft) => draft.userId);
    await this.live.toInvestors(tx, userIds, OWN_PORTFOLIOS_PATH);
    return { placed, refused, transferIds };
  }
}
