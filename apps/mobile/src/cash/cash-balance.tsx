import { useGetCash } from '@hecang/api-client/cash';
import { useListCashMoves } from '@hecang/api-client/cash-move';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatAmount, formatNav, formatProfit } from '../format/figures';
import { Banner } from '../ui/Banner';
import { RowsCard } from '../ui/Card';
import { HeroCard, HeroSkeleton, HeroStats, HeroTotal } from '../ui/HeroCard';
import { QueryPart } from '../ui/QueryPart';
import { CashMoveRow } from './cash-move-row';

function UnfinishedMoves(): ReactNode {
  const moves = useListCashMoves().data?.items.filter((move) => move.finishedAt === null) ?? [];
  if (moves.length === 0) return null;
  return (
    <RowsCard>
      {moves.map((move) => (
        <CashMoveRow key={move.id} move={move} />
      ))}
    </RowsCard>
  );
}

export function CashBalance(): ReactNode {
  const { t } = useTranslation('cash');
  const query = useGetCash();
  return (
    <QueryPart query={query} skeleton={<HeroSkeleton />}>
      {(cash) => (
        <>
          <HeroCard>
            <HeroTotal label={t('balance')} value={formatAmount(cash.balance)} />
            <HeroStats
              stats={[
                { label: t('yesterdayIncome'), value: formatProfit(cash.yesterdayIncome) },
                { label: t('totalIncome'), value: formatProfit(cash.totalIncome) },
                { label: t('incomePer10k'), value: formatNav(cash.incomePer10k), isPublic: true },
              ]}
            />
          </HeroCard>
          {cash.yesterdayIncome === null && <Banner icon={Clock} text={t('incomeLate')} />}
          <UnfinishedMoves />
        </>
      )}
    </QueryPart>
  );
}
