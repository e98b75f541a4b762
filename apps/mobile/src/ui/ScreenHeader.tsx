import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { use, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from './IconButton';
import { InDetailPane } from './SplitView';
import { Text } from './Text';

type HeaderProps = PropsWithChildren<{ title: string }>;

/** The large title of a tab. Children stand at the end of the line. */
export function TabHeader({ title, children }: HeaderProps): ReactNode {
  return (
    <>
      <Text role="heading" size="title" strong>
        {title}
      </Text>
      <View className="flex-1 flex-row items-center justify-end gap-1">{children}</View>
    </>
  );
}

export function BackHeader({ title, children }: HeaderProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const onTab = use(BottomTabBarHeightContext) !== undefined;
  if (use(InDetailPane) || onTab) return <TabHeader title={title}>{children}</TabHeader>;
  return (
    <>
      <View className="min-w-8 flex-1 items-start">
        <IconButton
          icon={ChevronLeft}
          size={26}
          label={t('back')}
          onPress={navigation.goBack}
          className="-ml-2.5"
        />
      </View>
      <Text role="heading" size="heading" strong numberOfLines={1} className="max-w-[60%]">
        {title}
      </Text>
      <View className="min-w-8 flex-1 flex-row items-center justify-end">{children}</View>
    </>
  );
}
