import { setTimeout as sleep } from 'node:timers/promises';
import DataLoader from 'dataloader';

const MOST_AT_ONCE = 100;
/** A run can be stuck behind a lock, so the next waits for it no longer than this. */
const LONGEST_WAIT_MS = 30;

/**
 * Calls that coincide share a run of `work`, which answers each in order, with an error for one that
 * fails alone. Calls gather only while a run is under way: a quiet server runs batches of one at
 * once, and the busier it is, the fewer round trips a request costs.
 */
export function together<Call, Result>(
  work: (calls: readonly Call[]) => Promise<(Result | Error)[]>,
): (call: Call) => Promise<Result> {
  let underWay: Promise<unknown> | undefined;
  const loader = new DataLoader(
    (calls: readonly Call[]) => {
      const run = work(calls);
      const end: Promise<unknown> = Promise.allSettled([run]).then(
        () => underWay === end && (underWay = undefined),
      );
      underWay = end;
      return run;
    },
    {
      cache: false,
      maxBatchSize: MOST_AT_ONCE,
      async batchScheduleFn(dispatch) {
        if (underWay) await Promise.race([underWay, sleep(LONGEST_WAIT_MS)]);
        setImmediate(dispatch);
      },
    },
  );
  return (call) => loader.load(call);
}
