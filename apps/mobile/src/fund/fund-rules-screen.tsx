import { useGetFund } from '@hecang/api-client/fund';
import { hasUnknownLock, isBuyable } from '@hecang/domain/fund/fund-terms.rules';
import type { FundDetail } from '@hecang/domain/fund/fund.schema';
import { YEARLY_FEES } from '@hecang/domain/fund/share-class.rules';
import { minimumOf } from '@hecang/domain/private-fund/subscription.rules';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatRate, formatYuan } from '../format/figures';
import { Banner } from '../ui/Banner';
import { Caption } from '../ui/Caption';
import { Card } from '../ui/Card';
import { Fact } from '../ui/Fact';
import { FundTitle } from '../ui/FundTitle';
import { QueryView } from '../ui/QueryView';
import { Screen } from '../ui/Screen';
import { LadderFacts } from './ladder-facts';
import { SubscriptionRates } from './subscription-rates';
import { TradingDatesCard } from './trading-dates-card';

function FeeCards({ fund }: { fund: FundDetail }): ReactNode {
  const { t } = useTranslation('fund');
  return (
    <>
      <Card title={t('fee.subscription')}>
        <SubscriptionRates fund={fund} />
        <Caption className="mt-1">{t('fee.formula')}</Caption>
      </Card>
      <Card title={t('ladder.title')}>
        <LadderFacts ladder={fund.redemptionLadder} />
        <Caption className="mt-1">{t('ladder.note')}</Caption>
      </Card>
      <Card title={t('yearly.title')}>
        {YEARLY_FEES.map((fee) => (
          <Fact key={fee} label={t(`yearly.${fee}`)} value={formatRate(fund[fee])} />
        ))}
        <Caption className="mt-1">{t('yearly.note')}</Caption>
      </Card>
    </>
  );
}

function LimitsCard({ fund }: { fund: FundDetail }): ReactNode {
  const { t } = useTranslation('fund', { keyPrefix: 'rules' });
  const { dailyCap, holdingDays: days } = fund;
  return (
    <Card title={t('limits')}>
      <Fact label={t('minimum')} value={formatYuan(minimumOf(fund))} />
      <Fact label={t('dailyCap')} value={dailyCap ? formatYuan(dailyCap) : t('none')} />
      <Fact
        label={t('holding')}
        value={days ? t('days', { days }) : t(hasUnknownLock(fund) ? 'unknown' : 'none')}
      />
    </Card>
  );
}

export function FundRulesScreen({ code }: { code: string }): ReactNode {
  const { t } = useTranslation('fund');
  const query = useGetFund(code);
  return (
    <Screen title={t('rules.title')}>
      <QueryView query={query}>
        {(fund) => (
          <>
            <Card>
              <FundTitle fund={fund} />
            </Card>
            {fund.reasonNotBuyable !== null && <Banner text={fund.reasonNotBuyable} />}
            <FeeCards fund={fund} />
            {isBuyable(fund) && <TradingDatesCard fund={fund} side="buy" />}
            {fund.status !== 'closed' && <TradingDatesCard fund={fund} side="sell" />}
            <LimitsCard fund={fund} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
