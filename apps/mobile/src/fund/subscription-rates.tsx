import type { FundTerms } from '@hecang/domain/fund/fund-terms.schema';
import { chargedFeeRate, isDiscounted } from '@hecang/domain/fund/subscription-fee.rules';
import Big from 'big.js';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatRate } from '../format/figures';
import { Fact } from '../ui/Fact';
import { Tag } from '../ui/Tag';
import { Text } from '../ui/Text';

export function SubscriptionRates({ fund }: { fund: FundTerms }): ReactNode {
  const { t } = useTranslation('fund', { keyPrefix: 'fee' });
  const { standardFeeRate } = fund;
  if (standardFeeRate === null) return <Fact label={t('subscription')} value={t('unknown')} />;

  const discounted = isDiscounted(fund);
  const whyNot = Big(standardFeeRate).eq(0) ? 'free' : 'excluded';
  return (
    <>
      <Fact label={t('standardRate')}>
        <Text size="label" tone="secondary" className={discounted ? 'line-through' : ''}>
          {formatRate(standardFeeRate)}
        </Text>
      </Fact>
      <Fact
        label={t('chargedRate')}
        value={formatRate(chargedFeeRate({ ...fund, standardFeeRate }))}
        strong
      >
        <Tag tone="gold" label={t(discounted ? 'discounted' : whyNot)} />
      </Fact>
    </>
  );
}
