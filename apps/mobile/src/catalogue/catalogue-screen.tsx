import type { Fund } from '@hecang/domain/fund/fund.schema';
import { useCallback, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../core/navigation/use-app-navigation';
import { useSetParams } from '../core/navigation/use-set-params';
import { FundDetailScreen } from '../fund/fund-detail-screen';
import { FundList } from '../fund/fund-list';
import { useFundPages } from '../fund/use-fund-pages';
import { useWide } from '../theme/use-wide';
import { Screen } from '../ui/Screen';
import { SplitView } from '../ui/SplitView';
import { FilterBar } from './filter-bar';
import { filtersIn, NO_FILTERS, type FilterParams } from './fund-filters';
import { RecentSearches, rememberSearch } from './recent-searches';
import { SearchHeader } from './search-header';
import { useSearchParam } from './use-search-param';

type CatalogueParams = FilterParams & {
  q?: string;
  focus?: string;
  /** The fund beside the list, on a computer. */
  code?: string;
};

export function CatalogueScreen(params: CatalogueParams): ReactNode {
  const { t } = useTranslation(['catalogue', 'core', 'fund']);
  const navigation = useAppNavigation();
  const setParams = useSetParams<CatalogueParams>();
  const wide = useWide();
  const { text, setText, q } = useSearchParam(params.q);

  const filters = filtersIn(params);
  const query = { ...filters, q };
  const pages = useFundPages(query);
  const shown = wide ? (params.code ?? pages.data?.pages[0]?.items[0]?.code) : undefined;
  const isFiltered = Boolean(filters.type ?? filters.risk ?? filters.discounted);
  const clearFilters = { label: t('filter.clear'), onPress: () => setParams(NO_FILTERS) };

  const rowProps = useCallback(
    ({ code }: Fund) => ({
      selected: code === shown,
      onPress() {
        rememberSearch(q ?? '');
        if (wide) setParams({ code });
        else navigation.navigate('FundDetail', { code });
      },
    }),
    [shown, q, wide, setParams, navigation],
  );

  return (
    <SplitView detail={shown !== undefined && <FundDetailScreen key={shown} code={shown} />}>
      <Screen
        title={t('core:tabs.Funds')}
        header={<SearchHeader text={text} onChange={setText} focus={params.focus} />}
        scroll={false}
      >
        {text === '' && <RecentSearches onPick={setText} />}
        <FilterBar {...filters} onChange={setParams} />
        <FundList
          key={JSON.stringify(query)}
          pages={pages}
          period={filters.period}
          empty={{ hint: t('fund:list.emptyHint'), action: isFiltered ? clearFilters : undefined }}
          rowProps={rowProps}
        />
      </Screen>
    </SplitView>
  );
}
