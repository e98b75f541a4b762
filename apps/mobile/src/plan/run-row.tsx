import type { PlanRun } from '@hecang/domain/plan/plan.schema';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAppNavigation } from '../core/navigation/use-app-navigation';
import { formatAmount, formatYuan } from '../format/figures';
import { useMask } from '../ui/Amount';
import { Caption } from '../ui/Caption';
import { ROW, RowLabel } from '../ui/ListRow';
import { Text, type Tone } from '../ui/Text';
import { TouchableRow } from '../ui/Touchable';

const STATUS_TONES: Partial<Record<PlanRun['status'], Tone>> = {
  submitted: 'primary',
  failed: 'danger',
};
const UNPAID: PlanRun['status'][] = ['failed', 'cancelled', 'skipped'];

export function RunRow({ run }: { run: PlanRun }): ReactNode {
  const { t } = useTranslation('plan', { keyPrefix: 'runs' });
  const { push } = useAppNavigation();
  const mask = useMask();
  const { date, orderId, nav } = run;
  const [amount, status] = [mask(formatYuan(run.amount)), t(`status.${run.status}`)];
  const isPaid = !UNPAID.includes(run.status);
  const hint = nav ? t('bought', { nav, units: mask(formatAmount(run.units)) }) : run.reason;
  const cells = (
    <>
      <RowLabel label={date} hint={hint ?? undefined} />
      <View className="items-end">
        <Text strong={isPaid} tone={isPaid ? 'ink' : 'muted'}>
          {amount}
        </Text>
        <Caption tone={STATUS_TONES[run.status] ?? 'muted'}>{status}</Caption>
      </View>
    </>
  );
  if (orderId === null) return <View className={ROW}>{cells}</View>;
  return (
    <TouchableRow onPress={() => push('Order', { id: orderId })} className={ROW}>
      {cells}
    </TouchableRow>
  );
}
