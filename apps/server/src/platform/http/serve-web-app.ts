import fastifyStatic from '@fastify/static';
import type { NestFastifyApplication } from '@nestjs/platform-fastify';

/** Bundlers put a hash of the content into the names of the files in these folders. */
const HASHED = /[\\/](_expo|assets)[\\/]/;

/** Serves a built single-page app from `root` under `prefix`, such as `/app`. */
export function serveWebApp(app: NestFastifyApplication, prefix: string, root: string): void {
  const server = app.getHttpAdapter().getInstance();
  server.register(async (scope) => {
    await scope.register(fastifyStatic, {
      root,
      prefix,
      wildcard: false,
      index: false,
      preCompressed: true,
      setHeaders: (reply, file) => {
        if (HASHED.test(file.slice(root.length))) {
          reply.header('cache-control', 'public, max-age=31536000, immutable');
        }
      },
    });
    scope.get(prefix, (_request, reply) => reply.redirect(`${prefix}/`));
    scope.get(`${prefix}/*`, (_request, reply) => reply.sendFile('index.html'));
  });
}
