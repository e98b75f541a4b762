import type { HoldingDetail } from '@hecang/domain/holding/holding.schema';
import { toUnits } from '@hecang/domain/number/decimal';
import Big from 'big.js';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatAmount } from '../format/figures';
import { useMask } from '../ui/Amount';
import { AmountField } from '../ui/AmountField';
import { Card } from '../ui/Card';
import { NavDateFact } from './nav-date-fact';
import { ProceedsFacts, RedemptionFeeFacts } from './sale-facts';
import type { RedeemForm } from './use-redeem-form';

const DIVISORS = [4, 3, 2, 1];

interface SaleUnitsCardProps {
  holding: HoldingDetail;
  form: RedeemForm;
}

export function SaleUnitsCard({ holding, form }: SaleUnitsCardProps): ReactNode {
  const { t } = useTranslation('trade', { keyPrefix: 'redeem' });
  const { sale, tradeDate } = form.preview;
  const sellable = useMask()(formatAmount(holding.sellableUnits));
  const presets = DIVISORS.map((divisor) => ({
    label: divisor === 1 ? t('all') : `1/${divisor}`,
    value: formatAmount(toUnits(Big(holding.sellableUnits).div(divisor))),
  }));
  return (
    <Card className="pb-2.5">
      <AmountField
        {...form.units.binding}
        measure="units"
        label={t('units')}
        placeholder={t('enterUnits')}
        hint={t('sellable', { units: sellable })}
        presets={Big(holding.sellableUnits).gt(0) ? presets : []}
        onChange={form.trade.clearError}
        onSubmitEditing={form.submit}
      />
      <NavDateFact fund={holding.terms} tradeDate={tradeDate} />
      <RedemptionFeeFacts sale={sale} />
      <ProceedsFacts proceeds={sale?.proceeds} target={form.destination.target} />
    </Card>
  );
}
