import { useGetCashMove } from '@hecang/api-client/cash-move';
import type { CashMove } from '@hecang/domain/cash/cash.schema';
import { cardLabel } from '@hecang/domain/payment/bank-card.schema';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../core/navigation/use-app-navigation';
import { formatYuan } from '../format/figures';
import { useMask } from '../ui/Amount';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Fact } from '../ui/Fact';
import { Outcome } from '../ui/Outcome';
import { QueryView } from '../ui/QueryView';
import { Screen } from '../ui/Screen';
import { CashMoveTimeline } from './cash-move-timeline';
import { NoFeeFact } from './no-fee-fact';

const LOOKS = {
  scheduled: { icon: Check, tone: 'primary' },
  pending: { icon: Clock, tone: 'gold' },
  succeeded: { icon: Check, tone: 'primary' },
  failed: { icon: X, tone: 'danger' },
} as const;

function MoveDetails({ move }: { move: CashMove }): ReactNode {
  const { t } = useTranslation('cash');
  const { status, reason } = move;
  const action = move.kind === 'topUp' ? 'topUp' : 'withdraw';
  return (
    <>
      <Outcome
        {...LOOKS[status]}
        title={t(`move.${status}`, { action: t(`${action}.title`) })}
        figure={useMask()(formatYuan(move.amount))}
      />
      {(status === 'pending' || status === 'failed') && (
        <Banner tone={LOOKS[status].tone} text={t(`move.${action}.${status}`, { reason })} />
      )}
      <CashMoveTimeline move={move} />
      <Card>
        <Fact label={t('move.kind')} value={t(`kind.${move.kind}`)} />
        <Fact label={t(`${action}.card`)} value={cardLabel(move)} />
        <NoFeeFact />
        <Fact label={t('move.number')} value={move.id.padStart(10, '0')} />
      </Card>
    </>
  );
}

export function CashMoveScreen({ id }: { id: string }): ReactNode {
  const { t } = useTranslation(['cash', 'core']);
  const done = <Button label={t('core:done')} onPress={useAppNavigation().goBack} />;
  const query = useGetCashMove(id);
  return (
    <Screen title={t('move.title')} footer={done}>
      <QueryView query={query}>{(move) => <MoveDetails move={move} />}</QueryView>
    </Screen>
  );
}
