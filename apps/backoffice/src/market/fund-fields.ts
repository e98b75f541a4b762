import { percentOf } from '@hecang/domain/market-import/fund-settings.rules';
import type { ManagedFund } from '@hecang/domain/market-import/fund-settings.schema';
import { fractionOf } from '@hecang/domain/number/decimal';

/** The form shows rates as percentages. An emptied number field holds null. */
export interface FundFields extends Omit<ManagedFund, 'redemptionLadder'> {
  redemptionLadder: { fromDays?: number | null; rate?: string | null }[];
}

export const fieldsOf = (fund: ManagedFund): FundFields => ({
  ...fund,
  standardFeeRate: fund.standardFeeRate && percentOf(fund.standardFeeRate),
  redemptionLadder: fund.redemptionLadder.map((step) => ({ ...step, rate: percentOf(step.rate) })),
});

export const settingsOf = (fields: FundFields): unknown => ({
  ...fields,
  standardFeeRate: fields.standardFeeRate && fractionOf(fields.standardFeeRate),
  redemptionLadder: fields.hasOwnLadder
    ? fields.redemptionLadder.map(({ fromDays, rate }) => ({
        fromDays,
        rate: rate && fractionOf(rate),
      }))
    : null,
});
