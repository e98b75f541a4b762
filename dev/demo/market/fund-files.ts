import { addDays, addMonths, type BusinessDate } from '@hecang/domain/calendar/business-date';
import type { CsvFile } from '../../server/publish-file';
import { Dice } from '../dice';
import type { InventedFund } from './invented-fund';
import type { InventedMarket } from './invented-market';
import { THEMES, type Stock } from './themes';

const PRIVATE_MINIMUM = 1_000_000;
const PRIVATE_LADDER = '0:1%;365:0.5%;730:0';
const ALL_STOCKS = Object.values(THEMES).flatMap((theme) => theme.stocks);

export function fundsFile(market: InventedMarket): CsvFile {
  const records = market.funds.map((fund) => ({
    code: fund.code,
    name: fund.name,
    type: fund.type,
    category: fund.category,
    company: fund.company,
    managers: fund.managers.join('、'),
    risk_level: fund.riskLevel,
    standard_fee_pct: fund.fees.subscription.toFixed(2),
    discount_excluded: fund.discountExcluded,
    currency: fund.currency,
    status: fund.status,
    confirm_lag: 1,
    min_amount: fund.type === 'private' ? PRIVATE_MINIMUM : 10,
    daily_cap: fund.dailyCap,
    holding_days: fund.holdingDays,
    redemption_ladder: fund.type === 'private' ? PRIVATE_LADDER : undefined,
    management_fee_pct: fund.fees.management,
    custody_fee_pct: fund.fees.custody,
    service_fee_pct: fund.fees.subscription === 0 ? fund.fees.service : 0,
    size: fund.size,
    tracked_index: fund.trackedIndex?.code,
    inception_date: market.launchDate(fund),
  }));
  const header = Object.keys(records[0] ?? {});
  return { name: 'funds.csv', header, batches: [records.map(Object.values)] };
}

/** Largest first. */
export function topStocksOf(fund: InventedFund): Stock[] {
  const stocks = fund.type === 'index' ? ALL_STOCKS : fund.theme?.stocks;
  return stocks && fund.type !== 'private' ? new Dice(fund.seed).some(stocks, 10) : [];
}

/** Reports come out some weeks after their quarter ends. */
export function lastReportedQuarter(today: BusinessDate): BusinessDate {
  const monthStart = `${addDays(today, -25).slice(0, 7)}-01`;
  const monthsIntoQuarter = (Number(monthStart.slice(5, 7)) - 1) % 3;
  return addDays(addMonths(monthStart, -monthsIntoQuarter), -1);
}

export function topHoldingsFile({ funds, origin }: InventedMarket): CsvFile {
  const date = lastReportedQuarter(origin);
  const batches = funds.map((fund) => {
    const dice = new Dice(fund.seed);
    let weight = fund.type === 'index' ? 5 : 10;
    return topStocksOf(fund).map((stock) => {
      weight *= dice.between(0.82, 0.98);
      return [fund.code, date, stock.code, stock.name, weight.toFixed(2)];
    });
  });
  const header = ['code', 'date', 'stock_code', 'stock_name', 'weight_pct'];
  return { name: 'top-holdings.csv', header, batches };
}
