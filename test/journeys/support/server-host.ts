// Playwright cannot compile Nest's decorators, so the servers run in this child process.
import { randomUUID } from 'node:crypto';
import path from 'node:path';
import { serveWebApp } from '@hecang/server/platform/http/serve-web-app';
import { ReconcileUseCase } from '@hecang/server/reconciliation/reconcile.usecase';
import { seedDemo } from '../../../dev/demo/seed';
import { createDatabase, dropDatabase } from '../../../dev/sandbox/databases';
import { startDevServer } from '../../../dev/server/start-dev-server';

const newName = () => `hecang_journey_${randomUUID().slice(0, 8)}`;
let running;

const commands = {
  async seed(now) {
    const name = newName();
    await seedDemo({ databaseUrl: await createDatabase(name), now: new Date(now), size: 'small' });
    return name;
  },
  async start(template) {
    const name = newName();
    const server = await startDevServer({
      databaseUrl: await createDatabase(name, template),
      port: 0,
      live: false,
      addRoutes: (app) => {
        serveWebApp(app, '/app', path.resolve('dev/mobile/dist'));
        serveWebApp(app, '/office', path.resolve('dev/office/dist'));
      },
    });
    running = { name, ...server };
    return server.url;
  },
  async stop() {
    const { app, bank } = running.sandbox;
    const differences = [
      ...(await app.get(ReconcileUseCase).execute()),
      ...(await bank.disagreements()),
    ];
    // A browser holds idle connections open, which a draining server would wait for.
    app
      .getHttpServer()
      .on('connection', (socket) => socket.destroy())
      .closeAllConnections();
    await running.close();
    await dropDatabase(running.name);
    return differences;
  },
};

process.on('message', async ([name, argument]) => process.send([await commands[name](argument)]));
process.on('disconnect', () => process.exit());
