import type { ColorName } from '../theme/tokens';

const TONES = ['primary', 'chart-gold', 'chart-teal', 'chart-plum'] as const;

export const toneOfCompared = (place: number): ColorName => TONES[place] ?? 'chart-grey';
