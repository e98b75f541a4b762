import { daysBetween, type BusinessDate } from '@hecang/domain/calendar/business-date';
import { memo, Suspense, useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { lazyPart } from '../../core/api/lazy-part';
import type { ColorName } from '../../theme/tokens';
import { Text } from '../Text';
import { gridValues } from './chart-scale';
import { Dot } from './Dot';
import { ScrubLayer } from './ScrubLayer';
import type { Series } from './TrendPlot';

const TrendPlot = memo(lazyPart(() => import('./TrendPlot')));
const HEIGHT = 150;
const MONTHS_SHOWN_FROM_DAYS = 200;

export interface Mark {
  index: number;
  tone: ColorName;
}

interface TrendChartProps {
  /** What the chart shows, for a screen reader. */
  label: string;
  dates: readonly BusinessDate[];
  /** Memoise it, so that scrubbing does not draw the lines again. */
  series: readonly Series[];
  formatValue: (value: number) => string;
  /** Points on the first series. */
  marks?: readonly Mark[];
  /** The index under the finger or the mouse, for the caller's legend. */
  onScrub?: (index: number | null) => void;
}

function dateLabels(dates: readonly BusinessDate[]): string[] {
  const shown = [...new Set([0, dates.length >> 1, -1].flatMap((index) => dates.at(index) ?? []))];
  const long = shown.some((date) => daysBetween(shown[0] ?? date, date) > MONTHS_SHOWN_FROM_DAYS);
  return shown.map((date) => (long ? date.slice(0, 7) : date.slice(5)));
}

function AxisLabels({ labels, className }: { labels: string[]; className: string }): ReactNode {
  return (
    <View className={`justify-between ${className}`}>
      {labels.map((label, index) => (
        <Text key={index} size="caption" tone="muted" allowFontScaling={false}>
          {label}
        </Text>
      ))}
    </View>
  );
}

export function TrendChart({
  label,
  dates,
  series,
  formatValue,
  marks = [],
  onScrub,
}: TrendChartProps): ReactNode {
  const [width, setWidth] = useState(0);
  const [scrubbed, setScrubbed] = useState<number | null>(null);
  const grid = useMemo(
    () => gridValues(series.flatMap((line) => line.values.filter((value) => value !== null))),
    [series],
  );
  const [low, high, lastIndex] = [
    Math.min(...grid),
    Math.max(...grid),
    Math.max(dates.length - 1, 1),
  ];
  const leftOf = (index: number): number => (index / lastIndex) * width;

  function dotOn(line: Series | undefined, { index, tone }: Mark, key: number): ReactNode {
    const value = line?.values[index] ?? null;
    if (value === null) return null;
    const top = ((high - value) / (high - low)) * HEIGHT;
    return <Dot key={key} tone={tone} at={{ left: leftOf(index), top }} />;
  }

  function scrub(x: number | null): void {
    const nearest = x === null ? null : Math.round((x / width) * lastIndex);
    const index = nearest === null ? null : Math.max(Math.min(nearest, dates.length - 1), 0);
    setScrubbed(index);
    onScrub?.(index);
  }

  return (
    <View accessible role="img" aria-label={label} className="mt-3 flex-row gap-2 web:select-none">
      <AxisLabels
        labels={grid.map((value) => formatValue(value)).reverse()}
        className="-mt-[9px] h-[168px] items-end"
      />
      <View
        className="flex-1"
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}
      >
        <View className="justify-between" style={{ height: HEIGHT }}>
          {grid.map((value) => (
            <View key={value} className="h-px bg-rule" />
          ))}
          {width > 0 && (
            <View className="absolute inset-0">
              <Suspense>
                <TrendPlot {...{ series, width, lastIndex, low, high }} height={HEIGHT} />
              </Suspense>
              {marks.map((mark, key) => dotOn(series[0], mark, key))}
              {scrubbed !== null && (
                <>
                  <View
                    className="absolute inset-y-0 w-px bg-muted"
                    style={{ left: leftOf(scrubbed) }}
                  />
                  {series.map((line, key) =>
                    dotOn(line, { index: scrubbed, tone: line.tone }, key),
                  )}
                </>
              )}
              <ScrubLayer onMove={scrub} />
            </View>
          )}
        </View>
        <AxisLabels labels={dateLabels(dates)} className="mt-1.5 flex-row" />
      </View>
    </View>
  );
}
