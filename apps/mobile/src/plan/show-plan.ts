import { getGetPlanQueryKey } from '@hecang/api-client/plan';
import type { PlanDetail } from '@hecang/domain/plan/plan.schema';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { queryClient, refresh } from '../core/api/query-client';

/** Puts a reply on screen without reading it again. */
export function showPlan(plan: PlanDetail): void {
  queryClient.setQueryData(getGetPlanQueryKey(plan.id), plan);
}

/** For a change that takes no trade password. */
export function usePlanChange<Input = void>(
  send: (input: Input) => Promise<PlanDetail>,
  onDone: () => void,
): UseMutationResult<PlanDetail, unknown, Input> {
  return useMutation({
    mutationFn: send,
    onSuccess: (plan) => {
      onDone();
      showPlan(plan);
    },
    onSettled: () => void refresh('/plans'),
  });
}
