import { withThousands } from '@hecang/domain/number/decimal';

const PLAIN = /^\d+(?:\.(\d+))?$/;
const commasIn = (text: string): number => text.split(',').length - 1;

export const withoutCommas = (text: string): string => text.replaceAll(',', '');

/** `10000.5` → `10,000.5`. Anything but a plain number stays as it was typed. */
export function grouped(text: string): string {
  const match = PLAIN.exec(text);
  return match ? withThousands(text, match[1]?.length ?? 0) : text;
}

const growsInto = (short: string, long: string): boolean =>
  short.length < long.length &&
  [...short, ''].some(
    (_character, at) => long.startsWith(short.slice(0, at)) && long.endsWith(short.slice(at)),
  );

/** An edit leaves the old commas in the wrong places. A typed or pasted one may mean a point, and stays. */
export function edited(before: string, after: string): string {
  const commasAreOurs =
    before === grouped(withoutCommas(before)) && commasIn(after) <= commasIn(before);
  const isEdit = growsInto(before, after) || growsInto(after, before);
  return commasAreOurs && isEdit ? withoutCommas(after) : after;
}
