import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSetParams } from '../core/navigation/use-set-params';
import { Screen } from '../ui/Screen';
import { SplitView } from '../ui/SplitView';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const SECTIONS = ['news', 'community'] as const;
export type Section = (typeof SECTIONS)[number];

function SectionTabs({ current }: { current: Section }): ReactNode {
  const { t } = useTranslation('core', { keyPrefix: 'discover' });
  const setParams = useSetParams<{ section: Section }>();
  return (
    <View role="tablist" className="flex-1 flex-row gap-3">
      {SECTIONS.map((section) => {
        const selected = section === current;
        return (
          <Touchable
            key={section}
            role="tab"
            label={t(section)}
            aria-selected={selected}
            onPress={() => setParams({ section })}
            className="h-11 min-w-11 items-center justify-end gap-1"
          >
            <Text size={selected ? 'title' : 'heading'} tone={selected ? 'ink' : 'muted'} strong>
              {t(section)}
            </Text>
            <View className={`h-[3px] w-5 rounded-full ${selected ? 'bg-primary' : 'bg-page'}`} />
          </Touchable>
        );
      })}
    </View>
  );
}

interface DiscoverFrameProps extends PropsWithChildren {
  section: Section;
  actions: ReactNode;
  detail: ReactNode;
}

export function DiscoverFrame({
  section,
  actions,
  detail,
  children,
}: DiscoverFrameProps): ReactNode {
  const { t } = useTranslation();
  const header = (
    <>
      <SectionTabs current={section} />
      <View className="-mr-2.5 flex-row">{actions}</View>
    </>
  );
  return (
    <SplitView detail={detail}>
      <Screen title={t('tabs.Discover')} header={header} scroll={false}>
        {children}
      </Screen>
    </SplitView>
  );
}
