import { withThousands } from '@hecang/domain/number/decimal';

const PLAIN = /^\d+(?:\.(\d+))?$/;
const commasIn = (text: string): number => text.split(',').length - 1;

export const withoutCommas = (text: string): string => text.replaceAll(',', '');

/** `10000.5` → `10,000.5`. Anything but a plain number stays as it was typed. */
export function grouped(text: string): string {
  const match = PLAIN.exec(text);
  return match ? withThousands(text, match[1]?.length ?? 0) : text;
}

/** An edit leaves the old commas in the wrong places. A new one stays, as it may mean a point. */
export const edited = (before: string, after: string): string =>
  before === grouped(withoutCommas(before)) && commasIn(after) <= commasIn(before)
    ? withoutCommas(after)
    : after;
