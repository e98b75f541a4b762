import Big from 'big.js';
import { withThousands } from '../number/decimal';
import type { NavMove } from './import-report.schema';

/** `+27.21%` */
export function moveText({ nav, previousNav }: NavMove): string {
  if (previousNav === null) return '--';
  const percent = Big(nav).div(previousNav).minus(1).times(100);
  return `${percent.gt(0) ? '+' : ''}${withThousands(percent)}%`;
}
