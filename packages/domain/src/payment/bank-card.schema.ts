import { z } from 'zod';
import { identitySchema } from '../account/identity.schema';
import { passwordProofSchema } from '../account/trade-proof.schema';
import { decimalSchema } from '../number/decimal.schema';

export const MAX_CARDS = 5;

export const bankCardSchema = z
  .object({
    id: z.string(),
    userId: z.string(),
    bankName: z.string(),
    last4: z.string(),
    dailyLimit: decimalSchema,
    /** What today's debits leave of the daily limit. */
    remainingToday: decimalSchema,
    isMain: z.boolean(),
  })
  .meta({ id: 'BankCard' });
export type BankCard = z.infer<typeof bankCardSchema>;

/** `招商银行（6621）` */
export const cardLabel = (card: Pick<BankCard, 'bankName' | 'last4'>): string =>
  `${card.bankName}（${card.last4}）`;

export const newCardSchema = identitySchema.pick({ cardNumber: true, bankMobile: true });

export const addCardSchema = newCardSchema.extend(passwordProofSchema.shape);
export type AddCardRequest = z.infer<typeof addCardSchema>;
