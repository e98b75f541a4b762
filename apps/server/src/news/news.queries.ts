import type { FeedNews } from '@hecang/domain/news/news.schema';
import type { Sql, Transaction } from '../platform/database/sql';

export interface NewsRow extends FeedNews {
  summary: string;
  searchText: string;
  searchKeys: string[];
}

/** Answers with the ids of the items that were new or different. A correction keeps its time. */
export async function upsertNews(tx: Transaction, items: readonly NewsRow[]): Promise<string[]> {
  const rows = await tx.rows<{ id: string }>(
    `INSERT INTO news (external_id, category, title, source, summary, body, fund_codes,
       published_at, search_text, search_keys)
     SELECT * FROM json_to_recordset($1) AS sent ("externalId" text, category text, title text,
       source text, summary text, body text, "fundCodes" text[], "publishedAt" timestamptz,
       "searchText" text, "searchKeys" text[])
     ON CONFLICT (external_id) DO UPDATE
     SET (category, title, source, summary, body, fund_codes, search_text, search_keys) =
       (excluded.category, excluded.title, excluded.source, excluded.summary, excluded.body,
        excluded.fund_codes, excluded.search_text, excluded.search_keys)
     WHERE (news.category, news.title, news.source, news.body, news.fund_codes) <>
       (excluded.category, excluded.title, excluded.source, excluded.body, excluded.fund_codes)
     RETURNING id`,
    [JSON.stringify(items)],
  );
  return rows.map((row) => row.id);
}

export async function relinkFunds(tx: Transaction, ids: readonly string[]): Promise<void> {
  await tx.run('DELETE FROM fund_news WHERE news_id = ANY($1)', [ids]);
  await tx.run(
    `INSERT INTO fund_news (news_id, fund_code, is_announcement, news_published_at)
     SELECT id, unnest(fund_codes), category = 'announcement', published_at
     FROM news WHERE id = ANY($1)`,
    [ids],
  );
}

export function findOrigin(
  sql: Sql,
  id: string,
): Promise<Pick<FeedNews, 'externalId' | 'publishedAt'> | undefined> {
  return sql.first('SELECT external_id, published_at FROM news WHERE id = $1', [id]);
}

export function setWithdrawn(
  sql: Sql,
  id: string,
  withdrawn: boolean,
): Promise<{ title: string } | undefined> {
  return sql.first('UPDATE news SET withdrawn = $2 WHERE id = $1 RETURNING title', [id, withdrawn]);
}
