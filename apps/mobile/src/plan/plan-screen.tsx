import { getListPlanRunsQueryKey, listPlanRuns, useGetPlan } from '@hecang/api-client/plan';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePages } from '../core/api/use-pages';
import { useAppNavigation } from '../core/navigation/use-app-navigation';
import { Heading } from '../ui/Heading';
import { PagedList } from '../ui/PagedList';
import { QueryView } from '../ui/QueryView';
import { Screen } from '../ui/Screen';
import { TextButton } from '../ui/TextButton';
import { PlanActions } from './plan-actions';
import { PlanCards } from './plan-cards';
import { RunRow } from './run-row';

export function PlanScreen({ id }: { id: string }): ReactNode {
  const { t } = useTranslation('plan');
  const { navigate } = useAppNavigation();
  const query = useGetPlan(id);
  const runs = usePages(getListPlanRunsQueryKey(id), (cursor, signal) =>
    listPlanRuns(id, { cursor }, { signal }),
  );
  const unended = query.data?.status === 'ended' ? undefined : query.data;
  const edit = (): void => navigate('EditPlan', { id });
  return (
    <Screen
      title={t('detail.title')}
      headerAction={unended && <TextButton label={t('detail.edit')} onPress={edit} />}
      footer={unended && <PlanActions plan={unended} />}
      scroll={false}
    >
      <QueryView query={query}>
        {(plan) => (
          <PagedList
            pages={runs}
            header={<PlanCards plan={plan} />}
            columns={<Heading className="pt-4">{t('runs.title')}</Heading>}
            keyOf={(run) => run.id}
            renderRow={(run) => <RunRow run={run} />}
            empty={{
              icon: ReceiptText,
              title: t('runs.empty'),
              hint: unended && t('runs.emptyHint'),
            }}
          />
        )}
      </QueryView>
    </Screen>
  );
}
