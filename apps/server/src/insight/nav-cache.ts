import type { Span } from '@hecang/domain/insight/span.rules';
import { Injectable } from '@nestjs/common';
import { LRUCache } from 'lru-cache';
import { readMarketVersion } from '../market/market-version.queries';
import type { Transaction } from '../platform/database/sql';
import type { NavSeries } from './history';
import { findNavSeries } from './history.queries';

/** Five years of 800 funds. */
const MOST_NAVS = 1_000_000;

function within({ dates, navs }: NavSeries, { from, to }: Span): NavSeries {
  const start = Math.max(
    dates.findLastIndex((date) => date <= from),
    0,
  );
  const end = dates.findLastIndex((date) => date <= to) + 1;
  return { dates: dates.slice(start, end), navs: navs.subarray(start, end) };
}

/**
 * Years of NAVs cost more to read than all of an investor's own records, and investors share them.
 * The market's version, as the asking snapshot sees it, is part of the key, so nothing goes stale.
 */
@Injectable()
export class NavCache {
  private readonly kept = new LRUCache<string, NavSeries & Span>({
    maxSize: MOST_NAVS,
    sizeCalculation: ({ dates }) => dates.length,
  });

  async find(
    tx: Transaction,
    codes: readonly string[],
    span: Span,
  ): Promise<Map<string, NavSeries>> {
    const version = await readMarketVersion(tx);
    const found = new Map<string, NavSeries>();
    for (const code of codes) {
      const kept = this.kept.get(`${version}:${code}`);
      if (kept && kept.from <= span.from && kept.to >= span.to) found.set(code, within(kept, span));
    }
    const missing = codes.filter((code) => !found.has(code));
    for (const [code, series] of await findNavSeries(tx, missing, span)) {
      this.kept.set(`${version}:${code}`, { ...series, ...span });
      found.set(code, series);
    }
    return found;
  }
}
