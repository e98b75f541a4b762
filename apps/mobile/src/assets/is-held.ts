import type { Holding } from '@hecang/domain/holding/holding.schema';
import Big from 'big.js';

/** A holding outlives its last unit, since its profit still counts. */
export const isHeld = (holding: Pick<Holding, 'units'>): boolean => Big(holding.units).gt(0);
