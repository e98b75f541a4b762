import { useListCards } from '@hecang/api-client/bank-card';
import { cardLabel } from '@hecang/domain/payment/bank-card.schema';
import type { PlanDetail } from '@hecang/domain/plan/plan.schema';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AssessmentReminder } from '../assessment/assessment-reminder';
import { useAppNavigation } from '../core/navigation/use-app-navigation';
import { formatUnits } from '../format/amount-words';
import { formatAmount, formatNav } from '../format/figures';
import { useMask } from '../ui/Amount';
import { RowsCard } from '../ui/Card';
import { Fact } from '../ui/Fact';
import { HeroCard, HeroStats, HeroTotal } from '../ui/HeroCard';
import { TextButton } from '../ui/TextButton';
import { PlanSummary } from './plan-summary';
import { ShortfallBanner } from './shortfall-banner';

function TotalsCard({ plan }: { plan: PlanDetail }): ReactNode {
  const { t } = useTranslation('plan', { keyPrefix: 'detail' });
  const { navigate } = useAppNavigation();
  const toHolding = (): void => navigate('Holding', { code: plan.fundCode });
  return (
    <HeroCard>
      <HeroTotal label={t('invested')} value={formatAmount(plan.invested)}>
        {plan.averageCost !== null && (
          <TextButton label={t('holding')} tone="on-hero-soft" chevron onPress={toHolding} />
        )}
      </HeroTotal>
      <HeroStats
        stats={[
          { label: t('runCount'), value: String(plan.runCount), isPublic: true },
          { label: t('averageCost'), value: formatNav(plan.averageCost), isPublic: true },
          { label: t('nav'), value: formatNav(plan.fund.nav), isPublic: true },
        ]}
      />
    </HeroCard>
  );
}

export function PlanCards({ plan }: { plan: PlanDetail }): ReactNode {
  const { t } = useTranslation('plan');
  const { navigate } = useAppNavigation();
  const mask = useMask();
  const card = useListCards().data?.items.find(({ id }) => id === plan.cardId);
  return (
    <>
      {plan.status === 'active' && <ShortfallBanner plan={plan} />}
      {plan.status === 'active' && <AssessmentReminder />}
      <RowsCard>
        <PlanSummary plan={plan} onPress={() => navigate('FundDetail', { code: plan.fundCode })} />
        <View className="py-1.5">
          <Fact
            label={t('form.source')}
            value={card ? cardLabel(card) : t(`source.${plan.source}`)}
          />
          <Fact label={t('detail.units')} value={mask(formatUnits(plan.units))} />
        </View>
      </RowsCard>
      <TotalsCard plan={plan} />
    </>
  );
}
