import { getListEstimatesQueryKey, listEstimates } from '@hecang/api-client/fund';
import { dateOf } from '@hecang/domain/calendar/business-date';
import { cutOffOf } from '@hecang/domain/calendar/trading-calendar';
import { MAX_CODES } from '@hecang/domain/fund/fund-query.schema';
import type { Estimate } from '@hecang/domain/fund/quote.schema';
import { useQuery } from '@tanstack/react-query';
import { useLayoutEffect } from 'react';
import { useNow } from '../core/time/business-time';

const onScreen = new Set<{ code: string }>();

async function readThoseOnScreen(signal: AbortSignal): Promise<Record<string, Estimate>> {
  const codes = [...new Set([...onScreen].map(({ code }) => code))].slice(-MAX_CODES);
  const { items } = await listEstimates({ codes: codes.join() }, undefined, signal);
  return Object.fromEntries(items.map((estimate) => [estimate.code, estimate]));
}

/**
 * A fund's estimate as it moves, or null when it has none just now. Every fund on screen shares
 * one small query, and a caller renders again only when its own estimate changes.
 */
export function useLiveEstimate(fund: Estimate): (Estimate & { estimateAt: string }) | null {
  const { code } = fund;
  const now = useNow();
  // Before the query subscribes, so that a first read covers every row that came with this one.
  useLayoutEffect(() => {
    const entry = { code };
    onScreen.add(entry);
    return () => void onScreen.delete(entry);
  }, [code]);
  const { data: live } = useQuery({
    queryKey: getListEstimatesQueryKey(),
    queryFn: ({ signal }) => readThoseOnScreen(signal),
    select: (estimates) => estimates[code],
    // A fund arrives with its estimate, so only a live event calls for a read.
    initialData: {},
    staleTime: Infinity,
  });

  const latest = live && (live.estimateAt ?? '') >= (fund.estimateAt ?? '') ? live : fund;
  const { estimateAt } = latest;
  return estimateAt && now < cutOffOf(dateOf(estimateAt)) ? { ...latest, estimateAt } : null;
}
