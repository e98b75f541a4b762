import { expect, it } from 'vitest';
import { runsOf, startPlan } from '../../../../test/harness/plans';
import { testMarket } from '../../../../test/harness/test-market';
import { startTestServer } from '../../../../test/harness/test-server';
import { balanceOf, buy, daily, redeem, reread } from '../../../../test/harness/trading';

const server = await startTestServer({ env: { LOG_LEVEL: 'silent' } });
const { db, travelTo } = server;
const market = testMarket(server);

async function countSetAside() {
  const { items } = await (await server.staff('operations')).get('/staff/queues');
  return items.find(({ title }) => title === '批处理出错的投资者').count;
}

it('finishes every run for the others while one investor fails, who then catches up', async () => {
  await market.publishIncomes('000198', daily('2026-03-01', '2026-03-12', '0.5'));
  const fund = await market.addFund({ navs: daily('2026-03-01', '2026-03-12', '1') });
  const [broken, sound] = [await server.newInvestor(), await server.newInvestor()];
  const each = async (act) => [await act(broken, 0), await act(sound, 1)];
  await each((investor) => investor.trade('/cash/top-up', { amount: '20000' }));
  await each((investor) => buy(investor, fund, '1000'));
  const deposits = await each((who) => who.trade('/terms', { amount: '9000', termDays: 7 }));
  await travelTo('2026-03-04 10:00');
  const sales = await each((investor) => redeem(investor, fund, '500', 'bank'));
  await travelTo('2026-03-05 10:00');
  const buys = await each((investor) => buy(investor, fund, '1000'));
  const plans = await each((investor) => startPlan(investor, fund));
  const statuses = (orders) => each(async (who, at) => (await reread(who, orders[at])).status);

  await db.run(`ALTER TABLE ledger_entries
    ADD CONSTRAINT broken CHECK (user_id <> ${broken.id}) NOT VALID`);
  await travelTo('2026-03-10 10:00');
  expect(await statuses(buys)).toEqual(['submitted', 'settled']);
  expect(await statuses(sales)).toEqual(['confirmed', 'settled']);
  expect(await statuses(deposits)).toEqual(['confirmed', 'settled']);
  expect(await each((who, at) => runsOf(who, plans[at]))).toEqual([[], ['03-10 submitted']]);
  expect(await each(balanceOf)).toEqual(['9001.00', '17507.74']);
  expect(await countSetAside()).toBe(1);

  await db.run('ALTER TABLE ledger_entries DROP CONSTRAINT broken');
  await travelTo('2026-03-11 10:00');
  for (const orders of [buys, sales, deposits]) {
    expect(await statuses(orders)).toEqual(['settled', 'settled']);
  }
  expect(await runsOf(broken, plans[0])).toEqual(['03-11 submitted']);
  expect(await countSetAside()).toBe(0);
});
