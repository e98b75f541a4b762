import { yuan } from './numbers';
import { buy, checkPurchase } from './orders';
import { attempt, refuseIf } from './refusal';
import { DAY } from './time';

/** A request for a private fund. */
export class Subscription {
  constructor(
    private account,
    terms,
  ) {
    this.request = { ...terms, source: 'cash', bySubscription: true };
    this.madeAt = account.world.now;
    refuseIf(!account.isQualified, 'NOT_FOUND');
    refuseIf(terms.amount < yuan(1_000_000), 'BELOW_MINIMUM');
    checkPurchase(account, this.request);
    // Only a mismatch that there is can be confirmed.
    this.request.confirmed = terms.fund.risk > account.risk;
    account.cash.hold(terms.amount);
    account.subscriptions.push(this);
  }

  get age() {
    return this.account.world.now - this.madeAt;
  }

  get status() {
    return this.ending ?? (this.age < DAY ? 'cooling' : 'awaitingCall');
  }

  withdraw() {
    refuseIf(this.age >= DAY, 'NOT_WITHDRAWABLE');
    this.release('withdrawn');
  }

  callBack(outcome) {
    refuseIf(this.age < DAY, 'NOT_CALLABLE');
    if (outcome === 'declined') this.release('declined');
    if (outcome !== 'confirmed') return;
    this.release('ordered');
    const order = attempt(() => buy(this.account, this.request));
    if (order.outcome !== 'accepted') this.ending = 'failed';
  }

  lapseIfOld() {
    if (this.age >= 7 * DAY) this.release('lapsed');
  }

  private release(ending) {
    this.ending = ending;
    this.account.endedSubscriptions.push(this);
    this.account.cash.hold(-this.request.amount);
    this.account.subscriptions = this.account.subscriptions.filter((other) => other !== this);
  }
}
