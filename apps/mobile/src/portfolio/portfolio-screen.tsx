import { useGetPortfolio, useListPortfolioVersions } from '@hecang/api-client/portfolio';
import type { PortfolioDetail } from '@hecang/domain/portfolio/portfolio.schema';
import { stakeTotals } from '@hecang/domain/portfolio/stake.rules';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAppNavigation } from '../core/navigation/use-app-navigation';
import { formatYuan } from '../format/figures';
import { useMask } from '../ui/Amount';
import { Avatar } from '../ui/Avatar';
import { Card, RowsCard } from '../ui/Card';
import { Columns } from '../ui/Columns';
import { PastReturnsNote } from '../ui/Footnote';
import { ListRow } from '../ui/ListRow';
import { QueryPart } from '../ui/QueryPart';
import { Screen } from '../ui/Screen';
import { Text } from '../ui/Text';
import { CompositionCard } from './composition-card';
import { FollowCard } from './follow-card';
import { PortfolioActions } from './portfolio-actions';
import { PortfolioSummaryCard } from './portfolio-summary-card';
import { RebalanceBanner } from './rebalance-banner';
import { ReturnChartCard } from './return-chart-card';
import { useStake } from './use-own-portfolios';
import { VersionEntry } from './version-entry';

function StakeLink({ id }: { id: string }): ReactNode {
  const { t } = useTranslation('portfolio', { keyPrefix: 'detail' });
  const { navigate } = useAppNavigation();
  const [stake, mask] = [useStake(id).data, useMask()];
  if (!stake || (stake.legs.length === 0 && stake.openTradeId === null)) return null;
  return (
    <RowsCard>
      <ListRow
        label={t('stake')}
        tag={stake.openTradeId ? t('confirming') : undefined}
        value={mask(formatYuan(stakeTotals(stake.legs).marketValue))}
        onPress={() => navigate('Stake', { id })}
      />
    </RowsCard>
  );
}

function LatestVersionCard({ id, version }: PortfolioDetail): ReactNode {
  const { t } = useTranslation('portfolio', { keyPrefix: 'detail' });
  const { navigate } = useAppNavigation();
  const versions = useListPortfolioVersions(id);
  const onPress = (): void => navigate('PortfolioVersions', { id });
  return (
    <Card title={t('latest')} more={{ label: t('all', { count: version - 1 }), onPress }}>
      <QueryPart query={versions} bare>
        {({ items: [latest] }) => latest && <VersionEntry entry={latest} />}
      </QueryPart>
    </Card>
  );
}

function InstitutionCard({ institution, introduction }: PortfolioDetail): ReactNode {
  return (
    <Card className="gap-2">
      <View className="flex-row items-center gap-2.5">
        <Avatar name={institution} />
        <Text strong className="shrink">
          {institution}
        </Text>
      </View>
      <Text size="label" tone="secondary">
        {introduction}
      </Text>
    </Card>
  );
}

export function PortfolioScreen({ id }: { id: string }): ReactNode {
  const { t } = useTranslation('portfolio');
  const query = useGetPortfolio(id);
  const footer = query.data && <PortfolioActions portfolio={query.data} />;
  return (
    <Screen broad title={t('detail.title')} footer={footer}>
      <QueryPart query={query}>
        {(portfolio) => (
          <>
            <Columns>
              <>
                <PortfolioSummaryCard portfolio={portfolio} />
                <RebalanceBanner id={id} />
                <StakeLink id={id} />
                <ReturnChartCard id={id} />
                <FollowCard portfolio={portfolio} />
              </>
              <>
                <CompositionCard funds={portfolio.funds} />
                {portfolio.version > 1 && <LatestVersionCard {...portfolio} />}
                <InstitutionCard {...portfolio} />
              </>
            </Columns>
            <PastReturnsNote />
          </>
        )}
      </QueryPart>
    </Screen>
  );
}
