import type { BusinessDate } from '@hecang/domain/calendar/business-date';
import type { Decimal } from '@hecang/domain/number/decimal';
import { findHoldings } from '../holding/holding.queries';
import { keyText, type HoldingKey } from '../holding/holding.rules';
import { valueHoldings } from '../holding/value-holdings';
import type { Sql } from '../platform/database/sql';
import type { OwnFund } from './alert.queries';

const heldDirectly = ({ userId, fundCode }: OwnFund): HoldingKey => ({
  userId,
  fundCode,
  portfolioId: null,
});

/** Gives the return that the holding page shows, or null for a fund that is not held directly. */
export async function findHoldingReturns(
  sql: Sql,
  funds: readonly OwnFund[],
  date: BusinessDate,
): Promise<(fund: OwnFund) => Decimal | null> {
  const holdings = await valueHoldings(sql, await findHoldings(sql, funds.map(heldDirectly)), date);
  const returns = new Map(holdings.map((holding) => [keyText(holding), holding.holdingReturn]));
  return (fund) => returns.get(keyText(heldDirectly(fund))) ?? null;
}
