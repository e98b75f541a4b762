import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';

const MOVES = ['up', 'down', 'top', 'bottom'] as const;

interface MoveSheetProps {
  name: string;
  index: number;
  count: number;
  onMove: (index: number) => void;
  onClose: () => void;
}

/** Reordering without dragging. It stays open, and no button disables itself under the focus. */
export function MoveSheet({ name, index, count, onMove, onClose }: MoveSheetProps): ReactNode {
  const { t } = useTranslation('watchlist', { keyPrefix: 'editor' });
  const bottom = count - 1;
  const targets = { up: Math.max(index - 1, 0), down: Math.min(index + 1, bottom), top: 0, bottom };
  const placeOf = (at: number): string => t('place', { place: at + 1, count });

  function move(target: number): void {
    onMove(target);
    AccessibilityInfo.announceForAccessibility(placeOf(target));
  }

  return (
    <Sheet title={name} onClose={onClose}>
      <Text role="status" size="label" tone="secondary">
        {placeOf(index)}
      </Text>
      <View className="flex-row flex-wrap gap-3">
        {MOVES.map((each) => (
          <Button
            key={each}
            label={t(each)}
            variant="secondary"
            compact
            onPress={() => move(targets[each])}
            className="grow basis-2/5"
          />
        ))}
      </View>
    </Sheet>
  );
}
