import {
  NOTICE_CHANNELS,
  type NoticeChannel,
  type NoticeSetting,
} from '@hecang/domain/notification/notice-settings.schema';
import { OPTIONAL_TOPICS, type NoticeTopic } from '@hecang/domain/notification/notification.schema';

const DEFAULTS: Record<NoticeChannel, boolean> = { push: true, sms: false };

export function isEnabled(
  chosen: readonly NoticeSetting[],
  topic: NoticeTopic,
  channel: NoticeChannel,
): boolean {
  if (topic === 'account') return true;
  const setting = chosen.find((each) => each.topic === topic && each.channel === channel);
  return setting?.enabled ?? DEFAULTS[channel];
}

export const withDefaults = (chosen: readonly NoticeSetting[]): NoticeSetting[] =>
  NOTICE_CHANNELS.flatMap((channel) =>
    OPTIONAL_TOPICS.map((topic) => ({
      topic,
      channel,
      enabled: isEnabled(chosen, topic, channel),
    })),
  );
