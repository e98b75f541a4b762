import type { ReactNode } from 'react';
import Svg from 'react-native-svg';
import { VictoryArea } from 'victory-native/lib/components/victory-area';
import { VictoryLine } from 'victory-native/lib/components/victory-line';
import type { ColorName } from '../../theme/tokens';
import { useColors } from '../../theme/use-colors';

export interface Series {
  tone: ColorName;
  /** One for each date. */
  values: readonly (number | null)[];
}

interface TrendPlotProps {
  series: readonly Series[];
  width: number;
  height: number;
  lastIndex: number;
  low: number;
  high: number;
}

/** The only file that imports victory-native, so that the library loads with the first chart. */
export default function TrendPlot({
  series,
  lastIndex,
  low,
  high,
  ...size
}: TrendPlotProps): ReactNode {
  const colors = useColors();
  const domain: Record<'x' | 'y', [number, number]> = { x: [0, lastIndex], y: [low, high] };
  const frame = { ...size, domain, padding: 0, standalone: false };
  const pointsOf = ({ values }: Series): object[] =>
    values.flatMap((y, x) => (y === null ? [] : [{ x, y, y0: low }]));
  const [main] = series;
  return (
    <Svg {...size}>
      {main && series.length <= 2 && (
        <VictoryArea
          {...frame}
          data={pointsOf(main)}
          style={{
            data: { fill: colors[main.tone], fillOpacity: 0.08, stroke: 'none', strokeWidth: 0 },
          }}
        />
      )}
      {series.map((line, index) => (
        <VictoryLine
          key={line.tone}
          {...frame}
          data={pointsOf(line)}
          style={{ data: { stroke: colors[line.tone], strokeWidth: index === 0 ? 1.8 : 1.3 } }}
        />
      ))}
    </Svg>
  );
}
