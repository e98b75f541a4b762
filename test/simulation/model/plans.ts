import { divide, ONE } from './numbers';
import { buy, checkFund } from './orders';
import { attempt, refuseIf } from './refusal';
import { dateText, rolledForward, tradeDayAt, weekdayOf } from './time';

const FALLS_ON = {
  daily: () => true,
  weekly: (day, wanted) => weekdayOf(day) === wanted,
  monthly: (day, wanted) => Number(dateText(day).slice(-2)) === wanted,
};

const nextAfter = (plan, day) =>
  FALLS_ON[plan.frequency](day + 1, plan.day) ? day + 1 : nextAfter(plan, day + 1);

function checkTerms(account, terms) {
  checkFund(account, terms);
  refuseIf(terms.source === 'bank' && terms.amount > account.card.limit, 'CARD_LIMIT_EXCEEDED');
  return { ...terms, confirmed: terms.fund.risk > account.risk };
}

export class Plan {
  status = 'active';
  failures = 0;

  constructor(
    private account,
    terms,
  ) {
    Object.assign(this, checkTerms(account, terms));
    this.dueOn = nextAfter(this, this.today);
    account.plans.push(this);
  }

  get today() {
    return this.account.world.today;
  }

  edit(terms) {
    const isRescheduled = terms.frequency !== this.frequency || terms.day !== this.day;
    Object.assign(this, checkTerms(this.account, terms));
    if (isRescheduled) this.dueOn = nextAfter(this, this.today);
  }

  skip(day) {
    refuseIf(this.status !== 'active' || rolledForward(this.dueOn) !== day, 'NOT_THE_NEXT_RUN');
    this.dueOn = nextAfter(this, day);
  }

  pause({ until, below } = {}) {
    refuseIf(until <= this.today || (below && this.fund.type === 'money'), 'INVALID_RESUME_RULE');
    this.status = 'paused';
    const splitsThrough = this.fund.latestPricedDay(this.today);
    this.rule = { until, below, since: this.today, splitsThrough };
  }

  resume() {
    if (this.status === 'active') return;
    Object.assign(this, { status: 'active', failures: 0 });
    if (rolledForward(this.dueOn) <= this.today) this.dueOn = nextAfter(this, this.today);
  }

  end() {
    this.status = 'ended';
    this.account.plans = this.account.plans.filter((plan) => plan !== this);
  }

  runIfDue() {
    if (this.status !== 'active' || this.dueOn > this.today) return;
    this.dueOn = nextAfter(this, tradeDayAt(this.account.world.now));
    const { outcome } = attempt(() => buy(this.account, this, (answer) => this.count(answer)));
    if (this.source === 'cash') {
      this.count({ declined: outcome !== 'accepted', short: outcome === 'INSUFFICIENT_BALANCE' });
    }
  }

  checkAtClose(day) {
    const { rule, fund } = this;
    if (this.status !== 'paused' || rule.since > day) return;
    if (rule.until <= day) this.resume();
    if (!rule.below) return;
    const navDay = fund.latestPricedDay(day);
    for (const [exDay, { ratio }] of fund.distributions) {
      if (!ratio || exDay <= rule.splitsThrough || exDay > navDay) continue;
      Object.assign(rule, { below: divide(rule.below * ONE, ratio), splitsThrough: exDay });
    }
    if (navDay >= rule.since && fund.navOn(navDay) < rule.below) this.resume();
  }

  private count({ declined, short }) {
    if (this.status !== 'active') return;
    if (!declined) this.failures = 0;
    else if (short && ++this.failures === 3) this.pause();
  }
}
