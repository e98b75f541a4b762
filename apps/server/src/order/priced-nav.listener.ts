import { Injectable } from '@nestjs/common';
import type { NavKey } from '../market-import/nav-flag.queries';
import { NavsChangedEvent } from '../market-import/navs-changed.event';
import type { Transaction } from '../platform/database/sql';
import { groupBy } from '../platform/group-by';
import { Refusal } from '../platform/http/refusal';
import { listOrdersPricedBy } from './priced-order.queries';

const NAMED_ORDERS = 20;

async function refuseIfPriced(tx: Transaction, navs: NavKey[]): Promise<void> {
  const orders = await listOrdersPricedBy(tx, navs, NAMED_ORDERS);
  const total = orders[0]?.total;
  if (!total) return;
  const named = [...groupBy(orders, (order) => `${order.fundCode} ${order.tradeDate}`)].map(
    ([nav, priced]) => `${nav} 的订单 ${priced.map(({ id }) => id).join('、')}`,
  );
  const more = total > orders.length ? ' 等' : '';
  const reason = `要修改的净值已用于确认 ${total} 笔订单，不能再改：${named.join('；')}${more}`;
  throw new Refusal('NAV_HAS_PRICED_ORDERS', reason, 409);
}

/** A NAV is final once it has priced an order. */
@Injectable()
export class PricedNavListener {
  constructor(navsChanged: NavsChangedEvent) {
    navsChanged.listen(refuseIfPriced);
  }
}
