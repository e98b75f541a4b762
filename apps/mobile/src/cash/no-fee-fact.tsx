import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Fact } from '../ui/Fact';

export function NoFeeFact(): ReactNode {
  const { t } = useTranslation('cash');
  return <Fact label={t('fee')} value={t('free')} tone="gold" />;
}
