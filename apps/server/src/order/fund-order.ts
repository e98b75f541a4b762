import type { OrderRequest } from '@hecang/domain/order/order-request.schema';
import type { Order } from '@hecang/domain/order/order.schema';

/** A stored order for a fund, as the engine works on it. */
export interface FundOrder extends Pick<
  Order,
  | 'id'
  | 'userId'
  | 'kind'
  | 'side'
  | 'status'
  | 'name'
  | 'portfolioId'
  | 'parentId'
  | 'source'
  | 'destination'
  | 'bankStatus'
  | 'amount'
  | 'units'
  | 'fee'
  | 'feeRate'
  | 'nav'
  | 'soldLots'
  | 'reason'
  | 'tradeDate'
  | 'confirmDate'
  | 'settleDate'
  | 'finishedAt'
> {
  fundCode: string;
  cardId: string | null;
  /** On the buying leg of a conversion: the sale that pays for it. */
  fundedBy: string | null;
}

/** An order that has passed every check and is not stored yet. */
export type OrderDraft = Pick<
  FundOrder,
  'userId' | 'kind' | 'side' | 'fundCode' | 'name' | 'tradeDate'
> &
  Partial<FundOrder & Order> & { buyLeg?: OrderDraft };

/** Who an order is for, and which feature asks for it when the investor does not. */
export interface OrderOrigin {
  userId: string;
  /** The order is listed under its parent's kind. */
  parent?: { kind: 'plan' | 'portfolio'; id: string };
  /** Keeps the units apart from those held directly, and waives the fund's minimum. */
  portfolioId?: string;
  /** A subscription that staff have confirmed, which alone may buy a private fund. */
  privateSubscription?: boolean;
}

export type OrderInstruction = OrderRequest & OrderOrigin;
