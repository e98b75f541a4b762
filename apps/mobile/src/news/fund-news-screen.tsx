import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../ui/Screen';
import { FundNewsSwitch, type FundNewsCategory } from './fund-news-switch';
import { NewsList } from './news-list';
import { useNewsPages } from './use-news';

export function FundNewsScreen(params: { code: string; category?: FundNewsCategory }): ReactNode {
  const { t } = useTranslation('news');
  const [category, setCategory] = useState(params.category);
  const pages = useNewsPages({ fundCode: params.code, category });
  return (
    <Screen title={t('ofFund.title')} scroll={false}>
      <FundNewsSwitch value={category} onChange={setCategory} />
      <NewsList key={category} pages={pages} />
    </Screen>
  );
}
