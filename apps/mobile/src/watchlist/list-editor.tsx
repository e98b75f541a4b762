import type { Fund } from '@hecang/domain/fund/fund.schema';
import { selectionAsync } from 'expo-haptics';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';
import { Footnote } from '../ui/Footnote';
import { Icon } from '../ui/Icon';
import { EditorRow } from './editor-row';
import { MoveSheet } from './move-sheet';
import { useWatchlist } from './use-watchlist';

function DragHandle({ name }: { name: string }): ReactNode {
  const { t } = useTranslation('watchlist');
  return (
    <Sortable.Handle>
      <View
        role="img"
        aria-label={t('editor.drag', { name })}
        className="h-16 w-11 items-center justify-center web:cursor-grab web:touch-none"
      >
        <Icon glyph={GripVertical} tone="secondary" />
      </View>
    </Sortable.Handle>
  );
}

export default function ListEditor({ funds }: { funds: Fund[] }): ReactNode {
  const { t } = useTranslation('watchlist');
  const watchlist = useWatchlist();
  const scroller = useAnimatedRef<Animated.ScrollView>();
  const [movingCode, setMovingCode] = useState<string>();
  const moving = funds.find((fund) => fund.code === movingCode);
  const move = (code: string, index: number): void =>
    watchlist.move(code, funds[index]?.code ?? code);

  return (
    <GestureHandlerRootView>
      <Animated.ScrollView ref={scroller} showsVerticalScrollIndicator={false}>
        <View className="rounded-2xl bg-card p-1">
          <Sortable.Grid
            data={funds}
            keyExtractor={(fund) => fund.code}
            renderItem={({ item: fund, index }) => (
              <EditorRow
                fund={fund}
                onMove={() => setMovingCode(fund.code)}
                onRemove={() => watchlist.remove(fund.code)}
              >
                <DragHandle name={fund.name} />
                {index > 0 && <View className="absolute inset-x-3 top-0 h-px bg-rule" />}
              </EditorRow>
            )}
            customHandle
            dragActivationDelay={0}
            // Only the handle drags, so a quick start is never meant as a scroll.
            dragActivationFailOffset={Infinity}
            overDrag="vertical"
            activeItemScale={1}
            inactiveItemOpacity={0.6}
            itemEntering={null}
            scrollableRef={scroller}
            onOrderChange={() => void selectionAsync()}
            onDragEnd={({ key, toIndex }) => move(key, toIndex)}
          />
        </View>
        <View className="py-4">
          <Footnote text={t('editor.hint')} />
        </View>
        {moving && (
          <MoveSheet
            name={moving.name}
            index={funds.indexOf(moving)}
            count={funds.length}
            onMove={(index) => move(moving.code, index)}
            onClose={() => setMovingCode(undefined)}
          />
        )}
      </Animated.ScrollView>
    </GestureHandlerRootView>
  );
}
