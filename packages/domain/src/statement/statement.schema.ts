import { z } from 'zod';
import { smsCodeSchema } from '../auth/auth.schema';
import { dateSchema } from '../calendar/calendar.schema';
import { BEFORE_ANY_FUND } from '../fund/period.rules';
import { inOrder } from '../insight/profit.schema';
import { decimalSchema } from '../number/decimal.schema';

export const STATEMENT_FORMATS = ['xlsx', 'csv'] as const;
export type StatementFormat = (typeof STATEMENT_FORMATS)[number];

export const MEDIA_TYPES: Record<StatementFormat, string> = {
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  csv: 'text/csv',
};

const startSchema = dateSchema.refine((date) => date >= BEFORE_ANY_FUND, '开始日期过早');

export const statementSpanSchema = z.object({ from: startSchema, to: dateSchema }).check(inOrder);

export const statementRequestSchema = statementSpanSchema.safeExtend({
  format: z.enum(STATEMENT_FORMATS, '文件格式须为 xlsx 或 csv'),
});
export type StatementRequest = z.infer<typeof statementRequestSchema>;

export const statementFileName = ({ from, to, format }: StatementRequest): string =>
  `禾仓基金对账单_${from}_${to}.${format}`;

/** `openingValue` + `putIn` − `takenOut` + `profit` = `closingValue` */
export const statementSummarySchema = z
  .object({
    from: dateSchema,
    /** Never later than today. */
    to: dateSchema,
    openingValue: decimalSchema,
    putIn: decimalSchema,
    takenOut: decimalSchema,
    profit: decimalSchema,
    closingValue: decimalSchema,
  })
  .meta({ id: 'StatementSummary' });
export type StatementSummary = z.infer<typeof statementSummarySchema>;

const emailSchema = z
  .string('请输入邮箱地址')
  .max(254, '邮箱地址过长')
  .overwrite((typed) => typed.normalize('NFKC').replaceAll('。', '.').trim().toLowerCase())
  .regex(z.regexes.email, '请输入完整的邮箱地址');

export const mailCodeRequestSchema = z.object({ email: emailSchema });
export type MailCodeRequest = z.infer<typeof mailCodeRequestSchema>;

export const addressProofSchema = mailCodeRequestSchema.extend({ code: smsCodeSchema });
export type AddressProof = z.infer<typeof addressProofSchema>;

export const statementAddressSchema = z
  .object({
    email: z.string().nullable(),
    /** False when the operator has named no mail server. */
    canMail: z.boolean(),
  })
  .meta({ id: 'StatementAddress' });
export type StatementAddress = z.infer<typeof statementAddressSchema>;
