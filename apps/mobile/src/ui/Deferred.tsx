import { useDeferredValue, type PropsWithChildren, type ReactNode } from 'react';

/** Renders costly children just after the rest of a screen, so that the tap is answered first. */
export function Deferred({
  fallback,
  children,
}: PropsWithChildren<{ fallback?: ReactNode }>): ReactNode {
  return useDeferredValue(true, false) ? children : fallback;
}
