import { getListEstimatesQueryKey, listEstimates } from '@hecang/api-client/fund';
import { MAX_CODES } from '@hecang/domain/api/limits';
import { dateOf } from '@hecang/domain/calendar/business-date';
import { cutOffOf } from '@hecang/domain/calendar/trading-calendar';
import type { Estimate, EstimateFields } from '@hecang/domain/fund/quote.schema';
import { useQuery } from '@tanstack/react-query';
import { useLayoutEffect } from 'react';
import { useWhileShown } from '../core/api/use-while-shown';
import { useNow } from '../core/time/business-time';

const ESTIMATES = getListEstimatesQueryKey();
const NO_ESTIMATE = { estimate: null, estimateAt: null, estimateChange: null };

const onScreen = new Set<string[]>();

async function readThoseOnScreen(signal: AbortSignal): Promise<Record<string, Estimate>> {
  const codes = [...new Set([...onScreen].flat())].slice(-MAX_CODES);
  const { items } = await listEstimates({ codes: codes.join() }, undefined, signal);
  return Object.fromEntries(items.map((estimate) => [estimate.code, estimate]));
}

function laterOf(own: EstimateFields, live = own): EstimateFields {
  const { estimate, estimateAt, estimateChange } =
    (live.estimateAt ?? '') >= (own.estimateAt ?? '') ? live : own;
  return { estimate, estimateAt, estimateChange };
}

/**
 * The funds with their estimates as they move. Every fund on screen shares one small query, and a
 * caller renders again only when one of its own estimates changes.
 */
export function useLiveEstimates<Fund extends Estimate>(funds: readonly Fund[]): Fund[] {
  const codes = funds.map((fund) => fund.code).join();
  const now = useNow();
  // Before the query subscribes, so that a first read covers every row that came with this one.
  useLayoutEffect(() => {
    const entry = codes.split(',').filter(Boolean);
    onScreen.add(entry);
    return () => void onScreen.delete(entry);
  }, [codes]);
  // A fund arrives with its estimate, so only a live event calls for a read.
  const { enabled, staleTime } = useWhileShown(ESTIMATES, Infinity);
  const { data } = useQuery({
    queryKey: ESTIMATES,
    queryFn: ({ signal }) => readThoseOnScreen(signal),
    select: (estimates) => funds.map((fund) => laterOf(fund, estimates[fund.code])),
    enabled: funds.length > 0 && enabled,
    initialData: {},
    staleTime,
  });

  return funds.map((fund, index) => {
    const latest = data[index] ?? fund;
    const current = latest.estimateAt && now < cutOffOf(dateOf(latest.estimateAt));
    return { ...fund, ...(current ? latest : NO_ESTIMATE) };
  });
}

/** Null when the fund has no estimate just now. */
export function useLiveEstimate(fund: Estimate): (Estimate & { estimateAt: string }) | null {
  const [latest] = useLiveEstimates([fund]);
  return latest?.estimateAt ? { ...latest, estimateAt: latest.estimateAt } : null;
}
