import { sum } from '@hecang/domain/number/decimal';
import { valueOfUnits } from '@hecang/domain/order/sale.rules';
import type { MovesQuote } from '@hecang/domain/portfolio/portfolio-trade.schema';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatEstimate } from '../format/amount-words';
import { formatYuan } from '../format/figures';
import { NavDateFact } from '../trade/nav-date-fact';
import { useMask } from '../ui/Amount';
import { AmountField } from '../ui/AmountField';
import { Card } from '../ui/Card';
import { Fact } from '../ui/Fact';
import type { SaleForm } from './use-portfolio-sale';

const PARTS = ['25', '50', '75'].map((value) => ({ label: `${value}%`, value }));

export function SaleRatioCard({ form, quote }: { form: SaleForm; quote?: MovesQuote }): ReactNode {
  const { t } = useTranslation(['portfolio', 'trade']);
  const values = form.everything.moves.map(({ leg, units }) => valueOfUnits(units, leg.nav ?? '0'));
  const sellable = useMask()(formatYuan(sum(values).toFixed()));
  const typed = form.ratio.value ? quote : undefined;
  return (
    <Card className="pb-2.5">
      <AmountField
        {...form.ratio.binding}
        measure="units"
        label={t('sell.percent')}
        placeholder={t('sell.placeholder')}
        hint={t('sell.sellable', { amount: sellable })}
        presets={[...PARTS, { label: t('trade:redeem.all'), value: '100' }]}
        onChange={form.trade.clearError}
        onSubmitEditing={form.submit}
      />
      <Fact label={t('trade:redeem.fee')} value={formatEstimate(typed?.redemptionFee)} />
      <Fact label={t('trade:redeem.proceeds')} value={formatEstimate(typed?.proceeds)} strong />
      <NavDateFact tradeDate={quote?.tradeDate} />
    </Card>
  );
}
