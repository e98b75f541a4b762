import type { FundType } from '@hecang/domain/fund/fund-terms.schema';
import { findAccount } from '../account/account.queries';
import type { Sql } from '../platform/database/sql';

export type Audience = 'public' | 'qualified';

/** `userId` is undefined for a guest. */
export async function audienceOf(sql: Sql, userId: string | undefined): Promise<Audience> {
  const account = userId === undefined ? undefined : await findAccount(sql, userId);
  return account?.hnwStatus === 'approved' ? 'qualified' : 'public';
}

/** The one check that every read of a fund passes. */
export const isVisibleTo = (audience: Audience, fund: { type: FundType }): boolean =>
  fund.type !== 'private' || audience === 'qualified';
