import { useGetFund } from '@hecang/api-client/fund';
import { useGetPlan } from '@hecang/api-client/plan';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../ui/Card';
import { FundTitle } from '../ui/FundTitle';
import { allOf, QueryView } from '../ui/QueryView';
import { Screen } from '../ui/Screen';
import { draftParams } from './plan-draft';
import { PlanForm } from './plan-form';

export function EditPlanScreen({ id }: { id: string }): ReactNode {
  const { t } = useTranslation('plan');
  const stored = useGetPlan(id);
  const code = stored.data?.fundCode ?? '';
  const query = allOf(stored, useGetFund(code, { query: { enabled: code !== '' } }));
  if (!query.data) {
    return (
      <Screen title={t('form.edit')}>
        <QueryView query={query}>{() => null}</QueryView>
      </Screen>
    );
  }
  const [plan, fund] = query.data;
  return (
    <PlanForm fund={fund} edited={plan} draft={draftParams(plan.amount, plan)}>
      <Card>
        <FundTitle fund={fund} />
      </Card>
    </PlanForm>
  );
}
