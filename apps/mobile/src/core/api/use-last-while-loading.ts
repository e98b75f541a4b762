import { keepPreviousData } from '@tanstack/react-query';
import { useOnline } from './connectivity';

/**
 * A query's `placeholderData`, which keeps its last result on screen while the next loads. Offline
 * it keeps nothing, since that result would stay for good under a choice that it does not meet.
 */
export const useLastWhileLoading = (): typeof keepPreviousData | undefined =>
  useOnline() ? keepPreviousData : undefined;
