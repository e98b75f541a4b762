import type { Holding } from '@hecang/domain/holding/holding.schema';
import { addDays } from '@hecang/domain/calendar/business-date';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useToday } from '../core/time/business-time';
import { formatAmount } from '../format/figures';
import { HeroCard, HeroTotal } from '../ui/HeroCard';
import { ProfitStats } from './profit-stats';
import { useProfitSources } from './use-holding';

export function HoldingHero({ holding }: { holding: Holding }): ReactNode {
  const { t } = useTranslation('assets');
  const { fundCode, portfolioId, navDate } = holding;
  const yesterday = addDays(useToday(), -1);
  const profitDate = navDate && navDate < yesterday ? navDate : yesterday;
  const sources = useProfitSources({ from: profitDate, to: profitDate }).data?.items;
  const own = sources?.find(
    (each) => each.fundCode === fundCode && each.portfolioId === portfolioId,
  );
  return (
    <HeroCard>
      <HeroTotal label={t('holding.value')} value={formatAmount(holding.marketValue)} />
      <ProfitStats
        {...holding}
        profitDate={profitDate}
        yesterdayProfit={sources && (own?.profit ?? 0)}
      />
    </HeroCard>
  );
}
