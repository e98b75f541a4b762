import { Fund } from './fund';
import { matureDeposits } from './savings';
import { settle } from './settlement';
import { at, dayOf, isTrading, rolledBack } from './time';

/** The model: what every investor should have, by the written rules. */
export class World {
  accounts = [];
  products = [];
  portfolio = { version: 0 };
  // prettier-ignore
  termRates = [[7, 260n], [14, 280n], [30, 300n], [45, 310n], [60, 320n]];
  /** Market data has arrived since the latest runs. */
  hasNews = false;

  /** `fateOf` says what the bank will do with a transfer. The cash account's fund comes first. */
  constructor(
    public now,
    fundTerms,
    readonly fateOf,
  ) {
    this.funds = fundTerms.map((terms) => new Fund(terms));
    this.ranAt = now;
  }

  get today() {
    return dayOf(this.now);
  }

  /** Catches up on the runs that were due, and repeats the latest ones after news. */
  runDue() {
    const runs = [
      ...this.runsOf(6, (day) => day, this.morning),
      ...this.runsOf(22, rolledBack, this.close),
    ].sort((a, b) => a.start - b.start);
    for (const account of this.accounts) {
      account.hearFromBank();
      for (const subscription of account.subscriptions) subscription.lapseIfOld();
      for (const { start, work } of runs) work.call(this, account, dayOf(start));
    }
    this.ranAt = this.now;
    this.hasNews = false;
  }

  private *runsOf(hour, latestRunDay, work) {
    const [done, due] = [this.ranAt, this.now].map((time) =>
      latestRunDay(dayOf(time - at(0, hour))),
    );
    for (let day = done === due && this.hasNews ? done : done + 1; day <= due; day += 1) {
      if (latestRunDay(day) === day) yield { start: at(day, hour), work };
    }
  }

  private morning(account, day) {
    // What a missed run pays counts as having arrived on its own day.
    const run = { day, time: day < this.today ? at(day, 6) : this.now };
    account.cash.earnBefore(day, this.funds[0].incomes);
    matureDeposits(account, run);
    settle(account, run);
    account.sendPayouts(day);
    account.hearFromBank();
    if (isTrading(day)) account.follower?.followIfDue(day);
    if (day < this.today || !isTrading(day)) return;
    for (const plan of account.plans) plan.runIfDue();
    account.hearFromBank();
  }

  private close(account, day) {
    for (const plan of account.plans) plan.checkAtClose(day);
  }
}
