import { ASSET_PARTS, type Assets } from '@hecang/domain/insight/assets.schema';
import Big from 'big.js';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../core/navigation/use-app-navigation';
import { useWide } from '../theme/use-wide';
import { Card } from '../ui/Card';
import { AllocationBar } from '../ui/chart/AllocationBar';
import { Columns } from '../ui/Columns';
import { HeroSkeleton } from '../ui/HeroCard';
import { QueryView } from '../ui/QueryView';
import { Screen } from '../ui/Screen';
import { Skeleton } from '../ui/Skeleton';
import { TextButton } from '../ui/TextButton';
import { AssetsHero } from './assets-hero';
import { AssetsShortcuts } from './assets-shortcuts';
import { HoldingList } from './holding-list';
import { SavingsCard } from './savings-card';
import { UnderWayCard } from './under-way-card';
import { useAssets } from './use-assets';

const TONES = {
  funds: 'primary',
  cash: 'chart-blue',
  deposits: 'chart-gold',
  transit: 'chart-grey',
} as const;

const SKELETON = (
  <Columns>
    <HeroSkeleton />
    <Skeleton />
  </Columns>
);

function PartsCard({ parts }: Pick<Assets, 'parts'>): ReactNode {
  const { t } = useTranslation('assets');
  const slices = ASSET_PARTS.map((part) => ({
    label: t(`part.${part}`),
    tone: TONES[part],
    amount: parts[part],
  }));
  return (
    <Card>
      <AllocationBar slices={slices} />
    </Card>
  );
}

export function AssetsScreen(): ReactNode {
  const { t } = useTranslation('assets');
  const { navigate } = useAppNavigation();
  const wide = useWide();
  const toOrders = <TextButton label={t('orders')} onPress={() => navigate('Orders')} />;
  return (
    <Screen broad title={t('title')} headerAction={toOrders}>
      <QueryView query={useAssets()} skeleton={SKELETON}>
        {(assets) => (
          <Columns>
            <>
              <AssetsHero assets={assets} />
              {Big(assets.total).gt(0) && <PartsCard parts={assets.parts} />}
              {assets.underWay.length > 0 && <UnderWayCard groups={assets.underWay} />}
              {wide && <AssetsShortcuts />}
            </>
            <>
              <HoldingList {...assets} />
              <SavingsCard parts={assets.parts} />
              {!wide && <AssetsShortcuts />}
            </>
          </Columns>
        )}
      </QueryView>
    </Screen>
  );
}
