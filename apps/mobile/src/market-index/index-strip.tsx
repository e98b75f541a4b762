import type { IndexQuote } from '@hecang/domain/fund/quote.schema';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { formatAmount } from '../format/figures';
import { Return } from '../ui/Change';
import { useShownAsOf } from '../ui/OfflineBanner';
import { Text } from '../ui/Text';
import { IndexLink } from './index-link';
import { useIndexQuotes } from './use-index-quotes';

/** 上证指数, 深证成指 and 创业板指, which every market report quotes. */
const HEADLINES = ['000001', '399001', '399006'];
const headlinesFirst = (a: IndexQuote, b: IndexQuote): number =>
  Number(HEADLINES.includes(b.code)) - Number(HEADLINES.includes(a.code));

export function IndexStrip(): ReactNode {
  const { data, dataUpdatedAt, isLoading } = useIndexQuotes();
  useShownAsOf(dataUpdatedAt);
  if (!isLoading && !data?.items.length) return null;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      className="min-h-[82px] grow-0 rounded-2xl bg-card"
      contentContainerClassName="px-1"
    >
      {[...(data?.items ?? [])].sort(headlinesFirst).map((index) => (
        <IndexLink key={index.code} index={index} className="min-w-[102px] p-3">
          <Text size="caption" tone="secondary">
            {index.name}
          </Text>
          <Text strong>{formatAmount(index.level)}</Text>
          <Return value={index.change} size="caption" strong />
        </IndexLink>
      ))}
    </ScrollView>
  );
}
