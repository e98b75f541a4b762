import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import BellRing from 'lucide-react-native/icons/bell-ring';
import CreditCard from 'lucide-react-native/icons/credit-card';
import FileText from 'lucide-react-native/icons/file-text';
import Gauge from 'lucide-react-native/icons/gauge';
import Headset from 'lucide-react-native/icons/headset';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAssessment } from '../assessment/use-assessment';
import { useAppNavigation } from '../core/navigation/use-app-navigation';
import { useUserId } from '../core/session/session-store';
import { RowsCard } from '../ui/Card';
import { ListRow } from '../ui/ListRow';

export function AccountCard(): ReactNode {
  const { t } = useTranslation(['bankCard', 'assessment', 'security', 'core']);
  const { navigate } = useAppNavigation();
  const assessment = useAssessment();
  return (
    <RowsCard>
      {assessment && (
        <ListRow icon={CreditCard} label={t('bankCard:title')} onPress={() => navigate('Cards')} />
      )}
      {assessment && (
        <ListRow
          icon={Gauge}
          label={t('assessment:title')}
          value={t(`core:investorRisk.${assessment.level}`)}
          onPress={() => navigate('Assessment')}
        />
      )}
      <ListRow
        icon={ShieldCheck}
        label={t('security:title')}
        onPress={() => navigate('Security')}
      />
    </RowsCard>
  );
}

export function GeneralCard(): ReactNode {
  const { t } = useTranslation(['notification', 'alert', 'community', 'help', 'agreement']);
  const { navigate } = useAppNavigation();
  const signedIn = useUserId() !== undefined;
  return (
    <RowsCard>
      {signedIn && (
        <ListRow icon={AlarmClock} label={t('alert:title')} onPress={() => navigate('Alerts')} />
      )}
      {signedIn && (
        <ListRow
          icon={MessagesSquare}
          label={t('community:mine.title')}
          onPress={() => navigate('OwnPosts')}
        />
      )}
      {signedIn && (
        <ListRow
          icon={BellRing}
          label={t('settings.title')}
          onPress={() => navigate('NoticeSettings')}
        />
      )}
      <ListRow icon={Headset} label={t('help:title')} onPress={() => navigate('Help')} />
      <ListRow
        icon={FileText}
        label={t('agreement:title')}
        onPress={() => navigate('Agreements')}
      />
    </RowsCard>
  );
}
