import type { Fund } from '@hecang/domain/fund/fund.schema';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useLiveEstimate } from '../fund/use-live-estimate';
import { useNarrow } from '../theme/use-narrow';
import { Caption } from '../ui/Caption';
import { Return } from '../ui/Change';
import { FundTitle } from '../ui/FundTitle';
import { IconButton } from '../ui/IconButton';
import { TouchableRow } from '../ui/Touchable';

function EstimatedChange({ fund }: { fund: Fund }): ReactNode {
  const { t } = useTranslation('watchlist');
  return (
    <View className="items-end">
      <Return value={useLiveEstimate(fund)?.estimateChange} strong />
      <Caption>{t('column.estimate')}</Caption>
    </View>
  );
}

interface EditorRowProps extends PropsWithChildren {
  fund: Fund;
  onMove: () => void;
  onRemove: () => void;
}

/** Its child is the drag handle. */
export function EditorRow({ fund, onMove, onRemove, children }: EditorRowProps): ReactNode {
  const { t } = useTranslation('watchlist', { keyPrefix: 'editor' });
  const narrow = useNarrow();
  const { name } = fund;
  return (
    <View className="flex-row items-center rounded-xl bg-card">
      <IconButton
        icon={CircleMinus}
        size={20}
        tone="danger"
        label={t('remove', { name })}
        onPress={onRemove}
      />
      <TouchableRow onPress={onMove} className="min-h-16 flex-1 flex-row items-center gap-2 py-3">
        <FundTitle fund={fund} />
        {!narrow && <EstimatedChange fund={fund} />}
      </TouchableRow>
      {children}
    </View>
  );
}
