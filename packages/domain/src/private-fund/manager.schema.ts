import { z } from 'zod';
import { requiredText } from '../api/text.schema';

export const MAX_STRATEGY_LENGTH = 8;
export const MAX_INTRODUCTION_LENGTH = 300;

export const managerProfileSchema = z.object({
  strategy: requiredText('投资风格', MAX_STRATEGY_LENGTH),
  introduction: requiredText('简介', MAX_INTRODUCTION_LENGTH),
});
export type ManagerProfile = z.infer<typeof managerProfileSchema>;

/** A company with at least one private fund. Its id is the company's. */
export const privateManagerSchema = z
  .object({
    id: z.string(),
    name: z.string(),
    strategy: z.string().nullable(),
    introduction: z.string().nullable(),
    productCount: z.number(),
  })
  .meta({ id: 'PrivateManager' });
export type PrivateManager = z.infer<typeof privateManagerSchema>;
