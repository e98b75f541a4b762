import { z } from 'zod';

export const MAX_STRATEGY_LENGTH = 8;
export const MAX_INTRODUCTION_LENGTH = 300;

const words = (noun: string, max: number): z.ZodString =>
  z.string(`请填写${noun}`).trim().min(1, `请填写${noun}`).max(max, `${noun}最多 ${max} 个字`);

export const managerProfileSchema = z.object({
  strategy: words('投资风格', MAX_STRATEGY_LENGTH),
  introduction: words('简介', MAX_INTRODUCTION_LENGTH),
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
