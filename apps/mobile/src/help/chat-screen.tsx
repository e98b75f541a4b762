import { getListSupportMessagesQueryKey, listSupportMessages } from '@hecang/api-client/support';
import { useIsFocused } from '@react-navigation/native';
import { Suspense, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { lazyPart } from '../core/api/lazy-part';
import { usePages } from '../core/api/use-pages';
import { QueryView } from '../ui/QueryView';
import { Screen } from '../ui/Screen';
import { Skeleton } from '../ui/Skeleton';
import { AgentStatus, RequestAgentButton } from './agent-status';
import { Composer } from './composer';

const Transcript = lazyPart(() => import('./transcript'));

export function ChatScreen({ orderId }: { orderId?: string }): ReactNode {
  const { t } = useTranslation('help');
  // A reply that is not fetched arrives as a notice, which is right while another screen is on top.
  const messages = usePages(
    getListSupportMessagesQueryKey(),
    (cursor, signal) => listSupportMessages({ cursor }, undefined, signal),
    { enabled: useIsFocused() },
  );
  return (
    <Screen
      title={t('contact.chat')}
      scroll={false}
      headerAction={<RequestAgentButton />}
      footer={<Composer key={orderId} orderId={orderId} />}
    >
      <AgentStatus />
      <QueryView query={messages}>
        {({ pages }) => (
          <Suspense fallback={<Skeleton />}>
            <Transcript
              stored={pages.flatMap((page) => page.items)}
              loadEarlier={messages.hasNextPage ? messages.fetchNextPage : undefined}
            />
          </Suspense>
        )}
      </QueryView>
    </Screen>
  );
}
