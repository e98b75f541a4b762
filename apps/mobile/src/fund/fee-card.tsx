import type { FundTerms } from '@hecang/domain/fund/fund-terms.schema';
import { minimumOf } from '@hecang/domain/private-fund/subscription.rules';
import Big from 'big.js';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../core/navigation/use-app-navigation';
import { Card } from '../ui/Card';
import { FeeCalculator } from './fee-calculator';
import { SubscriptionRates } from './subscription-rates';

export function FeeCard({ fund }: { fund: FundTerms }): ReactNode {
  const { t } = useTranslation('fund', { keyPrefix: 'fee' });
  const navigation = useAppNavigation();
  const { code, standardFeeRate, discountExcluded } = fund;
  return (
    <Card
      title={t('subscription')}
      more={{ label: t('more'), onPress: () => navigation.navigate('FundRules', { code }) }}
    >
      <SubscriptionRates fund={fund} />
      {standardFeeRate !== null && Big(standardFeeRate).gt(0) && (
        <FeeCalculator terms={{ standardFeeRate, discountExcluded }} minimum={minimumOf(fund)} />
      )}
    </Card>
  );
}
