import type { BusinessDate } from '@hecang/domain/calendar/business-date';
import Big from 'big.js';
import { useMemo, useState, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  formatAmount,
  formatNav,
  formatReturn,
  formatYield,
  toneOfChange,
  type Figure,
} from '../../format/figures';
import type { ColorName } from '../../theme/tokens';
import { Caption } from '../Caption';
import { Dot } from './Dot';
import { TrendChart, type Mark } from './TrendChart';

const roundPercent = (fraction: number): string => `${Big(fraction).times(100).toFixed()}%`;

const MEASURES = {
  totalReturn: { legend: formatReturn, axis: roundPercent },
  sevenDayYield: { legend: formatYield, axis: roundPercent },
  nav: { legend: formatNav, axis: formatNav },
  level: { legend: formatAmount, axis: String },
};

export interface Line {
  label: string;
  tone: ColorName;
  values: readonly Figure[];
}

interface LegendChartProps {
  measure: keyof typeof MEASURES;
  dates: readonly BusinessDate[];
  lines: readonly Line[];
  marks?: readonly Mark[];
  /** A line under the chart, for the point under the finger or for none. */
  renderNote?: (scrubbed: number | null) => ReactNode;
}

export function LegendKey({
  tone,
  label,
  children,
}: PropsWithChildren<Omit<Line, 'values'>>): ReactNode {
  return (
    <View className="max-w-full flex-row items-center gap-1">
      <Dot tone={tone} />
      <Caption className="shrink">{label}</Caption>
      {children}
    </View>
  );
}

/** A trend under a legend that reads out the day under the finger, or else the last one. */
export function LegendChart({
  measure,
  dates,
  lines,
  marks,
  renderNote,
}: LegendChartProps): ReactNode {
  const { t } = useTranslation();
  const [scrubbed, setScrubbed] = useState<number | null>(null);
  const series = useMemo(
    () =>
      lines.map(({ tone, values }) => ({
        tone,
        values: values.map((value) =>
          value === null || value === undefined ? null : Number(value),
        ),
      })),
    [lines],
  );
  if (dates.length < 2) return <Caption className="py-20 text-center">{t('chart.empty')}</Caption>;

  const { legend, axis } = MEASURES[measure];
  const shown = scrubbed ?? dates.length - 1;
  const readings = lines.map((line) => ({ ...line, text: legend(line.values[shown]) }));
  return (
    <View className="gap-1">
      <View className="flex-row flex-wrap gap-x-3">
        {readings.map(({ tone, label, text }) => (
          <LegendKey key={tone} tone={tone} label={label}>
            <Caption tone={toneOfChange(text)} strong className="min-w-14">
              {text}
            </Caption>
          </LegendKey>
        ))}
      </View>
      <TrendChart
        label={readings.map(({ label, text }) => `${label} ${text}`).join(' ')}
        dates={dates}
        series={series}
        marks={marks}
        formatValue={axis}
        onScrub={setScrubbed}
      />
      <View className="flex-row flex-wrap gap-x-3">
        <Caption tone={scrubbed === null ? 'muted' : 'ink'}>
          {scrubbed === null ? t('asOf', { date: dates[shown] }) : dates[shown]}
        </Caption>
        {renderNote?.(scrubbed)}
      </View>
    </View>
  );
}
