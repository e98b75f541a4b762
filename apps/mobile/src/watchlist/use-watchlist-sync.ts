import { isRefusal } from '@hecang/api-client/problem';
import { getGetWatchlistQueryKey, mergeWatchlist } from '@hecang/api-client/watchlist';
import { onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useOnline } from '../core/api/connectivity';
import { queryClient, refresh } from '../core/api/query-client';
import { reasonOf } from '../core/api/reason-of';
import { currentUserId, useUserId } from '../core/session/session-store';
import { dequeue, useEditQueue } from './edit-queue';

const RETRY_MS = 5_000;

let sending = Promise.resolve();
let retry: ReturnType<typeof setTimeout> | undefined;

async function sendQueue(): Promise<void> {
  clearTimeout(retry);
  const userId = currentUserId();
  const { edits } = useEditQueue.getState();
  if (!userId || edits.length === 0 || !onlineManager.isOnline()) return;
  try {
    const merged = await mergeWatchlist({ items: edits });
    if (currentUserId() !== userId) return;
    queryClient.setQueryData(getGetWatchlistQueryKey(), merged);
    dequeue(edits);
    // A read that crossed this reply may have been the newer of the two.
    void refresh('/watchlist');
  } catch (error) {
    if (currentUserId() !== userId) return;
    useEditQueue.setState({ failure: reasonOf(error) });
    if (!isRefusal(error)) retry = setTimeout(syncWatchlist, RETRY_MS);
  }
}

/** One request at a time, so that edits reach the server in the order they were made. */
export function syncWatchlist(): void {
  sending = sending.then(sendQueue);
}

/** Sends queued edits whenever it can, whichever screen is open. */
export function useWatchlistSync(): void {
  const userId = useUserId();
  const online = useOnline();
  useEffect(() => {
    syncWatchlist();
    return useEditQueue.subscribe((queue, before) => {
      if (queue.edits !== before.edits) syncWatchlist();
    });
  }, [userId, online]);
}
