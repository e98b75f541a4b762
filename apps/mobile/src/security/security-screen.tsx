import { useGetSecurityState } from '@hecang/api-client/security';
import { maskMobile } from '@hecang/domain/auth/auth.schema';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../core/navigation/use-app-navigation';
import { hasAccount, useUser } from '../core/session/use-user';
import { useToday } from '../core/time/business-time';
import { formatMoment } from '../format/moments';
import { useBiometrics } from '../trade-proof/biometrics';
import { Banner } from '../ui/Banner';
import { RowsCard } from '../ui/Card';
import { Footnote } from '../ui/Footnote';
import { ListRow } from '../ui/ListRow';
import { Screen } from '../ui/Screen';
import { BiometricsRow } from './biometrics-row';

function Restrictions(): ReactNode {
  const { t } = useTranslation('security');
  const today = useToday();
  const { tradingLockedUntil: locked, withdrawalsHeldUntil: held } =
    useGetSecurityState().data ?? {};
  return (
    <>
      {locked && <Banner tone="danger" text={t('locked', { time: formatMoment(locked, today) })} />}
      {held && <Banner text={t('held', { time: formatMoment(held, today) })} />}
    </>
  );
}

export function SecurityScreen(): ReactNode {
  const { t } = useTranslation('security');
  const { navigate } = useAppNavigation();
  const user = useUser();
  const biometrics = useBiometrics();
  const investor = hasAccount(user) ? user : null;
  return (
    <Screen title={t('title')}>
      <Restrictions />
      {investor && (
        <RowsCard>
          <ListRow label={t('change.title')} onPress={() => navigate('ChangePassword')} />
          <ListRow
            label={t('reset.title')}
            hint={t('reset.rowHint')}
            onPress={() => navigate('ResetPassword')}
          />
          {biometrics !== 'absent' && <BiometricsRow on={biometrics === 'on'} />}
        </RowsCard>
      )}
      <RowsCard>
        {investor && (
          <ListRow
            label={t('mobile.row')}
            value={maskMobile(investor.mobile)}
            onPress={() => navigate('ChangeMobile')}
          />
        )}
        <ListRow label={t('devices.title')} onPress={() => navigate('Devices')} />
      </RowsCard>
      <RowsCard>
        <ListRow label={t('closing.title')} onPress={() => navigate('CloseAccount')} />
      </RowsCard>
      <Footnote icon={ShieldCheck} text={t('warning')} />
    </Screen>
  );
}
