import { addCard } from '@hecang/api-client/card-change';
import { newCardSchema } from '@hecang/domain/payment/bank-card.schema';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { IdentityField } from '../account-opening/identity-field';
import { useAppNavigation } from '../core/navigation/use-app-navigation';
import { useUser } from '../core/session/use-user';
import { TradeFooter } from '../trade-proof/trade-footer';
import { useTrade } from '../trade-proof/use-trade';
import { Card } from '../ui/Card';
import { Fact } from '../ui/Fact';
import { Footnote } from '../ui/Footnote';
import { Screen } from '../ui/Screen';
import { toast } from '../ui/Toast';

export function AddCardScreen(): ReactNode {
  const { t } = useTranslation('bankCard');
  const navigation = useAppNavigation();
  const user = useUser();
  const trade = useTrade();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(newCardSchema),
    mode: 'onTouched',
    defaultValues: { cardNumber: '', bankMobile: user?.mobile ?? '' },
  });

  const submit = handleSubmit((card) =>
    trade.start({
      summary: t('addSummary', { last4: card.cardNumber.slice(-4) }),
      passwordOnly: true,
      send: (proof) => addCard({ ...card, ...proof }),
      onDone: () => {
        toast(t('added'));
        navigation.goBack();
      },
    }),
  );

  return (
    <Screen
      title={t('add')}
      footer={<TradeFooter trade={trade} label={t('confirmAdd')} onPress={submit} />}
    >
      <Card>
        <Fact label={t('holder')} value={user?.realName ?? undefined} />
        <Fact label={t('idNumber')} value={user?.idNumberMasked ?? undefined} />
      </Card>
      <Card className="gap-3">
        <IdentityField control={control} name="cardNumber" onSubmit={submit} />
        <IdentityField control={control} name="bankMobile" onSubmit={submit} />
      </Card>
      <Footnote text={t('ownOnly')} />
    </Screen>
  );
}
