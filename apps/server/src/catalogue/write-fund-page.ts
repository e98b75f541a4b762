import type { Page } from '@hecang/domain/api/page.schema';
import { fundSchema } from '@hecang/domain/fund/fund.schema';
import { z } from 'zod';
import { QUOTE_FIELDS, type Listing } from './load-listings';
import type { Quoter } from './quote-board';

export interface ListingPage extends Page<Listing> {
  total: number;
  quoteOf: Quoter;
}

const lastingSchema = z.compile(fundSchema.omit(QUOTE_FIELDS));
const COMMA = Buffer.from(',');
const END = Buffer.from(']}');

function oncePer<Key extends object, Made>(make: (key: Key) => Made): (key: Key) => Made {
  const kept = new WeakMap<Key, Made>();
  return (key) => {
    let made = kept.get(key);
    if (!made) kept.set(key, (made = make(key)));
    return made;
  };
}

const openingsOf = oncePer((quoteOf: Quoter) =>
  oncePer((fund: Listing) => Buffer.from(`${JSON.stringify(quoteOf(fund)).slice(0, -1)},`)),
);
const endingOf = oncePer((fund: Listing) =>
  Buffer.from(JSON.stringify(lastingSchema.parse(fund)).slice(1)),
);

/**
 * Checking and encoding its funds is most of a page's cost. So a fund's JSON is kept in two parts:
 * it opens with its quote, and ends with the fields that outlast an estimate.
 */
export function writeFundPage({ items, quoteOf, nextCursor, total }: ListingPage): Buffer {
  const openingOf = openingsOf(quoteOf);
  const parts: Buffer[] = [
    Buffer.from(`{"total":${total},"nextCursor":${JSON.stringify(nextCursor)},"items":[`),
  ];
  for (const fund of items) {
    if (parts.length > 1) parts.push(COMMA);
    parts.push(openingOf(fund), endingOf(fund));
  }
  return Buffer.concat([...parts, END]);
}
