import { useGetFund } from '@hecang/api-client/fund';
import { useGetPlan } from '@hecang/api-client/plan';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AwaitingScreen } from '../ui/AwaitingScreen';
import { Card } from '../ui/Card';
import { FundTitle } from '../ui/FundTitle';
import { allOf } from '../ui/QueryView';
import { draftParams } from './plan-draft';
import { PlanForm } from './plan-form';

export function EditPlanScreen({ id }: { id: string }): ReactNode {
  const { t } = useTranslation('plan');
  const stored = useGetPlan(id);
  const code = stored.data?.fundCode ?? '';
  const query = allOf(stored, useGetFund(code));
  if (!query.data) return <AwaitingScreen title={t('form.edit')} query={query} />;
  const [plan, fund] = query.data;
  return (
    <PlanForm fund={fund} edited={plan} draft={draftParams(plan.amount, plan)}>
      <Card>
        <FundTitle fund={fund} />
      </Card>
    </PlanForm>
  );
}
