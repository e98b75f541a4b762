import { z } from 'zod';
import { signInRequestSchema } from '../auth/auth.schema';
import { passwordProofSchema } from './trade-proof.schema';

const STAFF_LIKE = /禾仓|官方|客服|管理员/;

export const nicknameRequestSchema = z.object({
  nickname: z
    .string('请输入昵称')
    .trim()
    .regex(/^.{2,20}$/su, { error: '昵称须为 2 至 20 个字', abort: true })
    .regex(/^[^\p{Cc}\p{Cf}\p{Cs}\p{Zl}\p{Zp}]*$/u, '昵称不能包含换行或不可见字符')
    .refine((name) => !STAFF_LIKE.test(name.replace(/\s/g, '')), '昵称不能让人误认为官方账号'),
});
export type NicknameRequest = z.infer<typeof nicknameRequestSchema>;

export const newMobileSchema = signInRequestSchema.pick({ mobile: true, code: true });

export const mobileChangeSchema = newMobileSchema.extend(passwordProofSchema.shape);
export type MobileChange = z.infer<typeof mobileChangeSchema>;

export const CLOSING_OBSTACLES = ['cash', 'income', 'holdings', 'deposits', 'trades'] as const;
export type ClosingObstacle = (typeof CLOSING_OBSTACLES)[number];

export const closingCheckSchema = z
  .object({ obstacles: z.array(z.enum(CLOSING_OBSTACLES)) })
  .meta({ id: 'ClosingCheck' });
export type ClosingCheck = z.infer<typeof closingCheckSchema>;
