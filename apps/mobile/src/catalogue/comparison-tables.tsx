import type { FundDetail } from '@hecang/domain/fund/fund.schema';
import { YEARLY_FEES } from '@hecang/domain/fund/share-class.rules';
import { RETURN_PERIODS } from '@hecang/domain/fund/period.rules';
import { chargedFeeRate } from '@hecang/domain/fund/subscription-fee.rules';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { formatPercent, formatRate } from '../format/figures';
import { formatRank, formatSize } from '../fund/fund-formats';
import { RatingStars } from '../fund/rating-stars';
import { Caption } from '../ui/Caption';
import { Card, Divided } from '../ui/Card';
import { Return } from '../ui/Change';
import { Dot } from '../ui/chart/Dot';
import { toneOfCompared } from './compared-tones';

const COLUMN_WIDTH = 62;

type Row = [label: string, cell: (fund: FundDetail, place: number) => ReactNode];

const NAMES: Row = [
  '',
  ({ name }, place) => (
    <View className="max-w-full items-end gap-1 pl-2">
      <Dot tone={toneOfCompared(place)} />
      <Caption tone="ink" className="text-right">
        {name}
      </Caption>
    </View>
  ),
];

/** Where the columns leave no room for a label, it goes on a line above them. */
function Table({
  title,
  funds,
  rows,
}: {
  title: string;
  funds: FundDetail[];
  rows: Row[];
}): ReactNode {
  const flexBasis = funds.length * COLUMN_WIDTH * useWindowDimensions().fontScale;
  return (
    <Card title={title}>
      <Divided>
        {[NAMES, ...rows].map(([label, cell]) => (
          <View key={label} className="flex-row flex-wrap items-center py-2">
            <Caption tone="secondary" className="min-w-16">
              {label}
            </Caption>
            <View className="shrink grow flex-row" style={{ flexBasis }}>
              {funds.map((fund, place) => (
                <View key={fund.code} className="flex-1 items-end">
                  {cell(fund, place)}
                </View>
              ))}
            </View>
          </View>
        ))}
      </Divided>
    </Card>
  );
}

const plain = (label: string, textOf: (fund: FundDetail) => string): Row => [
  label,
  (fund) => <Caption tone="ink">{textOf(fund)}</Caption>,
];

const subscriptionRateOf = ({ standardFeeRate, discountExcluded }: FundDetail): string =>
  formatRate(standardFeeRate && chargedFeeRate({ standardFeeRate, discountExcluded }));

export function ComparisonTables({ funds }: { funds: FundDetail[] }): ReactNode {
  const { t } = useTranslation(['fund', 'catalogue']);
  const returns = RETURN_PERIODS.map((period): Row => [
    t(`period.${period}`),
    (fund) => <Return value={fund.returns[period]} size="caption" strong />,
  ]);
  const risks: Row[] = [
    plain(t('catalogue:filter.risk'), (fund) => fund.riskLevel),
    plain(t('figure.maxDrawdown'), (fund) => formatPercent(fund.maxDrawdown)),
    plain(t('figure.volatility'), (fund) => formatPercent(fund.volatility)),
    plain(t('returns.rank'), (fund) => formatRank(fund.rank, fund.rankedCount)),
    [t('figure.rating'), (fund) => <RatingStars rating={fund.rating} />],
  ];
  const costs = [
    plain(t('fee.subscription'), subscriptionRateOf),
    ...YEARLY_FEES.map((fee) => plain(t(`yearly.${fee}`), (fund) => formatRate(fund[fee]))),
    plain(t('profile.size'), (fund) => formatSize(fund.size)),
  ];
  return (
    <>
      <Table title={t('catalogue:compare.returns')} funds={funds} rows={returns} />
      <Table title={t('catalogue:compare.risk')} funds={funds} rows={risks} />
      <Table title={t('catalogue:compare.costs')} funds={funds} rows={costs} />
    </>
  );
}
