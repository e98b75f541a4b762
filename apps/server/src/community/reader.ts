import type { FundType } from '@hecang/domain/fund/fund-terms.schema';
import { findAccount } from '../account/account.queries';
import { refuseFrozen } from '../account/account.rules';
import { audienceOf, typesHiddenFrom } from '../market/fund-visibility';
import type { Sql } from '../platform/database/sql';

export interface Reader {
  /** Undefined for a guest. */
  userId: string | undefined;
  /** The boards of such funds, and their posts, do not exist for this reader. */
  hiddenTypes: FundType[];
}

export async function readerOf(sql: Sql, userId: string | undefined): Promise<Reader> {
  return { userId, hiddenTypes: typesHiddenFrom(await audienceOf(sql, userId)) };
}

/** Anybody signed in may take part, with or without an account, unless it is frozen. */
export async function participantOf(sql: Sql, userId: string): Promise<Reader> {
  refuseFrozen(await findAccount(sql, userId));
  return readerOf(sql, userId);
}
