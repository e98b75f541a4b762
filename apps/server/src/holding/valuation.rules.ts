import type { FundTerms } from '@hecang/domain/fund/fund-terms.schema';
import type { Holding } from '@hecang/domain/holding/holding.schema';
import { quotient, toMoney } from '@hecang/domain/number/decimal';
import { valueOfUnits } from '@hecang/domain/order/sale.rules';
import Big from 'big.js';
import type { Distribution } from './due-distribution.queries';
import type { StoredHolding } from './holding.rules';

const RETURN_PLACES = 6;

/**
 * The NAV drops on the evening of an ex-date, and holders are paid on a later morning. What is
 * due in between counts as theirs, so that the drop never shows as a loss.
 */
function valueOf(
  holding: StoredHolding,
  fund: FundTerms,
  due: readonly Distribution[],
): Big | null {
  const { nav, navDate } = fund;
  if (nav === null || navDate === null) return null;
  let [units, dividends] = [Big(holding.units), Big(0)];
  for (const { cashPerUnit, splitRatio } of due.filter(({ date }) => date <= navDate)) {
    dividends = dividends.plus(valueOfUnits(units, cashPerUnit));
    units = units.times(splitRatio);
  }
  return dividends.plus(valueOfUnits(units, nav));
}

export function valueHolding(
  holding: StoredHolding,
  fund: FundTerms,
  due: readonly Distribution[],
): Holding {
  const value = valueOf(holding, fund, due);
  const profit = value && value.plus(holding.heldDividends).minus(holding.cost);
  return {
    fundName: fund.name,
    fundType: fund.type,
    nav: fund.nav,
    navDate: fund.navDate,
    marketValue: value && toMoney(value),
    holdingProfit: profit && toMoney(profit),
    holdingReturn:
      profit && Big(holding.cost).gt(0)
        ? quotient(profit, holding.cost, RETURN_PLACES).toFixed()
        : null,
    totalProfit: value && toMoney(value.plus(holding.cashFlow)),
    ...holding,
  };
}
