import { readFileSync } from 'node:fs';
import { RETURN_PERIODS } from '@hecang/domain/fund/period.rules';
import Papa from 'papaparse';
import { expect, it } from 'vitest';
import { realDataPath, startRealMarket } from './real-market';

const { guest, travelTo } = await startRealMarket('2025-07-16 10:00');
const search = async (q) => (await guest.get(`/funds?${new URLSearchParams({ q })}`)).items;

it('lists all 27,024 funds', async () => {
  expect((await guest.get('/funds')).total).toBe(27_024);
});

it('is within 0.01 point of all 2,148 published returns', async () => {
  const published = readFileSync(realDataPath('published-returns-2025-07-18.csv'), 'utf8');
  const rows = Papa.parse(published).data;
  const figures = [];
  // A fund that publishes late was ranked on an earlier day's NAV.
  for (const day of ['2025-07-16', '2025-07-17', '2025-07-18']) {
    await travelTo(`${day} 23:00`);
    for (const [code, , ...percents] of rows.filter(([, date]) => date === day)) {
      const { returns } = await guest.get(`/funds/${code}`);
      RETURN_PERIODS.forEach((period, index) => {
        const gap = Math.abs((returns[period] ?? Infinity) * 100 - percents[index]);
        if (percents[index] !== '') figures.push({ code, period, gap });
      });
    }
  }
  expect(figures).toHaveLength(2_148);
  expect(figures.filter(({ gap }) => gap > 0.01)).toEqual([]);
});

it.each(['110022', '易方达消费', 'yfdxf', 'YFDXF'])(
  'has 易方达消费行业股票 on the first page for %s',
  async (q) => {
    expect((await search(q)).map((fund) => fund.name)).toContain('易方达消费行业股票');
  },
);

it('finds 161725 by 招商白酒', async () => {
  expect((await search('招商白酒')).map((fund) => fund.code)).toContain('161725');
});

it('finds the funds that 张坤 manages', async () => {
  const codes = (await search('张坤')).map((fund) => fund.code);
  expect(codes.sort()).toEqual(['005827', '009342', '110011', '118001']);
});

it('takes %, _, ( and an apostrophe as text', async () => {
  for (const q of ['%', '_', "'"]) expect(await search(q)).toEqual([]);
  expect((await search('(')).filter((fund) => fund.name.includes('('))).toHaveLength(20);
});
