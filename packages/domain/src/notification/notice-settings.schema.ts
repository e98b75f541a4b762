import { z } from 'zod';
import { OPTIONAL_TOPICS } from './notification.schema';

export const NOTICE_CHANNELS = ['push', 'sms'] as const;
export type NoticeChannel = (typeof NOTICE_CHANNELS)[number];

export const noticeSettingSchema = z.object({
  topic: z.enum(OPTIONAL_TOPICS, '该类通知不能设置'),
  channel: z.enum(NOTICE_CHANNELS),
  enabled: z.boolean(),
});
export type NoticeSetting = z.infer<typeof noticeSettingSchema>;

export const pushRegistrationSchema = z.object({
  token: z.string().regex(/^[!-~]{16,500}$/, '推送标识格式不正确'),
});
export type PushRegistration = z.infer<typeof pushRegistrationSchema>;
