import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { use, useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useOnline } from '../core/api/connectivity';
import { refresh } from '../core/api/query-client';
import { useWide } from '../theme/use-wide';
import { Deferred } from './Deferred';
import { AboveKeyboard, FormScroll, KeyboardAvoidingView, type FormScrollProps } from './keyboard';
import { OfflineBanner, ReadTimesContext } from './OfflineBanner';
import { BackHeader } from './ScreenHeader';
import { Skeleton } from './Skeleton';
import { InDetailPane } from './SplitView';
import { usePullToRefresh } from './use-pull-to-refresh';

const FILL = { flex: 1 };

interface ScreenProps extends PropsWithChildren {
  title: string;
  /** At the end of the title's line. */
  headerAction?: ReactNode;
  /** Takes the place of the back button and title, as on a tab. */
  header?: ReactNode;
  /** Stays under the content and above the keyboard: the screen's main buttons. */
  footer?: ReactNode;
  /** False when the children bring their own scrolling list. */
  scroll?: boolean;
  /** Leaves room on a computer for `Columns`. */
  broad?: boolean;
  /** A clause that the offline banner puts before its own last one. */
  offlineNote?: string;
}

function ScrollingBody({ clearance, children }: FormScrollProps): ReactNode {
  const refreshControl = usePullToRefresh(() => refresh('/'));
  return (
    <FormScroll
      clearance={clearance}
      // A keyboard can then scroll a screen that has nothing to press.
      tabIndex={0}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
    >
      {children}
    </FormScroll>
  );
}

/** The frame of every screen. It stacks its children with the standard gap. */
export function Screen(props: ScreenProps): ReactNode {
  const { title, headerAction, header, footer, scroll = true, offlineNote, children } = props;
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const online = useOnline();
  const measure = useWide() && props.broad ? 'max-w-[1080px]' : 'max-w-[760px]';
  const column = `w-full self-center px-4 ${measure}`;
  const inPane = use(InDetailPane);
  const paddingBottom = use(BottomTabBarHeightContext) === undefined ? insets.bottom : 0;
  const [clearance, setClearance] = useState(0);
  const [readTimes, setReadTimes] = useState<readonly number[]>([]);

  useEffect(() => {
    if (!inPane) navigation.setOptions({ title });
  }, [navigation, inPane, title]);

  return (
    <ReadTimesContext value={setReadTimes}>
      {/* A list shrinks for the keyboard. A form scrolls under it, and its footer rides on it. */}
      <KeyboardAvoidingView
        enabled={!scroll}
        behavior="padding"
        keyboardVerticalOffset={-paddingBottom}
        style={FILL}
      >
        <View className={column} style={{ paddingTop: insets.top }}>
          <View className="min-h-16 flex-row items-center gap-3">
            {header ?? <BackHeader title={title}>{headerAction}</BackHeader>}
          </View>
          {!online && (
            <View className="pb-3">
              <OfflineBanner readTimes={readTimes} note={offlineNote} />
            </View>
          )}
        </View>
        {scroll ? (
          <ScrollingBody clearance={clearance}>
            <View className={`${column} gap-3 pb-6`}>{children}</View>
          </ScrollingBody>
        ) : (
          <View className={`${column} flex-1 gap-1.5`}>
            <Deferred fallback={<Skeleton rows={7} />}>{children}</Deferred>
          </View>
        )}
        <AboveKeyboard enabled={scroll} inset={paddingBottom} onClearance={setClearance}>
          <View
            className={footer ? 'border-t border-rule bg-card' : 'bg-page'}
            style={{ paddingBottom }}
          >
            {Boolean(footer) && <View className={`${column} gap-2 py-2.5`}>{footer}</View>}
          </View>
        </AboveKeyboard>
      </KeyboardAvoidingView>
    </ReadTimesContext>
  );
}
