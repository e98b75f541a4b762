import { http } from '@hecang/api-client/http';
import { followLiveEvents } from '@hecang/api-client/live';
import { fetch } from 'expo/fetch';
import { useEffect } from 'react';
import { renewSession } from '../session/renew-session';
import { currentSession, useUserId } from '../session/session-store';
import { recheckConnectivity, useInForeground, useOnline } from './connectivity';
import { queryClient } from './query-client';

// Expo's fetch is the only client that streams a reply on a phone.
async function open(signal: AbortSignal): Promise<ReadableStream<Uint8Array> | null> {
  const token = currentSession()?.token;
  const headers = {
    accept: 'text/event-stream',
    ...(token && { authorization: `Bearer ${token}` }),
  };
  const response = await fetch(http.getUri({ url: '/events' }), { headers, signal });
  if (response.status === 401 && token) await renewSession(token);
  return response.ok ? response.body : null;
}

/** The app's one SSE connection. It rests while the app is offline or in the background. */
export function useLiveEvents(): void {
  const userId = useUserId();
  const online = useOnline();
  const inForeground = useInForeground();
  useEffect(() => {
    if (!online || !inForeground) {
      // Events are missed from now on, so everything is read again on return.
      void queryClient.invalidateQueries({ refetchType: 'none' });
      return undefined;
    }
    return followLiveEvents({ queryClient, open, onDrop: recheckConnectivity });
  }, [userId, online, inForeground]);
}
