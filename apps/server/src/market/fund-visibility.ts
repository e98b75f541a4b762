import { FUND_TYPES, type FundType } from '@hecang/domain/fund/fund-terms.schema';
import { findAccount, type Account } from '../account/account.queries';
import type { Sql } from '../platform/database/sql';
import { listFundsOfTypes, type NamedFund } from './fund-terms.queries';

export type Audience = 'public' | 'qualified';

export const audienceFor = (account?: Account): Audience =>
  account?.hnwStatus === 'approved' ? 'qualified' : 'public';

/** `userId` is undefined for a guest. */
export async function audienceOf(sql: Sql, userId: string | undefined): Promise<Audience> {
  return audienceFor(userId === undefined ? undefined : await findAccount(sql, userId));
}

/** The one check that every read of a fund passes. */
export const isVisibleTo = (audience: Audience, fund: { type: FundType }): boolean =>
  fund.type !== 'private' || audience === 'qualified';

export const typesHiddenFrom = (audience: Audience): FundType[] =>
  FUND_TYPES.filter((type) => !isVisibleTo(audience, { type }));

/** The funds that the public must not hear of. */
export const listRestrictedFunds = (sql: Sql): Promise<NamedFund[]> =>
  listFundsOfTypes(sql, typesHiddenFrom('public'));

export const fundsNamedIn = (text: string, funds: readonly NamedFund[]): NamedFund[] =>
  funds.filter(
    ({ code, name }) => text.includes(name) || new RegExp(`(?<![\\d.])${code}(?!\\d)`).test(text),
  );
