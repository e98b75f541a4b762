import type { NoticeChannel } from '@hecang/domain/notification/notice-settings.schema';
import { Injectable } from '@nestjs/common';
import { SmsGateway } from '../auth/sms-gateway.port';
import { chunksOf } from '../platform/chunks-of';
import { Database } from '../platform/database/database';
import type { Transaction } from '../platform/database/sql';
import { withDeadline } from '../platform/deadline';
import { Outbox, type Enqueue } from '../platform/outbox';
import { addressNotices, type AddressedNotice } from './delivery.queries';
import { isEnabled } from './notice-settings.rules';
import type { NoticeKey } from './notice.queries';
import { PushSender, type PushMessage } from './push-sender.port';

const NOTICES_PER_JOB = 500;
const GATEWAY_DEADLINE_MS = 10_000;

interface Push {
  token: string;
  message: PushMessage;
}

const pushesOf = ({ pushTokens, id, title, body, link }: AddressedNotice): Push[] =>
  pushTokens.map((token) => ({ token, message: { noticeId: id, title, body, link } }));

/**
 * Takes notices to phones. The transaction that makes them adds one job for hundreds. That job
 * adds one for each message, so a message that fails is the only one sent again.
 */
@Injectable()
export class NoticeDelivery {
  private readonly enqueueBatches: Enqueue<{ keys: NoticeKey[] }>;
  private readonly enqueuePushes: Enqueue<Push>;
  private readonly enqueueTexts: Enqueue<{ mobile: string; text: string }>;

  constructor(
    private readonly db: Database,
    outbox: Outbox,
    push: PushSender,
    sms: SmsGateway,
  ) {
    this.enqueueBatches = outbox.define('address-notices', ({ keys }) => this.fanOut(keys));
    this.enqueuePushes = outbox.define('push', ({ token, message }) =>
      withDeadline(GATEWAY_DEADLINE_MS, push.send(token, message)),
    );
    this.enqueueTexts = outbox.define('sms', ({ mobile, text }) =>
      withDeadline(GATEWAY_DEADLINE_MS, sms.send(mobile, text)),
    );
  }

  async deliver(tx: Transaction, keys: readonly NoticeKey[]): Promise<void> {
    for (const chunk of chunksOf(keys, NOTICES_PER_JOB)) {
      await this.enqueueBatches(tx, [{ keys: chunk }]);
    }
  }

  /** Also for a number that is no longer the investor's. */
  sendTexts(
    tx: Transaction,
    notices: readonly Pick<AddressedNotice, 'mobile' | 'title' | 'body'>[],
  ): Promise<void> {
    return this.enqueueTexts(
      tx,
      notices.map(({ mobile, title, body }) => ({ mobile, text: `【禾仓基金】${title}：${body}` })),
    );
  }

  private fanOut(keys: readonly NoticeKey[]): Promise<void> {
    return this.db.transaction(async (tx) => {
      const notices = await addressNotices(tx, keys);
      const wantedBy = (channel: NoticeChannel): AddressedNotice[] =>
        notices.filter(({ chosen, topic }) => isEnabled(chosen, topic, channel));
      await this.enqueuePushes(tx, wantedBy('push').flatMap(pushesOf));
      await this.sendTexts(tx, wantedBy('sms'));
    });
  }
}
