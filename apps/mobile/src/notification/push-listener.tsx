import { useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { refresh } from '../core/api/query-client';
import type { PushGateway, PushNotification } from '../core/push-gateway.port';
import { useUserId } from '../core/session/session-store';
import { registerForPush } from './register-for-push';
import { openNotice } from './open-notice';

export function PushListener({ gateway }: { gateway: PushGateway }): ReactNode {
  const userId = useUserId();

  // As a query, registering waits for the network and is repeated when the app comes back.
  useQuery({
    queryKey: ['push-registration', userId],
    queryFn: () => registerForPush(gateway, userId).then(() => null),
    // The last person's token is dropped at once, also offline.
    networkMode: 'offlineFirst',
    gcTime: 0,
    retry: 3,
  });

  const receive = useEffectEvent(({ noticeId, link, opened }: PushNotification) => {
    if (opened) openNotice({ id: noticeId, link });
    else void refresh('/notifications');
  });
  useEffect(() => gateway.onNotification((notification) => receive(notification)), [gateway]);
  return null;
}
