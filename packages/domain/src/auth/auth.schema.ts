import { z } from 'zod';

export const SMS_CODE_LENGTH = 6;
export const SMS_RESEND_SECONDS = 60;
export const MAX_DEVICE_NAME_LENGTH = 60;

/** Drops the spaces, hyphens, invisible marks and full-width forms that pasted numbers carry. */
export const compactNumber = (typed: string): string =>
  typed.normalize('NFKC').replace(/[\s\u200b-\u200f\u202a-\u202e-]/g, '');

export const mobileSchema = z
  .string('请输入手机号')
  .overwrite((typed) => compactNumber(typed).replace(/^(\+|00)?86(?=\d{11}$)/, ''))
  .regex(/^1[3-9]\d{9}$/, '请输入 11 位中国大陆手机号');

export const maskMobile = (mobile: string): string =>
  `${mobile.slice(0, 3)}****${mobile.slice(-4)}`;

export const smsCodeSchema = z
  .string('请输入验证码')
  .overwrite(compactNumber)
  .regex(/^\d{6}$/, '请输入 6 位数字验证码');

export const codeRequestSchema = z.object({ mobile: mobileSchema });
export type CodeRequest = z.infer<typeof codeRequestSchema>;

export const codeSentSchema = z.object({ resendAfterSeconds: z.number() }).meta({ id: 'CodeSent' });
export type CodeSent = z.infer<typeof codeSentSchema>;

export const signInRequestSchema = z.object({
  mobile: mobileSchema,
  code: smsCodeSchema,
  deviceName: z.string().trim().min(1).max(MAX_DEVICE_NAME_LENGTH).optional(),
});
export type SignInRequest = z.infer<typeof signInRequestSchema>;

export const refreshRequestSchema = z.object({ refreshToken: z.string().max(200) });
export type RefreshRequest = z.infer<typeof refreshRequestSchema>;

export const tokensSchema = z.object({ token: z.string(), refreshToken: z.string() });
export type Tokens = z.infer<typeof tokensSchema>;
