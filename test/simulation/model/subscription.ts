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

  withdraw() {
    refuseIf(this.age >= DAY, 'NOT_WITHDRAWABLE');
    this.release();
  }

  callBack(outcome) {
    refuseIf(this.age < DAY, 'NOT_CALLABLE');
    if (outcome !== 'unreachable') this.release();
    if (outcome === 'confirmed') attempt(() => buy(this.account, this.request));
  }

  lapseIfOld() {
    if (this.age >= 7 * DAY) this.release();
  }

  private release() {
    this.account.cash.hold(-this.request.amount);
    this.account.subscriptions = this.account.subscriptions.filter((other) => other !== this);
  }
}
