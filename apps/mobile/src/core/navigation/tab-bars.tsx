import ChartLine from 'lucide-react-native/icons/chart-line';
import Compass from 'lucide-react-native/icons/compass';
import House from 'lucide-react-native/icons/house';
import Star from 'lucide-react-native/icons/star';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../../ui/Icon';
import { Logo } from '../../ui/Logo';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { tabRoutes, type TabName } from './routes';
import { openTab } from './use-app-navigation';
import { useCurrentTab } from './use-current-tab';

const ICONS = { Home: House, Funds: ChartLine, Watchlist: Star, Discover: Compass, Me: UserRound };

export const TAB_NAMES = Object.keys(tabRoutes) as TabName[];

function TabButtons({ current, inRail }: { current?: string; inRail?: boolean }): ReactNode {
  const { t } = useTranslation();
  return TAB_NAMES.map((name) => {
    const selected = name === current;
    const tone = selected ? 'primary' : 'secondary';
    const railLook = `h-11 flex-row gap-3 rounded-xl px-3 ${selected ? 'bg-primary-tint' : 'bg-card'}`;
    return (
      <Touchable
        key={name}
        role="tab"
        label={t(`tabs.${name}`)}
        aria-selected={selected}
        onPress={() => openTab(name)}
        className={`items-center ${inRail ? railLook : 'min-h-14 flex-1 justify-center'}`}
      >
        <Icon glyph={ICONS[name]} tone={tone} size={22} />
        <Text size={inRail ? 'body' : 'caption'} tone={tone} strong={selected}>
          {t(`tabs.${name}`)}
        </Text>
      </Touchable>
    );
  });
}

export function BottomBar({ current }: { current?: string }): ReactNode {
  const paddingBottom = useSafeAreaInsets().bottom;
  return (
    <View
      role="tablist"
      className="flex-row border-t border-rule bg-card"
      style={{ paddingBottom }}
    >
      <TabButtons current={current} />
    </View>
  );
}

export function SideRail(): ReactNode {
  const current = useCurrentTab();
  const paddingTop = useSafeAreaInsets().top;
  return (
    <View className="w-[200px] border-r border-rule bg-card px-3" style={{ paddingTop }}>
      <View className="px-3 py-5">
        <Logo />
      </View>
      <View role="tablist" className="gap-1">
        <TabButtons current={current} inRail />
      </View>
    </View>
  );
}
