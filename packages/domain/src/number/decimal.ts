import Big from 'big.js';

/** A decimal string. Money, units, NAVs and rates are never binary floats. */
export type Decimal = string;

function fixed(value: Big.BigSource, places: number): Decimal {
  // Rounding before toFixed drops the sign of a value that rounds to zero.
  return Big(value).round(places, Big.roundHalfUp).toFixed(places);
}

/** Rounds half up to the fen. */
export const toMoney = (value: Big.BigSource): Decimal => fixed(value, 2);

export const toUnits = (value: Big.BigSource): Decimal => fixed(value, 2);

export const toNav = (value: Big.BigSource): Decimal => fixed(value, 4);

const Divider = Big();

/** Dividing to big.js's usual twenty places, and then rounding, would take five times as long. */
export function quotient(
  dividend: Big.BigSource,
  divisor: Big.BigSource,
  places: number,
  rounding: Big.RoundingMode = Big.roundHalfUp,
): Big {
  Divider.DP = places;
  Divider.RM = rounding;
  return Big(Divider(dividend).div(divisor));
}

export function sum(values: readonly Big.BigSource[]): Big {
  return values.reduce<Big>((total, value) => total.plus(value), Big(0));
}

export const smaller = (a: Big.BigSource, b: Big.BigSource): Big => Big(Big(a).lt(b) ? a : b);

export const larger = (a: Big.BigSource, b: Big.BigSource): Big => Big(Big(a).gt(b) ? a : b);

/** `1234567.5` → `1,234,567.50` */
export function withThousands(value: Big.BigSource, places = 2): string {
  return fixed(value, places).replace(/\d+/, (whole) => whole.replace(/\B(?=(\d{3})+$)/g, ','));
}

/** `1234.5` → `¥1,234.50` */
export const yuan = (value: Big.BigSource): string => `¥${withThousands(value)}`;

/** `1.5` percent → `0.015` */
export const fractionOf = (percent: Big.BigSource): Decimal => Big(percent).div(100).toFixed();
