import type { Order, OrdersQuery } from '@hecang/domain/order/order.schema';
import { ABOVE_ALL_IDS, PAGE_LIMIT } from '../platform/database/page';
import type { Sql } from '../platform/database/sql';

const ALL_ORDERS = `SELECT own.*, linked.id AS linked_order_id,
    coalesce(own.product_name, (SELECT name FROM funds WHERE code = own.fund_code)) AS name,
    (SELECT name FROM funds WHERE code = linked.fund_code) AS linked_name,
    (SELECT json_build_object('bankName', bank_name, 'last4', last4)
     FROM bank_cards WHERE id = own.card_id) AS card
  FROM orders own
  LEFT JOIN LATERAL (
    SELECT id, fund_code FROM orders WHERE id = own.funded_by
    UNION ALL
    SELECT id, fund_code FROM orders WHERE funded_by = own.id
  ) AS linked ON true`;
const ORDERS = `${ALL_ORDERS} WHERE own.user_id = $1`;

/** For ids that the server has just given out. They are answered in order. */
export function readPlacedOrders(sql: Sql, ids: readonly string[]): Promise<Order[]> {
  return sql.rows(
    `${ALL_ORDERS} JOIN unnest($1::bigint[]) WITH ORDINALITY AS given (id, place) ON given.id = own.id
     ORDER BY place`,
    [ids],
  );
}

export function findOrder(sql: Sql, userId: string, id: string): Promise<Order | undefined> {
  return sql.first(`${ORDERS} AND own.id = $2`, [userId, id]);
}

export function listOrders(
  sql: Sql,
  userId: string,
  { cursor = ABOVE_ALL_IDS, kind, status, fundCode, parentId }: OrdersQuery,
): Promise<Order[]> {
  return sql.rows(
    `${ORDERS} AND own.id < $2
       AND ($3::text IS NULL OR own.kind = $3) AND ($4::text IS NULL OR own.status = $4)
       AND ($5::text IS NULL OR own.fund_code = $5) AND ($6::bigint IS NULL OR own.parent_id = $6)
     ORDER BY own.id DESC LIMIT $7`,
    [userId, cursor, kind, status, fundCode, parentId, PAGE_LIMIT],
  );
}

export function listPortfolioLegs(
  sql: Sql,
  userId: string,
  tradeIds: readonly string[],
): Promise<Order[]> {
  return sql.rows(
    `${ORDERS} AND own.kind = 'portfolio' AND own.parent_id = ANY($2) ORDER BY own.id`,
    [userId, tradeIds],
  );
}
