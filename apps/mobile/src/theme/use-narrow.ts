import { useWindowDimensions } from 'react-native';

const ROOMY_FROM = 360;

/** A small phone, or large text: a row of several figures has to leave something out. */
export function useNarrow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < ROOMY_FROM;
}
