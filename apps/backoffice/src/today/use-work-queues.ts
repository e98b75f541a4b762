import { useListWorkQueues } from '@hecang/api-client/work-queue';
import type { WorkQueue } from '@hecang/domain/staff/overview.schema';
import type { UseQueryResult } from '@tanstack/react-query';

/** Some of what staff watch changes with time alone, which sends no live event. */
export const REFRESH_MS = 10_000;

export const useWorkQueues = (): UseQueryResult<WorkQueue[], unknown> =>
  useListWorkQueues({ query: { refetchInterval: REFRESH_MS, select: ({ items }) => items } });
