import { useCancelSaleReminder, useSetSaleReminder } from '@hecang/api-client/sale-reminder';
import type { ReminderRequest } from '@hecang/domain/alert/alert.schema';
import { monthDay } from '@hecang/domain/calendar/date-text';
import { useTranslation } from 'react-i18next';
import { refresh } from '../core/api/query-client';
import { toast, toastFailure } from '../ui/Toast';

interface ReminderChanges {
  set: (request: ReminderRequest) => void;
  cancel: () => void;
  busy: boolean;
}

function announce(text: string): Promise<void> {
  toast(text);
  return refresh('/sale-reminders');
}

export function useReminderChanges(code: string): ReminderChanges {
  const { t } = useTranslation('alert', { keyPrefix: 'reminder' });
  const set = useSetSaleReminder({
    mutation: {
      onSuccess: (_reply, { data }) => announce(t('saved', { day: monthDay(data.tradeDate) })),
      onError: toastFailure,
    },
  });
  const cancel = useCancelSaleReminder({
    mutation: { onSuccess: () => announce(t('cancelled')), onError: toastFailure },
  });
  return {
    set: (data) => set.mutate({ code, data }),
    cancel: () => cancel.mutate({ code }),
    busy: set.isPending || cancel.isPending,
  };
}
