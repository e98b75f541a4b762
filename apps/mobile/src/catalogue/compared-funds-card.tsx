import { MAX_COMPARED } from '@hecang/domain/fund/fund-query.schema';
import type { Fund } from '@hecang/domain/fund/fund.schema';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAppNavigation } from '../core/navigation/use-app-navigation';
import { Caption } from '../ui/Caption';
import { RowsCard } from '../ui/Card';
import { Dot } from '../ui/chart/Dot';
import { FundTitle } from '../ui/FundTitle';
import { IconButton } from '../ui/IconButton';
import { ListRow } from '../ui/ListRow';
import { TouchableRow } from '../ui/Touchable';
import { toneOfCompared } from './compared-tones';

interface ComparedFundsCardProps {
  funds: Fund[];
  onAdd: () => void;
  onRemove: (code: string) => void;
}

export function ComparedFundsCard({ funds, onAdd, onRemove }: ComparedFundsCardProps): ReactNode {
  const { t } = useTranslation('catalogue', { keyPrefix: 'compare' });
  const navigation = useAppNavigation();
  return (
    <RowsCard>
      {funds.map((fund, place) => (
        <View key={fund.code} className="flex-row items-center gap-3">
          <Dot tone={toneOfCompared(place)} />
          <TouchableRow
            onPress={() => navigation.navigate('FundDetail', { code: fund.code })}
            className="flex-1 py-2.5"
          >
            <FundTitle fund={fund} />
          </TouchableRow>
          <IconButton
            icon={X}
            size={18}
            tone="muted"
            label={t('remove', { name: fund.name })}
            onPress={() => onRemove(fund.code)}
            className="-mx-3"
          />
        </View>
      ))}
      {funds.length < MAX_COMPARED ? (
        <ListRow icon={Plus} label={t('add')} onPress={onAdd} />
      ) : (
        <Caption className="py-2.5 text-center">{t('limit', { most: MAX_COMPARED })}</Caption>
      )}
    </RowsCard>
  );
}
