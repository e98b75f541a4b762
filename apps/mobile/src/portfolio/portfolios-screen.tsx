import {
  getListPortfoliosQueryKey,
  listPortfolios,
  useListInstitutions,
} from '@hecang/api-client/portfolio';
import { RISK_LEVELS } from '@hecang/domain/account/risk.rules';
import type { PortfoliosQuery } from '@hecang/domain/portfolio/portfolio.schema';
import ChartPie from 'lucide-react-native/icons/chart-pie';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { usePages } from '../core/api/use-pages';
import { useSetParams } from '../core/navigation/use-set-params';
import { PastReturnsNote } from '../ui/Footnote';
import { MenuFilter } from '../ui/MenuFilter';
import { PagedList } from '../ui/PagedList';
import { Screen } from '../ui/Screen';
import { OwnPortfoliosCard } from './own-portfolios-card';
import { PortfolioRow } from './portfolio-row';

type Filter = Omit<PortfoliosQuery, 'cursor'>;

function Filters(filter: Filter): ReactNode {
  const { t } = useTranslation(['portfolio', 'core']);
  const setFilter = useSetParams<Filter>();
  const institutions = useListInstitutions().data?.items ?? [];
  return (
    <View className="-my-1.5 flex-row flex-wrap gap-x-2">
      <MenuFilter
        label={t('list.risk')}
        options={RISK_LEVELS.map((value) => ({ value, label: t(`core:productRisk.${value}`) }))}
        value={filter.risk}
        onChange={(risk) => setFilter({ risk })}
      />
      <MenuFilter
        label={t('list.institution')}
        options={institutions.map(({ id, name }) => ({ value: id, label: name }))}
        value={filter.institutionId}
        onChange={(institutionId) => setFilter({ institutionId })}
      />
    </View>
  );
}

export function PortfoliosScreen({ risk, institutionId }: Filter): ReactNode {
  const { t } = useTranslation('portfolio');
  const setFilter = useSetParams<Filter>();
  const filter = { risk, institutionId };
  const pages = usePages(getListPortfoliosQueryKey(filter), (cursor, signal) =>
    listPortfolios({ ...filter, cursor }, undefined, signal),
  );
  const clear = (): void => setFilter({ risk: undefined, institutionId: undefined });
  const empty =
    (risk ?? institutionId)
      ? { title: t('list.emptyFiltered'), action: { label: t('list.clear'), onPress: clear } }
      : { title: t('list.empty') };
  return (
    <Screen title={t('title')} scroll={false}>
      <PagedList
        pages={pages}
        header={
          <>
            <OwnPortfoliosCard />
            <Filters {...filter} />
          </>
        }
        keyOf={(portfolio) => portfolio.id}
        renderRow={(portfolio) => <PortfolioRow portfolio={portfolio} />}
        empty={{ icon: ChartPie, ...empty }}
        footer={<PastReturnsNote />}
      />
    </Screen>
  );
}
