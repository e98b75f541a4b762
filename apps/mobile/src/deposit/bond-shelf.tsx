import { useListFunds } from '@hecang/api-client/fund';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAppNavigation } from '../core/navigation/use-app-navigation';
import { FundRow } from '../fund/fund-row';
import { Caption } from '../ui/Caption';
import { Card, Divided } from '../ui/Card';
import { PastReturnsNote } from '../ui/Footnote';
import { QueryPart } from '../ui/QueryPart';

const SHELF_SIZE = 5;

export function BondShelf(): ReactNode {
  const { t } = useTranslation('deposit', { keyPrefix: 'fixed' });
  const navigation = useAppNavigation();
  const funds = useListFunds({ type: 'bond', risk: 'R1,R2', buyable: 'true', period: 'year' });
  const showAll = (): void =>
    navigation.popTo('Tabs', { screen: 'Funds', params: { type: 'bond', risk: 'R2' } });
  return (
    <View className="gap-3">
      <Card title={t('bonds')} more={{ label: t('moreBonds'), onPress: showAll }} className="pb-1">
        <View className="flex-row justify-between gap-3">
          <Caption className="shrink">{t('bondsHint')}</Caption>
          <Caption>{t('bondsPeriod')}</Caption>
        </View>
        <QueryPart query={funds} bare>
          {({ items }) => (
            <Divided>
              {items.slice(0, SHELF_SIZE).map((fund) => (
                <FundRow key={fund.code} fund={fund} middle={null} />
              ))}
              {items.length === 0 && (
                <Caption className="py-6 text-center">{t('bondsEmpty')}</Caption>
              )}
            </Divided>
          )}
        </QueryPart>
      </Card>
      <PastReturnsNote />
    </View>
  );
}
