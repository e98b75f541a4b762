import { interestOf, maturityOf, TERM_PRODUCT } from '@hecang/domain/deposit/deposit.rules';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { NoFeeFact } from '../cash/no-fee-fact';
import { useToday } from '../core/time/business-time';
import { withAmount } from '../format/amount-words';
import { formatPercent, formatYuan, UNKNOWN } from '../format/figures';
import { formatFarDay } from '../format/moments';
import { CashTradeFooter } from '../trade-proof/cash-trade-footer';
import { useMask } from '../ui/Amount';
import { amountPresets } from '../ui/amount-presets';
import { AmountField } from '../ui/AmountField';
import { Card } from '../ui/Card';
import { ChipGroup } from '../ui/Chip';
import { Fact } from '../ui/Fact';
import { Footnote } from '../ui/Footnote';
import { Screen } from '../ui/Screen';
import { TextField } from '../ui/TextField';
import { formatDays } from './deposit-format';
import {
  useDepositForm,
  type DepositForm,
  type DepositOffer,
  type DepositParams,
} from './use-deposit-form';

function TermCard({ offer, form }: { offer: DepositOffer; form: DepositForm }): ReactNode {
  const { t } = useTranslation('deposit');
  const takesAnyDays = offer.bands.some((band) => band.toDays > band.fromDays);
  return (
    <Card title={offer.name} className="pb-2.5">
      {takesAnyDays && (
        <TextField
          control={form.control}
          name="days"
          label={t('term.days')}
          hint={t('term.daysHint', TERM_PRODUCT)}
          inputMode="numeric"
          maxLength={4}
          selectTextOnFocus
        />
      )}
      <ChipGroup
        label={t('termLength')}
        on="card"
        options={offer.bands.map(({ fromDays }) => ({
          value: fromDays,
          label: formatDays(fromDays),
        }))}
        value={form.termDays}
        onChange={form.chooseDays}
      />
    </Card>
  );
}

function Preview({ form: { amount, termDays, rate } }: { form: DepositForm }): ReactNode {
  const { t } = useTranslation('deposit');
  const today = useToday();
  const interest =
    amount && termDays && rate ? interestOf({ principal: amount, rate, termDays }) : null;
  const maturity = termDays
    ? formatFarDay(maturityOf({ startDate: today, termDays }), today)
    : UNKNOWN;
  return (
    <>
      <Fact label={t('rate')} value={formatPercent(rate)} />
      <Fact
        label={t('interest')}
        value={formatYuan(interest)}
        tone={interest ? 'rise' : 'ink'}
        strong
      />
      <Fact label={t('maturityDate')} value={maturity} />
      <NoFeeFact />
    </>
  );
}

/** While cash is short, the main button leads to a top-up of the difference. */
function PurchaseFooter({ form }: { form: DepositForm }): ReactNode {
  const { t } = useTranslation('deposit', { keyPrefix: 'buy' });
  const { trade, shortfall, blockedBy } = form;
  const label = withAmount(t('confirm'), form.amount);
  return <CashTradeFooter {...{ trade, shortfall, blockedBy, label }} onPress={form.submit} />;
}

export function DepositPurchase({
  offer,
  ...params
}: DepositParams & { offer: DepositOffer }): ReactNode {
  const { t } = useTranslation('deposit');
  const form = useDepositForm(offer, params);
  const available = useMask()(formatYuan(form.balance));
  const minimum = offer.minAmount && t('fixed.minimum', { amount: formatYuan(offer.minAmount) });
  return (
    <Screen title={t('buy.title')} footer={<PurchaseFooter form={form} />}>
      <TermCard offer={offer} form={form} />
      <Card>
        <AmountField
          control={form.control}
          name="amount"
          label={t('buy.amount')}
          hint={t('buy.available', { amount: available })}
          placeholder={minimum ?? t('buy.placeholder')}
          presets={amountPresets(form.balance, offer.minAmount)}
          onSubmitEditing={() => form.submit()}
        />
        <Preview form={form} />
      </Card>
      {form.riskWarning}
      <Footnote icon={Lock} text={t('buy.noExit')} />
    </Screen>
  );
}
