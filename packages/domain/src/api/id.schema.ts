import { z } from 'zod';

export const idSchema = z.string().regex(/^[1-9]\d{0,17}$/, '编号格式不正确');
