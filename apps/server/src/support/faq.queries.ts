import type { Faq, FaqDraft } from '@hecang/domain/support/faq.schema';
import type { Sql } from '../platform/database/sql';

/** The app downloads the whole FAQ, to search it offline. */
export const MAX_FAQS = 300;

const COLUMNS = 'id, category, question, answer, keywords';

/** Categories keep the order in which they first appeared. */
export function listFaqs(sql: Sql): Promise<Faq[]> {
  return sql.rows(`SELECT ${COLUMNS} FROM faqs ORDER BY min(id) OVER (PARTITION BY category), id`);
}

/** Answers with nothing when the FAQ is full. */
export function insertFaq(sql: Sql, faq: FaqDraft): Promise<Faq | undefined> {
  return sql.first(
    `INSERT INTO faqs (category, question, answer, keywords)
     SELECT $1, $2, $3, $4 WHERE (SELECT count(*) FROM faqs) < $5 RETURNING ${COLUMNS}`,
    [faq.category, faq.question, faq.answer, faq.keywords, MAX_FAQS],
  );
}

export function updateFaq(sql: Sql, id: string, faq: FaqDraft): Promise<Faq | undefined> {
  return sql.first(
    `UPDATE faqs SET category = $2, question = $3, answer = $4, keywords = $5
     WHERE id = $1 RETURNING ${COLUMNS}`,
    [id, faq.category, faq.question, faq.answer, faq.keywords],
  );
}

export function deleteFaq(sql: Sql, id: string): Promise<Faq | undefined> {
  return sql.first(`DELETE FROM faqs WHERE id = $1 RETURNING ${COLUMNS}`, [id]);
}
