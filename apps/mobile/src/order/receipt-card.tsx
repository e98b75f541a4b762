import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Amount } from '../ui/Amount';
import { Caption } from '../ui/Caption';
import { Card, Divided } from '../ui/Card';
import { Text } from '../ui/Text';
import { receiptLines, type ConfirmedOrder, type ReceiptLine } from './receipt-lines';

const LOTS_AT_FIRST = 5;

function Line({ line, strong }: { line: ReceiptLine; strong: boolean }): ReactNode {
  const Figure = line.isPublic ? Text : Amount;
  return (
    <View className="py-2.5">
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Text size="label" strong={strong}>
          {line.label}
        </Text>
        <Figure size="label" strong={strong}>
          {line.result}
        </Figure>
      </View>
      {line.working.map((working) => (
        <Figure key={working} size="caption" tone="muted">
          {working}
        </Figure>
      ))}
    </View>
  );
}

/** Everything needed to check a confirmed order with a calculator. */
export function ReceiptCard({ order }: { order: ConfirmedOrder }): ReactNode {
  const { t } = useTranslation('order', { keyPrefix: 'receipt' });
  const [shown, setShown] = useState(LOTS_AT_FIRST);
  const lots = order.soldLots ?? [];
  const lines = receiptLines(order, lots.slice(0, shown));
  const count = lots.length - shown;
  const showAll = { label: t('moreLots', { count }), onPress: () => setShown(lots.length) };
  return (
    <Card title={t('title')} more={count > 0 ? showAll : undefined}>
      <Divided>
        {lines.map((line, index) => (
          <Line key={index} line={line} strong={index === lines.length - 1} />
        ))}
        <Caption className="pt-2.5">{t('rounding')}</Caption>
      </Divided>
    </Card>
  );
}
