import { toNav, type Decimal } from '@hecang/domain/number/decimal';

/**
 * Hundredths of a yuan, or of a unit. Five years of fifty funds take 60,000 valuations, which is
 * too many for big.js within one request.
 */
export type Fen = bigint;

/** Ten-thousandths of a yuan. */
export type ScaledNav = bigint;

export const NAV_SCALE = 10_000n;

/** For a decimal with all of its places written out, as the database gives it. */
export const withoutPoint = (value: Decimal): bigint => BigInt(value.replace('.', ''));

export function fromFen(fen: Fen): Decimal {
  const digits = String(fen < 0n ? -fen : fen).padStart(3, '0');
  return `${fen < 0n ? '-' : ''}${digits.slice(0, -2)}.${digits.slice(-2)}`;
}

export const fromScaledNav = (nav: ScaledNav): Decimal => toNav(`${nav}e-4`);

/** `valueOfUnits`, in whole numbers. */
export const valueInFen = (units: Fen, nav: ScaledNav): Fen =>
  (units * nav + NAV_SCALE / 2n) / NAV_SCALE;

export const sumOf = <Item>(items: readonly Item[], fenOf: (item: Item) => Fen): Fen =>
  items.reduce((total, item) => total + fenOf(item), 0n);
