import { getListSubscriptionsQueryKey, listSubscriptions } from '@hecang/api-client/subscription';
import { SUBSCRIPTION_STATUS_NAMES } from '@hecang/domain/private-fund/subscription.rules';
import Gem from 'lucide-react-native/icons/gem';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePages } from '../core/api/use-pages';
import { useAppNavigation } from '../core/navigation/use-app-navigation';
import { useToday } from '../core/time/business-time';
import { formatAmount } from '../format/figures';
import { formatMoment } from '../format/moments';
import { MoneyRow } from '../ui/MoneyRow';
import { PagedList } from '../ui/PagedList';
import { Screen } from '../ui/Screen';

export function SubscriptionsScreen(): ReactNode {
  const { t } = useTranslation('privateFund', { keyPrefix: 'requests' });
  const navigation = useAppNavigation();
  const today = useToday();
  const pages = usePages(getListSubscriptionsQueryKey(), (cursor, signal) =>
    listSubscriptions({ cursor }, { signal }),
  );
  const action = { label: t('emptyAction'), onPress: () => navigation.popTo('Private') };
  return (
    <Screen title={t('title')} scroll={false}>
      <PagedList
        pages={pages}
        keyOf={(request) => request.id}
        renderRow={({ id, fundName, amount, status, createdAt }) => (
          <MoneyRow
            label={fundName}
            hint={formatMoment(createdAt, today)}
            amount={formatAmount(amount)}
            note={SUBSCRIPTION_STATUS_NAMES[status]}
            onPress={() => navigation.navigate('Subscription', { id })}
          />
        )}
        empty={{ icon: Gem, title: t('empty'), action }}
      />
    </Screen>
  );
}
