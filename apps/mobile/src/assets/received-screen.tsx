import HandCoins from 'lucide-react-native/icons/hand-coins';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PagedList } from '../ui/PagedList';
import { Screen } from '../ui/Screen';
import { ReceivedRow } from './received-row';
import { useHolding, useReceived, type HoldingParams } from './use-holding';

export function ReceivedScreen(params: HoldingParams): ReactNode {
  const { t } = useTranslation('assets');
  const context = useHolding(params).data?.fundType;
  return (
    <Screen title={t('received.title', { context })} scroll={false}>
      <PagedList
        pages={useReceived(params)}
        keyOf={(received) => received.id}
        renderRow={(received) => <ReceivedRow {...received} />}
        empty={{ icon: HandCoins, title: t('received.empty') }}
      />
    </Screen>
  );
}
