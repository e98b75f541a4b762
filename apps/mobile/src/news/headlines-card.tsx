import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../core/navigation/use-app-navigation';
import { Card } from '../ui/Card';
import { LatestNews } from './latest-news';

const HEADLINES = { category: 'headline' } as const;

export function HeadlinesCard(): ReactNode {
  const { t } = useTranslation('news');
  const navigation = useAppNavigation();
  const onPress = (): void =>
    navigation.navigate('Tabs', { screen: 'Discover', params: HEADLINES });
  return (
    <Card title={t('headlines')} more={{ label: t('more'), onPress }} className="pb-1.5">
      <LatestNews filter={HEADLINES} />
    </Card>
  );
}
