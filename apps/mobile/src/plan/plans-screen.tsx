import { getListPlansQueryKey, listPlans } from '@hecang/api-client/plan';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePages } from '../core/api/use-pages';
import { useAppNavigation } from '../core/navigation/use-app-navigation';
import { Footnote } from '../ui/Footnote';
import { PagedList } from '../ui/PagedList';
import { Screen } from '../ui/Screen';
import { TextButton } from '../ui/TextButton';
import { PlanSummary } from './plan-summary';

export function PlansScreen(): ReactNode {
  const { t } = useTranslation('plan');
  const { navigate } = useAppNavigation();
  const pages = usePages(getListPlansQueryKey(), (cursor, signal) =>
    listPlans({ cursor }, { signal }),
  );
  const add = (): void => navigate('NewPlan');
  return (
    <Screen
      title={t('title')}
      headerAction={<TextButton label={t('list.add')} onPress={add} />}
      scroll={false}
    >
      <PagedList
        apart
        pages={pages}
        keyOf={(plan) => plan.id}
        renderRow={(plan) => (
          <PlanSummary plan={plan} onPress={() => navigate('Plan', { id: plan.id })} />
        )}
        footer={<Footnote text={t('list.note')} />}
        empty={{
          icon: Repeat,
          title: t('list.empty'),
          hint: t('list.emptyHint'),
          action: { label: t('form.create'), onPress: add },
        }}
      />
    </Screen>
  );
}
