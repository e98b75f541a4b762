import { z } from 'zod';
import { compactNumber, mobileSchema } from '../auth/auth.schema';
import { dateSchema } from '../calendar/calendar.schema';
import { birthDateOf, cardCheckDigit, idCheckCharacter } from './identity.rules';

export const realNameSchema = z
  .string('请输入姓名')
  .overwrite((typed) => typed.replace(/\s/g, '').replace(/[•・‧∙.．]/g, '·'))
  .min(2, '请输入身份证上的姓名')
  .max(40, '姓名过长')
  .regex(/^\p{Script=Han}+(·\p{Script=Han}+)*$/u, '姓名只能包含汉字和间隔号');

const isIdNumber = (id: string): boolean =>
  id.endsWith(idCheckCharacter(id.slice(0, 17))) && dateSchema.safeParse(birthDateOf(id)).success;

export const idNumberSchema = z
  .string('请输入身份证号')
  .overwrite((typed) => compactNumber(typed).toUpperCase())
  .regex(/^\d{17}[\dX]$/, { error: '请输入 18 位身份证号', abort: true })
  .refine(isIdNumber, '身份证号有误，请核对');

export const cardNumberSchema = z
  .string('请输入银行卡号')
  .overwrite(compactNumber)
  .regex(/^\d{15,19}$/, { error: '请输入 15 至 19 位银行卡号', abort: true })
  .refine((card) => card.endsWith(cardCheckDigit(card.slice(0, -1))), '银行卡号有误，请核对');

/** The four things that a bank verifies together. */
export const identitySchema = z.object({
  realName: realNameSchema,
  idNumber: idNumberSchema,
  cardNumber: cardNumberSchema,
  bankMobile: mobileSchema,
});
export type Identity = z.infer<typeof identitySchema>;
