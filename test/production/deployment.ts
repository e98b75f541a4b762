import { execFile, spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { createDatabase, dropDatabase } from '../../dev/sandbox/databases';

export const ROOT = path.join(import.meta.dirname, '../..');

async function freePort() {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address();
  await once(probe.close(), 'close');
  return String(port);
}

/** The built product on an empty database, worked only by the commands that an operator has. */
export async function newDeployment() {
  const database = `hecang_test_${randomBytes(4).toString('hex')}`;
  const folder = await mkdtemp(path.join(tmpdir(), 'hecang-production-'));
  const env = {
    ...process.env,
    DATABASE_URL: await createDatabase(database),
    DATA_KEY: randomBytes(32).toString('hex'),
    PASSWORD_PEPPER: randomBytes(32).toString('hex'),
    HOTLINE: '400-111-2222',
    HOST: '127.0.0.1',
    PORT: await freePort(),
    METRICS_PORT: await freePort(),
    GATEWAYS_MODULE: path.join(import.meta.dirname, 'gateways.js'),
    GATEWAYS_RECORD: path.join(folder, 'gateways.log'),
  };
  let server, exited;
  const deployment = {
    folder,
    url: `http://127.0.0.1:${env.PORT}`,
    metricsUrl: `http://127.0.0.1:${env.METRICS_PORT}/metrics`,
    gatewayCalls: () => readFile(env.GATEWAYS_RECORD, 'utf8'),
    run: (script, values = [], changes = {}) =>
      promisify(execFile)('npm', ['run', '-s', script, '--', ...values], {
        cwd: ROOT,
        env: { ...env, ...changes },
      }),
    start() {
      server = spawn('npm', ['start', '-s'], {
        cwd: ROOT,
        env,
        stdio: ['ignore', 'ignore', 'inherit'],
      });
      exited = once(server, 'exit');
    },
    stop() {
      server?.kill('SIGTERM');
      return exited;
    },
    async remove() {
      await deployment.stop();
      await Promise.all([dropDatabase(database), rm(folder, { recursive: true })]);
    },
  };
  return deployment;
}
