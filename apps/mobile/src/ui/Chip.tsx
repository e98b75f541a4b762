import type { LucideIcon } from 'lucide-react-native';
import { useRef, type ReactNode } from 'react';
import { ScrollView, View, type ViewProps } from 'react-native';
import { useNarrow } from '../theme/use-narrow';
import { Icon } from './Icon';
import type { ChoiceProps } from './RadioList';
import { Text } from './Text';
import { Touchable, type Action } from './Touchable';

/** A chip's ground at rest, by what it stands on. */
const GROUNDS = { page: 'bg-card', card: 'bg-page', chart: 'bg-card' };
const PADDINGS = {
  page: 'px-3',
  card: 'px-3',
  chart: 'px-2.5',
};
/** How much of the next chip shows that the line goes on. */
const PEEK = 32;

type Surface = keyof typeof GROUNDS;

interface ChipProps extends Action, Pick<ViewProps, 'onLayout'> {
  selected?: boolean;
  on?: Surface;
  icon?: LucideIcon;
  role?: 'button' | 'radio' | 'checkbox';
}

export function Chip({
  label,
  onPress,
  selected = false,
  on = 'page',
  icon,
  role = 'button',
  onLayout,
}: ChipProps): ReactNode {
  const tone = selected ? 'primary' : 'secondary';
  const padding = useNarrow() && on === 'card' ? 'px-2' : PADDINGS[on];
  const look = `${selected ? 'bg-primary-tint' : GROUNDS[on]} ${padding}`;
  return (
    <Touchable
      role={role}
      label={label}
      aria-checked={role === 'button' ? undefined : selected}
      onPress={() => onPress()}
      onLayout={onLayout}
      className="min-h-11 min-w-11 justify-center"
    >
      <View className={`min-h-8 flex-row items-center justify-center gap-1 rounded-full ${look}`}>
        {icon && <Icon glyph={icon} tone={tone} size={14} />}
        <Text size="label" tone={tone} strong={selected}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

/** One choice from a line of chips, which scrolls sideways when it does not fit. */
export function ChipGroup<Value>(props: ChoiceProps<Value> & { on?: Surface }): ReactNode {
  const { label, options, value, onChange, on } = props;
  const line = useRef<ScrollView>(null);
  const measures = useRef({ width: Infinity, chosenEnd: 0 });

  /** The chip that starts out chosen may lie beyond the edge. */
  function reveal(measured: Partial<typeof measures.current>): void {
    const { width, chosenEnd } = Object.assign(measures.current, measured);
    if (chosenEnd > width) line.current?.scrollTo({ x: chosenEnd - width + PEEK, animated: false });
  }

  return (
    <View role="radiogroup" aria-label={label}>
      <ScrollView
        ref={line}
        onLayout={({ nativeEvent }) => reveal({ width: nativeEvent.layout.width })}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName={on === 'chart' ? 'grow justify-between' : 'gap-2'}
      >
        {options.map((option) => (
          <Chip
            key={option.label}
            role="radio"
            label={option.label}
            selected={option.value === value}
            on={on}
            onLayout={({ nativeEvent: { layout } }) =>
              option.value === value && reveal({ chosenEnd: layout.x + layout.width })
            }
            onPress={() => onChange(option.value)}
          />
        ))}
      </ScrollView>
    </View>
  );
}
