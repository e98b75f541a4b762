import type { Portfolio } from '@hecang/domain/portfolio/portfolio.schema';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAppNavigation } from '../core/navigation/use-app-navigation';
import { Caption } from '../ui/Caption';
import { Return } from '../ui/Change';
import { ROW } from '../ui/ListRow';
import { TouchableRow } from '../ui/Touchable';
import { PortfolioTitle } from './portfolio-title';

interface PortfolioRowProps extends PropsWithChildren {
  portfolio: Portfolio;
  /** Leaves out the description, for one that the investor knows. */
  brief?: boolean;
}

export function PortfolioRow({ portfolio, brief, children }: PortfolioRowProps): ReactNode {
  const { t } = useTranslation('portfolio');
  const { navigate } = useAppNavigation();
  const { id, yearReturn, totalReturn } = portfolio;
  const period = t(yearReturn === null ? 'figure.total' : 'figure.year');
  const gain = yearReturn ?? totalReturn;
  return (
    <TouchableRow onPress={() => navigate('Portfolio', { id })}>
      <View className={ROW}>
        <View className="flex-1">
          <PortfolioTitle portfolio={portfolio}>{children}</PortfolioTitle>
        </View>
        <View className="items-end">
          <Return value={gain} size="heading" strong />
          <Caption>{period}</Caption>
        </View>
      </View>
      {!brief && (
        <Caption tone="secondary" numberOfLines={2} className="-mt-1.5 mb-3">
          {portfolio.description}
        </Caption>
      )}
    </TouchableRow>
  );
}
