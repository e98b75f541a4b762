import { z } from 'zod';
import { requiredText } from '../api/text.schema';

const MAX_KEYWORDS = 20;

export const faqDraftSchema = z.object({
  category: requiredText('分类', 10),
  question: requiredText('问题', 60),
  answer: requiredText('回答', 1000),
  /** Other words that investors use when they ask this. */
  keywords: z.array(requiredText('关键词', 12)).max(MAX_KEYWORDS, `关键词最多 ${MAX_KEYWORDS} 个`),
});
export type FaqDraft = z.infer<typeof faqDraftSchema>;

export const faqSchema = faqDraftSchema.extend({ id: z.string() }).meta({ id: 'Faq' });
export type Faq = z.infer<typeof faqSchema>;

export const helpSchema = z
  .object({ hotline: z.string(), faqs: z.array(faqSchema) })
  .meta({ id: 'Help' });
export type Help = z.infer<typeof helpSchema>;
