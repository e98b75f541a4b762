import { addDays } from '@hecang/domain/calendar/business-date';
import { shanghai } from './test-server';

/** Lets each test of a file start from its own time. What earlier tests left does not move back. */
export async function restartAt({ db, clock }, time) {
  await db.run('DELETE FROM day_runs');
  clock.set(shanghai(time));
}

/** The same value for each day, with both ends included. */
export function daily(from, to, value) {
  const values = {};
  for (let date = from; date <= to; date = addDays(date, 1)) values[date] = value;
  return values;
}

/** Orders as an investor places them, and what they then see. Any risk is confirmed. */
export const buy = (investor, fundCode, amount, more = {}) =>
  investor.trade('/orders', {
    kind: 'buy',
    fundCode,
    amount,
    source: 'cash',
    riskConfirmed: true,
    ...more,
  });

export const redeem = (investor, fundCode, units, destination = 'cash') =>
  investor.trade('/orders', { kind: 'redeem', fundCode, units, destination });

export const convert = (investor, fundCode, units, targetFundCode, more = {}) =>
  investor.trade('/orders', {
    kind: 'convert',
    fundCode,
    units,
    targetFundCode,
    riskConfirmed: true,
    ...more,
  });

export const cancel = (investor, { id }) => investor.post(`/orders/${id}/cancel`);

export const reread = (investor, { id }) => investor.get(`/orders/${id}`);

export const holdingOf = (investor, fundCode) => investor.get(`/holdings/${fundCode}`);

export const balanceOf = async (investor) => (await investor.get('/cash')).balance;

export const noticesOf = ({ db }, investor) =>
  db.rows(
    "SELECT title, body, link FROM notices WHERE user_id = $1 AND link ~ '^/(orders|holdings)' ORDER BY id",
    [investor.id],
  );
