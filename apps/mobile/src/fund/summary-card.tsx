import { timeOf } from '@hecang/domain/calendar/business-date';
import type { Fund } from '@hecang/domain/fund/fund.schema';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatNav, formatYield } from '../format/figures';
import { Caption } from '../ui/Caption';
import { Card } from '../ui/Card';
import { Return } from '../ui/Change';
import { Heading } from '../ui/Heading';
import { Stat } from '../ui/Stat';
import { Tag } from '../ui/Tag';
import { Text } from '../ui/Text';
import { formatNavDate, formatRank } from './fund-formats';
import { RatingStars } from './rating-stars';
import { useLiveEstimate } from './use-live-estimate';

/** They go under the main figure together when it leaves them no room. */
const LESSER_STATS = 'flex-row gap-5';

function NavStats({ fund }: { fund: Fund }): ReactNode {
  const { t } = useTranslation('fund');
  const rank = formatRank(fund.rank, fund.rankedCount);
  const date = formatNavDate(fund.navDate);
  return (
    <>
      <Stat label={fund.rank === null ? t('period.year') : t('summary.ranked', { rank })}>
        <Return value={fund.returns.year} size="display" strong />
      </Stat>
      <View className={LESSER_STATS}>
        <Stat label={t(fund.currency === 'USD' ? 'summary.usdNav' : 'summary.nav', { date })}>
          <Text size="heading" strong>
            {formatNav(fund.nav)}
          </Text>
        </Stat>
        <Stat label={t('figure.dayChange')}>
          <Return value={fund.dayChange} size="heading" strong />
        </Stat>
      </View>
    </>
  );
}

function YieldStats({ fund }: { fund: Fund }): ReactNode {
  const { t } = useTranslation('fund');
  return (
    <>
      <Stat label={t('summary.yield', { date: formatNavDate(fund.navDate) })}>
        <Text size="display" tone="rise" strong>
          {formatYield(fund.sevenDayYield)}
        </Text>
      </Stat>
      <View className={LESSER_STATS}>
        <Stat label={t('figure.incomePer10k')}>
          <Text size="heading" strong>
            {formatNav(fund.incomePer10k)}
          </Text>
        </Stat>
        <Stat label={t('period.year')}>
          <Return value={fund.returns.year} size="heading" strong />
        </Stat>
      </View>
    </>
  );
}

function EstimateLine({ fund }: { fund: Fund }): ReactNode {
  const { t } = useTranslation('fund', { keyPrefix: 'summary' });
  const live = useLiveEstimate(fund);
  if (!live) return null;
  return (
    <View className="mt-2 flex-row flex-wrap items-center gap-x-1.5 rounded-lg bg-page px-2 py-1.5">
      <Caption tone="secondary">{t('estimate', { time: timeOf(live.estimateAt) })}</Caption>
      <Text size="label">{formatNav(live.estimate)}</Text>
      <Return value={live.estimateChange} size="label" strong className="grow" />
      <Caption tone="secondary">{t('estimateNote')}</Caption>
    </View>
  );
}

export function SummaryCard({ fund }: { fund: Fund }): ReactNode {
  const { t } = useTranslation(['core', 'fund']);
  return (
    <Card className="gap-1">
      <Heading selectable>{fund.name}</Heading>
      <View className="flex-row flex-wrap items-center gap-1.5">
        <Caption selectable>{fund.code}</Caption>
        <Tag label={t(`fundType.${fund.type}`)} />
        <Tag label={t(`productRisk.${fund.riskLevel}`)} />
        <RatingStars rating={fund.rating} />
        {fund.reasonNotBuyable !== null && (
          <Tag label={t(`fund:status.${fund.status}`)} tone="gold" />
        )}
      </View>
      <View className="mt-1 flex-row flex-wrap items-end justify-between gap-x-3 gap-y-2">
        {fund.type === 'money' ? <YieldStats fund={fund} /> : <NavStats fund={fund} />}
      </View>
      <EstimateLine fund={fund} />
    </Card>
  );
}
