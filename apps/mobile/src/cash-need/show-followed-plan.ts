import { getGetFollowedCashPlanQueryKey } from '@hecang/api-client/cash-need';
import type { FollowedPlan } from '@hecang/domain/cash-need/cash-need.schema';
import { queryClient } from '../core/api/query-client';

/** Puts a reply on screen without reading it again. */
export const showFollowedPlan = (followed: FollowedPlan): void =>
  void queryClient.setQueryData(getGetFollowedCashPlanQueryKey(), followed);
