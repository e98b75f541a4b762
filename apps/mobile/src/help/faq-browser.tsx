import { searchFaqs } from '@hecang/domain/support/faq-search.rules';
import type { Faq } from '@hecang/domain/support/faq.schema';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAppNavigation } from '../core/navigation/use-app-navigation';
import { RowsCard } from '../ui/Card';
import { ChipGroup } from '../ui/Chip';
import { EmptyState } from '../ui/EmptyState';
import { Icon } from '../ui/Icon';
import { ROW } from '../ui/ListRow';
import { SearchBar } from '../ui/SearchBar';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

function FaqRow({ faq, openAtFirst }: { faq: Faq; openAtFirst: boolean }): ReactNode {
  const [chosen, choose] = useState<boolean>();
  const open = chosen ?? openAtFirst;
  return (
    <View>
      <Touchable
        label={faq.question}
        aria-expanded={open}
        onPress={() => choose(!open)}
        className={ROW}
      >
        <Text strong={open} className="flex-1">
          {faq.question}
        </Text>
        <Icon glyph={open ? ChevronUp : ChevronDown} tone="muted" size={18} />
      </Touchable>
      {open && (
        <Text size="label" tone="secondary" selectable className="pb-3">
          {faq.answer}
        </Text>
      )}
    </View>
  );
}

export function FaqBrowser({ faqs }: { faqs: Faq[] }): ReactNode {
  const { t } = useTranslation('help', { keyPrefix: 'faq' });
  const navigation = useAppNavigation();
  const [text, setText] = useState('');
  const [category, setCategory] = useState('');
  const searching = text.trim() !== '';
  const shown = searching
    ? searchFaqs(faqs, text)
    : faqs.filter((faq) => !category || faq.category === category);
  const categories = ['', ...new Set(faqs.map((faq) => faq.category))];
  return (
    <View className={searching ? 'gap-3' : 'gap-1.5'}>
      <SearchBar
        label={t('search')}
        placeholder={t('placeholder')}
        value={text}
        onChangeText={setText}
      />
      {!searching && (
        <ChipGroup
          label={t('category')}
          options={categories.map((value) => ({ value, label: value || t('all') }))}
          value={category}
          onChange={setCategory}
        />
      )}
      {shown.length > 0 ? (
        <RowsCard>
          {shown.map((faq, index) => (
            <FaqRow key={faq.id} faq={faq} openAtFirst={searching && index === 0} />
          ))}
        </RowsCard>
      ) : (
        <EmptyState
          icon={SearchX}
          title={t('none')}
          hint={t('noneHint')}
          action={{ label: t('ask'), onPress: () => navigation.navigate('Chat') }}
        />
      )}
    </View>
  );
}
