/** A plan changes at the cut-off and when a hold ends, which no event announces. */
export const KEPT_FRESH = { staleTime: 0, refetchInterval: 60_000 };
