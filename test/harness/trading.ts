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
