import { useGetCash } from '@hecang/api-client/cash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAssets } from '../assets/use-assets';
import { useAppNavigation } from '../core/navigation/use-app-navigation';
import { formatAmount, formatProfit, formatYield } from '../format/figures';
import { useTradingBlock } from '../trade-proof/use-trading-block';
import { Button } from '../ui/Button';
import { HeroCard, HeroSkeleton, HeroStats, HeroTotal } from '../ui/HeroCard';
import { QueryPart } from '../ui/QueryPart';

export function HomeCashCard(): ReactNode {
  const { t } = useTranslation(['cash', 'assets']);
  const navigation = useAppNavigation();
  const block = useTradingBlock();
  const query = useGetCash();
  const assets = useAssets().data;
  return (
    <QueryPart query={query} skeleton={<HeroSkeleton />}>
      {(cash) => (
        <HeroCard>
          <HeroTotal label={t('homeBalance')} value={formatAmount(cash.balance)}>
            <Button
              label={t('topUp.title')}
              variant="hero"
              compact
              disabled={block !== null}
              onPress={() => navigation.navigate('TopUp')}
            />
          </HeroTotal>
          <HeroStats
            stats={[
              { label: t('yesterdayIncome'), value: formatProfit(cash.yesterdayIncome) },
              {
                label: t('sevenDayYield'),
                value: formatYield(cash.sevenDayYield),
                isPublic: true,
              },
              {
                label: t('assets:totalShort'),
                value: formatAmount(assets?.total),
                onPress: () => navigation.navigate('Assets'),
              },
            ]}
          />
        </HeroCard>
      )}
    </QueryPart>
  );
}
