import { least } from './numbers';
import { refuseIf } from './refusal';
import { Stake } from './stake';
import { dayOf, plus, tradeDayAt } from './time';

export class Cash {
  balance = 0n;
  frozen = 0n;
  private stake = new Stake();
  /** What is left of recent arrivals, with the day on which each starts to earn. */
  private arrivals = [];

  constructor(private earnedThrough) {}

  require(amount) {
    refuseIf(amount > this.balance, 'INSUFFICIENT_BALANCE');
  }

  arrive(amount, time) {
    const earnsFrom = plus(tradeDayAt(time), 1);
    this.balance += amount;
    this.stake.change(earnsFrom, amount);
    this.arrivals.push({ amount, earnsFrom });
  }

  /** Money that is not yet earning leaves first. Answers with a way to bring it back. */
  leave(amount, stopsOn) {
    this.require(amount);
    let rest = amount;
    const parts = this.arrivals
      .toSorted((a, b) => b.earnsFrom - a.earnsFrom)
      .map((arrival) => {
        const part = least(rest, arrival.amount);
        rest -= part;
        return { arrival, part };
      });
    const move = (sign) => {
      this.balance += sign * amount;
      this.stake.change(stopsOn, sign * rest);
      for (const { arrival, part } of parts) {
        arrival.amount += sign * part;
        this.stake.change(Math.max(stopsOn, arrival.earnsFrom), sign * part);
      }
    };
    move(-1n);
    return (time) => (dayOf(time) <= stopsOn ? move(1n) : this.arrive(amount, time));
  }

  /** Freezes cash that goes on earning, or releases it when the amount is negative. */
  hold(amount) {
    this.require(amount);
    this.balance -= amount;
    this.frozen += amount;
  }

  earnBefore(runDay, incomes) {
    for (let day = this.earnedThrough + 1; day < runDay; day += 1) {
      if (!incomes.has(day) && this.stake.on(day) > 0n) break;
      const income = this.stake.earn(day, incomes.get(day) ?? 0n);
      this.balance += income;
      this.stake.change(day + 1, income);
      this.earnedThrough = day;
    }
    this.arrivals = this.arrivals.filter(({ earnsFrom }) => earnsFrom > runDay);
  }
}
