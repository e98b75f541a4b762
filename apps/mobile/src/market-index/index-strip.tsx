import type { IndexQuote } from '@hecang/domain/fund/quote.schema';
import { memo, useDeferredValue, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { formatAmount } from '../format/figures';
import { useNarrow } from '../theme/use-narrow';
import { Return } from '../ui/Change';
import { useShownAsOf } from '../ui/OfflineBanner';
import { Text } from '../ui/Text';
import { IndexLink } from './index-link';
import { useIndexQuotes } from './use-index-quotes';

/** 上证指数, 深证成指 and 创业板指, which every market report quotes. */
const HEADLINES = ['000001', '399001', '399006'];
const headlinesFirst = (a: IndexQuote, b: IndexQuote): number =>
  Number(HEADLINES.includes(b.code)) - Number(HEADLINES.includes(a.code));

/** Those beyond a phone's edge render just after the screen. */
const IN_VIEW = 4;

function StripSkeleton(): ReactNode {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('loading')}
      className="h-[82px] flex-row items-center gap-8 rounded-2xl bg-card px-4"
    >
      {HEADLINES.map((code) => (
        <View key={code} className="flex-1 gap-1.5">
          <View className="h-3 w-2/3 rounded bg-rule opacity-50" />
          <View className="h-4 rounded bg-rule" />
          <View className="h-3 w-1/2 rounded bg-rule opacity-50" />
        </View>
      ))}
    </View>
  );
}

const IndexCell = memo(function IndexCell({ index }: { index: IndexQuote }): ReactNode {
  const narrow = useNarrow();
  return (
    <IndexLink index={index} className={narrow ? 'min-w-[92px] py-3 pl-3' : 'min-w-[102px] p-3'}>
      <Text size="caption" tone="secondary">
        {index.name}
      </Text>
      <Text strong>{formatAmount(index.level)}</Text>
      <Return value={index.change} size="caption" strong />
    </IndexLink>
  );
});

export function IndexStrip(): ReactNode {
  const { data, dataUpdatedAt, isLoading } = useIndexQuotes();
  const count = useDeferredValue(Infinity, IN_VIEW);
  useShownAsOf(dataUpdatedAt);
  if (isLoading) return <StripSkeleton />;
  if (!data?.items.length) return null;
  const indices = [...data.items].sort(headlinesFirst).slice(0, count);
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      className="min-h-[82px] grow-0 rounded-2xl bg-card"
      contentContainerClassName="px-1"
    >
      {indices.map((index) => (
        <IndexCell key={index.code} index={index} />
      ))}
    </ScrollView>
  );
}
