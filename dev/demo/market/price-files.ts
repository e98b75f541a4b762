import type { BusinessDate } from '@hecang/domain/calendar/business-date';
import type { CsvFile, Row } from '../../server/publish-file';
import { INDICES } from './indices';
import type { InventedFund } from './invented-fund';
import type { InventedMarket } from './invented-market';

/** Consecutive calendar days, oldest first. */
type Days = readonly BusinessDate[];

const tradingDaysIn = (market: InventedMarket, days: Days): Days =>
  days.filter((date) => market.calendar.trading.isTradingDay(date));

export function indexClosesFile(market: InventedMarket, days: Days): CsvFile {
  const dates = tradingDaysIn(market, days);
  const batches = Object.values(INDICES).map((index) =>
    dates.map((date) => {
      const close = market.indexLevel(index, date).toFixed(2);
      return [index.code, index.name, index.region, date, close];
    }),
  );
  return { name: 'index-closes.csv', header: ['code', 'name', 'region', 'date', 'close'], batches };
}

function distributionRows(market: InventedMarket, fund: InventedFund, dates: Days): Row[] {
  const { distributions } = market.historyOf(fund, dates.at(-1) ?? '');
  return distributions
    .filter(({ date }) => dates.includes(date))
    .map(({ date, kind, cashPerUnit, splitRatio }) => [
      fund.code,
      date,
      kind,
      ...(kind === 'dividend' ? [cashPerUnit, ''] : ['', splitRatio]),
    ]);
}

function navRows(market: InventedMarket, fund: InventedFund, dates: Days): Row[] {
  const { distributions, navOn } = market.historyOf(fund, dates.at(-1) ?? '');
  return dates.map((date) => {
    const nav = navOn(date).toFixed(4);
    const accumulated = distributions.reduceRight(
      (value, past) => (past.date <= date ? value * past.splitRatio + past.cashPerUnit : value),
      Number(nav),
    );
    return [fund.code, date, nav, accumulated.toFixed(4)];
  });
}

const incomeRows = (market: InventedMarket, fund: InventedFund, dates: Days): Row[] =>
  dates.map((date) => [fund.code, date, market.incomePer10k(fund, date).toFixed(4)]);

/** In the order of import. Rows are made fund by fund as the importer asks for them. */
export function fundPriceFiles(market: InventedMarket, days: Days): CsvFile[] {
  function* batches(of: InventedFund[], dates: Days, rowsOf: typeof navRows): Generator<Row[]> {
    for (const fund of dates.length > 0 ? of : []) {
      const launched = market.launchDate(fund);
      const sinceLaunch = dates.filter((date) => date >= launched);
      yield rowsOf(market, fund, sinceLaunch);
    }
  }
  const { funds, distributingFunds } = market;
  const moneyFunds = funds.filter((fund) => fund.type === 'money');
  const navFunds = funds.filter((fund) => fund.type !== 'money');
  const tradingDays = tradingDaysIn(market, days);
  return [
    {
      name: 'distributions.csv',
      header: ['code', 'date', 'kind', 'cash_per_unit', 'split_ratio'],
      batches: batches(distributingFunds, tradingDays, distributionRows),
    },
    {
      name: 'navs.csv',
      header: ['code', 'date', 'nav', 'accumulated_nav'],
      batches: batches(navFunds, tradingDays, navRows),
    },
    {
      name: 'money-yields.csv',
      header: ['code', 'date', 'income_per_10k'],
      batches: batches(moneyFunds, days, incomeRows),
    },
  ];
}
