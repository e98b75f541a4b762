import type { FundChart } from '@hecang/domain/fund/fund-history.schema';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatYuan } from '../format/figures';
import { useMask } from '../ui/Amount';
import { LegendChart, LegendKey, type Line } from '../ui/chart/LegendChart';
import { describeDistribution } from './fund-formats';
import { useOwnTrades } from './use-own-trades';

const MARK_TONES = { distribution: 'chart-plum', buy: 'rise', sell: 'fall' } as const;
/** A finger cannot land on one day of many, so an event is read out within this share of the width. */
const REACH = 0.015;

export type ChartView = 'totalReturn' | 'nav' | 'sevenDayYield';

interface ChartEvent {
  kind: keyof typeof MARK_TONES;
  index: number;
  text: string;
}

function useChartEvents(code: string, points: FundChart['points']): ChartEvent[] {
  const { t } = useTranslation('fund', { keyPrefix: 'chart.marks' });
  const mask = useMask();
  const trades = useOwnTrades(code, points[0]?.date).map(({ side, tradeDate, amount }) => ({
    kind: side,
    index: points.findIndex(({ date }) => date === tradeDate),
    text: `${t(side)} ${mask(formatYuan(amount))}`,
  }));
  const distributions = points.flatMap(({ distribution }, index): ChartEvent[] =>
    distribution ? [{ kind: 'distribution', index, text: describeDistribution(distribution) }] : [],
  );
  return [...distributions, ...trades.filter(({ index }) => index >= 0)];
}

interface FundTrendProps {
  code: string;
  chart: FundChart;
  view: ChartView;
}

export function FundTrend({ code, chart: { points, index }, view }: FundTrendProps): ReactNode {
  const { t } = useTranslation('fund');
  const events = useChartEvents(code, points);
  const dates = points.map(({ date }) => date);
  const isReturn = view === 'totalReturn';
  const label = t(isReturn ? 'chart.fund' : `figure.${view}`);
  const lines = useMemo((): Line[] => {
    const own: Line = { label, tone: 'primary', values: points.map((point) => point[view]) };
    if (!isReturn || !index) return [own];
    const values = points.map((point) => point.indexReturn);
    return [own, { label: index.name, tone: 'chart-gold', values }];
  }, [label, points, view, isReturn, index]);

  const keys = [...new Set(events.map(({ kind }) => kind))].map((kind) => (
    <LegendKey key={kind} tone={MARK_TONES[kind]} label={t(`chart.marks.${kind}`)} />
  ));

  function eventNear(scrubbed: number): ReactNode {
    const distance = (event: ChartEvent): number => Math.abs(event.index - scrubbed);
    const [nearest] = [...events].sort((a, b) => distance(a) - distance(b));
    if (!nearest || distance(nearest) > points.length * REACH) return null;
    const texts = events.filter((event) => event.index === nearest.index).map(({ text }) => text);
    const text = `${dates[nearest.index]?.slice(5)} ${texts.join(' · ')}`;
    return <LegendKey tone={MARK_TONES[nearest.kind]} label={text} />;
  }

  return (
    <LegendChart
      measure={view}
      dates={dates}
      lines={lines}
      marks={events.map((event) => ({ index: event.index, tone: MARK_TONES[event.kind] }))}
      renderNote={(scrubbed) => (scrubbed === null ? null : eventNear(scrubbed)) ?? keys}
    />
  );
}
