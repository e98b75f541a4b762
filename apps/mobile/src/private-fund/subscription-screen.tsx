import { useGetSubscription } from '@hecang/api-client/subscription';
import { SUBSCRIPTION_STATUS_NAMES } from '@hecang/domain/private-fund/subscription.rules';
import type {
  Subscription,
  SubscriptionStatus,
} from '@hecang/domain/private-fund/subscription.schema';
import Check from 'lucide-react-native/icons/check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import PhoneCall from 'lucide-react-native/icons/phone-call';
import TimerOff from 'lucide-react-native/icons/timer-off';
import Undo2 from 'lucide-react-native/icons/undo-2';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../core/navigation/use-app-navigation';
import { formatYuan } from '../format/figures';
import { useMask } from '../ui/Amount';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { RowsCard } from '../ui/Card';
import { Footnote } from '../ui/Footnote';
import { ListRow } from '../ui/ListRow';
import { Outcome, type OutcomeProps } from '../ui/Outcome';
import { QueryView } from '../ui/QueryView';
import { Screen } from '../ui/Screen';
import { SubscriptionTimeline } from './subscription-timeline';
import { WithdrawButton } from './withdraw-button';

const LOOKS: Record<SubscriptionStatus, Pick<OutcomeProps, 'icon' | 'tone'>> = {
  cooling: { icon: Hourglass },
  awaitingCall: { icon: PhoneCall },
  ordered: { icon: Check },
  withdrawn: { icon: Undo2 },
  declined: { icon: Undo2 },
  lapsed: { icon: TimerOff, tone: 'gold' },
  failed: { icon: X, tone: 'danger' },
};

function Details({ request }: { request: Subscription }): ReactNode {
  const { t } = useTranslation('privateFund', { keyPrefix: 'request' });
  const { navigate } = useAppNavigation();
  const { id, status, fundCode: code, reason } = request;
  return (
    <>
      <Outcome
        {...LOOKS[status]}
        title={SUBSCRIPTION_STATUS_NAMES[status]}
        figure={useMask()(formatYuan(request.amount))}
        hint={request.fundName}
      />
      {reason !== null && <Banner tone="danger" text={reason} />}
      <SubscriptionTimeline request={request} />
      <RowsCard>
        <ListRow
          label={t('product')}
          value={code}
          onPress={() => navigate('FundDetail', { code })}
        />
        <ListRow label={t('help')} onPress={() => navigate('Chat')} />
      </RowsCard>
      <Footnote text={t('number', { id })} />
    </>
  );
}

export function SubscriptionScreen({ id }: { id: string }): ReactNode {
  const { t } = useTranslation('privateFund', { keyPrefix: 'request' });
  const { navigate } = useAppNavigation();
  const query = useGetSubscription(id);

  function footerFor(request: Subscription): ReactNode {
    const { orderId, finishedAt } = request;
    if (!orderId) return !finishedAt && <WithdrawButton request={request} />;
    return <Button label={t('order')} onPress={() => navigate('Order', { id: orderId })} />;
  }

  return (
    <Screen title={t('title')} footer={query.data && footerFor(query.data)}>
      <QueryView query={query}>{(request) => <Details request={request} />}</QueryView>
    </Screen>
  );
}
