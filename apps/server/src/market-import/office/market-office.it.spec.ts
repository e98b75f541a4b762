import { describe, expect, it } from 'vitest';
import { testMarket } from '../../../../../test/harness/test-market';
import { outcomeOf, startTestServer } from '../../../../../test/harness/test-server';
import { Broadcast } from '../../platform/database/broadcast';

const server = await startTestServer();
const market = testMarket(server);
const operator = await server.staff('operations');

function upload(content, { path = '', by = operator } = {}) {
  const form = new FormData();
  form.append('file', new Blob([content]), '净值.csv');
  return by.post(`/staff/market-files${path}`, form);
}
async function asGuest(path) {
  await server.app.get(Broadcast).caughtUp();
  return server.guest.get(path);
}
const lastAudit = () => server.db.one('SELECT * FROM audit_entries ORDER BY id DESC LIMIT 1');

describe('upload', () => {
  it('previews, then imports, refreshes the returns and is audited', async () => {
    const code = await market.addFund({ navs: { '2026-02-13': '1.0000' } });
    const file = '净值日期,单位净值\n2026-02-27,1.1';
    const preview = await upload(file, { path: `/preview?fundCode=${code}` });
    expect(await asGuest(`/funds/${code}`)).toMatchObject({ nav: '1.0000' });
    expect(await upload(file, { path: `?fundCode=${code}` })).toEqual(preview);
    const { nav, returns } = await asGuest(`/funds/${code}`);
    expect([nav, Number(returns.week)]).toEqual(['1.1000', 0.1]);
    expect(await lastAudit()).toMatchObject({ action: '导入行情文件', subject: '净值.csv' });
  });

  it('refuses another role, a missing file and an oversized one', async () => {
    await expect(upload('', { by: await server.staff('agent') })).rejects.toMatchObject({
      status: 403,
    });
    expect(await outcomeOf(operator.post('/staff/market-files', {}))).toBe('FILE_REQUIRED');
    expect(await outcomeOf(upload(Buffer.alloc(33 * 2 ** 20)))).toBe('TOO_LARGE');
  });
});

it("changes a fund's terms, and records what changed", async () => {
  const code = await market.addFund({ name: '青岚远见混合' });
  const { items } = await operator.get(`/staff/funds?q=${encodeURIComponent('远见')}`);
  expect(items).toMatchObject([{ code, hasOwnLadder: false }]);
  const change = (edit) =>
    operator.put(`/staff/funds/${code}`, { ...items[0], redemptionLadder: null, ...edit });

  await change({ status: 'suspended', standardFeeRate: '0.0120' });
  expect(await asGuest(`/funds/${code}`)).toMatchObject({
    status: 'suspended',
    standardFeeRate: '0.012',
  });
  expect((await lastAudit()).detail).toBe(
    '标准申购费率 1.5%，状态 开放申购 → 标准申购费率 1.2%，状态 暂停申购',
  );
  for (const edit of [
    { standardFeeRate: '1.5' },
    { dailyCap: '5' },
    { minAmount: 'x', dailyCap: '5' },
    { redemptionLadder: [{ fromDays: 7, rate: '0' }] },
  ]) {
    await expect(change(edit)).rejects.toMatchObject({ fields: [{ path: Object.keys(edit)[0] }] });
  }
});

it('lets staff accept or correct a flagged NAV, once', async () => {
  const [real, typo] = [
    await market.addFund({ navs: { '2026-02-26': '1' } }),
    await market.addFund({ navs: { '2026-02-26': '1' } }),
  ];
  const realFile = `code,date,nav\n${real},2026-02-27,1.3`;
  await upload(`${realFile}\n${typo},2026-02-27,10.1`);
  expect((await operator.get('/staff/flagged-navs')).items).toMatchObject([
    { fundCode: real, nav: '1.3000', previousNav: '1.0000' },
    { fundCode: typo },
  ]);
  const review = (code, nav) =>
    operator.post(`/staff/flagged-navs/${code}/2026-02-27/review`, { nav, reason: '已核对公告' });

  await review(real, '1.3');
  expect(await lastAudit()).toMatchObject({ action: '确认净值' });
  await review(typo, '1.01');
  expect(await lastAudit()).toMatchObject({
    action: '更正净值',
    detail: '10.1000 → 1.0100，已核对公告',
  });
  await upload(realFile);
  expect((await operator.get('/staff/flagged-navs')).items).toEqual([]);
  expect(await asGuest(`/funds/${typo}`)).toMatchObject({ nav: '1.0100' });
  expect(await outcomeOf(review(real, '2'))).toBe('NAV_NOT_FLAGGED');
});

it('adds and removes closures, on coming weekdays only', async () => {
  const add = (first, last) =>
    operator.post('/staff/closures', { name: '临时休市', days: { first, last } });
  await add('2026-07-10', '2026-07-14');
  await operator.delete('/staff/closures/2026-07-14');
  const { closures } = await asGuest('/calendar');
  expect(closures.filter((date) => date.startsWith('2026-07'))).toEqual([
    '2026-07-10',
    '2026-07-13',
  ]);
  expect(await outcomeOf(add('2026-03-02', '2026-03-03'))).toBe('DAY_HAS_BEGUN');
  expect(await outcomeOf(operator.delete('/staff/closures/2026-01-01'))).toBe('DAY_HAS_BEGUN');
});
