import { followLiveEvents } from '@hecang/api-client/live';
import { useEffect } from 'react';
import { forgetSession, queryClient } from './query-client';

async function open(signal: AbortSignal): Promise<Response['body']> {
  const reply = await fetch('/staff/events', { signal });
  if (reply.status === 401) forgetSession();
  return reply.ok ? reply.body : null;
}

export function useLiveEvents(): void {
  useEffect(() => followLiveEvents({ queryClient, open }), []);
}
