import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../ui/EmptyState';
import { Screen } from '../ui/Screen';
import { SearchBar } from '../ui/SearchBar';
import { useSettledText } from '../ui/use-settled-text';
import { NewsList } from './news-list';
import { useNewsPages } from './use-news';

function Results({ q, onClear }: { q: string; onClear: () => void }): ReactNode {
  const { t } = useTranslation('news', { keyPrefix: 'search' });
  const pages = useNewsPages({ q });
  const action = { label: t('clear'), onPress: onClear };
  return (
    <NewsList
      pages={pages}
      empty={{ icon: SearchX, title: t('none'), hint: t('noneHint'), action }}
    />
  );
}

export function NewsSearchScreen(): ReactNode {
  const { t } = useTranslation('news', { keyPrefix: 'search' });
  const [typed, setTyped] = useState('');
  const q = useSettledText(typed);
  return (
    <Screen title={t('title')} scroll={false}>
      <SearchBar
        autoFocus
        label={t('title')}
        placeholder={t('placeholder')}
        value={typed}
        onChangeText={setTyped}
        className="mb-1.5"
      />
      {q === undefined ? (
        <EmptyState icon={Search} title={t('prompt')} hint={t('promptHint')} />
      ) : (
        <Results q={q} onClear={() => setTyped('')} />
      )}
    </Screen>
  );
}
