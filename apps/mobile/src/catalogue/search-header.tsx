import Trophy from 'lucide-react-native/icons/trophy';
import { useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { useAppNavigation } from '../core/navigation/use-app-navigation';
import { useSetParams } from '../core/navigation/use-set-params';
import { IconButton } from '../ui/IconButton';
import { SearchBar, SearchLink } from '../ui/SearchBar';
import { rememberSearch } from './recent-searches';

interface SearchHeaderProps {
  text: string;
  onChange: (text: string) => void;
  /** The screen's parameter by which a link asks for the keyboard. */
  focus?: string;
}

export function SearchHeader({ text, onChange, focus }: SearchHeaderProps): ReactNode {
  const { t } = useTranslation(['catalogue', 'fund']);
  const navigation = useAppNavigation();
  const setParams = useSetParams<{ focus: string }>();
  const input = useRef<TextInput>(null);
  useEffect(() => {
    if (!focus) return;
    input.current?.focus();
    setParams({ focus: undefined });
  }, [focus, setParams]);
  return (
    <>
      <SearchBar
        ref={input}
        label={t('fund:search')}
        placeholder={t('searchHint')}
        value={text}
        onChangeText={onChange}
        onSubmitEditing={() => rememberSearch(text)}
        className="flex-1"
      />
      <IconButton
        icon={Trophy}
        label={t('rankings.title')}
        onPress={() => navigation.navigate('Rankings')}
        className="-ml-2"
      />
    </>
  );
}

/** Leads from another screen to the catalogue, ready to type. */
export function FundSearchLink(): ReactNode {
  const { t } = useTranslation('fund');
  const navigation = useAppNavigation();
  const open = (): void =>
    navigation.navigate('Tabs', { screen: 'Funds', params: { focus: 'search' } }, { pop: true });
  return <SearchLink label={t('search')} placeholder={t('searchHint')} onPress={open} />;
}
