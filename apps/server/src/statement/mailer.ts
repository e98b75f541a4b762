import { Inject, Injectable, Logger } from '@nestjs/common';
import { createTransport, type SendMailOptions } from 'nodemailer';
import { Refusal } from '../platform/http/refusal';
import { SETTINGS, type Settings } from '../platform/settings';

/** Sends through the SMTP server named in settings. */
@Injectable()
export class Mailer {
  constructor(@Inject(SETTINGS) private readonly settings: Settings) {}

  get isSetUp(): boolean {
    return Boolean(this.settings.SMTP_URL && this.settings.MAIL_FROM);
  }

  requireSetUp(): void {
    if (!this.isSetUp) throw new Refusal('MAIL_NOT_OFFERED', '暂未开通邮件服务，请直接保存对账单');
  }

  async send(
    mail: Pick<SendMailOptions, 'to' | 'subject' | 'text' | 'attachments'>,
  ): Promise<void> {
    this.requireSetUp();
    const { SMTP_URL, MAIL_FROM } = this.settings;
    try {
      await createTransport(SMTP_URL).sendMail({ ...mail, from: MAIL_FROM });
    } catch (error) {
      // The server's own words may quote the recipient.
      const { code, responseCode } = error as { code?: string; responseCode?: number };
      Logger.error(`The mail server did not take a message: ${responseCode ?? code}`, Mailer.name);
      throw new Refusal('MAIL_FAILED', '邮件没能发出，请核对邮箱地址或稍后重试', 503);
    }
  }
}
