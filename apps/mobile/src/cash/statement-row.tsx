import { monthDay } from '@hecang/domain/calendar/date-text';
import type { StatementLine } from '@hecang/domain/cash/cash-statement.schema';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../core/navigation/use-app-navigation';
import { useToday } from '../core/time/business-time';
import { formatAmount, formatProfit } from '../format/figures';
import { formatMoment } from '../format/moments';
import { useMask } from '../ui/Amount';
import { MoneyRow } from '../ui/MoneyRow';

/** The screen that a line's reference opens. */
const SCREENS: Partial<
  Record<StatementLine['kind'], 'CashMove' | 'Order' | 'Deposit' | 'Subscription'>
> = {
  topUp: 'CashMove',
  instantWithdrawal: 'CashMove',
  normalWithdrawal: 'CashMove',
  orderFrozen: 'Order',
  orderReleased: 'Order',
  redeemToCash: 'Order',
  depositOpened: 'Deposit',
  depositMatured: 'Deposit',
  depositInterest: 'Deposit',
  subscriptionFrozen: 'Subscription',
  subscriptionReleased: 'Subscription',
};

export function StatementRow({ line }: { line: StatementLine }): ReactNode {
  const { t } = useTranslation('cash');
  const navigation = useAppNavigation();
  const mask = useMask();
  const moment = formatMoment(line.postedAt, useToday());
  const screen = SCREENS[line.kind];
  return (
    <MoneyRow
      label={t(`kind.${line.kind}`, { day: line.valueDate && monthDay(line.valueDate) })}
      hint={line.memo ? `${line.memo}\n${moment}` : moment}
      amount={formatProfit(line.amount)}
      tone={line.kind === 'cashIncome' || line.kind === 'depositInterest' ? 'rise' : 'ink'}
      note={t('statement.balanceAfter', { amount: mask(formatAmount(line.balanceAfter)) })}
      onPress={screen && (() => navigation.navigate(screen, { id: line.reference }))}
    />
  );
}
