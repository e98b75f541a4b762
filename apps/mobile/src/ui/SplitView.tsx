import Wheat from 'lucide-react-native/icons/wheat';
import { createContext, useState, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import { useWide } from '../theme/use-wide';
import { Icon } from './Icon';

/** True for a screen shown beside its list, which then needs no way back. */
export const InDetailPane = createContext(false);

/** Where an item opens beside its list, in place of a screen of its own. */
export interface ReadingPane {
  shownId: string | undefined;
  show: (id: string) => void;
}

/** Undefined where the window has no room for one. */
export function useReadingPane(topId: string | undefined): ReadingPane | undefined {
  const [chosenId, show] = useState<string>();
  return useWide() ? { shownId: chosenId ?? topId, show } : undefined;
}

const IdlePane = (): ReactNode => (
  <View className="m-4 flex-1 items-center justify-center rounded-2xl bg-card">
    <Icon glyph={Wheat} tone="rule" size={96} />
  </View>
);

/** A list screen, with a detail screen beside it where the window is wide enough. */
export function SplitView({
  detail,
  children,
}: PropsWithChildren<{ detail: ReactNode }>): ReactNode {
  const wide = useWide();
  return (
    <View className="w-full max-w-[1280px] flex-1 flex-row self-center">
      <View className={wide ? '-mr-2 w-[44%]' : 'flex-1'}>{children}</View>
      {wide && (
        <View className="-ml-2 flex-1">
          <InDetailPane value>{detail || <IdlePane />}</InDetailPane>
        </View>
      )}
    </View>
  );
}
