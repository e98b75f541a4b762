import { reminderLink } from '@hecang/domain/alert/alert.rules';
import type { SaleReminder } from '@hecang/domain/alert/alert.schema';
import { dayText } from '@hecang/domain/calendar/date-text';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { openLink } from '../core/navigation/open-link';
import { formatAmount } from '../format/figures';
import { useMask } from '../ui/Amount';
import { IconButton } from '../ui/IconButton';
import { ROW, RowLabel } from '../ui/ListRow';
import { TouchableRow } from '../ui/Touchable';
import { useReminderChanges } from './use-reminder-changes';

export function ReminderRow({ reminder }: { reminder: SaleReminder }): ReactNode {
  const { t } = useTranslation('alert', { keyPrefix: 'reminder' });
  const { fundCode, fundName, destination, tradeDate } = reminder;
  const { cancel, busy } = useReminderChanges(fundCode);
  const units = useMask()(formatAmount(reminder.units));
  const hint = t(destination === 'fund' ? 'convert' : 'redeem', { day: dayText(tradeDate), units });
  return (
    <View className="flex-row items-center">
      <TouchableRow onPress={() => openLink(reminderLink(reminder))} className={`${ROW} flex-1`}>
        <RowLabel label={fundName} hint={hint} />
      </TouchableRow>
      <IconButton
        icon={Trash}
        label={t('cancel')}
        tone="muted"
        size={18}
        disabled={busy}
        onPress={cancel}
        className="-mr-3"
      />
    </View>
  );
}
