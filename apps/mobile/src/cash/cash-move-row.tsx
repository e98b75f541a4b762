import { dayText } from '@hecang/domain/calendar/date-text';
import type { CashMove } from '@hecang/domain/cash/cash.schema';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../core/navigation/use-app-navigation';
import { useToday } from '../core/time/business-time';
import { formatAmount } from '../format/figures';
import { formatMoment } from '../format/moments';
import { MoneyRow } from '../ui/MoneyRow';

export function CashMoveRow({ move }: { move: CashMove }): ReactNode {
  const { t } = useTranslation('cash');
  const navigation = useAppNavigation();
  const today = useToday();
  return (
    <MoneyRow
      label={t(`kind.${move.kind}`)}
      hint={formatMoment(move.createdAt, today)}
      amount={(move.kind === 'topUp' ? '+' : '-') + formatAmount(move.amount)}
      tone={move.status === 'failed' ? 'muted' : 'ink'}
      note={t(`moves.status.${move.status}`, { day: dayText(move.arrivalDate, today) })}
      onPress={() => navigation.navigate('CashMove', { id: move.id })}
    />
  );
}
