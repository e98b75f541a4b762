import type { PushNotification } from '@hecang/mobile/src/core/push-gateway.port';
import { Text } from '@hecang/mobile/src/ui/Text';
import { Touchable } from '@hecang/mobile/src/ui/Touchable';
import { useEffect, useState, type ReactNode } from 'react';
import type { PollingPush } from './polling-push';

const SHOWN_MS = 10_000;

/** It takes a strip of its own under the app, so it covers no control. */
export function IncomingPush({ push }: { push: PollingPush }): ReactNode {
  const [latest, setLatest] = useState<PushNotification>();

  useEffect(() => push.onNotification(setLatest), [push]);

  useEffect(() => {
    const timer = setTimeout(() => setLatest(undefined), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [latest]);

  if (!latest || latest.opened) return null;
  return (
    <Touchable
      label={`推送 ${latest.title}`}
      onPress={() => push.fire({ ...latest, opened: true })}
      className="bg-ink px-4 pb-4 pt-2"
    >
      <Text size="label" tone="on-primary" strong>{`推送 · ${latest.title}`}</Text>
      <Text size="caption" tone="on-primary" numberOfLines={1}>
        {latest.body}
      </Text>
    </Touchable>
  );
}
