import { divide, ONE } from './numbers';
import { abandon, close } from './orders';
import { isTrading, plus, rolledBack } from './time';

const stillAwaitsNav = (fund, navDay, dueOn, runDay) =>
  !fund.navOn(navDay) && runDay < plus(dueOn, 5);

/** Answers whether the money bought anything. */
function confirmPurchase(account, order, cost, run) {
  const { buys: fund, tradeDay, feeOn } = order;
  const nav = fund.navOn(tradeDay);
  const units = nav ? divide((cost - feeOn(cost)) * ONE, nav) : 0n;
  const lot = { units, cost, tradeDay, confirmedOn: run.day };
  if (units > 0n) account.holdingFor(fund, order).add(lot, plus(tradeDay, 1));
  return units > 0n;
}

function confirmBuy(account, order, run) {
  if (!confirmPurchase(account, order, order.amount, run)) return abandon(account, order, 'failed');
  if (order.source === 'bank') account.inTransit -= order.amount;
  close(account, order, 'confirmed');
}

function confirmSale(account, order, run) {
  const { sells: holding, units, tradeDay } = order;
  const nav = units > 0n && holding.fund.navOn(tradeDay);
  close(account, order, nav ? 'confirmed' : 'failed');
  if (!nav) return;
  const amount = holding.sell(units, nav, run.day, plus(tradeDay, 1));
  if (order.buys && confirmPurchase(account, order, amount, run)) return;
  if (order.buys) order.ending = 'sold only';
  if (order.destination !== 'bank') return account.cash.arrive(amount, run.time);
  const earliest = holding.fund.type === 'qdii' ? plus(tradeDay, 7) : 0;
  account.inTransit += amount;
  account.payouts.push({ amount, dueOn: Math.max(plus(run.day, 2), earliest) });
}

function orderEvent(account, order, run) {
  const { sells, buys, tradeDay, dueOn } = order;
  const holdings = [sells, buys && account.holdingFor(buys, order)].filter(Boolean);
  return {
    // After that day's distribution.
    moment: tradeDay + 0.5,
    holdings,
    mustWait: () =>
      !isTrading(run.day) ||
      run.day < dueOn ||
      order.awaitsPayment ||
      holdings.some(({ fund }) => stillAwaitsNav(fund, tradeDay, dueOn, run.day)),
    happen: () => (sells ? confirmSale : confirmBuy)(account, order, run),
  };
}

function* receiptEvents({ cash }, holding, run) {
  const { fund, receivedThrough } = holding;
  const holdings = [holding];
  const pay = (amount) => amount > 0n && cash.arrive(amount, run.time);
  for (let day = receivedThrough + 1; day < run.day && fund.incomes.has(day); day += 1) {
    yield { moment: rolledBack(day), holdings, happen: () => pay(holding.earn(day)) };
  }
  for (const [exDay, { perUnit }] of fund.distributions) {
    if (exDay <= receivedThrough || exDay >= run.day) continue;
    const needsNav = () => perUnit && holding.reinvests && !holding.isClosing;
    yield {
      moment: exDay,
      holdings,
      mustWait: () =>
        !isTrading(run.day) || (needsNav() && stillAwaitsNav(fund, exDay, plus(exDay, 1), run.day)),
      happen: () => pay(holding.distribute(exDay, run.day, needsNav() && fund.navOn(exDay))),
    };
  }
}

/** Within a holding, things happen in date order, and each waits for those before it. */
export function settle(account, run) {
  const events = account.orders.map((order) => orderEvent(account, order, run));
  for (const holding of account.holdings.values()) {
    events.push(...receiptEvents(account, holding, run));
  }
  const waiting = [];
  for (const event of events.sort((a, b) => a.moment - b.moment)) {
    const holdsItUp = ({ moment, holdings }) =>
      moment < event.moment && holdings.some((holding) => event.holdings.includes(holding));
    if (waiting.some(holdsItUp) || event.mustWait?.()) waiting.push(event);
    else event.happen();
  }
  for (const [key, { everHeld }] of account.holdings) if (!everHeld) account.holdings.delete(key);
}
