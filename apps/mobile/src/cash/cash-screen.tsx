import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAppNavigation } from '../core/navigation/use-app-navigation';
import { hasAccount, useUser } from '../core/session/use-user';
import { WelcomeCard } from '../home/welcome-card';
import { useTradingBlock } from '../trade-proof/use-trading-block';
import { Button } from '../ui/Button';
import { Footnote, PastReturnsNote } from '../ui/Footnote';
import { Screen } from '../ui/Screen';
import { TextButton } from '../ui/TextButton';
import { CashBalance } from './cash-balance';
import { CashFactsCard } from './cash-facts-card';
import { YieldCard } from './yield-card';

function CashActions(): ReactNode {
  const { t } = useTranslation('cash');
  const navigation = useAppNavigation();
  const block = useTradingBlock();
  const look = { className: 'flex-1', disabled: block !== null };
  return (
    <>
      {block !== null && <Footnote text={block} />}
      <View className="flex-row gap-3">
        <Button
          {...look}
          label={t('withdraw.title')}
          variant="secondary"
          onPress={() => navigation.navigate('Withdraw')}
        />
        <Button {...look} label={t('topUp.title')} onPress={() => navigation.navigate('TopUp')} />
      </View>
    </>
  );
}

export function CashScreen(): ReactNode {
  const { t } = useTranslation('cash');
  const navigation = useAppNavigation();
  const isInvestor = hasAccount(useUser());
  const statement = isInvestor && (
    <TextButton
      label={t('statement.short')}
      tone="secondary"
      onPress={() => navigation.navigate('CashStatement')}
    />
  );
  return (
    <Screen title={t('title')} headerAction={statement} footer={<CashActions />}>
      {isInvestor ? <CashBalance /> : <WelcomeCard />}
      <YieldCard />
      <CashFactsCard isInvestor={isInvestor} />
      <PastReturnsNote />
    </Screen>
  );
}
