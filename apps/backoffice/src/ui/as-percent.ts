import { percentOf } from '@hecang/domain/market-import/fund-settings.rules';
import { fractionOf, type Decimal } from '@hecang/domain/number/decimal';

/** For a `Form.Item`: the form holds a fraction, and staff read and type a percentage. */
export const AS_PERCENT = {
  getValueProps: (rate?: Decimal): { value: Decimal | null } => ({
    value: rate ? percentOf(rate) : null,
  }),
  normalize: (percent: Decimal | null): Decimal => (percent ? fractionOf(percent) : ''),
};
