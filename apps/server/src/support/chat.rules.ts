import { isAllowed } from '@hecang/domain/staff/role.rules';
import type { StaffMember } from '@hecang/domain/staff/staff.schema';
import { matchFaqs } from '@hecang/domain/support/faq-search.rules';
import type { Faq } from '@hecang/domain/support/faq.schema';
import { Refusal } from '../platform/http/refusal';
import type { Chat } from './chat.queries';

const NO_ANSWER = '抱歉，我没有找到这个问题的答案。您可以换个说法，或点“转人工”由客服为您解答。';
const GREETING = '您好，请直接描述您的问题，例如“赎回多久到账”。需要人工客服请点“转人工”。';

export const isWithStaff = ({ status }: Chat): boolean =>
  status === 'waiting' || status === 'active';

export const asksForAgent = (text: string): boolean => /转人工|人工(客服|服务)|^人工$/.test(text);

export const canServe = ({ enabled, activated, roles }: StaffMember): boolean =>
  enabled && activated && isAllowed(roles, ['agent']);

export function automaticAnswer(faqs: readonly Faq[], text: string): string {
  const [best] = matchFaqs(faqs, text);
  if (best) return `${best.question}\n${best.answer}`;
  return /^([你您]好|在吗|hi|hello)\p{P}*$/iu.test(text) ? GREETING : NO_ANSWER;
}

export function requireServedBy(chat: Chat, agentId: string): void {
  if (chat.status !== 'active' || chat.agentId !== agentId) {
    throw new Refusal('CHAT_NOT_YOURS', '该会话已结束，或不由你接待', 409);
  }
}
