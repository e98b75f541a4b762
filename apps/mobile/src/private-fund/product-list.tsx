import type { Fund } from '@hecang/domain/fund/fund.schema';
import { minimumOf } from '@hecang/domain/private-fund/subscription.rules';
import Gem from 'lucide-react-native/icons/gem';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { openTab, useAppNavigation } from '../core/navigation/use-app-navigation';
import { useFundPages } from '../fund/use-fund-pages';
import { Caption } from '../ui/Caption';
import { Return } from '../ui/Change';
import { PastReturnsNote } from '../ui/Footnote';
import { ROW } from '../ui/ListRow';
import { PagedList } from '../ui/PagedList';
import { Tag } from '../ui/Tag';
import { Text } from '../ui/Text';
import { TouchableRow } from '../ui/Touchable';
import { formatLock, formatWan } from './private-format';

function ProductRow({ fund }: { fund: Fund }): ReactNode {
  const { t } = useTranslation(['privateFund', 'fund']);
  const navigation = useAppNavigation();
  const { code, name, companyName, returns } = fund;
  const terms = t('shelf.terms', { wan: formatWan(minimumOf(fund)), lock: formatLock(fund) });
  return (
    <TouchableRow onPress={() => navigation.push('FundDetail', { code })} className={ROW}>
      <View className="flex-1 gap-1">
        <Text>{name}</Text>
        <View className="flex-row flex-wrap gap-1.5">
          {companyName !== null && <Tag label={companyName} tone="secondary" />}
          <Tag label={fund.riskLevel} />
          {fund.reasonNotBuyable !== null && (
            <Tag label={t(`fund:status.${fund.status}`)} tone="gold" />
          )}
        </View>
        <Caption>{terms}</Caption>
      </View>
      <View className="items-end">
        <Return value={returns.year} size="heading" strong />
        <Caption>{t('shelf.yearReturn')}</Caption>
      </View>
    </TouchableRow>
  );
}

export function ProductList(props: { companyId?: string; header: ReactElement }): ReactNode {
  const { t } = useTranslation('privateFund', { keyPrefix: 'shelf' });
  const action = { label: t('emptyAction'), onPress: () => openTab('Funds') };
  return (
    <PagedList
      pages={useFundPages({ type: 'private', companyId: props.companyId })}
      header={props.header}
      keyOf={(fund) => fund.code}
      renderRow={(fund) => <ProductRow fund={fund} />}
      footer={<PastReturnsNote />}
      empty={{ icon: Gem, title: t('noProducts'), hint: t('emptyHint'), action }}
    />
  );
}
