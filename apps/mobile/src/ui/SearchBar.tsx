import { MAX_SEARCH_LENGTH } from '@hecang/domain/api/limits';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useNarrow } from '../theme/use-narrow';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Input, type InputProps } from './Input';
import { Text } from './Text';
import { Touchable, type Action } from './Touchable';

const PILL = 'h-11 flex-row items-center gap-2 rounded-full pl-3.5';

interface SearchBarProps extends InputProps {
  value: string;
  onChangeText: (text: string) => void;
  on?: 'page' | 'card';
}

export function SearchBar({ on = 'page', className = '', ...input }: SearchBarProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View className={`${PILL} ${on === 'page' ? 'bg-card' : 'bg-page'} ${className}`}>
      <Icon glyph={Search} tone="muted" size={16} />
      <Input
        role="searchbox"
        enterKeyHint="search"
        maxLength={MAX_SEARCH_LENGTH}
        className="h-11 flex-1 font-regular text-body"
        {...input}
      />
      {input.value !== '' && (
        <IconButton
          icon={X}
          size={16}
          tone="muted"
          label={t('clear')}
          onPress={() => input.onChangeText('')}
        />
      )}
    </View>
  );
}

/** Looks like a search bar, and leads to the screen that has one. */
export function SearchLink({
  label,
  placeholder,
  onPress,
}: Action & { placeholder: string }): ReactNode {
  const narrow = useNarrow();
  return (
    <Touchable
      label={`${label} ${placeholder}`}
      onPress={onPress}
      className={`${PILL} flex-1 bg-card pr-2`}
    >
      <Icon glyph={Search} tone="muted" size={16} />
      <Text size="label" tone="muted" numberOfLines={1} className="shrink">
        {narrow ? label : placeholder}
      </Text>
    </Touchable>
  );
}
