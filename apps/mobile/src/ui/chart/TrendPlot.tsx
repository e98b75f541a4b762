import type { ReactNode } from 'react';
import Svg, { G, Path, type PathProps } from 'react-native-svg';
import { VictoryArea } from 'victory-native/lib/components/victory-area';
import { VictoryLine } from 'victory-native/lib/components/victory-line';
import { Area } from 'victory-native/lib/components/victory-primitives/area';
import { Curve } from 'victory-native/lib/components/victory-primitives/curve';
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

/** Victory's own path and clip pass a phone-only prop on to the browser, which React reports. */
const Shape = ({ d, paint }: { d?: string; paint: PathProps }): ReactNode => (
  <Path d={d} {...paint} />
);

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
  const frame = { ...size, domain, padding: 0, standalone: false, groupComponent: <G /> };
  const pointsOf = ({ values }: Series): object[] =>
    values.flatMap((y, x) => (y === null ? [] : [{ x, y, y0: low }]));
  const [main] = series;
  return (
    <Svg {...size}>
      {main && series.length <= 2 && (
        <VictoryArea
          {...frame}
          data={pointsOf(main)}
          dataComponent={
            <Area
              pathComponent={<Shape paint={{ fill: colors[main.tone], fillOpacity: 0.08 }} />}
            />
          }
        />
      )}
      {series.map((line, index) => {
        const paint = {
          fill: 'none',
          stroke: colors[line.tone],
          strokeWidth: index === 0 ? 1.8 : 1.3,
        };
        return (
          <VictoryLine
            key={line.tone}
            {...frame}
            data={pointsOf(line)}
            dataComponent={<Curve pathComponent={<Shape paint={paint} />} />}
          />
        );
      })}
    </Svg>
  );
}
