import { RETURN_PERIODS } from '@hecang/domain/fund/period.rules';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSetParams } from '../core/navigation/use-set-params';
import { UNKNOWN } from '../format/figures';
import { FundList } from '../fund/fund-list';
import { useFundPages } from '../fund/use-fund-pages';
import { useNarrow } from '../theme/use-narrow';
import { ChipGroup } from '../ui/Chip';
import { Screen } from '../ui/Screen';
import { Text } from '../ui/Text';
import { filtersIn, type FilterParams } from './fund-filters';
import { TypeChips } from './type-chips';

const PODIUM = 3;

type RankingsParams = Pick<FilterParams, 'type' | 'period'>;

function Place({ place }: { place: number | null }): ReactNode {
  const leads = place !== null && place <= PODIUM;
  return (
    <View className={`mr-1 min-w-5 items-center rounded-md ${leads ? 'bg-gold-tint' : ''}`}>
      <Text size="caption" tone={leads ? 'gold' : 'muted'} strong>
        {place ?? UNKNOWN}
      </Text>
    </View>
  );
}

export function RankingsScreen(params: RankingsParams): ReactNode {
  const { t } = useTranslation(['catalogue', 'core']);
  const setParams = useSetParams<RankingsParams>();
  const narrow = useNarrow();
  const { type, period = 'year' } = filtersIn(params);
  return (
    <Screen title={t('rankings.title')} scroll={false}>
      <View className="-mt-1.5">
        <TypeChips value={type} onChange={(value) => setParams({ type: value })} />
        <View className="-mr-4">
          <ChipGroup
            label={t('filter.period')}
            options={RETURN_PERIODS.map((value) => ({
              value,
              label: t(`core:period.${value}`),
            }))}
            value={period}
            onChange={(value) => setParams({ period: value })}
          />
        </View>
      </View>
      <FundList
        key={`${type} ${period}`}
        pages={useFundPages({ type, period })}
        period={period}
        returnsOnly={narrow}
        empty={{ title: t('rankings.empty'), hint: t('rankings.emptyHint') }}
        // A fund's rank is within its type, so across types its place in the list stands instead.
        rowProps={({ rank }, index) => ({
          leading: <Place place={rank && (type ? rank : index + 1)} />,
        })}
      />
    </Screen>
  );
}
