import Wheat from 'lucide-react-native/icons/wheat';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';

export function Logo(): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-1">
      <Icon glyph={Wheat} tone="primary" size={24} />
      <Text size="heading" tone="primary" strong>
        {t('appName')}
      </Text>
    </View>
  );
}
