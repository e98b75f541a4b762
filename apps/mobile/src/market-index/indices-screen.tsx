import { INDEX_REGIONS, type IndexQuote } from '@hecang/domain/fund/quote.schema';
import ChartCandlestick from 'lucide-react-native/icons/chart-candlestick';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAppNavigation } from '../core/navigation/use-app-navigation';
import { formatAmount } from '../format/figures';
import { Card, Divided, RowsCard } from '../ui/Card';
import { Return } from '../ui/Change';
import { EmptyState } from '../ui/EmptyState';
import { ListRow, ROW } from '../ui/ListRow';
import { QueryView } from '../ui/QueryView';
import { Screen } from '../ui/Screen';
import { SplitView, useReadingPane, type ReadingPane } from '../ui/SplitView';
import { Text } from '../ui/Text';
import { CodeAndTime } from './code-and-time';
import { IndexLink } from './index-link';
import { IndexScreen } from './index-screen';
import { useIndexQuotes } from './use-index-quotes';

interface RegionCardProps {
  title: string;
  indices: IndexQuote[];
  pane?: ReadingPane;
}

function RegionCard({ title, indices, pane }: RegionCardProps): ReactNode {
  if (indices.length === 0) return null;
  return (
    <Card title={title} className="pb-1">
      <Divided>
        {indices.map((index) => (
          <IndexLink
            key={index.code}
            index={index}
            onPress={pane && (() => pane.show(index.code))}
            className={`${ROW} -mx-2 rounded-xl px-2 ${index.code === pane?.shownId ? 'bg-primary-tint' : ''}`}
          >
            <View className="flex-1">
              <Text>{index.name}</Text>
              <CodeAndTime index={index} />
            </View>
            <View className="items-end">
              <Text strong>{formatAmount(index.level)}</Text>
              <Return value={index.change} size="caption" strong />
            </View>
          </IndexLink>
        ))}
      </Divided>
    </Card>
  );
}

export function IndicesScreen(): ReactNode {
  const { t } = useTranslation('marketIndex');
  const navigation = useAppNavigation();
  const query = useIndexQuotes();
  const pane = useReadingPane(query.data?.items[0]?.code);
  const code = pane?.shownId;
  return (
    <SplitView detail={code !== undefined && <IndexScreen key={code} code={code} />}>
      <Screen title={t('title')}>
        <RowsCard>
          <ListRow
            icon={Trophy}
            label={t('indexFunds')}
            onPress={() => navigation.navigate('Rankings', { type: 'index' })}
          />
        </RowsCard>
        {query.data?.items.length === 0 && (
          <EmptyState icon={ChartCandlestick} title={t('empty')} />
        )}
        <QueryView query={query}>
          {({ items }) =>
            INDEX_REGIONS.map((region) => (
              <RegionCard
                key={region}
                title={t(`region.${region}`)}
                indices={items.filter((index) => index.region === region)}
                pane={pane}
              />
            ))
          }
        </QueryView>
      </Screen>
    </SplitView>
  );
}
