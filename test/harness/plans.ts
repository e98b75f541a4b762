/** By default ¥500 from cash every Tuesday. */
export const startPlan = (investor, fundCode, terms = {}, key = undefined) =>
  investor.trade(
    '/plans',
    { fundCode, amount: '500', frequency: 'weekly', day: 2, source: 'cash', ...terms },
    key,
  );

export const pause = (investor, { id }, type, value = undefined) =>
  investor.post(`/plans/${id}/pause`, { resumeRule: { type, value } });

export const planOf = (investor, { id }) => investor.get(`/plans/${id}`);

/** Oldest first, as `03-03 settled`. */
export async function runsOf(investor, { id }) {
  const { items } = await investor.get(`/plans/${id}/runs`);
  return items.map(({ date, status }) => `${date.slice(5)} ${status}`).reverse();
}

/** Oldest first. */
export async function planNoticesOf(investor, title) {
  const { items } = await investor.get('/notifications?topic=plan');
  return items.flatMap((notice) => (notice.title === title ? notice.body : [])).reverse();
}
