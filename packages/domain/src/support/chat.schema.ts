import { z } from 'zod';
import { idSchema } from '../api/id.schema';
import { pageQuerySchema } from '../api/page.schema';
import { instantSchema } from '../calendar/calendar.schema';

export const MAX_MESSAGE_LENGTH = 1000;

export const replySchema = z.object({
  text: z
    .string('请输入消息')
    .trim()
    .min(1, '请输入消息')
    .max(MAX_MESSAGE_LENGTH, `消息最多 ${MAX_MESSAGE_LENGTH} 个字`),
  /** Sending the same one again returns the first message. */
  clientId: z.string().min(1).max(64).optional(),
});
export type Reply = z.infer<typeof replySchema>;

export const questionSchema = replySchema.extend({ orderId: idSchema.optional() });
export type Question = z.infer<typeof questionSchema>;

export const supportMessageSchema = z
  .object({
    id: z.string(),
    clientId: z.string().nullable(),
    sender: z.enum(['investor', 'auto', 'agent', 'system']),
    agentName: z.string().nullable(),
    text: z.string(),
    orderId: z.string().nullable(),
    createdAt: instantSchema,
  })
  .meta({ id: 'SupportMessage' });
export type SupportMessage = z.infer<typeof supportMessageSchema>;

export const chatStateSchema = z
  .object({
    status: z.enum(['auto', 'waiting', 'active', 'closed']),
    /** While waiting. The next to be served is 1. */
    position: z.number().nullable(),
    agentName: z.string().nullable(),
  })
  .meta({ id: 'ChatState' });
export type ChatState = z.infer<typeof chatStateSchema>;

export const deskChatSchema = chatStateSchema
  .omit({ position: true })
  .extend({
    userId: z.string(),
    nickname: z.string(),
    agentId: z.string().nullable(),
    statusSince: instantSchema.nullable(),
    awaitsReply: z.boolean(),
  })
  .meta({ id: 'DeskChat' });
export type DeskChat = z.infer<typeof deskChatSchema>;

export const deskQuerySchema = pageQuerySchema.extend({
  status: z.enum(['waiting', 'active', 'closed']),
  agentId: idSchema.optional(),
});
export type DeskQuery = z.infer<typeof deskQuerySchema>;

export const agentSchema = z.object({ id: z.string(), name: z.string() }).meta({ id: 'Agent' });
export type Agent = z.infer<typeof agentSchema>;

export const handOverSchema = z.object({ agentId: z.string('请选择同事').max(18).pipe(idSchema) });
export type HandOver = z.infer<typeof handOverSchema>;
