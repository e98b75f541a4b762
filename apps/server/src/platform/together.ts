import DataLoader from 'dataloader';

const MOST_AT_ONCE = 100;

/**
 * Calls made in one turn of the event loop share a run of `work`, which answers each in order, with
 * an error for one that fails alone. Nothing waits for company: a quiet server runs batches of one,
 * and the busier it is, the fewer round trips a request costs.
 */
export function together<Call, Result>(
  work: (calls: readonly Call[]) => Promise<(Result | Error)[]>,
): (call: Call) => Promise<Result> {
  const loader = new DataLoader(work, {
    cache: false,
    maxBatchSize: MOST_AT_ONCE,
    batchScheduleFn: (dispatch) => setImmediate(dispatch),
  });
  return (call) => loader.load(call);
}
