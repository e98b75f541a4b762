import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../core/navigation/use-app-navigation';
import { hasAccount, useUser } from '../core/session/use-user';
import { WelcomeCard } from '../home/welcome-card';
import { TradeButtons } from '../trade-proof/trade-buttons';
import { PastReturnsNote } from '../ui/Footnote';
import { Screen } from '../ui/Screen';
import { TextButton } from '../ui/TextButton';
import { CashBalance } from './cash-balance';
import { CashFactsCard } from './cash-facts-card';
import { YieldCard } from './yield-card';

function CashActions(): ReactNode {
  const { t } = useTranslation('cash');
  const navigation = useAppNavigation();
  return (
    <TradeButtons
      label={t('topUp.title')}
      onPress={() => navigation.navigate('TopUp')}
      lesser={{ label: t('withdraw.title'), onPress: () => navigation.navigate('Withdraw') }}
    />
  );
}

export function CashScreen(): ReactNode {
  const { t } = useTranslation('cash');
  const navigation = useAppNavigation();
  const isInvestor = hasAccount(useUser());
  const statement = isInvestor && (
    <TextButton label={t('statement.short')} onPress={() => navigation.navigate('CashStatement')} />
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
