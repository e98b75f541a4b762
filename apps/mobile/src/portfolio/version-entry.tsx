import type { PortfolioVersion } from '@hecang/domain/portfolio/portfolio.schema';
import Big from 'big.js';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatPercent } from '../format/figures';
import { Caption } from '../ui/Caption';
import { FundName } from '../ui/FundTitle';
import { Text } from '../ui/Text';

type Change = PortfolioVersion['changes'][number];

const weightText = (weight: string): string => formatPercent(weight).replace('.00', '');

function ChangeLine({ name, from, to }: Change): ReactNode {
  return (
    <View className="flex-row items-center justify-between gap-3 py-1">
      <FundName name={name} size="label" />
      <View className="flex-row items-center gap-1">
        <Caption>{`${weightText(from)} →`}</Caption>
        <Text
          size="label"
          tone={Big(to).gt(from) ? 'rise' : 'fall'}
          strong
          className="min-w-9 text-right"
        >
          {weightText(to)}
        </Text>
      </View>
    </View>
  );
}

/** One rebalance: when, why, and the weights that it changed. */
export function VersionEntry({ entry }: { entry: PortfolioVersion }): ReactNode {
  const { t } = useTranslation('portfolio');
  const changes = entry.changes.filter(({ from, to }) => !Big(from).eq(to));
  return (
    <View className="gap-1.5">
      <View className="flex-row items-center gap-2">
        <Text size="label" strong>
          {entry.publishedOn}
        </Text>
        <Caption>{t('version', { version: entry.version })}</Caption>
      </View>
      <Text size="label" tone="secondary">
        {entry.reason}
      </Text>
      {changes.length > 0 && (
        <View className="mt-0.5 rounded-xl bg-page px-3 py-2">
          {changes.map((change) => (
            <ChangeLine key={change.code} {...change} />
          ))}
        </View>
      )}
    </View>
  );
}
