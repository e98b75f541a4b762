import { most, ONE } from './numbers';

const FEN = ONE * 10_000n;

/** How much money, or how many units, count for each day's income or distribution. */
export class Stake {
  private changes = new Map();
  private carry = 0n;

  change(fromDay, amount) {
    this.changes.set(fromDay, (this.changes.get(fromDay) ?? 0n) + amount);
  }

  on(day) {
    let amount = 0n;
    for (const [fromDay, change] of this.changes) if (fromDay <= day) amount += change;
    return amount;
  }

  /** Cut to the fen. The rest, or a loss, is carried. */
  earn(day, incomePer10k) {
    const due = this.on(day) * incomePer10k + this.carry;
    const income = most(due, 0n) / FEN;
    this.carry = due - income * FEN;
    return income;
  }
}
