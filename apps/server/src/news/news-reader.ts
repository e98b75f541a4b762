import { audienceOf, typesHiddenFrom } from '../market/fund-visibility';
import type { Sql } from '../platform/database/sql';
import type { Reader } from './news-page.queries';

/** `userId` is undefined for a guest. */
export async function readerOf(sql: Sql, userId: string | undefined): Promise<Reader> {
  return { hiddenTypes: typesHiddenFrom(await audienceOf(sql, userId)), isStaff: false };
}
