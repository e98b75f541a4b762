import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser, type Attachment } from 'mailparser';
import { SMTPServer } from 'smtp-server';

const MAILS_KEPT = 100;

interface CaughtMail {
  id: number;
  to: string;
  subject: string;
  text: string;
  attachment?: Attachment;
}

export interface MailCatcher {
  /** The settings that point a server at it. */
  env: Record<'SMTP_URL' | 'MAIL_FROM', string>;
  /** Newest first. */
  inbox: CaughtMail[];
  close: () => Promise<void>;
}

/** A real SMTP server on a free loopback port, which keeps what it is sent and passes nothing on. */
export async function startMailCatcher(): Promise<MailCatcher> {
  const inbox: CaughtMail[] = [];
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, { envelope }, done) {
      const to = envelope.rcptTo.map(({ address }) => address).join();
      simpleParser(stream).then(({ subject = '', text = '', attachments: [attachment] }) => {
        inbox.unshift({ id: (inbox[0]?.id ?? 0) + 1, to, subject, text: text.trim(), attachment });
        inbox.splice(MAILS_KEPT);
        done();
      }, done);
    },
  });
  smtp.on('error', (error) => console.warn(`Mail catcher: ${error.message}`));
  await once(smtp.listen(0, '127.0.0.1').unref(), 'listening');
  const { port } = smtp.server.address() as AddressInfo;
  return {
    env: { SMTP_URL: `smtp://127.0.0.1:${port}`, MAIL_FROM: '禾仓基金 <service@hecang.example>' },
    inbox,
    close: () => new Promise((resolve) => smtp.close(resolve)),
  };
}
