import { useGetWatchlist } from '@hecang/api-client/watchlist';
import type { Fund } from '@hecang/domain/fund/fund.schema';
import { nextStamp, placing, removal } from '@hecang/domain/watchlist/edit.rules';
import { lengthFault, mergeEdits, watchedIn } from '@hecang/domain/watchlist/merge.rules';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useUserId } from '../core/session/session-store';
import type { QueryState } from '../ui/QueryView';
import { toast } from '../ui/Toast';
import { enqueue, useEditQueue } from './edit-queue';
import { rememberFund } from './use-watched-funds';

interface WatchlistState {
  /** The codes in the investor's own order. */
  codes: QueryState<string[]>;
  add: (fund: Fund) => void;
  remove: (code: string) => void;
  /** Puts a fund at the place that `target` has now. */
  move: (code: string, target: string) => void;
}

/** The server's last list with this device's queued edits merged in, so an edit shows at once. */
export function useWatchlist(): WatchlistState {
  const { t } = useTranslation('watchlist');
  const signedIn = useUserId() !== undefined;
  const { data, error, dataUpdatedAt, refetch } = useGetWatchlist({ query: { enabled: signedIn } });
  const edits = useEditQueue((queue) => queue.edits);
  const list = useMemo(() => watchedIn(mergeEdits(data?.items ?? [], edits)), [data, edits]);
  const codes = list.map((item) => item.fundCode);
  const known = !signedIn || data !== undefined || codes.length > 0;
  const stamp = (): number => nextStamp(Date.now(), data?.updatedAt ?? null, edits);

  return {
    codes: { data: known ? codes : undefined, error, dataUpdatedAt, refetch },
    add(fund) {
      const fault = lengthFault(list.length + 1);
      toast(fault ?? t('star.added'));
      if (fault) return;
      rememberFund(fund);
      enqueue(placing(list, fund.code, 0, stamp()));
    },
    remove(code) {
      toast(t('star.removed'));
      enqueue([removal(code, stamp())]);
    },
    move(code, target) {
      // Another device may have removed either while this one was being dragged.
      if (code === target || !codes.includes(code) || !codes.includes(target)) return;
      enqueue(placing(list, code, codes.indexOf(target), stamp()));
    },
  };
}
