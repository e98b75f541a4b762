import type { Assets } from '@hecang/domain/insight/assets.schema';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatAmount } from '../format/figures';
import { HeroCard, HeroTotal } from '../ui/HeroCard';
import { ProfitStats } from './profit-stats';

export function AssetsHero({ assets, children }: PropsWithChildren<{ assets: Assets }>): ReactNode {
  const { t } = useTranslation('assets');
  return (
    <HeroCard>
      <HeroTotal label={t('total')} value={formatAmount(assets.total)}>
        {children}
      </HeroTotal>
      <ProfitStats {...assets} />
    </HeroCard>
  );
}
