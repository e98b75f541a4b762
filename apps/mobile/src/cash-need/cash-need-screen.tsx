import { useGetFollowedCashPlan } from '@hecang/api-client/cash-need';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AwaitingScreen } from '../ui/AwaitingScreen';
import { DraftPlan } from './draft-plan';
import { FollowedPlan } from './followed-plan';
import { KEPT_FRESH } from './kept-fresh';

export function CashNeedScreen(): ReactNode {
  const { t } = useTranslation('cashNeed');
  const query = useGetFollowedCashPlan({ query: KEPT_FRESH });
  if (query.data) return query.data.plan ? <FollowedPlan plan={query.data.plan} /> : <DraftPlan />;
  return <AwaitingScreen title={t('title')} query={query} />;
}
