import { useWindowDimensions } from 'react-native';

const WIDE_FROM = 1024;

/** The computer layout: a side rail, and lists beside their details. */
export const useWide = (): boolean => useWindowDimensions().width >= WIDE_FROM;
