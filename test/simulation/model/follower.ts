import { times, total, yuan } from './numbers';
import { abandon, buy, checkPurchase, close, convert, isCancellable, redeem } from './orders';
import { planRebalance, share } from './rebalance';
import { attempt, refuseIf } from './refusal';
import { tradeDayAt } from './time';

const costliestFirst = (a, b) =>
  Number(total(b.lots, 'cost') - total(a.lots, 'cost')) || a.fund.code - b.fund.code;

/** One investor's dealings with one portfolio. A trade is its `legs`, which are orders. */
export class Follower {
  followsAutomatically = false;
  trades = [];
  private confirmedRisk = 0;
  /** What took the units to their version: a first purchase, or a rebalance. */
  private arrival = { legs: [] };

  constructor(
    private account,
    readonly portfolio,
  ) {}

  get holdings() {
    const all = [...this.account.holdings.values()];
    return all.filter(({ portfolio }) => portfolio === this.portfolio).sort(costliestFirst);
  }

  get isBusy() {
    return this.account.orders.some(({ portfolio }) => portfolio === this.portfolio);
  }

  get isEmpty() {
    return !this.isBusy && total(this.holdings, 'units') === 0n;
  }

  get isBehind() {
    const { version, legs } = this.arrival;
    const fellShort =
      legs.every((leg) => leg.ending) && legs.some((leg) => leg.ending !== 'confirmed');
    return version !== this.portfolio.version || fellShort;
  }

  get latestRebalance() {
    return this.trades.findLast(({ version }) => version === this.portfolio.version);
  }

  buy({ amount, source, confirmed }) {
    const { account, portfolio } = this;
    refuseIf(amount < yuan(100), 'BELOW_MINIMUM');
    if (source === 'cash') account.cash.require(amount);
    else account.requireCardRoom(amount);
    const parts = share(amount, portfolio.weights);
    const requests = parts.map((part) => ({ ...part, source, confirmed, portfolio }));
    for (const request of requests) checkPurchase(account, request);
    if (this.isEmpty) this.arrival = { version: portfolio.version, legs: [] };
    return this.record({ legs: requests.map((request) => buy(account, request)) }, confirmed);
  }

  sell({ ratio, destination }) {
    const { account, portfolio } = this;
    const legs = this.holdings.flatMap((holding) => {
      const { fund } = holding;
      const units = times(holding.sellableOn(tradeDayAt(account.world.now)), ratio);
      if (units === 0n || fund.status === 'closed') return [];
      return redeem(account, { fund, units, destination, portfolio });
    });
    refuseIf(legs.length === 0, 'INSUFFICIENT_UNITS');
    return this.record({ legs });
  }

  cancel({ legs }) {
    if (legs.some(({ ending }) => ending === 'cancelled')) return;
    const open = legs.filter(({ ending }) => !ending);
    const canCancel = open.length > 0 && open.every((leg) => isCancellable(this.account, leg));
    refuseIf(!canCancel, 'NOT_CANCELLABLE');
    for (const leg of open) abandon(this.account, leg, 'cancelled');
  }

  rebalance(confirmed) {
    const { account, portfolio, holdings } = this;
    refuseIf(this.isEmpty, 'PORTFOLIO_NOT_HELD');
    refuseIf(!this.isBehind && !this.latestRebalance, 'ALREADY_FOLLOWED');
    if (!this.isBehind) return this.latestRebalance;
    const sales = planRebalance(account, holdings, portfolio.weights);
    const isLocked = (holding) => {
      const own = sales.filter(({ fund }) => fund === holding.fund);
      return total(own, 'units') > holding.sellableOn(tradeDayAt(account.world.now));
    };
    refuseIf(this.isBusy || holdings.some(isLocked), 'REBALANCE_WAITING');
    this.arrival = { version: portfolio.version, legs: this.placeAllOrNone(sales, confirmed) };
    return this.record(this.arrival, confirmed);
  }

  followIfDue(day) {
    const isDue = this.portfolio.publishedOn < day && !this.latestRebalance;
    if (this.followsAutomatically && isDue) attempt(() => this.rebalance());
  }

  /** Auto-follow confirms nothing itself, and relies on what the investor has confirmed before. */
  private placeAllOrNone(sales, confirmed) {
    const { account, portfolio } = this;
    const legs = [];
    try {
      for (const sale of sales) {
        const consent = confirmed ?? sale.target?.risk <= this.confirmedRisk;
        legs.push(
          (sale.target ? convert : redeem)(account, { ...sale, portfolio, confirmed: consent }),
        );
      }
      return legs;
    } catch (refusal) {
      for (const leg of legs) close(account, leg, 'never placed');
      throw refusal;
    }
  }

  private record(trade, confirmed) {
    const risks = trade.legs.map(({ buys }) => buys?.risk ?? 0);
    if (confirmed) this.confirmedRisk = Math.max(this.confirmedRisk, ...risks);
    this.trades.push(trade);
    return trade;
  }
}
