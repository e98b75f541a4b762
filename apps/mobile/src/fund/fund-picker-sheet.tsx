import { isBuyable } from '@hecang/domain/fund/fund-terms.rules';
import type { Fund } from '@hecang/domain/fund/fund.schema';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SearchBar } from '../ui/SearchBar';
import { Sheet } from '../ui/Sheet';
import { useSettledText } from '../ui/use-settled-text';
import { FundList } from './fund-list';
import { useFundPages } from './use-fund-pages';

interface FundPickerSheetProps {
  title: string;
  /** The code, or codes, that cannot be picked. */
  except?: string | readonly string[];
  /** Also offers funds that cannot be bought, as for watching or comparing. */
  anyFund?: boolean;
  onPick: (fund: Fund) => void;
  /** Also called after a pick. */
  onClose: () => void;
}

export function FundPickerSheet(props: FundPickerSheetProps): ReactNode {
  const { title, except, anyFund, onPick, onClose } = props;
  const { t } = useTranslation('fund');
  const [text, setText] = useState('');
  const q = useSettledText(text);
  // A search also shows what cannot be bought, so that the investor learns why it cannot be picked.
  const pages = useFundPages({ q, buyable: q || anyFund ? undefined : 'true' });
  const isChosen = ({ code }: Fund): boolean => [except].flat().includes(code);

  function pick(fund: Fund): void {
    onPick(fund);
    onClose();
  }

  return (
    <Sheet title={title} onClose={onClose} tall>
      <SearchBar
        on="card"
        label={t('search')}
        placeholder={t('searchHint')}
        value={text}
        onChangeText={setText}
      />
      <View className="-mx-4 flex-1">
        <FundList
          key={q}
          pages={pages}
          empty={{ hint: t('list.emptyHint') }}
          rowProps={(fund) => ({
            tag: isChosen(fund) ? t('list.chosen') : undefined,
            disabled: isChosen(fund) || !(anyFund || isBuyable(fund)),
            onPress: () => pick(fund),
          })}
        />
      </View>
    </Sheet>
  );
}
