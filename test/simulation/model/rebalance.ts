import { divide, least, most, total, yuan } from './numbers';
import { boughtToday } from './orders';

const SMALLEST_MOVE = yuan(1);

const largestFirst = (items, field) => items.toSorted((a, b) => Number(b[field] - a[field]));

/** By largest remainder, so that the shares add up. */
export function share(amount, parts) {
  const whole = total(parts, 'weight');
  const shares = parts.map((part) => ({
    ...part,
    amount: (amount * part.weight) / whole,
    lost: (amount * part.weight) % whole,
  }));
  const spare = Number(amount - total(shares, 'amount'));
  for (const part of largestFirst(shares, 'lost').slice(0, spare)) part.amount += 1n;
  return shares;
}

/** What a fund cannot take goes to cash, which is an outlet with no target. */
function outletsFor(account, { fund, amount }) {
  const room = fund.cap ? most(fund.cap - boughtToday(account, fund) - SMALLEST_MOVE, 0n) : amount;
  const taken = fund.isBuyable(account.world.today) ? least(amount, room) : 0n;
  return [{ target: fund, amount: taken }, { amount: amount - taken }];
}

/** Fills the outlets in turn, and answers with the sales that do so. */
function pour({ holding, value, amount, isDropped }, outlets) {
  let rest = amount;
  const parts = outlets.flatMap((outlet) => {
    const weight = least(rest, outlet.amount);
    rest -= weight;
    outlet.amount -= weight;
    return weight < SMALLEST_MOVE ? [] : { target: outlet.target, weight };
  });
  if (parts.length === 0) return isDropped ? [{ fund: holding.fund, units: holding.units }] : [];
  const units = isDropped ? holding.units : divide(holding.units * total(parts, 'weight'), value);
  return share(units, parts)
    .filter((part) => part.amount > 0n)
    .map((part) => ({ fund: holding.fund, target: part.target, units: part.amount }));
}

/** The sales that take some holdings to new weights. */
export function planRebalance(account, holdings, weights) {
  const values = new Map(holdings.map((leg) => [leg.fund, leg.valueOn(account.world.today)]));
  const legs = holdings.map((holding) => ({ holding, value: values.get(holding.fund) }));
  const wanted = share(total(legs, 'value'), weights);
  const surpluses = legs.flatMap(({ holding, value }) => {
    const kept = wanted.find(({ fund }) => fund === holding.fund);
    const amount = value - (kept?.amount ?? 0n);
    const sells = (kept ? amount : holding.units) > 0n && holding.fund.status !== 'closed';
    return sells ? { holding, value, amount, isDropped: !kept } : [];
  });
  const shortfalls = wanted
    .map(({ fund, amount }) => ({ fund, weight: amount - (values.get(fund) ?? 0n) }))
    .filter(({ weight }) => weight > 0n);
  const outlets = share(total(surpluses, 'amount'), shortfalls)
    .flatMap((shortfall) => outletsFor(account, shortfall))
    .filter(({ amount }) => amount >= SMALLEST_MOVE);
  const queue = largestFirst(outlets, 'amount');
  return largestFirst(surpluses, 'amount').flatMap((surplus) => pour(surplus, queue));
}
