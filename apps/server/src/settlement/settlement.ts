import { addDays, type BusinessDate } from '@hecang/domain/calendar/business-date';
import { monthDay } from '@hecang/domain/calendar/date-text';
import { toUnits } from '@hecang/domain/number/decimal';
import Big from 'big.js';
import type { DailyIncome, Distribution } from '../holding/due-distribution.queries';
import type { Position } from '../holding/position';
import type { NavKey } from '../market-import/nav-flag.queries';
import type { FundOrder } from '../order/fund-order';
import { known, type OrderChange } from '../order/order-change.rules';
import { groupBy } from '../platform/group-by';
import type { Books } from './books';
import { confirmBuy, confirmSale, divertToCash, failOrder } from './confirm-order.rules';
import { earnIncome, payDividend, reinvests, splitLots, splitSales } from './distribution.rules';
import type { Oversale } from './overpayment.queries';
import { takeTurns, type Turn } from './turns.rules';

/** Trading days for which something that is due waits for its NAV. */
const NAV_PATIENCE = 5;

/** Applies all that is due in the books, in memory. The positions keep their own changes. */
export class Settlement {
  /** The latest change to each order, by its id. */
  readonly changes = new Map<string, OrderChange>();
  readonly missingNavs: NavKey[] = [];
  readonly oversales: Oversale[] = [];
  private readonly sales: Map<Position, FundOrder[]>;

  constructor(private readonly books: Books) {
    const sales = books.orders.filter((order) => order.side === 'sell');
    this.sales = groupBy(sales, (sale) => books.positions.of(sale));
  }

  run(): this {
    const receipts = this.books.positions.all().flatMap((position) => this.receiptTurns(position));
    takeTurns([...receipts, ...this.orderTurns()]);
    return this;
  }

  private receiptTurns(position: Position): Turn[] {
    const { calendar, incomesDue, distributionsDue } = this.books;
    const turn = { phase: 'distribution', positions: [position] } as const;
    return [
      ...incomesDue(position.holding).map((income) => ({
        ...turn,
        date: calendar.onOrBefore(income.date),
        take: () => this.earn(position, income),
      })),
      ...distributionsDue(position.holding).map((distribution) => ({
        ...turn,
        date: distribution.date,
        take: () => this.distribute(position, distribution),
      })),
    ];
  }

  /** The two legs of a conversion take one turn. */
  private orderTurns(): Turn[] {
    const { orders, positions } = this.books;
    const buyLegs = new Map(orders.map((order) => [order.fundedBy, order]));
    return orders
      .filter((order) => order.fundedBy === null)
      .map((order) => {
        const buyLeg = buyLegs.get(order.id);
        const legs = buyLeg ? [order, buyLeg] : [order];
        return {
          date: order.tradeDate,
          phase: 'order',
          positions: legs.map((leg) => positions.of(leg)),
          take: () => this.isReady(order, legs) && this.settle(this.current(order), buyLeg),
          onHeldUp: () => this.explainWait(legs, '该基金更早的交易或分红尚未确认，完成后自动确认'),
        };
      });
  }

  /** Days are earned in order, but a missing one holds up no order: it is paid when it arrives. */
  private earn(position: Position, income: DailyIncome): true {
    if (income.date !== addDays(position.holding.distributedThrough, 1)) return true;
    earnIncome(this.books, position, income);
    position.change({ distributedThrough: income.date });
    return true;
  }

  private distribute(position: Position, distribution: Distribution): boolean {
    const { books } = this;
    if (!books.isTradingDay) return false;
    const needsNav = reinvests(position) && Big(distribution.cashPerUnit).gt(0);
    const dueOn = books.calendar.addTradingDays(distribution.date, 1);
    if (needsNav && this.awaitsNav(distribution, dueOn)) return false;

    const due = { ...distribution, entitled: books.unitsBefore(position, distribution.date) };
    payDividend(books, position, due, needsNav ? books.navOf(distribution) : undefined);
    if (!Big(distribution.splitRatio).eq(1)) {
      const sales = (this.sales.get(position) ?? []).map((sale) => this.current(sale));
      const open = sales.filter((sale) => sale.status === 'submitted');
      for (const order of splitSales(position, open, distribution)) this.record({ order });
      const short = splitLots(books, position, due);
      if (short.gt(0)) {
        this.oversales.push({ ...position.holding, splitDate: due.date, units: toUnits(short) });
      }
    }
    position.change({ distributedThrough: distribution.date });
    return true;
  }

  private isReady(order: FundOrder, legs: readonly FundOrder[]): boolean {
    if (!this.isDue(order) || order.bankStatus === 'debiting') return false;
    const date = order.tradeDate;
    const dueOn = known(order, 'confirmDate');
    const unpriced = legs.filter(({ fundCode }) => this.awaitsNav({ fundCode, date }, dueOn));
    if (unpriced.length === 0) return true;
    this.explainWait(legs, `${monthDay(date)}的净值尚未公布或正在核对，公布后按该净值确认`);
    return false;
  }

  private settle(order: FundOrder, buyLeg?: FundOrder): true {
    const change = this.price(order);
    if (!buyLeg) return this.record(change);
    if (change.order.status === 'failed') {
      const unfunded = failOrder(this.books, buyLeg, '转出的基金未能确认');
      return this.record(change, { ...unfunded, notify: false });
    }
    const bought = this.price({ ...buyLeg, amount: change.order.amount });
    const sold = bought.order.status === 'failed' ? divertToCash(this.books, change) : change;
    return this.record(sold, bought);
  }

  private price(order: FundOrder): OrderChange {
    const { fundCode, tradeDate: date, side } = order;
    const nav = this.books.navOf({ fundCode, date });
    if (!nav) return failOrder(this.books, order, `${monthDay(date)}的净值一直未能公布`);
    return (side === 'buy' ? confirmBuy : confirmSale)(this.books, order, nav);
  }

  private isDue(order: FundOrder): boolean {
    return this.books.isTradingDay && known(order, 'confirmDate') <= this.books.day;
  }

  private awaitsNav({ fundCode, date }: NavKey, dueOn: BusinessDate): boolean {
    const { calendar, day, navOf } = this.books;
    if (navOf({ fundCode, date })) return false;
    this.missingNavs.push({ fundCode, date });
    return dueOn > calendar.addTradingDays(day, -NAV_PATIENCE);
  }

  /** An overdue order says why, and its investor is told the first time. */
  private explainWait(legs: readonly FundOrder[], reason: string): void {
    for (const leg of legs.filter((order) => this.isDue(order) && order.reason !== reason)) {
      const notify = leg.reason === null && leg.fundedBy === null;
      this.record({ order: { ...this.current(leg), reason }, notify });
    }
  }

  private current(order: FundOrder): FundOrder {
    return this.changes.get(order.id)?.order ?? order;
  }

  private record(...changes: OrderChange[]): true {
    for (const change of changes) this.changes.set(change.order.id, change);
    return true;
  }
}
