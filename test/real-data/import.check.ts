import { createReadStream } from 'node:fs';
import { findMarketFiles } from '@hecang/server/feed/local-files';
import { ImportMarketFileUseCase } from '@hecang/server/market-import/import-market-file.usecase';
import { beforeAll, describe, expect, it } from 'vitest';
import { startTestServer } from '../harness/test-server';
import { realDataPath } from './real-market';

const { app, db } = await startTestServer({ now: '2027-01-04 10:00' });
const importFile = (file) => app.get(ImportMarketFileUseCase).execute(file);
const fileIn = (folder, name) => ({
  name,
  open: () => createReadStream(realDataPath(folder, name)),
});
const UNCHANGED = { added: 0, changed: 0, distributions: 0 };

async function importTwice(name) {
  const report = await importFile(fileIn('as-saved', name));
  expect(await importFile(fileIn('as-saved', name))).toMatchObject(UNCHANGED);
  return report;
}

const fund = (code) =>
  db.one(
    `SELECT funds.*, companies.name AS company
     FROM funds LEFT JOIN companies ON companies.id = company_id WHERE code = $1`,
    [code],
  );
const dayIn = (table, code, date) =>
  db.one(`SELECT * FROM ${table} WHERE fund_code = $1 AND date = $2`, [code, date]);

describe('fund lists as people saved them', () => {
  it('restores lost zeros, and finds the name under `symbol`', async () => {
    const report = await importTwice('fund-list-gbk-lost-leading-zeros.csv');
    expect(report).toMatchObject({ kind: 'funds', read: 433, added: 431 });
    expect(report.skippedRows.map((row) => row.subject)).toEqual([
      '000270 建信安心保本',
      '000393 招商标普指数港币',
    ]);
    expect(await fund('000001')).toMatchObject({
      name: '华夏成长',
      type: 'hybrid',
      company: '华夏基金',
      managers: ['董阳阳'],
      inceptionDate: '2001-12-18',
    });
    expect(await fund('000513')).toMatchObject({ name: '富国高端制造', type: 'equity' });
  });

  it('reads GBK, lists the commodity funds, and keeps what the file lacks', async () => {
    const report = await importTwice('fund-list-gbk.csv');
    expect(report).toMatchObject({ kind: 'funds', read: 757, skipped: 6 });
    expect(report.skippedRows[0].reason).toBe('不销售“指数型-其他”类基金');
    expect(await fund('000001')).toMatchObject({
      name: '华夏成长混合',
      type: 'hybrid',
      category: '混合型-灵活',
      company: '华夏基金',
    });
    expect(await fund('001048')).toMatchObject({ name: '富国新兴产业股票A', type: 'equity' });
  });
});

describe('prices as people saved them', () => {
  beforeAll(() => importFile(fileIn('market', 'funds.csv')));

  // prettier-ignore
  it.each([
    ['nav-000148-index-column-dividend.csv', 74, '000148 2020-01-03 1.1320', '000148 2020-04-24 1.1510'],
    ['nav-161028-index-column-split.csv', 74, '161028 2020-01-03 1.2310', '161028 2020-04-24 0.8030'],
    ['nav-005827-percent-signs.csv', 540, '005827 2020-12-31 2.8661', '005827 2018-09-05 1.0000'],
    ['nav-161725-gbk-english-headers.csv', 526, '161725 2017-07-25 1.3270', '161725 2015-05-27 1.0000'],
    ['nav-162719-vendor-field-names.csv', 1227, '162719 2022-04-11 1.7417', '162719 2017-02-28 1.0000'],
    ['nav-004433-english-headers-dividend.csv', 2139, '004433 2026-07-14 1.6973', '004433 2017-09-08 1.0000'],
    ['nav-bom-with-code-column.csv', 3129, '000003 2013-03-20 1.0000', '000003 2026-02-27 1.1120'],
    ['ranking-2025-07-18-double-cr.csv', 420, '018124 2025-07-18 1.9354', '015121 2025-07-18 1.9000'],
  ])('%s gives %i NAVs', async (name, rows, ...ends) => {
    expect(await importTwice(name)).toMatchObject({ kind: 'navs', read: rows, added: rows });
    for (const [code, date, nav] of ends.map((end) => end.split(' '))) {
      expect(await dayIn('navs', code, date)).toMatchObject({ nav });
    }
  });

  it('took the dividends and the split out of their text columns', async () => {
    expect(await db.rows('SELECT * FROM distributions ORDER BY fund_code')).toMatchObject([
      { fundCode: '000148', date: '2020-02-17', cashPerUnit: '0.019', splitRatio: '1' },
      { fundCode: '004433', date: '2025-09-15', cashPerUnit: '0.015', splitRatio: '1' },
      { fundCode: '161028', date: '2020-02-19', cashPerUnit: '0', splitRatio: '1.46406491' },
    ]);
  });

  it("did not take the ranking's discounted fee for the standard rate", async () => {
    expect(await fund('018124')).toMatchObject({ standardFeeRate: '0.015' });
  });

  it("reads a money fund's income as income, and not as a NAV", async () => {
    const report = await importTwice('money-yields-000198-compact-dates.csv');
    expect(report).toMatchObject({
      kind: 'moneyYields',
      fundCode: '000198',
      read: 427,
      added: 427,
    });
    expect(await dayIn('money_yields', '000198', '2013-07-01')).toMatchObject({
      incomePer10k: '1.5787',
      sevenDayYield: '0.06307',
    });
    expect(await dayIn('money_yields', '000198', '2014-08-31')).toMatchObject({
      incomePer10k: '1.1204',
    });
  });
});

it('imports every row of the whole market over them, and a repeat changes nothing', async () => {
  const rows = {};
  for (const file of await findMarketFiles(['market'], realDataPath())) {
    const { kind, read, skipped } = await importFile(file);
    rows[kind] = read - skipped;
    expect(await importFile(file)).toMatchObject(UNCHANGED);
  }
  expect(rows).toEqual({
    closures: 272,
    indexCloses: 13_368,
    funds: 27_024,
    distributions: 163,
    navs: 406_767,
    moneyYields: 9_866,
  });
});
