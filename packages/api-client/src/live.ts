import type { QueryClient } from '@tanstack/react-query';
import { createParser } from 'eventsource-parser';

const RECONNECT_MS = 1_000;
/** The server writes at least every 20 seconds, so a longer silence is a dead connection. */
const SILENCE_MS = 50_000;

interface LiveOptions {
  queryClient: QueryClient;
  /** Opens the event stream, or answers null when the server will not. */
  open: (signal: AbortSignal) => Promise<ReadableStream<Uint8Array> | null>;
  onDrop?: () => void;
}

/** Generated query keys begin with their URL. */
export function invalidateUnder(queryClient: QueryClient, path: string): Promise<void> {
  return queryClient.invalidateQueries({
    predicate: ({ queryKey }) => String(queryKey[0]).startsWith(path),
  });
}

function abortOnSilence<Heard>(connection: AbortController, heard: Promise<Heard>): Promise<Heard> {
  const silence = setTimeout(() => connection.abort(), SILENCE_MS);
  return heard.finally(() => clearTimeout(silence));
}

async function readPaths(
  body: ReadableStream<Uint8Array>,
  connection: AbortController,
  onPath: (path: string) => void,
): Promise<void> {
  const parser = createParser({ onEvent: (event) => onPath(event.data) });
  const decoder = new TextDecoder();
  const reader = body.getReader();
  for (;;) {
    const { done, value } = await abortOnSilence(connection, reader.read());
    if (done) return;
    parser.feed(decoder.decode(value, { stream: true }));
  }
}

/** Keeps one SSE connection open, and reads again what it says has changed. Answers with `stop`. */
export function followLiveEvents({ queryClient, open, onDrop }: LiveOptions): () => void {
  const refresh = (path: string): void => void invalidateUnder(queryClient, path);
  let connection: AbortController;
  let retry: ReturnType<typeof setTimeout> | undefined;
  let stopped = false;

  async function listen(afterGap: boolean): Promise<void> {
    connection = new AbortController();
    const body = await abortOnSilence(connection, open(connection.signal));
    if (!body) return;
    if (afterGap) refresh('/');
    await readPaths(body, connection, refresh);
  }

  function reconnect(): void {
    if (stopped) return;
    onDrop?.();
    // The jitter spreads out the clients of a server that has just restarted.
    const pause = RECONNECT_MS * (1 + Math.random());
    retry = setTimeout(() => listen(true).then(reconnect, reconnect), pause);
  }

  listen(false).then(reconnect, reconnect);
  return () => {
    stopped = true;
    clearTimeout(retry);
    connection.abort();
  };
}
