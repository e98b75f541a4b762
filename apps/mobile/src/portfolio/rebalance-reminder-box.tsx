import { useSetRebalanceReminder } from '@hecang/api-client/own-portfolio';
import type { BusinessDate } from '@hecang/domain/calendar/business-date';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { refresh } from '../core/api/query-client';
import { Checkbox } from '../ui/Checkbox';
import { toastFailure } from '../ui/Toast';
import { useOwnPortfolio } from './use-own-portfolios';

export function RebalanceReminderBox({ id, day }: { id: string; day: BusinessDate }): ReactNode {
  const { t } = useTranslation('alert');
  const isSet = useOwnPortfolio(id)?.remindOn === day;
  const { mutate } = useSetRebalanceReminder({
    mutation: {
      onSuccess: () => refresh('/portfolios/mine'),
      onError: toastFailure,
    },
  });
  const onChange = (on: boolean): void => mutate({ id, data: { remindOn: on ? day : null } });
  return (
    <Checkbox label={t('reminder.set')} tone="gold" strong value={isSet} onChange={onChange} />
  );
}
