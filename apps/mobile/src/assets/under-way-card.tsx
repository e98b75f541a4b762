import { monthDay } from '@hecang/domain/calendar/date-text';
import type { UnderWay } from '@hecang/domain/insight/assets.schema';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../core/navigation/use-app-navigation';
import { formatYuan } from '../format/figures';
import { useMask } from '../ui/Amount';
import { Caption } from '../ui/Caption';
import { RowsCard } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { TouchableRow } from '../ui/Touchable';

/** What is not an order. Each screen's list is named by its plural. */
const SCREENS: Partial<Record<UnderWay['kind'], 'CashMove' | 'Subscription'>> = {
  withdrawal: 'CashMove',
  subscription: 'Subscription',
};

function UnderWayRow({ kind, count, amount, arrivalDate, latestId: id }: UnderWay): ReactNode {
  const { t } = useTranslation('assets');
  const { navigate } = useAppNavigation();
  const words = t(`underWay.${kind}`, { count, amount: useMask()(formatYuan(amount)) });
  const when = arrivalDate ? monthDay(arrivalDate) : t('underWay.undated');

  function open(): void {
    const screen = SCREENS[kind] ?? 'Order';
    if (count === 1) navigate(screen, { id });
    else navigate(`${screen}s`);
  }

  return (
    <TouchableRow onPress={open} className="min-h-11 flex-row items-center gap-2 py-2">
      <Icon glyph={Clock} tone="primary" size={18} />
      <Text size="label" className="flex-1">
        {words}
      </Text>
      <Caption>{when}</Caption>
    </TouchableRow>
  );
}

export function UnderWayCard({ groups }: { groups: readonly UnderWay[] }): ReactNode {
  return (
    <RowsCard>
      {groups.map((group) => (
        <UnderWayRow key={group.kind + group.latestId} {...group} />
      ))}
    </RowsCard>
  );
}
