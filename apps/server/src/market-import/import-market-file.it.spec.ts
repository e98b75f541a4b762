import { Readable } from 'node:stream';
import { addDays } from '@hecang/domain/calendar/business-date';
import fc from 'fast-check';
import { beforeEach, describe, expect, it } from 'vitest';
import { outcomeOf, startTestServer } from '../../../../test/harness/test-server';
import { readMarketVersion } from '../market/market-version.queries';
import { ImportMarketFileUseCase } from './import-market-file.usecase';
import { findFundRecords } from './kind/fund.queries';

const { app, db } = await startTestServer({ now: '2026-03-06 22:00' });

const load = (lines, { name = 'file.csv', ...options } = {}) =>
  app
    .get(ImportMarketFileUseCase)
    .execute({ name, open: () => Readable.from(lines.join('\n')) }, options);
const loadNavs = (...lines) => load(['code,date,nav', ...lines]);
const navs = () => db.rows('SELECT date, nav, accumulated_nav, flagged FROM navs ORDER BY date');
const flaggedDates = async () =>
  (await navs()).filter((nav) => nav.flagged).map(({ date }) => date);
const fund = async (code) => (await findFundRecords(db, [code])).get(code);

beforeEach(async () => {
  for (const table of ['navs', 'money_yields', 'distributions', 'top_holdings', 'funds']) {
    await db.run(`DELETE FROM ${table}`);
  }
  await load([
    'code,name,type,standard_fee_pct,company',
    '000001,青岚成长混合,hybrid,1.50,青岚基金',
    '000002,青岚货币,money,0,青岚基金',
  ]);
});

describe('funds', () => {
  it.each([
    ['青岚现金', '货币型-普通货币', { type: 'money', riskLevel: 'R1', confirmLag: 1 }],
    ['青岚双利', '债券型-混合二级', { type: 'bond', riskLevel: 'R2', minAmount: '10.00' }],
    ['青岚可转债', 'Bond', { type: 'bond', riskLevel: 'R3', standardFeeRate: null }],
    ['青岚纳指美元现汇', '指数型-海外股票', { type: 'qdii', confirmLag: 2, currency: 'USD' }],
    ['青岚美元债', 'QDII-纯债', { type: 'qdii', riskLevel: 'R4', currency: 'CNY' }],
    ['青岚养老混合', 'FOF-稳健型', { type: 'hybrid', confirmLag: 3 }],
    ['青岚一号', '私募', { type: 'private', riskLevel: 'R5' }],
  ])('gives %s (%s) cautious defaults', async (name, type, expected) => {
    await load(['基金代码,基金简称,基金类型', `9,${name},${type}`]);
    expect(await fund('000009')).toMatchObject(expected);
  });

  it('changes only what a file states', async () => {
    const report = await load([
      '基金代码,基金简称,标准申购费率,单日限额,赎回费率,规模(亿元),管理费率,基金经理',
      '000001,,,5万,0:1.5%;7:0,12.5,1.2%,林一 周二',
    ]);
    expect(report).toMatchObject({ added: 0, changed: 1 });
    expect(await fund('000001')).toMatchObject({
      name: '青岚成长混合',
      company: '青岚基金',
      standardFeeRate: '0.015',
      dailyCap: '50000.00',
      redemptionLadder: [
        { fromDays: 0, rate: '0.015' },
        { fromDays: 7, rate: '0' },
      ],
      size: '1250000000.00',
      managementFeeRate: '0.012',
      managers: ['林一', '周二'],
    });
  });

  it('skips and lists what we do not sell, and a priced fund turned into a money fund', async () => {
    await loadNavs('1,2026-03-02,1');
    const report = await load([
      'code,name,type',
      '7,青岚黄金,商品',
      '8,青岚恒生港币,QDII',
      '1,,money',
    ]);
    expect(report.skippedRows).toMatchObject([
      { line: 2, subject: '000007 青岚黄金', reason: '不销售“商品”类基金' },
      { line: 3, reason: '不销售人民币和美元以外的份额' },
      { line: 4, reason: expect.stringContaining('货币型') },
    ]);
    expect(await fund('000007')).toBeUndefined();
  });
});

describe('NAVs', () => {
  it('changes nothing on a repeat, or in a preview', async () => {
    expect(await loadNavs('1,2026-03-02,1.1', '1,2026-03-04,1.2')).toMatchObject({ added: 2 });
    const [version, stored] = [await readMarketVersion(db), await navs()];
    expect(await loadNavs('1,2026-03-02,1.10')).toMatchObject({ read: 1, added: 0, changed: 0 });
    const preview = await load(['code,date,nav', '1,2026-03-03,1.15', '1,2026-03-04,1.21'], {
      preview: true,
    });
    expect(preview).toMatchObject({
      added: 1,
      changedRows: [
        {
          line: 3,
          subject: '000001 2026-03-04',
          before: '单位净值 1.2000',
          after: '单位净值 1.2100',
        },
      ],
    });
    expect([await readMarketVersion(db), await navs()]).toEqual([version, stored]);
  });

  it('keeps an accumulated NAV that a correction lacks', async () => {
    await load(['code,date,nav,accumulated_nav', '1,2026-03-02,1.1,3.1']);
    await loadNavs('1,2026-03-02,1.12');
    expect(await navs()).toMatchObject([{ nav: '1.1200', accumulatedNav: '3.1000' }]);
  });

  it('stores nothing of a long file whose last line is wrong, and names the place', async () => {
    const lines = Array.from(
      { length: 12_000 },
      (_, day) => `000001,${addDays('1992-01-01', day)},1.0000`,
    );
    await expect(loadNavs(...lines, '1,2026-03-02,1.o2')).rejects.toThrow(
      'file.csv 第 12002 行第 3 列（nav）：“1.o2”不是数字',
    );
    await expect(loadNavs(...lines, '1,1992-01-01,1.1')).rejects.toThrow(
      '在前面出现过，且数值不同',
    );
    expect(await navs()).toEqual([]);
    expect(await loadNavs(...lines, lines[0])).toMatchObject({ read: 12_001, added: 12_000 });
  });

  it('refuses a NAV dated after the business day', async () => {
    await expect(loadNavs('1,2026-03-06,1', '1,2026-03-07,1')).rejects.toThrow(/第 3 行.*晚于今天/);
  });

  it("takes a ranking's NAVs, and not its discounted fee", async () => {
    const report = await load([
      '基金代码,基金简称,日期,单位净值,手续费',
      '1,青岚,2026-03-02,1.1,0.15%',
      '1,青岚,---,---,',
      '77,别家,2026-03-02,2,0.15%',
    ]);
    expect(report).toMatchObject({ added: 1, skipped: 2, ignoredColumns: ['基金简称', '手续费'] });
    expect(await fund('000001')).toMatchObject({ standardFeeRate: '0.015' });
  });

  it("finds the fund in the option or the file's name, or asks for it", async () => {
    const lines = ['净值日期,单位净值', '2026-03-02,1.1'];
    expect(await outcomeOf(load(lines, { name: '20260302.csv' }))).toBe('FUND_CODE_NEEDED');
    expect(await outcomeOf(load(lines, { name: '000077.csv' }))).toBe('FUND_CODE_NEEDED');
    expect(await load(lines, { name: 'nav-000001-20260302.csv' })).toMatchObject({
      fundCode: '000001',
      added: 1,
    });
    expect(await load(lines, { name: '000077.csv', fundCode: '000001' })).toMatchObject({
      fundCode: '000001',
    });
  });

  it('flags a move of over 25%, unless a distribution or a gap explains it', async () => {
    const report = await load([
      'code,date,nav,分红送配',
      '1,2025-01-02,5,',
      '1,2026-03-02,1,',
      '1,2026-03-03,1.25,',
      '1,2026-03-04,0.5,每份基金份额折算2.5份',
      '1,2026-03-05,0.6251,',
      '1,2026-03-06,0.4,每10份派现金2.2元',
    ]);
    expect(report).toMatchObject({
      distributions: 2,
      flaggedNavs: [{ date: '2026-03-05', previousNav: '0.5000' }],
    });
    expect(await flaggedDates()).toEqual(['2026-03-05']);
  });

  it('lifts a flag when the split or the corrected NAV arrives', async () => {
    await loadNavs('1,2026-03-02,2', '1,2026-03-03,1', '1,2026-03-04,10', '1,2026-03-05,1');
    await load(['code,date,split_ratio', '1,2026-03-03,2']);
    expect(await flaggedDates()).toEqual(['2026-03-04', '2026-03-05']);
    await loadNavs('1,2026-03-04,1.01');
    expect(await flaggedDates()).toEqual([]);
  });
});

describe('other kinds', () => {
  async function loadTwice(...lines) {
    const report = await load(lines);
    expect(await load(lines)).toMatchObject({ added: 0, changed: 0 });
    return report;
  }

  it("joins a day's dividend and split", async () => {
    await loadTwice(
      'code,date,kind,cash_per_unit,split_ratio',
      '1,2026-03-09,dividend,0.0500,',
      '1,2026-03-09,split,,1.5',
    );
    expect(await db.rows('SELECT * FROM distributions')).toMatchObject([
      { cashPerUnit: '0.05', splitRatio: '1.5' },
    ]);
  });

  it('stores a seven-day yield as a fraction, and allows a negative income', async () => {
    await loadTwice('代码,日期,每万份收益,7日年化收益率', '2,20260302,-0.01,1.523%');
    expect(await db.rows('SELECT * FROM money_yields')).toMatchObject([
      { incomePer10k: '-0.0100', sevenDayYield: '0.01523' },
    ]);
  });

  it('takes no income for a fund that earns through its NAV', async () => {
    const report = await load(['code,date,income_per_10k', '1,2026-03-02,0.45']);
    expect(report).toMatchObject({ added: 0, skippedRows: [{ reason: '不是货币基金' }] });
  });

  it('creates indices from their closes', async () => {
    await loadTwice(
      'code,name,date,close',
      '300,沪深300,2026-03-02,"4,001.5"',
      'HSI,恒生指数,2026-03-02,20000',
    );
    expect(
      await db.rows('SELECT * FROM indices JOIN index_closes ON index_code = code ORDER BY code'),
    ).toMatchObject([
      { code: '000300', region: 'domestic', close: '4001.50' },
      { code: 'HSI', region: 'overseas' },
    ]);
  });

  it("keeps the ten largest positions of a fund's latest report", async () => {
    const report = (date, count) => [
      'code,date,stock_code,stock_name,weight_pct',
      ...Array.from({ length: count }, (_, n) => `1,${date},S${n},股票${n},${n + 1}`),
    ];
    await loadTwice(...report('2025-09-30', 3));
    await loadTwice(...report('2025-12-31', 11));
    expect(await load(report('2025-06-30', 2))).toMatchObject({ skipped: 2 });
    expect(await db.one('SELECT count(*), min(weight) FROM top_holdings')).toEqual({
      count: '10',
      min: '0.02',
    });
  });

  it('refuses a closure that would leave a year in the calendar with no holidays', async () => {
    await expect(load(['date,name', '2028-01-03,元旦', '2082-10-01,国庆节'])).rejects.toMatchObject(
      {
        code: 'CALENDAR_GAP',
        message: expect.stringContaining('2029'),
      },
    );
  });

  it('extends the calendar', async () => {
    expect(await loadTwice('日期,节日', '2028/1/1,元旦', '2028/1/3,元旦')).toMatchObject({
      kind: 'closures',
      added: 1,
      skipped: 1,
    });
    expect(await db.one('SELECT max(date) FROM closures')).toEqual({ max: '2028-01-03' });
  });
});

it('imports or refuses any cell, and never fails', async () => {
  const files = [
    ['code,date,nav,累计净值,分红送配', '1,2026-03-02,1,1,每份派现金0.1元'],
    [
      'code,name,type,原费率,起购金额,持有期,赎回费率,规模,成立日,基金经理',
      '3,甲,bond,1%,10,7,0:1%,1亿,20200101,林一',
    ],
    ['code,date,万份收益,七日年化', '2,2026-03-02,0.4,1.5'],
    ['code,name,date,close', 'X,甲,2026-03-02,1'],
  ];
  const piece = fc.constantFrom(...'0019.,-/:%"e 亿\0\n', '99999999', '2026-02-30', 'T10:00Z');
  const cell = fc.array(piece, { maxLength: 6 }).map((pieces) => pieces.join(''));
  await fc.assert(
    fc.asyncProperty(fc.constantFrom(...files), fc.nat(), cell, async ([header, row], at, text) => {
      const cells = row.split(',');
      const outcome = await outcomeOf(
        load([header, cells.with(at % cells.length, text)], { preview: true }),
      );
      expect(['accepted', 'INVALID_MARKET_FILE']).toContain(outcome);
    }),
    { seed: 1, numRuns: 300 },
  );
});
