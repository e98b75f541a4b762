import type { SmsGateway } from '@hecang/server/auth/sms-gateway.port';
import type { PushMessage, PushSender } from '@hecang/server/notification/push-sender.port';

export interface Sms {
  mobile: string;
  text: string;
}

export class RecordingSms implements SmsGateway {
  private readonly sent: Sms[] = [];

  send(mobile: string, text: string): Promise<void> {
    this.sent.push({ mobile, text });
    return Promise.resolve();
  }

  /** Newest first: those to one number, or all. */
  inbox(mobile?: string): Sms[] {
    return this.sent.filter((sms) => !mobile || sms.mobile === mobile).reverse();
  }

  latestCode(mobile: string): string | undefined {
    const codes = this.inbox(mobile).map((sms) => /验证码 (\d{6})/.exec(sms.text)?.[1]);
    return codes.find(Boolean);
  }
}

export class RecordingPush implements PushSender {
  readonly sent: (PushMessage & { pushToken: string })[] = [];

  send(pushToken: string, message: PushMessage): Promise<void> {
    this.sent.push({ pushToken, ...message });
    return Promise.resolve();
  }
}
