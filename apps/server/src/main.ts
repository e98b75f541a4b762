import path from 'node:path';
import { createServer } from './create-server';
import { DayTicker } from './day-run/day-ticker';
import { loadGateways } from './load-gateways';
import { systemClock } from './platform/clock.port';
import { migrate } from './platform/database/migrate';
import { serveMetrics } from './platform/http/serve-metrics';
import { serveWebApp } from './platform/http/serve-web-app';
import { Outbox } from './platform/outbox';
import { readProductionSettings } from './platform/settings';

const builtApp = (name: string): string => path.join(import.meta.dirname, '../..', name, 'dist');

async function start(): Promise<void> {
  const settings = readProductionSettings(process.env);
  const gateways = await loadGateways(settings.GATEWAYS_MODULE);
  await migrate(settings.DATABASE_URL);

  const app = await createServer({ settings, clock: systemClock, ...gateways });
  serveWebApp(app, '/app', builtApp('mobile'));
  serveWebApp(app, '/office', builtApp('backoffice'));
  if (settings.METRICS_PORT) await serveMetrics(app, settings.METRICS_PORT, settings.METRICS_HOST);
  await app.enableShutdownHooks().listen(settings.PORT, settings.HOST);
  app.get(Outbox).start();
  app.get(DayTicker).start();
}

await start().catch((error: NodeJS.ErrnoException) => {
  console.error(`Cannot start: ${error.message || error.code}`);
  process.exit(1);
});
