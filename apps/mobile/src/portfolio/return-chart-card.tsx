import { useGetPortfolioChart } from '@hecang/api-client/portfolio';
import type { PortfolioChart } from '@hecang/domain/portfolio/portfolio.schema';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Caption } from '../ui/Caption';
import { Card } from '../ui/Card';
import { LegendChart, LegendKey, type Line } from '../ui/chart/LegendChart';
import type { Mark } from '../ui/chart/TrendChart';
import { useChartPeriod } from '../ui/chart/use-chart-period';
import { QueryPart } from '../ui/QueryPart';

const REBALANCE_TONE = 'chart-plum';

function ReturnTrend({ points, index, rebalanceDates }: PortfolioChart): ReactNode {
  const { t } = useTranslation('portfolio', { keyPrefix: 'detail' });
  const dates = points.map(({ date }) => date);
  const own = points.map((point) => point.totalReturn);
  const benchmark = points.map((point) => point.indexReturn);
  const lines: Line[] = [{ label: t('own'), tone: 'primary', values: own }];
  if (index) lines.push({ label: index.name, tone: 'chart-gold', values: benchmark });
  const marks = rebalanceDates
    .map((date): Mark => ({ index: dates.indexOf(date), tone: REBALANCE_TONE }))
    .filter((mark) => mark.index >= 0);
  const key = marks.length > 0 && <LegendKey tone={REBALANCE_TONE} label={t('rebalanced')} />;
  return <LegendChart measure="totalReturn" {...{ dates, lines, marks }} renderNote={() => key} />;
}

export function ReturnChartCard({ id }: { id: string }): ReactNode {
  const { t } = useTranslation('portfolio');
  const { period, periodChips, placeholderData } = useChartPeriod();
  const query = useGetPortfolioChart(id, { period }, { query: { placeholderData } });
  return (
    <Card>
      <QueryPart query={query} bare>
        {(chart) => <ReturnTrend {...chart} />}
      </QueryPart>
      {periodChips}
      <Caption className="mt-2">{t('detail.chartNote')}</Caption>
    </Card>
  );
}
