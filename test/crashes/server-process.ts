import { fork } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { build } from 'rolldown';
import { afterAll } from 'vitest';

const SERVER = path.join(import.meta.dirname, '../../apps/server');
const BUNDLE = path.join(SERVER, 'node_modules/.cache/crashes/server.mjs');

function forkServer(databaseUrl) {
  const child = fork(BUNDLE, { execArgv: [], env: { ...process.env, DATABASE_URL: databaseUrl } });
  const server = {
    isAlive: true,
    /** Resolves with the signal that ended it, or else its exit code. */
    ended: once(child, 'exit').then(([code, signal]) => {
      server.isAlive = false;
      return signal ?? code;
    }),
    async ask(...command) {
      child.send(command, () => undefined);
      const died = server.ended.then((how) => Promise.reject(new Error(`A server ended: ${how}`)));
      return (await Promise.race([once(child, 'message'), died]))[0][0];
    },
    stop(signal = 'SIGKILL') {
      child.kill(signal);
      return server.ended;
    },
  };
  return server;
}

/** Libraries are bundled too, which halves the cost of a start. */
const bundle = () =>
  build({
    cwd: SERVER,
    input: path.join(import.meta.dirname, 'server-entry.ts'),
    platform: 'node',
    tsconfig: '../../tsconfig.json',
    external: ['@node-rs/argon2'],
    logLevel: 'silent',
    output: { file: BUNDLE, codeSplitting: false, keepNames: true },
  });

/** Real server processes, each with its job worker and its day runs. */
export async function serverProcesses() {
  await bundle();
  const all = [];
  afterAll(() => Promise.all(all.map((server) => server.stop())));

  /** Loads a server ahead of need, and answers with the function that starts it. */
  function prepareServer({ databaseUrl, clock }) {
    const server = forkServer(databaseUrl);
    all.push(server);
    return async () => Object.assign(server, { url: await server.ask('start', clock.now()) });
  }
  return { prepareServer, startServer: (books) => prepareServer(books)() };
}
