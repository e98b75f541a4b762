import { spawn, type ChildProcess } from 'node:child_process';
import { createRequire } from 'node:module';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { addressesOf, type DevSettings } from './dev-settings';

const POLL_MS = 250;
const root = path.join(import.meta.dirname, '../..');

/** Run without npm or a shell between, a tool gets the signal that stops it. */
function commandOf(tool: string, workspace: string): string {
  const require = createRequire(path.join(root, workspace, 'package.json'));
  const manifest = require.resolve(`${tool}/package.json`);
  return path.join(path.dirname(manifest), require(manifest).bin[tool]);
}

const run = (folder: string, args: string[], env: Record<string, string>): ChildProcess =>
  spawn(process.execPath, args, {
    cwd: path.join(root, folder),
    env: { ...process.env, ...env },
    stdio: ['ignore', 'pipe', 'inherit'],
  });

export function startFrontEnds(settings: DevSettings): Record<string, ChildProcess> {
  const { api } = addressesOf(settings);
  const { APP_PORT, OFFICE_PORT, DEV_HOST } = settings;
  const expo = [commandOf('expo', 'dev/mobile'), 'start', '--port', `${APP_PORT}`];
  const vite = [commandOf('vite', 'apps/backoffice'), '--port', `${OFFICE_PORT}`, '--strictPort'];
  return {
    Expo: run('dev/mobile', [...expo, '--host', DEV_HOST ? 'lan' : 'localhost'], {
      EXPO_PUBLIC_API_URL: api,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
      ...(DEV_HOST && { REACT_NATIVE_PACKAGER_HOSTNAME: DEV_HOST }),
    }),
    Vite: run('dev/office', vite, { API_URL: `http://127.0.0.1:${settings.PORT}` }),
  };
}

async function readOnceUp(url: string): Promise<string> {
  for (;;) {
    const reply = await fetch(url, { headers: { accept: 'text/html' } }).catch(() => undefined);
    if (reply) return reply.text();
    await sleep(POLL_MS);
  }
}

/** The bundles that a bundle loads with `import()`. */
const importedBy = (bundle: string): string[] =>
  bundle.match(/(?<=":")\/[^"]+\.bundle\?[^"]+/g) ?? [];

async function readInTurn(paths: string[], origin: string): Promise<string[]> {
  const bundles = [];
  for (const each of paths) bundles.push(await readOnceUp(new URL(each, origin).href));
  return bundles;
}

/** Metro builds on the first request, so make it before anybody opens the page. */
export async function warmFrontEnds(settings: DevSettings): Promise<void> {
  const { app, office } = addressesOf(settings);
  const [page] = await Promise.all([readOnceUp(app), readOnceUp(office)]);
  const script = /<script src="([^"]+)"/.exec(page)?.[1] ?? '';
  const home = await readOnceUp(new URL(script, app).href);
  const screens = await readInTurn(importedBy(home), app);
  // The heavy libraries can wait, but should not wait for the first tap on a chart or an editor.
  void readInTurn(screens.flatMap(importedBy), app);
}
