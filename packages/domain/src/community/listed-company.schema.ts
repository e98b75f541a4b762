import { z } from 'zod';
import { requiredText } from '../api/text.schema';
import { mobileSchema } from '../auth/auth.schema';
import { reasonSchema } from '../staff/audit.schema';

const MAX_NAME_LENGTH = 12;
export const MAX_PROFILE_LENGTH = 200;

export const stockCodeSchema = z
  .string('请填写股票代码')
  .trim()
  .regex(/^\d{5,6}$/, '股票代码为 5 或 6 位数字');

export const companyProfileSchema = z.object({
  name: requiredText('公司简称', MAX_NAME_LENGTH),
  profile: z
    .string()
    .trim()
    .max(MAX_PROFILE_LENGTH, `公司简介最多 ${MAX_PROFILE_LENGTH} 个字`)
    .default(''),
});
export type CompanyProfile = z.infer<typeof companyProfileSchema>;

export const newCompanySchema = companyProfileSchema.extend({ code: stockCodeSchema });
export type NewCompany = z.infer<typeof newCompanySchema>;

export const listedCompanySchema = z
  .object({
    code: z.string(),
    name: z.string(),
    profile: z.string(),
    accounts: z.array(z.object({ userId: z.string(), nickname: z.string() })),
  })
  .meta({ id: 'ListedCompany' });
export type ListedCompany = z.infer<typeof listedCompanySchema>;

/** `reason` says what proof staff saw. */
export const verificationSchema = reasonSchema.extend({ mobile: mobileSchema });
export type Verification = z.infer<typeof verificationSchema>;
