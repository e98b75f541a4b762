import type { PortfolioTerms } from '@hecang/domain/portfolio/portfolio.schema';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { Caption } from '../ui/Caption';
import { Tag } from '../ui/Tag';
import { Text } from '../ui/Text';

/** A portfolio's name over its institution and risk level. Children are further tags. */
export function PortfolioTitle({
  portfolio,
  children,
}: PropsWithChildren<{ portfolio: PortfolioTerms }>): ReactNode {
  return (
    <View className="gap-0.5">
      <Text strong>{portfolio.name}</Text>
      <View className="flex-row flex-wrap items-center gap-x-1.5 gap-y-0.5">
        <Caption>{portfolio.institution}</Caption>
        <Tag label={portfolio.riskLevel} />
        {children}
      </View>
    </View>
  );
}
