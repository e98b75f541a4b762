import { setTimeout as sleep } from 'node:timers/promises';

interface Poll {
  work: (signal: AbortSignal) => Promise<void>;
  onFailure: (error: unknown) => void;
  pauseMs: number;
  pauseAfterFailureMs?: number;
}

export interface Polling {
  /** Lets the work in hand finish. */
  stop: () => Promise<void>;
}

async function repeat(poll: Poll, signal: AbortSignal): Promise<void> {
  while (!signal.aborted) {
    let pause = poll.pauseMs;
    try {
      await poll.work(signal);
    } catch (error) {
      poll.onFailure(error);
      pause = poll.pauseAfterFailureMs ?? pause;
    }
    await sleep(pause, undefined, { signal }).catch(() => undefined);
  }
}

export function startPolling(poll: Poll): Polling {
  const stopper = new AbortController();
  const ended = repeat(poll, stopper.signal);
  return {
    stop() {
      stopper.abort();
      return ended;
    },
  };
}
