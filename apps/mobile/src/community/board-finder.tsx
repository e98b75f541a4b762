import { BOARD_KINDS, type BoardKind } from '@hecang/domain/community/board.rules';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ChipGroup } from '../ui/Chip';
import { Footnote } from '../ui/Footnote';
import { ListRow } from '../ui/ListRow';
import { PagedList } from '../ui/PagedList';
import { SearchBar } from '../ui/SearchBar';
import { useSettledText } from '../ui/use-settled-text';
import { BOARD_ICONS } from './board-chips';
import { postCountText, subjectText } from './board-words';
import { useBoardPages } from './use-board-pages';

interface BoardFinderProps {
  on: 'page' | 'card';
  onPick: (id: string) => void;
}

export function BoardFinder({ on, onPick }: BoardFinderProps): ReactNode {
  const { t } = useTranslation('community', { keyPrefix: 'board' });
  const [typed, setTyped] = useState('');
  const [kind, setKind] = useState<BoardKind>();
  const q = useSettledText(typed);
  const pages = useBoardPages({ q, kind });
  const options = [undefined, ...BOARD_KINDS].map((value) => ({
    value,
    label: value ? t(`kind.${value}`) : t('all'),
  }));
  return (
    <>
      <SearchBar
        on={on}
        label={t('search')}
        placeholder={t('searchHint')}
        value={typed}
        onChangeText={setTyped}
        className={q ? 'mb-1.5' : ''}
      />
      {!q && (
        <ChipGroup on={on} label={t('kinds')} options={options} value={kind} onChange={setKind} />
      )}
      <View className={`flex-1 ${on === 'card' ? '-mx-4' : ''}`}>
        <PagedList
          key={q ?? kind}
          pages={pages}
          keyOf={(board) => board.id}
          renderRow={(board) => (
            <ListRow
              icon={BOARD_ICONS[board.kind]}
              label={board.name}
              hint={subjectText(board)}
              value={postCountText(board)}
              onPress={() => onPick(board.id)}
            />
          )}
          empty={{ icon: SearchX, title: t('none'), hint: t('everyFund') }}
          footer={!q && <Footnote text={t('everyFund')} />}
        />
      </View>
    </>
  );
}
