import { Cash } from './cash';
import { Holding } from './holding';
import { refuseIf } from './refusal';

export const holdingKey = (fund, portfolio) => `${fund.code}/${portfolio?.id ?? ''}`;

/** What has been used of a limit that starts afresh every calendar day. */
class DailyUse extends Map {
  on(day) {
    return this.get(day) ?? 0n;
  }

  add(day, amount) {
    this.set(day, this.on(day) + amount);
  }
}

/** All that one investor has. */
export class Account {
  isFrozen = false;
  holdings = new Map();
  /** Those that are not yet confirmed or ended, oldest first. */
  orders = [];
  /** Money that goes to the card on a later day. */
  payouts = [];
  /** Those that the bank has not answered. */
  transfers = [];
  deposits = [];
  plans = [];
  subscriptions = [];
  endedSubscriptions = [];
  inTransit = 0n;
  moved = { debit: 0n, credit: 0n };
  cardUse = new DailyUse();
  instantUse = new DailyUse();

  constructor(
    readonly world,
    { card, risk, assessedOn, isQualified },
  ) {
    Object.assign(this, { card, risk, assessedOn, isQualified });
    this.cash = new Cash(world.today - 1);
  }

  requireActive() {
    refuseIf(this.isFrozen, 'ACCOUNT_FROZEN');
  }

  requireRiskMatch(risk, confirmed) {
    refuseIf(this.world.today > this.assessedOn + 365, 'ASSESSMENT_EXPIRED');
    refuseIf(risk > this.risk && !confirmed, 'RISK_CONFIRMATION_REQUIRED');
  }

  assess(answers) {
    const { today } = this.world;
    const earlier = this.assessedOn === today ? this.assessments : 0;
    refuseIf(earlier === 3, 'TOO_MANY_ASSESSMENTS');
    const points = answers.reduce((sum, answer) => sum + answer);
    this.risk = Math.min(Math.floor(points / 8) + 1, 5);
    this.assessedOn = today;
    this.assessments = earlier + 1;
  }

  /** The holding that an order trades in, which starts empty. */
  holdingFor(fund, { portfolio, tradeDay }) {
    const key = holdingKey(fund, portfolio);
    if (!this.holdings.has(key)) this.holdings.set(key, new Holding(fund, portfolio, tradeDay));
    return this.holdings.get(key);
  }

  requireCardRoom(amount) {
    refuseIf(this.cardUse.on(this.world.today) + amount > this.card.limit, 'CARD_LIMIT_EXCEEDED');
  }

  debit(amount, onAnswer) {
    const { today } = this.world;
    this.requireCardRoom(amount);
    this.cardUse.add(today, amount);
    this.transfer('debit', amount, (answer) => {
      if (answer.declined) this.cardUse.add(today, -amount);
      onAnswer(answer);
    });
  }

  /** For money in transit. */
  credit(amount, onReturn = (time) => this.cash.arrive(amount, time)) {
    this.transfer('credit', amount, ({ declined }) => {
      this.inTransit -= amount;
      if (declined) onReturn(this.world.now);
    });
  }

  hearFromBank() {
    const answered = this.transfers.filter(({ answersAt }) => answersAt <= this.world.now);
    this.transfers = this.transfers.filter((transfer) => !answered.includes(transfer));
    for (const transfer of answered) {
      if (!transfer.declined) this.moved[transfer.direction] += transfer.amount;
      transfer.onAnswer(transfer);
    }
  }

  sendPayouts(day) {
    for (const { amount, onReturn, dueOn } of this.payouts) {
      if (dueOn <= day && amount > 0n) this.credit(amount, onReturn);
    }
    this.payouts = this.payouts.filter(({ dueOn }) => dueOn > day);
  }

  private transfer(direction, amount, onAnswer) {
    const fate = this.world.fateOf(this.card.number, direction, amount, this.world.now);
    this.transfers.push({ direction, amount, onAnswer, ...fate });
  }
}
