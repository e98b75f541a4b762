import { z } from 'zod';

export const requiredText = (noun: string, max: number): z.ZodString =>
  z.string(`请填写${noun}`).trim().min(1, `请填写${noun}`).max(max, `${noun}最多 ${max} 个字`);
