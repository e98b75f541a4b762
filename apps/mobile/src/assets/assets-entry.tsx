import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../core/navigation/use-app-navigation';
import { Button } from '../ui/Button';
import { QueryView } from '../ui/QueryView';
import { Skeleton } from '../ui/Skeleton';
import { AssetsHero } from './assets-hero';
import { useAssets } from './use-assets';

export function AssetsEntry(): ReactNode {
  const { t } = useTranslation('assets');
  const { navigate } = useAppNavigation();
  return (
    <QueryView query={useAssets()} skeleton={<Skeleton rows={2} />}>
      {(assets) => (
        <AssetsHero assets={assets}>
          <Button label={t('open')} variant="hero" compact onPress={() => navigate('Assets')} />
        </AssetsHero>
      )}
    </QueryView>
  );
}
