import { problemOf } from '@hecang/api-client/problem';
import type { HoldingDetail } from '@hecang/domain/holding/holding.schema';
import Info from 'lucide-react-native/icons/info';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../core/navigation/use-app-navigation';
import { Banner } from '../ui/Banner';
import { EmptyState } from '../ui/EmptyState';
import { QueryView } from '../ui/QueryView';
import { Screen } from '../ui/Screen';
import { HoldingActions } from './holding-actions';
import { HoldingFactsCard } from './holding-facts-card';
import { HoldingHero } from './holding-hero';
import { HoldingLinksCard } from './holding-links-card';
import { isHeld } from './is-held';
import { LotsCard } from './lots-card';
import { ReceivedCard, TradesCard } from './recent-cards';
import { useHolding, type HoldingParams } from './use-holding';

function HoldingCards({ holding }: { holding: HoldingDetail }): ReactNode {
  const { t } = useTranslation('assets');
  return (
    <>
      <HoldingHero holding={holding} />
      {!isHeld(holding) && <Banner tone="primary" icon={Info} text={t('holding.soldOut')} />}
      <HoldingFactsCard holding={holding} />
      <HoldingLinksCard holding={holding} />
      {isHeld(holding) && <LotsCard holding={holding} />}
      <TradesCard holding={holding} />
      <ReceivedCard holding={holding} />
    </>
  );
}

export function HoldingScreen(params: HoldingParams): ReactNode {
  const { t } = useTranslation('assets');
  const { navigate } = useAppNavigation();
  const query = useHolding(params);
  const toFund = (): void => navigate('FundDetail', { code: params.code });
  return (
    <Screen
      title={t('holding.title')}
      footer={query.data && <HoldingActions holding={query.data} />}
    >
      {problemOf(query.error)?.status === 404 ? (
        <EmptyState
          icon={Wallet}
          title={t('holding.none')}
          hint={t('holding.noneHint')}
          action={{ label: t('holding.noneAction'), onPress: toFund }}
        />
      ) : (
        <QueryView query={query}>{(holding) => <HoldingCards holding={holding} />}</QueryView>
      )}
    </Screen>
  );
}
