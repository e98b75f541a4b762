import type { FundQuery } from '@hecang/domain/fund/fund-query.schema';
import { isBuyable } from '@hecang/domain/fund/fund-terms.rules';
import type { FundType } from '@hecang/domain/fund/fund-terms.schema';
import type { ReturnPeriod } from '@hecang/domain/fund/period.rules';
import { shareClassOf } from '@hecang/domain/fund/share-class.rules';
import { isDiscounted } from '@hecang/domain/fund/subscription-fee.rules';
import { LRUCache } from 'lru-cache';
import { isVisibleTo, type Audience } from '../market/fund-visibility';
import { groupBy } from '../platform/group-by';
import type { Listing } from './load-listings';
import { normalised } from './search-fields';
import { SearchIndex } from './search-index';

const MAX_REMEMBERED_ROWS = 2_000_000;
const MAX_REMEMBERED_LISTS = 2_000;

type Criteria = Omit<FundQuery, 'cursor'>;
type ByType = Map<FundType | 'all', Listing[]>;

function meets(fund: Listing, criteria: Criteria): boolean {
  const { type, risk, discounted, buyable, codes, manager, companyId, trackedIndex } = criteria;
  return (
    (!type || fund.type === type) &&
    (!risk || risk.includes(fund.riskLevel)) &&
    (discounted === undefined || isDiscounted(fund) === discounted) &&
    (buyable === undefined || isBuyable(fund) === buyable) &&
    (!codes || codes.includes(fund.code)) &&
    (!manager || fund.managers.includes(manager)) &&
    (!companyId || fund.companyId === companyId) &&
    (!trackedIndex || fund.trackedIndexCode === trackedIndex)
  );
}

/** Best return first. Then come stale funds, those with no such return, and those with no NAV. */
function byReturn(funds: readonly Listing[], period: ReturnPeriod): Listing[] {
  return funds
    .map((fund) => ({
      fund,
      unknowns: [fund.ranks[period], fund.returns[period], fund.nav].filter((x) => x === null)
        .length,
      gain: Number(fund.returns[period]),
    }))
    .sort((a, b) => a.unknowns - b.unknowns || b.gain - a.gain)
    .map(({ fund }) => fund);
}

const byType = (funds: Listing[]): ByType =>
  new Map([['all', funds], ...groupBy(funds, ({ type }) => type)]);

/** Every fund at one moment. It never changes, so its orders, index and answers can be kept. */
export class CatalogueSnapshot {
  private readonly byCode: Map<string, Listing>;
  private readonly orders: Partial<Record<ReturnPeriod, ByType>> = {};
  private byFamily?: Map<string | undefined, Listing[]>;
  private readonly searchIndices: Partial<Record<Audience, Promise<SearchIndex<Listing>>>> = {};
  private readonly answers = new LRUCache<string, Listing[]>({
    max: MAX_REMEMBERED_LISTS,
    maxSize: MAX_REMEMBERED_ROWS,
    sizeCalculation: (funds) => funds.length + 1,
  });

  constructor(private readonly listings: readonly Listing[]) {
    this.byCode = new Map(listings.map((fund) => [fund.code, fund]));
  }

  /** In the order given, without those that are unknown or hidden. */
  find(audience: Audience, codes: readonly string[]): Listing[] {
    return codes
      .flatMap((code) => this.byCode.get(code) ?? [])
      .filter((fund) => isVisibleTo(audience, fund));
  }

  async select(audience: Audience, criteria: Criteria): Promise<Listing[]> {
    const key = audience + JSON.stringify(criteria);
    const funds = this.answers.get(key) ?? (await this.answer(audience, criteria));
    this.answers.set(key, funds);
    return funds;
  }

  otherClassOf(fund: Pick<Listing, 'name' | 'type' | 'currency'>): Listing | undefined {
    const own = shareClassOf(fund.name);
    if (!own) return undefined;
    this.byFamily ??= groupBy(this.listings, ({ name }) => shareClassOf(name)?.family);
    return this.byFamily
      .get(own.family)
      ?.filter(({ type, currency }) => type === fund.type && currency === fund.currency)
      .find(({ name }) => shareClassOf(name)?.letter !== own.letter);
  }

  private async answer(
    audience: Audience,
    { q = '', period, ...filters }: Criteria,
  ): Promise<Listing[]> {
    const words = normalised(q);
    const { codes } = filters;
    const chosen = words ? await this.search(audience, words) : codes && this.find(audience, codes);
    const passes = (fund: Listing): boolean => isVisibleTo(audience, fund) && meets(fund, filters);
    if (!chosen) return this.orderedBy(period ?? 'year', filters.type).filter(passes);
    // A search can find thousands, and a page shows twenty.
    const funds = Object.keys(filters).length > 0 ? chosen.filter(passes) : chosen;
    return period ? byReturn(funds, period) : funds;
  }

  private async search(audience: Audience, words: string): Promise<Listing[]> {
    const index = (this.searchIndices[audience] ??= SearchIndex.of(
      this.orderedBy('year').filter((fund) => isVisibleTo(audience, fund)),
    ));
    return (await index).find(words);
  }

  private orderedBy(period: ReturnPeriod, type: FundType | 'all' = 'all'): Listing[] {
    return (this.orders[period] ??= byType(byReturn(this.listings, period))).get(type) ?? [];
  }
}
