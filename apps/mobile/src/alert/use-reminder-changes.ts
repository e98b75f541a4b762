import { useCancelSaleReminder, useSetSaleReminder } from '@hecang/api-client/sale-reminder';
import type { ReminderRequest } from '@hecang/domain/alert/alert.schema';
import { monthDay } from '@hecang/domain/calendar/date-text';
import { useTranslation } from 'react-i18next';
import { refresh } from '../core/api/query-client';
import { reasonOf } from '../core/api/reason-of';
import { toast } from '../ui/Toast';

interface ReminderChanges {
  set: (request: ReminderRequest) => void;
  cancel: () => void;
  busy: boolean;
}

const onError = (error: unknown): void => toast(reasonOf(error));

function announce(text: string): Promise<void> {
  toast(text);
  return refresh('/sale-reminders');
}

export function useReminderChanges(code: string): ReminderChanges {
  const { t } = useTranslation('alert', { keyPrefix: 'reminder' });
  const set = useSetSaleReminder({
    mutation: {
      onSuccess: (_reply, { data }) => announce(t('saved', { day: monthDay(data.tradeDate) })),
      onError,
    },
  });
  const cancel = useCancelSaleReminder({
    mutation: { onSuccess: () => announce(t('cancelled')), onError },
  });
  return {
    set: (data) => set.mutate({ code, data }),
    cancel: () => cancel.mutate({ code }),
    busy: set.isPending || cancel.isPending,
  };
}
