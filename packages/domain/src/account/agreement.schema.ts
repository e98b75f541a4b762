import { z } from 'zod';
import { optionalParam } from '../api/page.schema';
import { instantSchema } from '../calendar/calendar.schema';

export const agreementSlugSchema = z.string().regex(/^[a-z-]{1,40}$/, '协议名称格式不正确');
const versionSchema = z.string().regex(/^\d{1,3}\.\d{1,3}$/, '协议版本格式不正确');

export const agreementVersionSchema = z.object({
  slug: agreementSlugSchema,
  version: versionSchema,
});
export type AgreementVersion = z.infer<typeof agreementVersionSchema>;

const titled = agreementVersionSchema.extend({ title: z.string() });

export const agreementSchema = titled.meta({ id: 'Agreement' });
export type Agreement = z.infer<typeof agreementSchema>;

export const acceptedAgreementSchema = titled
  .extend({ acceptedAt: instantSchema })
  .meta({ id: 'AcceptedAgreement' });
export type AcceptedAgreement = z.infer<typeof acceptedAgreementSchema>;

/** Blank lines part the sections. The first line of each is its heading, and the rest its paragraphs. */
export const agreementTextSchema = titled
  .extend({ body: z.string() })
  .meta({ id: 'AgreementText' });
export type AgreementText = z.infer<typeof agreementTextSchema>;

export const agreementQuerySchema = z.object({ version: optionalParam(versionSchema) });
export type AgreementQuery = z.infer<typeof agreementQuerySchema>;
