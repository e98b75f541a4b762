import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../core/navigation/use-app-navigation';
import { ChipGroup } from '../ui/Chip';
import { Screen } from '../ui/Screen';
import { TextButton } from '../ui/TextButton';
import { IntroCard } from './intro-card';
import { ManagerList } from './manager-list';
import { ProductList } from './product-list';
import { QualifiedOnly } from './qualified-only';

const VIEWS = ['products', 'managers'] as const;

export function PrivateScreen(): ReactNode {
  const { t } = useTranslation('privateFund');
  const { navigate } = useAppNavigation();
  const [view, setView] = useState<(typeof VIEWS)[number]>('products');
  const options = VIEWS.map((value) => ({ value, label: t(`shelf.${value}`) }));
  const header = (
    <>
      <IntroCard qualified />
      <ChipGroup label={t('shelf.view')} options={options} value={view} onChange={setView} />
    </>
  );
  const requests = (
    <TextButton label={t('requests.title')} onPress={() => navigate('Subscriptions')} />
  );
  return (
    <QualifiedOnly>
      <Screen title={t('title')} headerAction={requests} scroll={false}>
        {view === 'products' ? <ProductList header={header} /> : <ManagerList header={header} />}
      </Screen>
    </QualifiedOnly>
  );
}
