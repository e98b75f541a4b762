import { monthDay } from '@hecang/domain/calendar/date-text';
import { awaitsRebalance } from '@hecang/domain/portfolio/stake.rules';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../core/navigation/use-app-navigation';
import { Banner } from '../ui/Banner';
import { useOwnPortfolio } from './use-own-portfolios';

export function RebalanceBanner({ id }: { id: string }): ReactNode {
  const { t } = useTranslation('portfolio', { keyPrefix: 'rebalance' });
  const { navigate } = useAppNavigation();
  const own = useOwnPortfolio(id);
  if (!own || !awaitsRebalance(own)) return null;
  const action = { label: t('open'), onPress: () => navigate('Rebalance', { id }) };
  return (
    <Banner
      icon={ArrowLeftRight}
      text={t('due', { day: monthDay(own.publishedOn) })}
      action={action}
    />
  );
}
