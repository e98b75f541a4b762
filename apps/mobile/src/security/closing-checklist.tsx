import {
  CLOSING_OBSTACLES,
  type ClosingCheck,
  type ClosingObstacle,
} from '@hecang/domain/account/profile.schema';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { openLink } from '../core/navigation/open-link';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { TextButton } from '../ui/TextButton';

const LINKS: Record<ClosingObstacle, string> = {
  cash: '/cash',
  income: '/cash',
  holdings: '/holdings',
  deposits: '/deposits',
  trades: '/holdings',
};

function Condition({ subject, met }: { subject: ClosingObstacle; met: boolean }): ReactNode {
  const { t } = useTranslation('security', { keyPrefix: 'closing' });
  return (
    <View className="min-h-11 flex-row items-center gap-2">
      <Icon glyph={met ? CircleCheck : CircleAlert} tone={met ? 'primary' : 'danger'} />
      <Text className="flex-1">{t(`conditions.${subject}`)}</Text>
      {met ? (
        <Text size="label" tone="muted">
          {t('met')}
        </Text>
      ) : (
        <TextButton
          label={t('resolve')}
          chevron
          className="-mr-1"
          onPress={() => openLink(LINKS[subject])}
        />
      )}
    </View>
  );
}

export function ClosingChecklist({ obstacles }: ClosingCheck): ReactNode {
  const { t } = useTranslation('security');
  return (
    <Card title={t('closing.checks')}>
      {CLOSING_OBSTACLES.map((subject) => (
        <Condition key={subject} subject={subject} met={!obstacles.includes(subject)} />
      ))}
    </Card>
  );
}
