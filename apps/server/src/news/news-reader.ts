import { FUND_TYPES, type FundType } from '@hecang/domain/fund/fund-terms.schema';
import { audienceOf, isVisibleTo, type Audience } from '../market/fund-visibility';
import type { Sql } from '../platform/database/sql';
import type { Reader } from './news-page.queries';

export const typesHiddenFrom = (audience: Audience): FundType[] =>
  FUND_TYPES.filter((type) => !isVisibleTo(audience, { type }));

/** `userId` is undefined for a guest. */
export async function readerOf(sql: Sql, userId: string | undefined): Promise<Reader> {
  return { hiddenTypes: typesHiddenFrom(await audienceOf(sql, userId)), isStaff: false };
}
