import { once } from 'node:events';
import { createServer } from 'node:net';
import { dateOf, timeOf } from '@hecang/domain/calendar/business-date';
import { TEST_LOGINS, TEST_TRADE_PASSWORD } from '../test-logins';
import { addressesOf, readDevSettings, type DevSettings } from './dev-settings';
import { startFrontEnds, warmFrontEnds } from './front-ends';
import type { DevServer } from './start-dev-server';

const REMINDER_MS = 15_000;

const serverOnly = process.argv.includes('--server-only');
let server: DevServer | undefined;
let stopping = false;

function report(message: string): void {
  console.log(`${process.uptime().toFixed(0).padStart(3)}s  ${message}`);
}

/** A seed that is cut short here starts over the next time. */
async function stop(fault?: string): Promise<void> {
  if (stopping) return;
  stopping = true;
  if (fault) console.error(fault);
  await server?.close();
  process.exit(fault ? 1 : 0);
}

async function requireFreePort(name: string, port: number): Promise<void> {
  const probe = createServer().listen(port, '127.0.0.1');
  await once(probe, 'listening').catch(() => {
    throw new Error(`Port ${port} is in use. Stop what has it, or set ${name} to another.`);
  });
  await once(probe.close(), 'close');
}

async function runServer(settings: DevSettings): Promise<Date> {
  // Compiling the server takes seconds, which Metro should not have to wait for.
  const { serve } = await import('./serve');
  server = await serve(settings, report);
  report('The server is up');
  return server.sandbox.clock.now();
}

/** Their start-up chatter is dropped, since it names addresses that do not work yet. */
async function runFrontEnds(settings: DevSettings): Promise<void> {
  const tools = Object.entries(startFrontEnds(settings));
  for (const [name, child] of tools) {
    process.on('exit', () => child.kill());
    child.on('exit', () => void stop(`${name} stopped.`));
    child.stdout?.resume();
  }
  report('Bundling the app');
  const reminder = setInterval(() => report('Still bundling the app'), REMINDER_MS);
  await warmFrontEnds(settings);
  clearInterval(reminder);
  report('The app is bundled');
  for (const [, child] of tools) child.stdout?.pipe(process.stdout);
}

function summary(settings: DevSettings, now: Date): string {
  const { api, app, office } = addressesOf(settings);
  const lines = [`API            ${api}`, `Business time  ${dateOf(now)} ${timeOf(now)}`];
  if (!serverOnly) lines.unshift(`App            ${app}`, `Back office    ${office}`);
  if (!settings.DEV_MARKET) {
    lines.push('', `Test logins, with the trade password ${TEST_TRADE_PASSWORD}:`);
    for (const { mobile, label } of Object.values(TEST_LOGINS)) lines.push(`${mobile}    ${label}`);
  }
  lines.push('', `Sign-in codes show in the app's dev panel, and at ${api}/dev/sms`);
  return lines.map((line) => `\n      ${line}`).join('');
}

for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => void stop());

try {
  const settings = readDevSettings();
  const ports = serverOnly ? (['PORT'] as const) : (['PORT', 'APP_PORT', 'OFFICE_PORT'] as const);
  for (const name of ports) await requireFreePort(name, settings[name]);
  const [now] = await Promise.all([runServer(settings), serverOnly || runFrontEnds(settings)]);
  report(`禾仓基金 is ready. Ctrl-C stops it.\n${summary(settings, now)}\n`);
} catch (error) {
  await stop((error as Error).message || String(error));
}
