import { chargedFeeRate, feeAtRate } from '@hecang/domain/fund/subscription-fee.rules';
import type { Decimal } from '@hecang/domain/number/decimal';
import type { PortfolioDetail } from '@hecang/domain/portfolio/portfolio.schema';
import { splitByWeight } from '@hecang/domain/portfolio/weights.rules';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatPercent, formatRate, formatYuan } from '../format/figures';
import { Caption } from '../ui/Caption';
import { Card, Divided } from '../ui/Card';
import { FundName } from '../ui/FundTitle';
import { ROW } from '../ui/ListRow';
import { Text } from '../ui/Text';

type PurchaseLeg = PortfolioDetail['funds'][number] & Record<'share' | 'rate' | 'fee', Decimal>;

export const splitPurchase = (funds: PortfolioDetail['funds'], amount: Decimal): PurchaseLeg[] =>
  splitByWeight(amount, funds).map((leg) => {
    const rate = chargedFeeRate({ ...leg, standardFeeRate: leg.standardFeeRate ?? '0' });
    return { ...leg, rate, fee: feeAtRate(leg.share, rate) };
  });

export function PurchaseSplitCard({ legs }: { legs: readonly PurchaseLeg[] }): ReactNode {
  const { t } = useTranslation('portfolio', { keyPrefix: 'buy' });
  return (
    <Card title={t('split')} className="pb-1">
      <Divided>
        {legs.map(({ code, name, weight, share, rate, fee }) => (
          <View key={code} className={ROW}>
            <View className="flex-1">
              <FundName name={name} size="label" />
              <Caption>
                {t('legShare', { weight: formatPercent(weight), rate: formatRate(rate) })}
              </Caption>
            </View>
            <View className="items-end">
              <Text size="label" strong>
                {formatYuan(share)}
              </Text>
              <Caption>{t('legFee', { fee: formatYuan(fee) })}</Caption>
            </View>
          </View>
        ))}
      </Divided>
    </Card>
  );
}
