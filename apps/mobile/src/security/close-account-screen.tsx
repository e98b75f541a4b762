import { closeAccount, useCheckClosing, useCloseAccount } from '@hecang/api-client/closing';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { openTab } from '../core/navigation/use-app-navigation';
import { setSession } from '../core/session/session-store';
import { hasAccount, useUser } from '../core/session/use-user';
import { TradeFooter } from '../trade-proof/trade-footer';
import { useTrade } from '../trade-proof/use-trade';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { QueryPart } from '../ui/QueryPart';
import { Screen } from '../ui/Screen';
import { Text } from '../ui/Text';
import { toast } from '../ui/Toast';
import { ClosingChecklist } from './closing-checklist';

function CloseByPassword({ blocked, onDone }: { blocked: boolean; onDone: () => void }): ReactNode {
  const { t } = useTranslation('security', { keyPrefix: 'closing' });
  const trade = useTrade();
  const start = (): void =>
    trade.start({ summary: t('summary'), passwordOnly: true, send: closeAccount, onDone });
  return (
    <TradeFooter
      trade={trade}
      label={t('title')}
      variant="danger"
      blockedBy={blocked ? t('blocked') : null}
      onPress={start}
    />
  );
}

/** For somebody who never opened an account, and so has no trade password. */
function CloseByConfirming({ onDone }: { onDone: () => void }): ReactNode {
  const { t } = useTranslation('security', { keyPrefix: 'closing' });
  const [asking, setAsking] = useState(false);
  const { mutate, isPending, error } = useCloseAccount({ mutation: { onSuccess: onDone } });
  return (
    <>
      <Button label={t('title')} variant="danger" onPress={() => setAsking(true)} />
      {asking && (
        <ConfirmSheet
          title={t('ask')}
          text={t('askHint')}
          confirm={{
            label: t('confirm'),
            variant: 'danger',
            busy: isPending,
            onPress: () => mutate({ data: {} }),
          }}
          error={error}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}

export function CloseAccountScreen(): ReactNode {
  const { t } = useTranslation('security', { keyPrefix: 'closing' });
  const opened = hasAccount(useUser());
  const check = useCheckClosing({ query: { enabled: opened, staleTime: 0 } });

  function leave(): void {
    openTab('Home');
    setSession(null);
    toast(t('done'));
  }

  const footer = opened ? (
    <CloseByPassword blocked={Boolean(check.data?.obstacles.length)} onDone={leave} />
  ) : (
    <CloseByConfirming onDone={leave} />
  );
  return (
    <Screen title={t('title')} footer={footer}>
      {opened && <QueryPart query={check}>{(found) => <ClosingChecklist {...found} />}</QueryPart>}
      <Card title={t('after')} className="gap-1.5">
        {t('consequences', { returnObjects: true }).map((line) => (
          <Text key={line} size="label" tone="secondary">
            {line}
          </Text>
        ))}
      </Card>
    </Screen>
  );
}
