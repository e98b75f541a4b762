import { holdingKey } from './account';
import { total } from './numbers';
import { refuseIf } from './refusal';
import { cutOff, plus, tradeDayAt } from './time';

// An order `sells` from a holding, `buys` a fund, or does both, which is a conversion.

function draft(account, ...funds) {
  const tradeDay = tradeDayAt(account.world.now);
  return { tradeDay, dueOn: plus(tradeDay, Math.max(...funds.map((fund) => fund.lag))) };
}

/** The checks that do not depend on what the investor has, or has spent. */
export function checkFund(account, { fund, amount, confirmed, portfolio, bySubscription }) {
  refuseIf(fund.type === 'private' && !account.isQualified, 'NOT_FOUND');
  refuseIf(fund.type === 'private' && !bySubscription, 'PRIVATE_FUND');
  refuseIf(!fund.isBuyable(account.world.today), 'FUND_NOT_BUYABLE');
  account.requireRiskMatch(fund.risk, confirmed);
  refuseIf(!portfolio && amount < fund.minimum, 'BELOW_MINIMUM');
  refuseIf(amount > fund.cap, 'DAILY_CAP_EXCEEDED');
}

/** For the current trade date. */
export function boughtToday(account, fund) {
  const day = tradeDayAt(account.world.now);
  const sameDay = account.orders.filter(({ buys, tradeDay }) => buys === fund && tradeDay === day);
  return total(sameDay, 'amount');
}

export function checkPurchase(account, request) {
  const { fund, amount } = request;
  checkFund(account, request);
  refuseIf(fund.cap && boughtToday(account, fund) + amount > fund.cap, 'DAILY_CAP_EXCEEDED');
  return { buys: fund, amount, feeOn: fund.lockFee() };
}

function place(account, order) {
  account.orders.push(order);
  order.sells?.sales.push(order);
  return order;
}

export function close(account, order, ending) {
  const without = (orders) => orders.filter((other) => other !== order);
  order.ending = ending;
  account.orders = without(account.orders);
  if (order.sells) order.sells.sales = without(order.sells.sales);
  if (order.source === 'cash') account.cash.frozen -= order.amount;
}

/** A paid buy gets its whole amount back. */
export function abandon(account, order, ending) {
  close(account, order, ending);
  order.refund?.(account.world.now);
}

export function buy(account, request, onDebit) {
  const { fund, amount, source, portfolio } = request;
  account.requireActive();
  const order = { ...draft(account, fund), ...checkPurchase(account, request), source, portfolio };
  if (source === 'cash') {
    order.refund = account.cash.leave(amount, order.tradeDay);
    account.cash.frozen += amount;
  } else {
    order.awaitsPayment = true;
    account.debit(amount, (answer) => {
      order.awaitsPayment = false;
      onDebit?.(answer);
      if (answer.declined) return close(account, order, 'failed');
      account.inTransit += amount;
      order.refund = () => account.credit(amount);
    });
  }
  return place(account, order);
}

function checkSale(account, { fund, units, portfolio }) {
  const holding = account.holdings.get(holdingKey(fund, portfolio));
  refuseIf(!holding, 'INSUFFICIENT_UNITS');
  refuseIf(fund.status === 'closed', 'FUND_NOT_SELLABLE');
  refuseIf(units > holding.sellableOn(tradeDayAt(account.world.now)), 'INSUFFICIENT_UNITS');
  return { sells: holding, units, portfolio };
}

export function redeem(account, request) {
  const { fund, destination } = request;
  return place(account, { ...draft(account, fund), ...checkSale(account, request), destination });
}

export function convert(account, request) {
  const { fund, target, units } = request;
  const sale = { ...draft(account, fund, target), ...checkSale(account, request) };
  refuseIf(fund.type === 'private', 'PRIVATE_FUND');
  refuseIf(fund === target, 'SAME_FUND');
  const amount = sale.sells.estimate(units, fund.latestNav(account.world.today), sale.dueOn);
  const purchase = checkPurchase(account, { ...request, fund: target, amount });
  return place(account, { ...sale, ...purchase });
}

export const isCancellable = ({ world }, { ending, awaitsPayment, tradeDay }) =>
  !ending && !awaitsPayment && world.now < cutOff(tradeDay);

export function cancel(account, order) {
  refuseIf(!isCancellable(account, order), 'NOT_CANCELLABLE');
  abandon(account, order, 'cancelled');
}
