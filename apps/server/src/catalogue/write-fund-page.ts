import type { Page } from '@hecang/domain/api/page.schema';
import { fundSchema } from '@hecang/domain/fund/fund.schema';
import { z } from 'zod';
import { QUOTE_FIELDS, type Listing, type Quote } from './load-listings';

export interface ListingPage extends Page<Listing> {
  total: number;
  quoteOf: (fund: Listing) => Quote;
}

const lastingSchema = z.compile(fundSchema.omit(QUOTE_FIELDS));
const endings = new WeakMap<Listing, Buffer>();

/** Checking and encoding its funds is most of a page's cost, so each listing goes through it once. */
function endingOf(fund: Listing): Buffer {
  let ending = endings.get(fund);
  if (!ending) {
    ending = Buffer.from(`,${JSON.stringify(lastingSchema.parse(fund)).slice(1)}`);
    endings.set(fund, ending);
  }
  return ending;
}

/** Each fund's JSON opens with its quote, and ends with its lasting fields. */
export function writeFundPage({ items, quoteOf, nextCursor, total }: ListingPage): Buffer {
  const parts: Buffer[] = [
    Buffer.from(`{"total":${total},"nextCursor":${JSON.stringify(nextCursor)},"items":[`),
  ];
  for (const fund of items) {
    const opening = JSON.stringify(quoteOf(fund)).slice(0, -1);
    parts.push(Buffer.from(parts.length > 1 ? `,${opening}` : opening), endingOf(fund));
  }
  return Buffer.concat([...parts, Buffer.from(']}')]);
}
