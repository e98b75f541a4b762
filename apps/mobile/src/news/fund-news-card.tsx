import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../core/navigation/use-app-navigation';
import { Card } from '../ui/Card';
import { FundNewsSwitch, type FundNewsCategory } from './fund-news-switch';
import { LatestNews } from './latest-news';

export function FundNewsCard({ code }: { code: string }): ReactNode {
  const { t } = useTranslation('news');
  const navigation = useAppNavigation();
  const [category, setCategory] = useState<FundNewsCategory>();
  const onPress = (): void => navigation.push('FundNews', { code, ...(category && { category }) });
  return (
    <Card title={t('ofFund.title')} more={{ label: t('more'), onPress }} className="pb-1.5">
      <FundNewsSwitch on="card" value={category} onChange={setCategory} />
      <LatestNews filter={{ fundCode: code, category }} />
    </Card>
  );
}
