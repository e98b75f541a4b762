import { z } from 'zod';
import { MAX_SEARCH_LENGTH } from './limits';
import { idSchema } from './id.schema';

export const PAGE_SIZE = 20;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function pageSchema<Item>(item: z.ZodType<Item>): z.ZodObject<{
  items: z.ZodArray<z.ZodType<Item>>;
  nextCursor: z.ZodNullable<z.ZodString>;
}> {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}

/** A query parameter that may be absent or empty, as in `?cursor=`. */
export function optionalParam<Value>(
  schema: z.ZodType<Value>,
): z.ZodOptional<z.ZodType<Value | undefined>> {
  return z.preprocess((value) => (value === '' ? undefined : value), schema.optional()).optional();
}

/** For lists that run newest first and page by id. */
export const pageQuerySchema = z.object({ cursor: optionalParam(idSchema) });
export type PageQuery = z.infer<typeof pageQuerySchema>;

export const searchSchema = z
  .string()
  .trim()
  .max(MAX_SEARCH_LENGTH, `最多输入 ${MAX_SEARCH_LENGTH} 个字`);
