import type { ReactNode } from 'react';
import { View, type GestureResponderEvent } from 'react-native';

/** Lies over a chart and reports the x of the finger or the mouse, and null when it leaves. */
export function ScrubLayer({ onMove }: { onMove: (x: number | null) => void }): ReactNode {
  const follow = ({ nativeEvent }: GestureResponderEvent): void => onMove(nativeEvent.locationX);
  const leave = (): void => onMove(null);
  return (
    <View
      className="absolute inset-0 web:touch-pan-y"
      onStartShouldSetResponder={() => true}
      onResponderGrant={follow}
      onResponderMove={follow}
      onResponderRelease={leave}
      onResponderTerminate={leave}
      onPointerMove={({ nativeEvent }) => onMove(nativeEvent.offsetX)}
      onPointerLeave={leave}
    />
  );
}
