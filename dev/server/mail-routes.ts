import { wholePage } from '@hecang/server/platform/database/page';
import { orNotFound } from '@hecang/server/platform/http/refusal';
import type { Sandbox } from '../sandbox/sandbox';
import type { MailCatcher } from '../stand-ins/mail-catcher';

export function addMailRoutes({ app }: Sandbox, { inbox }: MailCatcher): void {
  const routes = app.getHttpAdapter().getInstance();

  routes.get('/dev/mail', async () =>
    wholePage(
      inbox.map(({ attachment, ...mail }) => ({ ...mail, filename: attachment?.filename })),
    ),
  );

  // A browser names the download after the last part of its address.
  routes.get<{ Params: { id: string } }>('/dev/mail/:id/:filename', async ({ params }, reply) => {
    const mail = inbox.find(({ id }) => String(id) === params.id);
    const { contentType, content } = orNotFound(mail?.attachment, '附件');
    return reply.type(contentType).header('content-disposition', 'attachment').send(content);
  });
}
