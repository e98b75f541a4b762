import { divide, ONE, text, times, yuan } from '../model/numbers';
import { at, dateText, isTrading, plus } from '../model/time';

// Rates are in hundredths of a percent. The cheap and the dear fund make amounts that round to 0.
// prettier-ignore
export const FUNDS = [
  { code: '000198', type: 'money', risk: 1, feeRate: 0n },
  { code: '700001', type: 'money', risk: 1, feeRate: 0n, minimum: 1n, cap: yuan(30_000) },
  { code: '700002', type: 'bond', risk: 2, feeRate: 80n, nav: 10_412n },
  { code: '700003', type: 'bond', risk: 3, feeRate: 60n, nav: 11_873n, holdingDays: 14 },
  { code: '700004', type: 'hybrid', risk: 4, feeRate: 150n, nav: 23_456n, undiscounted: true },
  { code: '700005', type: 'hybrid', risk: 3, feeRate: 100n, nav: 12_001n, lag: 3 },
  { code: '700006', type: 'equity', risk: 5, feeRate: 150n, nav: 31_415n, cap: yuan(5_000) },
  { code: '700007', type: 'index', risk: 4, feeRate: 120n, nav: 3_721n, minimum: 1n },
  { code: '700008', type: 'index', risk: 4, feeRate: 50n, nav: 1_234_567n, minimum: 1n },
  { code: '700009', type: 'qdii', risk: 4, feeRate: 160n, nav: 18_764n, lag: 2 },
  { code: '700010', type: 'private', risk: 5, feeRate: 100n, nav: 15_208n, holdingDays: 10 },
];

/** The files of one delivery, in the order that they are imported. */
const HEADERS = {
  funds:
    'code,name,type,risk_level,standard_fee_pct,discount_excluded,status,confirm_lag,min_amount,daily_cap,holding_days',
  distributions: 'code,date,cash_per_unit,split_ratio',
  navs: 'code,date,nav',
  incomes: 'code,date,income_per_10k',
};

const cell = (value, places) => (value === undefined ? '' : text(value, places));

const fundLine = ({ code, type, risk, feeRate, undiscounted = false, ...fund }) =>
  `${code},模拟基金${code},${type},R${risk},${text(feeRate)},${undiscounted},${fund.status},` +
  `${fund.lag},${text(fund.minimum)},${cell(fund.cap)},${fund.holdingDays ?? ''}`;

/** Invents the market day by day, and delivers some of it late and some of it never. */
export class Vendor {
  private undelivered = [];
  /** By fund: its true NAV, and the day until which it publishes none. */
  private truths;

  constructor(
    private world,
    private dice,
    private tally,
  ) {
    this.truths = new Map(world.funds.map((fund) => [fund, { nav: fund.nav, silentUntil: 0 }]));
    const day = plus(world.today, -1);
    for (const fund of world.funds) {
      this.undelivered.push({ kind: 'funds', fund, due: 0 });
      const kind = fund.type === 'money' ? 'incomes' : 'navs';
      this.undelivered.push({ kind, fund, day, figure: fund.nav ?? 4_500n, due: 0 });
    }
  }

  invent(day) {
    for (const fund of this.world.funds) {
      this.changeTerms(fund, day);
      if (fund.type === 'money') this.inventIncome(fund, day);
      else if (isTrading(day)) this.inventNav(fund, day);
    }
  }

  /** Tells the model what is due, and answers with the same as CSV files. */
  deliver() {
    const { world } = this;
    const due = this.undelivered.filter((item) => item.due <= world.now);
    this.undelivered = this.undelivered.filter((item) => item.due > world.now);
    world.hasNews ||= due.length > 0;
    return Object.entries(HEADERS).flatMap(([kind, header]) => {
      const lines = due.filter((item) => item.kind === kind).map((item) => this.publish(item));
      return lines.length > 0 ? [header, ...lines].join('\n') : [];
    });
  }

  private publish({ kind, fund, day, figure }) {
    if (kind === 'funds') return fundLine(Object.assign(fund, figure));
    fund[kind].set(day, figure);
    const figures = kind === 'distributions' ? [figure.perUnit, figure.ratio] : [figure];
    return [fund.code, dateText(day), ...figures.map((value) => cell(value, 4))].join();
  }

  private changeTerms(fund, day) {
    const { dice } = this;
    const isOpen = fund.status === 'open';
    if (this.owes('funds', fund) || !dice.chance(isOpen ? 0.015 : 0.3)) return;
    const status = isOpen ? dice.pick(['suspended', 'suspended', 'closed']) : 'open';
    const feeRate = fund.feeRate && BigInt(dice.whole(50, 160));
    this.undelivered.push({ kind: 'funds', fund, figure: { status, feeRate }, due: at(day, 21) });
    if (isOpen) this.tally.event('suspension');
  }

  private inventIncome(fund, day) {
    const { dice } = this;
    const figure = BigInt(dice.chance(0.04) ? dice.whole(-6_000, 0) : dice.whole(2_000, 16_000));
    const due = dice.chance(0.04) ? this.late('income', day) : at(day, 21);
    this.undelivered.push({ kind: 'incomes', fund, day, figure, due });
  }

  private inventNav(fund, day) {
    const [{ dice }, truth] = [this, this.truths.get(fund)];
    truth.nav = times(truth.nav, ONE + BigInt(dice.whole(-140, 160)));
    if (!this.owes('distributions', fund) && dice.chance(0.07)) this.distribute(fund, day, truth);
    if (dice.chance(0.008)) truth.silentUntil = plus(day, dice.pick([1, 1, 1, 2, 12]));
    if (day < truth.silentUntil) return this.tally.fault('market: missing NAV');
    const usual = plus(day, fund.lag - 1);
    const due = dice.chance(0.03) ? this.late('NAV', usual) : at(usual, 21);
    this.undelivered.push({ kind: 'navs', fund, day, figure: truth.nav, due });
  }

  private distribute(fund, day, truth) {
    const { dice } = this;
    const isLate = dice.chance(0.25);
    // Until a large split arrived, its NAV would wait for staff.
    const large = truth.nav > ONE ? [15_000n, 20_000n] : [3_000n, 5_000n];
    const ratio = dice.chance(0.3)
      ? dice.pick([10_410n, 9_873n, ...(isLate ? [] : large)])
      : undefined;
    const pays = !ratio || dice.chance(0.3);
    const perUnit = pays ? times(truth.nav, BigInt(dice.whole(30, 300))) : undefined;
    truth.nav = divide((truth.nav - (perUnit ?? 0n)) * ONE, ratio ?? ONE);
    const due = isLate ? this.late('distribution', day) : at(day, 21);
    this.undelivered.push({ kind: 'distributions', fund, day, figure: { perUnit, ratio }, due });
    if (perUnit) this.tally.event('dividend');
    if (ratio) this.tally.event('split');
  }

  private late(what, day) {
    this.tally.fault(`market: late ${what}`);
    return at(day + this.dice.pick([1, 1, 2, 3, 5, 9]), this.dice.pick([10, 21, 21]));
  }

  private owes(kind, fund) {
    return this.undelivered.some((item) => item.kind === kind && item.fund === fund);
  }
}
