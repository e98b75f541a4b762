import { useListSaleReminders } from '@hecang/api-client/sale-reminder';
import { reminderLink } from '@hecang/domain/alert/alert.rules';
import type { SaleReminder } from '@hecang/domain/alert/alert.schema';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Checkbox } from '../ui/Checkbox';
import { useReminderChanges } from './use-reminder-changes';

/** Ticked while the stored reminder is for this very day and form. */
export function RemindMeBox({ wanted }: { wanted: SaleReminder }): ReactNode {
  const { t } = useTranslation('alert');
  const { set, cancel, busy } = useReminderChanges(wanted.fundCode);
  const isSet = (useListSaleReminders().data?.items ?? []).some(
    (stored) =>
      stored.tradeDate === wanted.tradeDate && reminderLink(stored) === reminderLink(wanted),
  );
  function toggle(): void {
    if (busy) return;
    if (isSet) cancel();
    else set(wanted);
  }
  return <Checkbox label={t('reminder.set')} tone="gold" strong value={isSet} onChange={toggle} />;
}
