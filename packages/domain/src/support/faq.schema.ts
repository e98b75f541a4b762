import { z } from 'zod';

const MAX_KEYWORDS = 20;

const words = (noun: string, max: number): z.ZodString =>
  z.string(`请填写${noun}`).trim().min(1, `请填写${noun}`).max(max, `${noun}最多 ${max} 个字`);

export const faqDraftSchema = z.object({
  category: words('分类', 10),
  question: words('问题', 60),
  answer: words('回答', 1000),
  /** Other words that investors use when they ask this. */
  keywords: z.array(words('关键词', 12)).max(MAX_KEYWORDS, `关键词最多 ${MAX_KEYWORDS} 个`),
});
export type FaqDraft = z.infer<typeof faqDraftSchema>;

export const faqSchema = faqDraftSchema.extend({ id: z.string() }).meta({ id: 'Faq' });
export type Faq = z.infer<typeof faqSchema>;

export const helpSchema = z
  .object({ hotline: z.string(), faqs: z.array(faqSchema) })
  .meta({ id: 'Help' });
export type Help = z.infer<typeof helpSchema>;
