import { dateOf, type BusinessDate } from '@hecang/domain/calendar/business-date';
import { useMemo, useSyncExternalStore } from 'react';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { keptOnDevice } from '../kept-on-device';

const MINUTE_MS = 60_000;
const TOLERANCE_MS = 2_000;

/** How far the server's business time is ahead of this device's clock. */
const skew = create(persist(() => ({ ms: 0 }), keptOnDevice('hecang.clock')));

export function learnBusinessTime(serverTime: string): void {
  const ms = Date.parse(serverTime) - Date.now();
  if (Math.abs(ms - skew.getState().ms) > TOLERANCE_MS) skew.setState({ ms });
}

/** The business time at a reading of the device's clock. */
export const businessTimeAt = (deviceMs: number): Date => new Date(deviceMs + skew.getState().ms);

const readers = new Set<() => void>();
const tellReaders = (): void => readers.forEach((onChange) => onChange());
skew.subscribe(tellReaders);
let timer: ReturnType<typeof setInterval>;

/** Every row of a list may read the time, so they share one timer. */
function subscribe(onChange: () => void): () => void {
  if (readers.add(onChange).size === 1) timer = setInterval(tellReaders, TOLERANCE_MS);
  return () => {
    readers.delete(onChange);
    if (readers.size === 0) clearInterval(timer);
  };
}

/** Business time, to the minute. */
export function useNow(): Date {
  const minute = useSyncExternalStore(subscribe, () =>
    Math.floor(businessTimeAt(Date.now()).getTime() / MINUTE_MS),
  );
  return useMemo(() => new Date(minute * MINUTE_MS), [minute]);
}

export const useToday = (): BusinessDate =>
  useSyncExternalStore(subscribe, () => dateOf(businessTimeAt(Date.now())));
