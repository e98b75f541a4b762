import { z } from 'zod';

export const TRADE_PASSWORD_LENGTH = 6;

/** What the app hashes with SHA-256, so that the digits never leave the device. */
export const tradePasswordText = (userId: string, digits: string): string => `${userId}:${digits}`;

export const tradePasswordSchema = z
  .string('请输入交易密码')
  .toLowerCase()
  .regex(/^[0-9a-f]{64}$/, '交易密码格式不正确');

/** Every request that moves money extends this, and carries one of the two. */
export const tradeProofSchema = z.object({
  tradePassword: tradePasswordSchema.optional(),
  deviceSecret: z.string().max(200).optional(),
});
export type TradeProof = z.infer<typeof tradeProofSchema>;

/** A change to the account itself takes the password, and no device secret. */
export const passwordProofSchema = tradeProofSchema.pick({ tradePassword: true });
export type PasswordProof = z.infer<typeof passwordProofSchema>;
