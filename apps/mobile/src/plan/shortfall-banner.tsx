import { useGetCash } from '@hecang/api-client/cash';
import { toMoney } from '@hecang/domain/number/decimal';
import { FAILURES_TO_PAUSE } from '@hecang/domain/plan/pause.rules';
import type { Plan } from '@hecang/domain/plan/plan.schema';
import Big from 'big.js';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../core/navigation/use-app-navigation';
import { formatYuan } from '../format/figures';
import { useMask } from '../ui/Amount';
import { Banner } from '../ui/Banner';

export function ShortfallBanner({ plan: { source, amount, failures } }: { plan: Plan }): ReactNode {
  const { t } = useTranslation('plan', { keyPrefix: 'detail' });
  const { navigate } = useAppNavigation();
  const mask = useMask();
  const balance = useGetCash().data?.balance ?? amount;
  const record = failures > 0 ? t('failures', { failures, limit: FAILURES_TO_PAUSE }) : '';
  if (source === 'bank' || Big(amount).lte(balance))
    return record ? <Banner text={record} /> : null;

  const lacking = toMoney(Big(amount).minus(balance));
  const action = { label: t('topUp'), onPress: () => navigate('TopUp', { amount: lacking }) };
  return (
    <Banner text={t('short', { amount: mask(formatYuan(lacking)) }) + record} action={action} />
  );
}
