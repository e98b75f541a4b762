import { useListAlerts } from '@hecang/api-client/alert';
import type { FundTerms } from '@hecang/domain/fund/fund-terms.schema';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../core/navigation/use-app-navigation';
import { useUserId } from '../core/session/session-store';
import { ListRow } from '../ui/ListRow';

export function FundAlertsRow({ code }: Pick<FundTerms, 'code'>): ReactNode {
  const { t } = useTranslation('alert');
  const { navigate } = useAppNavigation();
  const { data } = useListAlerts({ query: { enabled: useUserId() !== undefined } });
  const count = data?.items.find((fund) => fund.code === code)?.alerts.length;
  return (
    <ListRow
      label={t('entry')}
      value={count ? t('count', { count }) : undefined}
      onPress={() => navigate('FundAlerts', { code })}
    />
  );
}
