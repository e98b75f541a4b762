import type { FeeBill, FeeSum } from '@hecang/domain/insight/fee-bill.schema';
import Big from 'big.js';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { ScrollView } from 'react-native-virtualized-view';
import { openTab, useAppNavigation } from '../core/navigation/use-app-navigation';
import { formatAmount, formatYuan } from '../format/figures';
import { useMask } from '../ui/Amount';
import { Card, Divided, Divider } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { Footnote } from '../ui/Footnote';
import { HeroCard, HeroStats, HeroTotal } from '../ui/HeroCard';
import { MoneyRow } from '../ui/MoneyRow';
import type { Action } from '../ui/Touchable';

function FeeRow({ fees, ...action }: Action & { fees: FeeSum }): ReactNode {
  const { t } = useTranslation('profit', { keyPrefix: 'fees' });
  const saved = t('savedAmount', { amount: useMask()(formatYuan(fees.saved)) });
  return (
    <MoneyRow
      {...action}
      hint={Big(fees.saved).gt(0) ? saved : undefined}
      amount={formatYuan(fees.paid)}
      note={t('orderCount', { count: fees.orderCount })}
    />
  );
}

export function FeeBillCards({ bill, year }: { bill: FeeBill; year: string }): ReactNode {
  const { t } = useTranslation('profit', { keyPrefix: 'fees' });
  const { push } = useAppNavigation();
  if (bill.orderCount === 0) {
    const action = { label: t('emptyAction'), onPress: () => openTab('Funds') };
    return (
      <EmptyState
        icon={ReceiptText}
        title={t('empty', { year })}
        hint={t('emptyHint')}
        action={action}
      />
    );
  }
  // A year may hold hundreds of funds. In this scroll view their list draws only the rows in reach.
  return (
    <ScrollView showsVerticalScrollIndicator={false}>
      <View className="gap-3 pb-6">
        <HeroCard>
          <HeroTotal label={t('paidIn', { year })} value={formatAmount(bill.paid)} />
          <HeroStats
            stats={[
              { label: t('saved'), value: formatAmount(bill.saved) },
              {
                label: t('orders'),
                value: t('orderCount', { count: bill.orderCount }),
                isPublic: true,
              },
            ]}
          />
        </HeroCard>
        <Card title={t('byKind')} className="pb-1">
          <Divided>
            {bill.byKind.map(({ kind, ...fees }) => (
              <FeeRow
                key={kind}
                label={t(`kind.${kind}`)}
                fees={fees}
                onPress={() => push('Orders', { kind })}
              />
            ))}
          </Divided>
        </Card>
        <Card title={t('byFund')} className="pb-1">
          <FlatList
            data={bill.byFund}
            keyExtractor={({ fundCode }) => fundCode}
            renderItem={({ item: { fundCode, fundName, ...fees } }) => (
              <FeeRow label={fundName} fees={fees} onPress={() => push('Orders', { fundCode })} />
            )}
            ItemSeparatorComponent={Divider}
          />
        </Card>
        <Footnote text={t('note')} />
      </View>
    </ScrollView>
  );
}
