import type { BusinessDate } from '@hecang/domain/calendar/business-date';
import { percentOf } from '@hecang/domain/market-import/fund-settings.rules';
import Big from 'big.js';
import type { Transaction } from '../../platform/database/sql';
import type { DomainEvent } from '../../platform/domain-event';
import type { NavKey } from '../nav-flag.queries';
import type { Row } from '../sheet/row';
import type { Tally } from '../tally';
import { DaySet } from './day-set';
import {
  copyPoints,
  findPoints,
  listLatestDates,
  updatePoints,
  type Figures,
  type Point,
  type Series,
} from './series.queries';

export interface RowPoint extends Point {
  row: Row;
  /** What was stored, on a point that changed it. */
  before?: Figures;
}

const PHRASES: Record<Series, (figures: Figures) => Figures> = {
  navs: ([nav, total]) => [`单位净值 ${nav}`, total && `累计净值 ${total}`],
  money_yields: ([income, rate]) => [`万份收益 ${income}`, rate && `七日年化 ${percentOf(rate)}%`],
  distributions: ([cash, ratio]) => [
    cash && `每份分红 ${cash} 元`,
    ratio && `每份折算 ${ratio} 份`,
  ],
  index_closes: ([close]) => [`收盘 ${close}`],
};

const keyOf = ({ code, date }: Point): string => `${code} ${date}`;

/** Whether some figure is given on both sides, with different values. */
const contradicts = (stated: Figures, stored: Figures): boolean =>
  stated.some(
    (figure, at) => figure && figure !== stored[at] && !Big(figure).eq(stored[at] ?? figure),
  );

/** Whether a written point replaced the first figure of its day, which is the one that pays. */
export const isCorrection = ({ figures, before }: RowPoint): boolean =>
  before !== undefined && contradicts(figures.slice(0, 1), before);

/**
 * Merges a file's points into a table. PostgreSQL stores one batch while the next is parsed, so
 * `finish` must follow the last.
 */
export class SeriesWriter {
  private readonly seen = new DaySet();
  private readonly latestStored = new Map<string, BusinessDate>();
  private storing?: Promise<void>;

  constructor(
    private readonly tx: Transaction,
    private readonly series: Series,
    private readonly tally: Tally,
  ) {}

  /** Answers with the points that added or changed something. */
  async write(points: RowPoint[]): Promise<RowPoint[]> {
    await this.finish();
    await this.learnLatestDates(points);
    // Most points are later than anything stored, and go in with no look-up.
    const [later, others]: [RowPoint[], RowPoint[]] = [[], []];
    const repeats = new Set<RowPoint>();
    for (const point of points) {
      const isFirst = this.seen.add(point.code, point.date);
      if (!isFirst) repeats.add(point);
      const isLater = isFirst && point.date > (this.latestStored.get(point.code) ?? '');
      (isLater ? later : others).push(point);
    }
    await this.send(later);
    const written = others.length > 0 ? later.concat(await this.merge(others, repeats)) : later;
    for (const point of written) this.count(point);
    return written;
  }

  async finish(): Promise<void> {
    await this.storing;
  }

  /** Tells the features that may have relied on these points' days. Any of them can refuse. */
  async announce(event: DomainEvent<NavKey[]>, points: RowPoint[]): Promise<void> {
    if (points.length === 0) return;
    const days = points.map(({ code, date }) => ({ fundCode: code, date }));
    await this.finish();
    await event.emit(this.tx, days);
  }

  private async send(points: Point[]): Promise<void> {
    if (points.length === 0) return;
    const { sent, stored } = copyPoints(this.tx, this.series, points);
    this.storing = stored;
    await sent;
  }

  private async learnLatestDates(points: Point[]): Promise<void> {
    const codes = new Set(points.map(({ code }) => code));
    const unmet = [...codes].filter((code) => !this.latestStored.has(code));
    if (unmet.length === 0) return;
    for (const { code, date } of await listLatestDates(this.tx, this.series, unmet)) {
      this.latestStored.set(code, date ?? '');
    }
  }

  private async merge(points: RowPoint[], repeats: Set<RowPoint>): Promise<RowPoint[]> {
    await this.finish();
    const found = await findPoints(this.tx, this.series, points);
    const stored = new Map(found.map((point) => [keyOf(point), point.figures]));
    const [added, changed]: [RowPoint[], RowPoint[]] = [[], []];
    for (const point of points) {
      const key = keyOf(point);
      const before = stored.get(key);
      if (!before) {
        added.push(point);
        stored.set(key, point.figures);
        continue;
      }
      const differs = contradicts(point.figures, before);
      if (differs && repeats.has(point))
        throw point.row.fault(`${key} 在前面出现过，且数值不同`, 'date');
      if (!differs && point.figures.every((figure, at) => !figure || before[at])) continue;
      const figures = before.map((figure, at) => point.figures[at] ?? figure);
      changed.push({ ...point, figures, before });
      stored.set(key, figures);
    }
    await this.send(added);
    await this.finish();
    await updatePoints(this.tx, this.series, changed);
    return added.concat(changed);
  }

  private count(point: RowPoint): void {
    this.tally.count(point.before ? 'changed' : 'added', () => ({
      line: point.row.line,
      subject: keyOf(point),
      before: point.before ? this.describe(point.before) : null,
      after: this.describe(point.figures),
    }));
  }

  private describe(figures: Figures): string {
    return PHRASES[this.series](figures).filter(Boolean).join('，');
  }
}
