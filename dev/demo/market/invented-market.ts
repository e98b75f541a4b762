import { addDays, daysBetween, type BusinessDate } from '@hecang/domain/calendar/business-date';
import type { TradingCalendar } from '@hecang/domain/calendar/trading-calendar';
import type { DemoSize } from '../../server/dev-state.queries';
import { Dice, mix } from '../dice';
import type { InventedIndex } from './indices';
import { inventFunds } from './invent-funds';
import type { InventedFund } from './invented-fund';
import { levelAt, stepOf, walk } from './motion';

const SPLIT_RATIO = 2;
const DAYS_BEFORE_FIRST_DIVIDEND = 180;
/** A money fund's yield stays within this share of its usual one. */
const YIELD_SWING = 0.25;

export interface Distribution {
  date: BusinessDate;
  kind: 'dividend' | 'split';
  cashPerUnit: number;
  splitRatio: number;
  /** From this date: the NAV for each unit of the fund's level. */
  scale: number;
}

/** Every price is a function of the fund and the date, so nothing has to be remembered. */
export class InventedMarket {
  readonly funds: InventedFund[];
  readonly distributingFunds: InventedFund[];
  private readonly launchDates = new Map<InventedFund, BusinessDate>();
  private readonly steps = new Map<BusinessDate, number>();

  constructor(
    size: DemoSize,
    readonly origin: BusinessDate,
    readonly calendar: { trading: TradingCalendar },
  ) {
    this.funds = inventFunds(size);
    this.distributingFunds = this.funds.filter((fund) => fund.dividendMonths ?? fund.splitAge);
  }

  stepOn(date: BusinessDate): number {
    const step = this.steps.get(date) ?? stepOf(this.origin, date);
    this.steps.set(date, step);
    return step;
  }

  launchDate(fund: InventedFund): BusinessDate {
    const date = this.launchDates.get(fund) ?? this.tradingDayAgo(fund.age);
    this.launchDates.set(fund, date);
    return date;
  }

  indexLevel({ level, motion }: InventedIndex, date: BusinessDate): number {
    return (level * levelAt(motion, this.stepOn(date))) / levelAt(motion, 0);
  }

  /** A fund's dividends and splits up to a date, and its NAV on any day until then. */
  historyOf(
    fund: InventedFund,
    through: BusinessDate,
  ): { distributions: Distribution[]; navOn: (date: BusinessDate) => number } {
    const levelOn = (date: BusinessDate): number => levelAt(fund.motion, this.stepOn(date));
    const firstScale = 1 / levelOn(this.launchDate(fund));
    const payout = fund.type === 'bond' ? 0.008 : 0.015;
    let scale = firstScale;
    const distributions = this.exDates(fund, through).map(({ date, kind }) => {
      const before = scale * levelOn(date);
      const cashPerUnit = kind === 'dividend' ? Number((before * payout).toFixed(3)) : 0;
      const splitRatio = kind === 'split' ? SPLIT_RATIO : 1;
      scale = (before - cashPerUnit) / splitRatio / levelOn(date);
      return { date, kind, cashPerUnit, splitRatio, scale };
    });
    const navOn = (date: BusinessDate): number =>
      levelOn(date) * (distributions.findLast((past) => past.date <= date)?.scale ?? firstScale);
    return { distributions, navOn };
  }

  incomePer10k(fund: InventedFund, date: BusinessDate): number {
    const day = daysBetween(this.origin, date);
    const swing = YIELD_SWING * Math.sin(day / 45 + walk(fund.seed, day) / 25);
    const jitter = new Dice(mix(fund.seed, day)).between(-0.02, 0.02);
    return 10_000 * ((1 + fund.motion.yearlyDrift * (1 + swing + jitter)) ** (1 / 365) - 1);
  }

  private tradingDayAgo(days: number): BusinessDate {
    return this.calendar.trading.onOrBefore(addDays(this.origin, -days));
  }

  private exDates(
    fund: InventedFund,
    through: BusinessDate,
  ): Pick<Distribution, 'date' | 'kind'>[] {
    if (fund.splitAge) {
      const date = this.tradingDayAgo(fund.splitAge);
      return date <= through ? [{ date, kind: 'split' }] : [];
    }
    if (!fund.dividendMonths) return [];
    const first = addDays(this.launchDate(fund), DAYS_BEFORE_FIRST_DIVIDEND);
    const midMonths: BusinessDate[] = [];
    for (let year = parseInt(first); year <= parseInt(through); year++) {
      for (const month of fund.dividendMonths) {
        midMonths.push(`${year}-${String(month).padStart(2, '0')}-15`);
      }
    }
    return midMonths
      .filter((date) => date >= first && date <= through)
      .map((date) => ({ date: this.calendar.trading.onOrAfter(date), kind: 'dividend' as const }))
      .filter(({ date }) => date <= through);
  }
}
