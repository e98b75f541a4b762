import { mergeEdits, watchedIn } from '@hecang/domain/watchlist/merge.rules';
import type { WatchEdit } from '@hecang/domain/watchlist/watchlist.schema';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { keptOnDevice } from '../core/kept-on-device';
import { followOtherTabs } from '../core/session/follow-other-tabs';
import { currentSession, onUserChange } from '../core/session/session-store';

interface EditQueue {
  /** What the server has not acknowledged. For a guest that is the whole list. */
  edits: WatchEdit[];
  /** Why the last attempt to send them failed. */
  failure?: string;
}

export const useEditQueue = create(
  persist<EditQueue>(() => ({ edits: [] }), {
    ...keptOnDevice('hecang.watchlist-edits'),
    partialize: ({ edits }) => ({ edits }),
  }),
);

followOtherTabs(useEditQueue);

// A guest's list stays in the queue, and so merges into the account at sign-in.
onUserChange((previousUserId) => {
  if (previousUserId) useEditQueue.setState({ edits: [], failure: undefined });
});

export function enqueue(edits: WatchEdit[]): void {
  const merged = mergeEdits(useEditQueue.getState().edits, edits);
  // A guest leaves no tombstones, which would remove funds from the account.
  useEditQueue.setState({ edits: currentSession() ? merged : watchedIn(merged) });
}

/** An edit that was made while these were on their way stays. */
export function dequeue(sent: readonly WatchEdit[]): void {
  const stamps = new Map(sent.map((edit) => [edit.fundCode, edit.updatedAt]));
  useEditQueue.setState(({ edits }) => ({
    edits: edits.filter((edit) => stamps.get(edit.fundCode) !== edit.updatedAt),
    failure: undefined,
  }));
}
