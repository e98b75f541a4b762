import { addDays, type BusinessDate } from '@hecang/domain/calendar/business-date';
import type { NewsCategory } from '@hecang/domain/news/news.rules';
import type { Dice } from '../dice';
import type { InventedFund } from '../market/invented-fund';
import type { InventedMarket } from '../market/invented-market';
import { levelAt, type Motion } from '../market/motion';

export interface Story {
  category: NewsCategory;
  title: string;
  /** Paragraphs, or whole HTML elements. */
  blocks: string[];
  funds: InventedFund[];
  source?: string;
}

/** `turn` goes up each time that the writer's turn comes round. */
export type Writer = (desk: Desk, turn: number) => Story;

export const percent = (change: number): string => `${Math.abs(change * 100).toFixed(2)}%`;
export const signed = (change: number): string => (change < 0 ? '-' : '+') + percent(change);
export const moved = (change: number): string => (change < 0 ? '下跌' : '上涨') + percent(change);
export const dayOf = (date: BusinessDate): string =>
  `${Number(date.slice(5, 7))}月${Number(date.slice(8))}日`;
export const namesOf = (items: readonly { name: string }[]): string =>
  items.map(({ name }) => name).join('、');

export function table(head: string[], rows: string[][]): string {
  const row = (tag: string, cells: string[]): string =>
    `<tr>${cells.map((cell) => `<${tag}>${cell}</${tag}>`).join('')}</tr>`;
  return `<table>${row('th', head)}${rows.map((cells) => row('td', cells)).join('')}</table>`;
}

/** What a writer knows. Returns come from the invented market, so they agree with the charts. */
export class Desk {
  constructor(
    readonly market: InventedMarket,
    /** Public funds with over a year behind them. */
    private readonly funds: InventedFund[],
    readonly dice: Dice,
    /** The latest trading day whose close is known. */
    readonly close: BusinessDate,
  ) {}

  change({ motion }: { motion: Motion }, days: number): number {
    const { market, close } = this;
    const start = market.calendar.trading.onOrBefore(addDays(close, -days));
    return levelAt(motion, market.stepOn(close)) / levelAt(motion, market.stepOn(start)) - 1;
  }

  someFunds(count: number, wanted: (fund: InventedFund) => unknown): InventedFund[] {
    return this.dice.some(this.funds.filter(wanted), count);
  }

  /** The featured funds come first in the list, and get more than their share. */
  oneFund(wanted: (fund: InventedFund) => unknown): InventedFund {
    const funds = this.funds.filter(wanted);
    return this.dice.pick(this.dice.chance(0.15) ? funds.slice(0, 8) : funds);
  }

  returnsTable(funds: InventedFund[]): string[] {
    if (funds.length === 0) return [];
    const rows = funds.map((fund) => [
      fund.name,
      signed(this.change(fund, 7)),
      signed(this.change(fund, 365)),
    ]);
    return [
      `截至${dayOf(this.close)}，部分相关基金的表现如下。`,
      table(['基金', '近1周', '近1年'], rows),
    ];
  }
}
