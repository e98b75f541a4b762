import { fork } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

export function forkHost() {
  const child = fork(path.join(import.meta.dirname, 'server-host.ts'), {
    execArgv: ['--import', '@swc-node/register/esm-register'],
  });
  const exited = new AbortController();
  child.once('exit', () => exited.abort());
  return {
    async ask(command, argument) {
      child.send([command, argument]);
      const [[answer]] = await once(child, 'message', { signal: exited.signal });
      return answer;
    },
    close: () => child.kill(),
  };
}
