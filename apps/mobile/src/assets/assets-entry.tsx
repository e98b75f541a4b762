import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../core/navigation/use-app-navigation';
import { Button } from '../ui/Button';
import { HeroSkeleton } from '../ui/HeroCard';
import { QueryPart } from '../ui/QueryPart';
import { AssetsHero } from './assets-hero';
import { useAssets } from './use-assets';

export function AssetsEntry(): ReactNode {
  const { t } = useTranslation('assets');
  const { navigate } = useAppNavigation();
  return (
    <QueryPart query={useAssets()} skeleton={<HeroSkeleton />}>
      {(assets) => (
        <AssetsHero assets={assets}>
          <Button label={t('open')} variant="hero" compact onPress={() => navigate('Assets')} />
        </AssetsHero>
      )}
    </QueryPart>
  );
}
