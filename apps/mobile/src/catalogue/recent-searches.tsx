import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { keptOnDevice } from '../core/kept-on-device';
import { onUserChange } from '../core/session/session-store';
import { Caption } from '../ui/Caption';
import { IconButton } from '../ui/IconButton';
import { TextButton } from '../ui/TextButton';

const MOST_KEPT = 8;

const useRecent = create(
  persist<{ searches: string[] }>(() => ({ searches: [] }), keptOnDevice('hecang.searches')),
);

const forgetSearches = (): void => void useRecent.setState({ searches: [] });
onUserChange(forgetSearches);

export function rememberSearch(text: string): void {
  const words = text.trim();
  if (words === '') return;
  useRecent.setState(({ searches }) => ({
    searches: [...new Set([words, ...searches])].slice(0, MOST_KEPT),
  }));
}

export function RecentSearches({ onPick }: { onPick: (words: string) => void }): ReactNode {
  const { t } = useTranslation('catalogue', { keyPrefix: 'recent' });
  const { searches } = useRecent();
  if (searches.length === 0) return null;
  return (
    <View className="-my-2 flex-row items-center gap-3 pl-3">
      <Caption>{t('title')}</Caption>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        className="flex-1"
        contentContainerClassName="gap-3"
      >
        {searches.map((words) => (
          <TextButton key={words} label={words} onPress={() => onPick(words)} />
        ))}
      </ScrollView>
      <IconButton icon={Trash} size={16} tone="muted" label={t('clear')} onPress={forgetSearches} />
    </View>
  );
}
