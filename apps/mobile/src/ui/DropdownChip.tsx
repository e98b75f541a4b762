import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StatusBar, View } from 'react-native';
import { Dropdown } from 'react-native-element-dropdown';
import { useColors } from '../theme/use-colors';
import { Icon } from './Icon';
import { nameDialogAround } from './name-dialog';
import type { ChoiceProps, RadioOption } from './RadioList';
import { Text } from './Text';

const MENU = { minWidth: 136, borderRadius: 12, borderWidth: 1, overflow: 'hidden' } as const;
/** The library adds Android's status bar to a position that, edge to edge, includes it already. */
const STATUS_BAR = StatusBar.currentHeight ?? 0;
const AT_THE_CHIP = { marginTop: -STATUS_BAR, marginBottom: STATUS_BAR };
/** The chip takes the place of the library's own label. */
const HIDDEN = { display: 'none' } as const;

interface DropdownChipProps<Value> extends ChoiceProps<Value> {
  /** What the chip says. */
  text: string;
  /** Tints the chip, as a filter that is in force. */
  active?: boolean;
  on?: 'page' | 'card';
  /** For a chip at the end of a line, whose menu would otherwise leave the screen. */
  alignEnd?: boolean;
}

/** One choice from a menu that drops from a chip. */
export function DropdownChip<Value extends string>(props: DropdownChipProps<Value>): ReactNode {
  const { label, text, options, value, onChange, active, on = 'page', alignEnd } = props;
  const colors = useColors();
  const [width, setWidth] = useState(0);
  const marginLeft = alignEnd ? Math.min(width - MENU.minWidth, 0) : 0;
  const tone = active ? 'primary' : 'secondary';
  const ground = on === 'page' ? 'bg-card' : 'bg-page';
  const renderChip = (open?: boolean): ReactElement => (
    <View
      accessible
      role="button"
      tabIndex={-1}
      aria-label={text === label ? label : `${label} ${text}`}
      aria-expanded={open}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      className="min-h-11 justify-center web:cursor-pointer"
    >
      <View
        className={`min-h-8 flex-row items-center gap-0.5 rounded-full pl-3 pr-2 ${active ? 'bg-primary-tint' : ground}`}
      >
        <Text size="label" tone={tone} strong={active}>
          {text}
        </Text>
        <Icon glyph={ChevronDown} tone={tone} size={14} />
      </View>
    </View>
  );
  const renderOption = (option: RadioOption<Value>, selected?: boolean): ReactElement => (
    <View
      ref={(view) => nameDialogAround(view, label)}
      accessible
      role="radio"
      aria-checked={selected}
      className="min-h-11 justify-center px-4"
    >
      <Text size="label" tone={selected ? 'primary' : 'ink'} strong={selected}>
        {option.label}
      </Text>
    </View>
  );

  return (
    <Dropdown
      mode="auto"
      data={[...options]}
      labelField="label"
      valueField="value"
      value={value}
      onChange={(option: RadioOption<Value>) => onChange(option.value)}
      renderRightIcon={renderChip}
      renderItem={renderOption}
      placeholderStyle={HIDDEN}
      selectedTextStyle={HIDDEN}
      containerStyle={[
        MENU,
        AT_THE_CHIP,
        {
          marginLeft,
          backgroundColor: colors.card,
          borderColor: colors.rule,
          boxShadow: `0 8px 24px -8px ${colors.scrim}`,
        },
      ]}
      activeColor={colors['primary-tint']}
      flatListProps={{ role: 'radiogroup', accessibilityLabel: label }}
      maxHeight={374}
      autoScroll={false}
      inverted={false}
    />
  );
}
