import { useGetFundChart } from '@hecang/api-client/fund';
import type { FundChart } from '@hecang/domain/fund/fund-history.schema';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Polygon, Polyline } from 'react-native-svg';
import { useColors } from '../theme/use-colors';

const [WIDTH, HEIGHT] = [56, 26];
const MOST_POINTS = 40;

function outlineOf({ points }: FundChart): string {
  const stride = Math.ceil(points.length / MOST_POINTS);
  const values = points
    .filter((_point, index) => (points.length - 1 - index) % stride === 0)
    .map((point) => Number(point.totalReturn));
  const [low, high] = [Math.min(...values), Math.max(...values)];
  const leftOf = (index: number): number => (index / (values.length - 1 || 1)) * WIDTH;
  const topOf = (value: number): number => 1 + ((high - value) / (high - low || 1)) * (HEIGHT - 2);
  return values.map((value, index) => `${leftOf(index)},${topOf(value)}`).join(' ');
}

/** A fund's last year in miniature. It is plain SVG, so that Home need not load the chart library. */
export function Sparkline({ code }: { code: string }): ReactNode {
  const color = useColors().primary;
  const { data: outline } = useGetFundChart(
    code,
    { period: 'year' },
    { query: { select: outlineOf } },
  );
  if (!outline) return null;
  return (
    <View aria-hidden>
      <Svg width={WIDTH} height={HEIGHT}>
        <Polygon
          points={`0,${HEIGHT} ${outline} ${WIDTH},${HEIGHT}`}
          fill={color}
          fillOpacity={0.08}
        />
        <Polyline
          points={outline}
          fill="none"
          stroke={color}
          strokeWidth={1.5}
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
