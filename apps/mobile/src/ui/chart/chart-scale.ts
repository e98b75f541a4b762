const ROUND_STEPS = [1, 2, 2.5, 5, 10];
const MOST_INTERVALS = 4;

/** Round, evenly spaced values from the lowest to the highest grid line, which cover the data. */
export function gridValues(values: readonly number[]): number[] {
  const [lowest, highest] = values.length > 0 ? [Math.min(...values), Math.max(...values)] : [0, 0];
  const rough = (highest - lowest || Math.abs(highest) / 10 || 0.04) / MOST_INTERVALS;
  const magnitude = 10 ** Math.floor(Math.log10(rough));
  const step = magnitude * (ROUND_STEPS.find((each) => each * magnitude >= rough) ?? 10);
  const first = Math.floor(lowest / step);
  const length = Math.max(Math.ceil(highest / step) - first, 1) + 1;
  return Array.from({ length }, (_line, index) => Number(((first + index) * step).toPrecision(12)));
}
