import { z } from 'zod';
import { optionalParam, pageQuerySchema, searchSchema } from '../api/page.schema';
import { BOARD_KINDS } from './board.rules';

export const boardIdSchema = z.string().regex(/^(fund|company)-\d{5,6}$/, '讨论区编号格式不正确');

const boardFields = {
  id: z.string(),
  kind: z.enum(BOARD_KINDS),
  code: z.string(),
  name: z.string(),
  /** Visible threads. */
  postCount: z.number(),
};

export const boardSchema = z.object(boardFields).meta({ id: 'Board' });
export type Board = z.infer<typeof boardSchema>;

export const boardDetailSchema = z
  .object({
    ...boardFields,
    /** What a listed company does. */
    profile: z.string().nullable(),
    /** The boards of the companies among a fund's largest holdings. */
    heldCompanies: z.array(boardSchema),
  })
  .meta({ id: 'BoardDetail' });
export type BoardDetail = z.infer<typeof boardDetailSchema>;

export const boardQuerySchema = z.object({
  kind: optionalParam(z.enum(BOARD_KINDS)),
  /** The last board's count and id. */
  cursor: optionalParam(z.string().regex(/^\d{1,9}\.[a-z]{1,9}-\d{1,6}$/, '翻页位置不正确')),
});
export type BoardQuery = z.infer<typeof boardQuerySchema>;

export const boardSearchSchema = pageQuerySchema.extend({
  q: searchSchema.default(''),
});
export type BoardSearch = z.infer<typeof boardSearchSchema>;
