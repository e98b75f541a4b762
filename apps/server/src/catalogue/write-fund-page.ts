import { fundSchema, type Fund, type FundPage } from '@hecang/domain/fund/fund.schema';
import { z } from 'zod';

const replySchema = z.compile(fundSchema);
const written = new WeakMap<Fund, Buffer>();
const COMMA = Buffer.from(',');
const END = Buffer.from(']}');

function jsonOf(fund: Fund): Buffer {
  let json = written.get(fund);
  if (!json) written.set(fund, (json = Buffer.from(JSON.stringify(replySchema.parse(fund)))));
  return json;
}

/** Checking and encoding its funds is most of a page's cost, so each quote goes through it once. */
export function writeFundPage({ items, nextCursor, total }: FundPage): Buffer {
  const parts: Buffer[] = [
    Buffer.from(`{"total":${total},"nextCursor":${JSON.stringify(nextCursor)},"items":[`),
  ];
  for (const fund of items) {
    if (parts.length > 1) parts.push(COMMA);
    parts.push(jsonOf(fund));
  }
  return Buffer.concat([...parts, END]);
}
