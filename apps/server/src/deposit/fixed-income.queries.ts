import type {
  FixedIncomeProduct,
  SaveFixedIncomeRequest,
} from '@hecang/domain/deposit/fixed-income.schema';
import type { Decimal } from '@hecang/domain/number/decimal';
import type { Difference } from '../ledger/ledger.rules';
import { ABOVE_ALL_IDS, PAGE_LIMIT } from '../platform/database/page';
import type { Sql, Transaction } from '../platform/database/sql';

const EDITABLE = 'name, issuer, description, risk_level, min_amount, quota, on_sale, terms';
const COLUMNS = `id, ${EDITABLE}, quota - sold AS remaining`;

function editableValues(product: SaveFixedIncomeRequest): unknown[] {
  const { name, issuer, description, riskLevel, minAmount, quota, onSale } = product;
  const terms = JSON.stringify(product.terms.toSorted((a, b) => a.termDays - b.termDays));
  return [name, issuer, description, riskLevel, minAmount, quota, onSale, terms];
}

export function listProducts(
  sql: Sql,
  which: 'onSale' | 'all',
  before = ABOVE_ALL_IDS,
): Promise<FixedIncomeProduct[]> {
  return sql.rows(
    `SELECT ${COLUMNS} FROM fixed_income_products
     WHERE id < $1 ${which === 'onSale' ? 'AND on_sale' : ''} ORDER BY id DESC LIMIT $2`,
    [before, PAGE_LIMIT],
  );
}

export function findProduct(sql: Sql, id: string): Promise<FixedIncomeProduct | undefined> {
  return sql.first(`SELECT ${COLUMNS} FROM fixed_income_products WHERE id = $1`, [id]);
}

/** Puts the product's buyers, and staff who edit it, in a single line. */
export function lockProduct(tx: Transaction, id: string): Promise<FixedIncomeProduct | undefined> {
  return tx.first(`SELECT ${COLUMNS} FROM fixed_income_products WHERE id = $1 FOR NO KEY UPDATE`, [
    id,
  ]);
}

export async function addToSold(tx: Transaction, id: string, amount: Decimal): Promise<void> {
  await tx.run('UPDATE fixed_income_products SET sold = sold + $2 WHERE id = $1', [id, amount]);
}

export function insertProduct(
  tx: Transaction,
  product: SaveFixedIncomeRequest,
): Promise<FixedIncomeProduct> {
  return tx.one(
    `INSERT INTO fixed_income_products (${EDITABLE}) VALUES ($1, $2, $3, $4, $5, $6, $7, $8)
     RETURNING ${COLUMNS}`,
    editableValues(product),
  );
}

export function updateProduct(
  tx: Transaction,
  id: string,
  product: SaveFixedIncomeRequest,
): Promise<FixedIncomeProduct> {
  return tx.one(
    `UPDATE fixed_income_products SET (${EDITABLE}) = ($1, $2, $3, $4, $5, $6, $7, $8)
     WHERE id = $9 RETURNING ${COLUMNS}`,
    [...editableValues(product), id],
  );
}

export function findQuotaDifferences(sql: Sql): Promise<Difference[]> {
  return sql.rows(
    `SELECT 'house' AS user_id, 'sales of product ' || product.id AS subject, sold AS stored,
       coalesce(sum(principal), 0.00) AS recomputed
     FROM fixed_income_products product LEFT JOIN deposits ON product_id = product.id
     GROUP BY product.id HAVING sold <> coalesce(sum(principal), 0)`,
  );
}
