import { chooseMainCard, removeCard } from '@hecang/api-client/card-change';
import { cardLabel, type BankCard } from '@hecang/domain/payment/bank-card.schema';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { TradePasswordSheet } from '../trade-proof/trade-password-sheet';
import { useTrade } from '../trade-proof/use-trade';
import { FailureBanner } from '../ui/Banner';
import { Card, Divider } from '../ui/Card';
import { TextButton } from '../ui/TextButton';
import { toast } from '../ui/Toast';
import { CardFace } from './card-face';

const CALLS = { makeMain: chooseMainCard, remove: removeCard };

export function SpareCard({ card, disabled }: { card: BankCard; disabled: boolean }): ReactNode {
  const { t } = useTranslation('bankCard');
  const trade = useTrade();

  const start = (change: keyof typeof CALLS): void =>
    trade.start({
      summary: t(`${change}Summary`, { card: cardLabel(card) }),
      passwordOnly: true,
      send: (proof) => CALLS[change](card.id, proof),
      onDone: () => toast(t(`${change}Done`)),
    });

  return (
    <Card className="gap-3">
      <CardFace card={card} />
      {!trade.request && <FailureBanner error={trade.error} />}
      <Divider />
      <View className="-mb-3 -mt-2 flex-row">
        <TextButton
          label={t('remove')}
          tone="danger"
          disabled={disabled}
          onPress={() => start('remove')}
          className="flex-1"
        />
        <TextButton
          label={t('makeMain')}
          disabled={disabled}
          onPress={() => start('makeMain')}
          className="flex-1"
        />
      </View>
      <TradePasswordSheet trade={trade} />
    </Card>
  );
}
