// The model imports nothing from outside this folder. Money and units are BigInt hundredths, and
// NAVs, rates and ratios are ten-thousandths.
export const ONE = 10_000n;

export const yuan = (whole) => BigInt(whole) * 100n;

/** Rounds half up. */
export const divide = (dividend, divisor) => (2n * dividend + divisor) / (2n * divisor);

export const times = (hundredths, factor) => divide(hundredths * factor, ONE);

export const least = (a, b) => (a < b ? a : b);

export const most = (a, b) => (a > b ? a : b);

export const total = (items, field) => items.reduce((sum, item) => sum + item[field], 0n);

/** `-1234n` → `-12.34` */
export function text(value, places = 2) {
  if (value < 0n) return `-${text(-value, places)}`;
  const digits = String(value).padStart(places + 1, '0');
  return `${digits.slice(0, -places)}.${digits.slice(-places)}`;
}
